export async function seedAccounts() {}

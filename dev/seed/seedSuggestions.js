export async function seedSuggestions() {}

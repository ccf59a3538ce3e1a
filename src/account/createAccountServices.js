export function createAccountServices() {
  return {};
}

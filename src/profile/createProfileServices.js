export function createProfileServices() {
  return {};
}

export function createPlaceServices() {
  return {};
}

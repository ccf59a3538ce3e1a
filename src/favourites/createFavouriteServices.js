export function createFavouriteServices() {
  return {};
}

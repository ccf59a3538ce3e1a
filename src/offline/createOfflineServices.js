export function createOfflineServices() {
  return {};
}

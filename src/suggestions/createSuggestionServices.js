export function createSuggestionServices() {
  return {};
}

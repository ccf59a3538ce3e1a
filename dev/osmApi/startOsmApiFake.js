export async function startOsmApiFake() {
  return { functionParams: {}, functionSecrets: {}, environment: {}, addresses: {} };
}

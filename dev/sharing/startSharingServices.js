export async function startSharingServices() {
  return { functionParams: {}, functionSecrets: {}, environment: {}, addresses: {} };
}

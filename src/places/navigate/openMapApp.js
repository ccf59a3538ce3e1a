import { createGeoUri, IOS_MAP_APPS } from './mapAppUrls.js';

async function findInstalledApps(linking) {
  const checks = await Promise.all(
    IOS_MAP_APPS.map(
      ({ scheme }) => !scheme || linking.canOpenUrl(`${scheme}://`).catch(() => false),
    ),
  );
  return IOS_MAP_APPS.filter((_, index) => checks[index]);
}

async function chooseIosUrl(destination, { linking, chooseApp }) {
  const apps = await findInstalledApps(linking);
  const app = apps.length === 1 ? apps[0] : await chooseApp(apps);
  return app?.createUrl(destination);
}

/**
 * Hands destination to a navigation app and resolves with 'opened', 'cancelled' or 'failed'.
 * On iOS, `chooseApp(apps)` resolves with one of the installed apps, or undefined to cancel.
 */
export async function openMapApp(destination, { platform, linking, chooseApp }) {
  // Android's canOpenURL is false for apps that the manifest does not list, although they open.
  const url =
    platform === 'ios'
      ? await chooseIosUrl(destination, { linking, chooseApp })
      : createGeoUri(destination);
  if (!url) return 'cancelled';
  try {
    await linking.openUrl(url);
    return 'opened';
  } catch {
    return 'failed';
  }
}

// The files with which Android and iOS verify that the app may open this domain's share links.
import { ANDROID_CERTIFICATE_FINGERPRINTS, APPLE_TEAM_ID } from '../sharing/params.js';

const APP_IDENTIFIER = 'app.wayside.mobile';

/** Returns assetlinks.json, which is empty until a fingerprint is configured. */
export function getAndroidAssociation() {
  const fingerprints = ANDROID_CERTIFICATE_FINGERPRINTS.value().match(/[^,\s]+/g);
  if (!fingerprints) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_IDENTIFIER,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}

/** Returns apple-app-site-association, which lists no app until a team is configured. */
export function getAppleAssociation() {
  const teamId = APPLE_TEAM_ID.value();
  const details = [{ appIDs: [`${teamId}.${APP_IDENTIFIER}`], components: [{ '/': '/t/*' }] }];
  return { applinks: { details: teamId ? details : [] } };
}

import { defineSecret, defineString } from 'firebase-functions/params';

const PUBLIC_BASE_URL = defineString('PUBLIC_BASE_URL', {
  description: 'https address of the serveWebsite function, such as https://go.example.com',
});
export const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'Sender of invitations, such as Wayside <trips@example.com>',
});
export const SMTP_URL = defineSecret('SMTP_URL');

export const OPERATOR_NAME = defineString('OPERATOR_NAME', {
  description: 'Legal name of whoever operates the service, for the privacy page',
});
export const CONTACT_EMAIL = defineString('CONTACT_EMAIL', {
  description: 'Address that receives privacy and account deletion requests',
});

export const APPLE_TEAM_ID = defineString('APPLE_TEAM_ID', {
  description: 'Team that signs the iOS app, for Universal Links',
  default: '',
});
export const ANDROID_CERTIFICATE_FINGERPRINTS = defineString('ANDROID_CERTIFICATE_FINGERPRINTS', {
  description: 'Comma-separated SHA-256 fingerprints of the signing certificates, for App Links',
  default: '',
});
export const APP_STORE_URL = defineString('APP_STORE_URL', {
  description: 'App Store listing. The pages omit the link while it is empty',
  default: '',
});
export const PLAY_STORE_URL = defineString('PLAY_STORE_URL', {
  description: 'Google Play listing. The pages omit the link while it is empty',
  default: '',
});

/** Returns the public address of `path`, which starts with a slash. */
export function getPublicUrl(path) {
  return PUBLIC_BASE_URL.value().replace(/\/$/, '') + path;
}

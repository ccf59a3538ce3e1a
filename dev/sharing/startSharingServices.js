import { startMailServer } from './startMailServer.js';

/** Starts the local mail server and returns the parameters of the sharing functions. */
export async function startSharingServices({ functionsUrl, addCleanup }) {
  const { smtpUrl, inboxUrl } = await startMailServer({ addCleanup });
  const websiteUrl = `${functionsUrl}/serveWebsite`;

  return {
    functionParams: {
      PUBLIC_BASE_URL: websiteUrl,
      MAIL_FROM: 'Wayside <trips@example.com>',
      OPERATOR_NAME: 'Example Operator',
      CONTACT_EMAIL: 'privacy@example.com',
      APPLE_TEAM_ID: 'EXAMPLE123',
      ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('AB').join(':'),
      APP_STORE_URL: '',
      PLAY_STORE_URL: '',
    },
    functionSecrets: { SMTP_URL: smtpUrl },
    environment: { PUBLIC_BASE_URL: websiteUrl, MAIL_INBOX_URL: inboxUrl },
    addresses: { 'Mail inbox': inboxUrl, Website: websiteUrl },
  };
}

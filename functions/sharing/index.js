import { onRequest } from 'firebase-functions/https';
import { defineCallable, MAX_INSTANCE_COUNT } from '../common/defineCallable.js';
import { SMTP_URL } from './params.js';

export const updateShareLink = defineCallable({
  access: 'account',
  importHandler: () => import('./updateShareLink.js'),
});

export const getSharedTrip = defineCallable({
  access: 'anyone',
  memory: '512MiB',
  importHandler: () => import('./getSharedTrip.js'),
});

export const inviteMember = defineCallable({
  access: 'account',
  secrets: [SMTP_URL],
  importHandler: () => import('./inviteMember.js'),
});

export const listInvitations = defineCallable({
  access: 'account',
  importHandler: () => import('./listInvitations.js'),
});

export const updateMembership = defineCallable({
  access: 'account',
  importHandler: () => import('./updateMembership.js'),
});

export const serveWebsite = onRequest(
  { maxInstances: MAX_INSTANCE_COUNT, memory: '512MiB' },
  async (request, response) => {
    const { handleWebRequest } = await import('../web/handleWebRequest.js');
    await handleWebRequest(request, response);
  },
);

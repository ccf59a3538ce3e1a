import { onDocumentUpdated } from 'firebase-functions/firestore';
import { MAX_INSTANCE_COUNT, defineCallable } from '../common/defineCallable.js';

export const ensureProfile = defineCallable({
  access: 'signedIn',
  importHandler: () => import('./ensureProfile.js'),
});

export const grantModerator = defineCallable({
  access: 'moderator',
  importHandler: () => import('./grantModerator.js'),
});

export const reportError = defineCallable({
  access: 'anyone',
  importHandler: () => import('./reportError.js'),
  maxRequestByteCount: 4000,
});

// Not the `account` level: a rerun finds the profile already removed.
export const deleteAccount = defineCallable({
  access: 'signedIn',
  importHandler: () => import('./deleteAccount.js'),
  timeoutSeconds: 540,
});

export const propagateDisplayName = onDocumentUpdated(
  { document: 'users/{uid}', retry: true, maxInstances: MAX_INSTANCE_COUNT },
  async ({ data: { before, after }, params }) => {
    if (before.get('displayName') === after.get('displayName')) return;
    const { copyDisplayName } = await import('./copyDisplayName.js');
    await copyDisplayName(params.uid);
  },
);

import { defineCallable } from '../common/defineCallable.js';

export const createProfile = defineCallable({
  access: 'signedIn',
  importHandler: () => import('./createProfile.js'),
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

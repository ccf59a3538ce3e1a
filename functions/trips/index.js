import { defineCallable } from '../common/defineCallable.js';

export const syncTrip = defineCallable({
  access: 'account',
  maxRequestByteCount: 500_000,
  memory: '512MiB',
  importHandler: () => import('./syncTrip.js'),
});

import SyncStatusScreen from './SyncStatusScreen.js';

export const SYNC_SCREENS = [{ name: 'SyncStatus', component: SyncStatusScreen }];

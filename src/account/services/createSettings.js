import { doc, updateDoc } from 'firebase/firestore';
import isEqual from 'lodash.isequal';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, pickSettings } from '../../../functions/domain/account.js';
import { readStoredValue, writeStoredValue } from './storedValue.js';

const ENTITY = 'settings';
const GUEST_SETTINGS_KEY = 'guestSettings';
const PROFILE_KEY = 'profile';

/**
 * Holds `settingsStore`: `{ isLoaded, locale, units, theme, diagnosticsOptIn }`. A guest's settings
 * belong to the device. An account's are its cached profile with the queued changes replayed.
 *
 * A value is on disk before it is published, because a change of text direction reloads the app.
 */
export function createSettings({ adapters, session, operationQueue, startOperationSender }) {
  const { backend, storage } = adapters;
  const settingsStore = createStore(() => ({ isLoaded: false, ...DEFAULT_SETTINGS }));
  let guestSettings = null;
  // `{ userQueue, fields }`; `fields` is null until the server has sent the profile once.
  let cachedProfile = null;

  /** Returns null while the account's stored profile is being read. */
  function getAccountFields() {
    const { userQueue, operations, loadError } = operationQueue.store.getState();
    if (loadError) return {};
    if (cachedProfile?.userQueue !== userQueue) return null;
    const changes = operations.filter(({ entity }) => entity === ENTITY).map(({ body }) => body);
    return Object.assign({}, cachedProfile.fields, ...changes);
  }

  function publishSettings() {
    const { status, user } = session.sessionStore.getState();
    const accountFields = user ? getAccountFields() : {};
    if (status === 'loading' || !guestSettings || !accountFields) return;

    const state = { isLoaded: true, ...pickSettings({ ...guestSettings, ...accountFields }) };
    if (!isEqual(state, settingsStore.getState())) settingsStore.setState(state);
    const { displayName } = accountFields;
    if (displayName) session.updateUser(user.uid, { displayName });
  }

  function setCachedProfile(userQueue, fields) {
    if (userQueue !== operationQueue.store.getState().userQueue) return;
    cachedProfile = { userQueue, fields };
    publishSettings();
  }

  async function loadProfile(userQueue) {
    const records = await userQueue.userStorage.readRecords(PROFILE_KEY).catch(() => []);
    setCachedProfile(userQueue, new Map(records).get(PROFILE_KEY) ?? null);
  }

  /** Stores `fields` as the server's copy of the profile of `userQueue`'s account. */
  async function storeProfile(userQueue, fields) {
    await userQueue.userStorage.writeRecords([[PROFILE_KEY, fields]]).catch(console.warn);
    setCachedProfile(userQueue, fields);
  }

  /** Changes settings, or an account's `displayName`. Resolves when the change is on disk. */
  async function updateSettings(changes) {
    const user = session.getUser();
    if (user) {
      const operation = { entity: ENTITY, entityId: user.uid, op: 'upsert', body: changes };
      return operationQueue.enqueue([operation]);
    }
    const changedSettings = { ...guestSettings, ...changes };
    await writeStoredValue(storage, GUEST_SETTINGS_KEY, changedSettings);
    guestSettings = changedSettings;
    return publishSettings();
  }

  async function sendOperation({ body }, userId) {
    await updateDoc(doc(backend.firestore, 'users', userId), body);
    // The operation leaves the queue now, possibly before the listener has delivered its result.
    const { userQueue, fields } = cachedProfile ?? {};
    if (userQueue?.userId === userId) await storeProfile(userQueue, { ...fields, ...body });
  }

  function startSettings() {
    readStoredValue(storage, GUEST_SETTINGS_KEY).then((storedSettings) => {
      guestSettings = { ...DEFAULT_SETTINGS, ...storedSettings };
      publishSettings();
    });
    const stopFunctions = [
      session.sessionStore.subscribe(publishSettings),
      operationQueue.store.subscribe(publishSettings),
      operationQueue.followUser((userQueue) => void loadProfile(userQueue)),
      startOperationSender(ENTITY, sendOperation),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { settingsStore, updateSettings, storeProfile, start: startSettings };
}

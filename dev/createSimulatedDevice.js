import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../src/adapters/createEmitter.js';

const DEFAULT_STATE = {
  isConnected: true,
  isRtl: false,
  locale: {
    languageTag: 'en-GB',
    languageCode: 'en',
    regionCode: 'GB',
    currencyCode: 'EUR',
    measurementSystem: 'metric',
    firstWeekday: 2,
  },
  // Null follows the real clock.
  timeMs: null,
  // With a null position, a request for it never resolves.
  position: null,
  permission: 'undetermined',
  permissionAnswer: 'granted',
  hasLocationServices: true,
  // URLs with any other scheme fail to open.
  urlSchemes: ['geo', 'http', 'https', 'mailto', 'maps'],
  initialUrl: null,
  // What the next use of the file picker returns: { name, bytes }, or null for a cancellation.
  pickedFile: null,
  // The open confirmation: { title, message, confirmLabel, cancelLabel, resolve }.
  dialog: null,
  // What the app handed to the system.
  openedUrls: [],
  copiedTexts: [],
  sharedTexts: [],
  sharedFiles: [],
  requestedDirections: [],
};

function createLocation({ getState, setState, subscribe }) {
  return {
    getPermission: async () => getState().permission,
    async requestPermission() {
      const { permission, permissionAnswer } = getState();
      if (permission === 'undetermined' || permission === 'denied')
        setState({ permission: permissionAnswer });
      return getState().permission;
    },
    hasServicesEnabled: async () => getState().hasLocationServices,
    getCurrentPosition: () =>
      new Promise((resolve) => getState().position && resolve(getState().position)),
    watchPosition: async (listener) =>
      subscribe(
        ({ position }, previous) =>
          position && position !== previous.position && listener(position),
      ),
  };
}

/**
 * Stands in for the phone in the browser preview and in tests. `adapters` holds every adapter but
 * `backend`, `storage` and `map`; `store` holds the state that they read and write.
 */
export function createSimulatedDevice(initialState) {
  const store = createStore(() => ({ ...DEFAULT_STATE, ...initialState }));
  const { getState, setState } = store;
  const [activityEvents, urlEvents, errorEvents] = [
    createEmitter(),
    createEmitter(),
    createEmitter(),
  ];

  async function recordValue(listName, value) {
    setState({ [listName]: [...getState()[listName], value] });
  }

  async function canOpenUrl(url) {
    return getState().urlSchemes.includes(url.split(':')[0]);
  }

  const adapters = {
    appearance: {
      get isRtl() {
        return getState().isRtl;
      },
      applyTheme() {},
      reloadWithDirection: (isRtl) => recordValue('requestedDirections', isRtl ? 'rtl' : 'ltr'),
    },
    appState: { subscribe: activityEvents.subscribe },
    clipboard: { copyText: (text) => recordValue('copiedTexts', text) },
    clock: { getTimeMs: () => getState().timeMs ?? Date.now() },
    device: {
      appVersion: '1.0.0',
      createId: () => crypto.randomUUID(),
      getLocale: () => getState().locale,
    },
    dialogs: {
      requestConfirmation: (dialog) =>
        new Promise((resolve) => setState({ dialog: { ...dialog, resolve } })),
    },
    errors: { subscribe: errorEvents.subscribe, report: errorEvents.emit },
    files: {
      async pickFile() {
        const file = getState().pickedFile;
        return (
          file && {
            name: file.name,
            byteCount: file.bytes.length,
            readBytes: async () => Uint8Array.from(file.bytes),
          }
        );
      },
      shareFile: (file) => recordValue('sharedFiles', file),
    },
    haptics: { playSuccess() {}, playImpact() {} },
    linking: {
      publicBaseUrl: initialState.publicBaseUrl,
      canOpenUrl,
      async openUrl(url) {
        if (!(await canOpenUrl(url))) throw new Error(`No app handles url ${url}`);
        await recordValue('openedUrls', url);
      },
      openSettings: () => recordValue('openedUrls', 'app-settings:'),
      getInitialUrl: async () => getState().initialUrl,
      subscribe: urlEvents.subscribe,
    },
    location: createLocation(store),
    network: {
      subscribe(listener) {
        listener(getState().isConnected);
        return store.subscribe((state) => listener(state.isConnected));
      },
    },
    share: { shareText: (text) => recordValue('sharedTexts', text) },
    splash: { hide() {} },
  };

  function answerDialog(isConfirmed) {
    const { resolve } = getState().dialog;
    setState({ dialog: null });
    resolve(isConfirmed);
  }

  return {
    adapters,
    store,
    answerDialog,
    setIsActive: activityEvents.emit,
    openLink: urlEvents.emit,
  };
}

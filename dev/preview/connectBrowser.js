const RTL_STORAGE_KEY = 'preview:isRtl';

export function readIsRtl() {
  return localStorage.getItem(RTL_STORAGE_KEY) === 'true';
}

function pickFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, byteCount: file.size, readBytes });
    };
    input.click();
  });
}

async function shareFile({ fileName, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Lets a person use the simulated `device`: its hand-offs go to the browser. */
export function connectBrowser({ adapters, store }) {
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => store.setState({ isConnected: navigator.onLine }));
  }
  adapters.files = { pickFile, shareFile };
  adapters.clipboard.copyText = (text) => navigator.clipboard.writeText(text);
  adapters.share.shareText = async (text) => prompt('The phone opens its share sheet with:', text);
  adapters.linking.openUrl = async (url) => prompt('The phone opens:', url);
  adapters.appearance.reloadWithDirection = (isRtl) => {
    localStorage.setItem(RTL_STORAGE_KEY, String(isRtl));
    location.reload();
  };
}

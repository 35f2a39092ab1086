import {Buffer} from 'node:buffer';
import {readFile} from 'node:fs/promises';
import {createFakeFiles} from './createFakeFiles';
import {createFakeLinks} from './createFakeLinks';
import {createFakeStorage} from './createFakeStorage';
import {createSubject} from './createSubject';

export const ONE_PIXEL_PNG = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);

function createFakeKeychain() {
  let storedTokens = null;

  return {
    loadTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}

function createFakeConnectivity(initialState) {
  const {getValue, setValue, subscribe} = createSubject(initialState);

  return {
    subscribe,
    getState: getValue,
    setOnline: isOnline => setValue({...getValue(), isOnline}),
    setWifi: isWifi => setValue({...getValue(), isWifi}),
  };
}

function createFakeAppState() {
  const {setValue, subscribe} = createSubject(true);
  return {subscribe, setForeground: setValue};
}

function createFakeClipboard() {
  const {getValue, setValue} = createSubject('');
  return {readText: async () => getValue(), setText: setValue};
}

function createFakeImagePicker() {
  const {getValue, setValue} = createSubject({status: 'cancelled'});
  return {pickImage: async () => getValue(), setResult: setValue};
}

function createFakeShare() {
  const whatsAppInstalled = createSubject(false);
  const requests = [];

  return {
    requests,
    setWhatsAppInstalled: whatsAppInstalled.setValue,
    canShareToWhatsApp: async () => whatsAppInstalled.getValue(),
    async shareToWhatsApp(request) {
      requests.push({target: 'whatsApp', ...request});
    },
    async openShareSheet(request) {
      requests.push({target: 'shareSheet', ...request});
    },
  };
}

/**
 * The app's `services` in memory, each with the switches that tests need.
 * Passing one result to a second root store simulates a restart.
 */
export function createFakeServices({
  network,
  apiUrl = 'https://api.mascate.test',
  languageTag = 'en-US',
  initialUrl = null,
  isOnline = true,
  isWifi = false,
} = {}) {
  return {
    config: {apiUrl, appVersion: '1.0.0'},
    network,
    storage: createFakeStorage(),
    keychain: createFakeKeychain(),
    connectivity: createFakeConnectivity({isOnline, isWifi}),
    appState: createFakeAppState(),
    locale: {getLanguageTag: () => languageTag},
    clipboard: createFakeClipboard(),
    links: createFakeLinks(initialUrl),
    imagePicker: createFakeImagePicker(),
    files: createFakeFiles(),
    share: createFakeShare(),
    viewCapture: {capturePng: async () => ONE_PIXEL_PNG},
    fonts: {
      readFont: async name =>
        Uint8Array.from(await readFile(`src/assets/fonts/${name}.ttf`)),
    },
  };
}

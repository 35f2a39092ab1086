import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {toBlob} from 'html-to-image';
import {version} from '../../../app.json';
import {createFakeLinks} from '../../testing/createFakeLinks';
import {subscribeToSetting} from '../settings';
import {createConnectivity} from './connectivity';
import {files} from './files';
import {imagePicker} from './imagePicker';
import {network} from './network';
import {share} from './share';

const TOKENS_KEY = 'preview-keychain';
const CAPTURE_PIXEL_RATIO = 3;

const keychain = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  saveTokens: async tokens =>
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

function createClipboard() {
  let overrideText = null;
  return {
    readText: async () => overrideText ?? navigator.clipboard.readText(),
    setText(text) {
      overrideText = text;
    },
  };
}

async function capturePng(viewRef) {
  const blob = await toBlob(viewRef.current, {pixelRatio: CAPTURE_PIXEL_RATIO});
  return new Uint8Array(await blob.arrayBuffer());
}

async function readFont(name) {
  const url = new URL(`../../../src/assets/fonts/${name}.ttf`, import.meta.url);
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}

export function createPreviewServices() {
  const {origin, search} = window.location;

  return {
    config: {apiUrl: `${origin}/api`, appVersion: version},
    network,
    // In a browser, the library stores each database in IndexedDB.
    storage: {openDatabase: createAsyncStorage},
    keychain,
    connectivity: createConnectivity(),
    appState: {
      subscribe: listener => subscribeToSetting('isForeground', listener),
    },
    locale: {getLanguageTag: () => navigator.language},
    clipboard: createClipboard(),
    links: createFakeLinks(new URLSearchParams(search).get('link')),
    imagePicker,
    files,
    share,
    viewCapture: {capturePng},
    fonts: {readFont},
  };
}

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import {toByteArray} from 'base64-js';
import {AppState, Linking} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {readConfig} from './config';
import {createConnectivity} from './connectivity';
import {files} from './files';
import {fonts} from './fonts';
import {imagePicker} from './imagePicker';
import {keychain} from './keychain';
import {createShare} from './share';

const appState = {
  subscribe(listener) {
    // iOS reports "inactive" under system sheets, which is still the foreground.
    const notify = state => listener(state !== 'background');
    const subscription = AppState.addEventListener('change', notify);
    notify(AppState.currentState);
    return () => subscription.remove();
  },
};

const links = {
  openUrl: url => Linking.openURL(url),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

async function capturePng(viewRef) {
  const content = await captureRef(viewRef, {
    format: 'png',
    result: 'base64',
    // Otherwise iOS can return a blank image for a view taller than the screen.
    useRenderInContext: true,
  });
  return toByteArray(content);
}

export function createDeviceServices() {
  return {
    config: readConfig(),
    network: {
      httpAdapter: axios.getAdapter('xhr'),
      createWebSocket: url => new WebSocket(url),
    },
    storage: {openDatabase: createAsyncStorage},
    keychain,
    connectivity: createConnectivity(),
    appState,
    locale: {
      getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale,
    },
    clipboard: {readText: () => Clipboard.getString()},
    links,
    imagePicker,
    files,
    share: createShare(),
    viewCapture: {capturePng},
    fonts,
  };
}

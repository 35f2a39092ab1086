import {Platform} from 'react-native';
import BuildConfig from 'react-native-config';
import {version} from '../../../app.json';

function readApiUrl() {
  const apiUrl = BuildConfig.API_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    // The Android emulator reaches the development machine at 10.0.2.2.
    const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
    return apiUrl || `http://${host}:8000`;
  }
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, got ${apiUrl}`,
    );
  }
  return apiUrl;
}

export function readConfig() {
  return {apiUrl: readApiUrl(), appVersion: version};
}

import {Platform} from 'react-native';
import BuildConfig from 'react-native-config';
import {readConfig} from './config';

jest.mock('react-native-config', () => ({}));

function configureBuild({isDebug, apiUrl}) {
  jest.replaceProperty(global, '__DEV__', isDebug);
  BuildConfig.API_URL = apiUrl;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', 'http://10.0.2.2:8000'],
  ['ios', 'http://localhost:8000'],
])('points a debug build on %s at %s by default', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  configureBuild({isDebug: true});

  expect(readConfig().apiUrl).toBe(expectedUrl);
});

it('removes a trailing slash from the address', () => {
  configureBuild({isDebug: false, apiUrl: 'https://sales.example.com/'});

  expect(readConfig().apiUrl).toBe('https://sales.example.com');
});

it.each([undefined, 'http://sales.example.com'])(
  'refuses the address %s in a release build',
  apiUrl => {
    configureBuild({isDebug: false, apiUrl});

    expect(readConfig).toThrow('API_URL must start with https://');
  },
);

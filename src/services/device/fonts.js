import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';

export const fonts = {
  /** The bytes of a font that is linked into the app, for embedding in a PDF. */
  async readFont(name) {
    const content =
      Platform.OS === 'android'
        ? await readFileAssets(`fonts/${name}.ttf`, 'base64')
        : await readFile(`${MainBundlePath}/${name}.ttf`, 'base64');
    return toByteArray(content);
  },
};

import {existsSync} from 'node:fs';
import which from 'which';
import {SetupError} from '../../dev/stack/SetupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    ) ||
    MACOS_PATHS.find(existsSync);
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

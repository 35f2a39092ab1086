import {createSubject} from '../testing/createSubject';

const STORAGE_KEY = 'preview-settings';
const DEFAULT_SETTINGS = {
  isAirplaneMode: false,
  isWifi: true,
  isForeground: true,
  isWhatsAppInstalled: false,
  hasPhotoPermission: true,
  isLargeText: false,
};

function readSettings() {
  const storedSettings = JSON.parse(localStorage.getItem(STORAGE_KEY));
  return {...DEFAULT_SETTINGS, ...storedSettings};
}

const settings = createSubject(readSettings());

// The panel and the phone are separate documents that share localStorage.
window.addEventListener('storage', ({key}) => {
  if (key === STORAGE_KEY) {
    settings.setValue(readSettings());
  }
});

export const getSettings = settings.getValue;
export const subscribeToSettings = settings.subscribe;

export function setSettings(changes) {
  const nextSettings = {...getSettings(), ...changes};
  localStorage.setItem(STORAGE_KEY, JSON.stringify(nextSettings));
  settings.setValue(nextSettings);
}

/** Like a subject of the one setting: other settings' changes are skipped. */
export function subscribeToSetting(name, listener) {
  let previousValue;
  return subscribeToSettings(({[name]: value}) => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}

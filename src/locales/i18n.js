import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as en from './en';
import * as ptBR from './pt-BR';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {...en}, 'pt-BR': {...ptBR}},
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Translations are rendered as native text, never as HTML.
  interpolation: {escapeValue: false},
});

// Hermes lacks these. uuid needs getRandomValues, i18next needs
// Intl.PluralRules, and the PDF library needs TextDecoder and structuredClone.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

global.TextDecoder ??= TextDecoder;
global.structuredClone ??= structuredClone;

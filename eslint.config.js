const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];

// Packages with native modules. The preview and the tests cannot load them.
const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-share',
  'react-native-view-shot',
];

const DEVICE_PATHS = [
  ...DEVICE_LIBRARIES.map(name => ({
    name,
    message: 'Import device libraries only in src/services/device.',
  })),
  {
    name: 'react-native',
    importNames: ['Alert', 'AppState', 'Linking', 'Share'],
    message: 'Use the services object or the dialog component.',
  },
];

const ICON_BARREL_PATH = {
  name: 'iconsax-react-nativejs',
  message: 'The barrel is 8 MB. Import single icons in the icon module.',
};

const DEVELOPMENT_PATTERN = {
  regex: '^\\.\\.?/(.*/)?(dev|e2e|benchmarks)/',
  message: 'Release code must not import development code.',
};

const REACT_PATTERN = {
  regex: '^(react|react-native|mobx|axios)($|[-/])',
  message: 'src/domain has no React, state or I/O.',
};

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'theme'];

// Jest and the browser have these, so only the linter reveals that Hermes and
// the polyfills loaded by index.js do not.
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Iterator'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'AbortSignal', property: 'any'},
  {object: 'crypto', property: 'randomUUID'},
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));
const ITERATOR_HELPER_SYNTAX = {
  selector:
    'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|toArray|take|drop)$/]' +
    '> CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
};

const COLOR_LITERAL_SYNTAX = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Define colours in src/theme.',
};

function createLayerPattern(layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: 'Imports point one way: screens -> models -> services -> domain.',
  };
}

function restrictImports(files, {patterns = [], paths = DEVICE_PATHS}) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [...paths, ICON_BARREL_PATH],
          patterns: [DEVELOPMENT_PATTERN, ...patterns],
        },
      ],
    },
  };
}

const servicesLayerPattern = createLayerPattern([...UI_LAYERS, 'models']);

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      'coverage/',
      '**/.venv/',
      '**/*.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'no-empty': 'error',
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', 'benchmarks/**', ...TEST_FILES],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['dev/preview/**', 'e2e/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    // Playwright's fixtures call a function named `use`, which is not React's.
    files: ['e2e/**'],
    rules: {'react-hooks/rules-of-hooks': 'off'},
  },
  {
    files: ['dev/testing/**', 'dev/simulation/**'],
    languageOptions: {globals: globals.jest},
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', {allow: ['warn', 'error']}],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPER_SYNTAX,
        COLOR_LITERAL_SYNTAX,
      ],
    },
  },
  {
    files: ['src/theme/**'],
    ignores: TEST_FILES,
    rules: {'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX]},
  },
  restrictImports(['src/**', 'index.js'], {}),
  restrictImports(['src/components/**'], {
    patterns: [createLayerPattern(['screens', 'models'])],
  }),
  restrictImports(['src/models/**'], {
    patterns: [createLayerPattern(UI_LAYERS)],
  }),
  restrictImports(['src/services/**'], {patterns: [servicesLayerPattern]}),
  restrictImports(['src/services/device/**'], {
    patterns: [servicesLayerPattern],
    paths: [],
  }),
  restrictImports(['src/domain/**'], {
    patterns: [
      createLayerPattern([...UI_LAYERS, 'models', 'services']),
      REACT_PATTERN,
    ],
  }),
];

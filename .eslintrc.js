const PHONE_ONLY_LIBRARIES = [
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-community/datetimepicker',
  '@react-native-documents/*',
  'react-native-biometrics',
  'react-native-contacts',
  'react-native-encrypted-storage',
  'react-native-fs',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
];

const TOOLING = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'App source must not import development tooling.',
};
const PHONE_CODE = {
  group: [...PHONE_ONLY_LIBRARIES, '**/phone/**'],
  message:
    'Use the AppPlatform interface. Only index.js imports platform/phone.',
};
const REACT = {
  group: ['react', 'react-*', '@react-navigation/*', '@reduxjs/*'],
  message: 'This layer must run without React.',
};
const INTERFACE_LAYERS = [
  'navigations',
  'screens',
  'components',
  'context',
  'hooks',
  'redux',
];

const forbidLayers = layers => ({
  group: layers.map(layer => `**/${layer}/**`),
  message: 'Imports run downwards: screens, services, database, rules.',
});

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [TOOLING, ...patterns],
      paths: [
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'Native modals draw above the lock. Use the overlay host.',
        },
        {
          name: 'zod',
          message: 'Import zod/v3, whose bytecode is a fifth of the size.',
        },
      ],
    },
  ],
});

const ICON_BARREL = {
  selector:
    'ImportDeclaration[importKind!="type"][source.value="lucide-react-native"]',
  message:
    'Import lucide-react-native/icons/<name>; the barrel adds 1.5 MB of bytecode.',
};
const SQL_PATTERN = '/^\\s*(SELECT|INSERT INTO|UPDATE|DELETE FROM|PRAGMA) /';
const SQL_TEXT = {
  selector: `Literal[value=${SQL_PATTERN}], TemplateElement[value.raw=${SQL_PATTERN}]`,
  message: 'SQL belongs in src/database.',
};
const MISSING_IN_HERMES = 'Hermes does not implement this.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build',
    'coverage',
    'playwright-report',
    'test-results',
    'vendor',
  ],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        ...restrictImports(PHONE_CODE),
        'no-restricted-syntax': ['error', ICON_BARREL, SQL_TEXT],
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone'].map(name => ({
            name,
            message: MISSING_IN_HERMES,
          })),
          ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
            name,
            message: 'The app makes no network calls.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'toSorted',
            'groupBy',
            'Segmenter',
            'PluralRules',
            'ListFormat',
            'RelativeTimeFormat',
          ].map(property => ({ property, message: MISSING_IN_HERMES })),
        ],
      },
    },
    {
      files: ['src/platform/phone/**/*.{ts,tsx}'],
      rules: restrictImports(
        forbidLayers([...INTERFACE_LAYERS, 'services', 'database']),
      ),
    },
    {
      files: ['src/services/**/*.ts'],
      rules: restrictImports(PHONE_CODE, REACT, forbidLayers(INTERFACE_LAYERS)),
    },
    {
      files: ['src/database/**/*.ts'],
      rules: {
        ...restrictImports(
          PHONE_CODE,
          REACT,
          forbidLayers([...INTERFACE_LAYERS, 'services']),
        ),
        'no-restricted-syntax': 'off',
      },
    },
    {
      files: ['src/rules/**/*.ts'],
      rules: restrictImports(
        PHONE_CODE,
        REACT,
        forbidLayers([...INTERFACE_LAYERS, 'services', 'database', 'platform']),
      ),
    },
  ],
};

const fs = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** Each layer may import only the layers that follow it. */
const LAYERS = [
  ['navigators'],
  ['screens'],
  ['components'],
  ['store'],
  ['services'],
  ['database', 'formats', 'algorithms'],
  ['core'],
];

/**
 * The screen directories that others import. Each may import only those that follow it, and any
 * other directory only these, so that no import cycle can form.
 */
const SHARED_SCREENS = [
  'Settings',
  'DuplicateReview',
  'Duplicates',
  'Storage',
  'BackupCheck',
  'Search',
  'Sources',
  'Sidecars',
  'Transfer',
  'FileActions',
  'Dates',
  'Favorites',
  'Ratings',
  'Sharing',
  'Tags',
  'LocationAccess',
];

const NATIVE_IO_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  'expo-drag-drop-content-view',
  'expo-haptics',
  'expo-keep-awake',
  'expo-video-thumbnails',
  'react-native-modal-datetime-picker',
  'react-native-pager-view',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-video',
  'react-native-zeroconf',
];

const toSourcePaths = (layerNames) => layerNames.map((layerName) => `./src/${layerName}`);

const layerZones = LAYERS.slice(1).map((layerNames, previousIndex) => ({
  target: toSourcePaths(layerNames),
  from: toSourcePaths(LAYERS.slice(0, previousIndex + 1).flat()),
}));

const screenNames = fs
  .readdirSync(`${__dirname}/src/screens`)
  .filter((name) => !name.includes('.'));

const screenZones = screenNames.map((screenName) => {
  const allowedNames = [
    screenName,
    ...SHARED_SCREENS.slice(SHARED_SCREENS.indexOf(screenName) + 1),
  ];
  return {
    target: `./src/screens/${screenName}`,
    from: screenNames
      .filter((name) => !allowedNames.includes(name))
      .map((name) => `./src/screens/${name}`),
  };
});

const QUERY_MESSAGE = 'Declare the query in src/store/queries.';
const QUERY_IMPORTS = [
  {
    name: '@tanstack/react-query',
    importNames: ['useQuery', 'useInfiniteQuery'],
    message: QUERY_MESSAGE,
  },
  { name: '@/store/useServiceQuery', message: QUERY_MESSAGE },
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '.output', '**/.expo']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...screenZones,
            { target: ['./src', './index.js'], from: './dev' },
            {
              target: [...toSourcePaths([...LAYERS.flat(), 'theme', 'translations', 'App.js'])],
              from: './src/adapters',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { paths: NATIVE_IO_LIBRARIES }] },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [...NATIVE_IO_LIBRARIES, ...QUERY_IMPORTS] }],
    },
  },
  {
    files: ['*.config.js', 'benchmarks/**', 'dev/**', 'e2e/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'dev/testing/**'],
    languageOptions: { globals: globals.jest },
  },
]);

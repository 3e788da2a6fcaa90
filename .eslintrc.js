/** Lowest first. A layer may import only the layers before it. */
const LAYERS = ['types', 'domain', 'database', 'services', 'state', 'screens', 'app'];

/** Directories that every layer may use, and that therefore never reach the store or the database. */
const SHARED_DIRECTORIES = ['adapters', 'components', 'hooks', 'i18n', 'theme', 'utils'];

// Metro does not tree-shake, so these entry points add code that the app never runs.
const BARREL_IMPORTS = [
  { name: '@gluestack-ui/themed', message: 'Import from components/gluestack.' },
  { name: 'zod', message: 'Import zod/v3.' },
  { name: 'lodash-es', message: 'Import lodash-es/<function>.' },
  {
    name: 'react-native-gifted-charts',
    message: 'Import react-native-gifted-charts/dist/<Chart>.',
  },
  { name: '@react-native-vector-icons/ionicons', message: 'Import its /static entry.' },
];

const DEVICE_IMPORTS = {
  group: [
    '**/adapters/native/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    'react-native-biometrics',
    'react-native-bootsplash',
    'react-native-fs',
    'react-native-linear-gradient',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Only adapters/native imports device libraries.',
};

const TOOLING_IMPORTS = {
  group: ['../**/dev/*', '../**/test/*'],
  message: 'Source code never imports dev/ or test/.',
};

function restrictImports(directory, forbiddenLayers, extraPatterns = [DEVICE_IMPORTS]) {
  const layerPatterns = forbiddenLayers.map(layer => ({
    group: [`../**/${layer}/*`],
    message: `src/${directory} must not import src/${layer}.`,
  }));
  return {
    files: [`src/${directory}/**`],
    excludedFiles: ['*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [TOOLING_IMPORTS, ...extraPatterns, ...layerPatterns] },
      ],
    },
  };
}

const listLayersAbove = layer => LAYERS.slice(LAYERS.indexOf(layer) + 1);

const HERMES_MESSAGE = 'Hermes does not provide this, or not on both platforms.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/', '!.*.js'],
  env: { es2021: true },
  overrides: [
    ...LAYERS.map(layer => restrictImports(layer, listLayersAbove(layer))),
    ...SHARED_DIRECTORIES.map(directory => restrictImports(directory, listLayersAbove('domain'))),
    restrictImports('adapters/native', listLayersAbove('domain'), []),
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-globals': [
          'error',
          { name: 'URL', message: "React Native's URL misreads the host of some links." },
          ...['TextDecoder', 'structuredClone'].map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
          ...[
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'Segmenter',
            'toSorted',
            'formatToParts',
          ].map(property => ({ property, message: HERMES_MESSAGE })),
        ],
      },
    },
    { files: ['*.mjs', '*.mts'], parser: '@typescript-eslint/parser', env: { node: true } },
    { files: ['test/**', '*.test.*'], env: { jest: true, node: true } },
  ],
};

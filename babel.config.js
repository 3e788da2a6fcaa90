const { version: runtimeVersion } = require('@babel/runtime/package.json');

const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: {
      // Without the runtime's version, Babel copies its newer helpers into each module.
      presets: [[PRESET, { enableBabelRuntime: runtimeVersion }]],
      // Omits the check in each constructor that it was called with `new`.
      assumptions: { noClassCalls: true },
    },
  },
};

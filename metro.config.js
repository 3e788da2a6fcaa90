const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Metro would resolve some imports of these as ESM and others as CommonJS, and bundle both builds. */
const DUAL_BUILD_PACKAGES = ['@reduxjs/toolkit', 'redux', 'redux-thunk', 'reselect'];

function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport && !DUAL_BUILD_PACKAGES.includes(moduleName);
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
  transformer: {
    // Terser's options. `unsafe_methods` shortens the accessors that Babel emits for each re-export.
    minifierConfig: {
      ecma: 2015,
      compress: { passes: 2, reduce_funcs: false, unsafe_methods: /^(get|set)$/ },
      output: { ascii_only: true },
    },
  },
});

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const WORKLET_LIBRARY =
  /node_modules\/react-native-(gesture-handler|reanimated|worklets|keyboard-controller)\//;
const WORKLET_SYNTAX = /worklet|useAnimated|useDerivedValue|Gesture/;

/** Compiles worklets, as Metro does through babel.config.js. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    const filename = id.split('?')[0];
    const isCandidate = filename.includes('node_modules')
      ? WORKLET_LIBRARY.test(filename)
      : code.includes('react-native-reanimated');
    if (!/\.[jt]sx?$/.test(filename) || !isCandidate || !WORKLET_SYNTAX.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result.code, map: result.map };
  },
};

const resolve = {
  alias: { 'react-native': 'react-native-web' },
  // The libraries ship their own .web files; src/ has none.
  extensions: [
    '.web.tsx',
    '.web.ts',
    '.web.jsx',
    '.web.js',
    '.tsx',
    '.ts',
    '.jsx',
    '.mjs',
    '.js',
    '.json',
  ],
  // The default list includes jsnext:main, which loads a second moment instance without its locales.
  mainFields: ['browser', 'module', 'main'],
};

const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    plugins: [workletsPlugin],
    // Vite adds keys to this object that Rolldown rejects, so it gets a copy.
    resolve: { ...resolve },
    define,
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
    worker: { format: 'es' },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
    optimizeDeps: {
      extensions: ['.jsx'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { plugins: [workletsPlugin], resolve, moduleTypes, transform: { define } },
    },
  };
});

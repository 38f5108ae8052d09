import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The `.web` extensions select the libraries' own web builds. The app has no such file.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const WORKLET_LIBRARY_PATH =
  /node_modules[\\/]react-native-(gesture-handler|reanimated|worklets)[\\/].*\.js$/;
const APP_SOURCE_PATH = /^(?!.*node_modules).*\.tsx?$/;

/** Runs the same worklets transform as Metro does, on the modules that match `filter`. */
function createWorkletsPlugin(filter: { id: RegExp; code?: RegExp }): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter,
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return result?.code
          ? { code: result.code, map: result.map, moduleType: 'jsx' }
          : null;
      },
    },
  };
}

const libraryWorklets = createWorkletsPlugin({ id: WORKLET_LIBRARY_PATH });
const appWorklets = createWorkletsPlugin({
  id: APP_SOURCE_PATH,
  code: /react-native-reanimated/,
});

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: 'dev',
    cacheDir: '../node_modules/.vite',
    define,
    plugins: [react(), appWorklets, libraryWorklets],
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [libraryWorklets],
      },
    },
    server: { host: '127.0.0.1', port: 5327 },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 3000,
    },
  };
});

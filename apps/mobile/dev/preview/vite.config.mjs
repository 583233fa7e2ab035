import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../../src', import.meta.url));
// Libraries ship their browser implementations as .web files. The app has none.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: { id: `${SOURCE_DIRECTORY}/**`, code: 'react-native-reanimated' },
    async handler(source, filename) {
      const options = { filename, configFile: false, plugins: ['react-native-worklets/plugin'] };
      return (await transformAsync(source, options)).code;
    },
  },
};

export default defineConfig({
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: 'true' },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  plugins: [workletsPlugin],
  resolve: {
    alias: { '@': SOURCE_DIRECTORY, 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  server: { host: '127.0.0.1' },
});

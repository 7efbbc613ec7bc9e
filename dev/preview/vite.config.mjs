import { fileURLToPath } from 'node:url';
import babel from '@babel/core';
import { defineConfig } from 'vite';

const resolvePath = relativePath =>
  fileURLToPath(new URL(relativePath, import.meta.url));

const SERVER_URL = process.env.SERVER_URL ?? 'http://localhost:8000';
const BASE_PATH = '/preview/';
// Libraries ship their browser implementations as .web files.
const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.jsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

/** Reanimated needs its Babel plugin to find the values that a worklet reads. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform(code, filename) {
      if (
        filename.includes('node_modules') ||
        !code.includes('react-native-reanimated')
      ) {
        return null;
      }
      return babel.transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  base: BASE_PATH,
  cacheDir: resolvePath('../../node_modules/.vite'),
  plugins: [createWorkletsPlugin()],
  define: {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    'process.env': '{}',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    rolldownOptions: {
      input: [resolvePath('index.html'), resolvePath('app.html')],
      moduleTypes: MODULE_TYPES,
      checks: { moduleLevelDirective: false },
    },
  },
  server: {
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    // Every other path goes to the server, so the preview and the API share an origin.
    proxy: { [`^(?!${BASE_PATH}|/$)`]: { target: SERVER_URL, ws: true } },
  },
}));

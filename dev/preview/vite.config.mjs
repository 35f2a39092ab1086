import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {createLogger, defineConfig} from 'vite';

const ROOT_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
// The libraries keep their browser implementations in `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = {'.js': 'jsx'};

function transformAppSource() {
  return {
    name: 'transform-app-source',
    enforce: 'pre',
    transform: {
      filter: {id: {include: /\.js$/, exclude: [/node_modules/, /^\0/]}},
      async handler(source, filename) {
        const {code, map} = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: [
            ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
            'react-native-worklets/plugin',
          ],
        });
        return {code, map};
      },
    },
  };
}

function createProxy(prefix, target) {
  const rewrite = path => path.slice(prefix.length);
  return {[`${prefix}/`]: {target, rewrite, ws: true}};
}

// Closing or reloading the page resets its proxied WebSocket, which is no fault.
function createPreviewLogger() {
  const logger = createLogger('warn', {allowClearScreen: false});
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!message.includes('ws proxy')) {
      logError(message, options);
    }
  };
  return logger;
}

export default defineConfig(({mode}) => ({
  root: ROOT_DIRECTORY,
  customLogger: createPreviewLogger(),
  plugins: [transformAppSource()],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // Babel adds this import after the scan; finding it late reloads the page.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      // Libraries mark modules with 'use client', which means nothing here.
      checks: {moduleLevelDirective: false},
    },
  },
  server: {
    strictPort: true,
    proxy: {
      ...createProxy('/api', process.env.API_URL),
      ...createProxy('/erp', process.env.ERP_URL),
    },
  },
}));

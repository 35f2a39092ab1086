import path from 'node:path';
import {ROOT_DIRECTORY} from './paths';
import {HOST} from './ServiceProcess';

const CONFIG = {
  configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs'),
  logLevel: 'warn',
};

function loadVite({config}) {
  // The preview's configuration reads its proxy targets from the environment.
  Object.assign(process.env, {API_URL: config.apiUrl, ERP_URL: config.erpUrl});
  return import('vite');
}

/** Serves the preview from source. `overrides` are merged into Vite's configuration. */
export async function startLivePreview(stack, port, overrides = {}) {
  const vite = await loadVite(stack);
  const server = await vite.createServer(
    vite.mergeConfig({...CONFIG, server: {host: HOST, port}}, overrides),
  );
  stack.addCleanup(() => server.close());
  await server.listen();
}

/** Builds the preview in development mode, which keeps React's warnings, and serves it. */
export async function startBuiltPreview(stack, port) {
  const vite = await loadVite(stack);
  const config = {
    ...CONFIG,
    mode: 'development',
    build: {
      outDir: path.join(stack.directory, 'preview'),
      emptyOutDir: true,
      minify: false,
    },
  };
  process.env.NODE_ENV = 'development';
  await vite.build(config);
  const server = await vite.preview({...config, preview: {host: HOST, port}});
  stack.addCleanup(() => server.close());
}

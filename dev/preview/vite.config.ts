import path from 'node:path';
import { defineConfig } from 'vite';
import { APP_DIRECTORY, ROOT_DIRECTORY } from '../paths.ts';
import { getPorts } from '../ports.ts';
import { createWorkletsPlugin } from './workletsPlugin.ts';

const ports = getPorts();
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: path.join(ROOT_DIRECTORY, 'dev/preview'),
    cacheDir: path.join(ROOT_DIRECTORY, 'node_modules/.cache/vite'),
    clearScreen: false,
    define,
    plugins: [createWorkletsPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^@\//, replacement: path.join(APP_DIRECTORY, 'src/') },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: path.join(ROOT_DIRECTORY, 'node_modules/.cache/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
    server: {
      host: '127.0.0.1',
      port: ports.preview,
      strictPort: true,
      // The API, including /ws, is served on the preview's origin, so the server needs no CORS.
      proxy: {
        '/api/': {
          target: `http://127.0.0.1:${ports.api}`,
          ws: true,
          rewrite: url => url.slice('/api'.length),
        },
      },
    },
    preview: { port: ports.preview },
  };
});

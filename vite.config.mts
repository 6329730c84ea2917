import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const resolvePath = (relativePath: string): string =>
  path.join(import.meta.dirname, relativePath);

// Libraries ship their own `.web.*` files. The app has none.
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'].flatMap(
  extension => [`.web${extension}`, extension],
);

const WORKLET_SOURCES = [
  /^(?!.*node_modules).*\/src\/.*\.tsx?$/,
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|keyboard-controller)\/.*\.js$/,
];

/** Without the worklets transform, a drag silently does nothing. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: WORKLET_SOURCES,
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ command }) => ({
  root: resolvePath('dev/preview'),
  cacheDir: resolvePath('.cache/vite'),
  plugins: [workletsPlugin, react()],
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: ['react-native-svg'],
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: { fs: { allow: [resolvePath('.')] } },
  build: {
    outDir: resolvePath('.cache/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      checks: { bundlerTimings: false },
    },
  },
}));

import babel, { defineRolldownBabelPreset } from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createApiProxy } from './apiProxy.ts';

process.loadEnvFile(new URL('../settings.env', import.meta.url));
const apiPort = process.env.LISTEN_ADDRESS?.split(':').at(-1);

// React Native libraries ship their browser code as .web.js, and JSX in .js files.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

const workletsPreset = defineRolldownBabelPreset({
  preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
  rolldown: {
    filter: { code: /react-native-(reanimated|gesture-handler|worklets)/ },
  },
});

export default defineConfig(({ mode }) => ({
  plugins: [react(), babel({ presets: [workletsPreset] })],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    // With Vite's default jsnext:main, moment and its locales load two copies.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: { rolldownOptions: { moduleTypes }, chunkSizeWarningLimit: 5000 },
  cacheDir: '../../node_modules/.vite',
  server: { proxy: createApiProxy(`http://127.0.0.1:${apiPort}`) },
}));

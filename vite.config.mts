import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The `.web` extensions select the UI libraries' own browser builds. The app has no such files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
}));

import { defineConfig } from 'vite';

import { createPdfPrintPlugin } from './createPdfPrintPlugin.mts';

// Third-party packages ship their browser builds as `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.mts', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  define: { global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  plugins: [createPdfPrintPlugin()],
});

import react from '@vitejs/plugin-react';
import { createLogger, defineConfig, loadEnv, type ProxyOptions } from 'vite';

const { API_PORT = '8000', PREVIEW_PORT = '5173' } = loadEnv('development', process.cwd(), [
  'API_PORT',
  'PREVIEW_PORT',
]);

// .web.js selects the browser files of third-party libraries. The app has none: .web.ts and .web.tsx are not listed.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

function createProxy(port: number): ProxyOptions {
  return { target: `http://127.0.0.1:${port}`, ws: true, rewrite: path => path.replace(/^\/[^/]+/, '') };
}

// The dev server says once why the API is off. Vite would repeat it with a stack trace for every request.
const defaultLogger = createLogger();

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  clearScreen: false,
  customLogger: {
    ...defaultLogger,
    error: (message, options) => {
      if (!/proxy (socket )?error/.test(message)) defaultLogger.error(message, options);
    },
  },
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    reportCompressedSize: false,
    rolldownOptions: { input: ['index.html', 'app.html'].map(fileName => `${import.meta.dirname}/${fileName}`) },
  },
  server: {
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: { '/api': createProxy(Number(API_PORT)), '/stand-ins': createProxy(Number(API_PORT) + 1) },
  },
  preview: { port: Number(PREVIEW_PORT) },
});

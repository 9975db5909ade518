import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';

const API_PATHS = ['/admin', '/auth', '/media', '/reciters', '/translations'];

export default defineConfig(({ mode }) => {
  const { DEV_PORT = '8080' } = loadEnv(mode, '../..', 'DEV_');
  return {
    base: '/console/',
    plugins: [react()],
    server: {
      proxy: Object.fromEntries(API_PATHS.map((path) => [path, `http://127.0.0.1:${DEV_PORT}`])),
    },
    build: {
      // The content security policy refuses fonts in data URLs.
      assetsInlineLimit: 0,
      // The largest chunk is the Quran's text, which loads only for a preview.
      chunkSizeWarningLimit: 1500,
    },
  };
});

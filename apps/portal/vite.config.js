import { defineConfig } from 'vite';

export default defineConfig({
  base: '/portal/',
  build: {
    // react-admin alone is about 1 MB, and every page needs it.
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      // MUI marks its modules "use client", which means nothing without server components.
      onwarn: (warning, warn) => warning.code !== 'MODULE_LEVEL_DIRECTIVE' && warn(warning),
    },
  },
});

import { transformAsync } from '@babel/core';

const WEB_FILES_FIRST = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Reanimated learns from this Babel plugin which values an animation depends on. */
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /app\/src\/.*\.js$/, code: /react-native-(reanimated|gesture-handler)/ },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code, map };
    },
  },
};

export function createViteConfig({ port, apiUrl, outDir, isWatching }) {
  return {
    configFile: false,
    root: import.meta.dirname,
    logLevel: 'error',
    plugins: [worklets],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: WEB_FILES_FIRST },
    define: { __DEV__: 'false', global: 'globalThis' },
    build: {
      outDir,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      watch: isWatching ? {} : null,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
    preview: {
      host: '127.0.0.1',
      port,
      proxy: { '/api': { target: apiUrl, rewrite: path => path.replace('/api', '') } },
    },
  };
}

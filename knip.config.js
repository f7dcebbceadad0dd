export default {
  // The benchmarks' own tool, from osmium-tool.
  ignoreBinaries: ['osmium'],
  workspaces: {
    '.': {
      entry: ['bench/*.js', '.ci/*.js'],
      playwright: { config: 'e2e/playwright.config.js', entry: 'e2e/*.spec.js' },
    },
    app: { entry: ['src/**/*.test.js'] },
    server: {
      entry: ['**/*.test.js'],
      // Mapnik reads their fonts and symbols as files.
      ignoreDependencies: ['@expo-google-fonts/noto-sans', '@mapbox/maki'],
    },
    'packages/*': { entry: ['src/**/*.test.js'], includeEntryExports: true },
    dev: {
      entry: ['generators/*.js', 'phone/{index.js,*.cjs}', 'preview/main.js', '**/*.test.js'],
      // The preview's config names it as the renderer.
      ignoreDependencies: ['react-native-web'],
    },
  },
};

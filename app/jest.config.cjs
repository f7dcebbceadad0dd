const path = require('node:path');

const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus/bytes',
  '@gorhom',
  '@nodable/entities',
  '@reduxjs',
  '@shopify/flash-list',
  'encoding-sniffer',
  'fast-xml-builder',
  'flatbush',
  'flatqueue',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
  'xml-naming',
];

const project = (os, testMatch) => ({
  displayName: os,
  rootDir: __dirname,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: os, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUp.js'],
  testMatch,
  transform: {
    '^.+\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      { configFile: path.join(__dirname, 'babel.config.cjs') },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`],
});

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    project('android', ['<rootDir>/src/**/*.test.js']),
    project('ios', ['<rootDir>/src/{screens,components,device}/**/*.test.js']),
  ],
};

import { readBuildConfig } from './buildConfig.js';

const SETTINGS = {
  SERVER_URL: 'https://radblatt.example',
  SUPPORT_EMAIL: 'support@radblatt.example',
  PRIVACY_URL: 'https://radblatt.example/privacy',
};

test.each(Object.keys(SETTINGS))('a build without %s names what is missing', name => {
  const buildSettings = { ...SETTINGS, [name]: '' };
  expect(() => readBuildConfig({ buildSettings })).toThrow(`This build has no ${name}.`);
});

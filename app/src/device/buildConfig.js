import manifest from '../../package.json' with { type: 'json' };

/** What the build's environment decided, from react-native-config. */
export function readBuildConfig({ buildSettings }) {
  if (!buildSettings.SERVER_URL) {
    throw new Error('This build has no SERVER_URL. Set it in app/.env and build again.');
  }
  return {
    serverUrl: buildSettings.SERVER_URL.replace(/\/+$/, ''),
    supportEmail: buildSettings.SUPPORT_EMAIL,
    appVersion: manifest.version,
  };
}

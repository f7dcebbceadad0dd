import manifest from '../../package.json' with { type: 'json' };

const SETTINGS = ['SERVER_URL', 'SUPPORT_EMAIL', 'PRIVACY_URL'];

/** What the build's environment decided, from react-native-config. */
export function readBuildConfig({ buildSettings }) {
  const missing = SETTINGS.find(name => !buildSettings[name]);
  if (missing) throw new Error(`This build has no ${missing}. Set it in app/.env and build again.`);

  return {
    serverUrl: buildSettings.SERVER_URL.replace(/\/+$/, ''),
    supportEmail: buildSettings.SUPPORT_EMAIL,
    privacyUrl: buildSettings.PRIVACY_URL,
    appVersion: manifest.version,
  };
}

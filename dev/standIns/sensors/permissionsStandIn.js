// Plays react-native-permissions, and the rider who answers the system's prompts.
const GRANT_KEY = 'permissions:location';

const ANDROID = {
  ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION',
  ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
  ACCESS_BACKGROUND_LOCATION: 'android.permission.ACCESS_BACKGROUND_LOCATION',
};
const IOS = {
  LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE',
  LOCATION_ALWAYS: 'ios.permission.LOCATION_ALWAYS',
};

const PRECISE_GRANTS = ['whileInUse', 'always'];
const ALL_GRANTS = ['approximate', ...PRECISE_GRANTS];
const ALWAYS_PERMISSIONS = [ANDROID.ACCESS_BACKGROUND_LOCATION, IOS.LOCATION_ALWAYS];

export function createPermissionsStandIn({ os, disk, lifecycle }) {
  let answer = 'always';
  let settingsOpenCount = 0;

  const grant = () => disk.get(GRANT_KEY) ?? 'undecided';
  const isGiven = () => ALL_GRANTS.includes(grant());
  const isPrecise = () => PRECISE_GRANTS.includes(grant());

  function isGranted(permission) {
    if (ALWAYS_PERMISSIONS.includes(permission)) return grant() === 'always';
    return permission === ANDROID.ACCESS_FINE_LOCATION ? isPrecise() : isGiven();
  }

  // One refusal blocks on iOS. Android's check never says "blocked"; only its request does.
  function checked(permission) {
    if (isGranted(permission)) return 'granted';
    return os === 'ios' && ['denied', 'blocked'].includes(grant()) ? 'blocked' : 'denied';
  }
  const requested = permission => (grant() === 'blocked' ? 'blocked' : checked(permission));

  // Android's prompt pauses the activity, which React Native reports as the background.
  function prompt(newGrant) {
    if (os === 'android') lifecycle.setForeground(false);
    disk.set(GRANT_KEY, newGrant);
    if (os === 'android') lifecycle.setForeground(true);
  }

  function request(permission) {
    if (ALWAYS_PERMISSIONS.includes(permission)) {
      if (grant() === 'whileInUse') prompt(answer === 'always' ? 'always' : 'whileInUse');
    } else if (grant() === 'undecided') {
      prompt(answer === 'always' ? 'whileInUse' : answer);
    }
    return requested(permission);
  }

  const statusesBy = statusOf => async permissions =>
    Object.fromEntries(permissions.map(permission => [permission, statusOf(permission)]));

  return {
    permission: { isGiven, isPrecise },
    library: {
      PERMISSIONS: os === 'android' ? { ANDROID, IOS: {} } : { ANDROID: {}, IOS },
      check: async permission => checked(permission),
      request: async permission => request(permission),
      checkMultiple: statusesBy(checked),
      requestMultiple: statusesBy(request),
      async checkLocationAccuracy() {
        if (os !== 'ios' || !isGiven()) throw new Error('Cannot check the location accuracy');
        return isPrecise() ? 'full' : 'reduced';
      },
      requestNotifications: async () => ({ status: 'granted', settings: {} }),
      openSettings: async () => void settingsOpenCount++,
    },
    controls: {
      /** 'undecided', 'denied', 'blocked', 'approximate', 'whileInUse' or 'always'. */
      getLocation: grant,
      setLocation: newGrant => void disk.set(GRANT_KEY, newGrant),
      /** The most that the rider gives: 'denied', 'approximate', 'whileInUse' or 'always'. */
      answerPromptsWith: newAnswer => void (answer = newAnswer),
      settingsOpenCount: () => settingsOpenCount,
    },
  };
}

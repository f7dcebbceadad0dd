function androidLocationPermissions({ permissions, linking }) {
  const {
    ACCESS_FINE_LOCATION: FINE,
    ACCESS_COARSE_LOCATION: COARSE,
    ACCESS_BACKGROUND_LOCATION: BACKGROUND,
  } = permissions.PERMISSIONS.ANDROID;

  function toPermission(statuses) {
    if (statuses[FINE] === 'granted') return 'precise';
    return statuses[COARSE] === 'granted' ? 'approximate' : statuses[FINE];
  }
  // Before Android 10 the permission is "unavailable", because the ordinary one covers it.
  const isAllowed = status => status === 'granted' || status === 'unavailable';

  return {
    checkLocation: async () => toPermission(await permissions.checkMultiple([FINE, COARSE])),
    // Android 12 ignores a request for the fine permission alone.
    requestLocation: async () => toPermission(await permissions.requestMultiple([FINE, COARSE])),
    checkLocationAlways: async () => isAllowed(await permissions.check(BACKGROUND)),
    requestLocationAlways: async () => isAllowed(await permissions.request(BACKGROUND)),
    openLocationSwitch: () => linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}

function iosLocationPermissions({ permissions }) {
  const { LOCATION_WHEN_IN_USE, LOCATION_ALWAYS } = permissions.PERMISSIONS.IOS;

  async function toPermission(status) {
    if (status !== 'granted') return status === 'denied' ? 'denied' : 'blocked';
    return (await permissions.checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
  }

  return {
    checkLocation: async () => toPermission(await permissions.check(LOCATION_WHEN_IN_USE)),
    requestLocation: async () => toPermission(await permissions.request(LOCATION_WHEN_IN_USE)),
    checkLocationAlways: async () => (await permissions.check(LOCATION_ALWAYS)) === 'granted',
    requestLocationAlways: async () => (await permissions.request(LOCATION_ALWAYS)) === 'granted',
    // iOS lets an app open no settings page but its own.
    openLocationSwitch: () => permissions.openSettings(),
  };
}

/**
 * The location permission is 'precise', 'approximate', 'denied' (not given, but the system may still
 * ask) or 'blocked'. Android admits to 'blocked' only in answer to a request.
 */
export function createPermissions(libraries) {
  const { os, permissions } = libraries;
  return {
    ...(os === 'ios' ? iosLocationPermissions(libraries) : androidLocationPermissions(libraries)),
    requestNotifications: () => permissions.requestNotifications(['alert', 'sound']),
    openAppSettings: () => permissions.openSettings(),
  };
}

import { normaliseFix } from './normaliseFix.js';

const POSITION_UNAVAILABLE = 2;

const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: 1000,
  // Play services' provider starts asynchronously, and runs on for good if it is stopped meanwhile.
  forceLocationManager: true,
  showsBackgroundLocationIndicator: true,
};

// Ends at once: as "unavailable" if location is switched off, and otherwise by timing out.
const ANDROID_PROBE_OPTIONS = {
  timeout: 1,
  maximumAge: 0,
  showLocationDialog: false,
  forceRequestLocation: true,
};

export function createLocation({ os, geolocation }) {
  return {
    /** A fix about every second. The library has one native watch, so the app keeps only one. */
    watch({ onFix, onFailure }) {
      const handleReport = report => {
        const fix = normaliseFix(report, os);
        if (fix) onFix(fix);
      };
      const watchId = geolocation.watchPosition(handleReport, onFailure, WATCH_OPTIONS);
      return () => geolocation.clearWatch(watchId);
    },

    /** The phone's own location switch. On iOS this prompts if the permission is undecided. */
    async isSwitchedOn() {
      if (os === 'ios') return (await geolocation.requestAuthorization('whenInUse')) !== 'disabled';
      return new Promise(resolve => {
        geolocation.getCurrentPosition(
          () => resolve(true),
          failure => resolve(failure.code !== POSITION_UNAVAILABLE),
          ANDROID_PROBE_OPTIONS,
        );
      });
    },
  };
}

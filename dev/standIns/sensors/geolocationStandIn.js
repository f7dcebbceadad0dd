// Plays react-native-geolocation-service.
import { playRide, readingAt, rideReadings } from '../../simulatedRide.js';
import { platformReport } from './platformReport.js';

const PLACE_KEY = 'gps:place';
const SWITCH_KEY = 'gps:isSwitchedOn';
const PERMISSION_DENIED = { code: 1 };
const POSITION_UNAVAILABLE = { code: 2 };
const TIMEOUT = { code: 3 };
const APPROXIMATE_ACCURACY_M = 2000;

export function createGeolocationStandIn({ os, disk, startPosition, permission }) {
  const watches = new Map();
  let nextWatchId = 0;
  let clock = 0;
  let stopPlaying = () => {};

  const place = () => disk.get(PLACE_KEY) ?? [...startPosition, 700].slice(0, 3);
  const isSwitchedOn = () => disk.get(SWITCH_KEY) ?? true;

  function currentFailure() {
    if (!permission.isGiven()) return PERMISSION_DENIED;
    return isSwitchedOn() ? null : POSITION_UNAVAILABLE;
  }

  // Each reading is at least a second after the last, so an instant ride runs ahead of real time.
  function send(reading) {
    clock = Math.max(Date.now(), clock + 1000);
    disk.set(PLACE_KEY, [...reading.position, reading.eleM]);
    const failure = currentFailure();
    const accuracyM = permission.isPrecise() ? reading.accuracyM : APPROXIMATE_ACCURACY_M;
    for (const { onReport, onFailure } of watches.values()) {
      if (failure) onFailure(failure);
      else onReport(platformReport({ ...reading, accuracyM }, clock, os));
    }
  }
  const sendPlace = () => send(readingAt(place()));

  return {
    library: {
      watchPosition(onReport, onFailure) {
        watches.set(nextWatchId, { onReport, onFailure });
        Promise.resolve().then(sendPlace);
        return nextWatchId++;
      },
      clearWatch: watchId => watches.delete(watchId),
      getCurrentPosition: (onReport, onFailure) => onFailure(currentFailure() ?? TIMEOUT),
      async requestAuthorization() {
        if (os !== 'ios') throw new Error('requestAuthorization is only for iOS');
        if (!isSwitchedOn()) return 'disabled';
        return permission.isGiven() ? 'granted' : 'denied';
      },
    },
    controls: {
      isWatching: () => watches.size > 0,
      isSwitchedOn,
      setSwitchedOn(isOn) {
        disk.set(SWITCH_KEY, isOn);
        sendPlace();
      },
      moveTo: ([lon, lat, ele = place()[2]], options) => send(readingAt([lon, lat, ele], options)),
      ride(ride) {
        for (const reading of rideReadings({ from: place(), ...ride })) send(reading);
      },
      startRide(ride) {
        stopPlaying();
        stopPlaying = playRide({ from: place(), ...ride }, send);
      },
      stopRide() {
        stopPlaying();
        sendPlace();
      },
    },
  };
}

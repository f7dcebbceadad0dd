import { KEMPTEN, playRide } from '../simulatedRide.js';
import { platformReport } from '../standIns/sensors/platformReport.js';

/** The phone's own geolocation, except that a simulated ride can take the place of its fixes. */
export function createSimulatingGeolocation({ os, geolocation }) {
  let place = KEMPTEN;
  let onReport = null;
  let stopPlaying = null;

  function deliver(report) {
    place = [report.coords.longitude, report.coords.latitude, place[2]];
    onReport?.(report);
  }

  function stopRide() {
    stopPlaying?.();
    stopPlaying = null;
  }

  return {
    library: {
      ...geolocation,
      watchPosition(listener, onFailure, options) {
        onReport = listener;
        const handleRealReport = report => !stopPlaying && deliver(report);
        return geolocation.watchPosition(handleRealReport, onFailure, options);
      },
      clearWatch(watchId) {
        onReport = null;
        geolocation.clearWatch(watchId);
      },
    },
    startRide(ride) {
      stopRide();
      stopPlaying = playRide({ from: place, ...ride }, reading =>
        deliver(platformReport(reading, Date.now(), os)),
      );
    },
    stopRide,
  };
}

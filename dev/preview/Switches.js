import { useEffect, useReducer } from 'react';
import { Buttons, Choice, Section, Toggle } from './formParts.js';

const REFRESH_MS = 500;
const NEARLY_FULL_BYTES = 100_000;
const ROOMY_BYTES = 20e9;

const PERMISSIONS = [
  ['undecided', 'Not asked yet'],
  ['always', 'Always'],
  ['whileInUse', 'While in use'],
  ['approximate', 'Approximate'],
  ['denied', 'Denied'],
  ['blocked', 'Blocked'],
];

export function Switches({ phone: { controls, disk, relaunch } }) {
  const { billing, files, gps, lifecycle, map, network, permissions } = controls;
  // The app changes some of these too, and the stand-ins announce nothing.
  const [, refresh] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  // A rider changes these in the system's settings, so the app leaves the foreground meanwhile.
  const inSystemSettings = change => value => {
    lifecycle.setForeground(false);
    change(value);
    lifecycle.setForeground(true);
  };

  function rideLongestLine() {
    const lines = map.lines().map(line => line.positions);
    const along = lines.sort((one, other) => other.length - one.length)[0];
    if (along) gps.startRide({ along, speedKmh: 18, speedUp: 5 });
  }

  return (
    <div onChange={refresh}>
      <Section title="System">
        <Toggle
          label="Airplane mode"
          isOn={!network.isOnline()}
          onChange={isOn => network.setOnline(!isOn)}
        />
        <Toggle
          label="App in the background"
          isOn={!lifecycle.isForeground()}
          onChange={isOn => lifecycle.setForeground(!isOn)}
        />
        <Toggle
          label="Storage nearly full"
          isOn={files.freeBytes() <= NEARLY_FULL_BYTES}
          onChange={isOn => files.setFreeBytes(isOn ? NEARLY_FULL_BYTES : ROOMY_BYTES)}
        />
        <Buttons actions={{ Relaunch: relaunch, Reinstall: () => disk.erase().then(relaunch) }} />
      </Section>
      <Section title="Location">
        <Choice
          label="Permission"
          options={PERMISSIONS}
          value={permissions.getLocation()}
          onChange={inSystemSettings(permissions.setLocation)}
        />
        <Buttons
          actions={{
            'Jump to the map’s centre': () => gps.moveTo(map.camera().centre),
            'Ride east': () => gps.startRide({ courseDeg: 90, speedKmh: 15 }),
            'Ride the shown line': rideLongestLine,
            Stop: gps.stopRide,
          }}
        />
      </Section>
      <Section title="App store">
        <Toggle
          label="Store out of reach"
          isOn={!billing.isReachable()}
          onChange={isOn => billing.setReachable(!isOn)}
        />
        <Buttons
          actions={{
            'Cancel next purchase': () => billing.answerNextPurchase('cancelled'),
            'End subscription': inSystemSettings(billing.endSubscription),
          }}
        />
      </Section>
    </div>
  );
}

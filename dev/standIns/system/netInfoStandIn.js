import { createEmitter } from './createEmitter.js';

// Airplane mode outlasts a relaunch, as it does on a phone.
const DISK_KEY = 'system:airplaneMode';

export function createNetInfoStandIn({ disk }) {
  const changes = createEmitter();
  const isOnline = () => !disk.get(DISK_KEY);
  const state = () => ({ type: isOnline() ? 'wifi' : 'none', isConnected: isOnline() });

  return {
    library: {
      configure() {},
      addEventListener(listener) {
        listener(state());
        return changes.add(listener).remove;
      },
    },
    controls: {
      isOnline,
      setOnline(isNowOnline) {
        disk.set(DISK_KEY, !isNowOnline);
        changes.emit(state());
      },
    },
  };
}

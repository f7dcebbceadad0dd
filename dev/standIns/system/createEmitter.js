/** Listeners in the shape that React Native's modules hand out. */
export function createEmitter() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: event => [...listeners].forEach(listener => listener(event)),
  };
}

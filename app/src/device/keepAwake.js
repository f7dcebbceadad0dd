export function createKeepAwake({ keepAwake }) {
  return {
    /** Keeps the screen on until the returned function is called. */
    hold() {
      keepAwake.activateKeepAwake();
      return () => keepAwake.deactivateKeepAwake();
    },
  };
}

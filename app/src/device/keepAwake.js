export function createKeepAwake({ keepAwake }) {
  let holderCount = 0;

  return {
    /** Keeps the screen on until every holder has called the function that it got back. */
    hold() {
      holderCount += 1;
      keepAwake.activateKeepAwake();
      return () => {
        holderCount -= 1;
        if (holderCount === 0) keepAwake.deactivateKeepAwake();
      };
    },
  };
}

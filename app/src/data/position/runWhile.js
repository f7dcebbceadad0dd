/**
 * Keeps something running for exactly as long as a selector is true. `start` returns the function
 * that stops it.
 */
export const runWhile =
  (selectIsWanted, start) =>
  (dispatch, getState, { listen, onStop }) => {
    let stopRunning = null;

    function stop() {
      stopRunning?.();
      stopRunning = null;
    }
    function update() {
      if (selectIsWanted(getState())) stopRunning ??= start();
      else stop();
    }

    update();
    listen({
      predicate: (action, state, before) => selectIsWanted(state) !== selectIsWanted(before),
      effect: update,
    });
    onStop(stop);
  };

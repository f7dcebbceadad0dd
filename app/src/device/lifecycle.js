// iOS is "inactive" under a system dialog or the app switcher, while the app is still on screen.
const isForegroundState = state => state !== 'background';

export function createLifecycle({ appState }) {
  return {
    isForeground: () => isForegroundState(appState.currentState),

    watch(onChange) {
      const subscription = appState.addEventListener('change', state =>
        onChange(isForegroundState(state)),
      );
      return () => subscription.remove();
    },
  };
}

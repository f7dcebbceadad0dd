import { createEmitter } from './createEmitter.js';

export function createAppStateStandIn({ os }) {
  const changes = createEmitter();
  const library = {
    currentState: 'active',
    addEventListener: (type, listener) => changes.add(listener),
  };
  const enter = state => {
    library.currentState = state;
    changes.emit(state);
  };

  return {
    library,
    controls: {
      isForeground: () => library.currentState !== 'background',
      setForeground(isForeground) {
        if (os === 'ios' && library.currentState === 'active') enter('inactive');
        enter(isForeground ? 'active' : 'background');
      },
    },
  };
}

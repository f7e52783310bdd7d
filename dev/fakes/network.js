import { createEmitter } from './emitter';

export function createFakeNetwork() {
  const changes = createEmitter();
  let isConnected = true;
  return {
    service: {
      subscribe(listener) {
        listener(isConnected);
        return changes.subscribe(listener);
      },
    },
    controls: {
      setConnected(value) {
        isConnected = value;
        changes.emit(value);
      },
      isConnected: () => isConnected,
    },
  };
}

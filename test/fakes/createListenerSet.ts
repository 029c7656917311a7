export type ListenerSet<Value> = {
  addListener: (listener: (value: Value) => void) => () => void;
  emit: (value: Value) => void;
};

export function createListenerSet<Value>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value) => {
      for (const listener of [...listeners]) listener(value);
    },
  };
}

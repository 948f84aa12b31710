/** A list of listeners. `subscribe` returns the function that unsubscribes. */
export function createSignal<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    subscribe: (listener: (...args: Args) => void): (() => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args: Args): void => [...listeners].forEach((listener) => listener(...args)),
  };
}

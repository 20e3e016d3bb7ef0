import type { Unsubscribe } from './capability';

export interface EventQueue<Event> {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

/** An emitter that holds the latest event emitted with no listeners for the next listener. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const listeners = new Set<(event: Event) => void>();
  let pendingEvents: Event[] = [];
  return {
    emit(event) {
      pendingEvents = listeners.size === 0 ? [event] : [];
      listeners.forEach(listener => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingEvents.splice(0).forEach(event => listener(event));
      return () => listeners.delete(listener);
    },
  };
}

import type { Unsubscribe } from '@/app/device/device-services';

export class ListenerSet<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Returns whether there was a listener. */
  emitEvent(event: Event): boolean {
    for (const listener of [...this.listeners]) listener(event);
    return this.listeners.size > 0;
  }
}

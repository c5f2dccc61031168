import { EventEmitter } from 'node:events';

/** An emitter whose `addListener` returns a subscription, as that of an Expo module does. */
export class FakeNativeModule extends EventEmitter {
  addListener(eventName, listener) {
    this.on(eventName, listener);
    return { remove: () => this.off(eventName, listener) };
  }
}

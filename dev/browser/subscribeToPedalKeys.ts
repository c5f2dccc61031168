import { PEDAL_KEYS, type PedalKeyEvent } from '@/services/Services';

export function subscribeToPedalKeys(listener: (event: PedalKeyEvent) => void): () => void {
  const subscription = new AbortController();
  const handleKey = (event: KeyboardEvent): void => {
    const key = PEDAL_KEYS.find((pedalKey) => pedalKey === event.code);
    const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
    if (!key || isTyping) return;
    // Consumed on both edges, so that the key does not also press the focused button.
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keydown' && !event.repeat) {
      listener({ key, ageMs: performance.now() - event.timeStamp });
    }
  };
  const options = { capture: true, signal: subscription.signal };
  window.addEventListener('keydown', handleKey, options);
  window.addEventListener('keyup', handleKey, options);
  return () => subscription.abort();
}

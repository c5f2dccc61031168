import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { BackHandler, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppProviders } from '@/AppProviders';
import { createAppStore } from '@/store/createAppStore';
import { selectOpenSong } from '@/store/editor/editorSelectors';
import { selectAreAllSongsLoaded } from '@/store/library/librarySelectors';

import { createFakeServices } from '../../dev/fake/createFakeServices';

const PHONE_WINDOW = { width: 393, height: 852 };

/** The device clock and the timers advance in turns of this length. */
const CLOCK_STEP_MS = 50;

function resizeWindow(size) {
  const dimensions = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

/** Returns a function that presses Android's back button and tells whether the app handled it. */
function simulateBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => [...handlers].reverse().some((handler) => handler());
}

/** Drags a `Slider` to `value`. Its ARIA range counts steps, so a fractional `step` is needed. */
export function dragSlider(label, value, step = 1) {
  const slider = screen.getByLabelText(label);
  const { 'aria-valuemin': min, 'aria-valuemax': max, 'aria-valuenow': now } = slider.props;
  const width = 100_000;
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width } } });
  const translationX = ((value / step - now) / (max - min)) * width;
  return act(async () => {
    fireGestureHandler(getByGestureTestId(`${label} drag`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Renders the launched app on fake services, with Jest's fake timers. */
export async function renderApp({
  services = createFakeServices(),
  initialUrl = '/',
  window = PHONE_WINDOW,
} = {}) {
  jest.useFakeTimers();
  resizeWindow(window);
  const emitBackPress = simulateBackButton();
  const { store, engine } = createAppStore(services);
  const device = services.audioDevice;

  const { getPathname } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store} engine={engine}>
        {children}
      </AppProviders>
    ),
  });

  /** Advances the fake device's clock together with the timers and animation frames. */
  async function advance(durationMs) {
    let remainingMs = durationMs;
    do {
      const stepMs = Math.min(CLOCK_STEP_MS, remainingMs);
      await act(async () => {
        device.advance(stepMs);
        await jest.advanceTimersByTimeAsync(stepMs);
      });
      remainingMs -= stepMs;
    } while (remainingMs > 0);
  }

  /** Advances the clocks until `isDone` returns a truthy value. */
  async function advanceUntil(isDone, timeoutMs = 20_000) {
    for (let elapsedMs = 0; !isDone(); elapsedMs += CLOCK_STEP_MS) {
      if (elapsedMs >= timeoutMs) throw new Error(`${isDone} was false after ${timeoutMs} ms`);
      await advance(CLOCK_STEP_MS);
    }
  }

  /** Runs `action` inside act() and lets its promises settle. No time passes. */
  async function perform(action) {
    let result;
    await act(async () => {
      result = action();
    });
    await advance(0);
    return result;
  }

  await advance(0);
  await advanceUntil(() => selectAreAllSongsLoaded(store.getState()));

  return {
    services,
    system: services.system,
    device,
    engine,
    store,
    getState: store.getState,
    getSong: () => selectOpenSong(store.getState()),
    getPathname,
    advance,
    advanceUntil,
    perform,
    dispatch: (action) => perform(() => store.dispatch(action)),
    press: (name, role = 'button') =>
      perform(() => fireEvent.press(screen.getByRole(role, { name }))),
    enterText: (label, text) =>
      perform(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    pressBackButton: () => perform(emitBackPress),
    resizeWindow: (size) => perform(() => resizeWindow(size)),
  };
}

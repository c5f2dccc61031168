import { fireEvent, screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/theme/colors';

import { createFakeServices } from '../../../dev/fake/createFakeServices';
import { dragSlider, renderApp } from '../../../test/support/renderApp';

function renderSettings(services = createFakeServices()) {
  return renderApp({ services, initialUrl: '/settings' });
}

describe('settings', () => {
  test('the slider sets the metronome volume', async () => {
    const app = await renderSettings();
    await dragSlider('Metronome volume', 0.25, 0.01);
    expect(app.getState().settings.metronomeVolume).toBe(0.25);
  });

  test('a screen reader adjusts the latency offset and hears its value', async () => {
    const app = await renderSettings();
    const slider = screen.getByRole('adjustable', { name: 'Input latency offset' });
    await app.perform(() =>
      fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
    );
    expect(slider).toHaveAccessibilityValue({ text: '−5 ms' });
  });

  test('the latency offset stops at 200 ms', async () => {
    const app = await renderSettings();
    await dragSlider('Input latency offset', 500);
    expect(app.getState().settings.latencyOffsetMs).toBe(200);
  });

  test('the headphone reminder switches off with a haptic', async () => {
    const app = await renderSettings();
    await app.press('Headphone reminder', 'switch');
    expect(app.getState().settings.headphoneReminder).toBe(false);
    expect(app.system.haptics).toEqual(['selection']);
  });

  test('the dark appearance applies to the app and to system views', async () => {
    const app = await renderSettings();
    await app.press('Dark', 'radio');
    expect(screen.getByText('Settings')).toHaveStyle({ color: DARK_COLORS.text });
    expect(app.system.appearance).toBe('dark');
  });

  test('the metronome sound is still selected after a relaunch', async () => {
    const app = await renderSettings();
    await app.press('Woodblock', 'radio');
    await app.advance(2000);
    screen.unmount();
    await renderSettings(createFakeServices({ documentFiles: app.services.documentFiles }));
    expect(screen.getByRole('radio', { name: 'Woodblock' })).toBeChecked();
  });

  test.each([
    [{ state: 'unavailable' }, 'Unavailable'],
    [{ state: 'available' }, 'Available'],
    [{ state: 'connected', peerKind: 'host', peerName: 'AUM' }, 'Audio is routed through AUM.'],
  ])('the inter-app status %j reads "%s"', async (status, expectedText) => {
    const app = await renderSettings();
    await app.perform(() => app.device.setInterAppStatus(status));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the version is that of the app', async () => {
    await renderSettings({ ...createFakeServices(), appVersion: '2.3.4' });
    expect(screen.getByText('2.3.4')).toBeOnTheScreen();
  });
});

describe('calibration', () => {
  async function startCalibration({ isAudible = true, permission = 'granted' } = {}) {
    const services = createFakeServices({ device: { unreportedLatencyMs: 60 } });
    services.system.permission = permission;
    if (isAudible) services.audioDevice.loopbackPaths = [{ gain: 0.5, delayMs: 0 }];
    const app = await renderSettings(services);
    await app.press('Calibrate');
    await app.press('Start');
    return app;
  }

  function finishCalibration(app) {
    return app.advanceUntil(() => !screen.queryByText('Measuring…'));
  }

  test('opens at once from a link', async () => {
    await renderApp({ initialUrl: '/settings?calibrate=1' });
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('stores nothing when it is cancelled', async () => {
    const app = await startCalibration();
    await app.press('Cancel');
    await app.advance(8000);
    expect(app.getState().settings.measuredRoundTripMsByRouteId).toEqual({});
  });

  test('shows the measured round trip for the route', async () => {
    const app = await startCalibration();
    await finishCalibration(app);
    await app.press('Done');
    const { outputLatencyMs, inputLatencyMs } = app.device.getRoute();
    expect(screen.getByText('Calibrated')).toBeOnTheScreen();
    expect(screen.getByText(`${outputLatencyMs + inputLatencyMs + 60} ms`)).toBeOnTheScreen();
  });

  test('can be reset to the estimate', async () => {
    const app = await startCalibration();
    await finishCalibration(app);
    await app.press('Done');
    await app.press('Reset calibration');
    expect(screen.getByText('Estimated, not calibrated')).toBeOnTheScreen();
  });

  test('says what to do and stores nothing when the signal is not heard', async () => {
    const app = await startCalibration({ isAudible: false });
    await finishCalibration(app);
    expect(screen.getByText(/hold one earpiece against the microphone/)).toBeOnTheScreen();
    expect(app.getState().settings.measuredRoundTripMsByRouteId).toEqual({});
  });

  test('links to the system settings when the microphone is denied', async () => {
    const app = await startCalibration({ permission: 'denied' });
    await app.press('Open Settings');
    expect(app.system.systemSettingsOpenCount).toBe(1);
  });
});

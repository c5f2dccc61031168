import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { runStoreJob } from '@/store/jobs/jobThunks';
import { showNotice } from '@/store/notices/noticeSlice';

import { renderApp } from '../../test/support/renderApp';

describe('a sheet', () => {
  test('hides the screen behind it from screen readers until it closes', async () => {
    const app = await renderApp();
    await app.press('New Song');
    expect(screen.queryByText('No songs yet')).toBeNull();
    await app.press('Close');
    expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  });

  test("takes the screen reader's focus once it has opened", async () => {
    const app = await renderApp();
    const moveFocus = jest.spyOn(app.services, 'moveScreenReaderFocus');
    await app.press('New Song');
    await app.advance(300);
    expect(moveFocus.mock.calls.map(([view]) => view.props['aria-label'])).toEqual(['New Song']);
  });

  test('unmounts after its exit animation', async () => {
    const app = await renderApp();
    await app.press('New Song');
    await app.press('Close');
    await app.advance(300);
    expect(screen.queryByText('Create', { includeHiddenElements: true })).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('is closed by the back button before the screen is left', async () => {
      const app = await renderApp();
      await app.press('Settings');
      await app.press('Calibrate');
      await app.pressBackButton();
      expect(screen.queryByText('Calibrate latency')).toBeNull();
      expect(app.getPathname()).toBe('/settings');
      await app.pressBackButton();
      expect(app.getPathname()).toBe('/');
    });
  }
});

test('toasts appear one after another and then disappear', async () => {
  const app = await renderApp();
  await app.dispatch(showNotice({ message: 'First' }));
  await app.dispatch(showNotice({ message: 'Second' }));
  expect(screen.getByRole('alert')).toHaveTextContent('First');
  await app.advance(2500);
  expect(screen.getByRole('alert')).toHaveTextContent('Second');
  await app.advance(2500);
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('the job dialog', () => {
  /** Starts a job that reports 40% and ends only when it is aborted. */
  async function startJob(app, kind) {
    let signal;
    const work = (options) => {
      signal = options.signal;
      options.onProgress(0.4);
      return new Promise((resolve) => signal.addEventListener('abort', resolve));
    };
    await app.perform(() => void app.store.dispatch(runStoreJob(kind, work, 'Job failed')));
    return signal;
  }

  test('shows the progress', async () => {
    await startJob(await renderApp(), 'import');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('cancels the job', async () => {
    const app = await renderApp();
    const signal = await startJob(app, 'merge');
    await app.press('Cancel');
    expect(signal.aborted).toBe(true);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('stays closed for a mixdown', async () => {
    await startJob(await renderApp(), 'mixdown');
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import { BLUETOOTH_ROUTE, SPEAKER_ROUTE, WIRED_ROUTE } from '../../../../dev/fake/fakeRoutes';
import { renderApp } from '../../../../test/support/renderApp';
import { addClip, addSong, openEditor, renderEditor } from '../../../../test/support/renderEditor';

const REMINDER_TITLE = 'Headphones advised';
const OFFER_TITLE = 'Keep layers in time';

async function reopenEditor(app) {
  const songId = app.getSong().id;
  await app.press('Back');
  await openEditor(app, songId);
}

describe('hints', () => {
  test('lead through the first loop and end with the second layer', async () => {
    const app = await renderEditor();
    expect(screen.getByText('Tap Record to start a loop')).toBeOnTheScreen();

    await app.press('Record');
    await app.advance(1100);
    expect(screen.getByText('Tap again to loop it')).toBeOnTheScreen();

    await app.press('Finish recording');
    await app.advance(200);
    expect(screen.getByText('Tap Record to add a layer')).toBeOnTheScreen();

    await app.press('Record');
    await app.advance(600);
    expect(screen.queryByText(/^Tap /)).toBeNull();
  });

  test('name the fixed length of a first loop', async () => {
    const app = await renderEditor({ settings: { fixedLengthBarCount: 2 } });

    await app.press('Record');
    await app.advance(500);

    expect(screen.getByText('It loops after 2 bars')).toBeOnTheScreen();
  });

  test('say that an early closing tap waits for the beat', async () => {
    const app = await renderEditor({ song: { tempoBpm: 60 } });
    await app.press('Record');
    await app.advance(1650);

    await app.press('Finish recording');

    expect(screen.getByText('Keep playing to the beat')).toBeOnTheScreen();
  });

  test('say that Start on sound waits for the first note', async () => {
    const app = await renderEditor({ settings: { startOnSound: true } });

    await app.press('Record');

    expect(screen.getByText('Waiting for your first note')).toBeOnTheScreen();
  });

  test('say that a recording waits for a pending section', async () => {
    const app = await renderEditor();
    await addClip(app);
    await app.press('Loop', 'switch');
    await app.press('Play');
    await app.advance(300);
    await app.press('Next Section');

    await app.press('Record');

    expect(screen.getByText('Waiting for the new section')).toBeOnTheScreen();
  });
});

describe('the headphone reminder', () => {
  test('shows once per visit on the speaker', async () => {
    const app = await renderEditor({ device: { route: SPEAKER_ROUTE } });

    await app.press('Dismiss');
    await app.press('Record');
    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();

    await reopenEditor(app);
    expect(screen.getByText(REMINDER_TITLE)).toBeOnTheScreen();
  });

  test('goes away when headphones are connected', async () => {
    const app = await renderEditor({ device: { route: SPEAKER_ROUTE } });

    await app.perform(() => app.device.changeRoute(WIRED_ROUTE));

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  test('does not show when the setting is off', async () => {
    await renderEditor({
      device: { route: SPEAKER_ROUTE },
      settings: { headphoneReminder: false },
    });

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });
});

describe('the calibration offer', () => {
  test('shows once for each Bluetooth device', async () => {
    const app = await renderEditor({ device: { route: BLUETOOTH_ROUTE } });
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();

    await reopenEditor(app);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();

    await app.perform(() => app.device.changeRoute({ ...BLUETOOTH_ROUTE, id: 'bluetooth:other' }));
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('leads to the calibration', async () => {
    const app = await renderEditor({ device: { route: BLUETOOTH_ROUTE } });

    await app.press('Calibrate');

    expect(screen.getByRole('heading', { name: 'Calibrate latency' })).toBeOnTheScreen();
  });
});

test('unavailable audio is reported, and Try Again opens it', async () => {
  const app = await renderApp();
  app.device.isOpenFailing = true;
  await openEditor(app, await addSong(app));
  expect(screen.getByText('Audio unavailable')).toBeOnTheScreen();

  app.device.isOpenFailing = false;
  await app.press('Try Again');

  expect(screen.queryByText('Audio unavailable')).toBeNull();
  expect(app.device.isOutputOpen).toBe(true);
});

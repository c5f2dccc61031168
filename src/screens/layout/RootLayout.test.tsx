import { screen } from '@testing-library/react-native';

import { createNewSong } from '@/store/library/songThunks';

import { createFakeServices } from '../../../dev/fake/createFakeServices';
import { renderApp } from '../../../test/support/renderApp';

const TABLET_WINDOW = { width: 1024, height: 768 };

/** Opens "Verse" in a library that also has "Chorus". */
async function renderOpenSong(window) {
  const app = await renderApp({ window });
  for (const name of ['Verse', 'Chorus']) {
    await app.dispatch(createNewSong({ name, tempoBpm: 120, timeSignature: '4/4' }));
  }
  await app.press(/^Verse, /);
  return app;
}

describe('the sidebar', () => {
  test.each([
    [true, 1024, 768],
    [true, 768, 1024],
    [false, 767, 1024],
    [false, 852, 393],
  ])('is shown beside the editor: %s at %d x %d', async (isExpected, width, height) => {
    await renderOpenSong({ width, height });
    expect(screen.queryByRole('button', { name: /^Chorus, / }) !== null).toBe(isExpected);
  });

  test('replaces the open song instead of stacking editors', async () => {
    const app = await renderOpenSong(TABLET_WINDOW);
    await app.press(/^Chorus, /);
    expect(app.getSong().name).toBe('Chorus');
    await app.press('Back');
    expect(screen.getByText('No song open')).toBeOnTheScreen();
  });

  test('closes the editor when its song is deleted', async () => {
    const app = await renderOpenSong(TABLET_WINDOW);
    await app.press('Options for Verse');
    await app.press('Delete', 'menuitem');
    await app.press('Delete');
    expect(screen.getByText('No song open')).toBeOnTheScreen();
  });

  test.each([
    ['the editor', []],
    ['Settings', ['Settings']],
  ])(
    'shows the open song, still playing, when its row is pressed from %s',
    async (_screenName, buttonNames) => {
      const app = await renderOpenSong(TABLET_WINDOW);
      for (const name of ['Play', ...buttonNames, /^Verse, /]) await app.press(name);
      expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
    },
  );

  test('can disappear without stopping playback', async () => {
    const app = await renderOpenSong(TABLET_WINDOW);
    await app.press('Play');
    await app.resizeWindow({ width: 500, height: 768 });
    expect(app.getState().transport.status.mode).toBe('playing');
  });
});

test('an unknown link offers the way to the Song List', async () => {
  const app = await renderApp({ initialUrl: '/unknown' });
  await app.press('Go to Songs');
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
});

test('Back leads from a deep link to the Song List', async () => {
  const app = await renderApp({ initialUrl: '/settings' });
  await app.press('Back');
  expect(app.getPathname()).toBe('/');
});

test('after a rendering error, Try Again returns to the songs', async () => {
  const services = Object.defineProperty(createFakeServices(), 'appVersion', {
    get() {
      throw new Error('appVersion is unreadable');
    },
  });
  const app = await renderApp({ services });
  await app.dispatch(createNewSong({ name: 'Verse', tempoBpm: 120, timeSignature: '4/4' }));
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await app.press('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await app.press('Try Again');
  expect(screen.getByRole('button', { name: /^Verse, / })).toBeOnTheScreen();
});

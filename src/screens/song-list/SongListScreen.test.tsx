import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { selectSongsByDate } from '@/store/library/librarySelectors';
import { markSongRecovered, setLibrary, setLoadPhase } from '@/store/library/librarySlice';
import { createNewSong } from '@/store/library/songThunks';

import { createFakeServices } from '../../../dev/fake/createFakeServices';
import { addTestClip, createEditorRig } from '../../../test/support/createStoreRig';
import { renderApp } from '../../../test/support/renderApp';

const testOnAndroid = Platform.OS === 'android' ? test : () => {};

async function renderSongList(names) {
  const app = await renderApp();
  for (const name of names) {
    await app.dispatch(createNewSong({ name, tempoBpm: 100, timeSignature: '3/4' }));
    await app.advance(10);
  }
  return app;
}

/** Launches the app on a saved song "Idea" that holds 2 s of a constant 0.5. */
async function renderSongWithAudio() {
  const rig = await createEditorRig({ song: { name: 'Idea' } });
  rig.dispatch(addTestClip({ channels: [new Float32Array(96_000).fill(0.5)] }));
  await rig.dispatch((_dispatch, _getState, { persistence }) => persistence.flush());
  return renderApp({ services: createFakeServices({ documentFiles: rig.services.documentFiles }) });
}

function getListedNames() {
  return screen
    .queryAllByRole('button', { name: /^Options for / })
    .map((button) => button.props.accessibilityLabel.replace('Options for ', ''));
}

async function chooseMenuItem(app, songName, itemName) {
  await app.press(`Options for ${songName}`);
  await app.press(itemName, 'menuitem');
}

describe('the list', () => {
  test('offers a new song when it is empty', async () => {
    await renderSongList([]);
    expect(screen.getByText('No songs yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New Song' })).toBeOnTheScreen();
  });

  test('shows the newest song first', async () => {
    await renderSongList(['First', 'Second', 'Third']);
    expect(getListedNames()).toEqual(['Third', 'Second', 'First']);
  });

  test('shows the tempo, time signature, length and date of a saved song', async () => {
    await renderSongWithAudio();
    expect(
      screen.getByRole('button', { name: /^Idea, 120 BPM · 4\/4 · 0:02 · Today, / }),
    ).toBeOnTheScreen();
  });

  test('fits the overview of a song to the width of the list', async () => {
    const app = await renderSongWithAudio();
    await app.perform(() =>
      fireEvent(screen.getByRole('button', { name: /^Idea, / }), 'contentSizeChange', 388, 800),
    );
    const path = screen.getByTestId('waveform-bars', { includeHiddenElements: true });
    // The margins and the play button leave 300 points, at 3 points a bar.
    expect(path.props.d.match(/v/g)).toHaveLength(100);
  });

  test('opens the editor of a pressed song', async () => {
    const app = await renderSongList(['Idea', 'Other']);
    await app.press(/^Idea, /);
    expect(app.getSong().name).toBe('Idea');
  });

  test('shows an edit after returning from the editor', async () => {
    const app = await renderSongList(['Idea', 'Other']);
    await app.press(/^Idea, /);
    await app.dispatch(addTestClip({ channels: [new Float32Array(48_000)] }));
    await app.press('Back');
    expect(screen.getByRole('button', { name: /^Idea, .* 0:01 / })).toBeOnTheScreen();
  });

  test('renders only the first rows of 500 songs', async () => {
    const app = await renderSongList(['Idea']);
    const [song] = selectSongsByDate(app.getState());
    const songs = Array.from({ length: 500 }, (_, index) => ({ ...song, id: `song-${index}` }));
    await app.dispatch(setLibrary({ songs, damagedSongs: [] }));
    expect(getListedNames().length).toBeLessThan(20);
  });

  test('marks a song with a recovered recording', async () => {
    const app = await renderSongList(['Idea']);
    await app.dispatch(markSongRecovered(selectSongsByDate(app.getState())[0].id));
    expect(screen.getByRole('button', { name: /Recording recovered$/ })).toBeOnTheScreen();
  });

  test.each([
    ['unreadable', 'Damaged song'],
    ['newerVersion', 'Song from a newer version'],
  ])('deletes a song that is %s only after confirmation', async (reason, title) => {
    const app = await renderSongList([]);
    await app.dispatch(setLibrary({ songs: [], damagedSongs: [{ id: 'damaged', reason }] }));
    await app.press(`Delete ${title}`);
    expect(app.getState().library.damagedSongs).toHaveLength(1);
    await app.press('Delete');
    expect(app.getState().library.damagedSongs).toEqual([]);
    expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  });
});

describe('inline play', () => {
  test('plays the song without opening it', async () => {
    const app = await renderSongWithAudio();
    await app.press('Play Idea');
    await app.advance(300);
    const samples = await app.perform(() => app.device.captureOutput(50));
    expect(Math.min(...samples)).toBeCloseTo(0.5);
    expect(app.getPathname()).toBe('/');
  });

  test.each(['Stop Idea', 'Settings'])('is silent after pressing %s', async (buttonName) => {
    const app = await renderSongWithAudio();
    await app.press('Play Idea');
    await app.advance(300);
    await app.press(buttonName);
    await app.advance(300);
    const samples = await app.perform(() => app.device.captureOutput(50));
    expect(Math.max(...samples)).toBe(0);
  });

  test('offers Play again at the end of the song', async () => {
    const app = await renderSongWithAudio();
    await app.press('Play Idea');
    await app.advance(2600);
    expect(screen.getByRole('button', { name: 'Play Idea' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function renderSearch(query) {
    const app = await renderSongList(['Waltz', 'Groove']);
    await app.press('Search');
    await app.enterText('Search songs', query);
    return app;
  }

  test('lists the matching songs', async () => {
    await renderSearch('wal');
    expect(getListedNames()).toEqual(['Waltz']);
  });

  test('says so when no song matches', async () => {
    await renderSearch('polka');
    expect(screen.getByText('No song has “polka” in its name.')).toBeOnTheScreen();
  });

  test('lists every song again when it is closed', async () => {
    const app = await renderSearch('wal');
    await app.press('Close search');
    expect(getListedNames()).toEqual(['Groove', 'Waltz']);
  });

  testOnAndroid('is closed by the back button', async () => {
    const app = await renderSearch('wal');
    await app.pressBackButton();
    expect(getListedNames()).toEqual(['Groove', 'Waltz']);
  });
});

describe('the row menu', () => {
  test('renames a song', async () => {
    const app = await renderSongList(['Idea']);
    await chooseMenuItem(app, 'Idea', 'Rename');
    await app.enterText('Name', '  Chorus ');
    await app.press('Save');
    expect(getListedNames()).toEqual(['Chorus']);
  });

  test('refuses a blank name', async () => {
    const app = await renderSongList(['Idea']);
    await chooseMenuItem(app, 'Idea', 'Rename');
    await app.enterText('Name', ' ');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('duplicates a song and announces it', async () => {
    const app = await renderSongList(['Idea']);
    await chooseMenuItem(app, 'Idea', 'Duplicate');
    expect(getListedNames()).toEqual(['Idea copy', 'Idea']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Song duplicated');
  });

  test.each([
    ['Delete', ['Other']],
    ['Cancel', ['Other', 'Idea']],
  ])('answering the deletion dialog with %s leaves %j', async (answer, expectedNames) => {
    const app = await renderSongList(['Idea', 'Other']);
    await chooseMenuItem(app, 'Idea', 'Delete');
    await app.press(answer);
    expect(getListedNames()).toEqual(expectedNames);
  });
});

describe('backups', () => {
  test('a shared backup can be imported as a second song', async () => {
    const app = await renderSongWithAudio();
    await chooseMenuItem(app, 'Idea', 'Export Backup');
    await app.advanceUntil(() => app.system.sharedFiles.length > 0);
    app.system.pickerFile = { bytes: app.system.sharedFiles[0].bytes };
    await app.press('Import Backup');
    await app.advanceUntil(() => getListedNames().length === 2);
    expect(screen.getAllByRole('button', { name: /120 BPM · 4\/4 · 0:02/ })).toHaveLength(2);
  });

  test('a file that is no backup shows an error and adds nothing', async () => {
    const app = await renderSongList(['Idea']);
    app.system.pickerFile = { bytes: new Uint8Array(100) };
    await app.press('Import Backup');
    await app.advanceUntil(() => screen.queryByRole('alert'));
    expect(screen.getByRole('alert')).toHaveTextContent(/backup/);
    expect(getListedNames()).toEqual(['Idea']);
  });
});

test('a search shows loading rows instead of “No results” while songs are loading', async () => {
  const app = await renderSongList(['Idea']);
  await app.dispatch(setLoadPhase('remainingSongs'));

  await app.press('Search');
  await app.enterText('Search songs', 'waltz');

  expect(screen.getByLabelText('Loading songs')).toBeOnTheScreen();
  expect(screen.queryByText('No results')).toBeNull();
});

test('the splash screen is hidden once the songs are loaded', async () => {
  const app = await renderApp();
  expect(app.system.isSplashScreenVisible).toBe(false);
});

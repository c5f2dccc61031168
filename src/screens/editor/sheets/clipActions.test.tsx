import { screen } from '@testing-library/react-native';

import { selectSongById } from '@/store/library/librarySelectors';

import { getClipLayout } from '../../../../test/support/createTestSong';
import { dragSlider } from '../../../../test/support/renderApp';
import {
  addClip,
  addSong,
  chooseMenuItem,
  getButton,
  renderEditor,
} from '../../../../test/support/renderEditor';
import { tapLanes, tapRuler } from '../../../../test/support/timeline';

/** The editor with one clip of one bar on each of the first tracks. The first clip is selected. */
async function renderWithSelection(clipCount = 1) {
  const app = await renderEditor();
  for (let trackIndex = 0; trackIndex < clipCount; trackIndex++) await addClip(app, { trackIndex });
  await tapLanes(app, { beat: 2, lane: 0 });
  return app;
}

function getClipSpans(song) {
  return getClipLayout(song).map(({ startBeat, endBeat }) => [startBeat, endBeat]);
}

test('the actions that do not apply to one clip at the start are disabled', async () => {
  const app = await renderWithSelection();

  await app.press('More');

  const disabledItems = screen.getAllByRole('menuitem', { disabled: true });
  expect(disabledItems.map((item) => item.props.accessibilityLabel)).toEqual([
    'Paste',
    'Split at Playhead',
    'Bounce',
    'Merge Tracks',
  ]);
});

test('Cut and Paste move a clip to the playhead', async () => {
  const app = await renderWithSelection();

  await app.press('Cut');
  await tapRuler(app, 8);
  await app.press('Paste');

  expect(getClipSpans(app.getSong())).toEqual([[8, 12]]);
});

test('a copy can be pasted while its clip is still selected', async () => {
  const app = await renderWithSelection();

  await app.press('Copy');
  await tapRuler(app, 4);
  await chooseMenuItem(app, 'More', 'Paste');

  expect(getClipSpans(app.getSong())).toEqual([
    [0, 4],
    [4, 8],
  ]);
});

test('Split at Playhead makes two clips', async () => {
  const app = await renderWithSelection();
  await tapRuler(app, 1);

  await chooseMenuItem(app, 'More', 'Split at Playhead');

  expect(getClipSpans(app.getSong())).toEqual([
    [0, 1],
    [1, 4],
  ]);
});

test('Loop Selection loops the selected clip', async () => {
  const app = await renderWithSelection();

  await chooseMenuItem(app, 'More', 'Loop Selection');

  expect(app.getSong()).toMatchObject({ loopStartBeat: 0, loopEndBeat: 4, loopEnabled: true });
});

test('Trim moves each edge by a beat and leaves at least one', async () => {
  const app = await renderWithSelection();
  await chooseMenuItem(app, 'More', 'Trim');

  await app.press('Increase clip start');
  await app.press('Decrease clip end');
  await app.press('Decrease clip end');

  expect(getClipSpans(app.getSong())).toEqual([[1, 2]]);
  expect(getButton('Decrease clip end')).toBeDisabled();
});

test('a drag of Clip Gain sets the gain', async () => {
  const app = await renderWithSelection();
  await chooseMenuItem(app, 'More', 'Clip Gain');

  await dragSlider('Gain', 0.5, 0.01);

  expect(app.getSong().clips[0].gain).toBe(0.5);
});

test('Duplicate fills the chosen number of bars', async () => {
  const app = await renderWithSelection();
  await app.press('Duplicate');

  await app.press('2', 'radio');
  await app.press('Increase bars');
  expect(screen.getByText('3 copies')).toBeOnTheScreen();
  await app.press('Duplicate for 3 bars');

  expect(getClipSpans(app.getSong()).at(-1)).toEqual([12, 16]);
});

test('Bounce joins the selection into one clip', async () => {
  const app = await renderWithSelection(2);
  await chooseMenuItem(app, 'Song options', 'Select All');

  await chooseMenuItem(app, 'More', 'Bounce');
  await app.advanceUntil(() => app.getState().job === null);

  expect(getClipLayout(app.getSong())).toEqual([{ trackIndex: 0, startBeat: 0, endBeat: 4 }]);
});

test('Merge needs two tracks, and puts the result on the target', async () => {
  const app = await renderWithSelection(3);
  await chooseMenuItem(app, 'More', 'Merge Tracks');
  expect(getButton('Merge')).toBeDisabled();

  await app.press('Track 3', 'checkbox');
  expect(screen.getByRole('radio', { name: 'Track 2' })).toBeDisabled();
  await app.press('Track 5', 'radio');
  await app.press('Merge 2 Tracks');
  await app.advanceUntil(() => app.getState().job === null);

  expect(getClipLayout(app.getSong()).map(({ trackIndex }) => trackIndex)).toEqual([1, 4]);
});

test('Copy to song says when there is no other song', async () => {
  const app = await renderWithSelection();

  await chooseMenuItem(app, 'More', 'Copy to song…');

  expect(screen.getByText('No other song yet')).toBeOnTheScreen();
});

test('Fit to tempo keeps the length in beats in a slower song', async () => {
  const app = await renderWithSelection();
  const targetId = await addSong(app, { name: 'Slow', tempoBpm: 90 });
  await chooseMenuItem(app, 'More', 'Copy to song…');

  await app.press('Fit to tempo', 'switch');
  await app.press('Slow');
  await app.advanceUntil(() => app.getState().job === null);

  const targetSong = selectSongById(app.getState(), targetId);
  expect(getClipSpans(targetSong)).toEqual([[0, expect.closeTo(4, 6)]]);
});

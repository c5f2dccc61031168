import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { reverseSelection, setSelectionGain } from '@/store/editor/clipThunks';
import { setSelection } from '@/store/editor/editorSlice';
import { setLoopRegion, toggleLoop } from '@/store/editor/songControlThunks';
import { commitEdit } from '@/store/history/historyThunks';
import { addClips } from '@/song/clips';

import { dragSlider } from '../../../../test/support/renderApp';
import { createTone } from '../../../../test/support/signals';
import {
  dragLoop,
  getBarHeights,
  getGridBeats,
  getView,
  waitForView,
} from '../../../../test/support/timeline';
import { renderTimeline } from '../../../../test/support/timelineEditor';

const CLIP = 'Clip on Track 1, bar 1 beat 1, 4 beats';

async function renderSelectedClip() {
  const app = await renderTimeline({ clips: [{}] });
  await app.dispatch(setSelection([app.getSong().clips[0].id]));
  return app;
}

test('the grid of a 6/8 song has six beats to a bar', async () => {
  await renderTimeline({ timeSignature: '6/8' });
  expect(getGridBeats().barLineBeats.slice(0, 3)).toEqual([0, 6, 12]);
});

describe('clips', () => {
  test('reversing a clip mirrors its waveform', async () => {
    const app = await renderSelectedClip();
    const forwardHeights = getBarHeights(CLIP);
    await app.dispatch(reverseSelection());
    const reversedHeights = getBarHeights(CLIP);
    expect(forwardHeights.at(-1)).toBeGreaterThan(2 * forwardHeights[0]);
    expect(reversedHeights[0]).toBeGreaterThan(2 * reversedHeights.at(-1));
  });

  test('a lower gain draws shorter bars', async () => {
    const app = await renderSelectedClip();
    const fullHeight = getBarHeights(CLIP).at(-1);
    await app.dispatch(setSelectionGain(0.25));
    expect(getBarHeights(CLIP).at(-1)).toBeLessThan(fullHeight / 2);
  });

  test('an overlapping clip is marked as a layer', async () => {
    await renderTimeline({ clips: [{}, { startBeat: 2 }] });
    expect(screen.getByText('Track 1 · layer 2')).toBeOnTheScreen();
  });

  test('a silent upper layer hides the waveform under it', async () => {
    await renderTimeline({ clips: [{}, { startBeat: 2, beatCount: 2, gain: 0 }] });
    const coveredHeights = getBarHeights('Clip on Track 1, bar 1 beat 3, 2 beats');
    expect(Math.max(...coveredHeights)).toBe(0.5);
  });

  test('a clip whose audio file is gone is marked', async () => {
    const app = await renderTimeline({ clips: [{}] });
    const { id, clips, audioFiles } = app.getSong();
    const file = { ...audioFiles[clips[0].audioFileId], id: 'gone', path: 'audio/gone.wav' };
    const clip = { ...clips[0], id: 'orphan', audioFileId: file.id, startBeat: 8 };
    await app.dispatch(commitEdit(id, 'import', (song) => addClips(song, [clip], [file])));
    expect(screen.getByText('Track 1 · audio missing')).toBeOnTheScreen();
  });

  test('a clip far outside the view is not rendered', async () => {
    await renderTimeline({ clips: [{}, { startBeat: 400 }] });
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });
});

describe('track headers', () => {
  test.each([
    ['Arm', 'armed'],
    ['Mute', 'muted'],
    ['Solo', 'soloed'],
  ])('%s sets %s on its track', async (action, field) => {
    const app = await renderTimeline();
    await app.press(`${action} Track 3`, 'switch');
    expect(app.getSong().tracks[2][field]).toBe(true);
    expect(screen.getByRole('switch', { name: `${action} Track 3` })).toBeChecked();
  });

  test("soloing another track marks this track's clips as muted", async () => {
    const app = await renderTimeline({ clips: [{}] });
    await app.press('Solo Track 2', 'switch');
    expect(screen.getByText('Track 1 · muted')).toBeOnTheScreen();
  });

  test('the slider sets the volume', async () => {
    const app = await renderTimeline();
    await dragSlider('Volume Track 2', 0.5, 0.02);
    expect(app.getSong().tracks[1].volume).toBe(0.5);
  });

  test('a track can be renamed', async () => {
    const app = await renderTimeline();
    await app.press('Rename tracks', 'switch');
    await app.press('Rename Track 3');
    await app.enterText('Name', 'Bass');
    await app.press('Save');
    expect(app.getSong().tracks[2].name).toBe('Bass');
  });
});

describe('the view', () => {
  test('Zoom in doubles the scale', async () => {
    const app = await renderTimeline();
    const { pointsPerBeat } = getView();
    await app.press('Zoom in');
    await waitForView(app);
    expect(getView().pointsPerBeat).toBeCloseTo(2 * pointsPerBeat);
  });

  test('follows a loop that moves out of view', async () => {
    const app = await renderTimeline();
    await app.dispatch(toggleLoop());
    await app.dispatch(setLoopRegion(64, 80));
    await waitForView(app);
    expect(getView().scrollBeat).toBeCloseTo(63.5, 1);
  });

  test('names a lane whose clips are out of view', async () => {
    const app = await renderTimeline({ clips: [{ beatCount: 16 }] });
    const getNameOpacity = () =>
      getAnimatedStyle(screen.getAllByTestId('lane-name', { includeHiddenElements: true })[0])
        .opacity;
    await app.dispatch(toggleLoop());
    await waitForView(app);
    expect(getNameOpacity()).toBe(0);

    await app.press('Next Section');
    await waitForView(app);

    expect(getNameOpacity()).toBe(1);
  });

  test('pages after the playhead outside a loop', async () => {
    const app = await renderTimeline({ clips: [{ startBeat: 40 }] });
    await app.press('Play');
    await app.advance(9500);
    expect(getView().scrollBeat).toBeGreaterThan(16);
  });
});

describe('while the transport runs', () => {
  test('a moved loop point shows as pending until the boundary', async () => {
    const app = await renderTimeline({ clips: [{}] });
    await app.dispatch(toggleLoop());
    await app.dispatch(setLoopRegion(0, 4));
    await waitForView(app);
    await app.press('Play');
    await app.advance(1200);
    await dragLoop(app, 4, 2);
    expect(screen.getByText('Next: 2 beats')).toBeOnTheScreen();
    await app.advance(1000);
    expect(screen.getByText('2 beats')).toBeOnTheScreen();
  });

  test('a recording has a waveform that grows', async () => {
    const app = await renderTimeline();
    app.device.inputSignal = createTone(440);
    await app.press('Record');
    await app.advance(1000);
    const earlyBarCount = getBarHeights('Recording on Track 1').length;
    await app.advance(1000);
    const heights = getBarHeights('Recording on Track 1');
    expect(heights.length).toBeGreaterThan(earlyBarCount);
    expect(heights[earlyBarCount]).toBeGreaterThan(15);
  });

  test('the bar of a first loop keeps its length while the last input arrives', async () => {
    const app = await renderTimeline({ settings: { latencyOffsetMs: 200 } });
    const getBarWidth = () => getAnimatedStyle(screen.getByTestId('loop-bar')).width;
    await app.press('Record');
    await app.advance(1950);
    const widthBeforeWrap = getBarWidth();

    await app.press('Finish recording');
    await app.advance(200);

    expect(screen.getByText('First loop')).toBeOnTheScreen();
    expect(getBarWidth()).toBeGreaterThanOrEqual(widthBeforeWrap);
  });

  test('an overdub counts its layers', async () => {
    const app = await renderTimeline({ clips: [{}] });
    await app.dispatch(setLoopRegion(0, 4));
    await app.press('Record');
    await app.advance(3000);
    expect(screen.getByText('Track 2 · layer 2')).toBeOnTheScreen();
  });
});

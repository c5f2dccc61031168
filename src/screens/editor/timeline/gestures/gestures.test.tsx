import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import {
  dragLanes,
  dragLoop,
  getView,
  longPressLanes,
  performAccessibilityAction,
  tapLanes,
  tapRuler,
} from '../../../../../test/support/timeline';
import { renderTimeline } from '../../../../../test/support/timelineEditor';

const FIRST_CLIP = 'Clip on Track 1, bar 1 beat 1, 8 beats';
const SECOND_CLIP = 'Clip on Track 2, bar 2 beat 1, 8 beats';
const CLIPS = [
  { trackIndex: 0, startBeat: 0, beatCount: 8 },
  { trackIndex: 1, startBeat: 4, beatCount: 8 },
];
const IN_FIRST_CLIP = { beat: 4, lane: 0 };

function getSelectedNames() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((clip) => clip.props['aria-label']);
}

function getLoop(app) {
  return [app.getSong().loopStartBeat, app.getSong().loopEndBeat];
}

async function renderWithSelection(settings?) {
  const app = await renderTimeline({ clips: CLIPS, settings });
  await tapLanes(app, IN_FIRST_CLIP);
  return app;
}

describe('selection', () => {
  test('a tap on another clip replaces the selection', async () => {
    const app = await renderWithSelection();
    await tapLanes(app, { beat: 8, lane: 1 });
    expect(getSelectedNames()).toEqual([SECOND_CLIP]);
  });

  test('a tap on empty space clears the selection', async () => {
    const app = await renderWithSelection();
    await tapLanes(app, { beat: 4, lane: 5 });
    expect(getSelectedNames()).toEqual([]);
  });

  test('a long press adds a clip', async () => {
    const app = await renderWithSelection();
    await longPressLanes(app, { beat: 8, lane: 1 });
    expect(getSelectedNames()).toEqual([FIRST_CLIP, SECOND_CLIP]);
  });

  test('a vertical drag selects the clips in its area', async () => {
    const app = await renderTimeline({ clips: CLIPS });
    await dragLanes(app, { beat: 5, lane: 3 }, { beat: 6, lane: 0 });
    expect(getSelectedNames()).toEqual([FIRST_CLIP, SECOND_CLIP]);
  });
});

describe('dragging a selected clip', () => {
  test('moves it to the nearest beat of another track', async () => {
    const app = await renderWithSelection();
    await dragLanes(app, IN_FIRST_CLIP, { beat: 6.3, lane: 2 });
    expect(getSelectedNames()).toEqual(['Clip on Track 3, bar 1 beat 3, 8 beats']);
  });

  test('follows the finger with snap off', async () => {
    const app = await renderWithSelection({ snapEnabled: false });
    await dragLanes(app, IN_FIRST_CLIP, { beat: 6.3, lane: 0 });
    expect(getSelectedNames()).toEqual(['Clip on Track 1, bar 1 beat 3.3, 8 beats']);
  });

  test('by its edge trims it', async () => {
    const app = await renderWithSelection();
    await dragLanes(app, { beat: 8, lane: 0 }, { beat: 5, lane: 0 });
    expect(getSelectedNames()).toEqual(['Clip on Track 1, bar 1 beat 1, 5 beats']);
  });

  test('changes nothing when the system cancels the touch', async () => {
    const app = await renderWithSelection();
    await dragLanes(app, IN_FIRST_CLIP, { beat: 8, lane: 2 }, State.CANCELLED);
    expect(getSelectedNames()).toEqual([FIRST_CLIP]);
  });
});

test('a horizontal drag over a clip that is not selected scrolls', async () => {
  const app = await renderTimeline({ clips: CLIPS });
  const { scrollBeat } = getView();
  await dragLanes(app, { beat: 7, lane: 0 }, { beat: 2, lane: 0 });
  expect(getView().scrollBeat).toBeCloseTo(scrollBeat + 5);
});

test.each([
  ['the start handle', 0, 4.2, [4, 16]],
  ['the end handle', 16, 11.8, [0, 12]],
  ['the bar', 8, 10, [2, 18]],
])('dragging %s of the loop', async (_, fromBeat, toBeat, expectedLoop) => {
  const app = await renderTimeline();
  await dragLoop(app, fromBeat, toBeat);
  expect(getLoop(app)).toEqual(expectedLoop);
});

test('a tap on the ruler moves the playhead to the nearest beat', async () => {
  const app = await renderTimeline();
  await tapRuler(app, 5.8);
  expect(app.engine.getPosition().beat).toBe(6);
});

describe('with a screen reader', () => {
  test("VoiceOver's double tap adds a clip to the selection", async () => {
    const app = await renderWithSelection();
    await app.perform(() => fireEvent(screen.getByLabelText(SECOND_CLIP), 'accessibilityTap'));
    expect(getSelectedNames()).toEqual([FIRST_CLIP, SECOND_CLIP]);
  });

  test('activating clips builds a multi-selection', async () => {
    const app = await renderWithSelection();
    await performAccessibilityAction(app, SECOND_CLIP, 'activate');
    expect(getSelectedNames()).toEqual([FIRST_CLIP, SECOND_CLIP]);
  });

  test.each([
    ['moveLater', 'Clip on Track 1, bar 1 beat 2, 8 beats'],
    ['moveDown', 'Clip on Track 2, bar 1 beat 1, 8 beats'],
    ['shortenStart', 'Clip on Track 1, bar 1 beat 2, 7 beats'],
    ['shortenEnd', 'Clip on Track 1, bar 1 beat 1, 7 beats'],
  ])('the action %s edits the selected clip', async (actionName, expectedName) => {
    const app = await renderWithSelection();
    await performAccessibilityAction(app, FIRST_CLIP, actionName);
    expect(getSelectedNames()).toEqual([expectedName]);
  });

  test.each([
    ['Loop start', 'increment', [1, 16]],
    ['Loop end', 'previousBar', [0, 12]],
    ['Loop region', 'nextBar', [4, 20]],
  ])('%s has the action %s', async (label, actionName, expectedLoop) => {
    const app = await renderTimeline();
    await performAccessibilityAction(app, label, actionName);
    expect(getLoop(app)).toEqual(expectedLoop);
  });

  test('the ruler moves the playhead and speaks its position', async () => {
    const app = await renderTimeline();
    await performAccessibilityAction(app, 'Playhead', 'nextBar');
    expect(screen.getByLabelText('Playhead')).toHaveAccessibilityValue({ text: 'bar 2 beat 1' });
  });
});

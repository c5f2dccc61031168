import { expect, test } from './support/fixtures';
import {
  expectTimelineState,
  LONG_PRESS_MS,
  openTimeline,
  readTimelineState,
} from './timelineDriver';

const GUITAR = 'Clip on Guitar, bar 1 beat 1, 16 beats';
const TRUMPET = 'Clip on Trumpet, bar 2 beat 1, 8 beats';
const TRUMPET_LANE = 2;
const ANY_NUMBER = expect.any(Number);

let timeline;
let initialState;

test.beforeEach(async ({ page }) => {
  timeline = await openTimeline(page);
  initialState = await readTimelineState(page);
});

/** Asserts `changes`, and that nothing else in the timeline has changed. */
function expectOnlyChanges(page, changes) {
  return expectTimelineState(page, { ...initialState, ...changes });
}

function replaceTrumpet(name) {
  const clips = initialState.clips.map((clip) => (clip === TRUMPET ? name : clip)).sort();
  return { clips, selectedClips: [name] };
}

async function selectTrumpet(page) {
  await timeline.tap(timeline.getLanePoint(8, TRUMPET_LANE));
  await expectOnlyChanges(page, { selectedClips: [TRUMPET] });
}

test('a tap selects a clip, and a tap on empty space clears the selection', async ({ page }) => {
  await selectTrumpet(page);
  await timeline.tap(timeline.getLanePoint(1, TRUMPET_LANE));
  await expectOnlyChanges(page, {});
});

test('a second tap selects the clip under the first', async ({ page }) => {
  timeline = await openTimeline(page, 'overlap');
  const selectedClip = page.getByRole('checkbox', { checked: true });
  await timeline.tap(timeline.getLanePoint(4.5, 0));
  await expect(selectedClip).toHaveAccessibleName(/bar 1 beat 4/);
  await timeline.tap(timeline.getLanePoint(4.5, 0));
  await expect(selectedClip).toHaveAccessibleName(/bar 1 beat 1/);
});

test('a long press adds a clip to the selection, and another removes it', async ({ page }) => {
  await selectTrumpet(page);
  await timeline.longPress(timeline.getLanePoint(8, 1));
  await expectOnlyChanges(page, { selectedClips: [GUITAR, TRUMPET] });
  await timeline.longPress(timeline.getLanePoint(8, TRUMPET_LANE));
  await expectOnlyChanges(page, { selectedClips: [GUITAR] });
});

test('a drag across lanes selects by area', async ({ page }) => {
  await timeline.drag(timeline.getLanePoint(5, 1), timeline.getLanePoint(6, TRUMPET_LANE));
  await expectOnlyChanges(page, { selectedClips: [GUITAR, TRUMPET] });
});

test('a horizontal drag after a long press on empty space selects by area', async ({ page }) => {
  await timeline.press(timeline.getLanePoint(14, TRUMPET_LANE));
  await page.waitForTimeout(LONG_PRESS_MS);
  await timeline.moveTo(timeline.getLanePoint(8, TRUMPET_LANE));
  await timeline.release();
  await expectOnlyChanges(page, { selectedClips: [TRUMPET] });
});

test('a drag moves a selected clip, and one undo moves it back', async ({ page }) => {
  await selectTrumpet(page);
  await timeline.drag(timeline.getLanePoint(8, TRUMPET_LANE), timeline.getLanePoint(10.2, 4));
  await expectOnlyChanges(page, replaceTrumpet('Clip on Harmony, bar 2 beat 3, 8 beats'));
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(page.getByRole('checkbox', { name: TRUMPET })).toBeVisible();
});

test('a drag of an edge previews the trim and commits it at release', async ({ page }) => {
  await selectTrumpet(page);
  await timeline.press(timeline.getLanePoint(4, TRUMPET_LANE));
  await timeline.moveTo(timeline.getLanePoint(6.2, TRUMPET_LANE));
  const previewBox = await page.getByTestId('selected-clip').locator('> div').boundingBox();
  expect(previewBox.x).toBeCloseTo(timeline.getLanePoint(6, TRUMPET_LANE).x, 0);
  await expectOnlyChanges(page, { selectedClips: [TRUMPET] });
  await timeline.release();
  await expectOnlyChanges(page, replaceTrumpet('Clip on Trumpet, bar 2 beat 3, 6 beats'));
});

test('a clip that is held at the edge scrolls the view and stays visible', async ({ page }) => {
  await selectTrumpet(page);
  await timeline.press(timeline.getLanePoint(8, TRUMPET_LANE));
  await timeline.moveTo(timeline.getLanePoint(18, TRUMPET_LANE));
  await expect.poll(async () => (await readTimelineState(page)).scrollX).toBeGreaterThan(800);
  await expect(page.getByTestId('selected-clip')).toBeInViewport();
  await timeline.release();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/bar \d\d /);
});

test('a horizontal drag over a clip that is not selected scrolls', async ({ page }) => {
  await timeline.press(timeline.getLanePoint(12, 1));
  await timeline.moveTo(timeline.getLanePoint(6, 1));
  await expectOnlyChanges(page, { scrollX: ANY_NUMBER });
  expect((await readTimelineState(page)).scrollX).toBeGreaterThan(60);
});

test('a pinch over a selected clip zooms', async ({ page }) => {
  await selectTrumpet(page);
  await timeline.press(
    timeline.getLanePoint(6, TRUMPET_LANE),
    timeline.getLanePoint(10, TRUMPET_LANE),
  );
  await timeline.moveTo(
    timeline.getLanePoint(1, TRUMPET_LANE),
    timeline.getLanePoint(15, TRUMPET_LANE),
  );
  await timeline.release();
  await expectOnlyChanges(page, {
    selectedClips: [TRUMPET],
    scrollX: ANY_NUMBER,
    zoom: ANY_NUMBER,
  });
  expect((await readTimelineState(page)).zoom).toBeGreaterThan(1.5 * initialState.zoom);
});

test('a drag of a loop handle moves that point', async ({ page }) => {
  await timeline.drag(timeline.getLoopPoint(0), timeline.getLoopPoint(4.2));
  await expectOnlyChanges(page, { loop: ['bar 2 beat 1', 'bar 5 beat 1'] });
});

test('a drag of the loop bar moves the whole region', async ({ page }) => {
  await timeline.drag(timeline.getLoopPoint(6), timeline.getLoopPoint(10));
  await expectOnlyChanges(page, { loop: ['bar 2 beat 1', 'bar 6 beat 1'], scrollX: ANY_NUMBER });
});

test('a loop handle can be dragged while recording', async ({ page }) => {
  await page.getByRole('button', { name: 'Record', exact: true }).tap();
  await expect(page.getByLabel('Recording on Harmony')).toBeVisible();
  await timeline.drag(timeline.getLoopPoint(16), timeline.getLoopPoint(12));
  await expectOnlyChanges(page, { loop: ['bar 1 beat 1', 'bar 4 beat 1'] });
  await expect(page.getByRole('button', { name: 'Finish recording' })).toBeVisible();
});

test('a tap on the ruler moves the playhead and keeps the selection', async ({ page }) => {
  await selectTrumpet(page);
  await timeline.tap(timeline.getRulerPoint(6.2));
  await expectOnlyChanges(page, { selectedClips: [TRUMPET], playhead: 'bar 2 beat 3' });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('a vertical drag of the track headers scrolls the lanes', async ({ page }) => {
    const clip = page.getByRole('checkbox', { name: TRUMPET });
    const initialY = (await clip.boundingBox()).y;
    const { y } = timeline.getLanePoint(0, 3);
    await timeline.drag({ x: 60, y }, { x: 60, y: y - 100 });
    await expect.poll(async () => (await clip.boundingBox()).y).toBeLessThan(initialY - 50);
    await expect(page.getByRole('switch', { name: /^Mute/, checked: true })).toHaveCount(0);
  });

  test('a vertical drag in the lanes selects and does not scroll', async ({ page }) => {
    await timeline.drag(timeline.getLanePoint(6, TRUMPET_LANE), timeline.getLanePoint(5, 1));
    await expectOnlyChanges(page, { selectedClips: [GUITAR, TRUMPET] });
  });
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('a click selects a clip and a drag moves it', async ({ page }) => {
    const from = timeline.getLanePoint(8, TRUMPET_LANE);
    const to = timeline.getLanePoint(5, TRUMPET_LANE);
    await page.mouse.click(from.x, from.y);
    await expectOnlyChanges(page, { selectedClips: [TRUMPET] });
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 10 });
    await page.mouse.up();
    await expectOnlyChanges(page, replaceTrumpet('Clip on Trumpet, bar 1 beat 2, 8 beats'));
  });

  test('the wheel scrolls the lanes in time', async ({ page }) => {
    const { x, y } = timeline.getLanePoint(8, 1);
    await page.mouse.move(x, y);
    await page.mouse.wheel(100, 0);
    await expect.poll(async () => (await readTimelineState(page)).scrollX).toBeGreaterThan(50);
  });
});

// Real touch input for the timeline, through the DevTools protocol.

import type { Page } from '@playwright/test';

import { expect } from './support/fixtures';

const MOVE_STEP_COUNT = 12;
const FRAME_MS = 16;
export const LONG_PRESS_MS = 700;

function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export async function getCenter(locator) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Opens a demo song whose loop is bars 1 to 4 in 4/4; its handles give the scale of the view. */
export async function openTimeline(page: Page, songId = 'porch-groove') {
  await page.goto(`/song/${songId}?library=extended&input=synth&frame=off`);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  const session = await page.context().newCDPSession(page);
  const loopStart = await getCenter(page.getByRole('slider', { name: 'Loop start' }));
  const loopEnd = await getCenter(page.getByRole('slider', { name: 'Loop end' }));
  const ruler = await getCenter(page.getByRole('slider', { name: 'Playhead' }));
  const lanes = await page.getByTestId('lanes').boundingBox();
  const laneHeight = Math.max(56, lanes.height / 8);
  const getX = (beat) => interpolatePoint(loopStart, loopEnd, beat / 16).x;

  let touchPoints = [];
  async function sendTouch(type, points) {
    touchPoints = points;
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.waitForTimeout(FRAME_MS);
  }
  const press = (...points) => sendTouch('touchStart', points);
  async function moveTo(...points) {
    const origins = touchPoints;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      await sendTouch(
        'touchMove',
        points.map((point, index) => interpolatePoint(origins[index], point, fraction)),
      );
    }
  }
  const release = () => sendTouch('touchEnd', []);

  return {
    getLanePoint: (beat, laneIndex) => ({
      x: getX(beat),
      y: lanes.y + (laneIndex + 0.5) * laneHeight,
    }),
    getLoopPoint: (beat) => ({ x: getX(beat), y: loopStart.y }),
    getRulerPoint: (beat) => ({ x: getX(beat), y: ruler.y }),
    press,
    moveTo,
    release,
    tap: (point) => page.touchscreen.tap(point.x, point.y),
    async longPress(point) {
      await press(point);
      await page.waitForTimeout(LONG_PRESS_MS);
      await release();
    },
    async drag(from, to) {
      await press(from);
      await moveTo(to);
      await release();
    },
  };
}

/** Everything that a gesture can change, so that a test sees what it should have left alone. */
export function readTimelineState(page: Page) {
  return page.getByTestId('timeline').evaluate((timeline) => {
    const getNames = (selector) =>
      [...timeline.querySelectorAll(selector)].map((clip) => clip.ariaLabel).sort();
    const getValue = (label) => timeline.querySelector(`[aria-label="${label}"]`).ariaValueText;
    const layer = timeline.querySelector('[data-testid=scrolled-layer]');
    const transform = new DOMMatrix(getComputedStyle(layer).transform);
    return {
      clips: getNames('[role=checkbox]'),
      selectedClips: getNames('[role=checkbox][aria-checked=true]'),
      loop: [getValue('Loop start'), getValue('Loop end')],
      playhead: getValue('Playhead'),
      scrollX: Math.round(-transform.e),
      zoom: transform.a,
      scrollY: timeline.querySelector('[data-testid=track-headers]').scrollTop,
    };
  });
}

export async function expectTimelineState(page: Page, expectedState) {
  await expect.poll(() => readTimelineState(page)).toEqual(expectedState);
}

import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from '../../e2e/support/editor';

export type Step = (page: Page) => Promise<unknown>;

/** The steps that lead to a state, and its path with the URL parameters of docs/preview.md. */
export type ScreenState = [url: string, ...steps: Step[]];

/** Longer than any animation of the app. */
const ANIMATION_DURATION_MS = 300;
const SLOWEST_HALF_BEAT_MS = 750;
const DRAG_STEP_COUNT = 8;

/** Opens `state` on the demo songs with a synthesized input, unless its URL says otherwise. */
export async function enterState(
  page: Page,
  [url, ...steps]: ScreenState,
  displayQuery: string,
): Promise<void> {
  const [pathname, query = ''] = url.split('?');
  await page.goto(`${pathname}?library=extended&input=synth&${displayQuery}&${query}`);
  await expect(page.getByRole('button').first()).toBeVisible();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const step of steps) {
    await step(page);
    // Playwright would otherwise scroll a sheet that is still opening, to reach its next target.
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }
}

export function tapButton(name: string): Step {
  return (page) => getButton(page, name).tap();
}

export function tapControl(role: 'checkbox' | 'radio' | 'switch', name: string): Step {
  return (page) => page.getByRole(role, { name, exact: true }).tap();
}

export function tapMenuItem(menuName: string, itemName: string): Step {
  return async (page) => {
    await getButton(page, menuName).tap();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.getByRole('menuitem', { name: itemName, exact: true }).tap();
  };
}

/** At 40 BPM, closes a recording early enough for it to be rounded up to the next beat. */
export const finishBeforeBeat: Step = async (page) => {
  await waitForBar(2)(page);
  await page.waitForTimeout(SLOWEST_HALF_BEAT_MS);
  await page.keyboard.press('Enter');
  await waitForText('Keep playing to the beat')(page);
};

export function enterText(name: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name }).fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => expect(page.getByText(text).first()).toBeVisible();
}

export function waitForLabel(label: string | RegExp): Step {
  return (page) => expect(page.getByLabel(label).first()).toBeVisible();
}

/** Waits until the transport's position is in `barNumber`. */
export function waitForBar(barNumber: number): Step {
  return (page) =>
    page.waitForFunction(
      (prefix) => document.querySelector('[role=timer]')?.textContent?.startsWith(prefix),
      `${barNumber}.`,
    );
}

export function scrollToHeading(name: string): Step {
  return (page) =>
    page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());
}

async function getPoint(locator: Locator, widthFraction: number): Promise<[number, number]> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return [box.x + box.width * widthFraction, box.y + box.height / 2];
}

/** Taps by position, because the lanes take the touches of their clips. */
export function tapClip(label: string): Step {
  return async (page) => page.touchscreen.tap(...(await getPoint(page.getByLabel(label), 0.5)));
}

/** Drags from `widthFraction` of an element by `distanceX` points, and stays pressed. */
export function startDrag(label: string, widthFraction: number, distanceX: number): Step {
  return async (page) => {
    const [x, y] = await getPoint(page.getByLabel(label), widthFraction);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + distanceX, y, { steps: DRAG_STEP_COUNT });
  };
}

export const releaseDrag: Step = (page) => page.mouse.up();

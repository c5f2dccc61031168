import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openTimeline } from './timelineDriver';

/** Counts React's commits through the hook that it offers to its developer tools. */
function installCommitCounter() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.commitCount++,
  };
}

test('the playhead moves for four beats with at most a few React commits per beat', async ({
  page,
}) => {
  await page.addInitScript(installCommitCounter);
  const timeline = await openTimeline(page);
  const waitForPlayhead = (beat) =>
    expect
      .poll(async () => (await page.getByTestId('playhead').boundingBox()).x, { intervals: [50] })
      .toBeGreaterThan(timeline.getRulerPoint(beat).x);

  await page.getByRole('button', { name: 'Play', exact: true }).tap();
  await waitForPlayhead(2);
  const initialCount = await page.evaluate(() => window.commitCount);
  await waitForPlayhead(6);
  const finalCount = await page.evaluate(() => window.commitCount);

  expect(initialCount).toBeGreaterThan(0);
  expect(finalCount - initialCount).toBeLessThanOrEqual(12);
});

test('a song of 2,000 clips renders only those near the view', async ({ page }) => {
  await page.goto('/song/large?library=large&input=synth');
  const clips = page.getByRole('checkbox');
  await expect(clips.first()).toBeVisible({ timeout: 60_000 });
  expect(await clips.count()).toBeLessThan(60);
});

test('layers and a selection have no serious accessibility violation', async ({ page }) => {
  const timeline = await openTimeline(page, 'overlap');
  await timeline.tap(timeline.getLanePoint(8, 1));
  await expect(page.getByTestId('selected-clip')).toBeVisible();
  await expectNoSeriousViolations(page);
});

import { readFile } from 'node:fs/promises';

import { measurePeak } from '../test/support/signals';
import { tapOutput } from './support/audio';
import { expect, test } from './support/fixtures';

test('without a microphone, the preview says so and loops a synthesized signal', async ({
  page,
}) => {
  await page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  const captureOutput = await tapOutput(page);
  await page.goto('/song/empty?library=extended');
  await expect(page.getByText('No microphone found')).toBeVisible();
  await page.getByLabel('Metronome', { exact: true }).tap();

  await page.keyboard.press('PageDown');
  await page.waitForTimeout(2000);
  await page.keyboard.press('PageDown');

  await expect(page.getByRole('checkbox', { name: 'Clip on Track 1,' })).toBeVisible();
  expect(measurePeak(await captureOutput(1))).toBeGreaterThan(0.1);
});

test('a shared M4A downloads, and imports again at its length', async ({ page }) => {
  await page.goto('/song/porch-groove?library=demo&input=silence');
  await page.getByRole('button', { name: 'Song options' }).tap();
  await page.getByRole('menuitem', { name: 'Mix down & share' }).tap();
  await page.getByRole('radio', { name: 'M4A' }).tap();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).tap();
  const download = await downloadEvent;
  const name = download.suggestedFilename();
  const buffer = await readFile(await download.path());
  expect([name, buffer.toString('latin1', 4, 8)]).toEqual(['Porch Groove.m4a', 'ftyp']);

  await page.getByRole('button', { name: 'Import', exact: true }).tap();
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: 'Choose a file' }).tap();
  await (await chooserEvent).setFiles({ name, mimeType: 'audio/mp4', buffer });

  // AAC pads the audio to whole packets.
  const clipName = /^Clip on Harmony, bar 1 beat 1, 16(\.0\d*)? beats/;
  await expect(page.getByRole('checkbox', { name: clipName })).toBeVisible();
});

test.describe('in a wide desktop window', () => {
  test.use({ viewport: { width: 1440, height: 920 }, hasTouch: false, isMobile: false });

  test('the app opens at phone size', async ({ page }) => {
    await page.goto('/?library=demo');
    const app = page.frameLocator('iframe');
    await expect(app.getByText('Porch Groove')).toBeVisible();
    expect(await app.locator('#root').boundingBox()).toMatchObject({ width: 393, height: 852 });
  });
});

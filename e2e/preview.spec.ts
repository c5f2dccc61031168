import { measurePeak } from '../test/support/signals';
import { tapOutput } from './support/audio';
import { chooseMenuItem, getButton, openEditor } from './support/editor';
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

test('a shared M4A imports again at its length', async ({ page }) => {
  await openEditor(page, 'porch-groove');
  await chooseMenuItem(page, 'Song options', 'Mix down & share');
  await page.getByRole('radio', { name: 'M4A' }).tap();
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share').tap();
  const filePath = await (await downloadEvent).path();

  const chooserEvent = page.waitForEvent('filechooser');
  await chooseMenuItem(page, 'Import', 'Choose a file');
  await (await chooserEvent).setFiles(filePath);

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

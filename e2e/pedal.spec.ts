import type { Page } from '@playwright/test';

import { SAMPLE_RATE } from '@/song/timing';

import { measureAmplitude, measureMaxDifference } from '../test/support/signals';
import { installToneMicrophone, tapOutput } from './support/audio';
import { getButton } from './support/editor';
import { expect, test } from './support/fixtures';

const TONE_AMPLITUDE = 0.3;
const LOOP_TONE_HZ = 440;
const OVERDUB_TONE_HZ = 660;
const BEAT_FRAME_COUNT = SAMPLE_RATE / 2;

function getClip(page: Page, trackNumber: number) {
  return page.getByRole('checkbox', { name: `Clip on Track ${trackNumber},` });
}

async function recordFor(page: Page, durationMs: number) {
  await getButton(page, 'Record').tap();
  await page.waitForTimeout(durationMs);
  await getButton(page, 'Finish recording').tap();
}

/** The median over 50 ms windows, since a tone's phase jumps where a recording wraps. */
function measureToneLevel(samples: Float32Array, frequencyHz: number) {
  const windowLength = SAMPLE_RATE / 20;
  const levels = Array.from({ length: samples.length / windowLength }, (_, index) =>
    measureAmplitude(samples.subarray(index * windowLength).subarray(0, windowLength), frequencyHz),
  );
  return levels.sort((first, second) => first - second)[Math.floor(levels.length / 2)];
}

test('a loop and its overdub play together after a reload', async ({ page }) => {
  const setTone = await installToneMicrophone(page, TONE_AMPLITUDE);
  const captureOutput = await tapOutput(page);
  await page.goto('/');
  await getButton(page, 'New Song').tap();
  await getButton(page, 'Create').tap();
  await page.getByLabel('Metronome', { exact: true }).tap();

  await setTone(LOOP_TONE_HZ);
  await recordFor(page, 3000);
  const clipName = await getClip(page, 1).getAttribute('aria-label');
  const loopBeatCount = Number(/(\d+) beats/.exec(clipName)[1]);
  const loopDurationSec = (loopBeatCount * BEAT_FRAME_COUNT) / SAMPLE_RATE;
  await setTone(OVERDUB_TONE_HZ);
  await page.waitForTimeout(500);
  await recordFor(page, loopDurationSec * 1000);
  await expect(getClip(page, 2)).toBeVisible();
  await getButton(page, 'Stop').tap();

  await page.reload();
  await expect(getClip(page, 2)).toBeVisible();
  await getButton(page, 'Play').tap();
  await expect(getButton(page, 'Stop')).toBeVisible();
  await page.waitForTimeout(300);
  const samples = await captureOutput(2 * loopDurationSec);

  expect(measureToneLevel(samples, LOOP_TONE_HZ)).toBeCloseTo(TONE_AMPLITUDE, 1);
  expect(measureToneLevel(samples, OVERDUB_TONE_HZ)).toBeCloseTo(TONE_AMPLITUDE, 1);
  const secondCycle = samples.subarray(samples.length / 2);
  expect(measureMaxDifference(samples, secondCycle)).toBeLessThan(1e-6);
});

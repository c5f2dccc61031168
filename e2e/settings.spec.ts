import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

async function startCalibration(page, input) {
  await page.goto(`/settings?library=empty&input=${input}`);
  await page.getByRole('button', { name: 'Calibrate', exact: true }).tap();
  await page.getByRole('button', { name: 'Start' }).tap();
}

test('dragging the volume slider to its end sets 100%', async ({ page }) => {
  await page.goto('/settings?library=empty&input=synth');
  const slider = page.getByRole('slider', { name: 'Metronome volume' });
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(390, (await slider.boundingBox()).y + 22, { steps: 20 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', '100%');
});

test('a tap at the start of the offset slider sets -200 ms', async ({ page }) => {
  await page.goto('/settings?library=empty&input=synth');
  const slider = page.getByRole('slider', { name: 'Input latency offset' });
  await slider.tap({ position: { x: 4, y: 22 } });
  await expect(slider).toHaveAttribute('aria-valuetext', '−200 ms');
});

test('the dark appearance overrides a light system', async ({ page }) => {
  await page.goto('/settings?library=empty&input=synth');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('calibration measures a loopback input', async ({ page }) => {
  await startCalibration(page, 'loopback');
  await expect(page.getByText(/^\d+ ms round trip$/)).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).tap();
  await expect(page.getByText('Calibrated', { exact: true })).toBeVisible();
});

test('calibration fails on a silent input', async ({ page }) => {
  await startCalibration(page, 'silence');
  await expect(page.getByText('The test sound was not heard')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`Settings passes the axe check in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/settings?library=empty&input=synth');
    await expect(page.getByText('Metronome', { exact: true })).toBeVisible();
    await expectNoSeriousViolations(page);

    await page.getByRole('button', { name: 'Calibrate', exact: true }).tap();
    await expectNoSeriousViolations(page);
  });
}

import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const DEMO_URL = '/?library=demo&input=synth';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getSongRow(page, songName) {
  return page.getByRole('button', { name: new RegExp(`^${songName}, \\d+ BPM`) });
}

async function chooseMenuItem(page, songName, itemName) {
  await getButton(page, `Options for ${songName}`).tap();
  await page.getByRole('menuitem', { name: itemName }).tap();
}

test('a new song is in the list after a reload', async ({ page }) => {
  await page.goto('/?input=synth');
  await getButton(page, 'New Song').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Idea');
  await page.getByRole('textbox', { name: 'Tempo' }).fill('100');
  await page.getByRole('radio', { name: '3/4' }).tap();
  await getButton(page, 'Create').tap();
  await getButton(page, 'Back').tap();
  await expect(getSongRow(page, 'Idea')).toBeVisible();
  await expect(async () => {
    await page.reload();
    await expect(getSongRow(page, 'Idea')).toHaveAccessibleName(/100 BPM · 3\/4 · 0:00/);
  }).toPass();
});

test('a song is renamed from its menu', async ({ page }) => {
  await page.goto(DEMO_URL);
  await chooseMenuItem(page, 'Waltz Idea', 'Rename');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Name' }).fill('Slow Waltz');
  await page.keyboard.press('Enter');
  await expect(getSongRow(page, 'Slow Waltz')).toBeVisible();
});

test('a song is deleted after confirmation', async ({ page }) => {
  await page.goto(DEMO_URL);
  await chooseMenuItem(page, 'Waltz Idea', 'Delete');
  await getButton(page, 'Delete').tap();
  await expect(getSongRow(page, 'Porch Groove')).toBeVisible();
  await expect(getSongRow(page, 'Waltz Idea')).toHaveCount(0);
});

test('a tap outside a sheet closes it and opens nothing', async ({ page }) => {
  await page.goto(DEMO_URL);
  await getButton(page, 'Options for Song 1').tap();
  await expect(page.getByRole('menu')).toBeInViewport();
  await page.touchscreen.tap(200, 160);
  await expect(page.getByRole('menu')).toHaveCount(0);
  await expect(getButton(page, 'New Song')).toBeVisible();
});

test('inline play moves from one song to another', async ({ page }) => {
  await page.goto(DEMO_URL);
  await getButton(page, 'Play Porch Groove').tap();
  await expect(getButton(page, 'Stop Porch Groove')).toBeVisible();
  await getButton(page, 'Play Waltz Idea').tap();
  await expect(getButton(page, 'Stop Waltz Idea')).toBeVisible();
  await expect(getButton(page, 'Play Porch Groove')).toBeVisible();
});

test('search narrows the list', async ({ page }) => {
  await page.goto(DEMO_URL);
  await getButton(page, 'Search').tap();
  await page.getByRole('textbox', { name: 'Search songs' }).fill('horns');
  await expect(page.getByRole('button', { name: /^Options for / })).toHaveCount(1);
  await expect(getSongRow(page, 'Late Night Horns')).toBeVisible();
});

test('the New Song sheet fits a phone in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 852, height: 393 });
  await page.goto('/?library=empty&input=synth&insets=landscape');
  await getButton(page, 'New Song').tap();
  await expect(getButton(page, 'Create')).toBeInViewport({ ratio: 1 });
});

test('a sheet opens with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(DEMO_URL);
  await getButton(page, 'New Song').tap();
  await expect(getButton(page, 'Create')).toBeInViewport({ ratio: 1 });
});

test('a tablet shows the list beside the editor', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto(DEMO_URL);
  await getSongRow(page, 'Porch Groove').tap();
  await expect(getButton(page, 'Record')).toBeInViewport();
  await expect(getSongRow(page, 'Waltz Idea')).toBeInViewport();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the Song List passes the axe check in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(`${DEMO_URL}&damage=song,recording`);
    await expect(page.getByText('Damaged song')).toBeVisible();
    await expectNoSeriousViolations(page);

    await getButton(page, 'New Song').tap();
    await page.getByRole('textbox', { name: 'Name' }).fill('');
    await expectNoSeriousViolations(page);
    await getButton(page, 'Close').tap();

    await getButton(page, 'Options for Porch Groove').tap();
    await expectNoSeriousViolations(page);
    await page.getByRole('menuitem', { name: 'Delete' }).tap();
    await expectNoSeriousViolations(page);
  });
}

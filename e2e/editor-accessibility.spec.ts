import { expectNoSeriousViolations } from './support/accessibility';
import { chooseMenuItem, getButton, openEditor } from './support/editor';
import { expect, test } from './support/fixtures';

async function checkOpenSheet(page, title) {
  const sheet = page.getByRole('dialog', { name: title });
  await expect(sheet.getByRole('heading', { name: title })).toBeInViewport();
  await expectNoSeriousViolations(page);
}

async function checkAndCloseSheet(page, title) {
  await checkOpenSheet(page, title);
  await getButton(page, 'Close').tap();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds nothing serious in ${colorScheme}`, () => {
    test.use({ colorScheme });

    test('the editor, while idle, recording and with a selection', async ({ page }) => {
      await openEditor(page, 'empty', 'route=bluetooth');
      await expect(getButton(page, 'Calibrate')).toBeVisible();
      await expectNoSeriousViolations(page);

      await getButton(page, 'Record').tap();
      await expect(page.getByText('Tap again to loop it')).toBeVisible();
      await expectNoSeriousViolations(page);

      await getButton(page, 'Stop').tap();
      await expect(page.getByLabel(/^Clip on/)).toBeAttached();
      await chooseMenuItem(page, 'Song options', 'Select All');
      await expect(getButton(page, 'Cut')).toBeVisible();
      await expectNoSeriousViolations(page);
    });

    test('the sheets of the song', async ({ page }) => {
      await openEditor(page, 'full');
      for (const [buttonName, title] of [
        ['Record Setup', 'Record Setup'],
        ['Import', 'Import at the playhead'],
        ['Merge', 'Merge Tracks'],
        ['Record', 'All 8 tracks hold audio'],
        ['Song options', 'Song options'],
      ]) {
        await getButton(page, buttonName).tap();
        await checkAndCloseSheet(page, title);
      }
      await chooseMenuItem(page, 'Song options', 'Rename');
      await checkOpenSheet(page, 'Rename Song');
    });

    test('the sheets of a selection', async ({ page }) => {
      await openEditor(page, 'porch-groove');
      await chooseMenuItem(page, 'Song options', 'Select All');
      await getButton(page, 'Duplicate').tap();
      await checkAndCloseSheet(page, 'Duplicate');
      await getButton(page, 'More').tap();
      await checkAndCloseSheet(page, 'More Clip Actions');
      for (const itemName of ['Trim', 'Clip Gain', 'Copy to song…', 'Mix down & share']) {
        await chooseMenuItem(page, 'More', itemName);
        await checkAndCloseSheet(page, itemName.replace('…', ''));
      }
    });

    test('the recording problems', async ({ page }) => {
      for (const [query, title] of [
        ['permission=denied', 'Microphone access is off'],
        ['fail=storage', 'Not enough storage'],
      ]) {
        await openEditor(page, 'empty', query);
        await getButton(page, 'Record').tap();
        await checkOpenSheet(page, title);
      }
    });
  });
}

import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Opens a song of the preview's extended demo library, with a synthesized input. */
export async function openEditor(page, songId, query = '') {
  await page.goto(`/song/${songId}?library=extended&input=synth&${query}`);
  await expect(page.getByLabel(/^Input (level|off)/)).toBeVisible();
}

export async function chooseMenuItem(page, menuName, itemName) {
  await getButton(page, menuName).tap();
  await page.getByRole('menuitem', { name: itemName, exact: true }).tap();
}

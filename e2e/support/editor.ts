import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Opens a song of the preview's extended demo library, with a synthesized input. */
export async function openEditor(page: Page, songId: string, query = ''): Promise<void> {
  await page.goto(`/song/${songId}?library=extended&input=synth&${query}`);
  await expect(page.getByLabel(/^Input (level|off)/)).toBeVisible();
}

export async function chooseMenuItem(
  page: Page,
  menuName: string,
  itemName: string,
): Promise<void> {
  await getButton(page, menuName).tap();
  await page.getByRole('menuitem', { name: itemName, exact: true }).tap();
}

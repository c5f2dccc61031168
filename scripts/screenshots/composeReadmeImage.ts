import { test } from '../../e2e/support/fixtures';
import { STATES } from './states';
import { enterState } from './steps';

const SCREENS = [
  { stateName: 'list-songs', colorScheme: 'light' },
  { stateName: 'editor-overdub', colorScheme: 'dark' },
  { stateName: 'editor-one-selected', colorScheme: 'light' },
  { stateName: 'sheet-mixdown', colorScheme: 'dark' },
] as const;

const STYLE = `
  body { display: flex; gap: 16px; width: max-content; margin: 0; padding: 16px; background: #d9d9de }
  img { width: 393px; border-radius: 48px }`;

test('overview', async ({ page, browser }, { project }) => {
  const images: string[] = [];
  for (const { stateName, colorScheme } of SCREENS) {
    await page.emulateMedia({ colorScheme });
    await enterState(page, STATES[stateName], project.metadata.displayQuery);
    const screenshot = await page.screenshot();
    images.push(`<img src="data:image/png;base64,${screenshot.toString('base64')}">`);
  }

  const canvasPage = await browser.newPage({
    isMobile: false,
    viewport: { width: 1700, height: 900 },
  });
  await canvasPage.setContent(`<!doctype html><style>${STYLE}</style>${images.join('')}`);
  await canvasPage.locator('body').screenshot({ path: 'docs/screenshots/overview.png' });
  await canvasPage.close();
});

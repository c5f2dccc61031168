import { expect, test } from '../../e2e/support/fixtures';
import { STATES } from './states';
import { enterState } from './steps';

for (const [name, state] of Object.entries(STATES)) {
  test(name, async ({ page, consoleProblems }, { project }) => {
    await enterState(page, state, project.metadata.displayQuery);
    await page.screenshot({ path: `build/screenshots/${project.name}/${name}.png` });
    // React reports the error that its boundary catches.
    if (name === 'problem-crash') expect(consoleProblems.pop()).toContain('fail=crash');
  });
}

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Retries, because text that is still fading in fails the contrast rule. */
export async function expectNoSeriousViolations(page) {
  await expect
    .poll(async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    })
    .toEqual([]);
}

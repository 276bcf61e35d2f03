import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Serious and critical violations. `ruleIds` limits the rules that run. */
export async function findAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // The app has no frames, so axe need not open a second page to merge results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? axe.withRules(ruleIds) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

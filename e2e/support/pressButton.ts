import type { Page } from '@playwright/test';

/** Fails unless exactly one button has the accessible name `name`. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

import type { Preview } from '../support/Preview';
import { findButton } from './scene';

/** The cards of the `standard` sample rentals. */
export const NEW_RENTAL = /^Fiat 500/;
export const CURRENT_RENTAL = /^VW Golf/;
export const RETURNED_RENTAL = /^Red Kia Niro/;

/** The cards of the `longestText` sample rentals. */
export const UNBROKEN_TEXT_RENTAL = /^WWW/;
export const MIXED_SCRIPT_RENTAL = /^Škoda/;

export async function pressButtons({ page }: Preview, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await findButton(page, name).click();
  }
}

export async function fillField({ page }: Preview, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function chooseOption({ page }: Preview, name: string | RegExp) {
  await page.getByRole('radio', { name }).click();
}

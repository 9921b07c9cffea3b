import { sourceOf } from '#core/sources/registry.js';

export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const goTo = (page, name) => page.getByRole('menuitem', { name, exact: true }).click();

/** An input by its label, with or without the star of a required one. */
export const input = (page, label) =>
  page.getByLabel(new RegExp(`^${label}\\s*\\*?$`)).and(page.locator('input'));

export const row = (page, text) => page.getByRole('row').filter({ hasText: text });

export async function startCreating(page, menuItem) {
  await goTo(page, menuItem);
  await page.getByRole('heading', { level: 1, name: menuItem }).waitFor();
  await page.getByRole('link', { name: 'Create' }).click();
}

export async function choose(page, label, option) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option }).first().click();
  await page.getByRole('listbox').waitFor({ state: 'detached' });
}

export async function chooseTimeZone(page, zone) {
  await page.getByRole('combobox', { name: 'Time zone' }).fill(zone);
  await page.getByRole('option', { name: zone }).click();
}

/** Fills the open connection form, leaving clouds at their defaults. */
export async function fillConnection(page, source, label, credentials) {
  const { name, credentialSchema } = sourceOf(source);
  await choose(page, 'Source', name);
  await input(page, 'Name').fill(label);
  for (const key of credentialSchema.required) {
    await input(page, credentialSchema.properties[key].title).fill(credentials[key]);
  }
}

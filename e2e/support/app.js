/** Opens the app at `path` and signs in as the sandbox's admin, member or viewer. */
export async function signInAs(page, sandbox, role, { path = '/' } = {}) {
  await page.goto(`${sandbox.url}/app${path}`);
  await page.getByTestId('mode-select-org').click();
  await page.getByTestId(`sign-in-sandbox-${role}`).click();
  await page.getByTestId('nav-tab-alert-list').waitFor({ state: 'attached' });
}

export async function enterDemo(page, sandbox) {
  await page.goto(`${sandbox.url}/app/`);
  await page.getByTestId('mode-select-demo').click();
  await alertRows(page).first().waitFor();
}

/** The Alert List's mounted rows, or those whose spoken sentence holds `words`. */
export function alertRows(page, words) {
  const rows = page.getByTestId('alert-list-row').filter({ visible: true });
  return words ? rows.and(page.getByLabel(words)) : rows;
}

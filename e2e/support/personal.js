import { sourceOf } from '#core/sources/registry.js';

/** A fresh install that has chosen Personal and started its trial. It shows Connections. */
export async function startTrial(page, sandbox) {
  await page.goto(`${sandbox.url}/app/`);
  await page.getByTestId('mode-select-personal').click();
  await page.getByTestId('trial-start-begin').click();
  await page.getByTestId('connections-screen').waitFor();
}

/** Opens a new Connection Form and pastes the simulator's keys, with stray spaces. */
export async function fillConnection(page, sandbox, source, overrides) {
  const keys = { ...(await sandbox.control('GET', '/credentials'))[source], ...overrides };
  const { properties } = sourceOf(source).credentialSchema;
  await page.getByTestId(`connections-add-${source.toLowerCase()}`).click();
  for (const [name, value] of Object.entries(keys)) {
    const field = properties[name];
    if (field.enum) await page.getByRole('radio', { name: value, exact: true }).click();
    else await page.getByRole('textbox', { name: field.title }).fill(` ${value} `);
  }
  return keys;
}

export async function connect(page, sandbox, source) {
  const keys = await fillConnection(page, sandbox, source);
  await page.getByTestId('connection-form-save').click();
  await page.getByTestId('connection-form-screen').waitFor({ state: 'detached' });
  return keys;
}

/** Moves the stored start of the trial into the past. The app sees it at its next launch. */
export function backdateTrial(page, days) {
  return page.evaluate(async (ms) => {
    const settle = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settle(indexedDB.open('keyval-store'));
    const transaction = database.transaction('keyval', 'readwrite');
    const store = transaction.objectStore('keyval');
    const saved = JSON.parse(await settle(store.get('secops.subscription')));
    saved.state.record.trialStartedAt = new Date(Date.now() - ms).toISOString();
    store.put(JSON.stringify(saved), 'secops.subscription');
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    database.close();
  }, days * 86_400_000);
}

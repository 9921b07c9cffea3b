/**
 * All that the page's origin has stored, as one text: cookies, web storage and IndexedDB.
 * With a `key`, only what IndexedDB holds under it.
 */
export async function storedOnDevice(page, key) {
  const stored = await page.evaluate(async (key) => {
    const settle = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const values = (key ? [] : [localStorage, sessionStorage]).flatMap((area) =>
      Object.entries(area).flat(),
    );
    for (const { name } of await indexedDB.databases()) {
      const database = await settle(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        values.push(...(await settle(database.transaction(store).objectStore(store).getAll(key))));
      }
      database.close();
    }
    return values;
  }, key);
  const cookies = key ? [] : await page.context().cookies();
  return [...stored, ...cookies.map(({ name, value }) => `${name}=${value}`)].join('\n');
}

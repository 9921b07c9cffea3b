/** All that the page's origin has stored, as one text: cookies, web storage and IndexedDB. */
export async function storedOnDevice(page) {
  const stored = await page.evaluate(async () => {
    const settle = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const values = [localStorage, sessionStorage].flatMap((area) => Object.entries(area).flat());
    for (const { name } of await indexedDB.databases()) {
      const database = await settle(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        values.push(...(await settle(database.transaction(store).objectStore(store).getAll())));
      }
      database.close();
    }
    return values;
  });
  const cookies = await page.context().cookies();
  return [...stored, ...cookies.map(({ name, value }) => `${name}=${value}`)].join('\n');
}

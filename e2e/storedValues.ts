import type { Page } from '@playwright/test';

type Values = Map<string, string>;

/** Puts these values in place of all that is stored, if any are given. Gives what is then stored. */
export async function storedValues(page: Page, replacement?: Values): Promise<Values> {
  const entries = await page.evaluate(
    async (wanted) => {
      const result = <Value>(request: IDBRequest<Value>) =>
        new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await result(indexedDB.open('garment-shop-records'));
      const store = database.transaction('records', 'readwrite').objectStore('records');
      if (wanted) store.clear();
      for (const [key, value] of wanted ?? []) store.put(value, key);
      const keys = await result(store.getAllKeys());
      const values = await result(store.getAll());
      await new Promise((resolve) => (store.transaction.oncomplete = resolve));
      return keys.map((key, position) => [key, values[position]] as [string, string]);
    },
    replacement && [...replacement],
  );
  return new Map(entries);
}

/** Changes the store while the app is not running, and gives the store as the app then finds it. */
export async function relaunchAfter(
  page: Page,
  change: (values: Values) => unknown,
): Promise<Values> {
  await page.goto('/metadata.json');
  const values = await storedValues(page);
  change(values);
  const changed = await storedValues(page, values);
  await page.goto('/');
  return changed;
}

/** The key of the first page on a shelf. */
export function pageOn(values: Values, shelf: string): string {
  return [...values].find(([, text]) => text.includes(`"shelf":"${shelf}"`))![0];
}

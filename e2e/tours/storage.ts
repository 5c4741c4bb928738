import type { App } from '../app';
import { pageOn, relaunchAfter } from '../storedValues';
import type { Stop } from '../tour';

/** Visits the recovery screen and the problem log, and then puts the store back as it was. */
export async function tourStorage(app: App, stop: Stop): Promise<void> {
  let whole = new Map<string, string>();
  await relaunchAfter(app.page, (values) => {
    whole = new Map(values);
    for (const shelf of ['openBookings', 'customers']) values.delete(pageOn(values, shelf));
  });
  await app.offers('Keep what can be read');
  await stop('recovery');
  await app.tap('Keep what can be read', 'Settings', 'Problem log');
  await stop('problem-log');
  await relaunchAfter(app.page, (values) => {
    values.clear();
    whole.forEach((text, key) => values.set(key, text));
  });
  await app.offers('Settings');
}

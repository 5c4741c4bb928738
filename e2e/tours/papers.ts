import type { App } from '../app';
import type { Stop } from '../tour';

/** Visits each paper's preview, from Home and back to it. */
export async function tourPapers(app: App, stop: Stop): Promise<void> {
  await app.tap('Bookings', /Open orders/i);
  await stop('open-orders');
  await app.tap('Back');
  await app
    .button(/^Booking \d+,/)
    .first()
    .click();
  await app.tap('Slip');
  await stop('slip');
  await app.tap('Share');
  await stop('no-share-sheet');
  await app.tap('Close', 'Back', 'Job ticket');
  await stop('job-ticket');
  await app.goHome();
  await app.tap('Customers', 'Owing');
  await app
    .button(/^Remind/)
    .first()
    .click();
  await stop('reminder');
  await app.goHome();
}

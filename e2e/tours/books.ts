import type { App } from '../app';
import type { Stop } from '../tour';

/** Visits the day book, the dues and a payment across bookings, from Home and back to it. */
export async function tourBooks(app: App, stop: Stop): Promise<void> {
  await app.tap('Day book', 'Previous day');
  await stop('day-book');
  await app.tap('Month');
  await stop('day-book-month');
  await app.tap('Next month');
  await stop('day-book-empty');
  await app.tap('Back', /^Owed on clothes handed over/);
  await stop('dues-handed-over');
  await app.tap('Owing');
  await stop('dues');
  await app
    .button(/, On (clothes|work) /)
    .first()
    .click();
  await stop('customer-account');
  await app.tap('Record payment', /^All .* due$/);
  await stop('account-payment');
  await app.tap('Cancel', 'Discard');
  await app.goHome();
}

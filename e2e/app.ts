import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { Shop } from '@/domain/shop/shop';
import { asBackupText } from 'testing/generateShop';
import { TODAY } from 'testing/smallShop';

type Name = string | RegExp;

/** The app as its user meets it: controls are found by the names that a screen reader speaks. */
export class App {
  taps = 0;

  constructor(readonly page: Page) {}

  button(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tap(...names: Name[]): Promise<void> {
    for (const name of names) {
      this.taps += 1;
      await this.button(name).click();
    }
  }

  /** Reaching a field is a tap, unless it has the focus already. */
  async type(fields: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(fields)) {
      const field = this.field(name);
      if (!(await field.evaluate((input) => input === document.activeElement))) this.taps += 1;
      await field.fill(value);
    }
  }

  async sees(...texts: Name[]): Promise<void> {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async offers(...names: Name[]): Promise<void> {
    for (const name of names) await expect(this.button(name)).toBeVisible();
  }

  async lacks(...names: Name[]): Promise<void> {
    for (const name of names) await expect(this.button(name)).toHaveCount(0);
  }

  /** Until a save has ended and its toast is in place. The page's clock does not hurry the storage. */
  async settle(): Promise<void> {
    const notes = (): Promise<string> =>
      this.page
        .locator('[role=alert], [role=status]')
        .evaluateAll((all) =>
          all.map((note) => note.textContent + Math.round(note.getBoundingClientRect().top)).join(),
        );
    let before: string;
    do {
      before = await notes();
      await this.page.clock.runFor(500);
    } while (before.includes('Saving…') || before !== (await notes()));
  }

  async restart(): Promise<void> {
    await this.page.reload();
    await this.offers('Settings');
  }

  async goHome(): Promise<void> {
    await this.button('Back').or(this.button('Settings')).waitFor();
    while (await this.button('Back').isVisible()) await this.tap('Back');
    await this.offers('Settings');
  }

  async pickFile(content: string | Buffer, name = 'backup.json'): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Import data');
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  /** From Home and back to it, through Settings. */
  async import(shop: Shop | string): Promise<void> {
    await this.tap('Settings');
    await this.pickFile(typeof shop === 'string' ? shop : asBackupText(shop));
    await this.tap('Replace all data');
    await this.sees('Import complete');
    await this.goHome();
    this.taps = 0;
  }

  /** From Settings. */
  async export(): Promise<{ name: string; text: string }> {
    const started = this.page.waitForEvent('download');
    await this.tap('Export data');
    const download = await started;
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  /** From Settings. */
  async erase(): Promise<void> {
    await this.tap('Erase all data');
    await this.type({ 'Type ERASE': 'ERASE' });
    await this.tap('Erase');
    await this.sees('All data erased');
  }

  /** Makes the next save take two seconds, as on a cheap phone that is nearly full. */
  async slowNextSave(): Promise<void> {
    await this.page.evaluate(() => {
      let pause: Promise<void> | undefined;
      Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {
        configurable: true,
        set(this: IDBTransaction, complete: () => void) {
          if (this.mode === 'readwrite') pause ??= new Promise((end) => setTimeout(end, 2_000));
          this.addEventListener('complete', () => void Promise.resolve(pause).then(complete));
        },
      });
    });
  }

  /** Makes the browser's storage refuse every write, or accept them again. */
  async setStorageFull(full: boolean): Promise<void> {
    await this.page.evaluate((refuse) => {
      const store = IDBObjectStore.prototype as IDBObjectStore & {
        realPut?: IDBObjectStore['put'];
      };
      store.realPut ??= store.put;
      store.put = refuse
        ? () => {
            throw new DOMException('Full', 'QuotaExceededError');
          }
        : store.realPut;
    }, full);
  }
}

/** A fresh install on 10 March 2027. Any outside request or page error fails the test. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, context, baseURL }, provide) => {
    const faults: string[] = [];
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL && !/^(data|tel):/.test(request.url())) {
        faults.push(`Outside request: ${request.url()}`);
      }
    });
    context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack}`));
    context.on('console', (message) => {
      if (message.type() === 'error') faults.push(`Console error: ${message.text()}`);
    });
    await page.clock.install({ time: new Date(`${TODAY}T11:00:00+05:30`) });
    await page.goto('/');
    const app = new App(page);
    await app.offers('Settings');
    await provide(app);
    expect(faults).toEqual([]);
  },
});

export { expect };

import { readFileSync, writeFileSync } from 'node:fs';

import { bookingValues } from '@/domain/editor/values';
import { FORMAT } from '@/domain/upgrades/upgrades';

import { imported } from './reimport';
import { TODAY } from './smallShop';
import { settle, TestDevice } from './testDevice';

/** Stores the current format's frozen backup, with a draft. docs/storage.md has the command. */
async function writeStoreFixture(): Promise<void> {
  const device = new TestDevice();
  const { wholeShop, draft } = await device.launch();
  await wholeShop.replaceWith(
    await imported(readFileSync(`fixtures/backup-v${FORMAT}.json`, 'utf8')),
  );
  draft.keep({
    values: { ...bookingValues({ today: TODAY, newId: device.newId }), notes: 'Half typed' },
  });
  await settle();
  const text = `${JSON.stringify(Object.fromEntries(device.store.values), null, 2)}\n`;
  // A fixture that exists is frozen.
  writeFileSync(`fixtures/store-v${FORMAT}.json`, text, { flag: 'wx' });
}

void writeStoreFixture();

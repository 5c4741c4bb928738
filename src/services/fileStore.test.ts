import { Directory, Paths } from 'expo-file-system';

import { disk } from 'testing/fakeFileSystem';

import { fileStore } from './fileStore';

const store = fileStore(new Directory(Paths.document, 'copy'));

beforeEach(disk.reset);

/** True if the write finished before the kill. */
async function writeKilledAt(step: number, value: string): Promise<boolean> {
  let steps = 0;
  disk.beforeStep = () => {
    if (steps++ >= step) throw new Error('Killed');
  };
  const finished = await store.write('root', value).then(
    () => true,
    () => false,
  );
  disk.beforeStep = () => undefined;
  return finished;
}

test('it keeps, lists and removes values, and leaves no file behind', async () => {
  await store.write('bookings:1', '[1]');
  await store.write('root', 'सुनीता');
  expect(await store.keys()).toEqual(['bookings:1', 'root']);
  expect(await store.read(['root', 'absent', 'bookings:1'])).toEqual(['सुनीता', null, '[1]']);
  await writeKilledAt(1, 'half written');
  await store.remove(['bookings:1', 'root']);
  expect(disk.files.size).toBe(0);
});

test('two writes, each killed at any step, always leave a whole value', async () => {
  const finishes = new Set<boolean>();
  for (let first = 0; first <= 5; first += 1) {
    for (let second = 0; second <= 7; second += 1) {
      disk.reset();
      await store.write('root', 'oldest');
      let [held] = await store.read(['root']);
      for (const [step, value] of [
        [first, 'middle'],
        [second, 'newest'],
      ] as const) {
        const finished = await writeKilledAt(step, value);
        const [now] = await store.read(['root']);
        expect(finished ? [value] : [held, value]).toContain(now);
        expect(await store.keys()).toEqual(['root']);
        held = now;
        finishes.add(finished);
      }
    }
  }
  expect(finishes.size).toBe(2);
});

import { Directory, File, Paths } from 'expo-file-system';

import { disk } from 'testing/fakeFileSystem';

import { fileStore } from './fileStore';

const newStore = () => fileStore(new Directory(Paths.document, 'copy'));
let store = newStore();

beforeEach(() => {
  disk.reset();
  jest.restoreAllMocks();
  store = newStore();
});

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

test('it lists its folder once', async () => {
  await store.keys();
  const list = jest.spyOn(Directory.prototype, 'list');
  await store.write('root', 'one');
  await store.write('bookings:1', 'two');
  await store.remove(['root']);
  expect(await store.keys()).toEqual(['bookings:1']);
  expect(list).not.toHaveBeenCalled();
});

test('a value stays as it was if the disk is nearly full, or takes only part of the next', async () => {
  await store.write('root', 'old');
  const write = jest.spyOn(File.prototype, 'write');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(5_000);
  await expect(store.write('root', 'new')).rejects.toThrow('The disk is full');
  expect(write).not.toHaveBeenCalled();

  write.mockImplementation(function (this: File) {
    disk.files.set(this.uri, '');
  });
  await expect(store.write('root', 'new')).rejects.toThrow('differs');
  expect(await store.read(['root'])).toEqual(['old']);
});

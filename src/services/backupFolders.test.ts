import { File } from 'expo-file-system';

import { backupReminder } from '@/domain/backup/history';
import { saveBooking } from '@/domain/editor/save';
import { saveSettings } from '@/domain/settings/form';
import { createAppStores, type AppStores } from '@/stores/appStores';
import { QUIET_MS } from '@/stores/folderBackups';
import { disk } from 'testing/fakeFileSystem';
import { imported } from 'testing/reimport';
import { SmallShop } from 'testing/smallShop';
import { noProgress, settle, TestDevice } from 'testing/testDevice';

import { backupFolders } from './backupFolders';

const FOLDER = 'content://storage/tree/primary:Backups';

let device: TestDevice;
let small: SmallShop;
let app: AppStores;
let day: number;

const backups = () => app.wholeShop.backups;
const folders = () => backups().folders!;
const records = () => app.shop.getState().shop;
const namesInFolder = () =>
  [...disk.files.keys()].map((uri) =>
    uri.replace(`${FOLDER}/`, '').replace('garment-shop-2027-', ''),
  );
const reminder = () =>
  backupReminder(backups().getState().history!, records(), app.shop.getState().today);

async function launch() {
  jest.clearAllTimers();
  app = createAppStores({ ...device.services(), now: () => new Date(2027, 2, day, 12) });
  await app.start();
  await settle();
}

async function book(count = 1) {
  for (let done = 0; done < count; done += 1) {
    await app.shop.apply(saveBooking(small.form({ dueDate: '2027-05-01' })));
  }
  await settle();
}

function goTo(next: number) {
  day = next;
  app.shop.refreshToday();
}

async function quiet() {
  await settle();
  await jest.advanceTimersByTimeAsync(QUIET_MS + 1_000);
}

async function chooseFolder() {
  disk.pickedFolder = FOLDER;
  return folders().choose(noProgress);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  disk.reset();
  [device, small, day] = [new TestDevice(), new SmallShop(), 10];
  device.folders = backupFolders;
  await launch();
  await app.wholeShop.replaceWith(small.shop);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the reminder', () => {
  test('comes the day after a booking, and goes with a backup, across restarts', async () => {
    await book(2);
    expect(reminder()).toBeUndefined();
    goTo(11);
    expect(reminder()).toEqual({ newerBookings: 2 });
    await backups().share(noProgress);
    await book();
    await launch();
    expect(reminder()).toBeUndefined();
    goTo(12);
    expect(reminder()).toEqual({ newerBookings: 1, lastDay: '2027-03-11' });
  });

  test('comes on the same day with the tenth booking', async () => {
    await book(9);
    expect(reminder()).toBeUndefined();
    await book();
    expect(reminder()).toEqual({ newerBookings: 10 });
  });

  test('comes a week after a backup, but only if something has changed', async () => {
    await backups().share(noProgress);
    day = 30;
    await launch();
    expect(reminder()).toBeUndefined();
    await app.shop.apply(saveSettings({ shopName: 'Rao Tailors' }));
    await settle();
    day = 16;
    await launch();
    expect(reminder()).toBeUndefined();
    goTo(17);
    expect(reminder()).toEqual({ newerBookings: 0, lastDay: '2027-03-10' });
  });

  test('counts a booking that was saved while the file was being made', async () => {
    let calls = 0;
    await backups().share(async () => ((calls += 1) === 2 ? book() : undefined));
    goTo(11);
    expect([(await imported(device.file!)).bookings, reminder()?.newerBookings]).toEqual([[], 1]);
  });

  test('takes an imported file for the last backup, and a failed export for none', async () => {
    await book();
    await backups().share(noProgress);
    await app.wholeShop.erase();
    goTo(20);
    await app.wholeShop.importBackup((await app.wholeShop.pickBackup(noProgress))!, noProgress);
    expect(reminder()).toBeUndefined();
    await book();
    const failing = async (done: number) =>
      done > 0 ? Promise.reject(new Error('Full')) : undefined;
    await expect(backups().share(failing)).rejects.toThrow('Full');
    expect(reminder()).toEqual({ newerBookings: 1, lastDay: '2027-03-10' });
  });
});

describe('the daily folder', () => {
  test('gets a backup when chosen, then one on each day that follows a change', async () => {
    expect(await folders().choose(noProgress)).toBeUndefined();
    expect(await chooseFolder()).toMatchObject({ name: 'Backups' });
    await book();
    await quiet();
    expect(namesInFolder()).toEqual(['03-10.json']);
    for (day of [11, 12]) {
      await launch();
      await quiet();
    }
    expect(namesInFolder()).toEqual(['03-10.json', '03-11.json']);
    expect(await imported([...disk.files.values()][1]!)).toEqual(records());
    expect(reminder()).toBeUndefined();
  });

  test('waits while the counter is busy', async () => {
    await chooseFolder();
    goTo(11);
    for (let saves = 0; saves < 3; saves += 1) {
      await book();
      await jest.advanceTimersByTimeAsync(QUIET_MS - 1);
    }
    expect(namesInFolder()).toEqual(['03-10.json']);
    await quiet();
    expect(namesInFolder()).toEqual(['03-10.json', '03-11.json']);
  });

  test('keeps the last seven of its own, and every other file', async () => {
    disk.files.set(`${FOLDER}/garment-shop-2027-01-01.json`, 'from another phone');
    await chooseFolder();
    await folders().exportOnce(noProgress);
    for (let next = 11; next <= 18; next += 1) {
      goTo(next);
      await book();
      await quiet();
    }
    const kept = [12, 13, 14, 15, 16, 17, 18].map((date) => `03-${date}.json`);
    expect(namesInFolder()).toEqual(['01-01.json', '03-10 (1).json', ...kept]);
  });

  test('reports a lost grant, and carries on once the folder is chosen again', async () => {
    await chooseFolder();
    disk.grants.clear();
    await launch();
    await quiet();
    expect(backups().getState().folderProblem).toBe('unreachable');
    await chooseFolder();
    expect(backups().getState()).toMatchObject({
      folderProblem: undefined,
      history: { folder: { files: { length: 2 } } },
    });
  });

  test.each([
    ['is cut short', (text: string) => text.slice(0, -5)],
    ['has one wrong digit', (text: string) => text.replace('40000', '40001')],
  ])('a file that %s is reported, removed, and counts for nothing', async (_name, spoil) => {
    await chooseFolder();
    await book();
    const { copy } = File.prototype;
    const readBack = jest.spyOn(File.prototype, 'copy').mockImplementation(function (
      this: File,
      to,
    ) {
      disk.files.set(this.uri, spoil(disk.files.get(this.uri)!));
      return copy.call(this, to);
    });
    goTo(11);
    await quiet();
    await book();
    await quiet();
    expect(readBack).toHaveBeenCalledTimes(1);
    expect([backups().getState().folderProblem, namesInFolder()]).toEqual([
      'failed',
      ['03-10.json'],
    ]);
    expect(reminder()).toEqual({ newerBookings: 2, lastDay: '2027-03-10' });
  });

  test('a file that a kill left half written is removed by the next backup', async () => {
    await chooseFolder();
    await book();
    goTo(11);
    void folders().backUpNow((done) => (done > 0 ? new Promise(() => undefined) : noProgress()));
    await settle();
    expect(namesInFolder()).toEqual(['03-10.json', '03-11.json']);
    day = 12;
    await launch();
    await quiet();
    expect(namesInFolder()).toEqual(['03-10.json', '03-12.json']);
  });

  test('is let go of by Erase, and its files stay', async () => {
    await chooseFolder();
    await app.wholeShop.erase();
    day = 11;
    await launch();
    await quiet();
    expect([backups().getState().history, namesInFolder()]).toEqual([{}, ['03-10.json']]);
  });
});

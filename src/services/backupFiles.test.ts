import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { piecesOf } from '@/domain/backup/text';
import { disk } from 'testing/fakeFileSystem';
import { noProgress } from 'testing/testDevice';

import { backupFiles } from './backupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED = 'file:///inbox/1234.bin';

function userPicks(text: string, size = Buffer.byteLength(text)) {
  disk.files.set(PICKED, text);
  const assets = [{ uri: PICKED, name: 'x', size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

const pick = () =>
  backupFiles.pick(async (file) => {
    const next = piecesOf(file, noProgress);
    let text = '';
    for (let piece = await next(); piece !== undefined; piece = await next()) text += piece;
    return text;
  });

beforeEach(() => {
  disk.reset();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('any kind of file can be picked, and its copy is deleted once read', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  userPicks('{"a":"₹"}');
  expect(await pick()).toBe('{"a":"₹"}');
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  expect([...disk.files.keys()]).toEqual([PICKED]);
});

test("on iOS the picker's own copy is deleted too, whether the file is read or refused", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  userPicks('{}');
  await pick();
  expect(disk.files.size).toBe(0);
  userPicks('{}', 5e8);
  await expect(pick()).rejects.toThrow('larger than the limit');
  expect(disk.files.size).toBe(0);
});

test('a large file is never asked for whole, and letters that span two pieces survive', async () => {
  const text = 'सुनीता ₹🧵'.repeat(100_000);
  userPicks(text);
  const whole = jest.spyOn(File.prototype, 'text');
  expect((await pick()) === text).toBe(true);
  expect(whole).not.toHaveBeenCalled();
});

test('a cancelled picker gives nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pick()).toBeUndefined();
});

test('an oversized file is refused without being copied', async () => {
  userPicks('{}', 5e8);
  const copy = jest.spyOn(File.prototype, 'copy');
  await expect(pick()).rejects.toThrow('larger than the limit of 400 MB');
  expect(copy).not.toHaveBeenCalled();
});

test('a file that comes without its size is read all the same', async () => {
  userPicks('{"a":1}', 0);
  expect(await pick()).toBe('{"a":1}');
});

test('each export is a new whole file, kept until the cache is cleared', async () => {
  const share = () =>
    backupFiles.share('garment-shop-2027-03-10.json', 'application/json', async (append) =>
      ['{"a":', '"₹"}'].forEach((piece) => append(piece)),
    );
  await share();
  await share();
  const shared = jest.mocked(shareAsync).mock.calls.map(([uri]) => uri);
  expect(shared[0]).toMatch(/\/garment-shop-2027-03-10\.json$/);
  expect([...disk.files]).toEqual(shared.map((uri) => [uri, '{"a":"₹"}']));

  disk.files.set('file:///cache/imports/1', 'left by a kill');
  backupFiles.clearCache();
  expect(disk.files.size).toBe(0);
});

test('an export that runs out of room is deleted, not shared', async () => {
  const failing = backupFiles.share('x.json', 'application/json', async (append) => {
    append('{');
    disk.freeBytes = 1000;
    append('}');
  });
  await expect(failing).rejects.toThrow('The disk is full');
  expect([jest.mocked(shareAsync).mock.calls.length, disk.files.size]).toEqual([0, 0]);
});

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { textOf } from '@/domain/backup/text';
import { disk } from 'testing/fakeFileSystem';
import { noProgress } from 'testing/testDevice';

import { backupFiles } from './backupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const COPY = 'file:///cache/DocumentPicker/1234.bin';

function userPicks(text: string) {
  disk.files.set(COPY, text);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: COPY, name: 'x', lastModified: 0 }] });
}

const pick = () => backupFiles.pick((file) => textOf(file, noProgress));

beforeEach(() => {
  disk.reset();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('any kind of file can be picked, and its copy is deleted once read', async () => {
  userPicks('{"a":"₹"}');
  expect(await pick()).toBe('{"a":"₹"}');
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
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

test('an oversized file is refused without being read', async () => {
  userPicks('{}');
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(2e8);
  const readBytes = jest.fn();
  jest.spyOn(File.prototype, 'open').mockReturnValue({ readBytes, close: jest.fn() } as any);
  await expect(pick()).rejects.toThrow('larger than the limit of 150 MB');
  expect([readBytes.mock.calls.length, disk.files.size]).toEqual([0, 0]);
});

test('each export is a new whole file, kept until the cache is cleared', async () => {
  const share = () =>
    backupFiles.share('garment-shop-2027-03-10.json', async (append) =>
      ['{"a":', '"₹"}'].forEach((piece) => append(piece)),
    );
  expect([await share(), await share()]).toEqual([11, 11]);
  const shared = jest.mocked(shareAsync).mock.calls.map(([uri]) => uri);
  expect(shared[0]).toMatch(/\/garment-shop-2027-03-10\.json$/);
  expect([...disk.files]).toEqual(shared.map((uri) => [uri, '{"a":"₹"}']));

  disk.files.set(COPY, 'left by a kill');
  backupFiles.clearCache();
  expect(disk.files.size).toBe(0);
});

test('an export that fails part-way is deleted, not shared', async () => {
  const failing = backupFiles.share('x.json', async (append) => {
    append('{');
    throw new Error('No space left');
  });
  await expect(failing).rejects.toThrow('No space left');
  expect([jest.mocked(shareAsync).mock.calls.length, disk.files.size]).toEqual([0, 0]);
});

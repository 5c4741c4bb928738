import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import { paperFor } from '@/domain/papers/request';
import { disk } from 'testing/fakeFileSystem';
import { PaperShop } from 'testing/paperShop';
import { TODAY } from 'testing/smallShop';

import { backupFiles } from './backupFiles';
import { outlets } from './outlets';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font' }) }) },
}));

const { shop, bookingId } = new PaperShop();
const slip = paperFor(shop, { kind: 'slip', bookingId }, TODAY)!;

beforeEach(() => {
  disk.reset();
  disk.files.set('file:///font', 'font');
  jest.clearAllMocks();
});

test('a page is printed at its own size, with its fonts inside it', async () => {
  await outlets.print(slip, 'A5');
  const { html, ...page } = jest.mocked(printAsync).mock.calls[0]![0];
  expect(page).toMatchObject({ width: 420, height: 595, margins: { top: 28, left: 28 } });
  expect(html!.match(/url\([^)]*\)/g)).toEqual(
    Array(3).fill('url("data:font/ttf;base64,Zm9udA==")'),
  );
});

test('closing the print dialog is no failure, and any other error is', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(outlets.print(slip, 'A5')).resolves.toBeUndefined();
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No print service'));
  await expect(outlets.print(slip, 'A5')).rejects.toThrow('No print service');
});

test('a PDF is named for its booking, and is cleared with the exports', async () => {
  const uri = 'file:///cache/Print/1234.pdf';
  disk.files.set(uri, '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  await outlets.sharePdf!(slip, 'roll58');

  const [shared, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(shared).toMatch(/\/booking-1-slip\.pdf$/);
  expect(options).toMatchObject({ mimeType: 'application/pdf' });
  expect(disk.files.get(shared)).toBe('%PDF');
  backupFiles.clearCache();
  expect([...disk.files.keys()]).toEqual(['file:///font']);
});

test('text goes to the share sheet, and an SMS to the messaging app', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await outlets.shareText!('A & B');
  expect(share).toHaveBeenCalledWith({ message: 'A & B' });
  await outlets.composeSms('9000054321', 'A & B');
  expect(Linking.openURL).toHaveBeenCalledWith('sms:9000054321&body=A%20%26%20B');
});

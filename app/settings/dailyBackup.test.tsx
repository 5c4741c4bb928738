import { act, screen } from '@testing-library/react-native';

import { backupFolders } from '@/services/backupFolders';
import { createAppStores } from '@/stores/appStores';
import { QUIET_MS } from '@/stores/folderBackups';
import { disk } from 'testing/fakeFileSystem';
import { flush, renderApp, tap } from 'testing/renderApp';
import { TestDevice } from 'testing/testDevice';

// No browser has these screens, since only Android keeps the grant of a folder.

const device = new TestDevice();
device.folders = backupFolders;

async function launch() {
  const stores = createAppStores(device.services());
  await stores.start();
  await renderApp(stores);
  await act(() => jest.advanceTimersByTimeAsync(QUIET_MS * 2));
}

test('a folder is chosen in Settings, and a lost grant is mended from Home', async () => {
  jest.useFakeTimers();
  await launch();
  await tap('Settings');
  expect(screen.getByText(/outlives an uninstall, but not a lost phone/)).toBeOnTheScreen();
  await tap('Choose a folder');
  expect(screen.queryByText(/^Folder: /)).toBeNull();

  disk.pickedFolder = 'content://storage/tree/primary:Backups';
  await tap('Choose a folder');
  await flush();
  expect(screen.getByText('Folder: Backups')).toBeOnTheScreen();
  await tap('Export to a folder');
  expect(disk.files.size).toBe(2);

  disk.grants.clear();
  screen.unmount();
  await launch();
  await tap(/^Daily backup has stopped, The app can no longer reach the backup folder/);
  await flush();
  expect(screen.queryByText('Daily backup has stopped')).toBeNull();
  expect(disk.files.size).toBe(3);

  await tap('Settings', 'Stop daily backups');
  expect([screen.queryByText(/^Folder: /), disk.files.size]).toEqual([null, 3]);
});

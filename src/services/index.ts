import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { Services } from '@/stores/services';

import { backupFiles } from './backupFiles';
import { deviceStorage } from './deviceStorage';
import { outlets } from './outlets';

export function deviceServices(): Services {
  return {
    storage: deviceStorage(),
    files: backupFiles,
    outlets,
    now: () => new Date(),
    newId: randomUUID,
    // Opens the dialler with the number filled in, which needs no permission.
    dial: (phone) => Linking.openURL(`tel:${phone}`),
  };
}

import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { deviceServices } from '@/services';
import { createAppStores } from '@/stores/appStores';

import { App, FONTS } from './app/App';

void preventAutoHideAsync();

// The records and the fonts load together, ahead of the first draw. `App` deals with a failed font.
loadAsync(FONTS).catch(() => undefined);
const stores = createAppStores(deviceServices());
void stores.start();

registerRootComponent(() => createElement(App, { stores }));

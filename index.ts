import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { deviceServices } from '@/services';
import { createAppStores } from '@/stores/appStores';

import { App } from './app/App';

void preventAutoHideAsync();

// The records load while the fonts do.
const stores = createAppStores(deviceServices());
void stores.start();

registerRootComponent(() => createElement(App, { stores }));

import { registerRootComponent } from 'expo';

import { createApp } from './app/create-app';
import { createAppUpdates } from './src/adapters/app-updates';
import { createDeviceAdapters } from './src/adapters/device-adapters';

registerRootComponent(createApp({ ...createDeviceAdapters(), appUpdates: createAppUpdates() }));

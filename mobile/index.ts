import { registerRootComponent } from 'expo';

import { createApp } from './app/create-app';
import { createDeviceAdapters } from './src/adapters/device-adapters';

registerRootComponent(createApp(createDeviceAdapters()));

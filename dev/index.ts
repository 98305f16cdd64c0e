import { createApp } from '@blinkbench/mobile/app/create-app';
import { createDeviceAdapters } from '@blinkbench/mobile/src/adapters/device-adapters';
import { registerRootComponent } from 'expo';

registerRootComponent(createApp(createDeviceAdapters()));

import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Linking,
  Modal,
  PermissionsAndroid,
  Platform,
  type AppStateStatus,
} from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { createApp } from '../../app/create-app';
import { createDeviceAdapters } from '../../src/adapters/device-adapters';
import '../render';
import { radio } from './ble-module';
import { advanceTime, dispatchEvents, invalidateLayout, waitUntil } from './clock';
import { installViewMeasurement } from './layout';
import { WINDOW_SIZE } from './view-tree';
import { initializeYoga } from './yoga';

const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const TRANSITION_MS = 400;

/** Runs Tailwind as NativeWind's Metro plugin does. */
function compileStylesheet() {
  const inputPath = `${dirname(require.resolve('../../tailwind.config'))}/global.css`;
  return execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', inputPath], {
    cwd: dirname(inputPath),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Gives each test of the calling file a phone, and fails it on any console warning. */
export function setUpPhone() {
  let stylesheet: string;
  const warnings: string[] = [];

  beforeAll(async () => {
    stylesheet = compileStylesheet();
    setupAllComponents();
    await initializeYoga();
    installViewMeasurement();
    const metrics = { ...WINDOW_SIZE, scale: 3, fontScale: 1 };
    Dimensions.set({ window: metrics, screen: metrics });
    Object.assign(initialWindowMetrics, { frame: { x: 0, y: 0, ...WINDOW_SIZE }, insets: SAFE_AREA_INSETS });
    jest
      .mocked(AppState.addEventListener)
      .mockImplementation((type, listener) => DeviceEventEmitter.addListener(`appState.${type}`, listener));
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => radio.isPermitted);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    jest.mocked(Linking.openSettings).mockResolvedValue();
    for (const level of ['warn', 'error'] as const) {
      jest.spyOn(console, level).mockImplementation((...values) => warnings.push(format(...values)));
    }
  });

  beforeEach(() => {
    jest.clearAllMocks();
    registerCSS(stylesheet, { inlineRem: 16 });
    Object.assign(radio, { isPermitted: true, receivedText: '' });
    AppState.currentState = 'active';
  });

  afterEach(() => {
    DeviceEventEmitter.emit('keyboardDidHide');
    expect(warnings.splice(0)).toEqual([]);
  });
}

/** Starts the app as its entry point does, on what is in storage. */
export async function launchApp() {
  const App = createApp(createDeviceAdapters());
  render(
    <Profiler id="app" onRender={invalidateLayout}>
      <App />
    </Profiler>,
  );
  await advanceTime(TRANSITION_MS);
  await waitUntil(() => screen.getAllByRole('heading'));
}

/** Ends the app with no notice: whatever it writes while it unmounts is lost. */
export async function killApp() {
  const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await screen.unmountAsync();
  await jest.runOnlyPendingTimersAsync();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedValues);
}

export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  return dispatchEvents(() => DeviceEventEmitter.emit('appState.change', appState));
}

export async function setKeyboardHeight(height: number) {
  const endCoordinates = { screenX: 0, screenY: WINDOW_SIZE.height - height, width: WINDOW_SIZE.width, height };
  for (const phase of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    await dispatchEvents(() =>
      DeviceEventEmitter.emit(`keyboard${phase}${height ? 'Show' : 'Hide'}`, { endCoordinates }),
    );
  }
  await advanceTime(TRANSITION_MS);
}

/** A modal is a dialog on Android, and receives the key in place of BackHandler. */
export async function pressBackButton() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await dispatchEvents(() => (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
  await advanceTime(TRANSITION_MS);
}

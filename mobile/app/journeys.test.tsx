import { createCircuitLink } from '@blinkbench/contracts/links';
import { LED_CIRCUIT } from '@blinkbench/contracts/testing';
import { getDistance } from '@blinkbench/engine/circuit';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { getItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Linking, Platform } from 'react-native';

import { loadBundledLessons } from '../src/services/content/bundled-content';
import { getRecord } from '../src/services/records.service';
import { CREDENTIALS, installBackend } from '../testing/backend';
import * as phone from '../testing/phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { addBlock, addParts, addWires, getFrame, getPart, getView, tapButtons, tapControl, waitUntil } = phone;

phone.setUpPhone();

const isEnabled = (name: string | RegExp) => !getView(name, 'button').props.accessibilityState.disabled;
const findText = (text: string | RegExp, timeoutMs?: number) => waitUntil(() => getView(text), timeoutMs);
const typeText = (label: string, text: string) => fireEventAsync.changeText(screen.getByLabelText(label), text);

async function openTabAsGuest(name: string) {
  await phone.launchApp();
  await tapButtons('Continue as guest');
  await tapControl(name, 'tab');
}

async function restartApp(tabName: string) {
  await phone.killApp();
  await phone.launchApp();
  await tapControl(tabName, 'tab');
}

async function buildBlink() {
  await tapButtons('Add loop', 'Add block to loop');
  for (let index = 0; index < 2; index++) {
    await addBlock('Pins', 'digitalWrite');
    await addBlock('Control', 'wait 500 ms');
  }
  await tapButtons('Close');
}

it('checks 1 to 3: a guest wires Blink, saves it, reopens it after a kill, and runs it', async () => {
  const listPaths = () =>
    screen
      .getByLabelText('Circuit')
      .findAllByType('RNSVGPath')
      .map(({ props }) => props.d);
  await openTabAsGuest('Build');
  expect(screen.getByText('No circuits yet')).toHaveStyle({ fontFamily: 'BeVietnamPro_800ExtraBold' });
  await tapButtons('New circuit');
  await addParts('uno', 'led', 'resistor');
  await addWires('uno:13-resistor:1', 'resistor:2-led:anode', 'led:cathode-uno:GND1');
  await tapButtons('Save');
  const savedPaths = listPaths();
  await restartApp('Build');
  await tapButtons('Open Circuit 1');
  expect(listPaths()).toEqual(savedPaths);

  await tapButtons('Code');
  await buildBlink();
  await phone.tapPoint(await phone.findControlPoint('Run'), 300);
  for (const [index, state] of ['on', 'off', 'on', 'off'].entries()) {
    expect(screen.getByLabelText(`Red LED, ${state}`)).toBeOnTheScreen();
    const waitBlocks = screen.getAllByLabelText('wait 500 ms').filter(({ props }) => props.role === 'group');
    expect(waitBlocks[index % 2]).toHaveTextContent(/Now/);
    await phone.advanceTime(500);
  }
});

it('checks 4 to 6: a missing resistor and a runaway loop are explained, and a sensor follows its slider', async () => {
  await openTabAsGuest('Build');
  await tapButtons('New circuit');
  await addParts('uno', 'led');
  await addWires('uno:13-led:anode', 'led:cathode-uno:GND1');
  await tapButtons('Run');
  await findText(/would burn out/);
  expect(isEnabled('Stop')).toBe(false);

  await tapButtons(/Add a 220\sΩ resistor/, 'Code', 'Add loop', 'Add block to loop');
  await addBlock('Pins', 'digitalWrite');
  await tapButtons('Run');
  expect(isEnabled('Stop')).toBe(true);
  await findText('Your loop never pauses', 5500);
  expect(isEnabled('Stop')).toBe(false);
  await tapButtons('Add a wait');

  await addParts('lightSensor');
  await addWires('lightSensor:vcc-uno:5V', 'lightSensor:gnd-uno:GND2', 'lightSensor:out-uno:A0');
  await tapButtons('Code', 'Add block to loop');
  await addBlock('Serial', 'Serial print');
  await addBlock('Pins', 'analogRead');
  await tapButtons('Run');
  await findText(/^512$/m);
  await fireEventAsync(screen.getByRole('adjustable', { name: /Light/ }).findByType('RNCSlider'), 'valueChange', 100);
  await waitUntil(() => expect(screen.getByLabelText('Serial monitor')).toHaveTextContent(/1023$/));
});

it('check 7: a linked lesson takes one step for a double tap, enables Next at each goal, and ends as done', async () => {
  const lesson = Object.values((await loadBundledLessons()).en).find(({ title }) => title === 'Make it blink');
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`blinkbench://lessons/${lesson.id}`);
  await phone.launchApp();
  await tapButtons('Continue as guest');
  for (const [index, step] of lesson.steps.entries()) {
    await findText(new RegExp(`Step ${index + 1} of`));
    if (step.type !== 'info') expect(isEnabled(/^(Next|Finish)$/)).toBe(false);
    if (step.type === 'quiz') await tapControl(step.options.find(({ isCorrect }) => isCorrect).text, 'radio');
    else if (step.id === 'wire-pin-13') await phone.tapPins('uno:13', 'breadboard:j13');
    else if (step.id === 'blink') await buildBlink();
    else if (step.type !== 'info') {
      await tapButtons(...Array(3).fill('Check my work'), 'Hint', 'Show a solution', 'Use this solution');
    }
    await waitUntil(() => expect(isEnabled(/^(Next|Finish)$/)).toBe(true));
    await phone.doubleTapButton(/^(Next|Finish)$/);
  }
  await findText(lesson.outcome);
  expect(getRecord('progress', lesson.id).status).toBe('done');
});

it('check 9: a C exercise is typed above the keyboard, fails "hello" with the difference, and passes "Hello"', async () => {
  const createSource = (word: string) => `#include <stdio.h>\nint main(void) { printf("${word}"); }`;
  await openTabAsGuest('Learn');
  await tapButtons(/^Say hello, Level/, 'Next', 'Write the code');
  await phone.setKeyboardHeight(336);
  const keyboardTop = phone.WINDOW_SIZE.height - 336;
  const toolbar = getFrame(getView('Symbols'));
  expect(toolbar.y + toolbar.height).toBeLessThanOrEqual(keyboardTop);
  expect(toolbar.y + toolbar.height).toBeGreaterThan(keyboardTop - 16);
  await typeText('Code editor', createSource('hello'));
  expect((await phone.getTouchPoint(getView('Code editor'))).y).toBeLessThan(toolbar.y);
  await phone.setKeyboardHeight(0);

  await tapButtons('Check');
  await findText('Failed');
  expect(within(screen.getByLabelText('Your output')).getByText('h')).toHaveStyle({ textDecorationLine: 'underline' });
  await typeText('Code editor', createSource('Hello'));
  await tapButtons('Check');
  await findText('Passed');
});

it('check 10: Bluetooth is first used by Control, where a refusal offers Settings and starts no scan', async () => {
  phone.radio.isPermitted = false;
  await openTabAsGuest('Play');
  expect(phone.bleModule.createClient).not.toHaveBeenCalled();
  await tapControl('Control', 'tab');
  await findText('Bluetooth needs your OK');
  await tapButtons('Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(phone.bleModule.startDeviceScan).not.toHaveBeenCalled();

  phone.radio.isPermitted = true;
  await phone.setAppState('active');
  await findText('HM-10');
  await phone.setAppState('background');
  expect(phone.bleModule.stopDeviceScan).toHaveBeenCalledTimes(1);
});

it('check 11: Up sends F, and a button that is held when the app leaves the foreground is released', async () => {
  await openTabAsGuest('Control');
  await tapButtons('Connect to HM-10', 'Up');
  expect(phone.radio.receivedText).toBe('F\n');
  await phone.dispatchEvents(() => ['O', 'K\r\n'].forEach(phone.emitNotification));
  await waitUntil(() => expect(screen.getByLabelText('Log')).toHaveTextContent(/F.*OK/));

  await tapButtons('Layout: Standard');
  await tapControl('Car', 'radio');
  await phone.Touch.start(await phone.findControlPoint('Up'));
  await phone.advanceTime(500);
  expect(phone.radio.receivedText).toBe('F\nF\n');
  await phone.setAppState('background');
  expect(phone.radio.receivedText).toBe('F\nF\nS\n');
});

it('zooms about a pinch, wires a pin where it is then drawn, drags a block, and keeps the draft after a kill', async () => {
  await openTabAsGuest('Build');
  await tapButtons('Open example Blink');
  const [pin, board] = [phone.getPinPoint('uno:7'), getFrame(getPart('uno'))];
  const getFingers = (radius: number) => [-radius, radius].map((offset) => ({ x: pin.x + offset, y: pin.y }));
  const pinch = await phone.Touch.start(...getFingers(30));
  await pinch.moveTo(...getFingers(60));
  await pinch.release();
  await phone.advanceTime(2500);
  expect(getFrame(getPart('uno')).width).toBeCloseTo(2 * board.width);
  expect(getDistance(phone.getPinPoint('uno:7'), pin)).toBeLessThan(1);
  await phone.tapPins('uno:4');
  await findText('Wire from pin 4');

  await tapButtons('Code');
  const destination = await phone.findControlPoint('digitalWrite 13 HIGH');
  const { x, y } = await phone.findControlPoint('digitalWrite 13 LOW');
  await phone.dragPoint({ x, y }, { x, y: destination.y - 20 }, 400);
  await restartApp('Build');
  await tapButtons('Continue', 'Code');
  await tapControl('C view', 'tab');
  expect(screen.getByLabelText('C code')).toHaveTextContent(/LOW.*HIGH.*delay.*delay/);
});

it('duplicates once for a double tap, shares a circuit, and imports it from the picker', async () => {
  await openTabAsGuest('Build');
  await tapButtons('Open example Blink', 'Save', 'Back', 'More actions for Blink');
  await phone.doubleTapButton('Duplicate');
  await findText('Saved circuits · 2');
  await tapButtons('More actions for Blink', 'Share', 'Circuit file', 'Close');
  const [[uri, { dialogTitle: name }]] = jest.mocked(shareAsync).mock.calls;
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ assets: [{ name, uri }] });
  await tapButtons('Import a circuit or sketch');
  await findText(/^220\sΩ resistor/);

  await tapButtons('Code');
  await tapControl('C view', 'tab');
  await phone.doubleTapButton('Edit as C');
  expect(screen.getByLabelText('Code editor')).toHaveDisplayValue(/digitalWrite\(13, HIGH\);/);
});

it("uploads the guest's circuit at sign-in, and keeps the token in secure storage across a kill", async () => {
  const { tokenKey, listCircuits } = await installBackend();
  await openTabAsGuest('Build');
  await tapButtons('Open example Blink', 'Save', 'Back');
  await tapControl('Profile', 'tab');
  await tapButtons('Sign in');
  await typeText('E-mail', CREDENTIALS.email);
  await typeText('Password', CREDENTIALS.password);
  await tapButtons('Sign in');
  await waitUntil(async () => expect(await listCircuits()).toMatchObject([{ title: 'Blink' }]));
  const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedValues)).not.toContain(await getItemAsync(tokenKey));
  await restartApp('Profile');
  await findText('Sync status: Synced');
});

it('opens a circuit link before Welcome, and shares the saved copy', async () => {
  const link = createCircuitLink('https://blinkbench.example.com', { ...LED_CIRCUIT, note: 'Make it faster' });
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(link);
  await phone.launchApp();
  await findText('Make it faster');
  await tapButtons('Save a copy', 'Share');
  await findText('Enlarge the QR code');
});

it('keeps the language and theme after a kill', async () => {
  await phone.launchApp();
  await tapButtons('Use the dark theme', 'English');
  await tapControl('Español', 'radio');
  await phone.killApp();
  await phone.launchApp();
  await tapButtons('Usar el tema claro', 'Español');
  await tapControl('English', 'radio');
  await findText('Use the dark theme');
});

if (Platform.OS === 'android') {
  it('closes one view for each press of the back button, and then leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    await openTabAsGuest('Build');
    for (const [label, ...openerNames] of [
      ['Name', 'Open example Blink', 'Rename Blink'],
      ['Add a block', 'Code', 'Add block to loop'],
      ['Block program'],
      ['Circuit'],
      ['Open example Blink'],
    ]) {
      await tapButtons(...openerNames);
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
      await phone.pressBackButton();
      expect(screen.queryByLabelText(label)).not.toBeOnTheScreen();
    }
    expect(exitApp).not.toHaveBeenCalled();
    await phone.pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}

import { LED_CIRCUIT } from '@blinkbench/contracts/testing';
import { pressControl, renderApp } from '@blinkbench/mobile/testing/render';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

async function openBuildTab() {
  await renderApp();
  await pressControl('Continue as guest');
  await pressControl('Build', 'tab');
}

async function submitName(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressControl('Done');
}

it('saves an example, and then renames, duplicates, deletes and restores it', async () => {
  await openBuildTab();
  expect(screen.getByText('No circuits yet')).toBeOnTheScreen();
  await pressControl('Open example Blink');
  await pressControl('Save');
  await screen.findByText('Saved');
  await pressControl('Back');

  await pressControl('More actions for Blink');
  await pressControl('Rename');
  await submitName('   ');
  expect(screen.getByText('Type a name of 1 to 60 characters.')).toBeOnTheScreen();
  await submitName(' Beacon ');

  await pressControl('More actions for Beacon');
  await pressControl('Duplicate');
  await pressControl('More actions for Beacon (copy)');
  await pressControl('Delete');
  await screen.findByText('Saved circuits · 1');
  await pressControl('Undo');
  expect(await screen.findByText('Saved circuits · 2')).toBeOnTheScreen();
});

it('shows a failed save, asks before leaving, and recovers on retry', async () => {
  await openBuildTab();
  await pressControl('Open example Blink');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await pressControl('Save');
  await screen.findByText('Your changes are not saved');
  await pressControl('Back');
  await pressControl('Stay');
  await pressControl('Try again');
  await screen.findByText('Saved');
  expect(screen.queryByText('Your changes are not saved')).toBeNull();
});

it('reports and keeps a draft that is valid JSON but not a circuit', async () => {
  const key = 'blinkbench/users/guest/documents/circuit-drafts/damaged';
  const text = JSON.stringify({ formatVersion: 1, value: { content: null } });
  await AsyncStorage.setItem(key, text);
  await openBuildTab();
  expect(await screen.findByText(/1 saved item can't be opened/)).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(key)).toBe(text);
});

it('keeps a deleted circuit for 30 days', async () => {
  const getKey = (ageDays: number) => `blinkbench/users/guest/documents/deleted-circuits/${ageDays}`;
  for (const ageDays of [29, 30]) {
    const value = { circuitId: 'a', deletedAt: new Date(Date.now() - ageDays * 86_400_000), saved: LED_CIRCUIT };
    await AsyncStorage.setItem(getKey(ageDays), JSON.stringify({ formatVersion: 1, value }));
  }
  await openBuildTab();
  await pressControl(/Recently deleted/);
  expect(screen.getAllByText(/ left$/)).toEqual([screen.getByText('Circuit · 1 day left')]);
  expect(await AsyncStorage.getItem(getKey(30))).toBeNull();
});

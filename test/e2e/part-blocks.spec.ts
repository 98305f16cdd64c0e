import { buildSchematic } from '../../packages/engine/src/circuit/testing/build-schematic';
import { BlockEditorPage } from './pages/block-editor.page';
import { WorkbenchPage } from './pages/workbench.page';
import { SMALL_PHONE_DEVICE } from './support/devices';
import { expect, test } from './support/fixtures';
import { GUEST_DEVICE, openSeededCircuit } from './support/guest-device';

test.use({ ...SMALL_PHONE_DEVICE, ...GUEST_DEVICE });

test('draws a picture and picks a colour, with the pins from the wiring', async ({ page, pointer }) => {
  const [workbench, editor] = [new WorkbenchPage(page, pointer), new BlockEditorPage(page, pointer)];
  const schematic = buildSchematic(
    { matrix: 'ledMatrix', ring: 'pixelStrip' },
    'uno:5V-matrix:vcc uno:GND1-matrix:gnd uno:4-matrix:din uno:5-matrix:clk uno:6-matrix:cs matrix:vcc-ring:vcc uno:GND2-ring:gnd uno:9-ring:din',
  );
  await openSeededCircuit(page, { ...schematic, program: { blocks: null, generatedC: '' } }, '/code');
  await editor.addRoot('loop');
  await editor.openPalette();
  await editor.addBlock('Displays', 'show heart');
  await editor.addBlock('Lights', 'fill pixels');
  await editor.closePalette();
  await editor.openSlot('show heart on matrix', 'Picture');
  await workbench.tapButton('blank');
  await pointer.tap(page.getByRole('checkbox', { name: 'x 1, y 0' }));
  await workbench.tapButton('Done');
  await editor.openSlot('fill pixels with red', 'Colour');
  await editor.pickOption('cyan');

  await workbench.selectTab('C view');
  for (const code of ['LedControl matrix(4, 5, 6, 1);', '0b01000000', 'Adafruit_NeoPixel ring(8, 9);']) {
    await expect(editor.code).toContainText(code);
  }
  await workbench.selectTab('Blocks');
  await expect(editor.getBlock('fill pixels with cyan')).toBeVisible();
});

test('says that the RFID reader has no blocks, and names its cards in a run', async ({ page, pointer }) => {
  const [workbench, editor] = [new WorkbenchPage(page, pointer), new BlockEditorPage(page, pointer)];
  const schematic = buildSchematic(
    { rfid: 'rfidReader' },
    'uno:3V3-rfid:vcc uno:GND1-rfid:gnd uno:10-rfid:ss uno:11-rfid:mosi uno:12-rfid:miso uno:13-rfid:sck',
  );
  await openSeededCircuit(page, { ...schematic, program: { blocks: null, generatedC: '' } }, '/code');
  await editor.addRoot('loop');
  await editor.openPalette();
  await expect(page.getByText('There are no blocks for the RFID reader.')).toBeVisible();
  await editor.closePalette();
  await workbench.tapButton('Run');
  await expect(workbench.getButton('Card 2')).toHaveText('Card 2');
});

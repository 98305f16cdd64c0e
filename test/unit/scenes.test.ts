import { goalTestSchema } from '@blinkbench/contracts/content';
import { parseCircuitFile, serializeCircuitFile } from '@blinkbench/contracts/records';
import { assignRole, bindRoles, listMissingRoles } from '@blinkbench/engine/scenes';
import { prepareSimulation } from '@blinkbench/engine/simulation';
import { describe, expect, it } from 'vitest';
import { buildCircuit, circuitSourceSchema, createEmptyCircuit } from '../../packages/cli/src/content/circuit-source';
import { listFailures } from '../../packages/cli/src/content/circuit-verification';
import { FieldLocation } from '../../packages/cli/src/content/content-error';
import { ContentReader } from '../../packages/cli/src/content/content-reader';
import { buildSchematic } from '../../packages/engine/src/circuit/testing';

const CONTEXT = { reader: new ContentReader(['content']), locale: 'en' };

const createCircuit = (source) =>
  buildCircuit(circuitSourceSchema.parse(source), createEmptyCircuit('Title'), new FieldLocation('test'), CONTEXT);
const parseTest = (test) => goalTestSchema.parse({ type: 'behavior', title: 'Title', ...test });

const THERMOSTAT = {
  from: 'example-fan',
  parts: { sensor: { type: 'temperatureSensor', at: [200, 300] } },
  wires: ['uno:5V sensor:vcc', 'uno:GND2 sensor:gnd', 'uno:A0 sensor:out'],
};

describe('a goal in a scene', () => {
  it.each([
    {
      source: { from: 'rover-with-sensors' },
      blocks:
        'setup:\n  digitalWrite(3, LOW)\n  digitalWrite(8, LOW)\n  digitalWrite(4, HIGH)\n  digitalWrite(7, HIGH)\n  analogWrite(5, 255)\n  analogWrite(6, 255)\n  waitUntil(distance(12, 11) < 12)\n  analogWrite(5, 0)\n  analogWrite(6, 0)',
      test: {
        arena: 'runway',
        expect: [
          { of: 'rover', measure: 'isTouching', stays: 'off', toMs: 8000 },
          { of: 'rover', measure: 'isParked', becomes: 'on', toMs: 8000 },
        ],
      },
      mistake: ['< 12', '< 1'],
      failure: 'The rover should stay clear of walls and obstacles for 8 s, but it was touching something at 4.54 s.',
    },
    {
      source: { from: 'barrier-gate' },
      blocks: 'loop:\n  servoWrite(9, 0)\n  waitUntil(distance(3, 2) < 20)\n  servoWrite(9, 90)\n  wait(3000)',
      test: {
        inputs: [{ atMs: 1000, scene: 'gate', input: 'carCm', value: -200 }],
        expect: [
          { of: 'gate', measure: 'isCarInside', becomes: 'on', fromMs: 1000, toMs: 5000 },
          { of: 'gate', measure: 'isArmOnCar', stays: 'off', toMs: 5000 },
        ],
      },
      mistake: ['9, 90', '9, 45'],
      failure: 'When the car tries to drive in, the car should be past the gate within 4 s, but it stayed outside.',
    },
    {
      source: { from: 'traffic-light' },
      blocks:
        'loop:\n  digitalWrite(13, HIGH)\n  wait(4000)\n  digitalWrite(13, LOW)\n  digitalWrite(5, HIGH)\n  wait(3000)\n  digitalWrite(5, LOW)',
      test: {
        expect: [
          { of: 'crossing', measure: 'isPedestrianInDanger', stays: 'off', toMs: 14_000 },
          { of: 'crossing', measure: 'pedestrianCount', becomes: 2, toMs: 14_000 },
          { of: 'crossing', measure: 'carCount', stays: 0, toMs: 4000 },
          { of: 'crossing', measure: 'carCount', becomes: 2, toMs: 14_000 },
        ],
      },
      mistake: ['4000', '1000'],
      failure: 'The crossing should stay safe for 14 s, but it was green for cars with the child on it at 1.02 s.',
    },
    {
      source: { from: 'night-light' },
      blocks: 'loop:\n  digitalWrite(9, analogRead(A0) < 300)\n  wait(100)',
      test: {
        inputs: [{ atMs: 1000, scene: 'bedroom', input: 'daylightPercent', value: 25 }],
        expect: [
          { of: 'bedroom', measure: 'isLampOn', stays: 'off', toMs: 1000 },
          { of: 'bedroom', measure: 'isLampOn', stays: 'on', fromMs: 1500, toMs: 3000 },
        ],
      },
      mistake: ['300', '200'],
      failure: 'When the daylight is at 25%, the lamp should stay on, but it stayed off.',
    },
    {
      source: { from: 'example-motion-light' },
      blocks: 'loop:\n  digitalWrite(13, digitalRead(2))\n  wait(50)',
      test: {
        inputs: [{ atMs: 1000, scene: 'bedroom', input: 'catCm', value: 200 }],
        expect: [
          { of: 'bedroom', measure: 'isLampOn', becomes: 'on', fromMs: 1000, toMs: 2000 },
          { of: 'bedroom', measure: 'isLampOn', stays: 'off', fromMs: 4200, toMs: 5000 },
        ],
      },
      mistake: ['digitalRead(2)', 'LOW'],
      failure: 'When the cat walks, the lamp should be on within 1 s, but it stayed off.',
    },
    {
      source: THERMOSTAT,
      blocks: 'loop:\n  digitalWrite(9, temperature(A0) > 28)\n  wait(200)',
      test: {
        expect: [
          { of: 'greenhouse', measure: 'isPlantHealthy', stays: 'on', toMs: 20_000 },
          { of: 'greenhouse', measure: 'temperatureC', stays: [27, 30], fromMs: 5000, toMs: 20_000 },
        ],
      },
      mistake: ['28', '56'],
      // 35 °C is reached after 10 × ln(14 / 3) = 15.4 s, and wilting takes 2.5 s.
      failure: 'The plant should stay healthy for 20 s, but it was wilted at 17.9 s.',
    },
    {
      source: { ...THERMOSTAT, parts: { sensor: { type: 'soilMoistureSensor', at: [200, 300] } } },
      blocks: 'loop:\n  digitalWrite(9, analogRead(A0) < 352)\n  wait(200)',
      test: {
        inputs: [{ atMs: 0, scene: 'greenhouse', input: 'soilPercent', value: 10 }],
        expect: [{ of: 'greenhouse', measure: 'soilPercent', stays: 40, fromMs: 4000, toMs: 10_000 }],
      },
      mistake: ['<', '>'],
      failure: 'the soil moisture should be at 40% within 4 s, but it ended up at 2%.',
    },
  ])('passes a right program, and reports: $failure', ({ source, blocks, test, mistake, failure }) => {
    const gradeBlocks = (notation) => listFailures([parseTest(test)], createCircuit({ ...source, blocks: notation }));
    expect(gradeBlocks(blocks)).toEqual([]);
    expect(gradeBlocks(blocks.replace(...mistake))[0]).toContain(failure);
  });

  it.each([
    [{ expect: [{ of: 'gate', measure: 'isOpen', stays: 'on', toMs: 1 }] }, /isCarInside, isCarWaiting/],
    [{ arena: 'maze', expect: [{ of: 'gate', stays: 'on', toMs: 1 }] }, /at most one scene/],
    [
      {
        inputs: [{ atMs: 0, scene: 'gate', input: 'carCm', value: 900 }],
        expect: [{ of: 'gate', stays: 'on', toMs: 1 }],
      },
      /-200 to 400/,
    ],
  ])('is refused as %j', (test, message) => {
    expect(() => parseTest(test)).toThrow(message);
  });
});

describe('the roles of a scene', () => {
  const listPartIds = (setup, parts) =>
    Object.fromEntries([...bindRoles(setup, buildSchematic(parts))].map(([role, { id }]) => [role, id]));

  it('bind LEDs by colour', () => {
    const parts = {
      a: ['led', { color: 'green' }],
      b: ['led', { color: 'blue' }],
      c: 'led',
      d: ['led', { color: 'green' }],
    };
    expect(listPartIds({ type: 'crossing' }, parts)).toEqual({ carRed: 'c', carGreen: 'a', walkGreen: 'd' });
  });

  it.each([
    ['crossing', 'led', 'pedRed', 'walkRed'],
    ['rover', 'dcMotor', 'Rueda derecha', 'rightMotor'],
    ['greenhouse', 'dcMotor', 'Water pump', 'pump'],
  ])('bind in the %s the first %s, labelled %s, as %s', (type, partType, label, role) => {
    const { components } = buildSchematic({ a: partType, b: partType });
    const labelled = components.map((part) => (part.id === 'a' ? { ...part, label } : part));
    expect(bindRoles({ type }, { components: labelled }).get(role).id).toBe('a');
  });

  it('bind a relay only where it switches no motor', () => {
    expect(listPartIds({ type: 'greenhouse' }, { k: 'relayModule' })).toEqual({ fan: 'k' });
    expect(listPartIds({ type: 'greenhouse' }, { k: 'relayModule', m: 'dcMotor' })).toEqual({ fan: 'm' });
  });

  it('keep a choice, and replace one whose part is gone', () => {
    const setup = { type: 'rover', roles: { leftMotor: 'm2', rightMotor: 'gone', bumper: null } };
    expect(listPartIds(setup, { m1: 'dcMotor', m2: 'dcMotor', x: 'pushButton' })).toEqual({
      leftMotor: 'm2',
      rightMotor: 'm1',
    });
  });

  it('swap when one takes the part of another', () => {
    const setup = { type: 'rover' };
    const binding = bindRoles(setup, buildSchematic({ m1: 'dcMotor', m2: 'dcMotor' }));
    expect(assignRole(setup, binding, 'leftMotor', binding.get('rightMotor')).roles).toEqual({
      leftMotor: 'm2',
      rightMotor: 'm1',
    });
  });

  it('report what is missing', () => {
    const setup = { type: 'rover' };
    expect(listMissingRoles(setup, bindRoles(setup, buildSchematic({ m: 'dcMotor' })))).toEqual(['rightMotor']);
  });
});

describe('the scene of a circuit', () => {
  it('takes over a value that is set on its sensor', () => {
    const simulation = prepareSimulation(createCircuit({ from: 'example-light-and-heat' })).start({
      scene: { type: 'bedroom' },
    });
    const [componentId] = Object.entries(simulation.getFrame().parts).find(([, state]) => 'lux' in state);
    simulation.setInput({ componentId, value: 10 });
    simulation.advanceTo(100);
    expect(simulation.getFrame()).toMatchObject({
      scene: { daylightPercent: 50 },
      parts: { [componentId]: { lux: 10 } },
    });
  });

  it('holds a set temperature that nothing controls, until the sun changes', () => {
    const simulation = prepareSimulation(createCircuit({ from: 'heat-alarm' })).start({
      scene: { type: 'greenhouse' },
    });
    simulation.setInput({ componentId: 'sensor', value: 58 });
    simulation.advanceTo(5000);
    expect(simulation.getFrame().parts.sensor.temperatureC).toBe(58);
    simulation.setInput({ sceneInput: 'sunPercent', value: 0 });
    simulation.advanceTo(15_000);
    // One time constant towards the outside temperature.
    expect(simulation.getFrame().scene.temperatureC).toBeCloseTo(18 + 40 / Math.E);
  });

  it('is kept in a circuit file', () => {
    const scene = { type: 'rover', arena: 'hall', roles: { bumper: null, leftMotor: 'right' }, inputs: { crateX: 40 } };
    expect(parseCircuitFile(serializeCircuitFile(createCircuit({ from: 'rover', scene }))).circuit.scene).toEqual(
      scene,
    );
  });
});

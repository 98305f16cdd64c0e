import { getResistanceOhms, type PartType } from '../../../parts';
import { clampInteger } from '../../generator/arithmetic';
import { BOOLEAN_RANGE, createVolatile, type ValueRange } from '../../generator/expression';
import { getTextSlot } from '../../tree';
import { defineNumberSlot, defineOptionSlot, type CategoryDefinitions } from '../block-definition';
import {
  definePartStatement,
  definePartValue,
  formatPins,
  requireBoardPin,
  requirePin,
  type PartContext,
} from './part-block';

const PERCENT_RANGE: ValueRange = { min: 0, max: 100 };
const LEAD_NAMES = ['2', '1'];

/** The pins that can carry a sensor's level, and its highest reading. */
const LEVEL_SENSORS: Partial<Record<PartType, { pinNames: string[]; maxReading: number }>> = {
  soilMoistureSensor: { pinNames: ['out'], maxReading: 880 },
  gasSensor: { pinNames: ['analogOut'], maxReading: 1023 },
};

/** The reading rises with the sensor's conductance, on either side of a divider. */
function formatAnalogRead(context: PartContext, pinNames: string[]): string {
  const {
    writer: { parts },
    part,
  } = context;
  const reading = `analogRead(${requireBoardPin(context, '', parts.getAnalogPinName(part, ...pinNames))})`;
  return parts.findRail(part, ...pinNames) === 'ground' ? `1023 - ${reading}` : reading;
}

function formatThermistorRead(context: PartContext): string {
  const { writer, part } = context;
  const sensedLead = LEAD_NAMES.find((name) => writer.parts.findBoardPin(part, name)) ?? LEAD_NAMES[0];
  const resistor = writer.parts.listPeers(part, sensedLead).find(({ component }) => component.type === 'resistor');
  const fixedOhms = resistor ? getResistanceOhms(resistor.component) : 10_000;
  return `${writer.requireHelper('convertToCelsius')}(${formatAnalogRead(context, LEAD_NAMES)}, ${fixedOhms})`;
}

function requireHumiditySensor(context: PartContext): string {
  return context.writer.requireDeclaration(context.part, '', (name) => ({
    header: 'DHT.h',
    globals: [`DHT ${name}(${formatPins(context, ['data'])}, ${context.part.props.model ?? 'DHT22'});`],
    setup: [`${name}.begin();`],
  }));
}

function requireClock({ writer, part }: PartContext): string {
  return writer.requireDeclaration(part, '', (name) => ({
    header: 'RTClib.h',
    globals: [`RTC_DS1307 ${name};`],
    setup: [`${name}.begin();`],
  }));
}

export type SensorBlockType =
  'airTemperature' | 'humidity' | 'sensorLevel' | 'motionSeen' | `clock${'Read' | 'Text' | 'Set'}`;

export const SENSOR_BLOCKS: CategoryDefinitions<SensorBlockType> = {
  airTemperature: definePartValue(['humiditySensor', 'thermistor'], 'number', {}, (context) =>
    createVolatile(
      context.part.type === 'thermistor'
        ? formatThermistorRead(context)
        : `${requireHumiditySensor(context)}.readTemperature()`,
      'float',
    ),
  ),
  humidity: definePartValue(['humiditySensor'], 'number', {}, (context) =>
    createVolatile(`${requireHumiditySensor(context)}.readHumidity()`, 'float', PERCENT_RANGE),
  ),
  sensorLevel: definePartValue(['photoresistor', 'soilMoistureSensor', 'gasSensor'], 'number', {}, (context) => {
    const { pinNames, maxReading } = LEVEL_SENSORS[context.part.type] ?? { pinNames: LEAD_NAMES, maxReading: 1023 };
    return createVolatile(
      `map(${formatAnalogRead(context, pinNames)}, 0, ${maxReading}, 0, 100)`,
      'long',
      PERCENT_RANGE,
    );
  }),
  motionSeen: definePartValue(['motionSensor'], 'condition', {}, (context) =>
    createVolatile(`digitalRead(${requirePin(context, 'out', 'INPUT')})`, 'bool', BOOLEAN_RANGE),
  ),
  clockText: definePartValue(['realTimeClock'], 'text', {}, (context) =>
    createVolatile(`${requireClock(context)}.now().timestamp(DateTime::TIMESTAMP_TIME)`, 'String'),
  ),
  clockRead: definePartValue(
    ['realTimeClock'],
    'number',
    { field: defineOptionSlot('hour', 'minute', 'second', 'day', 'month', 'year') },
    (context) =>
      createVolatile(`int(${requireClock(context)}.now().${getTextSlot(context.block, 'field')}())`, 'int', {
        min: 0,
        max: 2255,
      }),
  ),
  clockSet: definePartStatement(
    ['realTimeClock'],
    { hour: defineNumberSlot(7), minute: defineNumberSlot(30), second: defineNumberSlot(0) },
    (context) => {
      const { block, writer } = context;
      const fields = Object.entries({ hour: 23, minute: 59, second: 59 }).map(
        ([slotName, max]) => clampInteger(writer, writer.getInteger(block, slotName), { min: 0, max }).code,
      );
      return `${writer.requireHelper('setClockTime')}(${requireClock(context)}, ${fields.join(', ')});`;
    },
  ),
};

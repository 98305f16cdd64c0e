import type { ComponentProps, PartType, Schematic } from '../../circuit';
import { buildSchematic, type PartSpec } from '../../circuit/testing/build-schematic';

export function placePart(type: PartType, x: number, y: number, props: ComponentProps = {}): PartSpec {
  return [type, { x, y, ...props }];
}

/** The LED is in f8 and f9, the resistor in h9 and h13, and the sensor in f20 to f22. */
export const NIGHT_LIGHT = buildSchematic(
  {
    b: placePart('breadboard', -10, -240),
    d: placePart('led', 70, -170),
    r: placePart('resistor', 80, -110),
    s: placePart('lightSensor', 190, -190),
  },
  'uno:13-b:j13 b:h21-uno:A0 uno:GND1-b:bn10 b:j8-b:bn6 b:j20-b:bp16 b:j22-b:bn18 b:bp25-uno:5V',
);

export const BLINK = buildSchematic(
  { r: placePart('resistor', 50, -70), d: placePart('led', 140, -110) },
  'uno:13-r:1 r:2-d:anode d:cathode-uno:GND1',
);

export const PARKING_SENSOR = buildSchematic(
  {
    u: placePart('ultrasonicSensor', 300, -40),
    z: placePart('buzzer', 420, 110),
    m: placePart('servo', -200, 0, { rotation: 90 }),
  },
  `uno:7-u:trig uno:6-u:echo uno:5V-u:vcc uno:GND2-u:gnd uno:8-z:positive z:negative-uno:GND3
   m:signal-uno:9 m:vcc-uno:VIN m:gnd-uno:GND1`,
);

/** Builds 60 parts and 150 wires, most of which converge on one breadboard. */
export function buildLargeSchematic(): Schematic {
  const parts: Record<string, PartSpec> = { b: placePart('breadboard', 350, 0) };
  const wires = ['uno:GND2-b:bn25', 'uno:5V-b:bp1', 'b:bp25-b:tp25', 'b:bn24-b:tn24', 'uno:GND1-b:tn1'];
  for (let index = 0; index < 29; index++) {
    const x = (index % 6) * 150 - 100;
    const y = -160 - Math.floor(index / 6) * 130;
    const column = index + 1;
    parts[`d${index}`] = placePart('led', x, y);
    parts[`r${index}`] = placePart('resistor', x + 50, y + 40, { resistanceOhms: 330 });
    wires.push(
      `uno:${index % 14}-b:a${column} b:b${column}-r${index}:2 r${index}:1-d${index}:anode`,
      `d${index}:cathode-b:f${column} b:j${column}-b:bn${(index % 25) + 1}`,
    );
  }
  return buildSchematic(parts, wires.join(' '));
}

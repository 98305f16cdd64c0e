/** The colours of Wokwi and of the engine, as they look on a wire or an LED. */
const HEX_BY_NAME = new Map(
  Object.entries({
    black: '000000',
    blue: '0000ff',
    brown: '8f4814',
    cyan: '00ffff',
    gold: 'ffd700',
    green: '00c000',
    lime: '00ff00',
    limegreen: '32cd32',
    magenta: 'ff40c0',
    orange: 'ff9000',
    pink: 'ff4090',
    purple: '7000e0',
    red: 'ff0000',
    violet: '8020ff',
    white: 'ffffff',
    yellow: 'ffff00',
  }),
);

function parseColor(color: string): number[] | undefined {
  const hex = HEX_BY_NAME.get(color) ?? /^#((?:[\da-f]{3}){1,2})$/.exec(color)?.[1];
  return hex?.match(hex.length === 3 ? /./g : /../g)?.map((digits) => parseInt(digits.padEnd(2, digits), 16));
}

/** Returns the choice that is nearest to a CSS `color`. A shade of grey matches only white or black. */
export function findNearestColor<Choice extends string>(color: string, choices: readonly Choice[]): Choice | undefined {
  const channels = parseColor(color.trim().toLowerCase());
  if (!channels) return undefined;
  if (Math.max(...channels) - Math.min(...channels) < 0x20) {
    return choices.find((choice) => choice === (channels[0] < 0x60 ? 'black' : 'white'));
  }
  const getDistance = (choice: Choice): number =>
    Math.hypot(...(parseColor(choice) ?? [Infinity]).map((value, index) => value - channels[index]));
  const distances = choices.map(getDistance);
  return choices[distances.indexOf(Math.min(...distances))];
}

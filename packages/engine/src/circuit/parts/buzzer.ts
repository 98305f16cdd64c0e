import { definePart } from './part-definition';

export const BUZZER = definePart({
  idPrefix: 'buzzer',
  width: 50,
  height: 70,
  pins: { positive: { x: 20, y: 60 }, negative: { x: 30, y: 60 } },
  anchors: { toneIcon: { x: 25, y: 25 } },
  elements: [{ kind: 'resistor', fromPin: 'positive', toPin: 'negative', resistanceOhms: 1000 }],
});

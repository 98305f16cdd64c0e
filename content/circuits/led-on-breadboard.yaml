from: powered-breadboard
parts:
  r1: { type: resistor, resistanceOhms: 220, at: 'board:d11' }
  led: { type: led, color: green, at: 'board:c10' }
wires: ['board:a15 board:tp12', 'board:e10 board:tn5']

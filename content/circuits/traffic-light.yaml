from: grounded-breadboard
parts:
  red: { type: led, color: red, at: 'board:d11' }
  r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: 'board:e12' }
  yellow: { type: led, color: yellow, at: 'board:d16' }
  r2: { type: resistor, resistanceOhms: 220, rotation: 90, at: 'board:e17' }
  green: { type: led, color: green, at: 'board:d21' }
  r3: { type: resistor, resistanceOhms: 220, rotation: 90, at: 'board:e22' }
wires:
  - uno:13 board:j12
  - board:e11 board:bn9
  - uno:9 board:j17
  - board:e16 board:bn13
  - uno:5 board:j22
  - board:e21 board:bn17

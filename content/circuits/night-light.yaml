from: grounded-breadboard
parts:
  led: { type: led, color: yellow, at: 'board:d16' }
  r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: 'board:e17' }
  sensor: { type: lightSensor, at: 'board:f26' }
wires:
  - uno:5V board:bp25
  - uno:9 board:j17
  - board:e16 board:bn13
  - board:j26 board:bp21
  - uno:A0 board:j27
  - board:j28 board:bn23

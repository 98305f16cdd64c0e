from: grounded-breadboard
parts:
  red: { type: led, color: red, at: 'board:d11' }
  r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: 'board:e12' }
  blue: { type: led, color: blue, at: 'board:d16' }
  r2: { type: resistor, resistanceOhms: 220, rotation: 90, at: 'board:e17' }
  pot: { type: potentiometer, at: 'board:f24' }
wires:
  - uno:5V board:bp25
  - uno:11 board:j12
  - board:e11 board:bn9
  - uno:9 board:j17
  - board:e16 board:bn13
  - board:j24 board:bn20
  - uno:A0 board:j26
  - board:j28 board:bp23

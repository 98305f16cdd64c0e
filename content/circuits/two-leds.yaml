from: bare-uno
parts:
  red: { type: led, color: red, at: [60, 10] }
  r1: { type: resistor, resistanceOhms: 220, at: [80, 70] }
  blue: { type: led, color: blue, at: [220, 0] }
  r2: { type: resistor, resistanceOhms: 220, at: [170, 60] }
wires:
  - uno:13 r1:2
  - r1:1 red:anode
  - red:cathode uno:GND1
  - uno:8 r2:1
  - r2:2 blue:anode
  - blue:cathode uno:GND1

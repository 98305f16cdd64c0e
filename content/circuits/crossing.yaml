from: example-digit-counter
scene: { type: crossing }
parts:
  red: { type: led, color: red, at: [-80, -240] }
  r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [-70, -140] }
  yellow: { type: led, color: yellow, at: [-40, -240] }
  r2: { type: resistor, resistanceOhms: 220, rotation: 90, at: [-30, -140] }
  green: { type: led, color: green, at: [0, -240] }
  r3: { type: resistor, resistanceOhms: 220, rotation: 90, at: [10, -140] }
  stop: { type: led, color: red, at: [60, -240] }
  r4: { type: resistor, resistanceOhms: 220, rotation: 90, at: [70, -140] }
  walk: { type: led, color: green, at: [100, -240] }
  r5: { type: resistor, resistanceOhms: 220, rotation: 90, at: [110, -140] }
  button: { type: pushButton, at: [190, 250] }
wires:
  - uno:13 r1:2
  - r1:1 red:anode
  - red:cathode uno:GND1
  - uno:12 r2:2
  - r2:1 yellow:anode
  - yellow:cathode red:cathode
  - uno:11 r3:2
  - r3:1 green:anode
  - green:cathode yellow:cathode
  - uno:10 r4:2
  - r4:1 stop:anode
  - stop:cathode green:cathode
  - uno:9 r5:2
  - r5:1 walk:anode
  - walk:cathode stop:cathode
  - button:1a uno:GND3
  - button:2a uno:A0

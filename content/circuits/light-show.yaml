parts:
  uno: { type: uno, at: [0, 160] }
  red: { type: led, color: red, at: [40, 0] }
  yellow: { type: led, color: yellow, at: [110, 0] }
  green: { type: led, color: green, at: [180, 0] }
  blue: { type: led, color: blue, at: [250, 0] }
  r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [50, 70] }
  r2: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 70] }
  r3: { type: resistor, resistanceOhms: 220, rotation: 90, at: [190, 70] }
  r4: { type: resistor, resistanceOhms: 220, rotation: 90, at: [260, 70] }
wires:
  - uno:11 r1:2
  - uno:10 r2:2
  - uno:9 r3:2
  - uno:8 r4:2
  - r1:1 red:anode
  - r2:1 yellow:anode
  - r3:1 green:anode
  - r4:1 blue:anode
  - red:cathode uno:GND1
  - yellow:cathode red:cathode
  - green:cathode yellow:cathode
  - blue:cathode green:cathode

from: bare-uno
parts:
  led: { type: led, color: yellow, at: [110, 10] }
  r1: { type: resistor, resistanceOhms: 220, at: [120, 80] }
wires: ['uno:9 r1:2', 'r1:1 led:anode', 'led:cathode uno:GND1']

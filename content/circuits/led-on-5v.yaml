parts:
  uno: { type: uno, at: [0, 0] }
  r1: { type: resistor, resistanceOhms: 220, at: [210, 260] }
  led: { type: led, color: red, at: [300, 170] }
wires: ['uno:5V r1:1', 'r1:2 led:anode', 'led:cathode uno:GND3']

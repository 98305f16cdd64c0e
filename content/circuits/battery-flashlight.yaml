parts:
  uno: { type: uno, at: [0, 0] }
  battery: { type: battery, at: [0, -170] }
  switch: { type: slideSwitch, at: [130, -150] }
  r1: { type: resistor, resistanceOhms: 470, at: [180, -100] }
  led: { type: led, color: yellow, at: [240, -170] }
wires: ['battery:positive switch:common', 'switch:2 r1:1', 'r1:2 led:anode', 'led:cathode battery:negative']

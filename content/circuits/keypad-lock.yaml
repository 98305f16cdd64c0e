from: example-keypad
scene: { type: bedroom }
parts:
  servo: { type: servo, at: [-60, -190] }
wires: ['servo:gnd uno:GND1', 'servo:vcc uno:5V', 'servo:signal uno:11']

from: example-color-mixer
scene: { type: bedroom, inputs: { daylightPercent: 10 } }
parts:
  pot: { type: potentiometer, at: [300, 110] }
wires: ['uno:GND3 pot:1', 'uno:A0 pot:wiper', 'uno:5V pot:2']

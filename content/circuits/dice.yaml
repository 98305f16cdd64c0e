from: example-digit-counter
parts:
  tilt: { type: tiltSwitch, at: [90, -130] }
  buzzer: { type: buzzer, at: [10, -130] }
wires: ['tilt:1 uno:GND1', 'tilt:2 uno:11', 'buzzer:positive uno:12', 'buzzer:negative uno:GND1']

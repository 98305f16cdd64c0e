from: example-reversing-motor
parts:
  battery: { at: [-10, -170] }
  driver: { at: [140, -120] }
  motor: { at: [300, -170] }

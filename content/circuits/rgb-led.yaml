from: example-color-mixer
parts:
  led: { at: [130, -160] }
  r1: { at: [120, -80] }
  r2: { at: [150, -80] }
  r3: { at: [180, -80] }

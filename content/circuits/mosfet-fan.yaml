from: example-battery-fan
parts:
  battery: { at: [-20, -180] }
  r1: { at: [130, -40] }
  transistor: { at: [200, -140] }
  motor: { at: [290, -200] }
  diode: { at: [310, -10] }

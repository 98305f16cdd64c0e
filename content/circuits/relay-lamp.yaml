from: example-relay-lamp
parts:
  relay: { at: [60, -110] }
  battery: { at: [310, -20] }
  r1: { rotation: 0, at: [270, -100] }
  led: { at: [340, -170] }

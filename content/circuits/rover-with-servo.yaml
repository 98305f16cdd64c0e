from: rover-with-sensors
parts:
  servo: { type: servo, at: [320, -320] }
wires:
  - uno:5V servo:vcc
  - uno:GND3 servo:gnd
  - uno:9 servo:signal

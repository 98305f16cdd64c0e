from: rover
parts:
  module: { type: bluetoothModule, at: [300, -200] }
wires: ['module:vcc uno:5V', 'module:gnd uno:GND3', 'module:tx uno:0', 'module:rx uno:1']

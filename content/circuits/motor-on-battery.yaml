parts:
  uno: { type: uno, at: [0, 0] }
  battery: { type: battery, voltageVolts: 6, at: [-10, -190] }
  motor: { type: dcMotor, at: [200, -230] }
wires: ['battery:positive motor:1', 'battery:negative motor:2']

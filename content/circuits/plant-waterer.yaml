scene: { type: greenhouse, inputs: { soilPercent: 44 } }
parts:
  uno: { type: uno, at: [0, 0] }
  relay: { type: relayModule, at: [40, -120] }
  battery: { type: battery, voltageVolts: 4.5, at: [50, -290] }
  pump: { type: dcMotor, at: [220, -330] }
  soil: { type: soilMoistureSensor, at: [320, 60] }
wires:
  - uno:5V relay:vcc
  - uno:GND1 relay:gnd
  - uno:12 relay:in
  - battery:positive relay:com
  - relay:no pump:1
  - pump:2 battery:negative
  - soil:vcc uno:5V
  - soil:gnd uno:GND3
  - soil:out uno:A0

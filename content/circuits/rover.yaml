scene: { type: rover }
parts:
  uno: { type: uno, at: [0, 0] }
  battery: { type: battery, voltageVolts: 6, at: [-60, -370] }
  left: { type: dcMotor, label: { en: Left, es: Izquierdo }, at: [100, -400] }
  right: { type: dcMotor, label: { en: Right, es: Derecho }, at: [210, -400] }
  driver: { type: motorDriver, at: [160, -150] }
wires:
  - uno:5 driver:enable1
  - uno:4 driver:in1
  - uno:3 driver:in2
  - uno:6 driver:enable2
  - uno:7 driver:in3
  - uno:8 driver:in4
  - uno:5V driver:vcc
  - uno:GND1 driver:gnd1
  - driver:out1 left:1
  - driver:out2 left:2
  - driver:out3 right:1
  - driver:out4 right:2
  - battery:positive driver:motorSupply
  - battery:negative uno:GND1

scene: { type: greenhouse }
parts:
  uno: { type: uno, at: [0, 0] }
  fan: { type: dcMotor, at: [0, -200] }
  diode: { type: diode, rotation: 180, at: [100, -150] }
  transistor: { type: npnTransistor, at: [170, -170] }
  r1: { type: resistor, resistanceOhms: 1000, rotation: 90, at: [180, -80] }
  sensor: { type: thermistor, at: [330, 50] }
  r2: { type: resistor, resistanceOhms: 10000, rotation: 90, at: [340, 140] }
  lcd: { type: i2cLcd, at: [10, 270] }
wires:
  - uno:9 r1:2
  - r1:1 transistor:base
  - transistor:emitter uno:GND1
  - transistor:collector diode:anode
  - diode:anode fan:2
  - diode:cathode fan:1
  - uno:5V fan:1
  - lcd:gnd uno:GND2
  - lcd:vcc uno:5V
  - lcd:sda uno:A4
  - lcd:scl uno:A5
  - r2:2 uno:GND3
  - sensor:1 uno:5V
  - sensor:2 r2:1
  - r2:1 uno:A0

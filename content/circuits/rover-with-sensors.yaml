from: rover
parts:
  sensor: { type: ultrasonicSensor, at: [-70, -180] }
  bumper: { type: pushButton, at: [300, -100] }
wires:
  - uno:5V sensor:vcc
  - uno:12 sensor:trig
  - uno:11 sensor:echo
  - uno:GND1 sensor:gnd
  - uno:2 bumper:1b
  - uno:GND3 bumper:2b

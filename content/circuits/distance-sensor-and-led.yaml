from: bare-uno
parts:
  led: { type: led, color: red, at: [50, 10] }
  r1: { type: resistor, resistanceOhms: 220, at: [80, 80] }
  sensor: { type: ultrasonicSensor, at: [120, -20] }
wires:
  - uno:13 r1:2
  - r1:1 led:anode
  - led:cathode uno:GND1
  - sensor:vcc uno:5V
  - sensor:gnd uno:GND3
  - sensor:trig uno:7
  - sensor:echo uno:6

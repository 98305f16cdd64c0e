scene: { type: bedroom, inputs: { daylightPercent: 25 } }
parts:
  uno: { type: uno, at: [0, 0] }
  led: { type: led, color: red, at: [10, -170] }
  r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [20, -90] }
  switch: { type: slideSwitch, at: [70, -110] }
  buzzer: { type: buzzer, at: [130, -140] }
  pir: { type: motionSensor, at: [190, -180] }
wires:
  - uno:13 r1:2
  - r1:1 led:anode
  - led:cathode uno:GND1
  - switch:common uno:12
  - switch:2 uno:GND1
  - uno:8 buzzer:positive
  - buzzer:negative uno:GND1
  - pir:vcc uno:5V
  - pir:out uno:2
  - pir:gnd uno:GND3

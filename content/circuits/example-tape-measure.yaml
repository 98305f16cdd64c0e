parts:
  uno: { type: uno, at: [0, 0] }
  sensor: { type: ultrasonicSensor, at: [120, -160] }
wires:
  - uno:5V sensor:vcc
  - uno:7 sensor:trig
  - uno:6 sensor:echo
  - uno:GND3 sensor:gnd
blocks: |
  loop:
    print(distance(7, 6))
    wait(300)

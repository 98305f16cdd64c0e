parts:
  uno: { type: uno, at: [0, 0] }
  servo: { type: servo, at: [0, -180] }
  pot: { type: potentiometer, at: [300, 150] }
wires:
  - uno:9 servo:signal
  - uno:GND1 servo:gnd
  - uno:5V servo:vcc
  - uno:GND3 pot:1
  - uno:A0 pot:wiper
  - uno:5V pot:2
blocks: |
  loop:
    servoWrite(9, map(analogRead(A0), 0, 1023, 0, 180))
    wait(20)

from: example-blink
parts:
  sensor: { type: motionSensor, at: [190, -40] }
wires:
  - sensor:vcc uno:5V
  - sensor:out uno:2
  - sensor:gnd uno:GND3
blocks: |
  loop:
    if digitalRead(2) == HIGH:
      digitalWrite(13, HIGH)
    else:
      digitalWrite(13, LOW)
    wait(50)

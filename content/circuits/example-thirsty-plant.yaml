from: example-blink
parts:
  sensor: { type: soilMoistureSensor, at: [140, 360] }
wires:
  - sensor:vcc uno:5V
  - sensor:gnd uno:GND2
  - sensor:out uno:A0
blocks: |
  loop:
    print(analogRead(A0))
    if analogRead(A0) < 300:
      digitalWrite(13, HIGH)
    else:
      digitalWrite(13, LOW)
    wait(300)

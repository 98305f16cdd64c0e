from: example-blink
parts:
  sensor: { type: gasSensor, at: [60, 360] }
wires:
  - sensor:vcc uno:5V
  - sensor:gnd uno:GND2
  - sensor:analogOut uno:A0
blocks: |
  loop:
    print(analogRead(A0))
    if analogRead(A0) > 400:
      digitalWrite(13, HIGH)
    else:
      digitalWrite(13, LOW)
    wait(300)

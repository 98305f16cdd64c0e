from: example-blink
parts:
  radio: { type: bluetoothModule, at: [230, -90] }
wires:
  - uno:5V radio:vcc
  - uno:GND3 radio:gnd
  - uno:0 radio:tx
  - uno:1 radio:rx
blocks: |
  loop:
    readCommand()
    if command() == "a":
      digitalWrite(13, HIGH)
    if command() == "b":
      digitalWrite(13, LOW)

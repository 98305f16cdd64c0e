parts:
  uno: { type: uno, at: [0, 0] }
  led: { type: rgbLed, at: [130, -200] }
  r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, -110] }
  r2: { type: resistor, resistanceOhms: 220, rotation: 90, at: [150, -110] }
  r3: { type: resistor, resistanceOhms: 220, rotation: 90, at: [180, -110] }
wires:
  - uno:11 r1:2
  - r1:1 led:red
  - uno:10 r2:2
  - r2:1 led:green
  - uno:9 r3:2
  - r3:1 led:blue
  - led:common uno:GND1
blocks: |
  loop:
    analogWrite(11, 160)
    analogWrite(10, 0)
    analogWrite(9, 255)
    wait(1000)
    analogWrite(11, 0)
    analogWrite(10, 255)
    wait(1000)
    analogWrite(11, 255)
    analogWrite(9, 0)
    wait(1000)

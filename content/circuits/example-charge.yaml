parts:
  uno: { type: uno, at: [0, 0] }
  capacitor: { type: capacitor, at: [310, 80] }
  r1: { type: resistor, resistanceOhms: 10000, at: [250, -50] }
wires:
  - uno:2 r1:1
  - r1:2 capacitor:positive
  - capacitor:positive uno:A5
  - capacitor:negative uno:GND3
blocks: |
  loop:
    digitalWrite(2, HIGH)
    repeat 20:
      print(analogRead(A5))
      wait(200)
    digitalWrite(2, LOW)
    repeat 20:
      print(analogRead(A5))
      wait(200)

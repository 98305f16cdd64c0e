parts:
  uno: { type: uno, at: [0, 0] }
  r1: { type: resistor, resistanceOhms: 10000, at: [250, -50] }
  capacitor: { type: capacitor, at: [340, 60] }
wires: ['uno:2 r1:1', 'r1:2 uno:A5', 'r1:2 capacitor:positive', 'capacitor:negative uno:GND3']
blocks: |
  setup:
    digitalWrite(2, HIGH)
  loop:
    print(analogRead(A5))
    wait(500)

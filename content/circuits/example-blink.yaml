from: bare-uno
parts:
  led: { type: led, at: [90, -40] }
  r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 30] }
wires: ['uno:13 r1:2', 'r1:1 led:anode', 'led:cathode uno:GND1']
blocks: |
  loop:
    digitalWrite(13, HIGH)
    wait(500)
    digitalWrite(13, LOW)
    wait(500)

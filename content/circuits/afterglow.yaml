parts:
  uno: { type: uno, at: [0, 0] }
  r1: { type: resistor, resistanceOhms: 47, at: [110, 240] }
  button: { type: pushButton, at: [60, 250] }
  capacitor: { type: capacitor, capacitanceMicrofarads: 1000, at: [170, 270] }
  r2: { type: resistor, resistanceOhms: 470, at: [200, 340] }
  led: { type: led, color: red, at: [250, 240] }
wires:
  - uno:5V r1:2
  - r1:1 button:2a
  - button:1b capacitor:positive
  - capacitor:positive r2:1
  - r2:2 led:anode
  - capacitor:negative uno:GND2
  - led:cathode uno:GND3

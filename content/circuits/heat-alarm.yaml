from: grounded-breadboard
parts:
  led: { type: led, color: red, at: 'board:d11' }
  r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: 'board:e12' }
  buzzer: { type: buzzer, at: 'board:f18' }
  sensor: { type: temperatureSensor, at: 'board:f26' }
wires:
  - uno:5V board:bp25
  - uno:13 board:j12
  - board:e11 board:bn9
  - uno:8 board:j18
  - board:j19 board:bn15
  - board:j26 board:bp21
  - uno:A0 board:j27
  - board:j28 board:bn23

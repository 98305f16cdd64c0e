from: grounded-breadboard
parts:
  buzzer: { type: buzzer, at: 'board:f9' }
  sensor: { type: ultrasonicSensor, at: 'board:f20' }
wires:
  - uno:5V board:bp25
  - uno:13 board:j9
  - board:j10 board:bn8
  - board:j20 board:bp16
  - uno:6 board:j21
  - uno:5 board:j22
  - board:j23 board:bn19

from: grounded-breadboard
parts:
  servo: { type: servo, at: 'board:f13' }
  sensor: { type: ultrasonicSensor, at: 'board:f23' }
wires:
  - uno:5V board:bp25
  - board:j13 board:bn11
  - board:j14 board:bp11
  - uno:9 board:j15
  - board:j23 board:bp19
  - uno:3 board:j24
  - uno:2 board:j25
  - board:j26 board:bn21

from: grounded-breadboard
parts:
  servo: { type: servo, at: 'board:f14' }
  button: { type: pushButton, at: 'board:e19' }
  pot: { type: potentiometer, at: 'board:f24' }
wires:
  - uno:5V board:bp25
  - board:j14 board:bn11
  - board:j15 board:bp12
  - uno:9 board:j16
  - uno:6 board:j21
  - board:j19 board:bn15
  - board:j24 board:bn20
  - uno:A0 board:j26
  - board:j28 board:bp23

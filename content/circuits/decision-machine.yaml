from: grounded-breadboard
parts:
  servo: { type: servo, at: 'board:f15' }
  button: { type: pushButton, at: 'board:e23' }
wires:
  - uno:5V board:bp25
  - board:j15 board:bn12
  - board:j16 board:bp13
  - uno:9 board:j17
  - uno:2 board:j25
  - board:j23 board:bn19

from: grounded-breadboard
parts:
  buzzer: { type: buzzer, at: 'board:f7' }
  key1: { type: pushButton, at: 'board:e13' }
  key2: { type: pushButton, at: 'board:e18' }
  key3: { type: pushButton, at: 'board:e23' }
wires:
  - uno:13 board:j7
  - board:j8 board:bn6
  - uno:11 board:j15
  - board:j13 board:bn11
  - uno:7 board:j20
  - board:j18 board:bn15
  - uno:2 board:j25
  - board:j23 board:bn19

from: grounded-breadboard
parts:
  led: { type: led, color: yellow, at: 'board:d16' }
  r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: 'board:e17' }
  button: { type: pushButton, at: 'board:e23' }
wires: ['uno:9 board:j17', 'board:e16 board:bn13', 'uno:2 board:j25', 'board:j23 board:bn19']

parts:
  board: { type: breadboard, at: [0, 0] }
  uno: { type: uno, at: [10, 240] }
  led: { type: led, color: red, at: 'board:f8' }
  r1: { type: resistor, resistanceOhms: 220, at: 'board:h9' }
wires: ['uno:13 board:j13', 'board:j8 board:bn6', 'uno:GND1 board:bn10']

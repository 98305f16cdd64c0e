parts:
  board: { type: breadboard, at: [0, 0] }
  uno: { type: uno, at: [10, 240] }
wires: ['uno:GND1 board:bn10']

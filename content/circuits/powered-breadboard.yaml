parts:
  uno: { type: uno, at: [0, 0] }
  board: { type: breadboard, at: [0, 230] }
wires: ['uno:5V board:tp13', 'uno:GND3 board:tn15']

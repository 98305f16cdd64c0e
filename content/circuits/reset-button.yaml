from: bare-uno
parts: { reset: { type: pushButton, at: [150, 350] } }
wires: ['uno:RESET reset:1a', 'reset:2a uno:GND2']

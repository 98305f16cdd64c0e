from: led-on-pin-9
parts: { button: { type: pushButton, at: [220, 20] } }
wires: ['uno:2 button:2b', 'button:1b uno:GND1']

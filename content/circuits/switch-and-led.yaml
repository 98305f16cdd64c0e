from: led-on-pin-9
parts: { switch: { type: slideSwitch, at: [230, 20] } }
wires: ['uno:2 switch:common', 'switch:2 uno:GND1']

from: bare-uno
parts: { buzzer: { type: buzzer, at: [160, 10] } }
wires: ['uno:8 buzzer:positive', 'buzzer:negative uno:GND1']

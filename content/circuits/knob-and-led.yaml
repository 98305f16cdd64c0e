from: led-on-pin-9
parts: { pot: { type: potentiometer, at: [300, 240] } }
wires: ['pot:1 uno:GND3', 'pot:wiper uno:A0', 'pot:2 uno:5V']

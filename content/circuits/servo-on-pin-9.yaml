from: bare-uno
parts: { servo: { type: servo, at: [0, -50] } }
wires: ['servo:gnd uno:GND1', 'servo:vcc uno:5V', 'servo:signal uno:9']

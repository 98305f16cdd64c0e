from: bare-uno
parts: { sensor: { type: temperatureSensor, at: [310, 260] } }
wires: ['sensor:vcc uno:5V', 'sensor:out uno:A0', 'sensor:gnd uno:GND3']

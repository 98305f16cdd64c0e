from: led-on-pin-9
parts: { sensor: { type: lightSensor, at: [310, 240] } }
wires: ['sensor:vcc uno:5V', 'sensor:out uno:A0', 'sensor:gnd uno:GND3']

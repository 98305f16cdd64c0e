parts:
  uno: { type: uno, at: [0, 0] }
  dht: { type: humiditySensor, at: [310, -100] }
  lcd: { type: i2cLcd, at: [10, 270] }
wires:
  - lcd:gnd uno:GND2
  - lcd:vcc uno:5V
  - lcd:sda uno:A4
  - lcd:scl uno:A5
  - dht:vcc uno:5V
  - dht:data uno:2
  - dht:gnd uno:GND3

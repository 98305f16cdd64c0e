parts:
  uno: { type: uno, at: [0, 0] }
  clock: { type: realTimeClock, at: [10, -160] }
  buzzer: { type: buzzer, at: [150, -130] }
  button: { type: pushButton, at: [220, -110] }
  lcd: { type: i2cLcd, at: [-10, 260] }
wires:
  - lcd:gnd uno:GND2
  - lcd:vcc uno:5V
  - lcd:sda uno:A4
  - lcd:scl uno:A5
  - uno:8 buzzer:positive
  - buzzer:negative uno:GND1
  - button:1b buzzer:negative
  - button:2b uno:2
  - clock:gnd uno:GND1
  - clock:vcc uno:5V
  - clock:sda uno:SDA
  - clock:scl uno:SCL

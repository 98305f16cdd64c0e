parts:
  uno: { type: uno, at: [0, 0] }
  oled: { type: oledDisplay, at: [190, 260] }
  stick: { type: joystick, at: [30, 240] }
wires:
  - oled:gnd uno:GND3
  - oled:vcc uno:5V
  - oled:scl uno:A5
  - oled:sda uno:A4
  - stick:gnd uno:GND2
  - stick:vcc uno:5V
  - stick:sw uno:A2
  - stick:x uno:A0
  - stick:y uno:A1

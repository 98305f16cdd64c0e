parts:
  uno: { type: uno, at: [0, 0] }
  switch: { type: slideSwitch, at: [70, -110] }
  tilt: { type: tiltSwitch, at: [150, -130] }
  buzzer: { type: buzzer, at: [220, -130] }
wires:
  - switch:1 uno:GND1
  - switch:common uno:12
  - tilt:1 uno:GND1
  - tilt:2 uno:9
  - uno:3 buzzer:positive
  - buzzer:negative uno:GND3
blocks: |
  loop:
    if digitalReadPullup(12) == LOW and digitalReadPullup(9) == HIGH:
      tone(3, 880)
    else:
      noTone(3)
    wait(50)

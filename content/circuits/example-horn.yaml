parts:
  uno: { type: uno, at: [0, 0] }
  button: { type: pushButton, at: [110, -110] }
  buzzer: { type: buzzer, at: [210, -130] }
wires:
  - uno:12 button:2b
  - button:1b uno:GND1
  - uno:4 buzzer:positive
  - buzzer:negative uno:GND3
blocks: |
  loop:
    if digitalReadPullup(12) == LOW:
      tone(4, 440)
    else:
      noTone(4)
    wait(20)

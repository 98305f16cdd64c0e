id: 52ae3382-e1e3-44a8-8cf7-6e3bc4f13322
title: { en: Doorbell, es: El timbre }
icon: doorbell
task: build
difficulty: easy
allowedParts: [uno, pushButton, buzzer, breadboard]
body:
  en: |
    Wire a button and a buzzer so that the bell rings only while the button is held down. The program is ready: open
    **Code** to see which pins it uses.
  es: |
    Conecta un pulsador y un zumbador para que el timbre suene solo mientras lo presionas. El programa ya está listo:
    abre **Código** para ver qué pines usa.
tests:
  - type: behavior
    title: { en: Rings while the button is held, es: Suena mientras presionas }
    inputs:
      - { atMs: 0, part: pushButton, value: 1 }
    expect:
      - { of: buzzer, stays: on, fromMs: 500, toMs: 1500 }
  - type: behavior
    title: { en: Is quiet until someone presses, es: No suena hasta que alguien llama }
    inputs:
      - { atMs: 1500, part: pushButton, value: 1 }
    expect:
      - { of: buzzer, stays: off, fromMs: 500, toMs: 1500 }
      - { of: buzzer, becomes: on, fromMs: 1500, toMs: 2000 }
      - { of: buzzer, stays: on, fromMs: 2000, toMs: 3000 }
  - type: behavior
    title: { en: Stops when the button is released, es: Se calla al soltar el pulsador }
    inputs:
      - { atMs: 0, part: pushButton, value: 1 }
      - { atMs: 1500, part: pushButton, value: 0 }
      - { atMs: 3000, part: pushButton, value: 1 }
    expect:
      - { of: buzzer, stays: on, fromMs: 500, toMs: 1500 }
      - { of: buzzer, becomes: off, fromMs: 1500, toMs: 2000 }
      - { of: buzzer, stays: off, fromMs: 2000, toMs: 3000 }
      - { of: buzzer, becomes: on, fromMs: 3000, toMs: 3500 }
      - { of: buzzer, stays: on, fromMs: 3500, toMs: 4500 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
  blocks: |
    loop:
      if digitalReadPullup(2):
        noTone(8)
      else:
        tone(8, 660)
      wait(20)
solution:
  parts:
    button: { type: pushButton, at: [240, 120] }
    buzzer: { type: buzzer, at: [160, 80] }
  wires: ['uno:2 button:1b', 'button:2b uno:GND3', 'uno:8 buzzer:positive', 'buzzer:negative uno:GND1']
wrong:
  - remove: ['button:2b uno:GND3']
    wires: ['button:1a uno:GND3']
  - blocks: |
      loop:
        tone(8, 660)
        wait(100)

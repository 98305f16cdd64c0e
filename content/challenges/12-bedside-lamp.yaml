id: 1c9dc1a9-3ce5-4e3c-b548-1dcf0fe269d0
title: { en: Bedside lamp, es: La lámpara de noche }
icon: bedside-lamp
task: code
difficulty: medium
allowedParts: [uno, pushButton, led, resistor]
body:
  en: |
    The LED on pin 13 starts off. Each press switches it on or off within 0.3 s, and only once, however long the
    button is held. The button joins pin 2 to GND, so read it with the pull-up.
  es: |
    El LED del pin 13 empieza apagado. Cada pulsación lo enciende o lo apaga en menos de 0,3 s, y una sola vez, por
    mucho que dure. El pulsador une el pin 2 con GND, así que léelo con pull-up.
tests:
  - type: behavior
    title: { en: One press turns it on for good, es: Una pulsación la deja encendida }
    inputs:
      - { atMs: 800, part: pushButton, value: 1 }
      - { atMs: 1600, part: pushButton, value: 0 }
    expect:
      - { of: led, stays: off, fromMs: 300, toMs: 800 }
      - { of: led, becomes: on, fromMs: 800, toMs: 1100 }
      - { of: led, stays: on, fromMs: 1100, toMs: 1600 }
      - { of: led, stays: on, fromMs: 1600, toMs: 2400 }
  - type: behavior
    title: { en: The next press turns it off, es: La siguiente la apaga }
    inputs:
      - { atMs: 800, part: pushButton, value: 1 }
      - { atMs: 1600, part: pushButton, value: 0 }
      - { atMs: 2400, part: pushButton, value: 1 }
      - { atMs: 3200, part: pushButton, value: 0 }
    expect:
      - { of: led, stays: on, fromMs: 1900, toMs: 2400 }
      - { of: led, becomes: off, fromMs: 2400, toMs: 2700 }
      - { of: led, stays: off, fromMs: 2700, toMs: 3200 }
      - { of: led, stays: off, fromMs: 3200, toMs: 4000 }
  - type: behavior
    title: { en: A long press counts once, es: Una pulsación larga cuenta una vez }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 4000, part: pushButton, value: 0 }
    expect:
      - { of: led, stays: off, fromMs: 100, toMs: 500 }
      - { of: led, stays: on, fromMs: 800, toMs: 5000 }
  - type: behavior
    title: { en: Keeps up with three quick presses, es: Responde a tres pulsaciones seguidas }
    inputs:
      - { atMs: 1000, part: pushButton, value: 1 }
      - { atMs: 1350, part: pushButton, value: 0 }
      - { atMs: 1700, part: pushButton, value: 1 }
      - { atMs: 2050, part: pushButton, value: 0 }
      - { atMs: 2400, part: pushButton, value: 1 }
      - { atMs: 2750, part: pushButton, value: 0 }
    expect:
      - { of: led, stays: off, fromMs: 2000, toMs: 2400 }
      - { of: led, stays: on, fromMs: 2700, toMs: 4500 }
starter:
  scene: { type: bedroom, inputs: { daylightPercent: 10 } }
  parts:
    uno: { type: uno, at: [0, 200] }
    led: { type: led, color: yellow, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    button: { type: pushButton, at: [240, 120] }
  wires: ['uno:13 r1:2', 'r1:1 led:anode', 'led:cathode uno:GND1', 'uno:2 button:1b', 'button:2b uno:GND3']
solution:
  blocks: |
    loop:
      waitUntil(not digitalReadPullup(2))
      set lit = not lit
      digitalWrite(13, lit)
      waitUntil(digitalReadPullup(2))
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)
  - blocks: |
      loop:
        waitUntil(not digitalReadPullup(2))
        set lit = not lit
        digitalWrite(13, lit)
        wait(500)
  - blocks: |
      loop:
        digitalWrite(13, not digitalReadPullup(2))
        wait(20)

id: 4d3f772f-e895-4312-8187-274d7c592864
title: { en: Stairwell timer, es: La luz de la escalera }
icon: stairwell-timer
task: code
difficulty: hard
allowedParts: [uno, pushButton, led, resistor]
body:
  en: |
    The LED on pin 13 starts off. It lights within 0.2 s of a press on the button (pin 2, pull-up), and goes out 3 s
    after the button was **last released**. A press while it is lit starts the 3 s again.
  es: |
    El LED del pin 13 empieza apagado. Se enciende en menos de 0,2 s al presionar el pulsador (pin 2, pull-up) y se
    apaga 3 s después de **soltarlo por última vez**. Si lo presionas con la luz encendida, los 3 s empiezan de nuevo.
tests:
  - type: behavior
    title: { en: A press turns the light on, es: Una pulsación enciende la luz }
    inputs:
      - { atMs: 1000, part: pushButton, value: 1 }
      - { atMs: 1250, part: pushButton, value: 0 }
    expect:
      - { of: led, stays: off, fromMs: 100, toMs: 1000 }
      - { of: led, becomes: on, fromMs: 1000, toMs: 1200 }
  - type: behavior
    title: { en: 'Goes out after 3 s, every time', es: 'Se apaga a los 3 s, todas las veces' }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 750, part: pushButton, value: 0 }
      - { atMs: 5000, part: pushButton, value: 1 }
      - { atMs: 5250, part: pushButton, value: 0 }
    expect:
      - { of: led, stays: on, fromMs: 750, toMs: 3400 }
      - { of: led, stays: off, fromMs: 4100, toMs: 5000 }
      - { of: led, stays: on, fromMs: 5250, toMs: 7900 }
      - { of: led, stays: off, fromMs: 8600, toMs: 9500 }
  - type: behavior
    title: { en: Another press starts the time again, es: Otra pulsación reinicia el tiempo }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 750, part: pushButton, value: 0 }
      - { atMs: 2500, part: pushButton, value: 1 }
      - { atMs: 2750, part: pushButton, value: 0 }
    expect:
      - { of: led, stays: on, fromMs: 2500, toMs: 5400 }
      - { of: led, stays: off, fromMs: 6100, toMs: 7000 }
  - type: behavior
    title: { en: The time counts from the release, es: El tiempo cuenta desde que sueltas }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 4500, part: pushButton, value: 0 }
    expect:
      - { of: led, stays: on, fromMs: 700, toMs: 4500 }
      - { of: led, stays: on, fromMs: 4500, toMs: 7200 }
      - { of: led, stays: off, fromMs: 7850, toMs: 9000 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    led: { type: led, color: yellow, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    button: { type: pushButton, at: [240, 120] }
  wires: ['uno:13 r1:2', 'r1:1 led:anode', 'led:cathode uno:GND1', 'uno:2 button:1b', 'button:2b uno:GND3']
solution:
  blocks: |
    loop:
      if not digitalReadPullup(2):
        set deadline = millis() + 3000
      digitalWrite(13, millis() < deadline)
      wait(10)
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)
  - blocks: |
      loop:
        waitUntil(not digitalReadPullup(2))
        digitalWrite(13, HIGH)
        waitUntil(digitalReadPullup(2))
        wait(3000)
        digitalWrite(13, LOW)

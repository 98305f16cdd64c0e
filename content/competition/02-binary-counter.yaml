id: 6378914d-4bc3-46b6-aad9-c0f76122ce0e
title: { en: Binary counter, es: Contador binario }
icon: binary-counter
task: code
difficulty: hard
allowedParts: [uno, pushButton, led, resistor]
body:
  en: |
    Count the presses of the button (pin 2, pull-up) in binary, starting at 0. The lit LEDs add up to the count: red
    (pin 13) is 4, yellow (pin 9) is 2 and green (pin 6) is 1.

    - Show the new count within 0.3 s of the release.
    - A long press counts once.
    - After 7 comes 0 again.
  es: |
    Cuenta en binario las pulsaciones (pin 2, pull-up), empezando en 0. Los LED encendidos suman la cuenta: el rojo
    (pin 13) vale 4, el amarillo (pin 9) vale 2 y el verde (pin 6) vale 1.

    - Muestra la nueva cuenta como mucho 0,3 s después de soltar.
    - Una pulsación larga cuenta una vez.
    - Después del 7 vuelve el 0.
tests:
  - type: behavior
    title: { en: Counts from 0 to 3, es: Cuenta de 0 a 3 }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 900, part: pushButton, value: 0 }
      - { atMs: 1500, part: pushButton, value: 1 }
      - { atMs: 1900, part: pushButton, value: 0 }
      - { atMs: 2500, part: pushButton, value: 1 }
      - { atMs: 2900, part: pushButton, value: 0 }
    expect:
      - { of: led.red, stays: off, fromMs: 200, toMs: 500 }
      - { of: led.yellow, stays: off, fromMs: 200, toMs: 500 }
      - { of: led.green, stays: off, fromMs: 200, toMs: 500 }
      - { of: led.red, stays: off, fromMs: 1200, toMs: 1500 }
      - { of: led.yellow, stays: off, fromMs: 1200, toMs: 1500 }
      - { of: led.green, stays: on, fromMs: 1200, toMs: 1500 }
      - { of: led.red, stays: off, fromMs: 2200, toMs: 2500 }
      - { of: led.yellow, stays: on, fromMs: 2200, toMs: 2500 }
      - { of: led.green, stays: off, fromMs: 2200, toMs: 2500 }
      - { of: led.red, stays: off, fromMs: 3200, toMs: 3500 }
      - { of: led.yellow, stays: on, fromMs: 3200, toMs: 3500 }
      - { of: led.green, stays: on, fromMs: 3200, toMs: 3500 }
  - type: behavior
    title: { en: Counts from 4 to 7, es: Cuenta de 4 a 7 }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 900, part: pushButton, value: 0 }
      - { atMs: 1500, part: pushButton, value: 1 }
      - { atMs: 1900, part: pushButton, value: 0 }
      - { atMs: 2500, part: pushButton, value: 1 }
      - { atMs: 2900, part: pushButton, value: 0 }
      - { atMs: 3500, part: pushButton, value: 1 }
      - { atMs: 3900, part: pushButton, value: 0 }
      - { atMs: 4500, part: pushButton, value: 1 }
      - { atMs: 4900, part: pushButton, value: 0 }
      - { atMs: 5500, part: pushButton, value: 1 }
      - { atMs: 5900, part: pushButton, value: 0 }
      - { atMs: 6500, part: pushButton, value: 1 }
      - { atMs: 6900, part: pushButton, value: 0 }
    expect:
      - { of: led.red, stays: on, fromMs: 4200, toMs: 4500 }
      - { of: led.yellow, stays: off, fromMs: 4200, toMs: 4500 }
      - { of: led.green, stays: off, fromMs: 4200, toMs: 4500 }
      - { of: led.red, stays: on, fromMs: 5200, toMs: 5500 }
      - { of: led.yellow, stays: off, fromMs: 5200, toMs: 5500 }
      - { of: led.green, stays: on, fromMs: 5200, toMs: 5500 }
      - { of: led.red, stays: on, fromMs: 6200, toMs: 6500 }
      - { of: led.yellow, stays: on, fromMs: 6200, toMs: 6500 }
      - { of: led.green, stays: off, fromMs: 6200, toMs: 6500 }
      - { of: led.red, stays: on, fromMs: 7200, toMs: 7500 }
      - { of: led.yellow, stays: on, fromMs: 7200, toMs: 7500 }
      - { of: led.green, stays: on, fromMs: 7200, toMs: 7500 }
  - type: behavior
    title: { en: Starts again after 7, es: Vuelve a empezar tras el 7 }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 900, part: pushButton, value: 0 }
      - { atMs: 1500, part: pushButton, value: 1 }
      - { atMs: 1900, part: pushButton, value: 0 }
      - { atMs: 2500, part: pushButton, value: 1 }
      - { atMs: 2900, part: pushButton, value: 0 }
      - { atMs: 3500, part: pushButton, value: 1 }
      - { atMs: 3900, part: pushButton, value: 0 }
      - { atMs: 4500, part: pushButton, value: 1 }
      - { atMs: 4900, part: pushButton, value: 0 }
      - { atMs: 5500, part: pushButton, value: 1 }
      - { atMs: 5900, part: pushButton, value: 0 }
      - { atMs: 6500, part: pushButton, value: 1 }
      - { atMs: 6900, part: pushButton, value: 0 }
      - { atMs: 7500, part: pushButton, value: 1 }
      - { atMs: 7900, part: pushButton, value: 0 }
      - { atMs: 8500, part: pushButton, value: 1 }
      - { atMs: 8900, part: pushButton, value: 0 }
    expect:
      - { of: led.red, stays: off, fromMs: 8200, toMs: 8500 }
      - { of: led.yellow, stays: off, fromMs: 8200, toMs: 8500 }
      - { of: led.green, stays: off, fromMs: 8200, toMs: 8500 }
      - { of: led.red, stays: off, fromMs: 9200, toMs: 9500 }
      - { of: led.yellow, stays: off, fromMs: 9200, toMs: 9500 }
      - { of: led.green, stays: on, fromMs: 9200, toMs: 9500 }
  - type: behavior
    title: { en: A long press counts once, es: Una pulsación larga cuenta una vez }
    inputs:
      - { atMs: 1000, part: pushButton, value: 1 }
      - { atMs: 3700, part: pushButton, value: 0 }
    expect:
      - { of: led.green, stays: off, fromMs: 200, toMs: 1000 }
      - { of: led.red, stays: off, fromMs: 4000, toMs: 5000 }
      - { of: led.yellow, stays: off, fromMs: 4000, toMs: 5000 }
      - { of: led.green, stays: on, fromMs: 4000, toMs: 5000 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    red: { type: led, color: red, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    yellow: { type: led, color: yellow, at: [150, 30] }
    r2: { type: resistor, resistanceOhms: 220, rotation: 90, at: [160, 110] }
    green: { type: led, color: green, at: [190, 30] }
    r3: { type: resistor, resistanceOhms: 220, rotation: 90, at: [200, 110] }
    button: { type: pushButton, at: [240, 120] }
  wires:
    - uno:13 r1:2
    - r1:1 red:anode
    - red:cathode uno:GND1
    - uno:9 r2:2
    - r2:1 yellow:anode
    - yellow:cathode red:cathode
    - uno:6 r3:2
    - r3:1 green:anode
    - green:cathode yellow:cathode
    - uno:2 button:1b
    - button:2b uno:GND3
solution:
  blocks: |
    loop:
      waitUntil(not digitalReadPullup(2))
      change total by 1
      digitalWrite(13, total % 8 >= 4)
      digitalWrite(9, total % 4 >= 2)
      digitalWrite(6, total % 2 == 1)
      waitUntil(digitalReadPullup(2))
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)
  - blocks: |
      loop:
        waitUntil(not digitalReadPullup(2))
        change total by 1
        digitalWrite(13, total >= 4)
        digitalWrite(9, total % 4 >= 2)
        digitalWrite(6, total % 2 == 1)
        waitUntil(digitalReadPullup(2))
  - blocks: |
      loop:
        wait(500)
        change total by 1
        digitalWrite(13, total % 8 >= 4)
        digitalWrite(9, total % 4 >= 2)
        digitalWrite(6, total % 2 == 1)
        wait(500)
accept:
  The LED may change on the release: [swap digitalWrite (3)]

id: 273d9f2a-f305-4ee6-b63c-2f01ae948646
title: { en: Rocket countdown, es: Cuenta atrás }
icon: rocket-countdown
task: code
difficulty: easy
allowedParts: [uno, led, resistor]
body:
  en: |
    Launch a rocket! Starting right away, print 5, 4, 3, 2, 1 and 0, one number each second. At 0, turn on the engine:
    the LED on pin 13. It stays on, and nothing more is printed.
  es: |
    ¡Lanza un cohete! Nada más empezar, imprime 5, 4, 3, 2, 1 y 0, un número por segundo. Al llegar a 0, enciende el
    motor: el LED del pin 13. Se queda encendido y ya no se imprime nada más.
tests:
  - type: behavior
    title: { en: Counts down from 5 to 0, es: Cuenta de 5 a 0 }
    expect:
      - { printsNumbers: [5, 4, 3, 2, 1, 0], toMs: 8000 }
  - type: behavior
    title: { en: Prints one number each second, es: Imprime un número por segundo }
    expect:
      - { lastNumber: 5, toMs: 500 }
      - { lastNumber: 4, toMs: 1500 }
      - { lastNumber: 2, toMs: 3500 }
      - { lastNumber: 0, toMs: 5500 }
  - type: behavior
    title: { en: The engine starts at 0, es: El motor arranca en el 0 }
    expect:
      - { of: led, stays: off, toMs: 4700 }
      - { of: led, becomes: on, fromMs: 4700, toMs: 6200 }
  - type: behavior
    title: { en: Launches only once, es: Despega una sola vez }
    expect:
      - { of: led, stays: on, fromMs: 6200, toMs: 13000 }
      - { lineCount: 0, fromMs: 5500, toMs: 13000 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    led: { type: led, color: red, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
  wires: ['uno:13 r1:2', 'r1:1 led:anode', 'led:cathode uno:GND1']
solution:
  blocks: |
    setup:
      count seconds from 5 to 1:
        print(seconds)
        wait(1000)
      print(0)
      digitalWrite(13, HIGH)
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)
  - blocks: |
      loop:
        count seconds from 5 to 1:
          print(seconds)
          wait(1000)
        print(0)
        digitalWrite(13, HIGH)
  - blocks: |
      setup:
        count seconds from 5 to 1:
          print(seconds)
          wait(10)
        print(0)
        digitalWrite(13, HIGH)

id: 565c15c8-3ec7-43bf-9700-f8b27f595205
title: { en: Three jobs at once, es: Tres tareas a la vez }
icon: three-jobs-at-once
task: code
difficulty: hard
allowedParts: [uno, pushButton, led, resistor]
body:
  en: |
    Make one board do three jobs, with none holding up another.

    - Red (pin 13) blinks: 0.3 s on, 0.3 s off.
    - Green (pin 6) blinks: 0.7 s on, 0.7 s off.
    - Yellow (pin 9) is on only while the button (pin 2, pull-up) is held, and reacts within 0.05 s.
  es: |
    Haz que una sola placa cumpla tres tareas sin que ninguna frene a las demás.

    - El rojo (pin 13) parpadea: 0,3 s encendido y 0,3 s apagado.
    - El verde (pin 6) parpadea: 0,7 s encendido y 0,7 s apagado.
    - El amarillo (pin 9) solo brilla mientras presionas el pulsador (pin 2, pull-up) y reacciona en menos de 0,05 s.
tests:
  - type: behavior
    title: { en: Red keeps its rhythm, es: El rojo lleva su ritmo }
    expect:
      - { of: led.red, blinksEveryMs: 600, onMs: 300, toMs: 6000 }
  - type: behavior
    title: { en: Green keeps its rhythm, es: El verde lleva su ritmo }
    expect:
      - { of: led.green, blinksEveryMs: 1400, onMs: 700, toMs: 6000 }
  - type: behavior
    title: { en: Yellow follows the button at once, es: El amarillo responde al instante }
    inputs:
      - { atMs: 1010, part: pushButton, value: 1 }
      - { atMs: 2020, part: pushButton, value: 0 }
    expect:
      - { of: led.yellow, stays: off, fromMs: 55, toMs: 1010 }
      - { of: led.yellow, becomes: on, fromMs: 1010, toMs: 1065 }
      - { of: led.yellow, stays: on, fromMs: 1065, toMs: 2020 }
      - { of: led.yellow, becomes: off, fromMs: 2020, toMs: 2075 }
      - { of: led.yellow, stays: off, fromMs: 2075, toMs: 3030 }
  - type: behavior
    title: { en: Holding the button stops nothing, es: El pulsador no detiene nada }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
    expect:
      - { of: led.yellow, stays: on, fromMs: 600, toMs: 6000 }
      - { of: led.red, blinksEveryMs: 600, fromMs: 500, toMs: 6000 }
      - { of: led.green, blinksEveryMs: 1400, fromMs: 500, toMs: 6000 }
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
      digitalWrite(13, millis() % 600 < 300)
      digitalWrite(6, millis() % 1400 < 700)
      digitalWrite(9, not digitalReadPullup(2))
      wait(5)
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)
  - blocks: |
      loop:
        digitalWrite(13, millis() % 600 < 300)
        digitalWrite(6, millis() % 1400 < 700)
        digitalWrite(9, not digitalReadPullup(2))
        wait(100)
  - blocks: |
      loop:
        digitalWrite(13, millis() % 600 < 300)
        digitalWrite(6, millis() % 1400 < 700)
        digitalWrite(9, not digitalReadPullup(2))
        waitUntil(digitalReadPullup(2))
accept:
  The same round from another starting point: [digitalWrite < to >, digitalWrite < to > (2)]

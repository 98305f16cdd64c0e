id: cfec02c1-4402-4057-8de7-fc8801b717a9
title: { en: Dimmer without code, es: Regulador sin código }
icon: dimmer-without-code
task: build
difficulty: hard
allowedParts: [uno, potentiometer, led, resistor, breadboard]
body:
  en: |
    Dim an LED with a potentiometer and no program. No position of the knob may cause a warning. You can change the
    potentiometer’s resistance too.

    - Knob at 0%: 1 to 3 mA
    - Knob at 50%: 3.5 to 8 mA
    - Knob at 100%: 12 to 20 mA
  es: |
    Regula un LED con un potenciómetro y sin programa. Ninguna posición puede provocar un aviso. También puedes
    cambiar la resistencia del potenciómetro.

    - Al 0 %: de 1 a 3 mA
    - Al 50 %: de 3,5 a 8 mA
    - Al 100 %: de 12 a 20 mA
tests:
  - type: behavior
    title: { en: Glows faintly at 0%, es: Brilla muy poco al 0 % }
    inputs:
      - { atMs: 0, part: potentiometer, value: 0 }
    expect:
      - { of: led, measure: currentMa, stays: [1, 3], fromMs: 500, toMs: 1500 }
  - type: behavior
    title: { en: Is brighter at 50%, es: Brilla más al 50 % }
    inputs:
      - { atMs: 0, part: potentiometer, value: 0.5 }
    expect:
      - { of: led, measure: currentMa, stays: [3.5, 8], fromMs: 500, toMs: 1500 }
  - type: behavior
    title: { en: Is brightest at 100%, es: Brilla al máximo al 100 % }
    inputs:
      - { atMs: 0, part: potentiometer, value: 1 }
    expect:
      - { of: led, measure: currentMa, stays: [12, 20], fromMs: 500, toMs: 1500 }
  - type: safety
    title: { en: Is safe in every position, es: Es seguro en cualquier posición }
    inputs:
      - { atMs: 0, part: potentiometer, value: 0 }
      - { atMs: 1000, part: potentiometer, value: 0.1 }
      - { atMs: 2000, part: potentiometer, value: 0.5 }
      - { atMs: 3000, part: potentiometer, value: 0.9 }
      - { atMs: 4000, part: potentiometer, value: 1 }
  - type: code
    title: { en: Works without a program, es: Funciona sin programa }
    avoids: [digitalWrite, analogWrite, tone]
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
solution:
  parts:
    led: { type: led, color: red, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    knob: { type: potentiometer, resistanceOhms: 1000, at: [220, 60] }
  wires: ['knob:wiper r1:2', 'r1:1 led:anode', 'led:cathode uno:GND1', 'uno:5V knob:2']
wrong:
  - parts:
      knob: { resistanceOhms: 10000 }
  - remove: [r1]
    wires: ['knob:wiper led:anode']
  - wires: ['uno:5V r1:2']

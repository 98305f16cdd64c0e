id: 81946655-04e4-4677-a81f-36c51b9ae15a
title: { en: Afterglow, es: Luz que se desvanece }
icon: afterglow
task: build
difficulty: hard
allowedParts: [uno, pushButton, capacitor, led, resistor, breadboard]
body:
  en: |
    A car’s inside light fades out slowly. Make this LED light with at least 2 mA while the button is held, and fade
    after you let go: still glowing 2 s later, but dark within 8 s. Store the charge in a capacitor. No program is
    needed.
  es: |
    La luz interior de un coche se apaga poco a poco. Haz que este LED se encienda con al menos 2 mA al presionar el
    pulsador y se desvanezca al soltarlo: debe seguir brillando 2 s después, y apagarse antes de 8 s. Guarda la carga en
    un condensador. No hace falta programa.
tests:
  - type: behavior
    title: { en: Lights only once it is pressed, es: Solo se enciende al presionar }
    inputs: &press
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 1500, part: pushButton, value: 0 }
    expect:
      - { of: led, stays: off, toMs: 500 }
      - { of: led, measure: currentMa, stays: [2, 20], fromMs: 1200, toMs: 1500 }
  - type: behavior
    title: { en: Fades for at least 2 s, es: Se desvanece durante al menos 2 s }
    inputs: *press
    expect:
      - { of: led, stays: on, fromMs: 1500, toMs: 3500 }
      - { of: led, measure: currentMa, ramps: down, fromMs: 1500, toMs: 3500 }
  - type: behavior
    title: { en: Goes dark within 8 s, es: Se apaga antes de 8 s }
    inputs: *press
    expect:
      - { of: led, becomes: on, fromMs: 500, toMs: 1500 }
      - { of: led, stays: off, fromMs: 9500, toMs: 10000 }
  - { type: part, title: { en: Has a capacitor, es: Tiene un condensador }, part: capacitor }
  - type: safety
    title: { en: Runs with no warnings, es: Funciona sin avisos }
    inputs: *press
starter:
  parts:
    uno: { type: uno, at: [0, 0] }
    led: { type: led, color: white, at: [60, -150] }
    button: { type: pushButton, at: [250, -140] }
solution:
  parts:
    r1: { type: resistor, resistanceOhms: 1000, at: [110, -80] }
    capacitor: { type: capacitor, capacitanceMicrofarads: 1000, at: [190, -150] }
  wires:
    - uno:5V button:2b
    - button:1b capacitor:positive
    - capacitor:negative uno:GND1
    - capacitor:positive r1:2
    - r1:1 led:anode
    - led:cathode uno:GND1
right:
  - { parts: { r1: { resistanceOhms: 220 }, capacitor: { capacitanceMicrofarads: 4700 } } }
wrong:
  - { remove: [capacitor] }
  - { parts: { r1: { resistanceOhms: 220 } } }

id: e9b90048-e396-4da5-9df7-b5d0fed3bd70
title: { en: Burnt toast meter, es: Medidor de tostadas }
icon: toast-meter
task: code
difficulty: easy
allowedParts: [uno, gasSensor, ledBarGraph, resistor]
body:
  en: |
    How burnt is breakfast? Light one bar for every full 10% of the gas sensor’s level: none below 10%, three at 32%,
    and all ten at 100%. Follow the smoke within 1 s.
  es: |
    ¿Cuánto se quemó el desayuno? Enciende una barra por cada 10 % completo del nivel del sensor de gas: ninguna por
    debajo del 10 %, tres al 32 % y las diez al 100 %. Sigue al humo en menos de 1 s.
tests:
  - type: behavior
    title: { en: Three bars at 32%, es: Tres barras al 32 % }
    inputs: [{ atMs: 0, part: gasSensor, value: 0.32 }]
    expect: [{ of: ledBarGraph, stays: 3, fromMs: 1000, toMs: 1500 }]
  - type: behavior
    title: { en: All ten at 100%, es: Las diez al 100 % }
    inputs: [{ atMs: 0, part: gasSensor, value: 1 }]
    expect: [{ of: ledBarGraph, stays: 10, fromMs: 1000, toMs: 1500 }]
  - type: behavior
    title: { en: Drops as the smoke clears, es: Baja cuando se va el humo }
    inputs:
      - { atMs: 0, part: gasSensor, value: 0.93 }
      - { atMs: 1500, part: gasSensor, value: 0.58 }
      - { atMs: 3000, part: gasSensor, value: 0.04 }
    expect:
      - { of: ledBarGraph, stays: 9, fromMs: 1000, toMs: 1500 }
      - { of: ledBarGraph, stays: 5, fromMs: 2500, toMs: 3000 }
      - { of: ledBarGraph, stays: off, fromMs: 4000, toMs: 4500 }
starter:
  parts:
    uno: { type: uno, at: [0, 0] }
    bar: { type: ledBarGraph, at: [140, -250] }
    r1: { type: resistor, resistanceOhms: 470, rotation: 90, at: [90, -130] }
    r2: { type: resistor, resistanceOhms: 470, rotation: 90, at: [110, -130] }
    r3: { type: resistor, resistanceOhms: 470, rotation: 90, at: [130, -130] }
    r4: { type: resistor, resistanceOhms: 470, rotation: 90, at: [150, -130] }
    r5: { type: resistor, resistanceOhms: 470, rotation: 90, at: [170, -130] }
    r6: { type: resistor, resistanceOhms: 470, rotation: 90, at: [190, -130] }
    r7: { type: resistor, resistanceOhms: 470, rotation: 90, at: [210, -130] }
    r8: { type: resistor, resistanceOhms: 470, rotation: 90, at: [230, -130] }
    r9: { type: resistor, resistanceOhms: 470, rotation: 90, at: [250, -130] }
    r10: { type: resistor, resistanceOhms: 470, rotation: 90, at: [270, -130] }
    gas: { type: gasSensor, at: [50, 230] }
  wires:
    - uno:11 r1:2
    - r1:1 bar:a1
    - bar:c1 uno:GND1
    - uno:10 r2:2
    - r2:1 bar:a2
    - bar:c2 bar:c1
    - uno:9 r3:2
    - r3:1 bar:a3
    - bar:c3 bar:c2
    - uno:8 r4:2
    - r4:1 bar:a4
    - bar:c4 bar:c3
    - uno:7 r5:2
    - r5:1 bar:a5
    - bar:c5 bar:c4
    - uno:6 r6:2
    - r6:1 bar:a6
    - bar:c6 bar:c5
    - uno:5 r7:2
    - r7:1 bar:a7
    - bar:c7 bar:c6
    - uno:4 r8:2
    - r8:1 bar:a8
    - bar:c8 bar:c7
    - uno:3 r9:2
    - r9:1 bar:a9
    - bar:c9 bar:c8
    - uno:2 r10:2
    - r10:1 bar:a10
    - bar:c10 bar:c9
    - gas:vcc uno:5V
    - gas:gnd uno:GND2
    - gas:analogOut uno:A0
  blocks: |
    loop:
      wait(50)
solution:
  blocks: |
    loop:
      barShow(bar, sensorLevel(gas) / 10)
      wait(50)
right:
  - blocks: |
      loop:
        barShow(bar, map(analogRead(A0), 0, 1023, 0, 10))
        wait(900)
wrong:
  - blocks: |
      loop:
        barShow(bar, sensorLevel(gas))
        wait(50)

id: 75e2b53a-4af6-4edc-af56-a6b37b0909ff
title: { en: The dead flashlight, es: La linterna averiada }
icon: dead-flashlight
task: fault
difficulty: easy
allowedParts: [uno, pushButton, led, resistor]
body:
  en: |
    This flashlight should shine only while its button is held, with 10 to 20 mA through the LED and no warnings. It
    needs no program. Find the **two** faults in the circuit.
  es: |
    Esta linterna debería alumbrar solo mientras presionas el pulsador, con entre 10 y 20 mA por el LED y sin avisos.
    No necesita programa. Encuentra los **dos** fallos del circuito.
tests:
  - type: behavior
    title: { en: Lights when the button is pressed, es: Se enciende al presionar }
    inputs:
      - { atMs: 1500, part: pushButton, value: 1 }
    expect:
      - { of: led, stays: off, fromMs: 500, toMs: 1500 }
      - { of: led, becomes: on, fromMs: 1500, toMs: 2000 }
      - { of: led, stays: on, fromMs: 2000, toMs: 3000 }
  - type: behavior
    title: { en: Goes dark when it is released, es: Se apaga al soltar }
    inputs:
      - { atMs: 0, part: pushButton, value: 1 }
      - { atMs: 1500, part: pushButton, value: 0 }
    expect:
      - { of: led, stays: on, fromMs: 500, toMs: 1500 }
      - { of: led, becomes: off, fromMs: 1500, toMs: 2000 }
      - { of: led, stays: off, fromMs: 2000, toMs: 3000 }
  - type: behavior
    title: { en: Shines brightly, es: Alumbra con fuerza }
    inputs:
      - { atMs: 0, part: pushButton, value: 1 }
    expect:
      - { of: led, measure: currentMa, stays: [10, 20], fromMs: 500, toMs: 1500 }
  - type: safety
    title: { en: Runs with no warnings, es: Funciona sin avisos }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    led: { type: led, color: white, at: [110, 60] }
    r1: { type: resistor, resistanceOhms: 10000, at: [160, 140] }
    button: { type: pushButton, at: [250, 90] }
  wires: ['uno:5V button:2b', 'button:1b r1:2', 'r1:1 led:cathode', 'led:anode uno:GND1']
solution:
  remove: ['r1:1 led:cathode', 'led:anode uno:GND1']
  parts:
    r1: { resistanceOhms: 220 }
  wires: ['r1:1 led:anode', 'led:cathode uno:GND1']
wrong:
  - remove: [button]
    wires: ['uno:5V r1:2']
  - parts:
      r1: { resistanceOhms: 10000 }
  - parts:
      r1: { resistanceOhms: 47 }

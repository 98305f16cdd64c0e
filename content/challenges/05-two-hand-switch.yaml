id: f922971d-b177-4412-bb97-92a6521f0007
title: { en: Two-hand switch, es: A dos manos }
icon: two-hand-switch
task: build
difficulty: easy
allowedParts: [uno, pushButton, led, resistor, breadboard]
body:
  en: |
    Big machines start only when both hands are safely on their buttons. Light an LED only while **two** buttons are
    held at the same time. Use wires alone, with no program.
  es: |
    Las máquinas grandes solo arrancan con las dos manos a salvo en sus pulsadores. Enciende un LED solo mientras
    presionas **dos** pulsadores a la vez. Hazlo solo con cables, sin programa.
tests:
  - type: behavior
    title: { en: Both buttons light the LED, es: Los dos pulsadores encienden el LED }
    inputs:
      - { atMs: 1500, part: 'pushButton#1', value: 1 }
      - { atMs: 1500, part: 'pushButton#2', value: 1 }
    expect:
      - { of: led, stays: off, fromMs: 500, toMs: 1500 }
      - { of: led, becomes: on, fromMs: 1500, toMs: 2000 }
      - { of: led, stays: on, fromMs: 2000, toMs: 3000 }
  - type: behavior
    title: { en: One button is not enough, es: Con un pulsador no basta }
    inputs:
      - { atMs: 0, part: 'pushButton#1', value: 1 }
      - { atMs: 1500, part: 'pushButton#2', value: 1 }
      - { atMs: 3000, part: 'pushButton#2', value: 0 }
    expect:
      - { of: led, stays: off, fromMs: 500, toMs: 1500 }
      - { of: led, becomes: on, fromMs: 1500, toMs: 2000 }
      - { of: led, stays: on, fromMs: 2000, toMs: 3000 }
      - { of: led, becomes: off, fromMs: 3000, toMs: 3500 }
      - { of: led, stays: off, fromMs: 3500, toMs: 4500 }
  - type: behavior
    title: { en: The other is not enough either, es: Con el otro tampoco }
    inputs:
      - { atMs: 0, part: 'pushButton#2', value: 1 }
      - { atMs: 1500, part: 'pushButton#1', value: 1 }
      - { atMs: 3000, part: 'pushButton#1', value: 0 }
    expect:
      - { of: led, stays: off, fromMs: 500, toMs: 1500 }
      - { of: led, becomes: on, fromMs: 1500, toMs: 2000 }
      - { of: led, stays: on, fromMs: 2000, toMs: 3000 }
      - { of: led, becomes: off, fromMs: 3000, toMs: 3500 }
      - { of: led, stays: off, fromMs: 3500, toMs: 4500 }
  - type: code
    title: { en: Works without a program, es: Funciona sin programa }
    avoids: [digitalWrite, analogWrite, tone]
  - type: safety
    title: { en: Runs with no warnings, es: Funciona sin avisos }
    inputs:
      - { atMs: 500, part: 'pushButton#1', value: 1 }
      - { atMs: 500, part: 'pushButton#2', value: 1 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
solution:
  parts:
    led: { type: led, color: green, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    left: { type: pushButton, at: [210, 110] }
    right: { type: pushButton, at: [270, 110] }
  wires: ['left:1b r1:2', 'r1:1 led:anode', 'led:cathode uno:GND1', 'uno:5V right:2b', 'right:1b left:2b']
wrong:
  - wires: ['uno:5V left:2a']
  - remove: ['right:1b left:2b']
    wires: ['uno:5V left:2a', 'right:1a left:1a']
accept:
  A dim LED is still lit: [r1 times 10]

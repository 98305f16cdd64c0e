id: 0f91127a-e260-4861-b2f2-6705e3b58e54
title: { en: Do not disturb, es: No molestar }
icon: door-sign
task: build
difficulty: easy
allowedParts: [uno, slideSwitch, led, resistor, breadboard]
body:
  en: |
    Make a sign for your door. With the switch to the left, only the green LED is on. With it to the right, only the red
    one is. It needs no program, but it does need one more kind of part.
  es: |
    Haz un cartel para tu puerta. Con el interruptor a la izquierda, solo se enciende el LED verde. A la derecha, solo
    el rojo. No necesita programa, pero sí otro tipo de pieza.
tests:
  - type: behavior
    title: { en: 'Left: only green', es: 'Izquierda: solo el verde' }
    inputs: [{ atMs: 0, part: slideSwitch, value: 0 }]
    expect:
      - { of: led.green, stays: on, fromMs: 500, toMs: 1500 }
      - { of: led.red, stays: off, fromMs: 500, toMs: 1500 }
  - type: behavior
    title: { en: 'Right: only red', es: 'Derecha: solo el rojo' }
    inputs: [{ atMs: 0, part: slideSwitch, value: 1 }]
    expect:
      - { of: led.green, stays: off, fromMs: 500, toMs: 1500 }
      - { of: led.red, stays: on, fromMs: 500, toMs: 1500 }
  - type: behavior
    title: { en: Changes back again, es: Vuelve a cambiar }
    inputs:
      - { atMs: 0, part: slideSwitch, value: 1 }
      - { atMs: 1000, part: slideSwitch, value: 0 }
    expect:
      - { of: led.green, stays: on, fromMs: 1500, toMs: 2500 }
      - { of: led.red, stays: off, fromMs: 1500, toMs: 2500 }
  - type: safety
    title: { en: Runs with no warnings, es: Funciona sin avisos }
    inputs: [{ atMs: 1000, part: slideSwitch, value: 1 }]
starter:
  parts:
    uno: { type: uno, at: [0, 0] }
    green: { type: led, color: green, at: [60, -170] }
    red: { type: led, color: red, at: [130, -170] }
    switch: { type: slideSwitch, at: [210, -160] }
solution:
  parts:
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [110, -80] }
  wires:
    - uno:5V switch:common
    - switch:1 green:anode
    - switch:2 red:anode
    - green:cathode r1:1
    - red:cathode r1:1
    - r1:2 uno:GND1
right:
  - remove: ['uno:5V switch:common', 'green:cathode r1:1', 'red:cathode r1:1', 'r1:2 uno:GND1']
    wires: ['uno:5V r1:2', 'r1:1 switch:common', 'green:cathode uno:GND1', 'red:cathode uno:GND1']
wrong:
  - { remove: [r1], wires: ['green:cathode uno:GND1', 'red:cathode uno:GND1'] }
  - { remove: ['switch:1 green:anode'], wires: ['uno:5V green:anode'] }
accept:
  The task sets no brightness: [r1 times 10]

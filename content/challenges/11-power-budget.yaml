id: 05e8a0e8-bc93-489a-9502-da823fa4e78b
title: { en: Power budget, es: Cada miliamperio cuenta }
icon: power-budget
task: build
difficulty: medium
allowedParts: [uno, led, resistor, breadboard]
body:
  en: |
    A satellite has no current to waste. Keep three LEDs lit from 5V, each with its own current. An LED takes 2 V, and
    its resistor gets the rest. By Ohm’s law, its ohms are its volts × 1000 ÷ its milliamps.

    - Red: 14 to 16 mA
    - Yellow: 5.5 to 6.5 mA
    - Green: 1.8 to 2.2 mA
  es: |
    En un satélite no sobra corriente. Mantén encendidos tres LED desde 5V, cada uno con su corriente. Un LED se queda
    con 2 V y su resistencia, con el resto. Por la ley de Ohm, sus ohmios son sus voltios × 1000 ÷ sus miliamperios.

    - Rojo: de 14 a 16 mA
    - Amarillo: de 5,5 a 6,5 mA
    - Verde: de 1,8 a 2,2 mA
tests:
  - type: behavior
    title: { en: Red gets about 15 mA, es: El rojo recibe unos 15 mA }
    expect:
      - { of: led.red, measure: currentMa, stays: [14, 16], fromMs: 500, toMs: 3000 }
  - type: behavior
    title: { en: Yellow gets about 6 mA, es: El amarillo recibe unos 6 mA }
    expect:
      - { of: led.yellow, measure: currentMa, stays: [5.5, 6.5], fromMs: 500, toMs: 3000 }
  - type: behavior
    title: { en: Green gets about 2 mA, es: El verde recibe unos 2 mA }
    expect:
      - { of: led.green, measure: currentMa, stays: [1.8, 2.2], fromMs: 500, toMs: 3000 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
solution:
  parts:
    red: { type: led, color: red, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 200, rotation: 90, at: [120, 110] }
    yellow: { type: led, color: yellow, at: [150, 30] }
    r2: { type: resistor, resistanceOhms: 500, rotation: 90, at: [160, 110] }
    green: { type: led, color: green, at: [190, 30] }
    r3: { type: resistor, resistanceOhms: 1500, rotation: 90, at: [200, 110] }
  wires:
    - uno:5V r1:2
    - r1:1 red:anode
    - red:cathode uno:GND1
    - uno:5V r2:2
    - r2:1 yellow:anode
    - yellow:cathode uno:GND1
    - uno:5V r3:2
    - r3:1 green:anode
    - green:cathode uno:GND1
wrong:
  - parts:
      r1: { resistanceOhms: 220 }
      r2: { resistanceOhms: 220 }
      r3: { resistanceOhms: 220 }
  - parts:
      r1: { resistanceOhms: 333 }
      r2: { resistanceOhms: 833 }
      r3: { resistanceOhms: 2500 }

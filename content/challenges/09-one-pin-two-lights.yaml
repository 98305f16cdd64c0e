id: 0aaba369-a04f-4077-a9cf-a2451017b8a7
title: { en: 'One pin, two lights', es: 'Un pin, dos luces' }
icon: one-pin-two-lights
task: build
difficulty: medium
allowedParts: [uno, led, resistor, breadboard]
body:
  en: |
    The program switches pin 13 every second. Connect a red and a green LED to **that one pin**, so that only the red
    one shines while it is HIGH, and only the green one while it is LOW. Current can flow into a pin too!
  es: |
    El programa cambia el pin 13 cada segundo. Conecta un LED rojo y uno verde a **ese único pin**, de modo que en
    HIGH solo brille el rojo y en LOW solo el verde. ¡La corriente también puede entrar en un pin!
tests:
  - type: behavior
    title: { en: Red shines while the pin is HIGH, es: El rojo brilla con el pin en HIGH }
    expect:
      - { of: led.red, stays: on, fromMs: 100, toMs: 900 }
      - { of: led.red, stays: off, fromMs: 1100, toMs: 1900 }
      - { of: led.red, blinksEveryMs: 2000, toMs: 5000 }
  - type: behavior
    title: { en: Green shines while the pin is LOW, es: El verde brilla con el pin en LOW }
    expect:
      - { of: led.green, stays: off, fromMs: 100, toMs: 900 }
      - { of: led.green, stays: on, fromMs: 1100, toMs: 1900 }
      - { of: led.green, blinksEveryMs: 2000, toMs: 5000 }
  - type: connection
    title: { en: The red LED uses pin 13, es: El LED rojo usa el pin 13 }
    from: 'led.red:anode'
    to: 'uno:13'
  - type: connection
    title: { en: The green LED uses pin 13, es: El LED verde usa el pin 13 }
    from: led.green
    to: 'uno:13'
  - type: safety
    title: { en: Runs with no warnings, es: Funciona sin avisos }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
  blocks: |
    loop:
      digitalWrite(13, HIGH)
      wait(1000)
      digitalWrite(13, LOW)
      wait(1000)
solution:
  parts:
    red: { type: led, color: red, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    green: { type: led, color: green, at: [150, 30] }
    r2: { type: resistor, resistanceOhms: 220, rotation: 90, at: [160, 110] }
  wires:
    - uno:13 r1:2
    - r1:1 red:anode
    - red:cathode uno:GND1
    - uno:5V r2:2
    - r2:1 green:anode
    - green:cathode uno:13
wrong:
  - remove: ['uno:5V r2:2', 'green:cathode uno:13']
    wires: ['uno:13 r2:2', 'green:cathode uno:GND1']
  - remove: ['uno:5V r2:2', 'green:cathode uno:13']
    wires: ['uno:9 r2:2', 'green:cathode uno:GND1']
    blocks: |
      loop:
        digitalWrite(13, HIGH)
        digitalWrite(9, LOW)
        wait(1000)
        digitalWrite(13, LOW)
        digitalWrite(9, HIGH)
        wait(1000)
accept:
  A dim LED is still lit: [r1 times 10, r2 times 10]

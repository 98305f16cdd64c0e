id: 7f98fa6f-85bf-44ec-ac8c-14cbbb298316
title: { en: Traffic chaos, es: Caos en el cruce }
icon: traffic-chaos
task: fault
difficulty: medium
allowedParts: [uno, led, resistor]
body:
  en: |
    This traffic light should start with red for 3 s, then show green for 2 s and yellow for 1 s, over and over, with
    one light on at a time. Find the **three** faults in the wires and the program.
  es: |
    Este semáforo debería empezar con 3 s de rojo y seguir con 2 s de verde y 1 s de amarillo, una y otra vez, con una
    sola luz encendida. Encuentra los **tres** fallos de los cables y del programa.
tests:
  - type: behavior
    title: { en: Green comes after red, es: Después del rojo viene el verde }
    expect:
      - { of: led.red, stays: on, fromMs: 100, toMs: 2900 }
      - { of: led.yellow, stays: off, fromMs: 100, toMs: 2900 }
      - { of: led.green, stays: off, fromMs: 100, toMs: 2900 }
      - { of: led.green, becomes: on, fromMs: 2900, toMs: 3150 }
  - type: behavior
    title: { en: Green lasts 2 s, es: El verde dura 2 s }
    expect:
      - { of: led.green, stays: on, fromMs: 3100, toMs: 4900 }
      - { of: led.red, stays: off, fromMs: 3100, toMs: 4900 }
      - { of: led.yellow, stays: off, fromMs: 3100, toMs: 4900 }
  - type: behavior
    title: { en: Yellow shines alone for 1 s, es: Durante 1 s solo brilla el amarillo }
    expect:
      - { of: led.yellow, stays: on, fromMs: 5100, toMs: 5900 }
      - { of: led.red, stays: off, fromMs: 5100, toMs: 5900 }
      - { of: led.green, stays: off, fromMs: 5100, toMs: 5900 }
  - type: behavior
    title: { en: The second round is right too, es: La segunda vuelta también sale bien }
    expect:
      - { of: led.red, stays: on, fromMs: 6100, toMs: 8900 }
      - { of: led.yellow, stays: off, fromMs: 6100, toMs: 8900 }
      - { of: led.green, stays: off, fromMs: 6100, toMs: 8900 }
      - { of: led.green, stays: on, fromMs: 9100, toMs: 10900 }
      - { of: led.red, stays: off, fromMs: 9100, toMs: 10900 }
      - { of: led.yellow, stays: off, fromMs: 9100, toMs: 10900 }
      - { of: led.yellow, stays: on, fromMs: 11100, toMs: 11900 }
      - { of: led.red, stays: off, fromMs: 11100, toMs: 11900 }
      - { of: led.green, stays: off, fromMs: 11100, toMs: 11900 }
starter:
  scene: { type: crossing }
  parts:
    uno: { type: uno, at: [0, 200] }
    red: { type: led, color: red, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    yellow: { type: led, color: yellow, at: [150, 30] }
    r2: { type: resistor, resistanceOhms: 220, rotation: 90, at: [160, 110] }
    green: { type: led, color: green, at: [190, 30] }
    r3: { type: resistor, resistanceOhms: 220, rotation: 90, at: [200, 110] }
  wires:
    - uno:13 r1:2
    - r1:1 red:anode
    - red:cathode uno:GND1
    - uno:6 r2:2
    - r2:1 yellow:anode
    - yellow:cathode red:cathode
    - uno:9 r3:2
    - r3:1 green:anode
    - green:cathode yellow:cathode
  blocks: |
    loop:
      digitalWrite(13, HIGH)
      wait(3000)
      digitalWrite(13, LOW)
      digitalWrite(6, HIGH)
      wait(200)
      digitalWrite(6, LOW)
      digitalWrite(9, HIGH)
      wait(1000)
solution:
  remove: ['uno:6 r2:2', 'uno:9 r3:2']
  wires: ['uno:9 r2:2', 'uno:6 r3:2']
  blocks: |
    loop:
      digitalWrite(13, HIGH)
      wait(3000)
      digitalWrite(13, LOW)
      digitalWrite(6, HIGH)
      wait(2000)
      digitalWrite(6, LOW)
      digitalWrite(9, HIGH)
      wait(1000)
      digitalWrite(9, LOW)
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(3000)
        digitalWrite(13, LOW)
        digitalWrite(6, HIGH)
        wait(2000)
        digitalWrite(6, LOW)
        digitalWrite(9, HIGH)
        wait(1000)
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)

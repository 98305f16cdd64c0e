id: ad3bc266-61a6-4133-a9f8-65432e734e79
title: { en: Fuel gauge, es: Indicador de combustible }
icon: fuel-gauge
task: code
difficulty: easy
allowedParts: [uno, potentiometer, servo]
body:
  en: |
    The knob on A0 is the fuel level, and the servo on pin 9 is the needle. It points to 150° when the tank is empty
    (reading 0), to 30° when it is full (1023), and moves evenly in between. Follow the knob within 1 s.
  es: |
    El potenciómetro de A0 es el nivel de combustible y el servo del pin 9 es la aguja. Marca 150° con el depósito
    vacío (lectura 0), 30° con el depósito lleno (1023) y se mueve de forma proporcional entre los dos. Sigue al
    potenciómetro en menos de 1 s.
tests:
  - type: behavior
    title: { en: Empty points to 150°, es: Vacío marca 150° }
    inputs:
      - { atMs: 0, part: potentiometer, value: 0 }
    expect:
      - { of: servo, stays: 150, fromMs: 1000, toMs: 2000 }
  - type: behavior
    title: { en: Full points to 30°, es: Lleno marca 30° }
    inputs:
      - { atMs: 0, part: potentiometer, value: 1 }
    expect:
      - { of: servo, stays: 30, fromMs: 1000, toMs: 2000 }
  - type: behavior
    title: { en: A quarter tank points to 120°, es: Un cuarto de depósito marca 120° }
    inputs:
      - { atMs: 0, part: potentiometer, value: 0.25 }
    expect:
      - { of: servo, stays: 120, fromMs: 1000, toMs: 2000 }
  - type: behavior
    title: { en: Follows the level as it drops, es: Sigue el nivel mientras baja }
    inputs:
      - { atMs: 0, part: potentiometer, value: 0.9 }
      - { atMs: 2000, part: potentiometer, value: 0.6 }
      - { atMs: 4000, part: potentiometer, value: 0.1 }
    expect:
      - { of: servo, stays: 42, fromMs: 1000, toMs: 2000 }
      - { of: servo, becomes: 78, fromMs: 2000, toMs: 3000 }
      - { of: servo, stays: 78, fromMs: 3000, toMs: 4000 }
      - { of: servo, becomes: 138, fromMs: 4000, toMs: 5000 }
      - { of: servo, stays: 138, fromMs: 5000, toMs: 6000 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    servo: { type: servo, at: [-30, 20] }
    knob: { type: potentiometer, at: [310, 300] }
  wires:
    - servo:gnd uno:GND1
    - servo:vcc uno:5V
    - uno:9 servo:signal
    - knob:1 uno:GND2
    - knob:wiper uno:A0
    - knob:2 uno:5V
solution:
  blocks: |
    loop:
      servoWrite(9, map(analogRead(A0), 0, 1023, 150, 30))
      wait(20)
wrong:
  - blocks: |
      loop:
        servoWrite(9, map(analogRead(A0), 0, 1023, 30, 150))
        wait(20)
  - blocks: |
      loop:
        if analogRead(A0) < 512:
          servoWrite(9, 150)
        else:
          servoWrite(9, 30)
        wait(20)

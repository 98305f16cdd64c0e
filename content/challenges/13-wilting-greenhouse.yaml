id: db5ac072-c52e-4ef3-bc53-a0251bc10908
title: { en: The wilting greenhouse, es: El invernadero sofocante }
icon: wilting-greenhouse
task: fault
difficulty: medium
allowedParts: [uno, temperatureSensor, servo]
body:
  en: |
    The servo should move the window within 1 s of a change in temperature. Find the **three** faults before the
    tomatoes wilt.

    - Up to 25 °C: closed, at 0°
    - Above 25 °C: half open, at 60°
    - Above 35 °C: wide open, at 120°
  es: |
    El servo debería mover la ventana en menos de 1 s cuando cambia la temperatura. Encuentra los **tres** fallos
    antes de que se marchiten los tomates.

    - Hasta 25 °C: cerrada, a 0°
    - Más de 25 °C: entreabierta, a 60°
    - Más de 35 °C: abierta del todo, a 120°
tests:
  - type: behavior
    title: { en: Half open on a warm day, es: Entreabierta en un día templado }
    inputs:
      - { atMs: 0, part: temperatureSensor, value: 33 }
      - { atMs: 2000, part: temperatureSensor, value: 27 }
    expect:
      - { of: servo, stays: 60, fromMs: 1000, toMs: 2000 }
      - { of: servo, stays: 60, fromMs: 2000, toMs: 4000 }
  - type: behavior
    title: { en: Wide open on a hot day, es: Abierta del todo en un día caluroso }
    inputs:
      - { atMs: 0, part: temperatureSensor, value: 37 }
    expect:
      - { of: servo, stays: 120, fromMs: 1000, toMs: 2000 }
  - type: behavior
    title: { en: Opens as the morning warms up, es: Se abre cuando sube la temperatura }
    inputs:
      - { atMs: 0, part: temperatureSensor, value: 23 }
      - { atMs: 2000, part: temperatureSensor, value: 28 }
    expect:
      - { of: servo, stays: 0, fromMs: 1000, toMs: 2000 }
      - { of: servo, becomes: 60, fromMs: 2000, toMs: 3000 }
      - { of: servo, stays: 60, fromMs: 3000, toMs: 4000 }
  - type: behavior
    title: { en: Closes on a cool evening, es: Se cierra cuando refresca }
    inputs:
      - { atMs: 0, part: temperatureSensor, value: 40 }
      - { atMs: 2000, part: temperatureSensor, value: 15 }
    expect:
      - { of: servo, stays: 120, fromMs: 1000, toMs: 2000 }
      - { of: servo, becomes: 0, fromMs: 2000, toMs: 3000 }
      - { of: servo, stays: 0, fromMs: 3000, toMs: 4000 }
starter:
  scene: { type: greenhouse }
  parts:
    uno: { type: uno, at: [0, 200] }
    servo: { type: servo, at: [-30, 20] }
    sensor: { type: temperatureSensor, at: [310, 320] }
  wires:
    - servo:gnd uno:GND1
    - servo:vcc uno:5V
    - uno:9 servo:signal
    - sensor:vcc uno:5V
    - sensor:out uno:A1
    - sensor:gnd uno:GND2
  blocks: |
    setup:
      set temp = temperature(A0)
    loop:
      if temp > 25:
        servoWrite(9, 60)
      else if temp > 35:
        servoWrite(9, 120)
      else:
        servoWrite(9, 0)
      wait(100)
solution:
  remove: ['sensor:out uno:A1']
  wires: ['sensor:out uno:A0']
  blocks: |
    loop:
      set temp = temperature(A0)
      if temp > 35:
        servoWrite(9, 120)
      else if temp > 25:
        servoWrite(9, 60)
      else:
        servoWrite(9, 0)
      wait(100)
wrong:
  - blocks: |
      loop:
        set temp = temperature(A0)
        if temp > 25:
          servoWrite(9, 60)
        else if temp > 35:
          servoWrite(9, 120)
        else:
          servoWrite(9, 0)
        wait(100)
  - blocks: |
      setup:
        set temp = temperature(A0)
      loop:
        if temp > 35:
          servoWrite(9, 120)
        else if temp > 25:
          servoWrite(9, 60)
        else:
          servoWrite(9, 0)
        wait(100)

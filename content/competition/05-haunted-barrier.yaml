id: 434294ef-8dfd-42cf-b398-9f3566db24e6
title: { en: The haunted barrier, es: La barrera embrujada }
icon: haunted-barrier
task: fault
difficulty: hard
allowedParts: [uno, ultrasonicSensor, servo, led, resistor]
body:
  en: |
    This barrier has **four** faults. Here is what it should do:

    - Rest at 0°, with the LED off.
    - For a car closer than 40 cm, rise to 80° within 1 s and light the LED with 5 to 20 mA.
    - Stay up as long as the car is there, and go back to rest 2 s after it leaves.
  es: |
    Esta barrera tiene **cuatro** fallos. Esto es lo que debería hacer:

    - Reposar a 0°, con el LED apagado.
    - Si hay un auto a menos de 40 cm, subir a 80° en menos de 1 s y encender el LED con entre 5 y 20 mA.
    - Seguir arriba mientras el auto esté ahí y volver al reposo 2 s después de que se vaya.
tests:
  - type: behavior
    title: { en: Rises only for a car, es: Solo sube si llega un auto }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 45 }
      - { atMs: 2000, part: ultrasonicSensor, value: 35 }
    expect:
      - { of: servo, stays: 0, fromMs: 1000, toMs: 2000 }
      - { of: servo, becomes: 80, fromMs: 2000, toMs: 3000 }
      - { of: servo, stays: 80, fromMs: 3000, toMs: 4000 }
  - type: behavior
    title: { en: The LED shows when to drive, es: El LED indica cuándo pasar }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 150 }
      - { atMs: 2000, part: ultrasonicSensor, value: 20 }
    expect:
      - { of: led, measure: currentMa, stays: off, fromMs: 1000, toMs: 2000 }
      - { of: led, measure: currentMa, becomes: [5, 20], fromMs: 2000, toMs: 3000 }
      - { of: led, measure: currentMa, stays: [5, 20], fromMs: 3000, toMs: 4000 }
  - type: behavior
    title: { en: Never drops on a waiting car, es: Nunca baja sobre un auto parado }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 150 }
      - { atMs: 1500, part: ultrasonicSensor, value: 20 }
    expect:
      - { of: servo, stays: 0, fromMs: 1000, toMs: 1500 }
      - { of: servo, stays: 80, fromMs: 2500, toMs: 8000 }
  - type: behavior
    title: { en: Closes 2 s after the car leaves, es: Baja 2 s después de irse el auto }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 20 }
      - { atMs: 3500, part: ultrasonicSensor, value: 45 }
    expect:
      - { of: servo, stays: 80, fromMs: 3500, toMs: 5300 }
      - { of: servo, stays: 0, fromMs: 6300, toMs: 8000 }
      - { of: led, stays: off, fromMs: 6300, toMs: 8000 }
starter:
  scene: { type: gate }
  parts:
    uno: { type: uno, at: [0, 200] }
    servo: { type: servo, at: [-30, 20] }
    led: { type: led, color: green, at: [160, 30] }
    r1: { type: resistor, resistanceOhms: 22000, rotation: 90, at: [170, 110] }
    sonar: { type: ultrasonicSensor, at: [210, 50] }
  wires:
    - servo:gnd uno:GND1
    - servo:vcc uno:5V
    - uno:10 servo:signal
    - uno:8 r1:2
    - r1:1 led:anode
    - led:cathode uno:GND1
    - sonar:vcc uno:5V
    - uno:4 sonar:trig
    - uno:3 sonar:echo
    - sonar:gnd uno:GND3
  blocks: |
    setup:
      servoWrite(9, 0)
    loop:
      set cm = distance(4, 3)
      if cm > 0 or cm < 40:
        servoWrite(9, 80)
        digitalWrite(8, HIGH)
        wait(2000)
        servoWrite(9, 0)
        digitalWrite(8, LOW)
      wait(50)
solution:
  remove: ['uno:10 servo:signal']
  parts:
    r1: { resistanceOhms: 220 }
  wires: ['uno:9 servo:signal']
  blocks: |
    setup:
      servoWrite(9, 0)
    loop:
      set cm = distance(4, 3)
      if cm > 0 and cm < 40:
        servoWrite(9, 80)
        digitalWrite(8, HIGH)
        waitUntil(distance(4, 3) >= 40)
        wait(2000)
        servoWrite(9, 0)
        digitalWrite(8, LOW)
      wait(50)
wrong:
  - parts:
      r1: { resistanceOhms: 22000 }
  - blocks: |
      setup:
        servoWrite(9, 0)
      loop:
        set cm = distance(4, 3)
        if cm > 0 and cm < 40:
          servoWrite(9, 80)
          digitalWrite(8, HIGH)
          wait(2000)
          servoWrite(9, 0)
          digitalWrite(8, LOW)
        wait(50)
  - blocks: |
      setup:
        servoWrite(9, 80)
        digitalWrite(8, HIGH)
accept:
  It still reacts in time: [wait 50 to 100, wait 50 to 25]

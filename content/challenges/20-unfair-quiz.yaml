id: 87f0a84a-e752-4552-a04f-fd55620eb8de
title: { en: The unfair quiz, es: El concurso amañado }
icon: unfair-quiz
task: fault
difficulty: hard
allowedParts: [uno, pushButton, led, resistor]
body:
  en: |
    Red’s button is on pin 5, and Blue’s is on pin 2. Whoever presses first, even by 0.05 s, gets their LED at once
    for 2 s, while the other is locked out. Then both are dark until the next press. Find the **three** faults.
  es: |
    El pulsador de Rojo está en el pin 5 y el de Azul, en el 2. A quien presiona primero, aunque sea por 0,05 s, se le
    enciende su LED al instante durante 2 s, y el otro queda bloqueado. Luego los dos se apagan hasta la siguiente
    pulsación. Encuentra los **tres** fallos.
tests:
  - type: behavior
    title: { en: Blue can answer, es: Azul puede responder }
    inputs:
      - { atMs: 900, part: pushButton@2, value: 1 }
      - { atMs: 1900, part: pushButton@2, value: 0 }
    expect:
      - { of: led.blue, stays: off, toMs: 900 }
      - { of: led.blue, becomes: on, fromMs: 900, toMs: 1900 }
  - type: behavior
    title: { en: Red wins a close race, es: Rojo gana por muy poco }
    inputs:
      - { atMs: 1130, part: pushButton@5, value: 1 }
      - { atMs: 1190, part: pushButton@2, value: 1 }
      - { atMs: 1530, part: pushButton@5, value: 0 }
      - { atMs: 1590, part: pushButton@2, value: 0 }
    expect:
      - { of: led.red, becomes: on, fromMs: 1130, toMs: 1230 }
      - { of: led.blue, stays: off, fromMs: 1130, toMs: 2930 }
  - type: behavior
    title: { en: Blue wins a close race, es: Azul gana por muy poco }
    inputs:
      - { atMs: 1210, part: pushButton@2, value: 1 }
      - { atMs: 1270, part: pushButton@5, value: 1 }
      - { atMs: 1610, part: pushButton@2, value: 0 }
      - { atMs: 1670, part: pushButton@5, value: 0 }
    expect:
      - { of: led.blue, becomes: on, fromMs: 1210, toMs: 1310 }
      - { of: led.red, stays: off, fromMs: 1210, toMs: 3010 }
  - type: behavior
    title: { en: The light goes out after 2 s, es: La luz se apaga a los 2 s }
    inputs:
      - { atMs: 900, part: pushButton@5, value: 1 }
      - { atMs: 1300, part: pushButton@5, value: 0 }
    expect:
      - { of: led.red, sequence: [{ is: on, forMs: 2000 }, { is: off }], fromMs: 900, toMs: 5000 }
      - { of: led.red, stays: off, fromMs: 3500, toMs: 6000 }
      - { of: led.blue, stays: off, fromMs: 1300, toMs: 6000 }
  - type: behavior
    title: { en: The next question starts fresh, es: La siguiente pregunta empieza de cero }
    inputs:
      - { atMs: 900, part: pushButton@5, value: 1 }
      - { atMs: 1300, part: pushButton@5, value: 0 }
      - { atMs: 4000, part: pushButton@2, value: 1 }
      - { atMs: 4400, part: pushButton@2, value: 0 }
    expect:
      - { of: led.blue, becomes: on, fromMs: 4000, toMs: 4100 }
      - { of: led.red, stays: off, fromMs: 4000, toMs: 5800 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    red: { type: led, color: red, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    blue: { type: led, color: blue, at: [150, 30] }
    r2: { type: resistor, resistanceOhms: 220, rotation: 90, at: [160, 110] }
    left: { type: pushButton, at: [210, 110] }
    right: { type: pushButton, at: [270, 110] }
  wires:
    - uno:13 r1:2
    - r1:1 red:anode
    - red:cathode uno:GND1
    - uno:9 r2:2
    - r2:1 blue:anode
    - blue:cathode red:cathode
    - uno:5 left:1b
    - uno:3 right:1b
    - left:2a right:2a
    - right:2b uno:GND3
  blocks: |
    loop:
      if not digitalReadPullup(5):
        set led = 13
      if not digitalReadPullup(2):
        set led = 9
      if led > 0:
        digitalWrite(led, HIGH)
        wait(2000)
        digitalWrite(led, LOW)
      wait(500)
solution:
  remove: ['uno:3 right:1b']
  wires: ['uno:2 right:1b']
  blocks: |
    loop:
      if not digitalReadPullup(5):
        set led = 13
      if not digitalReadPullup(2):
        set led = 9
      if led > 0:
        digitalWrite(led, HIGH)
        wait(2000)
        digitalWrite(led, LOW)
        set led = 0
      wait(10)
wrong:
  - blocks: |
      loop:
        if not digitalReadPullup(5):
          set led = 13
        if not digitalReadPullup(2):
          set led = 9
        if led > 0:
          digitalWrite(led, HIGH)
          wait(2000)
          digitalWrite(led, LOW)
        wait(10)
  - blocks: |
      loop:
        if not digitalReadPullup(5):
          set led = 13
        if not digitalReadPullup(2):
          set led = 9
        if led > 0:
          digitalWrite(led, HIGH)
          wait(2000)
          digitalWrite(led, LOW)
          set led = 0
        wait(500)

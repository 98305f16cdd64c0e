id: 2736e173-5513-4051-a6be-97a73c968b2c
title: { en: Room for three, es: Solo caben tres }
icon: parking-lot
task: code
difficulty: hard
allowedParts: [uno, pushButton, led, resistor]
body:
  en: |
    Count the cars in a garage that starts empty. The button on pin 5 adds one, and the one on pin 2 takes one away.
    Read both with the pull-up.

    - Print the count once for each press, however long it is. Presses can be 1 s apart.
    - The count never goes below 0 or above 3.
    - The LED on pin 13 is on only while there are 3 cars.
  es: |
    Cuenta los autos de un garaje que empieza vacío. El pulsador del pin 5 suma uno y el del pin 2 resta uno. Lee los
    dos con pull-up.

    - Imprime la cuenta una vez por pulsación, dure lo que dure. Puede haber una por segundo.
    - La cuenta nunca baja de 0 ni pasa de 3.
    - El LED del pin 13 solo se enciende mientras hay 3 autos.
tests:
  - type: behavior
    title: { en: Counts cars in and out, es: Cuenta los que entran y salen }
    inputs:
      - { atMs: 500, part: pushButton@5, value: 1 }
      - { atMs: 900, part: pushButton@5, value: 0 }
      - { atMs: 1500, part: pushButton@5, value: 1 }
      - { atMs: 1900, part: pushButton@5, value: 0 }
      - { atMs: 2500, part: pushButton@2, value: 1 }
      - { atMs: 2900, part: pushButton@2, value: 0 }
      - { atMs: 3500, part: pushButton@2, value: 1 }
      - { atMs: 3900, part: pushButton@2, value: 0 }
    expect:
      - { printsNumbers: [1, 2, 1, 0], fromMs: 500, toMs: 4500 }
  - type: behavior
    title: { en: A slow car counts once, es: Un auto lento cuenta una vez }
    inputs:
      - { atMs: 500, part: pushButton@5, value: 1 }
      - { atMs: 3500, part: pushButton@5, value: 0 }
      - { atMs: 5000, part: pushButton@2, value: 1 }
      - { atMs: 8000, part: pushButton@2, value: 0 }
    expect:
      - { lastNumber: 1, fromMs: 500, toMs: 4500 }
      - { lineCount: 1, fromMs: 500, toMs: 4500 }
      - { lineCount: 1, fromMs: 5000, toMs: 9000 }
  - type: behavior
    title: { en: Never counts below 0, es: Nunca baja de 0 }
    inputs:
      - { atMs: 500, part: pushButton@2, value: 1 }
      - { atMs: 900, part: pushButton@2, value: 0 }
      - { atMs: 1500, part: pushButton@5, value: 1 }
      - { atMs: 1900, part: pushButton@5, value: 0 }
    expect:
      - { printsNumbers: [0, 1], fromMs: 500, toMs: 2500 }
  - type: behavior
    title: { en: Never counts above 3, es: Nunca pasa de 3 }
    inputs:
      - { atMs: 500, part: pushButton@5, value: 1 }
      - { atMs: 900, part: pushButton@5, value: 0 }
      - { atMs: 1500, part: pushButton@5, value: 1 }
      - { atMs: 1900, part: pushButton@5, value: 0 }
      - { atMs: 2500, part: pushButton@5, value: 1 }
      - { atMs: 2900, part: pushButton@5, value: 0 }
      - { atMs: 3500, part: pushButton@5, value: 1 }
      - { atMs: 3900, part: pushButton@5, value: 0 }
      - { atMs: 4500, part: pushButton@2, value: 1 }
      - { atMs: 4900, part: pushButton@2, value: 0 }
    expect:
      - { printsNumbers: [3, 3, 2], fromMs: 2500, toMs: 5500 }
  - type: behavior
    title: { en: The LED shows when it is full, es: El LED avisa cuando está lleno }
    inputs:
      - { atMs: 500, part: pushButton@5, value: 1 }
      - { atMs: 900, part: pushButton@5, value: 0 }
      - { atMs: 1500, part: pushButton@5, value: 1 }
      - { atMs: 1900, part: pushButton@5, value: 0 }
      - { atMs: 2500, part: pushButton@5, value: 1 }
      - { atMs: 2900, part: pushButton@5, value: 0 }
      - { atMs: 4000, part: pushButton@2, value: 1 }
      - { atMs: 4400, part: pushButton@2, value: 0 }
    expect:
      - { of: led, stays: off, fromMs: 100, toMs: 2500 }
      - { of: led, stays: on, fromMs: 3400, toMs: 4000 }
      - { of: led, stays: off, fromMs: 4900, toMs: 5500 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    led: { type: led, color: red, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    left: { type: pushButton, at: [210, 110] }
    right: { type: pushButton, at: [270, 110] }
  wires:
    - uno:13 r1:2
    - r1:1 led:anode
    - led:cathode uno:GND1
    - uno:5 left:1b
    - uno:2 right:1b
    - left:2a right:2a
    - right:2b uno:GND3
solution:
  blocks: |
    loop:
      if not digitalReadPullup(5):
        change cars by 1
        call report
      if not digitalReadPullup(2):
        change cars by -1
        call report
      wait(10)
    function report:
      set cars = constrain(cars, 0, 3)
      print(cars)
      digitalWrite(13, cars == 3)
      waitUntil(digitalReadPullup(5) and digitalReadPullup(2))
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)
  - blocks: |
      loop:
        if not digitalReadPullup(5):
          change cars by 1
          call report
        if not digitalReadPullup(2):
          change cars by -1
          call report
        wait(10)
      function report:
        print(cars)
        digitalWrite(13, cars == 3)
        waitUntil(digitalReadPullup(5) and digitalReadPullup(2))
accept:
  The LED may change on the release: [swap digitalWrite]

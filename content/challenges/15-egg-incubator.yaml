id: e9caeb7a-9277-43d7-a563-d75004ad8aff
title: { en: Egg incubator, es: La incubadora }
icon: egg-incubator
task: code
difficulty: hard
allowedParts: [uno, temperatureSensor, led, resistor, buzzer]
body:
  en: |
    Keep the eggs warm. Read the sensor on A0, and react within 1 s.

    - The heater (the LED on pin 13) turns on below 36 °C and off above 39 °C. In between, it stays as it was.
    - The buzzer on pin 8 sounds without a break below 30 °C and above 42 °C, and is silent otherwise.
  es: |
    Mantén calientes los huevos. Lee el sensor de A0 y reacciona en menos de 1 s.

    - El calefactor (el LED del pin 13) se enciende por debajo de 36 °C y se apaga por encima de 39 °C. Entre las dos,
      sigue como estaba.
    - El zumbador del pin 8 suena sin parar por debajo de 30 °C y por encima de 42 °C. Si no, calla.
tests:
  - type: behavior
    title: { en: 'Heats when cold, rests when hot', es: Calienta con frío y descansa con calor }
    inputs:
      - { atMs: 0, part: temperatureSensor, value: 34 }
      - { atMs: 2000, part: temperatureSensor, value: 41 }
    expect:
      - { of: led, stays: on, fromMs: 1000, toMs: 2000 }
      - { of: led, becomes: off, fromMs: 2000, toMs: 3000 }
      - { of: led, stays: off, fromMs: 3000, toMs: 4000 }
  - type: behavior
    title: { en: Keeps heating up to 39 °C, es: Sigue calentando hasta los 39 °C }
    inputs:
      - { atMs: 0, part: temperatureSensor, value: 35 }
      - { atMs: 2000, part: temperatureSensor, value: 38 }
      - { atMs: 4000, part: temperatureSensor, value: 40.5 }
    expect:
      - { of: led, stays: on, fromMs: 1000, toMs: 2000 }
      - { of: led, stays: on, fromMs: 2000, toMs: 4000 }
      - { of: led, becomes: off, fromMs: 4000, toMs: 5000 }
      - { of: led, stays: off, fromMs: 5000, toMs: 6000 }
  - type: behavior
    title: { en: Keeps resting down to 36 °C, es: Sigue apagado hasta los 36 °C }
    inputs:
      - { atMs: 0, part: temperatureSensor, value: 41 }
      - { atMs: 2000, part: temperatureSensor, value: 37 }
      - { atMs: 4000, part: temperatureSensor, value: 35 }
    expect:
      - { of: led, stays: off, fromMs: 1000, toMs: 2000 }
      - { of: led, stays: off, fromMs: 2000, toMs: 4000 }
      - { of: led, becomes: on, fromMs: 4000, toMs: 5000 }
      - { of: led, stays: on, fromMs: 5000, toMs: 6000 }
  - type: behavior
    title: { en: Sounds the alarm when too cold, es: Avisa si hace demasiado frío }
    inputs:
      - { atMs: 0, part: temperatureSensor, value: 31 }
      - { atMs: 2000, part: temperatureSensor, value: 29 }
      - { atMs: 4000, part: temperatureSensor, value: 37 }
    expect:
      - { of: buzzer, stays: off, fromMs: 1000, toMs: 2000 }
      - { of: buzzer, becomes: on, fromMs: 2000, toMs: 3000 }
      - { of: buzzer, stays: on, fromMs: 3000, toMs: 4000 }
      - { of: led, stays: on, fromMs: 3000, toMs: 4000 }
      - { of: buzzer, becomes: off, fromMs: 4000, toMs: 5000 }
      - { of: buzzer, stays: off, fromMs: 5000, toMs: 6000 }
  - type: behavior
    title: { en: Sounds the alarm when too hot, es: Avisa si hace demasiado calor }
    inputs:
      - { atMs: 0, part: temperatureSensor, value: 44 }
      - { atMs: 2000, part: temperatureSensor, value: 41 }
    expect:
      - { of: buzzer, stays: on, fromMs: 1000, toMs: 2000 }
      - { of: led, stays: off, fromMs: 1000, toMs: 2000 }
      - { of: buzzer, becomes: off, fromMs: 2000, toMs: 3000 }
      - { of: buzzer, stays: off, fromMs: 3000, toMs: 4000 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    led: { type: led, color: red, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    buzzer: { type: buzzer, at: [160, 80] }
    sensor: { type: temperatureSensor, at: [310, 320] }
  wires:
    - uno:13 r1:2
    - r1:1 led:anode
    - led:cathode uno:GND1
    - uno:8 buzzer:positive
    - buzzer:negative uno:GND1
    - sensor:vcc uno:5V
    - sensor:out uno:A0
    - sensor:gnd uno:GND2
solution:
  blocks: |
    loop:
      if temperature(A0) < 36:
        digitalWrite(13, HIGH)
      else if temperature(A0) > 39:
        digitalWrite(13, LOW)
      if temperature(A0) < 30 or temperature(A0) > 42:
        tone(8, 880)
      else:
        noTone(8)
      wait(100)
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)
  - blocks: |
      loop:
        if temperature(A0) < 37.5:
          digitalWrite(13, HIGH)
        else:
          digitalWrite(13, LOW)
        if temperature(A0) < 30 or temperature(A0) > 42:
          tone(8, 880)
        else:
          noTone(8)
        wait(100)
accept:
  The task sets no pitch: [tone 880 to 1760, tone 880 to 440]

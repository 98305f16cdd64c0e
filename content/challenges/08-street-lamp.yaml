id: 831d85bd-a1c8-4fd7-a1bc-5a933841d0a1
title: { en: Street lamp, es: La farola }
icon: street-lamp
task: code
difficulty: medium
allowedParts: [uno, lightSensor, led, resistor]
body:
  en: |
    Turn the LED on pin 13 on when it gets dark, and off again when it gets light, within 1 s. Dark means that the
    sensor on A0 reads under 300.
  es: |
    Enciende el LED del pin 13 cuando oscurezca y apágalo cuando vuelva la luz, en menos de 1 s. Está oscuro cuando el
    sensor de A0 marca menos de 300.
tests:
  - type: behavior
    title: { en: Shines all night, es: Alumbra toda la noche }
    inputs:
      - { atMs: 0, part: lightSensor, value: 0.05 }
    expect:
      - { of: led, stays: on, fromMs: 1000, toMs: 5000 }
  - type: behavior
    title: { en: Turns on at sunset, es: Se enciende al anochecer }
    inputs:
      - { atMs: 0, part: lightSensor, value: 0.9 }
      - { atMs: 2000, part: lightSensor, value: 0.1 }
    expect:
      - { of: led, stays: off, fromMs: 1000, toMs: 2000 }
      - { of: led, becomes: on, fromMs: 2000, toMs: 3000 }
      - { of: led, stays: on, fromMs: 3000, toMs: 4000 }
  - type: behavior
    title: { en: Knows a cloudy day from dusk, es: Distingue un día nublado del anochecer }
    inputs:
      - { atMs: 0, part: lightSensor, value: 0.32 }
      - { atMs: 2000, part: lightSensor, value: 0.27 }
    expect:
      - { of: led, stays: off, fromMs: 1000, toMs: 2000 }
      - { of: led, becomes: on, fromMs: 2000, toMs: 3000 }
      - { of: led, stays: on, fromMs: 3000, toMs: 4000 }
  - type: behavior
    title: { en: Turns off at sunrise, es: Se apaga al amanecer }
    inputs:
      - { atMs: 0, part: lightSensor, value: 0.1 }
      - { atMs: 2000, part: lightSensor, value: 0.8 }
      - { atMs: 4000, part: lightSensor, value: 0.1 }
    expect:
      - { of: led, stays: on, fromMs: 1000, toMs: 2000 }
      - { of: led, becomes: off, fromMs: 2000, toMs: 3000 }
      - { of: led, stays: off, fromMs: 3000, toMs: 4000 }
      - { of: led, becomes: on, fromMs: 4000, toMs: 5000 }
      - { of: led, stays: on, fromMs: 5000, toMs: 6000 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    led: { type: led, color: yellow, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
    sensor: { type: lightSensor, at: [310, 300] }
  wires:
    - uno:13 r1:2
    - r1:1 led:anode
    - led:cathode uno:GND1
    - sensor:vcc uno:5V
    - sensor:out uno:A0
    - sensor:gnd uno:GND2
solution:
  blocks: |
    loop:
      if analogRead(A0) < 300:
        digitalWrite(13, HIGH)
      else:
        digitalWrite(13, LOW)
      wait(50)
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)
  - blocks: |
      loop:
        if analogRead(A0) < 300:
          digitalWrite(13, HIGH)
        wait(50)
  - blocks: |
      loop:
        if analogRead(A0) < 512:
          digitalWrite(13, HIGH)
        else:
          digitalWrite(13, LOW)
        wait(50)

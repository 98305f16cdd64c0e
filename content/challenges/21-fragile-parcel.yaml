id: bc78574b-fa0a-4bbe-9315-5d11a0c0ff30
title: { en: This way up, es: Este lado arriba }
icon: fragile-parcel
task: code
difficulty: easy
allowedParts: [uno, tiltSwitch, rgbLed, resistor]
body:
  en: |
    Did anyone tip the parcel over? Its light starts green. Within half a second of a tilt, it turns red, and it stays
    red even when the parcel is put upright again.
  es: |
    ¿Alguien volcó el paquete? Su luz empieza en verde. Si se inclina, se pone roja en menos de medio segundo, y sigue
    roja aunque lo vuelvan a poner derecho.
tests:
  - type: behavior
    title: { en: Green while it stays upright, es: Verde mientras sigue derecho }
    expect: [{ of: rgbLed, stays: { color: green }, fromMs: 500, toMs: 4000 }]
  - type: behavior
    title: { en: Red when it is tilted, es: Roja cuando se inclina }
    inputs: [{ atMs: 1000, part: tiltSwitch, value: 1 }]
    expect: [{ of: rgbLed, stays: { color: red }, fromMs: 1500, toMs: 3000 }]
  - type: behavior
    title: { en: Still red when it is upright again, es: Sigue roja al enderezarlo }
    inputs:
      - { atMs: 2000, part: tiltSwitch, value: 1 }
      - { atMs: 2600, part: tiltSwitch, value: 0 }
    expect:
      - { of: rgbLed, stays: { color: green }, fromMs: 500, toMs: 2000 }
      - { of: rgbLed, stays: { color: red }, fromMs: 2600, toMs: 9000 }
starter:
  from: example-color-mixer
  parts:
    tilt: { type: tiltSwitch, at: [240, -130] }
  wires: ['tilt:1 uno:2', 'tilt:2 uno:GND3']
  blocks: |
    loop:
      wait(50)
solution:
  blocks: |
    setup:
      rgbColor(led, "#00ff00")
    loop:
      if tilted(tilt):
        rgbColor(led, "#ff0000")
      wait(50)
right:
  - blocks: |
      setup:
        digitalWrite(10, HIGH)
        waitUntil(digitalReadPullup(2))
        digitalWrite(10, LOW)
        digitalWrite(11, HIGH)
wrong:
  - blocks: |
      setup:
        rgbColor(led, "#00ff00")
      loop:
        if tilted(tilt):
          rgbColor(led, "#ff0000")
        else:
          rgbColor(led, "#00ff00")
        wait(50)

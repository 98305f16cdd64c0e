id: 3649683a-dd6a-4c6a-973a-12b344f36d19
title: { en: Touch-free bin, es: Papelera sin manos }
icon: touch-free-bin
task: build
difficulty: medium
allowedParts: [uno, ultrasonicSensor, servo, breadboard]
body:
  en: |
    When a hand comes closer than 20 cm, the lid opens to 110°. Within 3 s of the hand leaving, it closes to 10°. The
    program is ready: read it, then wire and power the distance sensor and the servo.
  es: |
    Cuando una mano se acerca a menos de 20 cm, la tapa se abre a 110°. Al retirarla, se cierra a 10° en menos de 3 s.
    El programa ya está listo: léelo, y luego conecta y alimenta el sensor de distancia y el servo.
tests:
  - type: behavior
    title: { en: The lid starts closed, es: La tapa empieza cerrada }
    expect:
      - { of: servo, stays: 10, fromMs: 1000, toMs: 2000 }
  - type: behavior
    title: { en: Opens for a hand, es: Se abre al acercar la mano }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 100 }
      - { atMs: 2000, part: ultrasonicSensor, value: 10 }
    expect:
      - { of: servo, stays: 10, fromMs: 1000, toMs: 2000 }
      - { of: servo, becomes: 110, fromMs: 2000, toMs: 3000 }
      - { of: servo, stays: 110, fromMs: 3000, toMs: 4000 }
  - type: behavior
    title: { en: Ignores people walking past, es: No se abre si alguien pasa de largo }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 24 }
      - { atMs: 2000, part: ultrasonicSensor, value: 17 }
    expect:
      - { of: servo, stays: 10, fromMs: 1000, toMs: 2000 }
      - { of: servo, becomes: 110, fromMs: 2000, toMs: 3000 }
      - { of: servo, stays: 110, fromMs: 3000, toMs: 4000 }
  - type: behavior
    title: { en: Closes after the hand leaves, es: Se cierra al retirar la mano }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 10 }
      - { atMs: 1500, part: ultrasonicSensor, value: 100 }
    expect:
      - { of: servo, stays: 110, fromMs: 1000, toMs: 1500 }
      - { of: servo, becomes: 10, fromMs: 1500, toMs: 4500 }
      - { of: servo, stays: 10, fromMs: 4500, toMs: 5000 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
  blocks: |
    loop:
      set cm = distance(4, 3)
      if cm > 0 and cm < 20:
        servoWrite(9, 110)
        wait(2000)
      else:
        servoWrite(9, 10)
      wait(60)
solution:
  parts:
    servo: { type: servo, at: [-30, 20] }
    sonar: { type: ultrasonicSensor, at: [170, 50] }
  wires:
    - servo:gnd uno:GND1
    - servo:vcc uno:5V
    - uno:9 servo:signal
    - sonar:vcc uno:5V
    - uno:4 sonar:trig
    - uno:3 sonar:echo
    - sonar:gnd uno:GND3
wrong:
  - remove: ['uno:4 sonar:trig', 'uno:3 sonar:echo']
    wires: ['uno:3 sonar:trig', 'uno:4 sonar:echo']
  - remove: ['servo:vcc uno:5V']
  - blocks: |
      loop:
        servoWrite(9, 10)
        wait(2000)
        servoWrite(9, 110)
        wait(2000)

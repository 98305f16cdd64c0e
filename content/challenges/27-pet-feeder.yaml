id: 4b1a055b-deb9-479d-873b-faf736fb8a72
title: { en: Pet feeder, es: Comedero automático }
icon: pet-feeder
task: code
difficulty: medium
allowedParts: [uno, stepperMotor, pushButton]
body:
  en: |
    Each press of the button on pin 2 serves one portion: the stepper makes a quarter turn forwards, within 2.5 s. A
    whole turn is 2,048 steps. The cat has learned to sit on the button, so holding it down must serve only one portion.
  es: |
    Cada vez que se presiona el pulsador del pin 2 cae una ración: el motor paso a paso da un cuarto de vuelta hacia
    delante, en menos de 2,5 s. Una vuelta son 2048 pasos. El gato aprendió a sentarse en el pulsador, así que
    mantenerlo presionado debe servir una sola ración.
tests:
  - type: behavior
    title: { en: 'One press, a quarter turn', es: 'Una pulsación, un cuarto de vuelta' }
    inputs:
      - { atMs: 1000, part: pushButton, value: 1 }
      - { atMs: 1300, part: pushButton, value: 0 }
    expect:
      - { of: stepperMotor, stays: 0, toMs: 1000 }
      - { of: stepperMotor, stays: 90, fromMs: 3800, toMs: 5000 }
  - type: behavior
    title: { en: 'Two presses, half a turn', es: 'Dos pulsaciones, media vuelta' }
    inputs:
      - { atMs: 300, part: pushButton, value: 1 }
      - { atMs: 600, part: pushButton, value: 0 }
      - { atMs: 3500, part: pushButton, value: 1 }
      - { atMs: 3800, part: pushButton, value: 0 }
    expect: [{ of: stepperMotor, stays: 180, fromMs: 6300, toMs: 7000 }]
  - type: behavior
    title: { en: Holding it serves only one portion, es: Mantenerlo sirve una sola ración }
    inputs:
      - { atMs: 300, part: pushButton, value: 1 }
      - { atMs: 4800, part: pushButton, value: 0 }
    expect: [{ of: stepperMotor, stays: 90, fromMs: 7300, toMs: 8000 }]
starter:
  from: example-stepper
  parts:
    button: { type: pushButton, at: [250, -110] }
  wires: ['button:1b uno:2', 'button:2b uno:GND3']
  blocks: |
    loop:
      wait(50)
solution:
  blocks: |
    loop:
      waitUntil(not digitalReadPullup(2))
      stepperMove(motor, 512)
      waitUntil(digitalReadPullup(2))
right:
  - blocks: |
      loop:
        if not digitalReadPullup(2):
          waitUntil(digitalReadPullup(2))
          stepperMove(motor, 512)
        wait(100)
wrong:
  - blocks: |
      loop:
        if not digitalReadPullup(2):
          stepperMove(motor, 512)
        wait(50)
accept:
  It may serve when the button is released: [swap stepperMove]

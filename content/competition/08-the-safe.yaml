id: e66bf21d-db26-417c-99bd-a86cd7f0ede9
title: { en: The safe, es: La caja fuerte }
icon: the-safe
task: code
difficulty: hard
allowedParts: [uno, pushButton, servo]
body:
  en: |
    The left button is on pin 5 and the right one on pin 2, both with the pull-up. The servo on pin 9 starts locked,
    at 0°.

    - Whenever the last four presses are **left, left, right, left**, open to 120° within 1 s of the release.
    - Lock again 2 s later, and forget all earlier presses.
    - A press lasts 0.4 s or more, and counts once.
  es: |
    El pulsador izquierdo está en el pin 5 y el derecho en el 2, los dos con pull-up. El servo del pin 9 empieza
    cerrado, a 0°.

    - Cuando las últimas cuatro pulsaciones sean **izquierda, izquierda, derecha, izquierda**, abre a 120° como mucho
      1 s después de soltar.
    - Cierra 2 s más tarde y olvida las pulsaciones anteriores.
    - Una pulsación dura 0,4 s o más y cuenta una sola vez.
tests:
  - type: behavior
    title: { en: The right code opens it, es: El código correcto la abre }
    inputs:
      - { atMs: 1000, part: pushButton@5, value: 1 }
      - { atMs: 1400, part: pushButton@5, value: 0 }
      - { atMs: 1800, part: pushButton@5, value: 1 }
      - { atMs: 2200, part: pushButton@5, value: 0 }
      - { atMs: 2600, part: pushButton@2, value: 1 }
      - { atMs: 3000, part: pushButton@2, value: 0 }
      - { atMs: 3400, part: pushButton@5, value: 1 }
      - { atMs: 3800, part: pushButton@5, value: 0 }
    expect:
      - { of: servo, stays: 0, fromMs: 900, toMs: 3400 }
      - { of: servo, becomes: 120, fromMs: 3400, toMs: 4800 }
  - type: behavior
    title: { en: Stays locked until the code is right, es: No se abre hasta acertar el código }
    inputs:
      - { atMs: 1000, part: pushButton@5, value: 1 }
      - { atMs: 1400, part: pushButton@5, value: 0 }
      - { atMs: 1800, part: pushButton@2, value: 1 }
      - { atMs: 2200, part: pushButton@2, value: 0 }
      - { atMs: 2600, part: pushButton@5, value: 1 }
      - { atMs: 3000, part: pushButton@5, value: 0 }
      - { atMs: 3400, part: pushButton@5, value: 1 }
      - { atMs: 3800, part: pushButton@5, value: 0 }
      - { atMs: 4200, part: pushButton@5, value: 1 }
      - { atMs: 4600, part: pushButton@5, value: 0 }
      - { atMs: 5000, part: pushButton@5, value: 1 }
      - { atMs: 5400, part: pushButton@5, value: 0 }
      - { atMs: 5800, part: pushButton@2, value: 1 }
      - { atMs: 6200, part: pushButton@2, value: 0 }
      - { atMs: 6600, part: pushButton@2, value: 1 }
      - { atMs: 7000, part: pushButton@2, value: 0 }
      - { atMs: 7400, part: pushButton@5, value: 1 }
      - { atMs: 7800, part: pushButton@5, value: 0 }
      - { atMs: 8200, part: pushButton@5, value: 1 }
      - { atMs: 8600, part: pushButton@5, value: 0 }
      - { atMs: 9000, part: pushButton@2, value: 1 }
      - { atMs: 9400, part: pushButton@2, value: 0 }
      - { atMs: 9800, part: pushButton@5, value: 1 }
      - { atMs: 10200, part: pushButton@5, value: 0 }
    expect:
      - { of: servo, stays: 0, fromMs: 900, toMs: 9800 }
      - { of: servo, becomes: 120, fromMs: 9800, toMs: 11200 }
  - type: behavior
    title: { en: An extra press at the start is fine, es: Una pulsación de más al principio no importa }
    inputs:
      - { atMs: 1000, part: pushButton@5, value: 1 }
      - { atMs: 1400, part: pushButton@5, value: 0 }
      - { atMs: 1800, part: pushButton@5, value: 1 }
      - { atMs: 2200, part: pushButton@5, value: 0 }
      - { atMs: 2600, part: pushButton@5, value: 1 }
      - { atMs: 3000, part: pushButton@5, value: 0 }
      - { atMs: 3400, part: pushButton@2, value: 1 }
      - { atMs: 3800, part: pushButton@2, value: 0 }
      - { atMs: 4200, part: pushButton@5, value: 1 }
      - { atMs: 4600, part: pushButton@5, value: 0 }
    expect:
      - { of: servo, stays: 0, fromMs: 900, toMs: 4200 }
      - { of: servo, becomes: 120, fromMs: 4200, toMs: 5600 }
  - type: behavior
    title: { en: A long press counts once, es: Una pulsación larga cuenta una vez }
    inputs:
      - { atMs: 1000, part: pushButton@5, value: 1 }
      - { atMs: 1400, part: pushButton@5, value: 0 }
      - { atMs: 1800, part: pushButton@5, value: 1 }
      - { atMs: 2200, part: pushButton@5, value: 0 }
      - { atMs: 2600, part: pushButton@2, value: 1 }
      - { atMs: 4600, part: pushButton@2, value: 0 }
      - { atMs: 5000, part: pushButton@5, value: 1 }
      - { atMs: 5400, part: pushButton@5, value: 0 }
    expect:
      - { of: servo, stays: 0, fromMs: 900, toMs: 5000 }
      - { of: servo, becomes: 120, fromMs: 5000, toMs: 6400 }
  - type: behavior
    title: { en: Locks again and forgets the code, es: Se cierra y olvida el código }
    inputs:
      - { atMs: 1000, part: pushButton@5, value: 1 }
      - { atMs: 1400, part: pushButton@5, value: 0 }
      - { atMs: 1800, part: pushButton@5, value: 1 }
      - { atMs: 2200, part: pushButton@5, value: 0 }
      - { atMs: 2600, part: pushButton@2, value: 1 }
      - { atMs: 3000, part: pushButton@2, value: 0 }
      - { atMs: 3400, part: pushButton@5, value: 1 }
      - { atMs: 3800, part: pushButton@5, value: 0 }
      - { atMs: 8000, part: pushButton@5, value: 1 }
      - { atMs: 8400, part: pushButton@5, value: 0 }
      - { atMs: 8800, part: pushButton@2, value: 1 }
      - { atMs: 9200, part: pushButton@2, value: 0 }
      - { atMs: 9600, part: pushButton@5, value: 1 }
      - { atMs: 10000, part: pushButton@5, value: 0 }
      - { atMs: 11600, part: pushButton@5, value: 1 }
      - { atMs: 12000, part: pushButton@5, value: 0 }
      - { atMs: 12400, part: pushButton@2, value: 1 }
      - { atMs: 12800, part: pushButton@2, value: 0 }
      - { atMs: 13200, part: pushButton@5, value: 1 }
      - { atMs: 13600, part: pushButton@5, value: 0 }
    expect:
      - { of: servo, stays: 120, fromMs: 4800, toMs: 5300 }
      - { of: servo, stays: 0, fromMs: 7300, toMs: 11500 }
      - { of: servo, becomes: 120, fromMs: 13200, toMs: 14600 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    servo: { type: servo, at: [-30, 20] }
    left: { type: pushButton, at: [210, 110] }
    right: { type: pushButton, at: [270, 110] }
  wires:
    - servo:gnd uno:GND1
    - servo:vcc uno:5V
    - uno:9 servo:signal
    - uno:5 left:1b
    - uno:2 right:1b
    - left:2a right:2a
    - right:2b uno:GND3
solution:
  blocks: |
    loop:
      servoWrite(9, 0)
      waitUntil(not digitalReadPullup(5) or not digitalReadPullup(2))
      if digitalReadPullup(2):
        set code = code % 1000 * 10 + 1
      else:
        set code = code % 1000 * 10 + 2
      waitUntil(digitalReadPullup(5) and digitalReadPullup(2))
      if code == 1121:
        servoWrite(9, 120)
        wait(2000)
        set code = 0
wrong:
  - blocks: |
      setup:
        servoWrite(9, 120)
  - blocks: |
      loop:
        servoWrite(9, 0)
        waitUntil(not digitalReadPullup(5) or not digitalReadPullup(2))
        if digitalReadPullup(2):
          set code = code % 1000 * 10 + 1
        else:
          set code = code % 1000 * 10 + 2
        waitUntil(digitalReadPullup(5) and digitalReadPullup(2))
        if code == 1121:
          servoWrite(9, 120)
          wait(2000)
accept:
  It may open before the release: [swap waitUntil (2)]

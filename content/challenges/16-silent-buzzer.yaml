id: c1b5aaa0-038e-4884-ab45-157f2ffd6772
title: { en: The silent buzzer, es: El zumbador mudo }
icon: silent-buzzer
task: fault
difficulty: hard
allowedParts: [uno, breadboard, pushButton, buzzer]
body:
  en: |
    Each short press should play one “ding-dong”: 660 Hz for 0.4 s, then 520 Hz for 0.6 s, then silence. Follow every
    strip of the breadboard, read the program, and find the **three** faults.
  es: |
    Cada pulsación corta debería tocar un «din-don»: 660 Hz durante 0,4 s, 520 Hz durante 0,6 s y luego silencio.
    Sigue cada tira de la protoboard, lee el programa y encuentra los **tres** fallos.
tests:
  - type: behavior
    title: { en: A press makes a sound, es: 'Al presionar, suena' }
    inputs:
      - { atMs: 1000, part: pushButton, value: 1 }
      - { atMs: 1300, part: pushButton, value: 0 }
    expect:
      - { of: buzzer, stays: off, toMs: 1000 }
      - { of: buzzer, becomes: on, fromMs: 1000, toMs: 1500 }
  - type: behavior
    title: { en: 'Plays ding, then dong', es: Toca din y luego don }
    inputs:
      - { atMs: 1000, part: pushButton, value: 1 }
      - { atMs: 1300, part: pushButton, value: 0 }
    expect:
      - { of: buzzer, sequence: [{ is: 660, forMs: 400 }, { is: 520, forMs: 600 }], fromMs: 1000, toMs: 4000 }
  - type: behavior
    title: { en: Goes quiet afterwards, es: Después se calla }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 800, part: pushButton, value: 0 }
    expect:
      - { of: buzzer, becomes: on, fromMs: 500, toMs: 1000 }
      - { of: buzzer, stays: off, fromMs: 2200, toMs: 5000 }
  - type: behavior
    title: { en: Plays again for the next visitor, es: Vuelve a sonar con la siguiente visita }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 800, part: pushButton, value: 0 }
      - { atMs: 3000, part: pushButton, value: 1 }
      - { atMs: 3300, part: pushButton, value: 0 }
    expect:
      - { of: buzzer, sequence: [{ is: 660, forMs: 400 }, { is: 520, forMs: 600 }], fromMs: 3000, toMs: 5000 }
starter:
  parts:
    board: { type: breadboard, at: [0, 0] }
    uno: { type: uno, at: [10, 240] }
    buzzer: { type: buzzer, at: 'board:d18' }
    button: { type: pushButton, at: 'board:e25' }
  wires:
    - uno:GND1 board:bn10
    - uno:8 board:j18
    - board:e19 board:bn16
    - uno:2 board:j25
    - board:j27 board:bp22
  blocks: |
    loop:
      if not digitalReadPullup(2):
        tone(8, 660)
        wait(400)
        tone(8, 520)
      noTone(8)
      wait(20)
solution:
  remove: ['board:j27 board:bp22']
  wires: ['board:j27 board:bn22', 'board:e18 board:f18']
  blocks: |
    loop:
      if not digitalReadPullup(2):
        tone(8, 660)
        wait(400)
        tone(8, 520)
        wait(600)
      noTone(8)
      wait(20)
wrong:
  - blocks: |
      loop:
        if not digitalReadPullup(2):
          tone(8, 660)
          wait(400)
          tone(8, 520)
        noTone(8)
        wait(20)
  - remove: ['board:e18 board:f18']
  - blocks: |
      loop:
        if digitalReadPullup(2):
          tone(8, 660)
          wait(400)
          tone(8, 520)
          wait(600)
        noTone(8)
        wait(20)
accept:
  They differ only while the button is held: [swap if, swap noTone, wait 20 to 40]

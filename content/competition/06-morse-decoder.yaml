id: 59b137de-10c8-464f-822e-e264bc7009bd
title: { en: Morse decoder, es: Lector de morse }
icon: morse-decoder
task: code
difficulty: hard
allowedParts: [uno, pushButton]
body:
  en: |
    Turn the button (pin 2, pull-up) into a telegraph key. Print each sign on its own line, and nothing else. A press
    or a gap can be as short as 0.15 s.

    - When a press shorter than 0.4 s ends, print `.`
    - When a longer press ends, print `-`
    - When 1.5 s pass after a release with no new press, print `/` once.
  es: |
    Convierte el pulsador (pin 2, pull-up) en un telégrafo. Imprime cada signo en su línea, y nada más. Una pulsación
    o una pausa puede durar solo 0,15 s.

    - Al terminar una pulsación de menos de 0,4 s, imprime `.`
    - Al terminar una más larga, imprime `-`
    - Si pasan 1,5 s desde que sueltas sin otra pulsación, imprime `/` una vez.
tests:
  - type: behavior
    title: { en: A short press is a dot, es: Una pulsación corta es un punto }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 820, part: pushButton, value: 0 }
    expect:
      - { prints: ['.'], fromMs: 820, toMs: 1300 }
      - { lineCount: 1, toMs: 2000 }
      - { neverPrints: '-', toMs: 2000 }
  - type: behavior
    title: { en: A long press is a dash, es: Una pulsación larga es una raya }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 980, part: pushButton, value: 0 }
    expect:
      - { prints: ['-'], fromMs: 980, toMs: 1500 }
      - { lineCount: 1, toMs: 2000 }
      - { neverPrints: '.', toMs: 2000 }
  - type: behavior
    title: { en: Reads a fast letter, es: Lee una letra rápida }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 650, part: pushButton, value: 0 }
      - { atMs: 800, part: pushButton, value: 1 }
      - { atMs: 2800, part: pushButton, value: 0 }
      - { atMs: 2950, part: pushButton, value: 1 }
      - { atMs: 3100, part: pushButton, value: 0 }
      - { atMs: 3250, part: pushButton, value: 1 }
      - { atMs: 3400, part: pushButton, value: 0 }
    expect:
      - { prints: ['.', '-', '.', '.'], toMs: 4500 }
      - { lineCount: 4, toMs: 4500 }
  - type: behavior
    title: { en: 'A pause ends the letter, once', es: 'Una pausa cierra la letra, una sola vez' }
    inputs:
      - { atMs: 2000, part: pushButton, value: 1 }
      - { atMs: 2200, part: pushButton, value: 0 }
    expect:
      - { prints: ['/'], fromMs: 3400, toMs: 4100 }
      - { lineCount: 2, toMs: 8000 }
  - type: behavior
    title: { en: Reads two letters in a row, es: Lee dos letras seguidas }
    inputs:
      - { atMs: 500, part: pushButton, value: 1 }
      - { atMs: 1200, part: pushButton, value: 0 }
      - { atMs: 2300, part: pushButton, value: 1 }
      - { atMs: 2500, part: pushButton, value: 0 }
      - { atMs: 5000, part: pushButton, value: 1 }
      - { atMs: 5200, part: pushButton, value: 0 }
    expect:
      - { prints: ['-', '.', '/', '.', '/'], toMs: 8000 }
      - { lineCount: 5, toMs: 8000 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    button: { type: pushButton, at: [220, 110] }
  wires: ['uno:2 button:2b', 'button:1b uno:GND1']
solution:
  blocks: |
    loop:
      if not digitalReadPullup(2):
        set start = millis()
        waitUntil(digitalReadPullup(2))
        if millis() - start < 400:
          print(".")
        else:
          print("-")
        set deadline = millis() + 1500
      if deadline > 0 and millis() > deadline:
        print("/")
        set deadline = 0
      wait(5)
wrong:
  - blocks: |
      loop:
        print(".-/")
        wait(900)
  - blocks: |
      loop:
        if not digitalReadPullup(2):
          set start = millis()
          waitUntil(digitalReadPullup(2))
          if millis() - start < 400:
            print(".")
          else:
            print("-")
          set deadline = millis() + 1500
        if deadline > 0 and millis() > deadline:
          print("/")
        wait(5)

id: 45542aa9-753b-4e38-bb64-17c6c73212c2
title: { en: Lighthouse signal, es: La señal del faro }
icon: lighthouse-signal
task: code
difficulty: easy
allowedParts: [uno, led, resistor]
body:
  en: |
    Ships know each lighthouse by its flashes. Make the LED on pin 13 repeat this signal forever:

    - Two flashes of 0.3 s, with 0.3 s of dark between them.
    - Then 2 s of dark in all.
  es: |
    Los barcos reconocen cada faro por sus destellos. Haz que el LED del pin 13 repita siempre esta señal:

    - Dos destellos de 0,3 s, con 0,3 s de oscuridad entre ellos.
    - Después, 2 s de oscuridad en total.
tests:
  - type: behavior
    title: { en: A flash lasts 0.3 s, es: 'Un destello dura 0,3 s' }
    expect:
      - { of: led, sequence: [{ is: on, forMs: 300 }, { is: off }], toMs: 5000 }
  - type: behavior
    title: { en: A second flash follows the first, es: Al primer destello le sigue otro }
    expect:
      - { of: led, sequence: [{ is: on, forMs: 300 }, { is: off, forMs: 300 }, { is: on, forMs: 300 }], toMs: 5000 }
  - type: behavior
    title: { en: Stays dark for 2 s after the pair, es: Tras los dos destellos se apaga 2 s }
    expect:
      - { of: led, sequence: [{ is: on }, { is: off, forMs: 2000 }, { is: on }], toMs: 6000 }
  - type: behavior
    title: { en: Keeps repeating the signal, es: Repite la señal sin parar }
    expect:
      - {
          of: led,
          sequence:
            [
              { is: off, forMs: 2000 },
              { is: on, forMs: 300 },
              { is: off, forMs: 300 },
              { is: on, forMs: 300 },
              { is: off, forMs: 2000 },
              { is: on },
            ],
          fromMs: 6000,
          toMs: 15000,
        }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    led: { type: led, color: yellow, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
  wires: ['uno:13 r1:2', 'r1:1 led:anode', 'led:cathode uno:GND1']
solution:
  blocks: |
    loop:
      repeat 2:
        digitalWrite(13, HIGH)
        wait(300)
        digitalWrite(13, LOW)
        wait(300)
      wait(1700)
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)
  - blocks: |
      loop:
        repeat 3:
          digitalWrite(13, HIGH)
          wait(300)
          digitalWrite(13, LOW)
          wait(300)
        wait(1700)
  - blocks: |
      setup:
        repeat 2:
          digitalWrite(13, HIGH)
          wait(300)
          digitalWrite(13, LOW)
          wait(300)
        wait(1700)
accept:
  The same round from another starting point: [swap repeat]

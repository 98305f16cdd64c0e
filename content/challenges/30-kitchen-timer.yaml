id: 0dabb22e-4cfc-4d0c-a8ed-d0dcfb80fbfb
title: { en: Kitchen timer, es: Temporizador de cocina }
icon: kitchen-timer
task: code
difficulty: hard
allowedParts: [uno, rotaryEncoder, sevenSegment, buzzer, resistor]
body:
  en: |
    The digit starts at 0. Each clockwise click of the encoder adds a second, and each click back takes one off. Nobody
    turns it below 0 or past 9.

    Pressing the knob starts the countdown: the digit drops by one each second. At 0, the buzzer on pin 12 sounds for at
    least 1 s.
  es: |
    El dígito empieza en 0. Cada clic del codificador a la derecha suma un segundo, y cada clic a la izquierda resta
    uno. Nadie lo baja de 0 ni lo sube de 9.

    Al pulsar la perilla empieza la cuenta atrás: el dígito baja uno cada segundo. En 0, el zumbador del pin 12 suena al
    menos 1 s.
tests:
  - type: behavior
    title: { en: The knob sets the seconds, es: La perilla ajusta los segundos }
    inputs:
      - { atMs: 700, part: rotaryEncoder, input: turn, value: 7 }
      - { atMs: 1700, part: rotaryEncoder, input: turn, value: -2 }
    expect:
      - { of: sevenSegment, stays: { number: 0 }, fromMs: 400, toMs: 700 }
      - { of: sevenSegment, stays: { number: 7 }, fromMs: 1400, toMs: 1700 }
      - { of: sevenSegment, stays: { number: 5 }, fromMs: 2300, toMs: 4000 }
      - { of: buzzer, stays: off, toMs: 4000 }
  - type: behavior
    title: { en: Counts down from 3, es: Cuenta atrás desde 3 }
    inputs:
      - { atMs: 200, part: rotaryEncoder, input: turn, value: 3 }
      - { atMs: 1000, part: rotaryEncoder, input: pressed, value: 1 }
      - { atMs: 1250, part: rotaryEncoder, input: pressed, value: 0 }
    expect:
      - { of: sevenSegment, stays: { number: 3 }, fromMs: 1500, toMs: 1900 }
      - { of: sevenSegment, stays: { number: 2 }, fromMs: 2500, toMs: 2900 }
      - { of: sevenSegment, stays: { number: 1 }, fromMs: 3500, toMs: 3900 }
      - { of: sevenSegment, stays: { number: 0 }, fromMs: 4500, toMs: 4900 }
  - type: behavior
    title: { en: Rings after 3 s, es: Suena a los 3 s }
    inputs:
      - { atMs: 200, part: rotaryEncoder, input: turn, value: 3 }
      - { atMs: 1000, part: rotaryEncoder, input: pressed, value: 1 }
      - { atMs: 1250, part: rotaryEncoder, input: pressed, value: 0 }
    expect:
      - { of: buzzer, stays: off, toMs: 3900 }
      - { of: buzzer, stays: on, fromMs: 4500, toMs: 4900 }
  - type: behavior
    title: { en: Rings after 1 s, es: Suena tras 1 s }
    inputs:
      - { atMs: 200, part: rotaryEncoder, input: turn, value: 1 }
      - { atMs: 1000, part: rotaryEncoder, input: pressed, value: 1 }
      - { atMs: 1250, part: rotaryEncoder, input: pressed, value: 0 }
    expect:
      - { of: buzzer, stays: off, toMs: 1900 }
      - { of: buzzer, stays: on, fromMs: 2500, toMs: 2900 }
starter:
  from: example-digit-counter
  parts:
    buzzer: { type: buzzer, at: [60, -130] }
    knob: { type: rotaryEncoder, at: [60, 230] }
  wires:
    - buzzer:positive uno:12
    - buzzer:negative uno:GND1
    - knob:clk uno:A2
    - knob:dt uno:A1
    - knob:sw uno:A0
    - knob:vcc uno:5V
    - knob:gnd uno:GND2
  blocks: |
    loop:
      wait(50)
solution:
  blocks: |
    loop:
      set n = encoderPosition(knob)
      digitShow(display, n)
      if knobPressed(knob):
        while n > 0:
          wait(1000)
          change n by -1
          digitShow(display, n)
        tone(12, 880)
        waitUntil(false)
      wait(50)
right:
  - blocks: |
      loop:
        set n = encoderPosition(knob)
        digitShow(display, n)
        if knobPressed(knob):
          waitUntil(not knobPressed(knob))
          while n > 0:
            wait(1000)
            change n by -1
            digitShow(display, n)
          tone(12, 880)
          wait(1000)
          noTone(12)
        wait(50)
wrong:
  - blocks: |
      loop:
        set n = encoderPosition(knob)
        digitShow(display, n)
        if knobPressed(knob):
          set n = 3
          while n > 0:
            wait(1000)
            change n by -1
            digitShow(display, n)
          tone(12, 880)
          waitUntil(false)
        wait(50)
accept:
  The task sets no pitch: [tone 880 to 1760, tone 880 to 440]
  It still reacts in time: [delete wait (2), wait 50 to 100, wait 50 to 25]

id: 39c0ed93-83d7-4c2b-9077-d272192db8e2
title: { en: Reversing radar, es: Radar de marcha atrás }
icon: reversing-radar
task: build
difficulty: hard
allowedParts: [uno, ultrasonicSensor, buzzer, breadboard]
body:
  en: |
    Build **and** program a radar that warns a driver, on any pins you like. It reacts within 1 s.

    - 100 cm or more: silence
    - Under 100 cm: a beep starts every 0.8 s
    - Under 50 cm: a beep starts every 0.3 s
    - Under 20 cm: one unbroken tone
  es: |
    Monta **y** programa un radar que avise al conductor, con los pines que quieras. Reacciona en menos de 1 s.

    - 100 cm o más: silencio
    - Menos de 100 cm: empieza un pitido cada 0,8 s
    - Menos de 50 cm: empieza un pitido cada 0,3 s
    - Menos de 20 cm: un tono continuo
tests:
  - type: behavior
    title: { en: Beeps slowly under 100 cm, es: Pita despacio a menos de 100 cm }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 94 }
      - { atMs: 4000, part: ultrasonicSensor, value: 55 }
    expect:
      - { of: buzzer, blinksEveryMs: 800, fromMs: 1000, toMs: 4000 }
      - { of: buzzer, blinksEveryMs: 800, fromMs: 5000, toMs: 8000 }
  - type: behavior
    title: { en: Beeps quickly under 50 cm, es: Pita deprisa a menos de 50 cm }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 46 }
      - { atMs: 4000, part: ultrasonicSensor, value: 24 }
    expect:
      - { of: buzzer, blinksEveryMs: 300, fromMs: 1000, toMs: 4000 }
      - { of: buzzer, blinksEveryMs: 300, fromMs: 5000, toMs: 6500 }
  - type: behavior
    title: { en: Holds the tone under 20 cm, es: Mantiene el tono a menos de 20 cm }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 200 }
      - { atMs: 2000, part: ultrasonicSensor, value: 17 }
    expect:
      - { of: buzzer, stays: off, fromMs: 1000, toMs: 2000 }
      - { of: buzzer, stays: on, fromMs: 3000, toMs: 5000 }
  - type: behavior
    title: { en: Goes quiet when the way is clear, es: Se calla cuando hay vía libre }
    inputs:
      - { atMs: 0, part: ultrasonicSensor, value: 10 }
      - { atMs: 2000, part: ultrasonicSensor, value: 106 }
    expect:
      - { of: buzzer, becomes: on, fromMs: 1000, toMs: 2000 }
      - { of: buzzer, stays: off, fromMs: 3000, toMs: 5000 }
starter:
  scene: { type: gate }
  parts:
    uno: { type: uno, at: [0, 200] }
solution:
  parts:
    buzzer: { type: buzzer, at: [100, 80] }
    sonar: { type: ultrasonicSensor, at: [170, 50] }
  wires:
    - uno:8 buzzer:positive
    - buzzer:negative uno:GND1
    - sonar:vcc uno:5V
    - uno:4 sonar:trig
    - uno:3 sonar:echo
    - sonar:gnd uno:GND3
  blocks: |
    loop:
      set cm = distance(4, 3)
      if cm < 20:
        tone(8, 880)
      else if cm < 50 and millis() % 300 < 100:
        tone(8, 880)
      else if cm >= 50 and cm < 100 and millis() % 800 < 100:
        tone(8, 880)
      else:
        noTone(8)
      wait(5)
wrong:
  - blocks: |
      loop:
        tone(8, 880)
        wait(100)
  - blocks: |
      loop:
        if distance(4, 3) < 100:
          tone(8, 880)
        wait(100)
        noTone(8)
        wait(700)
accept:
  The task sets no pitch:
    [
      tone 880 to 1760,
      tone 880 to 440,
      tone 880 to 1760 (2),
      tone 880 to 440 (2),
      tone 880 to 1760 (3),
      tone 880 to 440 (3),
    ]
  The task sets no length for a beep:
    [
      elseIf < to > (2),
      elseIf < to > (4),
      elseIf 100 to 200,
      elseIf 100 to 50,
      elseIf 100 to 200 (3),
      elseIf 100 to 50 (3),
    ]
  Ways to measure a distance differ by 1 cm: [elseIf < to <= (3)]
  It still reacts in time: [swap set, swap if, wait 5 to 6, wait 5 to 4]

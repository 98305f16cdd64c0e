id: deadfcbd-11b0-45b5-8638-de7628ed8441
title: { en: The stubborn bike light, es: La luz de bici rebelde }
icon: bike-light
task: fault
difficulty: easy
allowedParts: [uno, led, resistor]
body:
  en: |
    This bike light should flash twice a second: on for 0.1 s, then off for 0.4 s. It doesn’t even light up! Compare
    the program with the wires, and find the **two** faults.
  es: |
    Esta luz de bici debería destellar dos veces por segundo: 0,1 s encendida y 0,4 s apagada. ¡Pero ni se enciende!
    Compara el programa con los cables y encuentra los **dos** fallos.
tests:
  - type: behavior
    title: { en: The LED lights up, es: El LED se enciende }
    expect:
      - { of: led, becomes: on, toMs: 2000 }
  - type: behavior
    title: { en: Flashes twice a second, es: Destella dos veces por segundo }
    expect:
      - { of: led, blinksEveryMs: 500, toMs: 5000 }
  - type: behavior
    title: { en: Each flash lasts 0.1 s, es: 'Cada destello dura 0,1 s' }
    expect:
      - { of: led, sequence: [{ is: on, forMs: 100 }, { is: off }, { is: on, forMs: 100 }], toMs: 5000 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
    led: { type: led, color: red, at: [110, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [120, 110] }
  wires: ['uno:13 r1:2', 'r1:1 led:anode', 'led:cathode uno:GND1']
  blocks: |
    loop:
      digitalWrite(12, HIGH)
      wait(100)
      digitalWrite(13, LOW)
solution:
  blocks: |
    loop:
      digitalWrite(13, HIGH)
      wait(100)
      digitalWrite(13, LOW)
      wait(400)
wrong:
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(100)
  - blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(250)
        digitalWrite(13, LOW)
        wait(250)

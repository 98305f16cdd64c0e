id: 84e7d3c1-66a2-4a8e-a177-ec99f871e712
title: { en: The muddled disco light, es: La luz de disco confundida }
icon: disco-light
task: fault
difficulty: easy
allowedParts: [uno, rgbLed, resistor]
body:
  en: |
    This RGB LED should shine red, then green, then blue, for 1 s each, over and over. The program is fine. Find the
    **two** faults in the wiring.
  es: |
    Este LED RGB debería brillar en rojo, verde y azul, 1 s cada color, una y otra vez. El programa está bien. Encuentra
    los **dos** fallos del cableado.
tests:
  - type: behavior
    title: { en: Red comes first, es: 'Primero, rojo' }
    roundMs: 3000
    expect: [{ of: rgbLed, stays: { color: red }, fromMs: 200, toMs: 900 }]
  - type: behavior
    title: { en: Green comes second, es: 'Después, verde' }
    roundMs: 3000
    expect: [{ of: rgbLed, stays: { color: green }, fromMs: 1200, toMs: 1900 }]
  - type: behavior
    title: { en: Blue comes third, es: 'Por último, azul' }
    roundMs: 3000
    expect: [{ of: rgbLed, stays: { color: blue }, fromMs: 2200, toMs: 2900 }]
  - { type: safety, title: { en: Runs with no warnings, es: Funciona sin avisos } }
starter:
  from: example-color-mixer
  remove: ['led:common uno:GND1', 'uno:10 r2:2', 'uno:9 r3:2']
  wires: ['led:common uno:5V', 'uno:9 r2:2', 'uno:10 r3:2']
  blocks: |
    loop:
      digitalWrite(11, HIGH)
      wait(1000)
      digitalWrite(11, LOW)
      digitalWrite(10, HIGH)
      wait(1000)
      digitalWrite(10, LOW)
      digitalWrite(9, HIGH)
      wait(1000)
      digitalWrite(9, LOW)
solution:
  remove: ['led:common uno:5V', 'uno:9 r2:2', 'uno:10 r3:2']
  wires: ['led:common uno:GND1', 'uno:10 r2:2', 'uno:9 r3:2']
wrong:
  - { remove: ['uno:10 r2:2', 'uno:9 r3:2'], wires: ['uno:9 r2:2', 'uno:10 r3:2'] }

id: 82634b27-e1bc-4b15-a470-8fbeb7e3522f
title: { en: The lazy fan, es: El ventilador perezoso }
icon: lazy-fan
task: fault
difficulty: medium
allowedParts: [uno, dcMotor, npnTransistor, diode, resistor]
body:
  en: |
    This fan should spin at over 4,000 rpm for 2 s, then rest for 1 s, with no warnings. The program is fine. Find the
    **three** faults around the transistor.
  es: |
    Este ventilador debería girar a más de 4000 rpm durante 2 s y descansar 1 s, sin avisos. El programa está bien.
    Encuentra los **tres** fallos alrededor del transistor.
tests:
  - type: behavior
    title: { en: 'Spins, then rests', es: Gira y descansa }
    roundMs: 3000
    expect:
      - { of: dcMotor, stays: on, fromMs: 200, toMs: 1900 }
      - { of: dcMotor, stays: off, fromMs: 2200, toMs: 2900 }
  - type: behavior
    title: { en: Reaches full speed, es: Alcanza toda su velocidad }
    expect: [{ of: dcMotor, stays: [4000, 5000], fromMs: 200, toMs: 1900 }]
  - { type: safety, title: { en: Runs with no warnings, es: Funciona sin avisos } }
starter:
  from: example-fan
  remove: ['transistor:emitter uno:GND1', diode]
  parts:
    r1: { resistanceOhms: 10000 }
  wires: ['transistor:emitter uno:AREF', 'transistor:collector motor:2', 'uno:5V motor:1']
  blocks: |
    loop:
      digitalWrite(9, HIGH)
      wait(2000)
      digitalWrite(9, LOW)
      wait(1000)
solution:
  remove: ['transistor:emitter uno:AREF']
  parts:
    r1: { resistanceOhms: 1000 }
    diode: { type: diode, rotation: 180, at: [220, -100] }
  wires: ['transistor:emitter uno:GND1', 'diode:anode motor:2', 'diode:cathode motor:1']
right:
  - { parts: { r1: { resistanceOhms: 220 } } }
wrong:
  - { remove: [diode] }
  - { remove: [transistor, r1], wires: ['motor:2 uno:GND1'] }

id: c744fe91-6450-4688-9d16-64c7fdcaf670
title: { en: Harbour crane, es: Grúa del puerto }
icon: crane
task: build
difficulty: hard
allowedParts: [uno, motorDriver, dcMotor, battery, joystick, breadboard]
body:
  en: |
    Add a motor driver, so that the joystick runs the winch from the 9 V battery, at over 6,000 rpm each way. The
    program is ready:

    - Pin 9 is HIGH to lift (forwards)
    - Pin 5 is HIGH to lower (backwards)
    - Pin 10 sets the speed
  es: |
    Añade un controlador de motores para que el joystick mueva el torno con la pila de 9 V, a más de 6000 rpm en cada
    sentido. El programa ya está listo:

    - El pin 9 está en HIGH para subir (hacia delante)
    - El pin 5 está en HIGH para bajar (hacia atrás)
    - El pin 10 fija la velocidad
tests:
  - type: behavior
    title: { en: Stick up lifts at full speed, es: 'Palanca arriba: sube a toda velocidad' }
    inputs: [{ atMs: 0, part: joystick, input: y, value: 0 }]
    expect: [{ of: dcMotor, stays: [6000, 9000], fromMs: 500, toMs: 1000 }]
  - type: behavior
    title: { en: Stick down lowers at full speed, es: 'Palanca abajo: baja a toda velocidad' }
    inputs: [{ atMs: 0, part: joystick, input: y, value: 1 }]
    expect: [{ of: dcMotor, stays: [-9000, -6000], fromMs: 500, toMs: 1000 }]
  - type: behavior
    title: { en: 'Halfway is slower, and the middle stops', es: 'A medias va más lento, y en el centro para' }
    inputs:
      - { atMs: 0, part: joystick, input: y, value: 0.25 }
      - { atMs: 1000, part: joystick, input: y, value: 0.5 }
    expect:
      - { of: dcMotor, stays: [2500, 4500], fromMs: 500, toMs: 1000 }
      - { of: dcMotor, stays: off, fromMs: 1500, toMs: 2000 }
  - type: safety
    title: { en: Runs with no warnings, es: Funciona sin avisos }
    inputs:
      - { atMs: 500, part: joystick, input: y, value: 0 }
      - { atMs: 1500, part: joystick, input: y, value: 1 }
starter:
  from: example-reversing-motor
  remove: [driver, 'battery:negative uno:GND1']
  parts:
    stick: { type: joystick, at: [50, 240] }
  wires: ['stick:gnd uno:GND2', 'stick:vcc uno:5V', 'stick:x uno:A0', 'stick:y uno:A1']
  blocks: |
    loop:
      set y = joystickRead(stick, y)
      digitalWrite(9, y < 0)
      digitalWrite(5, y > 0)
      analogWrite(10, abs(y) * 2.55)
      wait(50)
solution:
  parts:
    driver: { type: motorDriver, at: [150, -140] }
  wires:
    - uno:10 driver:enable1
    - uno:9 driver:in1
    - uno:5 driver:in2
    - uno:5V driver:vcc
    - uno:GND1 driver:gnd1
    - driver:out1 motor:1
    - driver:out2 motor:2
    - battery:positive driver:motorSupply
    - battery:negative uno:GND1
wrong:
  - { remove: ['uno:10 driver:enable1'], wires: ['uno:5V driver:enable1'] }
  - { remove: [battery], wires: ['uno:5V driver:motorSupply'] }

id: bc1d3727-8a94-4b33-ae1b-a947e3057955
title: { en: Bluetooth lock, es: Cerradura Bluetooth }
icon: bluetooth-lock
task: build
difficulty: hard
allowedParts: [uno, bluetoothModule, servo, led, resistor, breadboard]
body:
  en: |
    Build the lock that this program controls. The board listens on pin 0 (RX) and talks on pin 1 (TX).

    - `A` from the phone turns the servo to 120° and lights an LED.
    - `B` turns it back to 10° and turns the LED off.
    - The phone gets `OK` back each time.
  es: |
    Monta la cerradura que controla este programa. La placa escucha por el pin 0 (RX) y habla por el pin 1 (TX).

    - Una `A` del teléfono gira el servo a 120° y enciende un LED.
    - Una `B` lo devuelve a 10° y apaga el LED.
    - El teléfono recibe `OK` cada vez.
tests:
  - type: behavior
    title: { en: A opens the lock, es: La A abre la cerradura }
    inputs:
      - { atMs: 2000, part: bluetoothModule, value: A }
    expect:
      - { of: servo, stays: 10, fromMs: 1000, toMs: 2000 }
      - { of: servo, becomes: 120, fromMs: 2000, toMs: 3000 }
      - { of: servo, stays: 120, fromMs: 3000, toMs: 4000 }
  - type: behavior
    title: { en: B closes it again, es: La B vuelve a cerrarla }
    inputs:
      - { atMs: 1500, part: bluetoothModule, value: A }
      - { atMs: 3000, part: bluetoothModule, value: B }
    expect:
      - { of: servo, stays: 120, fromMs: 2500, toMs: 3000 }
      - { of: servo, becomes: 10, fromMs: 3000, toMs: 4000 }
      - { of: servo, stays: 10, fromMs: 4000, toMs: 4500 }
  - type: behavior
    title: { en: The LED shows that it is open, es: El LED indica que está abierta }
    inputs:
      - { atMs: 1500, part: bluetoothModule, value: A }
      - { atMs: 3000, part: bluetoothModule, value: B }
    expect:
      - { of: led, stays: off, fromMs: 500, toMs: 1500 }
      - { of: led, becomes: on, fromMs: 1500, toMs: 2000 }
      - { of: led, stays: on, fromMs: 2000, toMs: 3000 }
      - { of: led, becomes: off, fromMs: 3000, toMs: 3500 }
      - { of: led, stays: off, fromMs: 3500, toMs: 4500 }
  - type: behavior
    title: { en: The phone gets an answer, es: El teléfono recibe respuesta }
    inputs:
      - { atMs: 1000, part: bluetoothModule, value: A }
    expect:
      - { prints: [OK], port: bluetooth, fromMs: 1000, toMs: 2000 }
  - type: safety
    title: { en: Runs with no warnings, es: Funciona sin avisos }
    inputs:
      - { atMs: 500, part: bluetoothModule, value: A }
starter:
  scene: { type: bedroom }
  parts:
    uno: { type: uno, at: [0, 200] }
  blocks: |
    setup:
      servoWrite(9, 10)
    loop:
      readCommand()
      if command() == "A":
        servoWrite(9, 120)
        digitalWrite(7, HIGH)
      else if command() == "B":
        servoWrite(9, 10)
        digitalWrite(7, LOW)
      print("OK")
solution:
  parts:
    servo: { type: servo, at: [-30, 20] }
    led: { type: led, color: green, at: [180, 30] }
    r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: [190, 110] }
    radio: { type: bluetoothModule, at: [260, 0] }
  wires:
    - servo:gnd uno:GND1
    - servo:vcc uno:5V
    - uno:9 servo:signal
    - uno:7 r1:2
    - r1:1 led:anode
    - led:cathode uno:GND1
    - radio:vcc uno:5V
    - radio:gnd uno:GND3
    - radio:tx uno:0
    - radio:rx uno:1
wrong:
  - remove: ['radio:tx uno:0', 'radio:rx uno:1']
    wires: ['radio:tx uno:1', 'radio:rx uno:0']
  - remove: ['radio:rx uno:1']
  - remove: ['uno:7 r1:2']
    wires: ['uno:5V r1:2']
accept:
  A dim LED is still lit: [r1 times 10]

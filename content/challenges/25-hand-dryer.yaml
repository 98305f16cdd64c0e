id: 45b200eb-1a55-44d2-92fb-c29143215352
title: { en: Hand dryer, es: Secador de manos }
icon: hand-dryer
task: build
difficulty: medium
allowedParts: [uno, motionSensor, relayModule, battery, dcMotor, diode, breadboard]
body:
  en: |
    Wave, and it blows. Use the relay to run the motor from the 9 V battery, forwards at over 8,000 rpm, for as long as
    the motion sensor’s OUT pin is on. That pin stays on for 2 s after the last movement. You can do it with no program.
  es: |
    Mueve las manos y sopla. Usa el relé para que el motor gire con la pila de 9 V, hacia delante y a más de 8000 rpm,
    mientras el pin OUT del sensor de movimiento esté activo. Ese pin sigue activo 2 s tras el último movimiento. Se
    puede hacer sin programa.
tests:
  - type: behavior
    title: { en: 'Waits, then blows hard when you wave', es: 'Espera, y sopla fuerte al mover las manos' }
    inputs: [{ atMs: 1000, part: motionSensor, value: 1 }]
    expect:
      - { of: dcMotor, stays: off, fromMs: 200, toMs: 1000 }
      - { of: dcMotor, stays: [8000, 9500], fromMs: 1500, toMs: 3000 }
  - type: behavior
    title: { en: Stops after you leave, es: Se para cuando te vas }
    roundMs: 4000
    inputs:
      - { atMs: 200, part: motionSensor, value: 1 }
      - { atMs: 1000, part: motionSensor, value: 0 }
    expect:
      - { of: dcMotor, stays: on, fromMs: 700, toMs: 2800 }
      - { of: dcMotor, stays: off, fromMs: 3500, toMs: 4000 }
  - type: safety
    title: { en: Runs with no warnings, es: Funciona sin avisos }
    inputs: [{ atMs: 500, part: motionSensor, value: 1 }]
starter:
  parts:
    uno: { type: uno, at: [0, 0] }
    sensor: { type: motionSensor, at: [-90, -220] }
    relay: { type: relayModule, at: [70, -120] }
    battery: { type: battery, at: [70, -300] }
    motor: { type: dcMotor, at: [230, -340] }
  wires: ['motor:2 battery:negative']
solution:
  wires:
    - uno:5V sensor:vcc
    - uno:GND1 sensor:gnd
    - uno:5V relay:vcc
    - uno:GND1 relay:gnd
    - sensor:out relay:in
    - battery:positive relay:com
    - relay:no motor:1
right:
  - remove: ['sensor:out relay:in']
    wires: ['sensor:out uno:2', 'uno:7 relay:in']
    blocks: |
      loop:
        digitalWrite(7, digitalRead(2))
        wait(200)
wrong:
  - { remove: ['relay:no motor:1'], wires: ['relay:nc motor:1'] }
  - { remove: [relay], wires: ['sensor:out motor:1', 'motor:2 uno:GND2'] }

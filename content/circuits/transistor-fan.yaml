parts:
  uno: { type: uno, at: [0, 0] }
  r1: { type: resistor, resistanceOhms: 1000, at: [160, -50] }
  transistor: { type: npnTransistor, at: [210, -130] }
  motor: { type: dcMotor, at: [320, -130] }
  diode: { type: diode, rotation: 180, at: [340, 90] }
wires:
  - uno:9 r1:1
  - r1:2 transistor:base
  - transistor:emitter uno:GND1
  - transistor:collector motor:2
  - uno:5V motor:1
  - diode:cathode motor:1
  - diode:anode motor:2
blocks: |
  setup:
    digitalWrite(9, HIGH)

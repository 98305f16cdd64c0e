parts:
  uno: { type: uno, at: [0, 0] }
  motor: { type: dcMotor, at: [200, -290] }
  diode: { type: diode, rotation: 180, at: [220, -100] }
  transistor: { type: npnTransistor, at: [150, -190] }
  r1: { type: resistor, resistanceOhms: 1000, rotation: 90, at: [160, -90] }
wires:
  - uno:9 r1:2
  - r1:1 transistor:base
  - transistor:emitter uno:GND1
  - transistor:collector diode:anode
  - diode:anode motor:2
  - diode:cathode motor:1
  - uno:5V diode:cathode
blocks: |
  loop:
    analogWrite(9, 255)
    wait(2000)
    analogWrite(9, 110)
    wait(2000)
    analogWrite(9, 0)
    wait(1000)

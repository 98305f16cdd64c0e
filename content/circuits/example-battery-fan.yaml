parts:
  uno: { type: uno, at: [0, 0] }
  battery: { type: battery, voltageVolts: 6, at: [-10, -290] }
  motor: { type: dcMotor, at: [160, -330] }
  diode: { type: diode, rotation: 180, at: [170, -150] }
  transistor: { type: nmosTransistor, at: [240, -150] }
  r1: { type: resistor, resistanceOhms: 10000, at: [170, -70] }
wires:
  - uno:9 r1:2
  - r1:1 uno:GND1
  - r1:2 transistor:gate
  - transistor:source uno:GND1
  - transistor:drain diode:anode
  - diode:anode motor:2
  - diode:cathode motor:1
  - battery:positive diode:cathode
  - battery:negative uno:GND1
blocks: |
  loop:
    analogWrite(9, 255)
    wait(2000)
    analogWrite(9, 110)
    wait(2000)
    analogWrite(9, 0)
    wait(1000)

parts:
  uno: { type: uno, at: [0, 0] }
  chip: { type: shiftRegister, rotation: 180, at: [130, -100] }
  bar: { type: ledBarGraph, at: [130, -290] }
  r0: { type: resistor, resistanceOhms: 470, rotation: 90, at: [250, -200] }
  r1: { type: resistor, resistanceOhms: 470, rotation: 90, at: [230, -200] }
  r2: { type: resistor, resistanceOhms: 470, rotation: 90, at: [210, -200] }
  r3: { type: resistor, resistanceOhms: 470, rotation: 90, at: [190, -200] }
  r4: { type: resistor, resistanceOhms: 470, rotation: 90, at: [170, -200] }
  r5: { type: resistor, resistanceOhms: 470, rotation: 90, at: [150, -200] }
  r6: { type: resistor, resistanceOhms: 470, rotation: 90, at: [130, -200] }
  r7: { type: resistor, resistanceOhms: 470, rotation: 90, at: [110, -200] }
wires:
  - uno:12 chip:clock
  - uno:11 chip:latch
  - uno:8 chip:data
  - uno:5V chip:vcc
  - chip:vcc chip:clear
  - uno:GND1 chip:gnd
  - uno:GND1 chip:outputEnable
  - chip:q0 r0:2
  - r0:1 bar:a10
  - chip:q1 r1:2
  - r1:1 bar:a9
  - chip:q2 r2:2
  - r2:1 bar:a8
  - chip:q3 r3:2
  - r3:1 bar:a7
  - chip:q4 r4:2
  - r4:1 bar:a6
  - chip:q5 r5:2
  - r5:1 bar:a5
  - chip:q6 r6:2
  - r6:1 bar:a4
  - chip:q7 r7:2
  - r7:1 bar:a3
  - uno:GND1 bar:c3
  - bar:c3 bar:c4
  - bar:c4 bar:c5
  - bar:c5 bar:c6
  - bar:c6 bar:c7
  - bar:c7 bar:c8
  - bar:c8 bar:c9
  - bar:c9 bar:c10

parts:
  uno: { type: uno, at: [0, 0] }
  bar: { type: ledBarGraph, at: [140, -210] }
  r1: { type: resistor, resistanceOhms: 330, rotation: 90, at: [100, -110] }
  r2: { type: resistor, resistanceOhms: 330, rotation: 90, at: [120, -110] }
  r3: { type: resistor, resistanceOhms: 330, rotation: 90, at: [140, -110] }
  r4: { type: resistor, resistanceOhms: 330, rotation: 90, at: [160, -110] }
  r5: { type: resistor, resistanceOhms: 330, rotation: 90, at: [180, -110] }
  r6: { type: resistor, resistanceOhms: 330, rotation: 90, at: [200, -110] }
  r7: { type: resistor, resistanceOhms: 330, rotation: 90, at: [220, -110] }
  r8: { type: resistor, resistanceOhms: 330, rotation: 90, at: [240, -110] }
  r9: { type: resistor, resistanceOhms: 330, rotation: 90, at: [260, -110] }
  r10: { type: resistor, resistanceOhms: 330, rotation: 90, at: [280, -110] }
wires:
  - uno:12 r1:2
  - r1:1 bar:a1
  - uno:11 r2:2
  - r2:1 bar:a2
  - uno:10 r3:2
  - r3:1 bar:a3
  - uno:9 r4:2
  - r4:1 bar:a4
  - uno:8 r5:2
  - r5:1 bar:a5
  - uno:7 r6:2
  - r6:1 bar:a6
  - uno:6 r7:2
  - r7:1 bar:a7
  - uno:5 r8:2
  - r8:1 bar:a8
  - uno:4 r9:2
  - r9:1 bar:a9
  - uno:3 r10:2
  - r10:1 bar:a10
  - uno:GND1 bar:c1
  - bar:c1 bar:c2
  - bar:c2 bar:c3
  - bar:c3 bar:c4
  - bar:c4 bar:c5
  - bar:c5 bar:c6
  - bar:c6 bar:c7
  - bar:c7 bar:c8
  - bar:c8 bar:c9
  - bar:c9 bar:c10

scene: { type: bedroom, inputs: { daylightPercent: 10 } }
parts:
  uno: { type: uno, at: [0, 0] }
  pixels: { type: pixelStrip, shape: ring, pixelCount: 12, at: [60, -190] }
  remote: { type: irReceiver, at: [240, -120] }
wires:
  - pixels:gnd uno:GND1
  - pixels:din uno:6
  - pixels:vcc uno:5V
  - remote:out uno:2
  - remote:gnd uno:GND3
  - remote:vcc uno:5V

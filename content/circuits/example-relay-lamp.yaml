parts:
  uno: { type: uno, at: [0, 0] }
  relay: { type: relayModule, at: [60, -140] }
  battery: { type: battery, at: [30, -320] }
  led: { type: led, color: yellow, at: [180, -260] }
  r1: { type: resistor, resistanceOhms: 470, rotation: 90, at: [260, -210] }
wires:
  - uno:5V relay:vcc
  - uno:GND1 relay:gnd
  - uno:12 relay:in
  - battery:positive relay:com
  - relay:no r1:2
  - r1:1 led:anode
  - led:cathode battery:negative
blocks: |
  loop:
    digitalWrite(12, HIGH)
    wait(1500)
    digitalWrite(12, LOW)
    wait(1500)

parts:
  uno: { type: uno, at: [0, 0] }
  battery: { type: battery, at: [0, -330] }
  motor: { type: dcMotor, at: [150, -370] }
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
blocks: |
  loop:
    digitalWrite(9, HIGH)
    digitalWrite(5, LOW)
    analogWrite(10, 200)
    wait(2000)
    analogWrite(10, 0)
    wait(500)
    digitalWrite(9, LOW)
    digitalWrite(5, HIGH)
    analogWrite(10, 200)
    wait(2000)
    analogWrite(10, 0)
    wait(500)

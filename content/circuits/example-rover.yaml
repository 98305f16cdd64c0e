from: rover-with-sensors
remove: [bumper]
parts:
  radio: { type: bluetoothModule, at: [290, -200] }
wires:
  - uno:5V radio:vcc
  - uno:GND3 radio:gnd
  - uno:0 radio:tx
  - uno:1 radio:rx
blocks:
  en: |
    setup:
      set speed = 170
      set turning = 128
      call drive(0, 0)
    loop:
      readCommand()
      if command() == "F":
        call drive(speed, speed)
      else if command() == "B":
        call drive(0 - speed, 0 - speed)
      else if command() == "L":
        call drive(0 - turning, turning)
      else if command() == "R":
        call drive(turning, 0 - turning)
      else if command() == "S1":
        set speed = map(commandValue(), 0, 255, 170, 255)
      else if command() == "S2":
        set turning = map(commandValue(), 0, 255, 128, 255)
      else:
        call drive(0, 0)
        print(join(distance(12, 11), " cm"))
    function drive(left, right):
      digitalWrite(4, left > 0)
      digitalWrite(3, left < 0)
      digitalWrite(7, right > 0)
      digitalWrite(8, right < 0)
      analogWrite(5, abs(left))
      analogWrite(6, abs(right))
  es: |
    setup:
      set velocidad = 170
      set giro = 128
      call conducir(0, 0)
    loop:
      readCommand()
      if command() == "F":
        call conducir(velocidad, velocidad)
      else if command() == "B":
        call conducir(0 - velocidad, 0 - velocidad)
      else if command() == "L":
        call conducir(0 - giro, giro)
      else if command() == "R":
        call conducir(giro, 0 - giro)
      else if command() == "S1":
        set velocidad = map(commandValue(), 0, 255, 170, 255)
      else if command() == "S2":
        set giro = map(commandValue(), 0, 255, 128, 255)
      else:
        call conducir(0, 0)
        print(join(distance(12, 11), " cm"))
    function conducir(izquierda, derecha):
      digitalWrite(4, izquierda > 0)
      digitalWrite(3, izquierda < 0)
      digitalWrite(7, derecha > 0)
      digitalWrite(8, derecha < 0)
      analogWrite(5, abs(izquierda))
      analogWrite(6, abs(derecha))

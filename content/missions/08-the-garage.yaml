id: c88ec54e-39e2-4e38-ad1b-f56f1eec525b
title: { en: 'Garage', es: 'Garaje' }
body:
  en: |
    A servo on **pin 9** now turns the sensor: 0° looks right, 90° ahead. Drive along the wall, find the **open
    garage** and turn in.
  es: |
    Un servo en el **pin 9** gira el sensor: a 0° mira a la derecha y a 90°, al frente. Avanza junto a la pared,
    encuentra el **garaje abierto** y entra.
hints:
  - en: |
      Look right, and wait until the distance is above 30. Drive 14 cm more before you turn, to clear the corner.
    es: |
      Mira a la derecha y espera hasta que la distancia pase de 30. Avanza 14 cm más antes de girar, para no rozar la
      esquina.
goalOutput: isOnPad
timeLimitsMs: { threeStars: 12000, twoStars: 16000, oneStar: 22000 }
arenas:
  - widthCm: 200
    start: [20, 22, 90]
    pad: [110, 85]
    walls: [[0, 45, 90, 45], [130, 45, 200, 45], [90, 45, 90, 110], [130, 45, 130, 110], [90, 110, 130, 110]]
    obstacles: { plant: [45, 110] }
  - widthCm: 200
    start: [20, 22, 90]
    pad: [65, 85]
    walls: [[0, 45, 45, 45], [85, 45, 200, 45], [45, 45, 45, 110], [85, 45, 85, 110], [45, 110, 85, 110]]
    obstacles: { crate: [150, 100] }
  - widthCm: 200
    start: [20, 22, 90]
    pad: [155, 85]
    walls: [[0, 45, 135, 45], [175, 45, 200, 45], [135, 45, 135, 110], [175, 45, 175, 110], [135, 110, 175, 110]]
    obstacles: { ball: [70, 120] }
starter:
  from: rover-with-servo
  remove: [bumper]
  blocks:
    en: |
      setup:
        servoWrite(9, 0)
        call drive(100, 100, 7000)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)
    es: |
      setup:
        servoWrite(9, 0)
        call conducir(100, 100, 7000)
        call conducir(0, 0, 0)
      function conducir(izquierda, derecha, ms):
        motorSpeed(left, izquierda)
        motorSpeed(right, derecha)
        wait(ms)
solution:
  blocks: |
    setup:
      servoWrite(9, 0)
      call drive(100, 100, 300)
      waitUntil(distance(12, 11) > 30)
      call drive(100, 100, 700)
      call drive(100, -100, 500)
      call drive(100, 100, 3200)
      call drive(0, 0, 0)
    function drive(`left speed`, `right speed`, ms):
      motorSpeed(left, `left speed`)
      motorSpeed(right, `right speed`)
      wait(ms)
wrong:
  - blocks: |
      setup:
        call drive(100, 100, 4500)
        call drive(100, -100, 500)
        call drive(100, 100, 3200)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)
accept:
  The rover still reaches every pad in time, with no crash:
    [
      swap servoWrite,
      waitUntil 30 to 60,
      waitUntil 30 to 15,
      call drive 700 to 350,
      swap call drive (4),
      call drive 3200 to 6400,
      delete call drive (5),
    ]

id: 919e1113-0c4a-4df6-89b8-492e52fff94e
title: { en: 'Brake!', es: '¡Frena!' }
body:
  en: |
    No bumping this time. In **Circuit**, wire the distance sensor: **TRIG to pin 12, ECHO to pin 11**. Stop 15 cm
    before the wall.
  es: |
    Esta vez, sin chocar. En **Circuito**, conecta el sensor de distancia: **TRIG al pin 12 y ECHO al pin 11**. Para
    a 15 cm de la pared.
hints:
  - en: |
      Start driving, wait until the distance is below 15, then stop.
    es: |
      Arranca, espera hasta que la distancia baje de 15 y para.
goalOutput: isParked
timeLimitsMs: { threeStars: 5000, twoStars: 8000, oneStar: 12000 }
arenas:
  - widthCm: 140
    start: [20, 57, 90]
    pad: [85, 57]
    walls: [[110, 25, 110, 90]]
    obstacles: { redBrick: [50, 98] }
  - widthCm: 140
    start: [20, 57, 90]
    pad: [60, 57]
    walls: [[85, 25, 85, 90]]
    obstacles: { ball: [115, 85] }
  - widthCm: 140
    start: [20, 57, 90]
    pad: [110, 57]
    walls: [[135, 25, 135, 90]]
    obstacles: { plant: [70, 16] }
starter:
  from: rover-with-sensors
  remove: [bumper, 'uno:12 sensor:trig', 'uno:11 sensor:echo']
  blocks:
    en: |
      setup:
        call drive(100, 100, 2000)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)
    es: |
      setup:
        call conducir(100, 100, 2000)
        call conducir(0, 0, 0)
      function conducir(izquierda, derecha, ms):
        motorSpeed(left, izquierda)
        motorSpeed(right, derecha)
        wait(ms)
solution:
  wires: ['uno:12 sensor:trig', 'uno:11 sensor:echo']
  blocks: |
    setup:
      call drive(100, 100, 0)
      waitUntil(distance(12, 11) < 15)
      call drive(0, 0, 0)
    function drive(`left speed`, `right speed`, ms):
      motorSpeed(left, `left speed`)
      motorSpeed(right, `right speed`)
      wait(ms)
wrong:
  - blocks: |
      setup:
        call drive(100, 100, 3250)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)
accept:
  The rover still reaches every pad in time, with no crash: [waitUntil 15 to 7]

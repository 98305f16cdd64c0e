id: 302eb53c-c7e3-44c9-af01-567a779e6198
title: { en: 'The bend', es: 'La curva' }
body:
  en: |
    Drive 60 cm, **turn right**, drive 80 cm and stop. Touch no wall! The function **drive** sets both motors and
    then waits.
  es: |
    Avanza 60 cm, **gira a la derecha**, avanza 80 cm y para. ¡No toques las paredes! La función **conducir** ajusta
    los dos motores y espera.
hints:
  - en: |
      With the left motor at 100 and the right at -100, a quarter turn takes 500 ms.
    es: |
      Con el motor izquierdo a 100 y el derecho a -100, un cuarto de vuelta dura 500 ms.
goalOutput: isParked
timeLimitsMs: { threeStars: 8000, twoStars: 11000, oneStar: 15000 }
arenas:
  - corner
  - widthCm: 146
    start: [30, 20, 90]
    pad: [90, 100]
    walls: [[0, 42, 68, 42], [68, 42, 68, 120], [112, 0, 112, 120]]
    obstacles: { crate: [32, 82] }
starter:
  from: rover
  blocks:
    en: |
      setup:
        call drive(100, 100, 3000)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)
    es: |
      setup:
        call conducir(100, 100, 3000)
        call conducir(0, 0, 0)
      function conducir(izquierda, derecha, ms):
        motorSpeed(left, izquierda)
        motorSpeed(right, derecha)
        wait(ms)
solution:
  blocks: |
    setup:
      call drive(100, 100, 3000)
      call drive(100, -100, 500)
      call drive(100, 100, 4000)
      call drive(0, 0, 0)
    function drive(`left speed`, `right speed`, ms):
      motorSpeed(left, `left speed`)
      motorSpeed(right, `right speed`)
      wait(ms)
wrong:
  - blocks: |
      setup:
        call drive(100, 100, 3000)
        call drive(-100, 100, 500)
        call drive(100, 100, 4000)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)

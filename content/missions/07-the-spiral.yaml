id: f313488b-f5d2-4de0-b4ff-c174f2bf25a7
title: { en: 'Spiral', es: 'Espiral' }
body:
  en: |
    Every bend goes **right**, but the corridors differ in length. Turn when the wall is closer than 12 cm, until
    you reach the pad.
  es: |
    Todas las curvas van a la **derecha**, pero los pasillos no miden lo mismo. Gira cuando la pared esté a menos de
    12 cm, hasta llegar a la meta.
hints:
  - en: |
      In loop: drive ahead, wait until the wall is near, and make a quarter turn.
    es: |
      En loop: avanza, espera hasta que la pared esté cerca y da un cuarto de vuelta.
goalOutput: isOnPad
timeLimitsMs: { threeStars: 25000, twoStars: 32000, oneStar: 42000 }
arenas:
  - widthCm: 200
    start: [20, 140, 0]
    pad: [180, 100]
    walls: [[40, 40, 160, 40], [160, 120, 200, 120], [40, 40, 40, 164], [160, 40, 160, 120]]
    obstacles: { plant: [100, 100] }
  - widthCm: 200
    start: [20, 140, 0]
    pad: [100, 140]
    walls: [[0, 40, 120, 40], [40, 80, 80, 80], [40, 80, 40, 164], [80, 80, 80, 164], [120, 40, 120, 164]]
    obstacles: { crate: [180, 60] }
  - widthCm: 200
    start: [60, 140, 0]
    pad: [100, 140]
    walls: [[80, 40, 160, 40], [80, 120, 160, 120], [40, 0, 40, 164], [80, 40, 80, 164], [160, 40, 160, 120]]
    obstacles: { ball: [140, 60] }
starter:
  from: rover-with-sensors
  remove: [bumper]
  blocks:
    en: |
      loop:
        call drive(100, 100, 100)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)
    es: |
      loop:
        call conducir(100, 100, 100)
      function conducir(izquierda, derecha, ms):
        motorSpeed(left, izquierda)
        motorSpeed(right, derecha)
        wait(ms)
solution:
  blocks: |
    loop:
      call drive(100, 100, 0)
      waitUntil(distance(12, 11) < 12)
      call drive(100, -100, 500)
    function drive(`left speed`, `right speed`, ms):
      motorSpeed(left, `left speed`)
      motorSpeed(right, `right speed`)
      wait(ms)
wrong:
  - blocks: |
      setup:
        call drive(100, 100, 6000)
        call drive(100, -100, 500)
        call drive(100, 100, 8000)
        call drive(100, -100, 500)
        call drive(100, 100, 4000)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)
accept:
  The rover still reaches every pad in time, with no crash:
    [waitUntil < to <=, waitUntil 12 to 6, call drive 500 to 250]

id: eaa1614d-6e10-4f11-b4c1-b2448ae90074
title: { en: 'One lap', es: 'Una vuelta' }
body:
  en: |
    Collect all three **batteries** and park where you started. Each side of the square is 60 cm.
  es: |
    Recoge las tres **pilas** y estaciona donde empezaste. Cada lado del cuadrado mide 60 cm.
hints:
  - en: |
      Repeat one side and one right turn four times, then stop.
    es: |
      Repite cuatro veces un lado y un giro a la derecha, y luego para.
goalOutput: isParked
timeLimitsMs: { threeStars: 15000, twoStars: 20000, oneStar: 26000 }
arenas:
  - widthCm: 130
    start: [35, 83, 0]
    pad: [35, 83]
    batteries: [[35, 23], [95, 23], [95, 83]]
    obstacles: { plant: [65, 53] }
  - widthCm: 130
    start: [95, 23, 180]
    pad: [95, 23]
    batteries: [[95, 83], [35, 83], [35, 23]]
    obstacles: { crate: [65, 53] }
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
      repeat 4:
        call drive(100, 100, 3000)
        call drive(100, -100, 500)
      call drive(0, 0, 0)
    function drive(`left speed`, `right speed`, ms):
      motorSpeed(left, `left speed`)
      motorSpeed(right, `right speed`)
      wait(ms)
wrong:
  - blocks: |
      setup:
        repeat 3:
          call drive(100, 100, 3000)
          call drive(100, -100, 500)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)

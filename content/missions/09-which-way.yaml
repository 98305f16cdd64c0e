id: 39695df8-2765-41cd-9cd9-6c1183768001
title: { en: 'Which way?', es: '¿Por dónde?' }
body:
  en: |
    Now a bend can go **either way**. Stop 12 cm before each wall, look to one side, and turn where there is room.
    180° looks left.
  es: |
    Ahora una curva puede ir **a cualquier lado**. Para a 12 cm de cada pared, mira a un lado y gira hacia donde
    haya sitio. A 180° mira a la izquierda.
hints:
  - en: |
      If the distance on the left is above 30, turn left, and otherwise right. Look ahead again before you drive on.
    es: |
      Si la distancia a la izquierda pasa de 30, gira a la izquierda; si no, a la derecha. Vuelve a mirar al frente
      antes de seguir.
goalOutput: isOnPad
timeLimitsMs: { threeStars: 23000, twoStars: 30000, oneStar: 40000 }
arenas:
  - widthCm: 200
    start: [20, 140, 0]
    pad: [180, 20]
    walls:
      [
        [120, 40, 200, 40],
        [0, 80, 80, 80],
        [40, 120, 120, 120],
        [40, 120, 40, 164],
        [80, 0, 80, 80],
        [120, 40, 120, 120],
      ]
    obstacles: { plant: [180, 100] }
  - widthCm: 200
    start: [100, 140, 0]
    pad: [140, 20]
    walls:
      [
        [40, 40, 160, 40],
        [40, 80, 120, 80],
        [0, 120, 80, 120],
        [40, 40, 40, 80],
        [80, 120, 80, 164],
        [120, 80, 120, 164],
        [160, 0, 160, 40],
      ]
    obstacles: { crate: [180, 100] }
  - widthCm: 200
    start: [180, 140, 0]
    pad: [20, 100]
    walls:
      [
        [120, 40, 160, 40],
        [0, 80, 80, 80],
        [0, 120, 120, 120],
        [80, 0, 80, 80],
        [120, 40, 120, 120],
        [160, 40, 160, 164],
      ]
    obstacles: { ball: [20, 20] }
starter:
  from: rover-with-servo
  remove: [bumper]
  blocks:
    en: |
      loop:
        servoWrite(9, 90)
        call drive(100, 100, 200)
        waitUntil(distance(12, 11) < 12)
        call drive(100, -100, 500)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)
    es: |
      loop:
        servoWrite(9, 90)
        call conducir(100, 100, 200)
        waitUntil(distance(12, 11) < 12)
        call conducir(100, -100, 500)
      function conducir(izquierda, derecha, ms):
        motorSpeed(left, izquierda)
        motorSpeed(right, derecha)
        wait(ms)
solution:
  blocks: |
    loop:
      servoWrite(9, 90)
      call drive(100, 100, 200)
      waitUntil(distance(12, 11) < 12)
      servoWrite(9, 180)
      call drive(0, 0, 300)
      if distance(12, 11) > 30:
        call drive(-100, 100, 500)
      else:
        call drive(100, -100, 500)
    function drive(`left speed`, `right speed`, ms):
      motorSpeed(left, `left speed`)
      motorSpeed(right, `right speed`)
      wait(ms)
wrong:
  - blocks: |
      setup:
        call drive(100, 100, 2000)
        call drive(100, -100, 500)
        call drive(100, 100, 4000)
        call drive(-100, 100, 500)
        call drive(100, 100, 4000)
        call drive(100, -100, 500)
        call drive(100, 100, 4000)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)
accept:
  The rover still reaches every pad in time, with no crash:
    [
      swap servoWrite,
      servoWrite 90 to 45,
      call drive 200 to 400,
      call drive 200 to 100,
      waitUntil 12 to 6,
      swap servoWrite (2),
      delete call drive (2),
      swap call drive (2),
      call drive 300 to 600,
      call drive 300 to 150,
      if 30 to 60,
      call drive 500 to 250 (2),
    ]

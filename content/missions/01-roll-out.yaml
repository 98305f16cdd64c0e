id: 6e1fcf49-3564-4ea5-9f55-786b9d201427
title: { en: 'Roll out', es: '¡A rodar!' }
body:
  en: |
    Only one wheel turns. Drive both, and **stop on the pad**, 60 cm ahead. At speed 100 the rover covers 20 cm each
    second.
  es: |
    Solo gira una rueda. Mueve las dos y **para en la meta**, a 60 cm. A velocidad 100, el róver avanza 20 cm por
    segundo.
hints:
  - en: |
      Set both motors to 100, wait 3000 ms, then set both to 0.
    es: |
      Pon los dos motores a 100, espera 3000 ms y ponlos a 0.
goalOutput: isParked
timeLimitsMs: { threeStars: 4000, twoStars: 6000, oneStar: 8000 }
arenas:
  - widthCm: 120
    start: [25, 40, 90]
    pad: [85, 40]
    obstacles: { ball: [70, 78], plant: [104, 80] }
  - widthCm: 120
    start: [50, 80, 0]
    pad: [50, 20]
    obstacles: { crate: [18, 30], redBrick: [96, 30] }
starter:
  from: rover
  blocks: |
    setup:
      motorSpeed(left, 100)
solution:
  blocks: |
    setup:
      motorSpeed(left, 100)
      motorSpeed(right, 100)
      wait(3000)
      motorSpeed(left, 0)
      motorSpeed(right, 0)
wrong:
  - blocks: |
      setup:
        motorSpeed(left, 100)
        motorSpeed(right, 100)

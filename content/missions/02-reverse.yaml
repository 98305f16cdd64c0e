id: 0b909f78-374c-46fc-8f60-6c61367aa16d
title: { en: 'Reverse', es: 'Marcha atrás' }
body:
  en: |
    Fetch the **battery**, 50 cm ahead. Then back up and stop on the pad, 40 cm behind the start.
  es: |
    Recoge la **pila**, 50 cm más adelante. Luego retrocede y para en la meta, 40 cm por detrás de la salida.
hints:
  - en: |
      A speed of -100 turns a motor backwards. The way back is 90 cm.
    es: |
      Con velocidad -100, un motor gira hacia atrás. La vuelta son 90 cm.
goalOutput: isParked
timeLimitsMs: { threeStars: 8000, twoStars: 11000, oneStar: 14000 }
arenas:
  - widthCm: 140
    start: [65, 57, 90]
    pad: [25, 57]
    batteries: [[115, 57]]
    obstacles: { crate: [60, 20], ball: [95, 95] }
  - widthCm: 140
    start: [75, 57, 270]
    pad: [115, 57]
    batteries: [[25, 57]]
    obstacles: { plant: [40, 22], redBrick: [90, 95] }
starter:
  from: rover
  blocks: |
    setup:
      motorSpeed(left, 100)
      motorSpeed(right, 100)
      wait(2500)
      motorSpeed(left, 0)
      motorSpeed(right, 0)
solution:
  blocks: |
    setup:
      motorSpeed(left, 100)
      motorSpeed(right, 100)
      wait(2500)
      motorSpeed(left, -100)
      motorSpeed(right, -100)
      wait(4500)
      motorSpeed(left, 0)
      motorSpeed(right, 0)
wrong:
  - blocks: |
      setup:
        motorSpeed(left, -100)
        motorSpeed(right, -100)
        wait(2000)
        motorSpeed(left, 0)
        motorSpeed(right, 0)

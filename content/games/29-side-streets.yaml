id: 9618f68e-dfd6-4e1d-91fe-f8790595a8de
world: conditions
title:
  en: Side streets
  es: Callejones
body:
  en: Every side street on the left hides a battery. A whole trip can fit inside one **if**.
  es: Cada callejón de la izquierda esconde una pila. Dentro de un **si** cabe un viaje entero.
hints:
  - en: 'If there is a path on the left: turn in, drive, collect, turn around, drive back and turn left.'
    es: 'Si hay camino a la izquierda: gira, avanza, recoge, da media vuelta, regresa y gira a la izquierda.'
blocks: [forward, turnLeft, collect, while, if, not, atGoal, path]
blockLimits: { threeStars: 10, twoStars: 11, oneStar: 14 }
boards:
  - |
    . B . B . .
    > # # # # G
  - |
    . . B . B . B .
    > # # # # # # G
  - |
    . . . B .
    > # # # G
solution: |
  setup:
    while not atGoal():
      forward()
      if path(left):
        turnLeft()
        forward()
        collect()
        turnLeft()
        turnLeft()
        forward()
        turnLeft()

id: ec96d57e-75eb-4e0b-b23c-325007f5b535
world: conditions
title:
  en: To the edge
  es: Hasta el borde
body:
  en: No flag this time. The robot’s sensor can tell whether there is a **path ahead**.
  es: Esta vez no hay bandera. El sensor del robot sabe si hay **camino delante**.
hints:
  - en: Drive while there is a path ahead, turn, and do the same again. Then collect.
    es: Avanza mientras haya camino delante, gira y haz lo mismo otra vez. Después recoge.
blocks: [forward, turnRight, collect, while, path]
blockLimits: { threeStars: 6, twoStars: 7, oneStar: 9 }
boards:
  - |
    > # # #
    . . . #
    . . . B
  - |
    > #
    . #
    . #
    . B
  - |
    > # # # # #
    . . . . . B
solution: |
  setup:
    while path(ahead):
      forward()
    turnRight()
    while path(ahead):
      forward()
    collect()

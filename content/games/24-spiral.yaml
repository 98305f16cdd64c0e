id: 38a6e1c1-c432-4dde-9b49-0aeddb7d357e
world: conditions
title:
  en: Spiral
  es: La espiral
body:
  en: The sensor looks sideways too. Tap the purple question inside a block to choose what it checks.
  es: El sensor también mira a los lados. Toca la pregunta morada de un bloque para elegir qué comprueba.
hints:
  - en: After each step, check for a path on the right. If there is one, turn.
    es: Después de cada paso, comprueba si hay camino a la derecha. Si lo hay, gira.
blocks: [forward, turnRight, while, if, not, atGoal, path]
blockLimits: { threeStars: 4, twoStars: 5, oneStar: 7 }
boards:
  - |
    > # # #
    . . . #
    . G # #
  - |
    > # # # #
    . . . . #
    . G . . #
    . # # # #
  - |
    > # # # # #
    . . . . . #
    . # # G . #
    . # . . . #
    . # # # # #
solution: |
  setup:
    while not atGoal():
      forward()
      if path(right):
        turnRight()

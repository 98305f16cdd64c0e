id: ac839247-0177-4ddd-8466-3d55115d413e
world: conditions
title:
  en: Winding road
  es: Curvas
body:
  en: Now the road bends both ways. A loop can hold more than one **if**.
  es: Ahora hay curvas a los dos lados. En un bucle cabe más de un **si**.
hints:
  - en: 'After each step, ask twice: is there a path on the left? Is there one on the right?'
    es: 'Después de cada paso, haz dos preguntas: ¿hay camino a la izquierda? ¿Y a la derecha?'
blocks: [forward, turnLeft, turnRight, while, if, not, atGoal, path]
blockLimits: { threeStars: 6, twoStars: 7, oneStar: 9 }
boards:
  - |
    . . # # # .
    > # # . # .
    . . . . # G
  - |
    > # . . . G
    . # . # # #
    . # # # . .
  - |
    # # # . # # G
    # . # . # . .
    ^ . # # # . .
solution: |
  setup:
    while not atGoal():
      forward()
      if path(left):
        turnLeft()
      if path(right):
        turnRight()

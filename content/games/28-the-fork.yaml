id: 8d2dbe1f-8777-4b9a-bbb5-e227339b52a3
world: conditions
title:
  en: The fork
  es: El cruce
body:
  en: Decide just once. A battery at the fork means go left. No battery means go right.
  es: Decide una sola vez. Si hay una pila en el cruce, ve a la izquierda. Si no, a la derecha.
hints:
  - en: Drive to the fork with one loop. Choose with **if / else**, then finish with a second loop.
    es: Llega al cruce con un bucle. Elige con **si / si no** y termina con un segundo bucle.
blocks: [forward, turnLeft, turnRight, collect, while, if, else, not, atGoal, path, onItem]
blockLimits: { threeStars: 8, twoStars: 9, oneStar: 12 }
boards:
  - |
    G # B # #
    . . # . .
    . . ^ . .
  - |
    # # # # # # G
    . . . # . . .
    . . . # . . .
    . . . ^ . . .
  - |
    G # # B # # #
    . . . ^ . . .
solution: |
  setup:
    while path(ahead):
      forward()
    if onItem():
      collect()
      turnLeft()
    else:
      turnRight()
    while not atGoal():
      forward()

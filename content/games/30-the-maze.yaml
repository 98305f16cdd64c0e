id: c6f028bb-778a-49ac-83ec-4b1f9d5a2269
world: conditions
title:
  en: The maze
  es: El laberinto
body:
  en: 'An old explorer’s trick: keep your right hand on the wall, and you will find the way out.'
  es: 'Un viejo truco de exploradores: no despegues la mano derecha de la pared y encontrarás la salida.'
hints:
  - en: Each time round, turn right if you can. Then go forward if you can, or else turn left. Last, check for a battery.
    es: En cada vuelta, gira a la derecha si puedes. Luego avanza si puedes y, si no, gira a la izquierda. Por último, mira si hay una pila.
blocks: [forward, turnLeft, turnRight, collect, while, if, else, not, atGoal, path, onItem]
blockLimits: { threeStars: 8, twoStars: 10, oneStar: 13 }
boards:
  - |
    > # # # #
    . # . # .
    . B . # G
  - |
    # # # . # # G
    # . # . # . .
    # . # # # B #
    ^ . B . . . #
  - |
    > # # . # # #
    . . # . # . G
    B # # # # . .
    . . # . # . #
    . # # . B # #
solution: |
  setup:
    while not atGoal():
      if path(right):
        turnRight()
      if path(ahead):
        forward()
      else:
        turnLeft()
      if onItem():
        collect()

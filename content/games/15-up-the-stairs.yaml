id: 4abe48e1-279e-44b0-b47a-f58c3904fe5a
world: loops
title:
  en: Up the stairs
  es: La escalera
body:
  en: Turns can repeat too. Work out one stair, and let the loop climb the rest.
  es: Los giros también se repiten. Resuelve un escalón y deja que el bucle suba los demás.
hints:
  - en: One stair takes four blocks, and ends with the robot facing the way it started.
    es: Un escalón son cuatro bloques, y el robot acaba mirando hacia donde miraba al empezar.
blocks: [forward, turnLeft, turnRight, collect, repeat]
blockLimits: { threeStars: 6, twoStars: 7, oneStar: 8 }
boards:
  - |
    . . . B
    . . # #
    . # # .
    > # . .
solution: |
  setup:
    repeat 3:
      forward()
      turnLeft()
      forward()
      turnRight()
    collect()

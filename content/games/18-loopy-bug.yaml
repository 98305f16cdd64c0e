id: cd12cd6b-15f4-439a-af54-42184d43ef76
world: loops
title:
  en: Loopy bug
  es: Bucle con fallos
body:
  en: All the right blocks are here, but the loop has two bugs. Use **Step** to find them.
  es: Están todos los bloques necesarios, pero el bucle tiene dos errores. Búscalos con **Paso**.
hints:
  - en: Move **collect** up to where the robot stands on a battery. Then count the batteries.
    es: Sube **recoger** hasta donde el robot está sobre una pila. Después cuenta las pilas.
blocks: [forward, turnLeft, turnRight, collect, repeat]
blockLimits: { threeStars: 7, twoStars: 8, oneStar: 10 }
boards:
  - |
    > # B . . . .
    . . # # B . .
    . . . . # # B
    . . . . . . G
starter: |
  setup:
    repeat 2:
      forward()
      forward()
      turnRight()
      forward()
      collect()
      turnLeft()
solution: |
  setup:
    repeat 3:
      forward()
      forward()
      collect()
      turnRight()
      forward()
      turnLeft()

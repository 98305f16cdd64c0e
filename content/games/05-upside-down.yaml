id: 570442e0-2d96-4247-abce-91bf27d597f6
world: sequencing
title:
  en: Upside down
  es: Del revés
body:
  en: 'The robot is facing down. Careful: its left is not your left!'
  es: 'El robot mira hacia abajo. Cuidado: ¡su izquierda no es tu izquierda!'
hints:
  - en: Imagine that you are sitting in the robot. At the corner, the battery is on your left.
    es: Imagina que vas dentro del robot. En la esquina, la pila queda a tu izquierda.
blocks: [forward, turnLeft, turnRight, collect]
blockLimits: { threeStars: 7, twoStars: 9, oneStar: 11 }
boards:
  - |
    v . . .
    # . . .
    # B # G
solution: |
  setup:
    forward()
    forward()
    turnLeft()
    forward()
    collect()
    forward()
    forward()

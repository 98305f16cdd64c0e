id: 8d25705b-f8ac-40a2-b4da-12c93add8f3c
world: sequencing
title:
  en: Zigzag
  es: Zigzag
body:
  en: Two corners, two different turns. The headlight shows where the robot is facing.
  es: Dos esquinas y dos giros distintos. El faro te muestra hacia dónde mira el robot.
hints:
  - en: Turn left at the first corner and right at the second.
    es: Gira a la izquierda en la primera esquina y a la derecha en la segunda.
blocks: [forward, turnLeft, turnRight]
blockLimits: { threeStars: 7, twoStars: 9, oneStar: 11 }
boards:
  - |
    . . # # G
    > # # . .
solution: |
  setup:
    forward()
    forward()
    turnLeft()
    forward()
    turnRight()
    forward()
    forward()

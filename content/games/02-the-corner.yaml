id: 0a38e6ce-010d-4de0-86cc-e58d69123b15
world: sequencing
title:
  en: The corner
  es: La esquina
body:
  en: A turn spins the robot on the spot. It stays on the same square.
  es: Al girar, el robot no se mueve de su casilla. Solo mira hacia otro lado.
hints:
  - en: Drive to the corner, **turn right**, then drive on.
    es: Avanza hasta la esquina, gira a la derecha y sigue avanzando.
blocks: [forward, turnLeft, turnRight]
blockLimits: { threeStars: 5, twoStars: 7, oneStar: 9 }
boards:
  - |
    > # #
    . . #
    . . G
solution: |
  setup:
    forward()
    forward()
    turnRight()
    forward()
    forward()

id: 90feeee0-3c47-4c66-9c18-57518fdc8fd6
world: sequencing
title:
  en: Two roads
  es: Dos caminos
body:
  en: Turns cost blocks too. The shortest road may not make the shortest program.
  es: Los giros también gastan bloques. El camino más corto no siempre da el programa más corto.
hints:
  - en: The road along the top is longer, but it has only two turns.
    es: El camino de arriba es más largo, pero solo tiene dos giros.
blocks: [forward, turnLeft, turnRight]
blockLimits: { threeStars: 10, twoStars: 11, oneStar: 14 }
boards:
  - |
    # # # # #
    # . . # G
    # . # # .
    ^ # # . .
solution: |
  setup:
    forward()
    forward()
    forward()
    turnRight()
    forward()
    forward()
    forward()
    forward()
    turnRight()
    forward()

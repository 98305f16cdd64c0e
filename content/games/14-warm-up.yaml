id: b104e23d-7520-418f-a002-3d8c27af00d9
world: loops
title:
  en: Warm-up
  es: Calentamiento
body:
  en: Not everything repeats. Some blocks go before the loop, and some after it.
  es: No todo se repite. Algunos bloques van antes del bucle y otros, después.
hints:
  - en: First face the batteries. Then loop five times. One more square is left at the end.
    es: Primero ponte de cara a las pilas. Luego repite cinco veces. Al final queda una casilla más.
blocks: [forward, turnLeft, turnRight, collect, repeat]
blockLimits: { threeStars: 6, twoStars: 8, oneStar: 9 }
boards:
  - |
    v . . . . . .
    # B B B B B G
solution: |
  setup:
    forward()
    turnLeft()
    repeat 5:
      forward()
      collect()
    forward()

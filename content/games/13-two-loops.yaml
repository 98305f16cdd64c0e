id: 77bbde04-3dea-4a97-a169-7a7a8d874ab7
world: loops
title:
  en: Two loops
  es: Dos bucles
body:
  en: One loop for each straight road. To leave a loop, tap **Add block** under it.
  es: Un bucle para cada recta. Para salir de un bucle, toca **Añadir bloque** debajo de él.
hints:
  - en: The turn happens only once, so it goes between the two loops.
    es: El giro ocurre una sola vez, así que va entre los dos bucles.
blocks: [forward, turnLeft, turnRight, repeat]
blockLimits: { threeStars: 5, twoStars: 6, oneStar: 8 }
boards:
  - |
    > # # # # # #
    . . . . . . #
    . . . . . . #
    . . . . . . G
solution: |
  setup:
    repeat 6:
      forward()
    turnRight()
    repeat 3:
      forward()

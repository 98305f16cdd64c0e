id: 644b193d-02f9-4481-9358-e8cbddfc66b6
world: loops
title:
  en: The square
  es: El cuadrado
body:
  en: The same blocks can drive in a new direction each time round.
  es: Los mismos bloques pueden llevar al robot en otra dirección en cada vuelta.
hints:
  - en: Drive one side, collect and turn. Then do it all again.
    es: Recorre un lado, recoge y gira. Después repítelo todo.
blocks: [forward, turnLeft, turnRight, collect, repeat]
blockLimits: { threeStars: 5, twoStars: 6, oneStar: 8 }
boards:
  - |
    > # B
    # . #
    B # B
solution: |
  setup:
    repeat 3:
      forward()
      forward()
      collect()
      turnRight()

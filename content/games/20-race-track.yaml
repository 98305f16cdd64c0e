id: ea38acf9-995e-4b11-9dc8-ee9e1ecb74b0
world: loops
title:
  en: Race track
  es: El circuito
body:
  en: Long sides and short sides. Find the big pattern, then the small ones inside it.
  es: Lados largos y lados cortos. Busca el patrón grande y luego los pequeños que contiene.
hints:
  - en: Half a lap is a loop that collects, a turn, a loop that only drives, and another turn.
    es: Media vuelta al circuito es un bucle que recoge, un giro, un bucle que solo avanza y otro giro.
blocks: [forward, turnLeft, turnRight, collect, repeat]
blockLimits: { threeStars: 8, twoStars: 10, oneStar: 12 }
boards:
  - |
    > B B B B B B
    # . . . . . #
    # . . . . . #
    B B B B B B #
solution: |
  setup:
    repeat 2:
      repeat 6:
        forward()
        collect()
      turnRight()
      repeat 3:
        forward()
      turnRight()

id: 530b1b58-65d1-44dd-bbcd-356aa052eabd
world: loops
title:
  en: Loop in a loop
  es: Bucle en bucle
body:
  en: A bigger square, but no more blocks. A **repeat** can go inside another **repeat**!
  es: Un cuadrado más grande con los mismos bloques. ¡Un **repetir** puede ir dentro de otro!
hints:
  - en: The inner loop drives four squares. The outer loop does that, collects and turns, three times.
    es: El bucle de dentro avanza cuatro casillas. El de fuera hace eso, recoge y gira, tres veces.
blocks: [forward, turnLeft, turnRight, collect, repeat]
blockLimits: { threeStars: 5, twoStars: 7, oneStar: 8 }
boards:
  - |
    B # # # B
    # . . . #
    # . . . #
    # . . . #
    > # # # B
solution: |
  setup:
    repeat 3:
      repeat 4:
        forward()
      collect()
      turnLeft()

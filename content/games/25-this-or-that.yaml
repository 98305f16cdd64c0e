id: d3af6d2b-e68c-42b1-be21-6321dea1570c
world: conditions
title:
  en: This or that
  es: Esto o aquello
body:
  en: The side roads are traps! **if / else** does one thing when the answer is yes, and another when it is no.
  es: ¡Los desvíos son trampas! **si / si no** hace una cosa cuando se cumple la condición y otra cuando no.
hints:
  - en: If there is a path ahead, go forward. Else, turn left.
    es: Si hay camino delante, avanza. Si no, gira a la izquierda.
blocks: [forward, turnLeft, while, if, else, not, atGoal, path]
blockLimits: { threeStars: 4, twoStars: 5, oneStar: 7 }
boards:
  - |
    . . . . G
    . . # . #
    > # # # #
  - |
    . . G # # #
    . . . . . #
    . # . # . #
    > # # # # #
  - |
    # # # # #
    # . # . #
    G . . . #
    . . > # #
solution: |
  setup:
    while not atGoal():
      if path(ahead):
        forward()
      else:
        turnLeft()

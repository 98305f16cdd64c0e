id: 14cb9be8-a134-4641-b47d-b7eeec86a895
world: conditions
title:
  en: Look first
  es: Mira primero
body:
  en: The batteries move from board to board. **if** runs its blocks only when its answer is yes.
  es: Las pilas cambian de sitio en cada tablero. **si** ejecuta sus bloques solo cuando se cumple su condición.
hints:
  - en: In the loop, go forward. Then, **if** the robot is on a battery, collect it.
    es: Dentro del bucle, avanza. Después, **si** el robot está sobre una pila, recógela.
blocks: [forward, collect, while, if, not, atGoal, onItem]
blockLimits: { threeStars: 4, twoStars: 5, oneStar: 7 }
boards:
  - |
    > # B # B G
  - |
    > B B # # B # G
  - |
    > # # B G
solution: |
  setup:
    while not atGoal():
      forward()
      if onItem():
        collect()

id: 8cd731eb-19fd-4698-b51f-600d69073617
world: conditions
title:
  en: Signposts
  es: Las señales
body:
  en: 'No edges to follow here. Each battery is a sign that says: turn right!'
  es: 'Aquí no hay bordes que seguir. Cada pila es una señal que dice: ¡gira a la derecha!'
hints:
  - en: 'Put two blocks inside the **if**: collect, then turn.'
    es: 'Pon dos bloques dentro del **si**: uno para recoger y otro para girar.'
blocks: [forward, turnRight, collect, while, if, not, atGoal, onItem]
blockLimits: { threeStars: 5, twoStars: 6, oneStar: 8 }
boards:
  - |
    > # # B #
    # # # # #
    # G # B #
  - |
    > # # # B
    # G # # #
    # # # # #
    # B # # B
  - |
    B # # # B
    # # # # #
    # # G # B
    ^ # # # #
solution: |
  setup:
    while not atGoal():
      forward()
      if onItem():
        collect()
        turnRight()

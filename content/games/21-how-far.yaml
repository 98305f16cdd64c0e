id: 6561d84d-49f3-4c0f-a4d6-c9389d24688d
world: conditions
title:
  en: How far?
  es: ¿Hasta dónde?
body:
  en: One program must win all three boards, so counting won’t work. **while** repeats for as long as it needs to.
  es: Un solo programa debe superar los tres tableros, así que contar no sirve. **mientras** repite tanto como haga falta.
hints:
  - en: Put **forward** inside **while not at goal**.
    es: Pon **avanzar** dentro del bloque **mientras**.
blocks: [forward, while, not, atGoal]
blockLimits: { threeStars: 2, twoStars: 3, oneStar: 5 }
boards:
  - |
    > # # G
  - |
    > # # # # # # G
  - |
    > # # # # G
solution: |
  setup:
    while not atGoal():
      forward()

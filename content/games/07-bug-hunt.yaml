id: fc754194-629c-4f13-829b-341cb03a4b04
world: sequencing
title:
  en: Bug hunt
  es: Caza el error
body:
  en: This program has two bugs. Tap **Step** to watch it, then tap a block to move or delete it.
  es: Este programa tiene dos errores. Toca **Paso** para observarlo y toca un bloque para moverlo o borrarlo.
hints:
  - en: One turn goes the wrong way, and **collect** is missing. A new block goes under the one you have selected.
    es: Un giro va hacia el lado equivocado y falta **recoger**. Los bloques nuevos se colocan debajo del que selecciones.
blocks: [forward, turnLeft, turnRight, collect]
blockLimits: { threeStars: 8, twoStars: 10, oneStar: 12 }
boards:
  - |
    > # B .
    . . # .
    . . # G
starter: |
  setup:
    forward()
    forward()
    turnLeft()
    forward()
    forward()
    turnLeft()
    forward()
solution: |
  setup:
    forward()
    forward()
    collect()
    turnRight()
    forward()
    forward()
    turnLeft()
    forward()

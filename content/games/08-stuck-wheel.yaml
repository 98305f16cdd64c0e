id: c4c48dcf-7682-45a8-bb1e-ac843080fcf8
world: sequencing
title:
  en: Stuck wheel
  es: Rueda atascada
body:
  en: Oh no, the robot cannot turn left today! Can you still get it to the flag?
  es: ¡Vaya, hoy el robot no puede girar a la izquierda! ¿Puedes llevarlo a la bandera de todos modos?
hints:
  - en: Three right turns end up the same as one left turn.
    es: Tres giros a la derecha equivalen a uno a la izquierda.
blocks: [forward, turnRight, collect]
blockLimits: { threeStars: 8, twoStars: 10, oneStar: 12 }
boards:
  - |
    . . G
    . . #
    > # B
solution: |
  setup:
    forward()
    forward()
    collect()
    turnRight()
    turnRight()
    turnRight()
    forward()
    forward()

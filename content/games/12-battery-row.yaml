id: 3a870b09-7794-41d7-ab2a-768a114921b6
world: loops
title:
  en: Battery row
  es: Fila de pilas
body:
  en: A loop can hold more than one block. What does the robot do for each battery?
  es: En un bucle cabe más de un bloque. ¿Qué hace el robot por cada pila?
hints:
  - en: 'Repeat two blocks: **forward**, then **collect**.'
    es: 'Repite dos bloques: **avanzar** y después **recoger**.'
blocks: [forward, collect, repeat]
blockLimits: { threeStars: 3, twoStars: 5, oneStar: 6 }
boards:
  - |
    > B B B B B B
solution: |
  setup:
    repeat 6:
      forward()
      collect()

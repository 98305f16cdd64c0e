id: 6c22c5b8-124f-4fe5-9bd9-3daf44b88b53
world: loops
title:
  en: The long road
  es: Camino largo
body:
  en: Too far for so few blocks! **repeat** runs what is inside it again and again. Tap its number to change it.
  es: ¡Muy lejos para tan pocos bloques! **repetir** ejecuta varias veces lo que tiene dentro. Toca su número para cambiarlo.
hints:
  - en: Put one **forward** inside **repeat**, and count the squares.
    es: Pon un **avanzar** dentro de **repetir** y cuenta las casillas.
blocks: [forward, repeat]
blockLimits: { threeStars: 2, twoStars: 3, oneStar: 4 }
boards:
  - |
    > # # # # # # G
solution: |
  setup:
    repeat 7:
      forward()

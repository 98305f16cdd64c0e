id: 162a7cde-23bc-4cc2-abca-b158a0c3a223
world: sequencing
title:
  en: Power up
  es: A cargar
body:
  en: Driving over a battery is not enough. Stop on it and **collect** it.
  es: No basta con pasar sobre una pila. Párate encima y usa **recoger**.
hints:
  - en: The battery is two squares away, so **collect** is your third block.
    es: La pila está a dos casillas, así que **recoger** es tu tercer bloque.
blocks: [forward, turnLeft, turnRight, collect]
blockLimits: { threeStars: 6, twoStars: 8, oneStar: 10 }
boards:
  - |
    > # B # # G
solution: |
  setup:
    forward()
    forward()
    collect()
    forward()
    forward()
    forward()

id: 8dbe7b15-7a80-4cef-ad30-75d94643129b
world: sequencing
title:
  en: First steps
  es: Primeros pasos
body:
  en: Each **forward** moves the robot one square. Tap it to build your program, then tap **Run**.
  es: Cada **avanzar** mueve el robot una casilla. Tócalo para crear tu programa y luego toca **Ejecutar**.
hints:
  - en: Count the squares up to the flag. You need one **forward** for each.
    es: Cuenta las casillas hasta la bandera. Necesitas un **avanzar** por cada una.
blocks: [forward]
blockLimits: { threeStars: 3, twoStars: 4, oneStar: 5 }
boards:
  - |
    > # # G
solution: |
  setup:
    forward()
    forward()
    forward()

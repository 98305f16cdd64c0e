id: d6d9a035-756c-4fca-92f1-c420cb96c40c
world: sequencing
title:
  en: Dead end
  es: Sin salida
body:
  en: The battery is ahead, but the flag is behind. The robot has no reverse gear.
  es: La pila está delante, pero la bandera está detrás. El robot no tiene marcha atrás.
hints:
  - en: Two turns to the same side make the robot face the other way.
    es: Con dos giros hacia el mismo lado, el robot da media vuelta.
blocks: [forward, turnLeft, turnRight, collect]
blockLimits: { threeStars: 7, twoStars: 9, oneStar: 11 }
boards:
  - |
    G # > B
solution: |
  setup:
    forward()
    collect()
    turnLeft()
    turnLeft()
    forward()
    forward()
    forward()

id: a71c4acc-a7e5-4ed8-8c5c-8cbafddd05ec
world: loops
title:
  en: Windmill
  es: El molino
body:
  en: Out and back, four times. Each trip must leave the robot ready for the next.
  es: Ida y vuelta, cuatro veces. Cada viaje debe dejar al robot listo para el siguiente.
hints:
  - en: Drive out, collect, turn around and drive back. Then turn once to face the next arm.
    es: Avanza, recoge, da media vuelta y regresa. Luego gira una vez hacia la siguiente aspa.
blocks: [forward, turnLeft, turnRight, collect, repeat]
blockLimits: { threeStars: 9, twoStars: 11, oneStar: 13 }
boards:
  - |
    . . B . .
    . . # . .
    B # ^ # B
    . . # . .
    . . B . .
solution: |
  setup:
    repeat 4:
      forward()
      forward()
      collect()
      turnLeft()
      turnLeft()
      forward()
      forward()
      turnLeft()

id: de255788-861d-4336-88de-49dbd756d93e
world: sequencing
title:
  en: Plan ahead
  es: Haz un plan
body:
  en: Three batteries and no flag. Which order takes the fewest blocks?
  es: Tres pilas y ninguna bandera. ¿En qué orden gastas menos bloques?
hints:
  - en: Fetch the battery behind the robot first, so that you never have to come all the way back.
    es: Recoge primero la pila que está detrás del robot y no tendrás que desandar todo el camino.
blocks: [forward, turnLeft, turnRight, collect]
blockLimits: { threeStars: 13, twoStars: 14, oneStar: 17 }
boards:
  - |
    . . . B
    B > # B
solution: |
  setup:
    turnLeft()
    turnLeft()
    forward()
    collect()
    turnLeft()
    turnLeft()
    forward()
    forward()
    forward()
    collect()
    turnLeft()
    forward()
    collect()

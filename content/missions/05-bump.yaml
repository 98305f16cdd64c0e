id: 58b0ef95-c79a-42c5-8c87-27d854ab7e77
title: { en: 'Bump!', es: '¡Choque!' }
body:
  en: |
    The wall is somewhere else in each arena. In **Circuit**, wire the free side of the bumper button to **pin 2**.
    Drive until it is pressed, back up 30 cm at once, and stop.
  es: |
    La pared cambia de sitio en cada pista. En **Circuito**, conecta el lado libre del pulsador al **pin 2**. Avanza
    hasta que se pulse, retrocede 30 cm enseguida y para.
hints:
  - en: |
      Read pin 2 with the pull-up: it is LOW while the bumper touches. Wait until then.
    es: |
      Lee el pin 2 con pull-up: está en LOW mientras el parachoques toca algo. Espera hasta entonces.
goalOutput: isParked
contact: [{ of: rover, measure: isTouching, sequence: [{ is: on, forMs: [0, 500] }, { is: off }], toMs: 14000 }]
timeLimitsMs: { threeStars: 7000, twoStars: 10000, oneStar: 14000 }
arenas:
  - widthCm: 140
    start: [20, 57, 90]
    pad: [65, 57]
    walls: [[105, 25, 105, 90]]
    obstacles: { ball: [40, 95] }
  - widthCm: 140
    start: [20, 57, 90]
    pad: [42, 57]
    walls: [[82, 25, 82, 90]]
    obstacles: { plant: [115, 30] }
  - widthCm: 140
    start: [20, 57, 90]
    pad: [90, 57]
    walls: [[130, 25, 130, 90]]
    obstacles: { crate: [60, 18] }
starter:
  from: rover-with-sensors
  remove: [sensor, 'uno:2 bumper:1b']
  blocks:
    en: |
      setup:
        call drive(100, 100, 3000)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)
    es: |
      setup:
        call conducir(100, 100, 3000)
        call conducir(0, 0, 0)
      function conducir(izquierda, derecha, ms):
        motorSpeed(left, izquierda)
        motorSpeed(right, derecha)
        wait(ms)
solution:
  wires: ['uno:2 bumper:1b']
  blocks: |
    setup:
      call drive(100, 100, 0)
      waitUntil(not digitalReadPullup(2))
      call drive(-100, -100, 1500)
      call drive(0, 0, 0)
    function drive(`left speed`, `right speed`, ms):
      motorSpeed(left, `left speed`)
      motorSpeed(right, `right speed`)
      wait(ms)
wrong:
  - blocks: |
      setup:
        call drive(100, 100, 5100)
        call drive(-100, -100, 1500)
        call drive(0, 0, 0)
      function drive(`left speed`, `right speed`, ms):
        motorSpeed(left, `left speed`)
        motorSpeed(right, `right speed`)
        wait(ms)

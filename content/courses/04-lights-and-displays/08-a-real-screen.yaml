id: 83c87d53-3854-43df-bbfa-989c1a6db351
title: { en: A real screen, es: Una pantalla de verdad }
outcome:
  en: Now you can draw shapes on an OLED and move them like in a game.
  es: Ya sabes dibujar figuras en una OLED y moverlas como en un juego.
teaches: [open-circuit/oledDisplay]
steps:
  - id: blow-a-bubble
    type: quiz
    title: { en: Blow a bubble, es: Infla una burbuja }
    body:
      en: Blow up the bubble until it just touches the top and bottom of the screen.
      es: Infla la burbuja hasta que toque justo los bordes de arriba y de abajo.
    figure:
      circuit:
        from: example-screen-picture
        blocks: |
          setup:
            oledCircle(oled, 64, 32, 4, filled)
    tuning:
      line: oledCircle
      label: { en: radius, es: radio }
      start: 4
      min: 4
      max: 48
      step: 4
      goal:
        - type: behavior
          title: { en: The bubble just fits, es: La burbuja cabe justo }
          expect: [{ of: oledDisplay, row: 0, becomes: [1, 20], toMs: 500 }]
      right: [32]
      wrong: [28, 36]
      explanation:
        en: Twice 32 is 64, the height of this **OLED**. It has 8,192 pixels, and each is a tiny light.
        es: Dos veces 32 es 64, la altura de esta **OLED**. Tiene 8192 píxeles, y cada uno es una lucecita.

  - id: wire-the-oled
    type: build
    title: { en: Wire the OLED, es: Conecta la OLED }
    body:
      en: 'The OLED talks I2C, like the LCD. Tap it to see which leg is which, then wire **SDA** to **A4** and **SCL** to **A5**.'
      es: 'La OLED habla I2C, como el LCD. Tócala para ver cuál es cada pata, y une **SDA** con **A4** y **SCL** con **A5**.'
    starter:
      from: example-screen-picture
      remove: ['oled:scl uno:A5', 'oled:sda uno:A4']
      blocks: |
        setup:
          oledText(oled, "OK!", 30, 18, 4)
    goal:
      - type: behavior
        title: { en: The screen lights up, es: La pantalla se enciende }
        expect: [{ of: oledDisplay, becomes: on, toMs: 1000 }]
    hints:
      - en: A4 and A5 are the last two pins on the Uno’s bottom edge.
        es: A4 y A5 son los dos últimos pines del borde de abajo de la Uno.
      - en: From the left, the legs are GND, VCC, **SCL** and **SDA**. So your two wires cross.
        es: Desde la izquierda, las patas son GND, VCC, **SCL** y **SDA**. Así que tus dos cables se cruzan.
    success: { en: Thousands of pixels through two wires., es: Miles de píxeles por dos cables. }
    solution: { wires: ['oled:scl uno:A5', 'oled:sda uno:A4'] }
    wrong:
      - { remove: ['oled:scl uno:A5', 'oled:sda uno:A4'], wires: ['oled:scl uno:A4', 'oled:sda uno:A5'] }

  - id: screen-map
    type: info
    title: { en: A bigger map, es: Un mapa más grande }
    body:
      en: |
        Here **x** goes from 0 to 127, and **y** from 0 to 63. Anything beyond that is off the screen.

        You place a circle by its centre, and a rectangle by its top left corner.
      es: |
        Aquí **x** va de 0 a 127, e **y** de 0 a 63. Lo que se pase queda fuera de la pantalla.

        Un círculo se coloca por su centro, y un rectángulo por su esquina superior izquierda.
    figure: { diagram: oled-coordinates }

  - id: lost-star
    type: quiz
    title: { en: The lost star, es: La estrella perdida }
    body:
      en: Three stars, but only two appear. Tap the one that is off the screen.
      es: Hay tres estrellas, pero solo se ven dos. Toca la que queda fuera de la pantalla.
    figure:
      blocks: |
        setup:
          oledPixel(oled, 100, 20)
          oledPixel(oled, 20, 100)
          oledPixel(oled, 60, 60)
    options:
      - line: 20, 100
        isCorrect: true
        explanation:
          en: 'The screen is wide but low: y stops at 63.'
          es: 'La pantalla es ancha pero baja: y termina en 63.'
      - explanation:
          en: That fits. x can go up to 127, and y up to 63.
          es: Eso cabe. x llega hasta 127, e y hasta 63.

  - id: robot-face
    type: blocks
    title: { en: Robot face, es: Cara de robot }
    body:
      en: This robot has only one eye. Give it a second, exactly like the first, at **x 88**.
      es: Este robot solo tiene un ojo. Dale otro, igual que el primero, en **x 88**.
    starter:
      blocks: |
        setup:
          oledRectangle(oled, 40, 48, 49, 6, filled)
          oledCircle(oled, 40, 20, 12, filled)
    goal:
      - type: behavior
        title: { en: 'Matching eyes, at x 40 and x 88', es: 'Dos ojos iguales, en x 40 y x 88' }
        expect:
          - { of: oledDisplay, area: [76, 8, 25, 25], stays: [480, 500], fromMs: 1500, toMs: 2000 }
          - { of: oledDisplay, area: [28, 8, 25, 25], stays: [480, 500], fromMs: 1500, toMs: 2000 }
      - type: behavior
        title: { en: 'The mouth stays, and nothing else is drawn', es: 'La boca sigue ahí, y no hay nada más' }
        expect:
          - { of: oledDisplay, area: [40, 48, 49, 6], stays: 294, fromMs: 1500, toMs: 2000 }
          - { of: oledDisplay, stays: [294, 1294], fromMs: 1500, toMs: 2000 }
    hints:
      - { en: Select the **circle** block and duplicate it., es: Selecciona el bloque **círculo** y duplícalo. }
      - en: In the copy, change x to 88. Keep y 20, radius 12 and filled.
        es: En la copia, cambia x a 88. Deja y 20, radio 12 y relleno.
    success: { en: Beep boop. It can see you!, es: 'Bip, bup. ¡Ya te ve!' }
    solution:
      blocks: |
        setup:
          oledRectangle(oled, 40, 48, 49, 6, filled)
          oledCircle(oled, 40, 20, 12, filled)
          oledCircle(oled, 88, 20, 12, filled)
    wrong:
      - blocks: |
          setup:
            oledRectangle(oled, 40, 48, 49, 6, filled)
            oledCircle(oled, 40, 20, 12, filled)
            oledCircle(oled, 20, 88, 12, filled)

  - id: game-paddle
    type: blocks
    title: { en: Game paddle, es: La paleta del juego }
    body:
      en: Press **Run** and turn the knob. The paddle paints the whole floor! Make it move without a trail.
      es: Pulsa **Ejecutar** y gira la perilla. ¡La paleta pinta todo el suelo! Haz que no deje rastro.
    starter:
      parts: { pot: { type: potentiometer, at: [300, 120] } }
      wires: ['pot:1 uno:GND3', 'pot:wiper uno:A0', 'pot:2 uno:5V']
      blocks: |
        loop:
          set x = analogRead(A0) / 10
          oledRectangle(oled, x, 56, 26, 8, filled)
          wait(150)
    goal:
      - type: behavior
        title: { en: The paddle moves and leaves nothing behind, es: La paleta se mueve sin dejar nada atrás }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0 }
          - { atMs: 1000, part: potentiometer, value: 1 }
        expect:
          - { of: oledDisplay, sequence: [{ is: 208, forMs: [40, 1000] }], toMs: 1000 }
          - { of: oledDisplay, area: [0, 56, 26, 8], becomes: 208, fromMs: 700, toMs: 1000 }
          - { of: oledDisplay, area: [0, 0, 100, 64], stays: off, fromMs: 1700, toMs: 2000 }
          - { of: oledDisplay, area: [102, 56, 26, 8], becomes: 208, fromMs: 1700, toMs: 2000 }
    hints:
      - { en: A game draws every frame on a clean screen., es: Un juego dibuja cada fotograma en una pantalla limpia. }
      - en: Add **clear OLED** to the loop, above the rectangle.
        es: Añade **borrar OLED** al loop, encima del rectángulo.
    success: { en: Every video game works like this., es: Así funcionan todos los videojuegos. }
    solution:
      blocks: |
        loop:
          set x = analogRead(A0) / 10
          oledClear(oled)
          oledRectangle(oled, x, 56, 26, 8, filled)
          wait(150)
    wrong:
      - blocks: |
          loop:
            set x = analogRead(A0) / 10
            oledRectangle(oled, x, 56, 26, 8, filled)
            oledClear(oled)
            wait(150)
    right:
      - blocks: |
          loop:
            set x = analogRead(A0) / 10
            oledRectangle(oled, x, 56, 26, 8, filled)
            wait(150)
            oledClear(oled)

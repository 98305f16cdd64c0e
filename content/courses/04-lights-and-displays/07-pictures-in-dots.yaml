id: 52ef1525-108f-4a71-a0b4-d677987db11d
title: { en: Pictures in dots, es: Dibujos con puntos }
outcome:
  en: Now you can draw and animate on an LED matrix.
  es: Ya sabes dibujar y animar en una matriz de LED.
steps:
  - id: fix-the-face
    type: quiz
    title: { en: Fix the face, es: Arregla la cara }
    body:
      en: Oh no, an eye has fallen off! Slide it back up, level with the other one.
      es: ¡Oh, no! Se le cayó un ojo. Súbelo a la altura del otro.
    figure:
      circuit:
        from: example-heart
        blocks: |
          setup:
            matrixShow(matrix, "00200081423c0000")
            matrixDot(matrix, 5, 7, on)
    tuning:
      line: matrixDot
      label: y
      start: 7
      min: 0
      max: 7
      step: 1
      goal:
        - type: behavior
          title: { en: The eyes are level, es: Los ojos están a la misma altura }
          expect: [{ of: ledMatrix, area: [5, 1, 1, 1], becomes: on, toMs: 500 }]
      right: [1]
      wrong: [0, 2]
      explanation:
        en: Much better. Did you notice? On a screen, a smaller **y** is higher up.
        es: Mucho mejor. ¿Te fijaste? En una pantalla, una **y** más pequeña está más arriba.

  - id: find-the-dot
    type: quiz
    title: { en: Find the treasure, es: Busca el tesoro }
    body:
      en: 'An LED matrix is a map: x goes across, y goes down. Tap the treasure at x 6, y 1.'
      es: 'Una matriz de LED es un mapa: x va a la derecha; y, hacia abajo. Toca el tesoro en x 6, y 1.'
    figure: { diagram: matrix-grid }
    options:
      - point: [110, 200]
        text: { en: Bottom left, es: Abajo a la izquierda }
        explanation:
          en: That is x 1, y 6. Go across first, then down.
          es: Ese es x 1, y 6. Primero ve a la derecha y luego baja.
      - point: [230, 200]
        text: { en: Bottom right, es: Abajo a la derecha }
        explanation:
          en: x is right. But y counts from the top.
          es: La x está bien. Pero la y se cuenta desde arriba.
      - point: [230, 80]
        text: { en: Top right, es: Arriba a la derecha }
        isCorrect: true
        explanation:
          en: Two numbers can name any of the 64 LEDs. They are its **coordinates**.
          es: Con dos números nombras cualquiera de los 64 LED. Son sus **coordenadas**.

  - id: your-own-picture
    type: blocks
    title: { en: Your own picture, es: Tu propio dibujo }
    body:
      en: Tap the empty picture. Then tap **10 dots or more** to make a monster, a rocket, your initial…
      es: Toca el dibujo vacío. Luego toca **10 puntos o más** para crear un monstruo, un cohete, tu inicial…
    starter:
      from: example-heart
      blocks: |
        setup:
          matrixShow(matrix, "0000000000000000")
    goal:
      - type: behavior
        title: { en: At least 10 dots are lit, es: Brillan al menos 10 puntos }
        expect: [{ of: ledMatrix, becomes: [10, 64], toMs: 2000 }]
    hints:
      - en: The picture is the dark square in the **show** block.
        es: El dibujo es el cuadrado oscuro del bloque **mostrar**.
      - en: Tap dots in the grid to light them. Then press **Run** to see it on the matrix.
        es: Toca puntos de la cuadrícula para encenderlos. Luego pulsa **Ejecutar** para verlo en la matriz.
    success: { en: A masterpiece!, es: ¡Una obra maestra! }
    solution:
      blocks: |
        setup:
          matrixShow(matrix, "3c7edbffffffdb89")
    wrong:
      - blocks: |
          setup:
            matrixShow(matrix, "0000001818000000")
    accept: { Any picture is right: [matrixShow opposite picture] }

  - id: frames
    type: info
    title: { en: Like a flip book, es: Como un libro animado }
    body:
      en: |
        Cartoons are still pictures, called **frames**, shown one after another.

        A frame needs a **wait**, or it is gone before you see it. And a dot stays lit until something turns it off.
      es: |
        Los dibujos animados son imágenes quietas, llamadas **fotogramas**, una tras otra.

        Cada fotograma necesita una **espera**, o se va sin que lo veas. Y un punto sigue encendido hasta que algo lo apaga.
    figure: { diagram: animation-frames, labels: { wait: { en: wait, es: esperar } } }

  - id: heartbeat
    type: quiz
    title: { en: Heartbeat, es: Latidos }
    body:
      en: 'Order the blocks so that the heart beats: big, small, big, small.'
      es: 'Ordena los bloques para que el corazón lata: grande, pequeño, grande, pequeño.'
    figure:
      circuit:
        from: example-heart
        blocks: |
          loop:
            matrixShow(matrix, "0066ffff7e3c1800")
            wait(500)
            matrixShow(matrix, "0000247e3c180000")
            wait(300)
    ordering:
      start: [1, 3, 2, 4]
      goal:
        - type: behavior
          title: { en: Both hearts stay long enough to see, es: Da tiempo a ver los dos corazones }
          expect:
            - { of: ledMatrix, sequence: [{ is: 32, forMs: [250, 550] }, { is: 14, forMs: [250, 550] }], toMs: 2500 }
      explanation:
        en: Each frame gets its own wait. It’s alive!
        es: Cada fotograma tiene su espera. ¡Está vivo!

  - id: no-trail
    type: blocks
    title: { en: Leave no trail, es: Sin dejar rastro }
    body:
      en: One dot should fly across the matrix, but it smears into a line. Get rid of the trail.
      es: Un punto debería cruzar la matriz, pero va dejando una raya. Quita ese rastro.
    starter:
      blocks: |
        loop:
          count x from 0 to 7:
            matrixDot(matrix, x, 3, on)
            wait(150)
    goal:
      - type: behavior
        title: { en: Only one dot is lit at a time, es: Solo brilla un punto cada vez }
        expect: [{ of: ledMatrix, stays: [0, 1], toMs: 3000 }]
      - type: behavior
        title: { en: It flies from edge to edge, es: Vuela de borde a borde }
        expect:
          - { of: ledMatrix, area: [0, 0, 1, 8], sequence: [{ is: on, forMs: [40, 1100] }, { is: off }], toMs: 9000 }
          - { of: ledMatrix, area: [1, 0, 1, 8], sequence: [{ is: on, forMs: [40, 1100] }, { is: off }], toMs: 9000 }
          - { of: ledMatrix, area: [7, 0, 1, 8], sequence: [{ is: on, forMs: [40, 1100] }, { is: off }], toMs: 9000 }
    hints:
      - { en: 'Each dot is turned on, but never off again.', es: 'Cada punto se enciende, pero nunca se apaga.' }
      - en: Inside the count, after the wait, add **clear matrix**.
        es: Dentro de contar, después de la espera, añade **borrar matriz**.
    success: { en: 'Draw, wait, clear: that is animation.', es: 'Dibuja, espera, borra: eso es animar.' }
    solution:
      blocks: |
        loop:
          count x from 0 to 7:
            matrixDot(matrix, x, 3, on)
            wait(150)
            matrixClear(matrix)
    wrong:
      - blocks: |
          loop:
            count x from 0 to 7:
              matrixDot(matrix, x, 3, on)
              wait(150)
            matrixClear(matrix)
    right:
      - blocks: |
          loop:
            count x from 0 to 7:
              matrixDot(matrix, x, 3, on)
              wait(150)
              matrixDot(matrix, x, 3, off)
    accept:
      The task sets no row or pace: [matrixDot 3 to 4, matrixDot 3 to 2, wait 150 to 300, wait 150 to 75]
      The dot may fly past an edge: [count 0 to -1, count 7 to 8]

id: 87a61a61-5287-44d6-b067-1932ccf7a676
title: { en: A ring of pixels, es: Un anillo de píxeles }
outcome:
  en: Now you can give every light in a chain its own colour.
  es: Ya sabes dar su propio color a cada luz de una cadena.
teaches: [part-missing/unwired, open-circuit/pixelStrip]
steps:
  - id: move-the-spark
    type: quiz
    title: { en: Move the spark, es: Mueve la chispa }
    body:
      en: Twelve lights obey one pin! Slide the yellow spark to the very bottom.
      es: ¡Doce luces obedecen a un solo pin! Lleva la chispa amarilla abajo del todo.
    figure:
      circuit:
        from: example-pixel-ring
        blocks: |
          setup:
            pixelFill(pixels, "#0000ff")
            pixelSet(pixels, 0, "#ffff00")
    tuning:
      line: pixelSet
      label: { en: pixel, es: píxel }
      start: 0
      min: 0
      max: 11
      step: 1
      goal:
        - type: behavior
          title: { en: The bottom pixel is yellow, es: El píxel de abajo es amarillo }
          expect: [{ of: pixelStrip, pixel: 6, becomes: { color: yellow }, toMs: 500 }]
      right: [6]
      wrong: [5, 7]
      explanation:
        en: Each light is a **pixel** with its own number. The top one is 0, so the last is 11.
        es: Cada luz es un **píxel** con su número. El de arriba es el 0, así que el último es el 11.

  - id: pass-it-on
    type: info
    title: { en: 'Take one, pass it on', es: Toma uno y pasa el resto }
    body:
      en: |
        Every pixel is an RGB LED with a tiny chip. The board sends all the colours into **DIN**, the way in.

        Each pixel keeps the first colour and passes on the rest. **DOUT**, the way out, can feed another ring.
      es: |
        Cada píxel es un LED RGB con un chip diminuto. La placa envía todos los colores por **DIN**, la entrada.

        Cada píxel se queda el primer color y pasa el resto. **DOUT**, la salida, puede ir a otro anillo.
    figure: { diagram: pixel-chain, labels: { pixel: { en: Pixel, es: Píxel } } }

  - id: way-in
    type: build
    title: { en: The way in, es: La entrada }
    body:
      en: The program is fine and the ring has power, but it stays dark. Find the wrong wire and fix it.
      es: El programa está bien y el anillo tiene energía, pero no se enciende. Busca el cable equivocado y arréglalo.
    starter:
      from: example-pixel-ring
      remove: ['pixels:din uno:6']
      wires: ['pixels:dout uno:6']
      blocks: |
        setup:
          pixelFill(pixels, "#00ff00")
    goal:
      - type: behavior
        title: { en: The whole ring is green, es: Todo el anillo está verde }
        expect: [{ of: pixelStrip, stays: { color: green }, fromMs: 200, toMs: 1000 }]
    hints:
      - en: Follow the wire from pin 6. Does it reach the way in or the way out?
        es: Sigue el cable del pin 6. ¿Llega a la entrada o a la salida?
      - en: Delete the wire on **DOUT**, and wire **DIN** to pin 6.
        es: Elimina el cable de **DOUT** y une **DIN** con el pin 6.
    success: { en: Colours go in at DIN., es: Los colores entran por DIN. }
    solution: { remove: ['pixels:dout uno:6'], wires: ['pixels:din uno:6'] }
    wrong:
      - { remove: ['pixels:din uno:6'], wires: ['pixels:din uno:5V'] }

  - id: which-pixel
    type: quiz
    title: { en: Which pixel?, es: ¿Qué píxel? }
    body:
      en: A program lights pixel 3 of this strip. Tap it.
      es: Un programa enciende el píxel 3 de esta tira. Tócalo.
    figure: { diagram: pixel-strip }
    options:
      - point: [132, 48]
        text: { en: The second light, es: La segunda luz }
        explanation:
          en: That is pixel 1. Count from the DIN end.
          es: Ese es el píxel 1. Cuenta desde el lado de DIN.
      - point: [182, 48]
        text: { en: The third light, es: La tercera luz }
        explanation:
          en: It is the third, but counting starts at 0. This is pixel 2.
          es: Es la tercera, pero se cuenta desde 0. Este es el píxel 2.
      - point: [232, 48]
        text: { en: The fourth light, es: La cuarta luz }
        isCorrect: true
        explanation:
          en: '0, 1, 2, 3: pixel 3 is the fourth light.'
          es: '0, 1, 2, 3: el píxel 3 es la cuarta luz.'
      - point: [282, 48]
        text: { en: The fifth light, es: La quinta luz }
        explanation:
          en: One too far. This is pixel 4.
          es: Te pasaste por uno. Este es el píxel 4.

  - id: loading-ring
    type: blocks
    title: { en: Fill the ring, es: Llena el anillo }
    body:
      en: The ring should fill up one pixel at a time, but it gets stuck on the first. Fix it.
      es: El anillo debería llenarse píxel a píxel, pero se atasca en el primero. Arréglalo.
    starter:
      blocks: |
        setup:
          count n from 0 to 11:
            pixelSet(pixels, 0, "#00ff00")
            wait(200)
    goal:
      - type: behavior
        title: { en: The pixels light one by one, es: Los píxeles se encienden uno a uno }
        expect: [{ of: pixelStrip, sequence: [{ is: 1 }, { is: 2 }, { is: 3 }, { is: 4 }], toMs: 7000 }]
      - type: behavior
        title: { en: All 12 end up lit, es: Los 12 acaban encendidos }
        expect: [{ of: pixelStrip, becomes: 12, toMs: 13000 }]
    hints:
      - en: '**n** counts from 0 to 11. But which pixel does the block set each time?'
        es: '**n** cuenta de 0 a 11. Pero ¿qué píxel pone el bloque cada vez?'
      - en: In **set pixel**, tap the 0, then **Block**, and choose **n**.
        es: En **poner píxel**, toca el 0, luego **Bloque**, y elige **n**.
    success: { en: 100% loaded!, es: ¡Cargado al 100 %! }
    solution:
      blocks: |
        setup:
          count n from 0 to 11:
            pixelSet(pixels, n, "#00ff00")
            wait(200)
    wrong:
      - blocks: |
          setup:
            count n from 0 to 10:
              pixelSet(pixels, n, "#00ff00")
              wait(200)
      - blocks: |
          setup:
            count n from 0 to 11:
              pixelFill(pixels, "#00ff00")
              wait(200)
    accept: { The task sets no colour or pace: [pixelSet opposite color, wait 200 to 400, wait 200 to 100] }

  - id: comet
    type: quiz
    title: { en: A comet, es: Un cometa }
    body:
      en: Order the blocks so that one red light races round a dark ring.
      es: Ordena los bloques para que una sola luz roja corra por un anillo apagado.
    figure:
      circuit:
        blocks: |
          loop:
            count n from 0 to 11:
              pixelSet(pixels, n, "#ff0000")
              wait(100)
              pixelSet(pixels, n, "#000000")
    ordering:
      goal:
        - type: behavior
          title: { en: One light goes round, es: Una sola luz da vueltas }
          expect:
            - { of: pixelStrip, stays: [0, 1], toMs: 2600 }
            - { of: pixelStrip, pixel: 5, becomes: { color: red }, toMs: 2600 }
      explanation:
        en: Light it, wait, put it out, next! Nothing really moves, but your eye sees a comet.
        es: Enciende, espera, apaga y ¡al siguiente! Nada se mueve, pero tu ojo ve un cometa.

  - id: rainbow-ring
    type: blocks
    title: { en: Rainbow ring, es: Anillo arcoíris }
    body:
      en: 'Colours 0 to 11 all look red. Spread the rainbow round the ring: 0, **30**, **60**, **90** and so on.'
      es: 'Los colores del 0 al 11 parecen todos rojos. Reparte el arcoíris por el anillo: 0, **30**, **60**, **90**…'
    starter:
      blocks: |
        setup:
          count n from 0 to 11:
            pixelSet(pixels, n, hueColor(n))
    goal:
      - type: behavior
        title: { en: A rainbow goes all the way round, es: El arcoíris da toda la vuelta }
        expect:
          - { of: pixelStrip, pixel: 4, becomes: { color: green }, toMs: 5000 }
          - { of: pixelStrip, pixel: 8, becomes: { color: blue }, toMs: 5000 }
          - { of: pixelStrip, pixel: 0, becomes: { color: red }, toMs: 5000 }
          - { of: pixelStrip, becomes: 12, toMs: 5000 }
    hints:
      - en: Pixel 1 needs 30 and pixel 2 needs 60. What do you multiply **n** by?
        es: El píxel 1 necesita 30 y el 2 necesita 60. ¿Por cuánto multiplicas **n**?
      - en: Tap the **n** inside **rainbow colour** and choose the math block. Make it **n × 30**.
        es: Toca la **n** de **color arcoíris** y elige el bloque de cálculo. Déjalo en **n × 30**.
    success: { en: Twelve colours from one little loop!, es: ¡Doce colores con un solo bucle! }
    solution:
      blocks: |
        setup:
          count n from 0 to 11:
            pixelSet(pixels, n, hueColor(n * 30))
    wrong:
      - blocks: |
          setup:
            count n from 0 to 11:
              pixelSet(pixels, n, hueColor(n + 30))
    right:
      - blocks: |
          setup:
            count n from 0 to 330 by 30:
              pixelSet(pixels, n / 30, hueColor(n))

id: e1869cc7-2120-4d4e-bab9-0d96356cd7b5
lessonId: bff647cd-52bf-44f7-91e0-7a3f153661cf
title: { en: Coin chase, es: Cazamonedas }
summary:
  en: Your own video game, with a joystick and a tiny screen.
  es: Tu propio videojuego, con un joystick y una pantallita.
outcome:
  en: 'You wrote a video game: read, move, draw, repeat.'
  es: 'Programaste un videojuego: leer, mover, dibujar y repetir.'
level: 5
cover: coin-chase
teaches: [part-unpowered/joystick, open-circuit/joystick]
steps:
  - id: try-it
    type: info
    title: { en: Grab the coins, es: Atrapa las monedas }
    body:
      en: Drag the **joystick** to steer the ball onto the coin. Can you score 5?
      es: Arrastra el **joystick** para llevar la bola hasta la moneda. ¿Llegas a 5 puntos?
    figure:
      circuit:
        from: coin-chase
        blocks: &finished
          en: |
            setup:
              set coinX = 100
              set coinY = 20
            loop:
              set x = 64 + joystickRead(stick, x) / 2
              set y = 32 + joystickRead(stick, y) / 4
              oledClear(oled)
              oledCircle(oled, x, y, 5, filled)
              oledCircle(oled, coinX, coinY, 3, outline)
              oledText(oled, score, 0, 0, 2)
              if abs(x - coinX) + abs(y - coinY) < 12:
                change score by 1
                set coinX = random(30, 110)
                set coinY = random(20, 55)
              wait(50)
          es: |
            setup:
              set monedaX = 100
              set monedaY = 20
            loop:
              set x = 64 + joystickRead(stick, x) / 2
              set y = 32 + joystickRead(stick, y) / 4
              oledClear(oled)
              oledCircle(oled, x, y, 5, filled)
              oledCircle(oled, monedaX, monedaY, 3, outline)
              oledText(oled, puntos, 0, 0, 2)
              if abs(x - monedaX) + abs(y - monedaY) < 12:
                change puntos by 1
                set monedaX = random(30, 110)
                set monedaY = random(20, 55)
              wait(50)

  - id: find-the-pixel
    type: quiz
    title: { en: Find the spot, es: Busca el punto }
    body:
      en: On a screen, **x** counts from the left, and **y** counts from the **top**. Tap the coin at x 100, y 15.
      es: En una pantalla, **x** se cuenta desde la izquierda e **y** desde **arriba**. Toca la moneda que está en x 100, y 15.
    figure: { diagram: screen-coordinates }
    options:
      - point: [96, 66]
        text: { en: Top left, es: Arriba a la izquierda }
        explanation:
          en: The height is right, but x is only 25 here.
          es: La altura es correcta, pero aquí x solo vale 25.
      - point: [246, 66]
        text: { en: Top right, es: Arriba a la derecha }
        isCorrect: true
        explanation:
          en: Far across, and a little way down. A bigger y is **lower** on the screen.
          es: Muy a la derecha y un poco hacia abajo. Una y mayor queda **más abajo** en la pantalla.
      - point: [96, 134]
        text: { en: Bottom left, es: Abajo a la izquierda }
        explanation: { en: 'This one is at x 25, y 49.', es: 'Esta está en x 25, y 49.' }
      - point: [246, 134]
        text: { en: Bottom right, es: Abajo a la derecha }
        explanation:
          en: That would be right on a maths graph. On a screen, y starts at the top.
          es: Eso valdría en una gráfica de mates. En una pantalla, y empieza arriba.

  - id: wire-the-joystick
    type: build
    title: { en: Plug in the joystick, es: Conecta el joystick }
    body:
      en: 'A **joystick** is two knobs in one: one for across, and one for up and down. Wire **VRx** to **A0**, and **VRy** to **A1**.'
      es: 'Un **joystick** son dos perillas en una: una para los lados y otra para arriba y abajo. Une **VRx** a **A0** y **VRy** a **A1**.'
    starter:
      from: coin-chase
      remove: ['stick:x uno:A0', 'stick:y uno:A1']
      blocks: |
        loop:
          set x = 64 + joystickRead(stick, x) / 2
          set y = 32
          oledClear(oled)
          oledCircle(oled, x, y, 5, filled)
          wait(50)
    goal:
      - &movesSideways
        type: behavior
        title: { en: The ball moves left and right, es: La bola va a izquierda y derecha }
        inputs:
          - { atMs: 0, part: joystick, input: x, value: 0 }
          - { atMs: 1000, part: joystick, input: x, value: 1 }
        expect:
          - { of: oledDisplay, area: [12, 30, 4, 4], stays: on, fromMs: 600, toMs: 1000 }
          - { of: oledDisplay, area: [112, 30, 4, 4], stays: on, fromMs: 1600, toMs: 2000 }
          - { of: oledDisplay, area: [12, 30, 4, 4], stays: off, fromMs: 1600, toMs: 2000 }
      - type: connection
        title: { en: VRy goes to an analog pin, es: VRy va a un pin analógico }
        from: joystick:y
        to: uno:analog
      - type: behavior
        title: { en: VRx and VRy have a pin each, es: VRx y VRy tienen un pin cada uno }
        inputs: [{ atMs: 0, part: joystick, input: y, value: 1 }]
        expect: [{ of: oledDisplay, area: [62, 0, 4, 64], stays: on, fromMs: 600, toMs: 1000 }]
    hints:
      - en: It has power already. Tap the joystick to list its pins.
        es: Ya tiene energía. Toca el joystick para ver sus pines.
      - en: VRx and VRy are the two free pins. VRx is the left one.
        es: VRx y VRy son los dos pines libres. VRx es el de la izquierda.
    success: { en: Player one is ready., es: 'Jugador uno, listo.' }
    solution: { wires: ['stick:x uno:A0', 'stick:y uno:A1'] }
    wrong:
      - { remove: ['stick:y uno:A1'], wires: ['stick:y uno:7'] }
      - { remove: ['stick:y uno:A1'], wires: ['stick:y uno:A0'] }

  - id: draw-a-frame
    type: quiz
    title: { en: Where is the ball?, es: ¿Dónde está la bola? }
    body:
      en: A game draws a fresh picture many times a second, like a flip book. This one stays black! Put the blocks in order.
      es: Un juego dibuja una imagen nueva muchas veces por segundo, como un dibujo animado. ¡Este se queda en negro! Ordena los bloques.
    figure:
      circuit:
        blocks: |
          loop:
            set x = 64 + joystickRead(stick, x) / 2
            oledClear(oled)
            oledCircle(oled, x, 32, 5, filled)
            wait(50)
    ordering:
      start: [1, 3, 2, 4]
      goal:
        - *movesSideways
      explanation:
        en: Wipe the old picture, draw the new one, and wait so that it can be seen. Each picture is called a **frame**.
        es: Borra la imagen vieja, dibuja la nueva y espera para que se vea. Cada imagen se llama **fotograma**.

  - id: up-and-down
    type: blocks
    title: { en: Up and down, es: Arriba y abajo }
    body:
      en: '**y** is stuck at 32, the middle. The joystick gives −100 to 100, too much for this screen. Set y to **32 + its y position ÷ 4**.'
      es: '**y** está fija en 32, el centro. El joystick da de −100 a 100, demasiado para esta pantalla. Fija y a **32 + su posición y ÷ 4**.'
    goal:
      - type: behavior
        title: { en: The ball moves up and down, es: La bola sube y baja }
        inputs:
          - { atMs: 0, part: joystick, input: y, value: 0 }
          - { atMs: 1000, part: joystick, input: y, value: 1 }
        expect:
          - { of: oledDisplay, area: [62, 2, 4, 4], stays: on, fromMs: 600, toMs: 1000 }
          - { of: oledDisplay, area: [62, 55, 4, 4], stays: on, fromMs: 1600, toMs: 2000 }
          - { of: oledDisplay, area: [62, 5, 4, 4], stays: off, fromMs: 1600, toMs: 2000 }
      - *movesSideways
    hints:
      - en: The block that sets x is nearly right. Duplicate it, and delete the old **set y**.
        es: El bloque que fija x casi sirve. Duplícalo y borra el antiguo **fijar y**.
      - en: In the copy, change both x’s to y, 64 to 32, and 2 to 4.
        es: En la copia, cambia las dos x por y, el 64 por 32 y el 2 por 4.
    success: { en: The whole screen is yours., es: Toda la pantalla es tuya. }
    solution:
      blocks: |
        loop:
          set x = 64 + joystickRead(stick, x) / 2
          set y = 32 + joystickRead(stick, y) / 4
          oledClear(oled)
          oledCircle(oled, x, y, 5, filled)
          wait(50)
    right:
      - blocks: |
          loop:
            set x = 64 + joystickRead(stick, x) / 2
            set y = map(joystickRead(stick, y), -100, 100, 7, 57)
            oledClear(oled)
            oledCircle(oled, x, y, 5, filled)
            wait(50)
    wrong:
      - blocks: |
          loop:
            set x = 64 + joystickRead(stick, x) / 2
            set y = 32 + joystickRead(stick, x) / 4
            oledClear(oled)
            oledCircle(oled, x, y, 5, filled)
            wait(50)
    accept:
      The ball may be any size: [oledCircle 5 to 6, oledCircle 5 to 4]

  - id: endless-coin
    type: quiz
    title: { en: Easy money, es: Dinero fácil }
    body:
      en: Now you score 1 in every frame where the ball touches the coin. You park on the coin. What is your score?
      es: Ahora ganas 1 punto en cada fotograma en que la bola toca la moneda. Te quedas encima. ¿Cuántos puntos tienes?
    isPrediction: true
    figure:
      circuit:
        blocks: &withCoin
          en: |
            setup:
              set coinX = 100
              set coinY = 20
            loop:
              set x = 64 + joystickRead(stick, x) / 2
              set y = 32 + joystickRead(stick, y) / 4
              oledClear(oled)
              oledCircle(oled, x, y, 5, filled)
              oledCircle(oled, coinX, coinY, 3, outline)
              oledText(oled, score, 0, 0, 2)
              if abs(x - coinX) + abs(y - coinY) < 12:
                change score by 1
              wait(50)
          es: |
            setup:
              set monedaX = 100
              set monedaY = 20
            loop:
              set x = 64 + joystickRead(stick, x) / 2
              set y = 32 + joystickRead(stick, y) / 4
              oledClear(oled)
              oledCircle(oled, x, y, 5, filled)
              oledCircle(oled, monedaX, monedaY, 3, outline)
              oledText(oled, puntos, 0, 0, 2)
              if abs(x - monedaX) + abs(y - monedaY) < 12:
                change puntos by 1
              wait(50)
      caption: { en: Hold the ball on the coin., es: Mantén la bola sobre la moneda. }
    inputs:
      - { atMs: 0, part: joystick, input: x, value: 0.86 }
      - { atMs: 0, part: joystick, input: y, value: 0.26 }
    options:
      - text: '1'
        explanation:
          en: The coin is still there in the next frame, so it counts again.
          es: La moneda sigue ahí en el siguiente fotograma, así que vuelve a contar.
      - text: { en: It keeps going up, es: No paran de subir }
        isCorrect: true
        expect: [{ of: oledDisplay, area: [12, 0, 12, 16], becomes: on, toMs: 1500 }]
        explanation:
          en: It scores in every frame, because the coin never leaves. That is too easy!
          es: Suma en cada fotograma, porque la moneda nunca se va. ¡Demasiado fácil!

  - id: move-the-coin
    type: blocks
    title: { en: Make the coin jump, es: Haz saltar la moneda }
    body:
      en: The **if** at the bottom is true when the ball is near the coin. Inside it, set **coinX** to **random** 30 to 110, and **coinY** to random 20 to 55.
      es: El **si** de abajo se cumple con la bola cerca de la moneda. Dentro, fija **monedaX** **al azar** de 30 a 110, y **monedaY** de 20 a 55.
    starter:
      blocks: *withCoin
    goal:
      - type: behavior
        title: { en: The coin jumps when you catch it, es: La moneda salta cuando la atrapas }
        inputs:
          - { atMs: 0, part: joystick, input: x, value: 0 }
          - { atMs: 0, part: joystick, input: y, value: 0 }
          - { atMs: 300, part: joystick, input: x, value: 0 }
          - { atMs: 300, part: joystick, input: y, value: 1 }
          - { atMs: 600, part: joystick, input: x, value: 0.86 }
          - { atMs: 900, part: joystick, input: y, value: 0.26 }
          - { atMs: 1200, part: joystick, input: x, value: 0 }
          - { atMs: 1200, part: joystick, input: y, value: 1 }
        expect:
          - { of: oledDisplay, area: [96, 16, 8, 8], stays: on, fromMs: 300, toMs: 900 }
          - { of: oledDisplay, area: [96, 16, 8, 8], stays: off, fromMs: 1600, toMs: 2000 }
          - { of: oledDisplay, area: [24, 0, 104, 64], stays: on, fromMs: 1600, toMs: 2000 }
          - { of: oledDisplay, area: [12, 52, 4, 4], stays: on, fromMs: 1600, toMs: 2000 }
          - { of: oledDisplay, area: [12, 58, 4, 4], stays: on, fromMs: 1600, toMs: 2000 }
      - type: behavior
        title: { en: One catch scores one point, es: Cada captura da un punto }
        inputs:
          - { atMs: 0, part: joystick, input: x, value: 0.86 }
          - { atMs: 0, part: joystick, input: y, value: 0.26 }
        expect:
          - of: oledDisplay
            area: [0, 0, 12, 16]
            stays:
              pixels:
                - ....##....
                - ....##....
                - ..####....
                - ..####....
                - ....##....
                - ....##....
                - ....##....
                - ....##....
                - ....##....
                - ....##....
                - ....##....
                - ....##....
                - ..######..
                - ..######..
            fromMs: 600
            toMs: 1500
      - { type: code, title: { en: Its new spot is random, es: Su nuevo sitio es al azar }, uses: [random] }
    hints:
      - en: Two **set** blocks go inside the if, at the bottom of the loop.
        es: Dentro del si, al final del loop, van dos bloques **fijar**.
      - en: Choose coinX in one and coinY in the other. Put **random**, from **Math**, in each value.
        es: Elige monedaX en uno y monedaY en el otro. Pon **al azar**, de **Cálculo**, en cada valor.
    success: { en: How many can you grab in 20 seconds?, es: ¿Cuántas atrapas en 20 segundos? }
    solution:
      blocks: *finished
    right:
      - blocks: |
          setup:
            set coinX = 100
            set coinY = 20
          loop:
            set x = 64 + joystickRead(stick, x) / 2
            set y = 32 + joystickRead(stick, y) / 4
            oledClear(oled)
            oledCircle(oled, x, y, 5, filled)
            oledCircle(oled, coinX, coinY, 3, outline)
            oledText(oled, score, 0, 0, 2)
            if abs(x - coinX) + abs(y - coinY) < 12:
              set coinY = random(20, 55)
              set coinX = random(30, 110)
              change score by 1
            wait(50)
    wrong:
      - blocks: |
          setup:
            set coinX = 100
            set coinY = 20
          loop:
            set x = 64 + joystickRead(stick, x) / 2
            set y = 32 + joystickRead(stick, y) / 4
            oledClear(oled)
            oledCircle(oled, x, y, 5, filled)
            oledCircle(oled, coinX, coinY, 3, outline)
            oledText(oled, score, 0, 0, 2)
            if abs(x - coinX) + abs(y - coinY) < 12:
              change score by 1
            set coinX = random(30, 110)
            set coinY = random(20, 55)
            wait(50)
    accept:
      The ball and the coin may look different:
        - oledCircle 5 to 6
        - oledCircle 5 to 4
        - oledCircle 3 to 4
        - oledCircle 3 to 2
        - oledCircle outline to filled
      The score is still shown: [swap oledText, oledText 0 to 1, oledText 0 to 1 (2)]
      The task sets no catching distance: [if < to <=, if 12 to 24]
      Any random spot on the screen will do:
        - delete set (5)
        - swap set (4)
        - set 30 to 60
        - set 30 to 15
        - set 30 to 110
        - set 110 to 55
        - set 110 to 30
        - delete set (6)
        - set 20 to 40 (2)
        - set 20 to 10 (2)
        - set 20 to 55
        - set 55 to 27
        - set 55 to 20
      It still reacts in time: [wait 50 to 100, wait 50 to 25]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Use a **128 × 64 I2C** OLED. Some have VCC and GND the other way round, so read the labels.
        - If the ball goes the wrong way, turn the joystick round, or change a + to a −.
        - The joystick is a button too. Can you make a press set the score back to 0?
      es: |
        - Usa una OLED **I2C de 128 × 64**. Algunas llevan VCC y GND al revés, así que lee las etiquetas.
        - Si la bola va al revés, gira el joystick o cambia un + por un −.
        - El joystick también es un pulsador. ¿Sabrías hacer que al pulsarlo los puntos vuelvan a 0?
    figure: { partsList: {} }

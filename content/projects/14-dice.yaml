id: a676f903-840a-4c37-bda2-76d7f004816f
lessonId: 8af15884-7b18-464c-9a13-a9f330024939
title: { en: Shake the dice, es: Agita el dado }
summary: { en: An electronic dice that rolls when you shake it., es: Un dado electrónico que rueda cuando lo agitas. }
outcome: { en: You made a dice that nobody can predict., es: Hiciste un dado que nadie puede adivinar. }
level: 2
cover: dice
teaches: [open-circuit/tiltSwitch]
steps:
  - id: try-it
    type: info
    title: { en: Can you roll a six?, es: ¿Puedes sacar un seis? }
    body:
      en: Turn **Tilted** on to shake the dice. Turn it off to see what you rolled.
      es: Activa **Inclinado** para agitar el dado. Desactívalo para ver qué sacaste.
    figure:
      circuit:
        from: dice
        blocks: |
          setup:
            digitShow(display, 1)
          loop:
            if tilted(tilt):
              digitShow(display, random(1, 6))
              tone(12, 220)
            else:
              noTone(12)
            wait(100)

  - id: rolling-ball
    type: quiz
    title: { en: A ball in a can, es: Una bola en un tubo }
    body:
      en: A **tilt switch** has a loose metal ball inside. Which one lets current go from leg to leg?
      es: Un **sensor de inclinación** lleva dentro una bola de metal suelta. ¿Cuál deja pasar la corriente de una pata a la otra?
    figure: { diagram: tilt-switch }
    options:
      - point: [56, 140]
        text: { en: Tipped over, es: Volcado }
        explanation:
          en: The ball has rolled away, so nothing joins the legs.
          es: La bola se fue rodando, así que nada une las patas.
      - point: [160, 140]
        text: { en: Upright, es: Derecho }
        isCorrect: true
        explanation:
          en: Upright, the ball rests on both legs and joins them. It is a button that gravity presses!
          es: Derecho, la bola descansa sobre las dos patas y las une. ¡Es un pulsador que aprieta la gravedad!
      - point: [264, 140]
        text: { en: Upside down, es: Boca abajo }
        explanation:
          en: The ball has dropped to the far end. It must touch both legs.
          es: La bola cayó al otro extremo. Tiene que tocar las dos patas.

  - id: wire-the-tilt-switch
    type: build
    title: { en: Feel the shake, es: Nota la sacudida }
    body:
      en: 'Wire the **tilt switch** like a button: one leg to **GND**, and the other to **pin 11**.'
      es: 'Conecta el **sensor de inclinación** como un pulsador: una pata a **GND** y la otra al **pin 11**.'
    starter:
      from: dice
      remove: ['tilt:1 uno:GND1', 'tilt:2 uno:11']
      blocks: |
        loop:
          if tilted(tilt):
            digitShow(display, 8)
          else:
            digitShow(display, 0)
          wait(100)
    goal:
      - type: behavior
        title: { en: 'It shows 0 upright, and 8 tilted', es: Muestra 0 derecho y 8 inclinado }
        inputs:
          - { atMs: 0, part: tiltSwitch, value: 0 }
          - { atMs: 800, part: tiltSwitch, value: 1 }
          - { atMs: 1600, part: tiltSwitch, value: 0 }
        expect:
          - { of: sevenSegment, stays: { number: 0 }, fromMs: 400, toMs: 800 }
          - { of: sevenSegment, stays: { number: 8 }, fromMs: 1200, toMs: 1600 }
          - { of: sevenSegment, stays: { number: 0 }, fromMs: 2000, toMs: 2400 }
    hints:
      - en: The tilt switch is the small can beside the round buzzer. Either leg can go to GND.
        es: El sensor es el tubito junto al zumbador redondo. Cualquiera de sus patas puede ir a GND.
      - en: Tap its left leg, then GND. Tap its right leg, then pin 11.
        es: Toca su pata izquierda y luego GND. Toca su pata derecha y luego el pin 11.
    success: { en: The board can feel it tip., es: La placa ya nota si se inclina. }
    solution: { wires: ['tilt:1 uno:GND1', 'tilt:2 uno:11'] }
    right:
      - { remove: ['tilt:1 uno:GND1', 'tilt:2 uno:11'], wires: ['tilt:2 uno:GND2', 'tilt:1 uno:11'] }
    wrong:
      - { remove: ['tilt:1 uno:GND1'] }

  - id: roll-it
    type: blocks
    title: { en: Roll it, es: Hazlo rodar }
    body:
      en: This dice always rolls a 6. Cheat! Make it show a **random** number from **1 to 6** instead.
      es: Este dado siempre saca un 6. ¡Trampa! Haz que muestre un número **al azar** del **1 al 6**.
    starter:
      blocks: |
        loop:
          if tilted(tilt):
            digitShow(display, 6)
          wait(100)
    goal:
      - &spins
        type: behavior
        title: { en: Tilting spins the numbers 1 to 6, es: Al inclinarlo pasan los números del 1 al 6 }
        inputs: [{ atMs: 500, part: tiltSwitch, value: 1 }]
        expect:
          - { of: sevenSegment, stays: { number: [1, 6] }, fromMs: 1100, toMs: 8000 }
          - { of: sevenSegment, becomes: { number: 1 }, fromMs: 500, toMs: 8000 }
          - { of: sevenSegment, becomes: { number: 6 }, fromMs: 500, toMs: 8000 }
          - { of: sevenSegment, becomes: { number: 3 }, fromMs: 500, toMs: 8000 }
      - &holds
        type: behavior
        title: { en: 'It starts dark, and keeps its last roll', es: Empieza apagado y conserva su última tirada }
        inputs:
          - { atMs: 500, part: tiltSwitch, value: 1 }
          - { atMs: 1500, part: tiltSwitch, value: 0 }
        expect:
          - { of: sevenSegment, stays: off, toMs: 500 }
          - { of: sevenSegment, stays: { number: [1, 6] }, fromMs: 2100, toMs: 5000 }
    hints:
      - en: Tap the 6 in the **show** block, and choose **Block**.
        es: Toca el 6 del bloque **mostrar** y elige **Bloque**.
      - en: Scroll down to **random**, and pick it. It already goes from 1 to 6.
        es: Baja hasta **al azar** y elígelo. Ya va de 1 a 6.
    success: { en: Now it plays fair., es: Ahora juega limpio. }
    solution:
      blocks: |
        loop:
          if tilted(tilt):
            digitShow(display, random(1, 6))
          wait(100)
    right:
      - blocks: |
          loop:
            if tilted(tilt):
              digitShow(display, random(0, 5) + 1)
            wait(100)
    wrong:
      - blocks: |
          loop:
            if tilted(tilt):
              digitShow(display, random(0, 6))
            wait(100)
      - blocks: |
          loop:
            digitShow(display, random(1, 6))
            wait(100)
    accept:
      The numbers may spin at any speed: [wait 100 to 200, wait 100 to 50]

  - id: same-roll
    type: quiz
    title: { en: Is it really random?, es: ¿De verdad es al azar? }
    body:
      en: This dice rolls just once, when the board starts. It rolled a **2**. What will it roll after a restart?
      es: Este dado rueda una sola vez, al arrancar la placa. Sacó un **2**. ¿Qué sacará al reiniciarla?
    isPrediction: true
    figure:
      circuit:
        blocks: |
          setup:
            digitShow(display, random(1, 6))
      caption: { en: Restart it a few times with the round arrow., es: Reiníciala varias veces con la flecha redonda. }
    options:
      - text: { en: Any number from 1 to 6, es: Cualquier número del 1 al 6 }
        explanation:
          en: 'You would think so! But a board has no luck: it works its numbers out.'
          es: '¡Eso parece! Pero una placa no tiene suerte: calcula sus números.'
      - text: { en: '2, every time', es: '2, siempre' }
        isCorrect: true
        expect: [{ of: sevenSegment, stays: { number: 2 }, fromMs: 100, toMs: 1000 }]
        explanation:
          en: A board makes the same list of numbers after every start. Your dice is fair because it races through that list, and **your hand** picks when to stop.
          es: Una placa saca la misma lista de números cada vez que arranca. Tu dado es justo porque recorre esa lista a toda prisa, y **tu mano** decide cuándo parar.
      - text: { en: Anything but 2, es: Cualquiera menos el 2 }
        explanation:
          en: After a restart, the board remembers nothing of its last roll.
          es: Tras reiniciar, la placa no recuerda su última tirada.

  - id: rattle
    type: blocks
    title: { en: Make it buzz, es: Haz que zumbe }
    body:
      en: Play a **tone** on **pin 12** while the dice is tilted. Stop it when the dice is upright.
      es: Haz sonar un **tono** en el **pin 12** mientras el dado esté inclinado. Páralo cuando esté derecho.
    goal:
      - type: behavior
        title: { en: It buzzes only while tilted, es: Solo zumba mientras está inclinado }
        roundMs: 3000
        inputs:
          - { atMs: 700, part: tiltSwitch, value: 1 }
          - { atMs: 1700, part: tiltSwitch, value: 0 }
        expect:
          - { of: buzzer, stays: off, toMs: 700 }
          - { of: buzzer, becomes: on, fromMs: 700, toMs: 1700 }
          - { of: buzzer, stays: off, fromMs: 2400, toMs: 3000 }
      - *spins
      - *holds
    hints:
      - en: Put **tone** inside the if. It is under **Pins**, and any pitch will do.
        es: Pon **tono** dentro del si. Está en **Pines**, y sirve cualquier nota.
      - en: Select the **if** block and add **else**. Put **stop tone** there.
        es: Selecciona el bloque **si** y añade **si no**. Pon ahí **parar tono**.
    success: { en: Ready for game night!, es: ¡Listo para la partida! }
    solution:
      blocks: |
        loop:
          if tilted(tilt):
            digitShow(display, random(1, 6))
            tone(12, 220)
          else:
            noTone(12)
          wait(100)
    right:
      - blocks: |
          loop:
            if tilted(tilt):
              digitShow(display, random(1, 6))
              tone(12, 900)
              wait(20)
              noTone(12)
            wait(100)
    wrong:
      - blocks: |
          loop:
            if tilted(tilt):
              digitShow(display, random(1, 6))
              tone(12, 220)
            wait(100)
    accept:
      The task sets no pitch: [tone 220 to 440, tone 220 to 110]
      The numbers may spin at any speed: [wait 100 to 200, wait 100 to 50]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Use a **common cathode** digit, with a resistor for each segment.
        - Stand the tilt switch upright, legs down. Shake it by your ear and you can hear the ball.
        - Test your dice: roll it 60 times. Each number should come up about 10 times.
      es: |
        - Usa un dígito de **cátodo común**, con una resistencia por segmento.
        - Coloca el sensor derecho, con las patas hacia abajo. Si lo agitas junto al oído, oirás la bola.
        - Prueba tu dado: tíralo 60 veces. Cada número debería salir unas 10.
    figure: { partsList: {} }

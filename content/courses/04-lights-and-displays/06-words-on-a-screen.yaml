id: b82dd668-e3e2-4f5b-bba2-75e3e7629e96
title: { en: Words on a screen, es: Palabras en pantalla }
outcome:
  en: Now you can wire both kinds of LCD and show words and readings.
  es: Ya sabes conectar los dos tipos de LCD y mostrar palabras y medidas.
teaches:
  - i2c-wiring
  - library-mismatch/i2cPins
  - library-mismatch/sharedAddress
  - open-circuit/lcdContrast
  - open-circuit/lcdReadMode
  - part-disabled/lcdContrast
  - part-disabled/lcdReadMode
steps:
  - id: score-a-goal
    type: quiz
    title: { en: Score a goal, es: Mete un gol }
    body:
      en: This screen shows letters, and the “o” is your ball. Slide it into the goal!
      es: Esta pantalla muestra letras, y la «o» es tu balón. ¡Llévalo a la portería!
    figure:
      circuit:
        from: example-greeting
        blocks: |
          setup:
            set x = 0
            lcdPrint(lcd, "[ ]", 12, 0)
            lcdPrint(lcd, "o", x, 0)
    tuning:
      line: set x
      label: { en: column, es: columna }
      start: 0
      min: 0
      max: 15
      step: 1
      goal:
        - type: behavior
          title: { en: The ball is in the goal, es: El balón está en la portería }
          expect: [{ of: characterLcd, becomes: { text: '[o]' }, toMs: 500 }]
      right: [13]
      wrong: [12, 15]
      explanation:
        en: 'Goal! An **LCD** is a grid of letters: **columns** 0 to 15, in **rows** 0 and 1.'
        es: '¡Gol! Un **LCD** es una cuadrícula de letras: **columnas** de 0 a 15, en las **filas** 0 y 1.'

  - id: no-contrast
    type: build
    title: { en: Invisible ink, es: Tinta invisible }
    body:
      en: It glows, but shows no words! **RW** is at GND, so it listens. Tap the LCD, and wire its contrast leg, **V0**, to **GND** too.
      es: ¡Brilla, pero sin letras! **RW** va a GND para que escuche. Toca el LCD y une también a **GND** su pata de contraste, **V0**.
    starter:
      from: example-greeting
      remove: [r1]
      blocks: |
        setup:
          lcdShow(lcd, "Eureka!", 0)
    goal:
      - type: connection
        title: { en: V0 has a path to GND, es: V0 tiene un camino a GND }
        from: characterLcd:v0
        to: uno:GND
      - type: behavior
        title: { en: The LCD gets power and the message, es: Al LCD le llegan la energía y el mensaje }
        expect:
          - { of: characterLcd, becomes: on, toMs: 1000 }
          - { of: characterLcd, measure: isBacklightOn, becomes: on, toMs: 1000 }
      - type: safety
        title: { en: The wiring is safe, es: Las conexiones son seguras }
    hints:
      - en: V0 is the third leg from the left, and the third in the LCD’s list of pins.
        es: V0 es la tercera pata por la izquierda, y la tercera en la lista de pines del LCD.
      - en: Tap **V0** in that list, then any **GND** pin of the Uno.
        es: Toca **V0** en esa lista y luego cualquier pin **GND** de la Uno.
    success: { en: The words were there all along!, es: ¡Las letras siempre estuvieron ahí! }
    solution: { wires: ['lcd:v0 uno:GND2'] }
    wrong:
      - { remove: ['lcd:v0 uno:GND2'], wires: ['lcd:v0 uno:5V'] }
    right:
      - { remove: ['lcd:v0 uno:GND2'], wires: ['lcd:v0 lcd:rw'] }

  - id: i2c
    type: info
    title: { en: 'Twelve wires, or four', es: 'Doce cables, o cuatro' }
    body:
      en: |
        That was a lot of wires! An **I2C LCD** has a helper chip on its back, and needs only power and two more.

        **SDA** carries the message, and **SCL** beats the time. On an Uno they always go to **A4** and **A5**.
      es: |
        ¡Cuántos cables! Un **LCD I2C** lleva detrás un chip ayudante, y solo necesita energía y dos cables más.

        **SDA** lleva el mensaje y **SCL** marca el ritmo. En una Uno siempre van a **A4** y **A5**.
    figure:
      diagram: i2c-wires
      labels: { data: { en: message, es: mensaje }, clock: { en: beat, es: ritmo }, hello: { en: Hello!, es: Hola! } }

  - id: crossed-wires
    type: build
    title: { en: Crossed wires, es: Cables cruzados }
    body:
      en: All four wires are in, but this LCD never answers. Tap it to find the mix-up, and fix it.
      es: Los cuatro cables están puestos, pero este LCD no responde. Tócalo para ver qué cables están cambiados, y arréglalos.
    starter:
      from: example-stopwatch
      remove: ['lcd:sda uno:A4', 'lcd:scl uno:A5']
      wires: ['lcd:sda uno:A5', 'lcd:scl uno:A4']
      blocks: |
        setup:
          lcdShow(lcd, "Bravo!", 0)
    goal:
      - type: behavior
        title: { en: The message appears, es: Aparece el mensaje }
        expect: [{ of: i2cLcd, becomes: on, toMs: 2000 }]
    hints:
      - { en: The power is fine. Where do SDA and SCL go?, es: La energía llega bien. ¿Adónde van SDA y SCL? }
      - en: Delete both wires. Then wire **SDA** to **A4**, and **SCL** to **A5**.
        es: Elimina los dos cables. Luego une **SDA** con **A4** y **SCL** con **A5**.
    success: { en: 'It takes a second to wake up, then it talks.', es: 'Tarda un segundo en despertar, y luego habla.' }
    solution: { remove: ['lcd:sda uno:A5', 'lcd:scl uno:A4'], wires: ['lcd:sda uno:A4', 'lcd:scl uno:A5'] }
    wrong:
      - { remove: ['lcd:scl uno:A5'], wires: ['lcd:scl uno:A3'] }
    right:
      - { remove: ['lcd:sda uno:A4', 'lcd:scl uno:A5'], wires: ['lcd:sda uno:SDA', 'lcd:scl uno:SCL'] }

  - id: leftovers
    type: quiz
    title: { en: Leftovers, es: Las sobras }
    body:
      en: You have 10 lives, and lose one. What does the screen say in the end?
      es: Tienes 10 vidas y pierdes una. ¿Qué dice la pantalla al final?
    figure:
      circuit:
        from: example-greeting
        blocks: |
          setup:
            lcdPrint(lcd, 10, 0, 0)
            wait(1000)
            lcdPrint(lcd, 9, 0, 0)
      showsProgram: true
    isPrediction: true
    options:
      - text: '9'
        explanation:
          en: The 9 covers the 1. But nothing rubs out the 0!
          es: El 9 tapa el 1. ¡Pero nada borra el 0!
      - text: '109'
        explanation:
          en: Both start at column 0, so the 9 lands on top of the 1.
          es: Los dos empiezan en la columna 0, así que el 9 cae sobre el 1.
      - text: '90'
        isCorrect: true
        expect: [{ of: characterLcd, stays: { text: '90' }, fromMs: 1500, toMs: 2000 }]
        explanation:
          en: '**write** changes only the cells that it needs, so the 0 stays. The **show** block wipes the whole row for you.'
          es: '**escribir** solo cambia las casillas que necesita, y el 0 se queda. El bloque **mostrar** limpia toda la fila.'

  - id: room-thermometer
    type: blocks
    title: { en: Room thermometer, es: Termómetro de pared }
    body:
      en: In **loop**, show the **temperature** from **A0** on the **bottom row**. Keep the title on top.
      es: En **loop**, muestra la **temperatura** de **A0** en la **fila de abajo**. Deja el título arriba.
    starter:
      from: example-stopwatch
      parts: { sensor: { type: temperatureSensor, at: [310, 140] } }
      wires: ['sensor:vcc uno:5V', 'sensor:out uno:A0', 'sensor:gnd uno:GND3']
      blocks: |
        setup:
          lcdShow(lcd, "Temp.", 0)
        loop:
          wait(500)
    goal:
      - type: behavior
        title: { en: The bottom row follows the sensor, es: La fila de abajo sigue al sensor }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 30 }
          - { atMs: 3000, part: temperatureSensor, value: 8 }
        expect:
          - { of: i2cLcd, row: 1, becomes: { number: [29, 31] }, toMs: 3000 }
          - { of: i2cLcd, row: 1, becomes: { number: [7, 9] }, fromMs: 3000, toMs: 5000 }
      - type: behavior
        title: { en: The title stays on top, es: El título sigue arriba }
        expect: [{ of: i2cLcd, row: 0, becomes: { text: Temp }, fromMs: 6000, toMs: 7000 }]
    hints:
      - en: Add **show**, from **Displays**, to the loop. The bottom row is row **1**.
        es: Añade al loop **mostrar**, de **Pantallas**. La fila de abajo es la **1**.
      - en: Tap its text, then **Block**, and choose **temperature °C** on A0.
        es: Toca su texto, luego **Bloque**, y elige **temperatura °C** en A0.
    success: { en: Now warm up the sensor!, es: ¡Ahora calienta el sensor! }
    solution:
      blocks: |
        setup:
          lcdShow(lcd, "Temp.", 0)
        loop:
          lcdShow(lcd, temperature(A0), 1)
          wait(500)
    wrong:
      - blocks: |
          setup:
            lcdShow(lcd, "Temp.", 0)
          loop:
            lcdShow(lcd, temperature(A0), 0)
            wait(500)
    right:
      - blocks: |
          setup:
            lcdShow(lcd, "Temp.", 0)
          loop:
            lcdShow(lcd, join(round(temperature(A0)), " C"), 1)
            wait(500)
    accept: { The task sets no pace: [swap lcdShow, wait 500 to 1000] }

id: fb52e460-3f60-4370-9f88-904d3cbd95b6
title: { en: 'Seven bars, ten digits', es: 'Siete barras, diez dígitos' }
outcome:
  en: Now you can show any digit on a 7-segment display.
  es: Ya sabes mostrar cualquier dígito en un display de 7 segmentos.
teaches:
  - led-no-resistor/ledArray
  - led-reversed/ledArray
  - pin-not-connected/sevenSegment
  - pin-not-connected/fourDigitDisplay
  - pin-not-connected/ledBarGraph
steps:
  - id: all-seven
    type: quiz
    title: { en: All seven, es: Las siete }
    body:
      en: Lifts and ovens draw digits with just seven bars. Find the digit that lights them all!
      es: Los ascensores dibujan dígitos con solo siete barras. ¡Busca el que las enciende todas!
    figure:
      circuit:
        from: example-digit-counter
        blocks: |
          setup:
            digitShow(display, 1)
    tuning:
      line: digitShow
      label: { en: digit, es: dígito }
      start: 1
      min: 0
      max: 9
      step: 1
      goal:
        - type: behavior
          title: { en: All seven bars are lit, es: Las siete barras están encendidas }
          expect: [{ of: sevenSegment, becomes: { text: '8' }, toMs: 500 }]
      right: [8]
      wrong: [0, 9]
      explanation:
        en: Every other digit is an 8 with some bars off. Each bar is an LED, called a **segment**.
        es: Los demás dígitos son un 8 con barras apagadas. Cada barra es un LED, llamado **segmento**.

  - id: five-to-six
    type: quiz
    title: { en: From 5 to 6, es: Del 5 al 6 }
    body:
      en: Each segment has a letter. Tap the one that turns this 5 into a 6.
      es: Cada segmento tiene una letra. Toca el que convierte este 5 en un 6.
    figure: { diagram: segment-names }
    options:
      - point: [200, 62]
        text: { en: Segment b, es: Segmento b }
        explanation:
          en: That closes the top loop, which makes a 9.
          es: Ese cierra el aro de arriba, y sale un 9.
      - point: [120, 138]
        text: { en: Segment e, es: Segmento e }
        isCorrect: true
        explanation:
          en: Segment **e** closes the bottom loop. One more LED, and it is a different number.
          es: El segmento **e** cierra el aro de abajo. Un LED más, y ya es otro número.
      - point: [200, 138]
        text: { en: Segment c, es: Segmento c }
        explanation:
          en: That one is lit already. Pick a dark one.
          es: Ese ya está encendido. Elige uno apagado.

  - id: lucky-seven
    type: blocks
    title: { en: Lucky seven, es: El siete de la suerte }
    body:
      en: Segment **a** is on pin 2, **b** on pin 3, and so on. Add a **digitalWrite**, from **Pins**, to turn this 1 into a **7**.
      es: El segmento **a** va al pin 2, el **b** al 3… Añade un **digitalWrite**, de **Pines**, que convierta este 1 en un **7**.
    figure: { diagram: segment-pins }
    starter:
      from: example-digit-counter
      blocks: |
        setup:
          digitalWrite(3, HIGH)
          digitalWrite(4, HIGH)
    goal:
      - type: behavior
        title: { en: The display shows 7, es: El display muestra un 7 }
        expect: [{ of: sevenSegment, stays: { text: '7' }, fromMs: 2500, toMs: 3000 }]
    hints:
      - en: A 7 is a 1 with a roof. Which pin lights the roof?
        es: Un 7 es un 1 con techo. ¿Qué pin enciende el techo?
      - en: In the new block, set the pin to **2** and the level to **HIGH**.
        es: En el bloque nuevo, elige el pin **2** y el nivel **HIGH**.
    success: { en: 'Three LEDs, one number.', es: 'Tres LED, un número.' }
    solution:
      blocks: |
        setup:
          digitalWrite(3, HIGH)
          digitalWrite(4, HIGH)
          digitalWrite(2, HIGH)
    wrong:
      - blocks: |
          setup:
            digitalWrite(3, HIGH)
            digitalWrite(4, HIGH)
            digitalWrite(8, HIGH)
    right:
      - blocks: |
          setup:
            digitShow(display, 7)

  - id: seven-resistors
    type: info
    title: { en: Why seven resistors?, es: ¿Por qué siete resistencias? }
    body:
      en: |
        Each segment needs its own pin, and a resistor so that it does not burn out. The common leg goes to GND.

        With just one resistor for all, the segments share its current. The more you light, the dimmer they get.
      es: |
        Cada segmento necesita su propio pin, y una resistencia para no quemarse. La pata común va a GND.

        Con una sola resistencia para todos, se reparten su corriente. Cuantos más enciendes, menos brillan.
    figure:
      diagram: segment-resistors
      labels: { shared: { en: One for all, es: Una para todos }, separate: { en: One each, es: Una para cada uno } }

  - id: broken-eight
    type: build
    title: { en: The broken 8, es: El 8 roto }
    body:
      en: Segment **g** is loose, so this 8 looks like a 0. Tap the display to find **G**, and wire it to the resistor with a free leg.
      es: Sin el segmento **g**, este 8 parece un 0. Toca el display para encontrar **G** y únela a la resistencia que tiene una pata libre.
    starter:
      from: example-digit-counter
      remove: ['rg:1 display:g']
      blocks: |
        setup:
          count pin from 2 to 8:
            digitalWrite(pin, HIGH)
    goal:
      - type: behavior
        title: { en: The display shows 8, es: El display muestra un 8 }
        expect: [{ of: sevenSegment, stays: { text: '8' }, fromMs: 200, toMs: 1000 }]
      - type: connection
        title: { en: The middle bar has its own pin and resistor, es: La barra central tiene su pin y su resistencia }
        from: sevenSegment:g
        to: uno:8
        through: resistor
    hints:
      - en: Pinch to zoom in. The resistor from pin 8 leads nowhere.
        es: Acércate con dos dedos. La resistencia del pin 8 no lleva a ninguna parte.
      - en: Wire the top of the leftmost resistor to **g**, the display’s top left leg.
        es: Une la pata de arriba de la resistencia de la izquierda con **g**, la pata superior izquierda del display.
    success: { en: One loose wire can change a number!, es: ¡Un cable suelto puede cambiar un número! }
    solution: { wires: ['rg:1 display:g'] }
    wrong:
      - { remove: ['rg:1 display:g'], wires: ['uno:8 display:g'] }
      - { remove: ['rg:1 display:g'], wires: ['display:f display:g'] }

  - id: countdown
    type: blocks
    title: { en: '3, 2, 1, go!', es: '3, 2, 1, ¡ya!' }
    body:
      en: 'The **show** block picks the segments for you. Start a race: show **3, 2, 1, 0**, one second apart.'
      es: 'El bloque **mostrar** elige los segmentos por ti. Da la salida: muestra **3, 2, 1, 0**, uno por segundo.'
    starter:
      blocks: |
        setup:
          digitShow(display, 3)
          wait(1000)
    goal:
      - type: behavior
        title: { en: 'It counts 3, 2, 1, 0', es: 'Cuenta 3, 2, 1, 0' }
        expect:
          - { of: sevenSegment, stays: { text: '3' }, fromMs: 200, toMs: 800 }
          - { of: sevenSegment, becomes: { text: '2' }, toMs: 2500 }
          - of: sevenSegment
            sequence:
              - { is: { text: '3' }, forMs: 1000 }
              - { is: { text: '2' }, forMs: 1000 }
              - { is: { text: '1' }, forMs: 1000 }
              - { is: { text: '0' } }
            toMs: 5000
    hints:
      - en: You could repeat both blocks for each digit. A **count** block is shorter, and it can count down.
        es: Puedes repetir los dos bloques para cada dígito. Un bloque **contar** es más corto, y sabe ir hacia atrás.
      - en: Count from 3 to 0. Move both blocks inside, and show the count’s variable.
        es: Cuenta de 3 a 0. Mete dentro los dos bloques y muestra la variable de la cuenta.
    success: { en: And they’re off!, es: ¡Arranca la carrera! }
    solution:
      blocks: |
        setup:
          count n from 3 to 0:
            digitShow(display, n)
            wait(1000)
    wrong:
      - blocks: |
          setup:
            count n from 0 to 3:
              digitShow(display, n)
              wait(1000)
    right:
      - blocks: |
          loop:
            count n from 3 to 0:
              digitShow(display, n)
              wait(1000)
    accept: { The task does not say what follows 0: [count 0 to -1] }

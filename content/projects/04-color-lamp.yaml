id: c6fc287e-9f5d-4b30-ba69-e6c30789074b
lessonId: 4c31591b-7dc2-4775-a981-f44cf5c9ece6
title: { en: Colour lamp, es: Lámpara de colores }
summary:
  en: Turn a knob to blend from red, through purple, to blue.
  es: Gira una perilla para pasar del rojo al azul, pasando por el morado.
outcome: { en: You made a lamp that mixes colours of light., es: Hiciste una lámpara que mezcla luces de colores. }
level: 2
cover: color-lamp
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: 'An **RGB LED** is three lights in one: red, green and blue. Slide **Knob** to mix them.'
      es: 'Un **LED RGB** son tres luces en una: roja, verde y azul. Mueve **Perilla** para mezclarlas.'
    figure:
      circuit:
        from: color-lamp
        blocks: &try-it |
          loop:
            set n = map(analogRead(A0), 0, 1023, 0, 255)
            analogWrite(9, n)
            analogWrite(11, 255 - n)
            wait(20)

  - id: choose-a-pin
    type: quiz
    title: { en: Choose the pin, es: Elige el pin }
    body:
      en: The blue light has to fade smoothly. Tap a pin that can do that.
      es: La luz azul tiene que cambiar de brillo poco a poco. Toca un pin que pueda hacerlo.
    figure: { circuit: { from: bare-uno }, isLive: false }
    options:
      - at: uno:12
        text: '12'
        explanation:
          en: Pin 12 can only be fully on or off. Look for a small mark beside the number.
          es: El pin 12 solo puede estar encendido del todo o apagado. Busca una marca junto al número.
      - at: uno:9
        text: ~9
        isCorrect: true
        explanation:
          en: The ~ means PWM, which is what **analogWrite** needs.
          es: El signo ~ indica PWM, que es lo que necesita **analogWrite**.
      - at: uno:8
        text: '8'
        explanation:
          en: Pin 8 has no ~, so it can only be fully on or off.
          es: El pin 8 no tiene ~, así que solo puede estar encendido o apagado.

  - id: wire-blue
    type: build
    title: { en: Add the blue light, es: Añade la luz azul }
    body:
      en: Each colour has its own leg and resistor. Wire **pin 9** to the free resistor, for blue. All three colours share the **common** leg, so wire that to **GND**.
      es: Cada color tiene su pata y su resistencia. Une el **pin 9** a la resistencia libre, la del azul. Los tres colores comparten la pata **común**, así que únela a **GND**.
    starter:
      from: color-lamp
      remove: ['uno:9 r3:2', 'led:common uno:GND1']
      blocks: |
        setup:
          analogWrite(11, 128)
          analogWrite(9, 128)
    goal:
      - type: behavior
        title: { en: Red and blue make purple, es: El rojo y el azul dan morado }
        expect:
          - { of: rgbLed, stays: { color: purple }, fromMs: 200, toMs: 1000 }
      - type: safety
        title: { en: The circuit is safe, es: El circuito es seguro }
    hints:
      - en: Wire the bottom leg of the right-hand resistor to pin 9.
        es: Une la pata de abajo de la resistencia de la derecha al pin 9.
      - en: The common leg is the LED’s second from the left. Tap the LED to list its legs.
        es: La pata común es la segunda del LED por la izquierda. Toca el LED para ver sus patas.
    success: { en: 'Two colours, ready to mix.', es: Dos colores listos para mezclar. }
    solution: { wires: ['uno:9 r3:2', 'led:common uno:GND1'] }
    wrong:
      - { remove: ['led:common uno:GND1'] }

  - id: fade-blue
    type: blocks
    title: { en: Fade in the blue, es: Sube el azul }
    body:
      en: '**n** goes from 0 to 255 as you turn the knob. Use it as the level of blue, on **pin 9**.'
      es: '**n** va de 0 a 255 al girar la perilla. Úsala como nivel del azul, en el **pin 9**.'
    starter:
      blocks: |
        loop:
          set n = map(analogRead(A0), 0, 1023, 0, 255)
          wait(20)
    goal:
      - type: behavior
        title: { en: Blue follows the knob, es: El azul sigue a la perilla }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0 }
          - { atMs: 2000, part: potentiometer, value: 0.5 }
          - { atMs: 4000, part: potentiometer, value: 1 }
        expect:
          - { of: rgbLed:blue, stays: off, fromMs: 1200, toMs: 2000 }
          - { of: rgbLed:blue, stays: 50, fromMs: 3200, toMs: 4000 }
          - { of: rgbLed:blue, stays: 100, fromMs: 5200, toMs: 6000 }
    hints:
      - { en: Add **analogWrite** below the set block., es: Añade **analogWrite** debajo del bloque fijar. }
      - en: Choose pin 9. Tap its level, choose **Block**, and pick **n**.
        es: Elige el pin 9. Toca su nivel, elige **Bloque** y luego **n**.
    success: { en: Half of the lamp works., es: Ya funciona media lámpara. }
    solution:
      blocks: |
        loop:
          set n = map(analogRead(A0), 0, 1023, 0, 255)
          analogWrite(9, n)
          wait(20)
    wrong:
      - blocks: |
          loop:
            set n = map(analogRead(A0), 0, 1023, 0, 255)
            digitalWrite(9, n)
            wait(20)

  - id: mixing
    type: quiz
    title: { en: Mixing light, es: Mezclar luz }
    body:
      en: Red is fully on. Add **green** until the lamp is **yellow**.
      es: El rojo está al máximo. Añade **verde** hasta que la luz sea **amarilla**.
    figure:
      circuit:
        remove: [pot]
        blocks: |
          setup:
            analogWrite(11, 255)
            analogWrite(10, 0)
    tuning:
      line: 3
      label: { en: green, es: verde }
      start: 0
      min: 0
      max: 255
      step: 15
      goal:
        - type: behavior
          title: { en: The lamp is yellow, es: La luz es amarilla }
          expect: [{ of: rgbLed, stays: { color: yellow }, fromMs: 200, toMs: 500 }]
      right: [210, 255]
      wrong: [120]
      explanation:
        en: Light does not mix like paint. Red and green make yellow, and red and blue make purple. Your screen makes all its colours this way!
        es: La luz no se mezcla como la pintura. Rojo y verde dan amarillo, y rojo y azul dan morado. ¡Tu pantalla crea así todos sus colores!

  - id: crossfade
    type: blocks
    title: { en: Fade out the red, es: Baja el rojo }
    body:
      en: 'Make red, on **pin 11**, do the opposite of blue. When blue has **n**, red gets what is left: **255 − n**.'
      es: 'Haz que el rojo, en el **pin 11**, haga lo contrario. Si el azul tiene **n**, al rojo le queda el resto: **255 − n**.'
    goal:
      - type: behavior
        title: { en: 'Red, then purple, then blue', es: 'Rojo, luego morado y luego azul' }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0 }
          - { atMs: 2000, part: potentiometer, value: 0.5 }
          - { atMs: 4000, part: potentiometer, value: 1 }
        expect:
          - { of: rgbLed:red, stays: 100, fromMs: 1200, toMs: 2000 }
          - { of: rgbLed:blue, stays: 0, fromMs: 1200, toMs: 2000 }
          - { of: rgbLed:red, stays: 50, fromMs: 3200, toMs: 4000 }
          - { of: rgbLed:blue, stays: 50, fromMs: 3200, toMs: 4000 }
          - { of: rgbLed:red, stays: 0, fromMs: 5200, toMs: 6000 }
          - { of: rgbLed:blue, stays: 100, fromMs: 5200, toMs: 6000 }
    hints:
      - { en: 'Add a second **analogWrite**, for pin 11.', es: 'Añade otro **analogWrite**, para el pin 11.' }
      - en: Put the **+** block in its level, and make it read `255 − n`.
        es: Pon el bloque **+** en su nivel y haz que diga `255 − n`.
    success: { en: Pick a colour to match your mood., es: Elige el color según tu ánimo. }
    solution:
      blocks: *try-it
    wrong:
      - blocks: |
          loop:
            set n = map(analogRead(A0), 0, 1023, 0, 255)
            analogWrite(9, n)
            analogWrite(11, n)
            wait(20)

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Use a **common cathode** RGB LED. Its longest leg is the common one.
        - Cover it with a white paper cup, so that the colours blend.
        - If one colour is too strong, give it a bigger resistor, such as 470 Ω.
        - If the knob works backwards, swap the wires of its two outer legs.
      es: |
        - Usa un LED RGB de **cátodo común**. Su pata más larga es la común.
        - Cúbrelo con un vaso de papel blanco para que los colores se mezclen.
        - Si un color domina, ponle una resistencia mayor, por ejemplo de 470 Ω.
        - Si la perilla va al revés, intercambia los cables de sus dos patas exteriores.
    figure: { partsList: {} }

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
      en: |
        One knob, two LEDs: as one fades up, the other fades down. Under a paper shade, their light blends into one colour.

        Slide **Knob** to try it.
      es: |
        Una perilla y dos LED: cuando uno sube, el otro baja. Bajo una pantalla de papel, sus luces se mezclan en un solo color.

        Mueve **Perilla** para probarlo.
    figure:
      circuit:
        from: color-lamp
        scene: { type: bedroom, inputs: { daylightPercent: 10 } }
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
      en: The blue LED has to fade smoothly. Tap a pin that can do that.
      es: El LED azul tiene que cambiar de brillo poco a poco. Toca un pin que pueda hacerlo.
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
      en: Wire **pin 9** to the blue LED’s resistor, and the LED’s short leg to the bottom **−** rail.
      es: Une el **pin 9** a la resistencia del LED azul, y la pata corta del LED al riel **−** de abajo.
    starter:
      from: color-lamp
      scene: { type: bedroom, inputs: { daylightPercent: 10 } }
      remove: ['uno:9 board:j17', 'board:e16 board:bn13']
      blocks: |
        setup:
          analogWrite(11, 128)
          analogWrite(9, 128)
    goal:
      - type: behavior
        title: { en: 'Both LEDs glow, with blue on pin 9', es: 'Brillan los dos LED, con el azul en el pin 9' }
        expect:
          - { of: led.red, stays: on, fromMs: 200, toMs: 1000 }
          - { of: led.blue@9, stays: on, fromMs: 200, toMs: 1000 }
      - type: safety
        title: { en: The circuit is safe, es: El circuito es seguro }
    hints:
      - { en: Copy the two wires of the red LED., es: Copia los dos cables del LED rojo. }
      - { en: Wire pin 9 to j17. Wire e16 to the − rail., es: Une el pin 9 a j17. Une e16 al riel −. }
    success: { en: 'Two colours, ready to mix.', es: Dos colores listos para mezclar. }
    solution: { wires: ['uno:9 board:j17', 'board:e16 board:bn13'] }
    wrong:
      - { remove: ['board:e16 board:bn13'] }

  - id: fade-blue
    type: blocks
    title: { en: Fade in the blue, es: Sube el azul }
    body:
      en: '**n** goes from 0 to 255 as you turn the knob. Use it as the level of the blue LED, on **pin 9**.'
      es: '**n** va de 0 a 255 al girar la perilla. Úsala como nivel del LED azul, en el **pin 9**.'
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
          - { of: led.blue, stays: off, fromMs: 1200, toMs: 2000 }
          - { of: led.blue, stays: 50, fromMs: 3200, toMs: 4000 }
          - { of: led.blue, stays: 100, fromMs: 5200, toMs: 6000 }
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
    type: info
    title: { en: Mixing light, es: Mezclar luz }
    body:
      en: |
        Your screen makes every colour from tiny red, green and blue lights. Red and blue together look purple.

        For a smooth blend, red must be the opposite of blue. When blue has **n**, red gets what is left: **255 − n**.
      es: |
        Tu pantalla crea todos los colores con lucecitas rojas, verdes y azules. El rojo y el azul juntos se ven morados.

        Para una mezcla suave, el rojo debe ser lo contrario del azul. Si el azul tiene **n**, al rojo le toca lo que queda: **255 − n**.
    figure:
      diagram: color-mixing
      labels:
        purple: { en: Purple, es: Morado }
        yellow: { en: Yellow, es: Amarillo }
        cyan: { en: Turquoise, es: Turquesa }

  - id: crossfade
    type: blocks
    title: { en: Fade out the red, es: Baja el rojo }
    body:
      en: 'Make the red LED, on **pin 11**, do the opposite of blue: fully on at 0%, and off at 100%.'
      es: 'Haz que el LED rojo, en el **pin 11**, haga lo contrario que el azul: al máximo al 0 % y apagado al 100 %.'
    goal:
      - type: behavior
        title: { en: 'Red, then purple, then blue', es: 'Rojo, luego morado y luego azul' }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0 }
          - { atMs: 2000, part: potentiometer, value: 0.5 }
          - { atMs: 4000, part: potentiometer, value: 1 }
        expect:
          - { of: led.red, stays: 100, fromMs: 1200, toMs: 2000 }
          - { of: led.blue, stays: 0, fromMs: 1200, toMs: 2000 }
          - { of: led.red, stays: 50, fromMs: 3200, toMs: 4000 }
          - { of: led.blue, stays: 50, fromMs: 3200, toMs: 4000 }
          - { of: led.red, stays: 0, fromMs: 5200, toMs: 6000 }
          - { of: led.blue, stays: 100, fromMs: 5200, toMs: 6000 }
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
        - Bend the two LEDs towards each other, and cover them with a white paper cup.
        - If one colour is too strong, give it a bigger resistor, such as 470 Ω.
        - If the knob works backwards, swap the wires of its two outer legs.
      es: |
        - Inclina los dos LED uno hacia el otro y cúbrelos con un vaso de papel blanco.
        - Si un color domina, ponle una resistencia mayor, por ejemplo de 470 Ω.
        - Si la perilla va al revés, intercambia los cables de sus dos patas exteriores.
    figure: { partsList: {} }

id: def3cdde-8eb8-4cbb-a05e-d594f9d4d3da
lessonId: a9a98269-edb0-4e38-9a65-64d785ed4ebe
title: { en: Night light, es: Luz nocturna }
summary:
  en: A lamp that switches itself on when the room gets dark.
  es: Una lámpara que se enciende sola cuando oscurece.
outcome:
  en: You made a night light that does not flicker at dusk.
  es: Hiciste una luz nocturna que no parpadea al anochecer.
level: 2
cover: night-light
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        Nobody switches street lamps on. They notice the dark by themselves.

        Slide **Light level** down to make night fall.
      es: |
        Nadie enciende las luces de la calle. Notan solas la oscuridad.

        Baja **Nivel de luz** para que se haga de noche.
    figure:
      circuit:
        from: night-light
        scene: { type: bedroom }
        blocks: &try-it |
          loop:
            set sensor = analogRead(A0)
            if sensor < 300:
              digitalWrite(9, HIGH)
            else if sensor > 400:
              digitalWrite(9, LOW)
            wait(100)

  - id: wire-the-sensor
    type: build
    title: { en: Give it an eye, es: Que vea la luz }
    body:
      en: 'Wire the sensor: **VCC** to the bottom **+** rail, **OUT** to **A0**, and **GND** to the bottom **−** rail.'
      es: 'Conecta el sensor: **VCC** al riel **+** de abajo, **OUT** a **A0** y **GND** al riel **−** de abajo.'
    starter:
      from: night-light
      scene: { type: bedroom }
      remove: ['board:j26 board:bp21', 'uno:A0 board:j27', 'board:j28 board:bn23']
      blocks: |
        loop:
          print(analogRead(A0))
          wait(300)
    goal:
      - type: connection
        title: { en: OUT goes to A0, es: OUT va a A0 }
        from: lightSensor:out
        to: uno:A0
      - type: behavior
        title: { en: The reading follows the light, es: La lectura sigue a la luz }
        inputs:
          - { atMs: 0, part: lightSensor, value: 0.1 }
          - { atMs: 2000, part: lightSensor, value: 0.9 }
        expect:
          - { lastNumber: [90, 115], toMs: 1900 }
          - { lastNumber: [905, 935], fromMs: 2000, toMs: 3900 }
    hints:
      - en: Start each wire in a free hole under the leg. The legs are in strips 26, 27 and 28.
        es: Empieza cada cable en un agujero libre bajo la pata. Las patas están en las tiras 26, 27 y 28.
      - { en: 'Wire j26 to +, j27 to A0, and j28 to −.', es: 'Une j26 a +, j27 a A0 y j28 a −.' }
    success: { en: It can tell day from night., es: Ya distingue el día de la noche. }
    solution: { wires: ['board:j26 board:bp21', 'uno:A0 board:j27', 'board:j28 board:bn23'] }
    wrong:
      - { remove: ['board:j28 board:bn23'] }

  - id: on-in-the-dark
    type: blocks
    title: { en: On in the dark, es: Encendida a oscuras }
    body:
      en: Light the LED on pin 9 when **sensor** is **below 300**. Otherwise, turn it off.
      es: Enciende el LED del pin 9 cuando **sensor** sea **menor que 300**. Si no, apágalo.
    starter:
      blocks: |
        loop:
          set sensor = analogRead(A0)
          wait(100)
    goal:
      - type: behavior
        title: { en: 'Below 300, the lamp is on', es: 'Por debajo de 300, la luz se enciende' }
        inputs:
          - { atMs: 0, part: lightSensor, value: 0.27 }
        expect:
          - { of: led, stays: on, fromMs: 1200, toMs: 2000 }
      - type: behavior
        title: { en: 'Above 300, it goes off', es: 'Por encima de 300, se apaga' }
        inputs:
          - { atMs: 0, part: lightSensor, value: 0.05 }
          - { atMs: 2000, part: lightSensor, value: 0.32 }
        expect:
          - { of: led, stays: off, fromMs: 3200, toMs: 4000 }
    hints:
      - { en: Add an **if / else** below the set block., es: Añade un **si / si no** debajo del bloque fijar. }
      - en: If `sensor < 300`, set pin 9 to HIGH. Else, set it to LOW.
        es: Si `sensor < 300`, pon el pin 9 en HIGH. Si no, ponlo en LOW.
    success: { en: No more monsters under the bed., es: Se acabaron los monstruos bajo la cama. }
    solution:
      blocks: |
        loop:
          set sensor = analogRead(A0)
          if sensor < 300:
            digitalWrite(9, HIGH)
          else:
            digitalWrite(9, LOW)
          wait(100)
    wrong:
      - blocks: &on-in-the-dark |
          loop:
            set sensor = analogRead(A0)
            if sensor < 300:
              digitalWrite(9, HIGH)
            wait(100)

  - id: dusk
    type: quiz
    title: { en: Trouble at dusk, es: Problemas al anochecer }
    body:
      en: 'At dusk, the reading wobbles: 299, 301, 298, 302. Your lamp flickers. Tap the block that keeps changing its mind.'
      es: 'Al anochecer, la lectura oscila: 299, 301, 298, 302. Tu lámpara parpadea. Toca el bloque que no deja de cambiar de idea.'
    figure: { circuit: {}, isLive: false }
    options:
      - line: analogRead
        explanation:
          en: This block only reports the light, and real readings always wobble.
          es: Este bloque solo informa de la luz, y las lecturas reales siempre oscilan.
      - explanation:
          en: That block decides nothing. Which one treats 299 and 301 differently?
          es: Ese bloque no decide nada. ¿Cuál trata distinto a 299 y a 301?
      - line: < 300
        isCorrect: true
        explanation:
          en: Each tiny wobble crosses the threshold. Let’s fix that.
          es: Cada pequeño cambio cruza el umbral. Vamos a arreglarlo.

  - id: two-thresholds
    type: info
    title: { en: Two lines are better, es: Mejor dos límites }
    body:
      en: |
        Use one threshold to turn on, and a higher one to turn off. In between, leave the lamp as it is.

        A small wobble cannot cross that whole gap. Fridges and heaters use the same trick.
      es: |
        Usa un umbral para encender y otro más alto para apagar. Entre los dos, deja la luz como esté.

        Un cambio pequeño no puede cruzar todo ese margen. Los refrigeradores y los calefactores usan el mismo truco.
    figure:
      diagram: two-thresholds
      labels:
        on: { en: Turn on, es: Encender }
        keep: { en: No change, es: Sin cambios }
        off: { en: Turn off, es: Apagar }

  - id: no-flicker
    type: blocks
    title: { en: Stop the flicker, es: Sin parpadeos }
    body:
      en: The **else** is gone, so the lamp never goes off. Add an **if** that turns it off above **400**.
      es: Sin el **si no**, la lámpara nunca se apaga. Añade un **si** que la apague por encima de **400**.
    starter:
      blocks: *on-in-the-dark
    goal:
      - type: behavior
        title: { en: 'At dusk, it stays off until 300', es: 'Al anochecer, sigue apagada hasta 300' }
        inputs:
          - { atMs: 0, part: lightSensor, value: 0.8 }
          - { atMs: 2000, part: lightSensor, value: 0.32 }
          - { atMs: 4000, part: lightSensor, value: 0.27 }
        expect:
          - { of: led, stays: off, fromMs: 3200, toMs: 4000 }
          - { of: led, stays: on, fromMs: 5200, toMs: 6000 }
      - type: behavior
        title: { en: 'At dawn, it stays on until 400', es: 'Al amanecer, sigue encendida hasta 400' }
        inputs:
          - { atMs: 0, part: lightSensor, value: 0.1 }
          - { atMs: 2000, part: lightSensor, value: 0.37 }
          - { atMs: 4000, part: lightSensor, value: 0.42 }
        expect:
          - { of: led, stays: on, fromMs: 3200, toMs: 4000 }
          - { of: led, stays: off, fromMs: 5200, toMs: 6000 }
    hints:
      - en: Turning off now needs its own question, so a plain else will not do.
        es: Apagar necesita ahora su propia pregunta, así que no basta con «si no».
      - en: Add **if** `sensor > 400`, and set pin 9 to LOW inside it.
        es: Añade **si** `sensor > 400` y, dentro, pon el pin 9 en LOW.
    success: { en: Steady from dusk to dawn., es: Sin parpadeos del anochecer al amanecer. }
    solution:
      blocks: *try-it
    wrong:
      - blocks: |
          loop:
            set sensor = analogRead(A0)
            if sensor < 400:
              digitalWrite(9, HIGH)
            else:
              digitalWrite(9, LOW)
            wait(100)

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Use a light sensor module with an analog output, often marked AO. Check its labels, because the order of the legs varies.
        - Print your room’s readings by day and at night, and choose your own thresholds. Some modules read higher in the dark: then turn the lamp on above the higher threshold, and off below the lower one.
        - Point the LED away from the sensor, or the lamp will switch itself off.
      es: |
        - Usa un módulo sensor de luz con salida analógica, a menudo marcada AO. Mira sus rótulos, porque el orden de las patas varía.
        - Imprime las lecturas de tu cuarto de día y de noche, y elige tus umbrales. Algunos módulos dan más a oscuras: en ese caso, enciende por encima del umbral alto y apaga por debajo del bajo.
        - No apuntes el LED al sensor, o la lámpara se apagará sola.
    figure: { partsList: {} }

id: 540d0726-023d-442f-9947-cb78caa52fc8
lessonId: f0dbb6d8-854e-4a99-9095-5086b284174d
title: { en: Reaction game, es: Juego de reflejos }
summary:
  en: How fast are you? Measure it to the millisecond.
  es: ¿Qué tal van tus reflejos? Mídelos al milisegundo.
outcome:
  en: You built a reaction timer that is hard to cheat.
  es: Construiste un medidor de reflejos a prueba de trampas.
level: 3
cover: reaction-game
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        Wait for the light, then hit the button as fast as you can. The monitor shows your time in milliseconds.

        Can you beat 300?
      es: |
        Espera a la luz y presiona el pulsador lo más rápido que puedas. El monitor muestra tu tiempo en milisegundos.

        ¿Puedes bajar de 300?
    figure:
      circuit:
        from: signal-lamp
        blocks: &try-it
          en: |
            loop:
              wait(random(2000, 5000))
              waitUntil(digitalReadPullup(2))
              digitalWrite(9, HIGH)
              set start = millis()
              waitUntil(not digitalReadPullup(2))
              print(millis() - start)
              digitalWrite(9, LOW)
          es: |
            loop:
              wait(random(2000, 5000))
              waitUntil(digitalReadPullup(2))
              digitalWrite(9, HIGH)
              set inicio = millis()
              waitUntil(not digitalReadPullup(2))
              print(millis() - inicio)
              digitalWrite(9, LOW)

  - id: stuck-button
    type: build
    title: { en: The stuck button, es: Pulsador atascado }
    body:
      en: The board thinks that this button is always pressed. Move one wire, so that the test light is on **only while you press**.
      es: La placa cree que este pulsador siempre está presionado. Mueve un cable para que la luz de prueba se encienda **solo al presionar**.
    starter:
      from: signal-lamp
      remove: ['board:j23 board:bn19']
      wires: ['board:i25 board:bn22']
      blocks: |
        loop:
          digitalWrite(9, not digitalReadPullup(2))
          wait(20)
    goal:
      - type: behavior
        title: { en: The LED is on only while you press, es: El LED solo se enciende mientras presionas }
        inputs:
          - { atMs: 0, part: pushButton, value: 0 }
          - { atMs: 2000, part: pushButton, value: 1 }
        expect:
          - { of: led, stays: off, fromMs: 1200, toMs: 2000 }
          - { of: led, stays: on, fromMs: 3200, toMs: 4000 }
    hints:
      - en: Both wires are on the same side of the button, so they are always joined.
        es: Los dos cables están en el mismo lado del pulsador, así que siempre están unidos.
      - en: Delete the wire from strip 25 to the − rail. Wire j23 to that rail instead.
        es: Elimina el cable de la tira 25 al riel −. En su lugar, une j23 a ese riel.
    success: { en: Now only a real press counts., es: Ahora solo cuenta una pulsación de verdad. }
    solution: { remove: ['board:i25 board:bn22'], wires: ['board:j23 board:bn19'] }
    wrong:
      - { remove: ['board:j23 board:bn19'] }

  - id: timing
    type: info
    title: { en: How to time a person, es: Cómo cronometrar a alguien }
    body:
      en: |
        When the light comes on, store **millis** in the variable **start**. Then wait for the press.

        **millis − start** is how long the news took to travel from your eye, through your brain, to your finger.
      es: |
        Cuando se encienda la luz, guarda **millis** en la variable **inicio**. Luego espera la pulsación.

        **millis − inicio** es lo que tardó el aviso en viajar del ojo al cerebro y del cerebro al dedo.
    figure:
      diagram: reaction-timeline
      labels:
        wait: { en: Random wait, es: Espera al azar }
        time: { en: Your time, es: Tu tiempo }

  - id: score
    type: blocks
    title: { en: Work out the score, es: El resultado }
    body:
      en: It prints the time since the board started. Make it print the time **from the light to the press**.
      es: Imprime el tiempo desde que arrancó la placa. Haz que imprima el tiempo **desde la luz hasta la pulsación**.
    starter:
      blocks:
        en: |
          loop:
            wait(2000)
            digitalWrite(9, HIGH)
            set start = millis()
            waitUntil(not digitalReadPullup(2))
            print(millis())
            digitalWrite(9, LOW)
        es: |
          loop:
            wait(2000)
            digitalWrite(9, HIGH)
            set inicio = millis()
            waitUntil(not digitalReadPullup(2))
            print(millis())
            digitalWrite(9, LOW)
    goal:
      - type: behavior
        title: { en: A press after 300 ms scores 300, es: Presionar a los 300 ms da 300 }
        inputs:
          - { atMs: 2300, part: pushButton, value: 1 }
          - { atMs: 2500, part: pushButton, value: 0 }
        expect:
          - { lastNumber: [280, 330], toMs: 3500 }
      - type: behavior
        title: { en: A press after 800 ms scores 800, es: Presionar a los 800 ms da 800 }
        inputs:
          - { atMs: 2800, part: pushButton, value: 1 }
          - { atMs: 3000, part: pushButton, value: 0 }
        expect:
          - { lastNumber: [780, 830], toMs: 3500 }
      - type: behavior
        title: { en: The light is on until the press, es: La luz brilla hasta que presionas }
        inputs:
          - { atMs: 2300, part: pushButton, value: 1 }
          - { atMs: 2500, part: pushButton, value: 0 }
        expect:
          - { of: led, stays: off, toMs: 1900 }
          - { of: led, stays: on, fromMs: 2100, toMs: 2300 }
          - { of: led, stays: off, fromMs: 2600, toMs: 4200 }
          - { of: led, becomes: on, fromMs: 4200, toMs: 5000 }
    hints:
      - en: '**start** holds the moment when the light came on. Leave the 2000 ms wait as it is.'
        es: '**inicio** guarda el momento en que se encendió la luz. No cambies la espera de 2000 ms.'
      - en: In the print block, tap **millis** and pick the **+** block. Make it `millis − start`.
        es: En imprimir, toca **millis** y elige el bloque **+**. Haz que diga `millis − inicio`.
    success: { en: Time to set a record!, es: ¡Hora de marcar un récord! }
    solution:
      blocks:
        en: |
          loop:
            wait(2000)
            digitalWrite(9, HIGH)
            set start = millis()
            waitUntil(not digitalReadPullup(2))
            print(millis() - start)
            digitalWrite(9, LOW)
        es: |
          loop:
            wait(2000)
            digitalWrite(9, HIGH)
            set inicio = millis()
            waitUntil(not digitalReadPullup(2))
            print(millis() - inicio)
            digitalWrite(9, LOW)
    wrong:
      - blocks: |
          loop:
            wait(2000)
            digitalWrite(9, HIGH)
            set start = millis()
            waitUntil(not digitalReadPullup(2))
            print(start)
            digitalWrite(9, LOW)

  - id: surprise
    type: blocks
    title: { en: Make it a surprise, es: Que sea sorpresa }
    body:
      en: 'Players learn the rhythm. The **random** block picks a new number each time: use it to wait **2000 to 5000 ms**.'
      es: 'Los jugadores se aprenden el ritmo. El bloque **al azar** elige un número nuevo cada vez: úsalo para esperar **de 2000 a 5000 ms**.'
    goal:
      - type: code
        title: { en: The wait is random, es: La espera es al azar }
        uses: [random]
      - type: behavior
        title: { en: The light comes after 2 to 5 s, es: La luz llega entre los 2 y los 5 s }
        inputs:
          - { atMs: 5300, part: pushButton, value: 1 }
          - { atMs: 5450, part: pushButton, value: 0 }
        roundMs: 5500
        roundCount: 14
        expect:
          - { of: led, stays: off, toMs: 1750 }
          - { of: led, becomes: on, fromMs: 1750, toMs: 5250 }
          - { of: led, pausesVaryByMs: 1200, toMs: 77000 }
      - type: behavior
        title: { en: A press still gets a score, es: Presionar sigue dando una puntuación }
        inputs:
          - { atMs: 5300, part: pushButton, value: 1 }
          - { atMs: 5450, part: pushButton, value: 0 }
        roundMs: 5500
        expect:
          - { lastNumber: [200, 3600], fromMs: 5300, toMs: 5500 }
    hints:
      - { en: 'Tap the 2000 in the wait, and choose **Block**.', es: Toca el 2000 de la espera y elige **Bloque**. }
      - en: Pick **random**, and make its numbers 2000 and 5000.
        es: Elige **al azar** y pon los números 2000 y 5000.
    success: { en: No more guessing., es: Ya no vale adivinar. }
    solution:
      blocks:
        en: |
          loop:
            wait(random(2000, 5000))
            digitalWrite(9, HIGH)
            set start = millis()
            waitUntil(not digitalReadPullup(2))
            print(millis() - start)
            digitalWrite(9, LOW)
        es: |
          loop:
            wait(random(2000, 5000))
            digitalWrite(9, HIGH)
            set inicio = millis()
            waitUntil(not digitalReadPullup(2))
            print(millis() - inicio)
            digitalWrite(9, LOW)
    right:
      - blocks: |
          loop:
            wait(2000)
            wait(random(0, 3) * 1000)
            digitalWrite(9, HIGH)
            set start = millis()
            waitUntil(not digitalReadPullup(2))
            digitalWrite(9, LOW)
            print(millis() - start)
    wrong:
      - blocks: |
          loop:
            wait(random(2, 5))
            digitalWrite(9, HIGH)
            set start = millis()
            waitUntil(not digitalReadPullup(2))
            print(millis() - start)
            digitalWrite(9, LOW)
    accept:
      The score differs by 1 ms: [swap digitalWrite, swap print]

  - id: cheat
    type: quiz
    title: { en: A suspicious record, es: Un récord sospechoso }
    body:
      en: Your friend scores 0 ms every time. How?
      es: Tu amiga consigue 0 ms todas las veces. ¿Cómo lo hace?
    options:
      - text: { en: By holding the button down, es: Deja el pulsador presionado }
        isCorrect: true
        explanation:
          en: The condition is already true, so **wait until** does not wait at all.
          es: La condición ya se cumple, así que **esperar hasta** no espera nada.
      - text: { en: With amazing reflexes, es: Tiene unos reflejos increíbles }
        explanation:
          en: Even top sprinters need more than 100 ms.
          es: Hasta los mejores velocistas necesitan más de 100 ms.
      - text: { en: By counting the seconds, es: Cuenta los segundos }
        explanation:
          en: The wait is different each time, so counting does not help.
          es: La espera cambia cada vez, así que contar no sirve.

  - id: no-cheating
    type: blocks
    title: { en: No cheating, es: Sin trampas }
    body:
      en: Keep the light **off** for as long as the button is held. It may come on only once the player lets go.
      es: Mantén la luz **apagada** mientras el pulsador siga presionado. Solo puede encenderse cuando el jugador lo suelte.
    goal:
      - type: behavior
        title: { en: Holding the button keeps the light off, es: 'Con el pulsador presionado, la luz no se enciende' }
        inputs:
          - { atMs: 1900, part: pushButton, value: 1 }
          - { atMs: 7000, part: pushButton, value: 0 }
        expect:
          - { of: led, stays: off, toMs: 7000 }
          - { lineCount: 0, toMs: 6900 }
          - { of: led, becomes: on, fromMs: 7000, toMs: 13000 }
      - type: behavior
        title: { en: A fair press still gets a score, es: Una pulsación limpia sigue dando resultado }
        inputs:
          - { atMs: 6000, part: pushButton, value: 1 }
          - { atMs: 6300, part: pushButton, value: 0 }
        expect:
          - { lastNumber: [900, 4100], fromMs: 6000, toMs: 7000 }
      - type: behavior
        title: { en: The light still comes after 2 to 5 s, es: La luz sigue llegando tras 2 a 5 s }
        inputs:
          - { atMs: 5300, part: pushButton, value: 1 }
          - { atMs: 5450, part: pushButton, value: 0 }
        roundMs: 5500
        roundCount: 14
        expect:
          - { of: led, stays: off, toMs: 1750 }
          - { of: led, becomes: on, fromMs: 1750, toMs: 5250 }
          - { of: led, pausesVaryByMs: 1200, toMs: 77000 }
    hints:
      - en: Just before the LED turns on, wait until the button is released.
        es: Justo antes de encender el LED, espera hasta que el pulsador esté suelto.
      - en: Under the random wait, add **wait until read with pull-up 2**, with no **not**.
        es: Bajo la espera al azar, añade **esperar hasta leer con pull-up 2**, sin el bloque **no**.
    success: { en: May the fastest finger win!, es: ¡Que gane el dedo más rápido! }
    solution:
      blocks: *try-it
    right:
      - blocks: |
          loop:
            wait(random(2000, 5000))
            while not digitalReadPullup(2):
              wait(random(2000, 5000))
            digitalWrite(9, HIGH)
            set start = millis()
            waitUntil(not digitalReadPullup(2))
            print(millis() - start)
            digitalWrite(9, LOW)
    wrong:
      - blocks: |
          loop:
            wait(random(2000, 5000))
            waitUntil(not digitalReadPullup(2))
            digitalWrite(9, HIGH)
            set start = millis()
            waitUntil(not digitalReadPullup(2))
            print(millis() - start)
            digitalWrite(9, LOW)
    accept:
      The score differs by 1 ms: [swap digitalWrite, swap print]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Keep the USB cable plugged in. Read the scores in the Arduino IDE’s **Serial Monitor**, set to 9600 baud.
        - Tape the breadboard to the table, because players hit hard.
        - Try an experiment: are you faster with your left hand or your right?
      es: |
        - Deja conectado el cable USB. Lee los resultados en el **Monitor Serie** del Arduino IDE, a 9600 baudios.
        - Pega la protoboard a la mesa, porque los jugadores golpean fuerte.
        - Haz un experimento: ¿reaccionas antes con la mano izquierda o con la derecha?
    figure: { partsList: {} }

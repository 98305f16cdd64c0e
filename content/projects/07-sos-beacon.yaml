id: 26886f53-9d24-4241-bd72-d6412dacc527
lessonId: 43a010f8-c99f-4f99-b201-f2b371ea9e6a
title: { en: SOS beacon, es: Baliza SOS }
summary: { en: Flash a call for help in Morse code., es: Pide ayuda con destellos en código Morse. }
outcome: { en: You used functions to send a message with light., es: Usaste funciones para enviar un mensaje con luz. }
level: 3
cover: sos-beacon
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        Ships in trouble flash **SOS**, a signal that is known all over the world.

        Press the button, and watch the short and long flashes.
      es: |
        Los barcos en apuros envían un **SOS**, una señal que se conoce en todo el mundo.

        Presiona el pulsador y fíjate en los destellos cortos y largos.
    figure:
      circuit:
        from: signal-lamp
        blocks: &try-it
          en: |
            loop:
              if not digitalReadPullup(2):
                repeat 3:
                  call dot
                repeat 3:
                  call dash
                repeat 3:
                  call dot
              wait(20)
            function dot:
              digitalWrite(9, HIGH)
              wait(200)
              digitalWrite(9, LOW)
              wait(200)
            function dash:
              digitalWrite(9, HIGH)
              wait(600)
              digitalWrite(9, LOW)
              wait(200)
          es: |
            loop:
              if not digitalReadPullup(2):
                repeat 3:
                  call punto
                repeat 3:
                  call raya
                repeat 3:
                  call punto
              wait(20)
            function punto:
              digitalWrite(9, HIGH)
              wait(200)
              digitalWrite(9, LOW)
              wait(200)
            function raya:
              digitalWrite(9, HIGH)
              wait(600)
              digitalWrite(9, LOW)
              wait(200)

  - id: design-the-lamp
    type: build
    title: { en: Design the lamp, es: Diseña la lámpara }
    body:
      en: This time you choose the layout. Add an **LED** that **pin 9** can light safely.
      es: Esta vez el montaje lo decides tú. Añade un **LED** que el **pin 9** pueda encender sin peligro.
    allowedParts: [led, resistor, pushButton, breadboard, uno]
    starter:
      from: signal-lamp
      remove: [led, r1, 'uno:9 board:j17', 'board:e16 board:bn13']
      blocks: |
        setup:
          digitalWrite(9, HIGH)
    goal:
      - type: behavior
        title: { en: Pin 9 lights the LED, es: El pin 9 enciende el LED }
        expect:
          - { of: led@9, stays: on, fromMs: 200, toMs: 1000 }
      - type: safety
        title: { en: The LED is safe, es: El LED está protegido }
    hints:
      - { en: You need two parts. What protects an LED?, es: Necesitas dos piezas. ¿Qué protege a un LED? }
      - en: The path is pin 9, a 220 Ω resistor, the long leg, the short leg, the bottom − rail.
        es: 'El camino es: pin 9, resistencia de 220 Ω, pata larga, pata corta y riel − de abajo.'
    success: { en: Designed all by yourself!, es: ¡Un diseño todo tuyo! }
    solution:
      parts:
        led: { type: led, color: yellow, at: 'board:d16' }
        r1: { type: resistor, resistanceOhms: 220, rotation: 90, at: 'board:e17' }
      wires: ['uno:9 board:j17', 'board:e16 board:bn13']
    wrong:
      - { remove: ['board:e16 board:bn13'] }
    accept:
      A dim LED is still lit: [r1 times 10]

  - id: morse
    type: info
    title: { en: Dots and dashes, es: Puntos y rayas }
    body:
      en: |
        **Morse code** spells letters with short flashes, called dots, and long ones, called dashes. S is three dots, and O is three dashes.

        Make a function for each kind of flash, and you can spell anything.
      es: |
        El **código Morse** forma letras con destellos cortos, los puntos, y largos, las rayas. La S son tres puntos y la O, tres rayas.

        Con una función para cada tipo de destello, podrás deletrear lo que quieras.
    figure:
      diagram: morse-sos
      labels:
        dot: { en: 'Dot: 200 ms', es: 'Punto: 200 ms' }
        dash: { en: 'Dash: 600 ms', es: 'Raya: 600 ms' }

  - id: dash
    type: blocks
    title: { en: Write the dash, es: Escribe la raya }
    body:
      en: '**dot** is ready. Fill in **dash**: the LED on for **600 ms**, then off for **200 ms**.'
      es: '**punto** ya está. Completa **raya**: el LED encendido **600 ms** y luego apagado **200 ms**.'
    starter:
      blocks:
        en: |
          loop:
            call dot
            call dash
          function dot:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)
          function dash:
        es: |
          loop:
            call punto
            call raya
          function punto:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)
          function raya:
    goal:
      - type: behavior
        title: { en: Dots and dashes take turns, es: Se alternan puntos y rayas }
        expect:
          - of: led
            sequence:
              - { is: on, forMs: 200 }
              - { is: off, forMs: 200 }
              - { is: on, forMs: 600 }
              - { is: off, forMs: 200 }
              - { is: on, forMs: 200 }
            toMs: 4000
    hints:
      - en: It has the same four blocks as dot, with one number changed.
        es: Lleva los mismos cuatro bloques que punto, con un número distinto.
      - { en: '9 HIGH, wait 600, 9 LOW, wait 200.', es: '9 HIGH, esperar 600, 9 LOW, esperar 200.' }
    success: { en: That is the whole Morse toolkit., es: Ya tienes todo lo que necesita el Morse. }
    solution:
      blocks:
        en: |
          loop:
            call dot
            call dash
          function dot:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)
          function dash:
            digitalWrite(9, HIGH)
            wait(600)
            digitalWrite(9, LOW)
            wait(200)
        es: |
          loop:
            call punto
            call raya
          function punto:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)
          function raya:
            digitalWrite(9, HIGH)
            wait(600)
            digitalWrite(9, LOW)
            wait(200)
    wrong:
      - blocks: |
          loop:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)
            digitalWrite(9, HIGH)
            wait(600)
            digitalWrite(9, LOW)
    accept:
      The same round from another starting point: [swap call dot]

  - id: why-the-gap
    type: quiz
    title: { en: Why the last wait?, es: ¿Para qué la última espera? }
    body:
      en: You remove the wait after LOW from dot. What do three dots look like?
      es: Quitas de punto la espera que va tras LOW. ¿Cómo se ven tres puntos?
    options:
      - text: { en: Three faster flashes, es: Tres destellos más rápidos }
        explanation:
          en: With no time in the dark, you cannot see where one ends and the next begins.
          es: Sin un rato a oscuras, no se ve dónde termina uno y empieza otro.
      - text: { en: One long flash, es: Un destello largo }
        isCorrect: true
        explanation:
          en: They melt into 600 ms of light, which is a dash! The gaps are part of the message.
          es: Se funden en 600 ms de luz, ¡una raya! Las pausas son parte del mensaje.
      - text: { en: No light at all, es: Ninguna luz }
        explanation:
          en: The wait after HIGH is still there, so the LED does light.
          es: La espera tras HIGH sigue ahí, así que el LED sí se enciende.

  - id: send-sos
    type: blocks
    title: { en: Send SOS, es: Envía el SOS }
    body:
      en: 'A press sends only S. Finish the message: **3 dots, 3 dashes, 3 dots**.'
      es: 'Al presionar solo se envía la S. Termina el mensaje: **3 puntos, 3 rayas y 3 puntos**.'
    starter:
      blocks:
        en: |
          loop:
            if not digitalReadPullup(2):
              repeat 3:
                call dot
            wait(20)
          function dot:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)
          function dash:
            digitalWrite(9, HIGH)
            wait(600)
            digitalWrite(9, LOW)
            wait(200)
        es: |
          loop:
            if not digitalReadPullup(2):
              repeat 3:
                call punto
            wait(20)
          function punto:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)
          function raya:
            digitalWrite(9, HIGH)
            wait(600)
            digitalWrite(9, LOW)
            wait(200)
    goal:
      - type: behavior
        title: { en: One press sends one SOS, es: Una pulsación envía un SOS }
        inputs:
          - { atMs: 500, part: pushButton, value: 1 }
          - { atMs: 900, part: pushButton, value: 0 }
        roundMs: 10000
        expect:
          - { of: led, stays: off, toMs: 450 }
          - {
              of: led,
              sequence:
                [
                  { is: on, forMs: 200 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 200 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 200 },
                  { is: off },
                  { is: on, forMs: 600 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 600 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 600 },
                  { is: off },
                  { is: on, forMs: 200 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 200 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 200 },
                  { is: off },
                ],
              toMs: 10000,
            }
          - { of: led, pulseCount: 9, toMs: 10000 }
    hints:
      - en: Select the repeat and tap **Duplicate** twice.
        es: Selecciona el bloque repetir y toca **Duplicar** dos veces.
      - en: In the middle repeat, tap **dot** and change it to **dash**.
        es: En el repetir del medio, toca **punto** y cámbialo por **raya**.
    success: { en: Help is on its way!, es: ¡La ayuda está en camino! }
    solution:
      blocks: *try-it
    wrong:
      - blocks: |
          loop:
            if not digitalReadPullup(2):
              repeat 9:
                digitalWrite(9, HIGH)
                wait(200)
                digitalWrite(9, LOW)
                wait(200)
            wait(20)

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - A clear LED with a cone of kitchen foil around it shines further. Keep the foil off the legs.
        - After uploading, power the board from a USB power bank.
        - SOS is for real emergencies, so keep it indoors. Look up Morse code and send your name instead!
      es: |
        - Un LED transparente con un cono de papel de aluminio llega más lejos. Que el aluminio no toque las patas.
        - Después de cargar el sketch, alimenta la placa con una batería USB.
        - El SOS es para emergencias reales, así que úsalo solo en casa. ¡Busca el código Morse y envía tu nombre!
    figure: { partsList: {} }

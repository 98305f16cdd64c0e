id: 488ab492-a9f4-43b6-b834-c97fa048f5fe
title: { en: 'Four digits, one trick', es: Cuatro dígitos y un truco }
outcome:
  en: Now you can show scores and times on a four-digit display.
  es: Ya sabes mostrar puntos y tiempos en un display de 4 dígitos.
teaches: [library-mismatch/common, led-reversed/invertedScan]
steps:
  - id: fool-your-eyes
    type: quiz
    title: { en: Fool your eyes, es: Engaña a tus ojos }
    body:
      en: Only one digit is ever on. Shorten the wait until you see all four at once!
      es: Solo hay un dígito encendido cada vez. ¡Acorta la espera hasta ver los cuatro!
    figure:
      circuit:
        from: example-seconds-counter
        blocks: |
          setup:
            digitalWrite(3, HIGH)
            digitalWrite(4, HIGH)
          loop:
            count pin from 10 to 13:
              digitalWrite(pin, LOW)
              wait(200)
              digitalWrite(pin, HIGH)
    tuning:
      line: wait
      label: { en: wait, es: esperar }
      start: 200
      min: 10
      max: 200
      step: 10
      goal:
        - type: behavior
          title: { en: All four digits seem lit, es: Los cuatro dígitos parecen encendidos }
          expect: [{ of: fourDigitDisplay, stays: { text: '1111' }, fromMs: 300, toMs: 1000 }]
      right: [10]
      wrong: [20]
      explanation:
        en: They still take turns, but too fast for your eyes. This trick is called **multiplexing**.
        es: Siguen turnándose, pero demasiado rápido para tus ojos. Este truco se llama **multiplexar**.

  - id: multiplexing
    type: info
    title: { en: '32 LEDs, 12 pins', es: '32 LED, 12 pines' }
    body:
      en: |
        The Uno has too few pins for 32 LEDs. So the digits share eight segment wires, and four more wires say whose turn it is.

        The **show** block takes the turns for you, even during a wait.
      es: |
        La Uno no tiene pines para 32 LED. Por eso los dígitos comparten ocho cables de segmentos, y otros cuatro dicen a quién le toca.

        El bloque **mostrar** lleva los turnos por ti, incluso durante una espera.
    figure:
      diagram: multiplexing
      labels: { board: { en: The board shows, es: La placa muestra }, eye: { en: You see, es: Tú ves } }

  - id: scoreboard
    type: blocks
    title: { en: Scoreboard, es: Marcador }
    body:
      en: Each press adds 10 points to **total**, but the display is stuck on 0. Make it show the score.
      es: Cada pulsación suma 10 puntos a **total**, pero el display sigue en 0. Haz que muestre los puntos.
    starter:
      from: example-seconds-counter
      parts: { button: { type: pushButton, at: [320, -60] } }
      wires: ['button:1b uno:A0', 'button:2b uno:GND3']
      blocks: |
        loop:
          numberShow(display, 0)
          waitUntil(not digitalReadPullup(A0))
          change total by 10
          waitUntil(digitalReadPullup(A0))
    goal:
      - type: behavior
        title: { en: 'Two presses show 10, then 20', es: Dos pulsaciones muestran 10 y luego 20 }
        inputs:
          - { atMs: 300, part: pushButton, value: 1 }
          - { atMs: 500, part: pushButton, value: 0 }
          - { atMs: 1000, part: pushButton, value: 1 }
          - { atMs: 1200, part: pushButton, value: 0 }
        expect:
          - { of: fourDigitDisplay, stays: { number: 10 }, fromMs: 700, toMs: 900 }
          - { of: fourDigitDisplay, stays: { number: 20 }, fromMs: 1400, toMs: 1600 }
          - { of: fourDigitDisplay, stays: { number: 0 }, fromMs: 150, toMs: 250 }
    hints:
      - en: The **show** block always shows the same number. Where is the score kept?
        es: El bloque **mostrar** siempre muestra el mismo número. ¿Dónde se guardan los puntos?
      - en: In **show**, tap the 0, then **Block**, and choose **total**.
        es: En **mostrar**, toca el 0, luego **Bloque**, y elige **total**.
    success: { en: New high score!, es: ¡Nuevo récord! }
    solution:
      blocks: |
        loop:
          numberShow(display, total)
          waitUntil(not digitalReadPullup(A0))
          change total by 10
          waitUntil(digitalReadPullup(A0))
    wrong:
      - blocks: |
          loop:
            numberShow(display, 10)
            waitUntil(not digitalReadPullup(A0))
            change total by 10
            waitUntil(digitalReadPullup(A0))

  - id: stuck-counter
    type: quiz
    title: { en: Stuck on 1, es: Atascado en el 1 }
    body:
      en: This should count seconds, but it shows 1 forever. Tap the block to blame.
      es: Esto debería contar segundos, pero siempre muestra 1. Toca el bloque culpable.
    figure:
      blocks: |
        loop:
          set total = 0
          change total by 1
          numberShow(display, total)
          wait(1000)
    options:
      - line: set total
        isCorrect: true
        explanation:
          en: It wipes the count on every lap. It belongs in **setup**, which runs only once.
          es: Borra la cuenta en cada vuelta. Su sitio es **setup**, que se ejecuta una sola vez.
      - line: change
        explanation:
          en: Adding 1 is right. But what does total hold just before this?
          es: Sumar 1 está bien. Pero ¿cuánto vale total justo antes?
      - explanation:
          en: That one is fine. Follow total through two laps of the loop.
          es: Ese está bien. Sigue a total durante dos vueltas del bucle.

  - id: decimal-point
    type: quiz
    title: { en: The little dot, es: El puntito }
    body:
      en: 'Each digit has an eighth LED: a dot. What will this show?'
      es: 'Cada dígito tiene un octavo LED: un punto. ¿Qué mostrará esto?'
    figure:
      circuit:
        from: example-seconds-counter
        blocks: |
          setup:
            numberShow(display, 2500 / 1000)
      showsProgram: true
    isPrediction: true
    options:
      - text: '2500'
        explanation:
          en: The block divides first, and shows the result.
          es: El bloque divide primero y muestra el resultado.
      - text: '2'
        explanation:
          en: Blocks keep the decimals, and the dot can show them.
          es: Los bloques conservan los decimales, y el punto permite mostrarlos.
      - text: '2.5'
        isCorrect: true
        expect: [{ of: fourDigitDisplay, becomes: { number: 2.5 }, toMs: 500 }]
        explanation:
          en: 2500 milliseconds are 2.5 seconds. That will be handy for a stopwatch…
          es: 2500 milisegundos son 2,5 segundos. Eso viene bien para un cronómetro…

  - id: stopwatch
    type: blocks
    title: { en: Stopwatch, es: Cronómetro }
    body:
      en: This stopwatch shows milliseconds, far too fast to read. Make it show **seconds**.
      es: Este cronómetro muestra milisegundos, y no da tiempo a leerlos. Haz que muestre **segundos**.
    starter:
      from: example-seconds-counter
      blocks: |
        loop:
          numberShow(display, millis())
          wait(100)
    goal:
      - type: behavior
        title: { en: It counts the seconds, es: Cuenta los segundos }
        expect:
          - { of: fourDigitDisplay, stays: { number: [1, 1.9] }, fromMs: 1400, toMs: 1700 }
          - { of: fourDigitDisplay, stays: { number: [2, 2.9] }, fromMs: 2400, toMs: 2700 }
    hints:
      - { en: One second is 1000 milliseconds., es: Un segundo son 1000 milisegundos. }
      - en: Tap **millis** and choose the math block. Make it **millis ÷ 1000**.
        es: Toca **millis** y elige el bloque de cálculo. Déjalo en **millis ÷ 1000**.
    success: { en: How long can you stand on one leg?, es: ¿Cuánto aguantas sobre un solo pie? }
    solution:
      blocks: |
        loop:
          numberShow(display, millis() / 1000)
          wait(100)
    wrong:
      - blocks: |
          loop:
            numberShow(display, millis() / 100)
            wait(100)
    right:
      - blocks: |
          loop:
            numberShow(display, round(millis() / 1000, down))
            wait(100)
    accept: { The task sets no pace: [swap numberShow, delete wait, wait 100 to 200, wait 100 to 50] }

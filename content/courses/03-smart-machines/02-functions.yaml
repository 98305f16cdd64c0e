id: 13f16fd2-b6c5-4d18-97ee-f2545f2b19d9
title: { en: Make your own blocks, es: Crea tus propios bloques }
outcome:
  en: Now you can name a group of blocks and use it anywhere.
  es: Ya sabes dar nombre a un grupo de bloques y usarlo donde quieras.
steps:
  - id: name-it
    type: info
    title: { en: A name for many steps, es: Un nombre para muchos pasos }
    body:
      en: |
        “Brush your teeth” is a short name for many small steps. A **function** is the same: a name for a group of blocks.

        The **call** block runs the whole group. Then the program carries on from where it was.
      es: |
        «Lávate los dientes» es un nombre corto para muchos pasos pequeños. Una **función** es lo mismo: un nombre para un grupo de bloques.

        El bloque **llamar a** ejecuta todo el grupo. Después, el programa sigue por donde iba.
    figure:
      blocks:
        en: |
          loop:
            call flash
          function flash:
            digitalWrite(13, HIGH)
            wait(200)
            digitalWrite(13, LOW)
            wait(200)
        es: |
          loop:
            call destello
          function destello:
            digitalWrite(13, HIGH)
            wait(200)
            digitalWrite(13, LOW)
            wait(200)

  - id: never-called
    type: quiz
    title: { en: 'Written, but not called', es: 'Escrita, pero sin llamar' }
    body: { en: What does this program print?, es: ¿Qué imprime este programa? }
    figure:
      circuit:
        from: bare-uno
        blocks: |
          setup:
            print("A")
          function extra:
            print("B")
      showsProgram: true
    isPrediction: true
    options:
      - text: A, B
        explanation:
          en: The program does not run on into the function. Nothing calls it.
          es: El programa no continúa por la función. Nadie la llama.
      - text: { en: Only B, es: Solo B }
        explanation:
          en: '**setup** always runs, so A is printed.'
          es: '**setup** siempre se ejecuta, así que se imprime A.'
      - text: { en: Only A, es: Solo A }
        isCorrect: true
        expect: [{ prints: [A], toMs: 500 }, { neverPrints: B, toMs: 500 }]
        explanation:
          en: A function is like a recipe in a book. Nothing happens until you **call** it.
          es: Una función es como una receta en un libro. No pasa nada hasta que la **llamas**.

  - id: call-it
    type: blocks
    title: { en: Call it twice, es: Llámala dos veces }
    body:
      en: The function **flash** is ready, but nothing calls it. Call it **twice** in the loop, before the wait.
      es: La función **destello** está lista, pero nadie la llama. Llámala **dos veces** en el loop, antes de la espera.
    starter:
      from: buzzer-on-pin-8
      parts:
        led: { type: led, color: red, at: [60, 10] }
        r1: { type: resistor, resistanceOhms: 220, at: [80, 70] }
      wires: ['uno:13 r1:2', 'r1:1 led:anode', 'led:cathode uno:GND1']
      blocks:
        en: |
          loop:
            wait(1000)
          function flash:
            digitalWrite(13, HIGH)
            wait(200)
            digitalWrite(13, LOW)
            wait(200)
        es: |
          loop:
            wait(1000)
          function destello:
            digitalWrite(13, HIGH)
            wait(200)
            digitalWrite(13, LOW)
            wait(200)
    goal:
      - type: behavior
        title: { en: 'Two flashes, then a pause', es: Dos destellos y una pausa }
        expect:
          - {
              of: led,
              sequence:
                [
                  { is: on, forMs: 200 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 200 },
                  { is: off, forMs: [1000, 1500] },
                  { is: on, forMs: 200 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 200 },
                  { is: off, forMs: [1000, 1500] },
                  { is: on },
                ],
              toMs: 9000,
            }
      - type: code
        title: { en: The program calls a function, es: El programa llama a una función }
        uses: [function]
    hints:
      - { en: '**call** is in the **Control** group.', es: '**llamar a** está en el grupo **Control**.' }
      - en: 'The loop should read: call flash, call flash, wait.'
        es: 'El loop debe decir: llamar a destello, llamar a destello, esperar.'
    success: { en: Two blocks did the work of eight., es: Dos bloques hicieron el trabajo de ocho. }
    solution:
      blocks: &call-it
        en: |
          loop:
            call flash
            call flash
            wait(1000)
          function flash:
            digitalWrite(13, HIGH)
            wait(200)
            digitalWrite(13, LOW)
            wait(200)
        es: |
          loop:
            call destello
            call destello
            wait(1000)
          function destello:
            digitalWrite(13, HIGH)
            wait(200)
            digitalWrite(13, LOW)
            wait(200)
    wrong:
      - blocks: |
          loop:
            repeat 2:
              digitalWrite(13, HIGH)
              wait(200)
              digitalWrite(13, LOW)
              wait(200)
            wait(1000)
    accept:
      The same round from another starting point: [swap call flash (2)]

  - id: change-it-once
    type: blocks
    title: { en: Change it once, es: Cámbiala una vez }
    body:
      en: Edit the function so that the buzzer on pin 8 sounds while the LED is on, and only then.
      es: Cambia la función para que el zumbador del pin 8 suene mientras el LED está encendido, y solo entonces.
    starter:
      blocks: *call-it
    goal:
      - type: behavior
        title: { en: Both flashes beep, es: Los dos destellos pitan }
        roundMs: 1800
        expect:
          - { of: led, stays: on, fromMs: 50, toMs: 150 }
          - { of: buzzer, stays: on, fromMs: 50, toMs: 150 }
          - { of: led, stays: off, fromMs: 250, toMs: 350 }
          - { of: buzzer, stays: off, fromMs: 250, toMs: 350 }
          - { of: led, stays: on, fromMs: 450, toMs: 550 }
          - { of: buzzer, stays: on, fromMs: 450, toMs: 550 }
          - { of: buzzer, stays: off, fromMs: 700, toMs: 1700 }
    hints:
      - en: You need two new blocks, both inside the function. Leave the waits as they are.
        es: Necesitas dos bloques nuevos, los dos dentro de la función. No cambies las esperas.
      - en: Put **tone** under HIGH, and **stop tone** under LOW.
        es: Pon **tono** debajo de HIGH, y **parar tono** debajo de LOW.
    success: { en: One edit changed every call., es: Un solo cambio sirvió para todas las llamadas. }
    solution:
      blocks:
        en: |
          loop:
            call flash
            call flash
            wait(1000)
          function flash:
            digitalWrite(13, HIGH)
            tone(8, 880)
            wait(200)
            digitalWrite(13, LOW)
            noTone(8)
            wait(200)
        es: |
          loop:
            call destello
            call destello
            wait(1000)
          function destello:
            digitalWrite(13, HIGH)
            tone(8, 880)
            wait(200)
            digitalWrite(13, LOW)
            noTone(8)
            wait(200)
    wrong:
      - blocks: |
          loop:
            call flash
            call flash
            wait(1000)
          function flash:
            digitalWrite(13, HIGH)
            tone(8, 880)
            wait(200)
            digitalWrite(13, LOW)
            wait(200)
    accept:
      The task sets no pitch: [tone 880 to 1760, tone 880 to 440]

  - id: coming-back
    type: quiz
    title: { en: There and back, es: Ida y vuelta }
    body: { en: What does this one print?, es: ¿Y qué imprime este? }
    figure:
      circuit:
        from: bare-uno
        blocks: |
          setup:
            call extra
            print("A")
            call extra
          function extra:
            print("B")
      showsProgram: true
    isPrediction: true
    options:
      - text: B, A, B
        isCorrect: true
        expect: [{ prints: [B, A, B], toMs: 500 }]
        explanation:
          en: Each call jumps into the function, then comes back to the next block.
          es: Cada llamada salta a la función y luego vuelve al bloque siguiente.
      - text: A, B, B
        explanation:
          en: A call is not saved for later. It runs the function straight away.
          es: Una llamada no se deja para después. Ejecuta la función en ese momento.
      - text: { en: Only B, es: Solo B }
        explanation:
          en: When the function ends, the program returns to setup and goes on.
          es: Cuando la función termina, el programa vuelve a setup y continúa.

  - id: your-own
    type: blocks
    title: { en: Your own function, es: Tu propia función }
    body:
      en: Make a **function** that prints `hip`. Call it twice in setup, so that the monitor says hip, hip, hooray.
      es: Crea una **función** que imprima `hip`. Llámala dos veces en setup, para que el monitor diga hip, hip, hurra.
    starter:
      from: bare-uno
      blocks:
        en: |
          setup:
            print("hooray")
        es: |
          setup:
            print("hurra")
    goal:
      - type: behavior
        title: { en: 'It prints hip, hip, hooray', es: 'Imprime hip, hip, hurra' }
        expect:
          - { prints: [hip, hip, { en: hooray, es: hurra }], toMs: 6000 }
      - type: code
        title: { en: It uses your function, es: Usa tu función }
        uses: [function]
    hints:
      - en: Add **function** from **Control**, and give it any name.
        es: Añade **función** desde **Control** y ponle el nombre que quieras.
      - en: Put one **Serial print** in the function. Put two **call** blocks at the top of setup.
        es: Pon un **imprimir** en la función. Pon dos bloques **llamar a** al principio de setup.
    success: { en: Hooray! You invented a block., es: ¡Hurra! Inventaste un bloque. }
    solution:
      blocks:
        en: |
          setup:
            call cheer
            call cheer
            print("hooray")
          function cheer:
            print("hip")
        es: |
          setup:
            call animar
            call animar
            print("hurra")
          function animar:
            print("hip")
    wrong:
      - blocks: |
          setup:
            print("hip hip hooray")

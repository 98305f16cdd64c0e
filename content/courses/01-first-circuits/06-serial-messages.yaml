id: 77f9dee8-1002-42af-9050-998355428547
title: { en: The board talks back, es: La placa te habla }
outcome:
  en: Now you can make the board tell you what it is doing.
  es: Ya sabes hacer que la placa te cuente lo que hace.
teaches: [serial-pin-conflict]
steps:
  - id: serial-monitor
    type: info
    title: { en: Messages from the board, es: Mensajes de la placa }
    body:
      en: |
        The Uno has no screen, but it can send text down its USB cable, one letter after another. This is called **serial**.

        The **Serial print** block sends one line. You read it in the **serial monitor**.
      es: |
        La Uno no tiene pantalla, pero puede enviar texto por su cable USB, letra a letra. Es la comunicación **serie**.

        El bloque **imprimir** envía una línea. Tú la lees en el **monitor serie**.
    figure:
      diagram: serial-link
      labels:
        hello: { en: Hello!, es: ¡Hola! }
        board: { en: Board, es: Placa }
        monitor: { en: Serial monitor, es: Monitor serie }

  - id: say-hello
    type: blocks
    title: { en: Say hello, es: Di hola }
    body:
      en: Add **Serial print** to setup, and make it say `Hi Uno` once. Press **Run** and open **Serial** to read it.
      es: Añade **imprimir** a setup y haz que diga `Hola Uno` una vez. Pulsa **Ejecutar** y abre **Serie** para leerlo.
    starter:
      from: bare-uno
      blocks: |
        setup:
    goal:
      - type: behavior
        title: { en: It prints “Hi Uno” once, es: Imprime «Hola Uno» una vez }
        expect:
          - { prints: [{ en: Hi Uno, es: Hola Uno }], toMs: 3000 }
          - { lineCount: 1, toMs: 3000 }
    hints:
      - { en: Tap **Add block** and open the **Serial** group., es: Toca **Añadir bloque** y abre el grupo **Serie**. }
      - en: Tap the text in the new block, and type your message.
        es: Toca el texto del bloque nuevo y escribe tu mensaje.
    success: { en: Your board’s first words!, es: ¡Las primeras palabras de tu placa! }
    solution:
      blocks:
        en: |
          setup:
            print("Hi Uno")
        es: |
          setup:
            print("Hola Uno")
    wrong:
      - blocks: |
          loop:
            print("Hi Uno")
            wait(500)

  - id: predict-the-lines
    type: quiz
    title: { en: Once or forever?, es: ¿Una vez o siempre? }
    body: { en: What does the serial monitor show?, es: ¿Qué muestra el monitor serie? }
    figure:
      circuit:
        from: bare-uno
        blocks: |
          setup:
            print("A")
          loop:
            print("B")
            wait(1000)
      showsProgram: true
    isPrediction: true
    options:
      - text: A, B, A, B, A…
        explanation:
          en: Only **loop** repeats. The board never goes back to setup.
          es: Solo se repite **loop**. La placa nunca vuelve a setup.
      - text: A, B, B, B, B…
        isCorrect: true
        expect: [{ prints: [A, B, B, B], toMs: 2500 }, { lineCount: 4, toMs: 2500 }]
        explanation:
          en: '**setup** runs once, and then **loop** runs forever.'
          es: '**setup** se ejecuta una vez, y luego **loop** se repite siempre.'
      - text: A, B
        explanation:
          en: After its last block, **loop** starts again from its top.
          es: Tras su último bloque, **loop** vuelve a empezar.

  - id: tick-tock
    type: blocks
    title: { en: 'Tick, tock', es: 'Tic, tac' }
    body:
      en: Make a clock. Print `tick` when the LED turns on, and `tock` when it turns off.
      es: Haz un reloj. Imprime `tic` cuando el LED se enciende y `tac` cuando se apaga.
    starter:
      from: led-on-pin-9
      blocks: |
        loop:
          digitalWrite(9, HIGH)
          wait(1000)
          digitalWrite(9, LOW)
          wait(1000)
    goal:
      - type: behavior
        title: { en: “tick” comes as the LED turns on, es: «tic» sale al encenderse el LED }
        expect:
          - { prints: [{ en: tick, es: tic }], fromMs: 1900, toMs: 2400 }
          - { neverPrints: { en: tock, es: tac }, fromMs: 1900, toMs: 2400 }
          - { of: led, stays: on, fromMs: 2200, toMs: 2800 }
      - type: behavior
        title: { en: “tock” comes as it turns off, es: «tac» sale al apagarse }
        expect:
          - { prints: [{ en: tock, es: tac }], fromMs: 2900, toMs: 3400 }
          - { of: led, stays: off, fromMs: 3200, toMs: 3800 }
    hints:
      - en: You need two **Serial print** blocks. Leave the waits as they are.
        es: Necesitas dos bloques **imprimir**. No cambies las esperas.
      - en: Put one straight after each **digitalWrite**, before its wait.
        es: Pon uno justo después de cada **digitalWrite**, antes de su espera.
    success: { en: Now you can follow your program as it runs., es: Ahora puedes seguir tu programa mientras funciona. }
    solution:
      blocks:
        en: |
          loop:
            digitalWrite(9, HIGH)
            print("tick")
            wait(1000)
            digitalWrite(9, LOW)
            print("tock")
            wait(1000)
        es: |
          loop:
            digitalWrite(9, HIGH)
            print("tic")
            wait(1000)
            digitalWrite(9, LOW)
            print("tac")
            wait(1000)
    wrong:
      - blocks: |
          loop:
            print("tick")
            print("tock")
            digitalWrite(9, HIGH)
            wait(1000)
            digitalWrite(9, LOW)
            wait(1000)

  - id: busy-pins
    type: info
    title: { en: Pins 0 and 1 are busy, es: Los pines 0 y 1 están ocupados }
    body:
      en: |
        Serial messages travel through two pins. Pin 1, **TX**, sends them. Pin 0, **RX**, receives them.

        A part wired there stops obeying your blocks. Keep both free, and start at pin 2.
      es: |
        Los mensajes serie viajan por dos pines. El pin 1, **TX**, los envía. El pin 0, **RX**, los recibe.

        Una pieza conectada ahí deja de obedecer a tus bloques. Déjalos libres y empieza por el pin 2.
    figure:
      diagram: serial-pins
      labels:
        free: { en: For your parts, es: Para tus piezas }
        busy: { en: For messages, es: Para mensajes }

  - id: free-the-pin
    type: build
    title: { en: Free pin 1, es: Libera el pin 1 }
    body:
      en: This LED is wired to a serial pin. Move its wire to **pin 9**, the one that the program blinks.
      es: Este LED está conectado a un pin serie. Pasa su cable al **pin 9**, el que el programa hace parpadear.
    starter: { remove: ['uno:9 r1:2'], wires: ['uno:1 r1:2'] }
    goal:
      - type: behavior
        title: { en: The LED blinks on pin 9, es: El LED parpadea en el pin 9 }
        expect:
          - { of: led@9, pulseCount: [2, 50], toMs: 4500 }
      - type: safety
        title: { en: Nothing gets in the way of serial, es: Nada estorba a los mensajes serie }
    hints:
      - { en: 'Tap the wire that goes to pin 1, and delete it.', es: Toca el cable que va al pin 1 y elimínalo. }
      - en: Add a wire from the resistor’s free leg to pin 9.
        es: Añade un cable de la pata libre de la resistencia al pin 9.
    success:
      en: The LED and the messages each have their own pin.
      es: El LED y los mensajes ya tienen cada uno su pin.
    solution: { remove: ['uno:1 r1:2'], wires: ['uno:9 r1:2'] }
    wrong:
      - { remove: ['uno:9 r1:2'], wires: ['uno:0 r1:2'] }

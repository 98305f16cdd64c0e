id: 06a3f3ed-b4af-4447-a91e-10bacb601559
lessonId: e4dcfe83-078d-44c5-9047-e59fe2c2722a
title: { en: Secret safe, es: Caja fuerte }
summary:
  { en: A lock that opens only for your secret number., es: Una cerradura que solo se abre con tu número secreto. }
outcome:
  en: You built a lock with a secret number and a penalty for guessing.
  es: Construiste una cerradura con número secreto que castiga los intentos fallidos.
level: 4
cover: secret-safe
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        The servo is the bolt of a safe. The knob dials a number from 0 to 9, which you see in the monitor.

        Dial **7**, and press the button.
      es: |
        El servo es el cerrojo de una caja fuerte. La perilla marca un número del 0 al 9, que ves en el monitor.

        Marca el **7** y presiona el pulsador.
    figure:
      circuit:
        from: secret-safe
        blocks: &try-it |
          setup:
            servoWrite(9, 0)
          loop:
            set n = map(analogRead(A0), 0, 1023, 0, 9)
            print(n)
            if not digitalReadPullup(6) and n == 7:
              servoWrite(9, 90)
              wait(3000)
              servoWrite(9, 0)
            else if not digitalReadPullup(6):
              wait(5000)
            wait(100)

  - id: wire-the-dial
    type: build
    title: { en: Wire the dial, es: Conecta la perilla }
    body:
      en: 'Wire the knob: left leg to the bottom **−** rail, middle leg to **A0**, right leg to the bottom **+** rail.'
      es: 'Conecta la perilla: la pata izquierda al riel **−** de abajo, la central a **A0** y la derecha al riel **+** de abajo.'
    starter:
      from: secret-safe
      remove: ['board:j24 board:bn20', 'uno:A0 board:j26', 'board:j28 board:bp23']
      blocks: |
        loop:
          print(map(analogRead(A0), 0, 1023, 0, 9))
          wait(300)
    goal:
      - type: connection
        title: { en: The middle leg goes to A0, es: La pata central va a A0 }
        from: potentiometer:wiper
        to: uno:A0
      - type: behavior
        title: { en: The dial goes from 0 to 9, es: La perilla va de 0 a 9 }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0 }
          - { atMs: 2000, part: potentiometer, value: 0.5 }
          - { atMs: 4000, part: potentiometer, value: 1 }
        expect:
          - { lastNumber: 0, toMs: 1900 }
          - { lastNumber: 4, fromMs: 2000, toMs: 3900 }
          - { lastNumber: 9, fromMs: 4000, toMs: 5900 }
    hints:
      - { en: 'Its legs are in strips 24, 26 and 28.', es: 'Sus patas están en las tiras 24, 26 y 28.' }
      - { en: 'Wire j24 to −, j26 to A0, and j28 to +.', es: 'Une j24 a −, j26 a A0 y j28 a +.' }
    success: { en: The dial is ready., es: La perilla está lista. }
    solution: { wires: ['board:j24 board:bn20', 'uno:A0 board:j26', 'board:j28 board:bp23'] }
    wrong:
      - { remove: ['board:j28 board:bp23'] }

  - id: two-keys
    type: info
    title: { en: Two things at once, es: Dos cosas a la vez }
    body:
      en: |
        **map** squeezes the knob’s 1024 readings into ten numbers. It drops the decimals, so 9 comes only at the very end of the turn.

        If the right number alone opened the safe, a thief could just spin the knob. So it takes the number **and** a press.
      es: |
        **convertir** reduce las 1024 lecturas de la perilla a diez números. Descarta los decimales, así que el 9 solo sale al final del giro.

        Si bastara con el número, un ladrón solo tendría que girar la perilla. Por eso hacen falta el número **y** una pulsación.
    figure:
      diagram: lock-code
      labels:
        dial: { en: Dial 7, es: Marca el 7 }
        press: { en: Press, es: Pulsa }
        open: { en: Open!, es: ¡Abierta! }

  - id: secret-number
    type: blocks
    title: { en: Set the secret, es: Pon el secreto }
    body:
      en: Any press opens it now! Make it open only when the button is pressed **and** n is **7**.
      es: ¡Ahora se abre con cualquier pulsación! Haz que solo se abra si presionas **y** además **n** es **7**.
    starter:
      blocks: |
        setup:
          servoWrite(9, 0)
        loop:
          set n = map(analogRead(A0), 0, 1023, 0, 9)
          print(n)
          if not digitalReadPullup(6):
            servoWrite(9, 90)
            wait(3000)
            servoWrite(9, 0)
          wait(100)
    goal:
      - type: behavior
        title: { en: 7 and a press open it, es: Se abre con el 7 y una pulsación }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0.83 }
          - { atMs: 1000, part: pushButton, value: 1 }
          - { atMs: 1500, part: pushButton, value: 0 }
        expect:
          - { of: servo, stays: 0, fromMs: 300, toMs: 950 }
          - { of: servo, becomes: 90, fromMs: 1000, toMs: 2000 }
          - { of: servo, sequence: [{ is: 0 }, { is: 90, forMs: 3000 }, { is: 0 }], toMs: 6000 }
      - type: behavior
        title: { en: 6 and 8 do not, es: 'Con el 6 o el 8, no' }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0.72 }
          - { atMs: 1000, part: pushButton, value: 1 }
          - { atMs: 1500, part: pushButton, value: 0 }
          - { atMs: 2000, part: potentiometer, value: 0.94 }
          - { atMs: 8000, part: pushButton, value: 1 }
          - { atMs: 8500, part: pushButton, value: 0 }
        expect:
          - { of: servo, stays: 0, fromMs: 300, toMs: 9500 }
      - type: behavior
        title: { en: The dial still prints 0 to 9, es: El dial sigue imprimiendo de 0 a 9 }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0 }
          - { atMs: 2000, part: potentiometer, value: 1 }
        expect:
          - { lastNumber: 0, toMs: 1900 }
          - { lastNumber: 9, fromMs: 2000, toMs: 3900 }
    hints:
      - en: Tap **not** in the condition, and pick the **and** block. It keeps the press on one side.
        es: Toca **no** en la condición y elige el bloque **y**. La pulsación se queda en un lado.
      - { en: 'On its other side, compare: `n = 7`.', es: 'En el otro lado, compara: `n = 7`.' }
    success: { en: Your secret is safe., es: Tu secreto está a salvo. }
    solution:
      blocks: |
        setup:
          servoWrite(9, 0)
        loop:
          set n = map(analogRead(A0), 0, 1023, 0, 9)
          print(n)
          if not digitalReadPullup(6) and n == 7:
            servoWrite(9, 90)
            wait(3000)
            servoWrite(9, 0)
          wait(100)
    wrong:
      - blocks: |
          setup:
            servoWrite(9, 0)
          loop:
            set n = map(analogRead(A0), 0, 1023, 0, 9)
            print(n)
            if not digitalReadPullup(6) or n == 7:
              servoWrite(9, 90)
              wait(3000)
              servoWrite(9, 0)
            wait(100)
    accept:
      The task sets no pace: [wait 100 to 200, wait 100 to 50]
      The same round from another starting point: [swap set, swap print, swap if]

  - id: guessing
    type: quiz
    title: { en: Think like a thief, es: Piensa como un ladrón }
    body:
      en: A thief can try all ten numbers in a few seconds. What slows the thief down, but not you?
      es: Un ladrón puede probar los diez números en pocos segundos. ¿Qué lo frena a él, pero no a ti?
    options:
      - text: { en: A different secret number, es: Otro número secreto }
        explanation:
          en: Whichever one you choose, it is still one of ten.
          es: Elijas el que elijas, sigue siendo uno de diez.
      - text: { en: A pause after each wrong try, es: Una pausa tras cada fallo }
        isCorrect: true
        explanation:
          en: You get it right first time, so you never wait. Phones protect their PIN like this.
          es: Tú aciertas a la primera, así que nunca esperas. Los teléfonos protegen así su PIN.
      - text: { en: Closing the bolt sooner, es: Cerrar antes el cerrojo }
        explanation:
          en: That hurries you, but the guessing is just as quick.
          es: Eso te mete prisa a ti, pero probar números sigue siendo igual de rápido.

  - id: penalty
    type: blocks
    title: { en: Make guessing slow, es: Castiga los fallos }
    body:
      en: After a press on a **wrong** number, ignore everything for **5 seconds**.
      es: Tras presionar con un número **equivocado**, ignóralo todo durante **5 segundos**.
    goal:
      - type: behavior
        title: { en: 'After a wrong try, even 7 must wait 5 s', es: 'Tras un fallo, hasta el 7 debe esperar 5 s' }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0.3 }
          - { atMs: 1000, part: pushButton, value: 1 }
          - { atMs: 1400, part: pushButton, value: 0 }
          - { atMs: 2000, part: potentiometer, value: 0.83 }
          - { atMs: 5000, part: pushButton, value: 1 }
          - { atMs: 5400, part: pushButton, value: 0 }
          - { atMs: 7000, part: pushButton, value: 1 }
          - { atMs: 7400, part: pushButton, value: 0 }
        expect:
          - { of: servo, stays: 0, fromMs: 300, toMs: 6900 }
          - { of: servo, becomes: 90, fromMs: 7000, toMs: 8000 }
      - type: behavior
        title: { en: A right first try opens at once, es: 'Si aciertas a la primera, se abre enseguida' }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0.83 }
          - { atMs: 1000, part: pushButton, value: 1 }
          - { atMs: 1500, part: pushButton, value: 0 }
        expect:
          - { of: servo, becomes: 90, fromMs: 1000, toMs: 2000 }
          - { of: servo, sequence: [{ is: 0 }, { is: 90, forMs: 3000 }, { is: 0 }], toMs: 6000 }
      - type: behavior
        title: { en: The dial still prints 0 to 9, es: El dial sigue imprimiendo de 0 a 9 }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0 }
          - { atMs: 2000, part: potentiometer, value: 1 }
        expect:
          - { lastNumber: 0, toMs: 1900 }
          - { lastNumber: 9, fromMs: 2000, toMs: 3900 }
    hints:
      - en: Add an **else if** for “pressed”. It is reached only when the number was wrong.
        es: Añade un **si no, si** para «presionado». Solo se llega a él si el número era incorrecto.
      - en: Its condition is **read with pull-up 6** inside a **not**. On that path, **wait 5000**.
        es: Su condición es **leer con pull-up 6** dentro de un bloque **no**. En ese camino va **esperar 5000**.
    success:
      en: For once, a long wait is just what you want.
      es: Por una vez, una espera larga es justo lo que quieres.
    solution:
      blocks: *try-it
    wrong:
      - blocks: |
          setup:
            servoWrite(9, 0)
          loop:
            set n = map(analogRead(A0), 0, 1023, 0, 9)
            print(n)
            if not digitalReadPullup(6) and n == 7:
              servoWrite(9, 90)
              wait(3000)
              servoWrite(9, 0)
            else:
              wait(5000)
            wait(100)
    accept:
      The task sets no pace: [wait 100 to 200, wait 100 to 50]
      The same round from another starting point: [swap set, swap print, swap if]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Tape an **SG90** servo inside a shoebox, so that at 0° its arm hooks under a flap on the lid.
        - Keep the knob, the button and the USB cable outside. Test with the lid open first!
        - Use the Serial Monitor to mark 0 to 9 around the knob, and choose your own secret.
      es: |
        - Pega un servo **SG90** dentro de una caja de zapatos, de modo que a 0° su brazo enganche una pestaña de la tapa.
        - Deja fuera la perilla, el pulsador y el cable USB. ¡Prueba primero con la tapa abierta!
        - Usa el Monitor Serie para marcar del 0 al 9 alrededor de la perilla, y elige tu propio secreto.
    figure: { partsList: {} }

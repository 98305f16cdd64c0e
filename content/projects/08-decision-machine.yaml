id: caa310b0-8380-4652-b841-dd91426a0d7e
lessonId: 006d77d4-aa2a-4040-857e-f0144fd6bc34
title: { en: Decision machine, es: Máquina de decidir }
summary:
  en: Ask a question, and a pointer answers yes, no or maybe.
  es: Haz una pregunta y una aguja responde sí, no o quizá.
outcome:
  en: You used chance to make a machine that surprises you.
  es: Usaste el azar para crear una máquina que te sorprende.
level: 3
cover: decision-machine
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        Pizza tonight? Ask out loud, and press the button.

        The arm points left for **yes**, up for **maybe** and right for **no**. Then it lies down to rest.
      es: |
        ¿Pizza esta noche? Pregunta en voz alta y presiona el pulsador.

        El brazo apunta a la izquierda para **sí**, arriba para **quizá** y a la derecha para **no**. Luego se tumba a descansar.
    figure:
      circuit:
        from: decision-machine
        blocks: &try-it |
          loop:
            servoWrite(9, 0)
            waitUntil(not digitalReadPullup(2))
            set n = random(0, 2)
            servoWrite(9, n * 60 + 30)
            wait(2000)

  - id: wire-the-pointer
    type: build
    title: { en: Wire the pointer, es: Conecta la aguja }
    body:
      en: 'Wire the servo: **−** and **+** to the matching bottom rails, and **S** to **pin 9**.'
      es: 'Conecta el servo: **−** y **+** a sus rieles de abajo, y **S** al **pin 9**.'
    starter:
      from: decision-machine
      remove: ['board:j15 board:bn12', 'board:j16 board:bp13', 'uno:9 board:j17']
      blocks: |
        setup:
          servoWrite(9, 150)
    goal:
      - type: connection
        title: { en: The signal goes to pin 9, es: La señal va al pin 9 }
        from: servo:signal
        to: uno:9
      - type: behavior
        title: { en: The arm turns, es: El brazo gira }
        expect:
          - { of: servo, becomes: 150, toMs: 2000 }
    hints:
      - en: The plug’s legs are in strips 15, 16 and 17.
        es: Las patas del conector están en las tiras 15, 16 y 17.
      - { en: 'Wire j15 to −, j16 to +, and j17 to pin 9.', es: 'Une j15 a −, j16 a + y j17 al pin 9.' }
    success: { en: It says yes!, es: ¡Dice que sí! }
    solution: { wires: ['board:j15 board:bn12', 'board:j16 board:bp13', 'uno:9 board:j17'] }
    wrong:
      - { remove: ['uno:9 board:j17'] }

  - id: random
    type: info
    title: { en: Roll the dice, es: Tira el dado }
    body:
      en: |
        The **random** block picks a whole number, like a roll of the dice. **random 0 to 2** gives 0, 1 or 2.

        Multiply that by 60 and add 30. You get 30°, 90° or 150°: the middle of each answer.
      es: |
        El bloque **al azar** elige un número entero, como un dado. **al azar 0 a 2** da 0, 1 o 2.

        Multiplícalo por 60 y suma 30. Obtienes 30°, 90° o 150°: el centro de cada respuesta.
    figure: { diagram: answer-dial, labels: { yes: { en: 'Yes', es: Sí }, maybe: { en: Maybe, es: Quizá } } }

  - id: pick-at-random
    type: blocks
    title: { en: It always says no, es: Siempre dice que no }
    body:
      en: '**n** is always 0. Set it to a **random** number from **0 to 2**, so that all three answers come up.'
      es: '**n** siempre vale 0. Dale un número **al azar** de **0 a 2**, para que salgan las tres respuestas.'
    starter:
      blocks: |
        loop:
          set n = 0
          servoWrite(9, n * 60 + 30)
          wait(1000)
    goal:
      - type: behavior
        title:
          en: It points at all three answers, and nowhere else
          es: Apunta a las tres respuestas, y solo a ellas
        expect:
          - { of: servo, becomes: 30, fromMs: 100, toMs: 40000 }
          - { of: servo, becomes: 90, fromMs: 100, toMs: 40000 }
          - { of: servo, becomes: 150, fromMs: 100, toMs: 40000 }
          - { of: servo, stays: [27, 153], fromMs: 100, toMs: 40000 }
      - type: code
        title: { en: Chance decides, es: Decide el azar }
        uses: [random]
    hints:
      - { en: 'Tap the 0 in the set block, and choose **Block**.', es: Toca el 0 del bloque fijar y elige **Bloque**. }
      - { en: 'Pick **random**, and make its numbers 0 and 2.', es: Elige **al azar** y pon los números 0 y 2. }
    success: { en: Not even you know what comes next., es: Ni tú sabes qué va a salir. }
    solution:
      blocks: |
        loop:
          set n = random(0, 2)
          servoWrite(9, n * 60 + 30)
          wait(1000)
    wrong:
      - blocks: |
          loop:
            set n = random(1, 3)
            servoWrite(9, n * 60 + 30)
            wait(1000)
    accept:
      The task sets no pace: [wait 1000 to 2000, wait 1000 to 500]
      The same round from another starting point: [swap set, swap servoWrite]

  - id: no-memory
    type: quiz
    title: { en: Is a yes due?, es: ¿Ya toca un sí? }
    body:
      en: The machine has said no three times in a row. What is most likely next?
      es: La máquina ha dicho que no tres veces seguidas. ¿Qué es más probable ahora?
    options:
      - text: { en: 'Yes, because it is due', es: 'Sí, porque ya toca' }
        explanation:
          en: Chance does not take turns, or make up for the past.
          es: El azar no va por turnos ni compensa lo que ya pasó.
      - text: { en: 'No, because it is on a streak', es: 'No, porque está en racha' }
        explanation:
          en: Streaks happen by luck. They say nothing about the next pick.
          es: Las rachas salen por casualidad. No dicen nada de la siguiente vez.
      - text: { en: All three are equally likely, es: Las tres son igual de probables }
        isCorrect: true
        explanation:
          en: Each answer has one chance in three, every time.
          es: Cada respuesta tiene una posibilidad entre tres, todas las veces.

  - id: only-when-asked
    type: blocks
    title: { en: Only when asked, es: Solo si preguntas }
    body:
      en: Make the arm rest at **0°** until the button on pin 2 is pressed. Then it answers for 2 seconds, and rests again.
      es: Haz que el brazo descanse en **0°** hasta que presiones el pulsador del pin 2. Entonces responde 2 segundos y vuelve a descansar.
    starter:
      blocks: |
        loop:
          waitUntil(digitalReadPullup(2))
          set n = random(0, 2)
          servoWrite(9, n * 60 + 30)
          wait(2000)
    goal:
      - type: behavior
        title: { en: It rests until you press, es: Descansa hasta que presionas }
        expect:
          - { of: servo, stays: 0, fromMs: 500, toMs: 4500 }
      - type: behavior
        title: { en: 'It answers, then rests again', es: Responde y vuelve a descansar }
        inputs:
          - { atMs: 1000, part: pushButton, value: 1 }
          - { atMs: 1500, part: pushButton, value: 0 }
        expect:
          - { of: servo, stays: [27, 153], fromMs: 1700, toMs: 2800 }
          - { of: servo, stays: 0, fromMs: 4200, toMs: 6000 }
      - type: behavior
        title: { en: All three answers still come up, es: Siguen saliendo las tres respuestas }
        inputs:
          - { atMs: 100, part: pushButton, value: 1 }
          - { atMs: 500, part: pushButton, value: 0 }
        roundMs: 3000
        roundCount: 20
        expect:
          - { of: servo, becomes: [27, 153], fromMs: 100, toMs: 1000 }
          - { of: servo, becomes: 30, fromMs: 50, toMs: 60000 }
          - { of: servo, becomes: 90, fromMs: 50, toMs: 60000 }
          - { of: servo, becomes: 150, fromMs: 50, toMs: 60000 }
    hints:
      - en: '**wait until** is waiting for a released button. And no block sends the arm to 0° yet.'
        es: '**esperar hasta** espera a que el pulsador esté suelto. Y todavía ningún bloque lleva el brazo a 0°.'
      - en: Put **Servo write 9 0** at the top of the loop. Then tap **read with pull-up** and pick **not**.
        es: Pon **girar servo 9 0** al principio del loop. Luego toca **leer con pull-up** y elige **no**.
    success: { en: Is your machine finished? Yes!, es: ¿Está terminada tu máquina? ¡Sí! }
    solution:
      blocks: *try-it
    right:
      - blocks: |
          loop:
            if digitalReadPullup(2):
              servoWrite(9, 0)
              wait(50)
            else:
              servoWrite(9, random(1, 3) * 60 - 30)
              wait(2000)
    wrong:
      - blocks: |
          loop:
            waitUntil(not digitalReadPullup(2))
            set n = random(0, 2)
            servoWrite(9, n * 60 + 30)
            wait(2000)
    accept:
      It picks each answer one press earlier: [swap set]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Use a small **SG90** servo. Its brown wire is −, red is + and orange is the signal. Three jumper wires join its plug to the breadboard.
        - Tape a paper arrow to the arm, and draw the answers on a half circle of card.
        - A real board works out its random numbers, so it gives the same answers in the same order after each restart.
        - Never force the arm by hand: its gears are plastic.
      es: |
        - Usa un servo pequeño **SG90**. Su cable marrón es −, el rojo es + y el naranja es la señal. Une su conector a la protoboard con tres cables.
        - Pega una flecha de papel al brazo y dibuja las respuestas en un semicírculo de cartón.
        - Una placa real calcula sus números al azar, así que tras cada reinicio repite las mismas respuestas en el mismo orden.
        - Nunca fuerces el brazo con la mano: sus engranajes son de plástico.
    figure: { partsList: {} }

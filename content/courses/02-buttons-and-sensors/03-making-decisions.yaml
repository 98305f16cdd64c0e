id: b6ee08c5-845d-4f9e-b3eb-ffeaf25c2122
title: { en: Making decisions, es: Toma decisiones }
outcome:
  en: Now you can make a program choose with if and else.
  es: Ya sabes hacer que un programa elija con «si» y «si no».
steps:
  - id: if
    type: info
    title: { en: Only if it is true, es: Solo si se cumple }
    body:
      en: |
        An **if** block asks a yes-or-no question, called a **condition**.

        When the answer is yes, or **true**, the blocks inside run. When it is no, or **false**, they are skipped. HIGH counts as true.
      es: |
        Un bloque **si** hace una pregunta de sí o no, llamada **condición**.

        Si la respuesta es sí (**verdadero**), se ejecutan los bloques de dentro. Si es no (**falso**), se saltan. HIGH cuenta como verdadero.
    figure:
      caption:
        en: It prints only while the button is pressed.
        es: Solo imprime mientras el pulsador está presionado.
      blocks:
        en: |
          loop:
            if not digitalReadPullup(2):
              print("Ouch!")
            wait(100)
        es: |
          loop:
            if not digitalReadPullup(2):
              print("¡Ay!")
            wait(100)

  - id: stair-light
    type: blocks
    title: { en: A stair light, es: Luz de escalera }
    body:
      en: 'Fill the **if**: one press should light the LED on pin 9 for **3 seconds**, and then turn it off.'
      es: 'Completa el **si**: una pulsación debe encender el LED del pin 9 durante **3 segundos** y luego apagarlo.'
    starter:
      from: button-and-led
      blocks: |
        loop:
          if not digitalReadPullup(2):
          wait(20)
    goal:
      - type: behavior
        title: { en: The LED waits for a press, es: El LED espera una pulsación }
        expect:
          - { of: led, stays: off, toMs: 4000 }
      - type: behavior
        title: { en: A press lights it for 3 s, es: Una pulsación lo enciende 3 s }
        inputs:
          - { atMs: 1000, part: pushButton, value: 1 }
          - { atMs: 1500, part: pushButton, value: 0 }
        expect:
          - { of: led, sequence: [{ is: off }, { is: on, forMs: [2700, 3600] }, { is: off }], toMs: 6000 }
    hints:
      - { en: 'You need three blocks, all inside the if.', es: 'Necesitas tres bloques, todos dentro del si.' }
      - en: '**digitalWrite 9 HIGH**, **wait 3000**, **digitalWrite 9 LOW**.'
        es: '**digitalWrite 9 HIGH**, **esperar 3000**, **digitalWrite 9 LOW**.'
    success: { en: Just enough time to climb the stairs., es: El tiempo justo para subir la escalera. }
    solution:
      blocks: |
        loop:
          if not digitalReadPullup(2):
            digitalWrite(9, HIGH)
            wait(3000)
            digitalWrite(9, LOW)
          wait(20)
    wrong:
      - blocks: |
          loop:
            if not digitalReadPullup(2):
              digitalWrite(9, HIGH)
            wait(3000)
            digitalWrite(9, LOW)

  - id: after-release
    type: quiz
    title: { en: After you let go, es: Al soltar }
    body:
      en: You press the button and let go. What does the LED on pin 9 do?
      es: Presionas el pulsador y lo sueltas. ¿Qué hace el LED del pin 9?
    figure:
      circuit:
        blocks: |
          loop:
            if not digitalReadPullup(2):
              digitalWrite(9, HIGH)
            wait(20)
      showsProgram: true
      caption: { en: Press the button and let go., es: Presiona el pulsador y suéltalo. }
    isPrediction: true
    inputs: [{ atMs: 200, part: pushButton, value: 1 }, { atMs: 600, part: pushButton, value: 0 }]
    options:
      - text: { en: It stays on, es: Se queda encendido }
        isCorrect: true
        expect: [{ of: led, stays: on, fromMs: 400, toMs: 4000 }]
        explanation:
          en: No block ever sets pin 9 to LOW, so it stays HIGH.
          es: Ningún bloque pone el pin 9 en LOW, así que sigue en HIGH.
      - text: { en: It goes off, es: Se apaga }
        explanation:
          en: A false **if** only skips its blocks. It does not undo them.
          es: Un **si** que no se cumple solo se salta sus bloques. No los deshace.
      - text: { en: It blinks, es: Parpadea }
        explanation:
          en: A blink needs both HIGH and LOW. This program has only HIGH.
          es: Para parpadear hacen falta HIGH y LOW. Este programa solo tiene HIGH.

  - id: else
    type: info
    title: { en: One way or the other, es: Un camino u otro }
    body:
      en: |
        **else** gives an if a second path. Its blocks run when the condition is false.

        The program always takes exactly one of the two paths.
      es: |
        **si no** le da al bloque un segundo camino. Sus bloques se ejecutan cuando la condición es falsa.

        El programa siempre toma uno solo de los dos caminos.
    figure:
      diagram: if-else
      labels:
        question: { en: Pressed?, es: ¿Presionado? }
        yes: { en: 'Yes', es: Sí }
        if: { en: if, es: si }
        else: { en: else, es: si no }

  - id: dim-or-bright
    type: blocks
    title: { en: Dim or bright, es: Suave o fuerte }
    body:
      en: 'Make a brake light: fully on while you press, and at level **50** the rest of the time. Tap the **if** to add an **else**.'
      es: 'Haz una luz de freno: al máximo mientras presionas, y a nivel **50** el resto del tiempo. Toca el **si** para añadir **si no**.'
    starter:
      blocks: |
        loop:
          if not digitalReadPullup(2):
            analogWrite(9, 255)
          wait(20)
    goal:
      - type: behavior
        title: { en: 'Pressed: full brightness', es: 'Presionado: brillo máximo' }
        inputs:
          - { atMs: 0, part: pushButton, value: 1 }
        expect:
          - { of: led, stays: 100, fromMs: 1200, toMs: 2000 }
      - type: behavior
        title: { en: 'Released: back to a dim glow', es: 'Suelto: vuelve a la luz suave' }
        inputs:
          - { atMs: 0, part: pushButton, value: 0 }
          - { atMs: 2000, part: pushButton, value: 1 }
          - { atMs: 4000, part: pushButton, value: 0 }
        expect:
          - { of: led, stays: 20, fromMs: 1200, toMs: 2000 }
          - { of: led, stays: 20, fromMs: 5200, toMs: 6000 }
    hints:
      - { en: 'Select the if block, then tap **else**.', es: Selecciona el bloque si y toca **si no**. }
      - { en: 'Inside the else, add **analogWrite 9 50**.', es: 'Dentro de si no, añade **analogWrite 9 50**.' }
    success: { en: Just like the back of a car., es: Igual que la luz trasera de un auto. }
    solution:
      blocks: |
        loop:
          if not digitalReadPullup(2):
            analogWrite(9, 255)
          else:
            analogWrite(9, 50)
          wait(20)
    wrong:
      - blocks: |
          setup:
            analogWrite(9, 50)
          loop:
            if not digitalReadPullup(2):
              analogWrite(9, 255)
            wait(20)

  - id: compare
    type: info
    title: { en: Questions about numbers, es: Preguntas con números }
    body:
      en: |
        A condition can also compare two numbers. Find the block in **Math**.

        - `<` means less than
        - `>` means more than
        - `=` means equal to
      es: |
        Una condición también puede comparar dos números. El bloque está en **Cálculo**.

        - `<` significa menor que
        - `>` significa mayor que
        - `=` significa igual a
    figure:
      caption: { en: '12 is more than 10, so the LED lights.', es: '12 es mayor que 10, así que el LED se enciende.' }
      blocks: |
        setup:
          set total = 12
          if total > 10:
            digitalWrite(9, HIGH)

  - id: charge-it-up
    type: blocks
    title: { en: Charge it up, es: Cárgalo }
    body:
      en: '**total** grows while you hold the button. Fix the second **if**: the LED should light only once total is **more than 5**.'
      es: '**total** crece mientras presionas. Arregla el segundo **si**: el LED solo debe encenderse cuando total sea **mayor que 5**.'
    starter:
      blocks: |
        loop:
          if not digitalReadPullup(2):
            change total by 1
            print(total)
          if total < 1:
            digitalWrite(9, HIGH)
          wait(500)
    goal:
      - type: behavior
        title: { en: The LED lights when total reaches 6, es: El LED se enciende cuando total llega a 6 }
        inputs:
          - { atMs: 800, part: pushButton, value: 1 }
        expect:
          - { of: led, stays: off, toMs: 3300 }
          - { of: led, becomes: on, fromMs: 3300, toMs: 3900 }
          - { printsNumbers: [1, 2, 3, 4, 5, 6], toMs: 3900 }
      - type: behavior
        title: { en: 'With no press, it stays off', es: 'Sin presionar, sigue apagado' }
        expect:
          - { of: led, stays: off, toMs: 4500 }
    hints:
      - en: Tap the `<` sign to choose another one. Leave the wait as it is.
        es: Toca el signo `<` para elegir otro. No cambies la espera.
      - { en: The condition should read `total > 5`., es: La condición debe decir `total > 5`. }
    success: { en: Fully charged!, es: ¡Carga completa! }
    solution:
      blocks: |
        loop:
          if not digitalReadPullup(2):
            change total by 1
            print(total)
          if total > 5:
            digitalWrite(9, HIGH)
          wait(500)
    wrong:
      - blocks: |
          loop:
            if not digitalReadPullup(2):
              change total by 1
            if total < 5:
              digitalWrite(9, HIGH)
            wait(500)

id: a391f6f6-6907-40cd-8a47-3e12500c69e5
title: { en: Repeat and count, es: Repite y cuenta }
outcome:
  en: Now you can use loops to do a lot with a few blocks.
  es: Ya sabes usar bucles para hacer mucho con pocos bloques.
steps:
  - id: repeat
    type: info
    title: { en: Say it once, es: Dilo una sola vez }
    body:
      en: |
        Ten flashes would take forty blocks. There is a shorter way!

        **repeat** runs the blocks inside it as many times as you ask, and then moves on. Blocks that go round like this are called **loops**.
      es: |
        Diez destellos serían cuarenta bloques. ¡Hay una forma más corta!

        **repetir** ejecuta los bloques de su interior las veces que pidas, y luego sigue. Los bloques que dan vueltas así se llaman **bucles**.
    figure:
      caption: { en: Ten flashes with five blocks., es: Diez destellos con cinco bloques. }
      blocks: |
        setup:
          repeat 10:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)

  - id: five-flashes
    type: blocks
    title: { en: Five flashes, es: Cinco destellos }
    body:
      en: Finish the **repeat** so that the LED flashes exactly **5 times** and then stays off.
      es: Completa el bloque **repetir** para que el LED dé justo **5 destellos** y luego quede apagado.
    starter:
      from: led-on-pin-9
      blocks: |
        setup:
          repeat 2:
            digitalWrite(9, HIGH)
            wait(200)
    goal:
      - type: behavior
        title: { en: 'The LED flashes 5 times, then stays off', es: El LED da 5 destellos y queda apagado }
        expect:
          - { of: led, pulseCount: 5, toMs: 12000 }
          - { of: led, stays: off, fromMs: 11000, toMs: 12000 }
      - type: code
        title: { en: A loop does the repeating, es: Un bucle se encarga de repetir }
        uses: [loop]
    hints:
      - en: One flash is on, wait, off, wait. All four go inside the repeat.
        es: Un destello es encender, esperar, apagar, esperar. Los cuatro van dentro de repetir.
      - en: Add **digitalWrite 9 LOW** and **wait 200** under the first wait. Change the 2 to 5.
        es: Añade **digitalWrite 9 LOW** y **esperar 200** bajo la primera espera. Cambia el 2 por 5.
    success: { en: Five flashes. A hundred would be just as easy!, es: Cinco destellos. ¡Cien serían igual de fáciles! }
    solution:
      blocks: |
        setup:
          repeat 5:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)
    wrong:
      - blocks: |
          setup:
            repeat 5:
              digitalWrite(9, HIGH)
              wait(200)
            digitalWrite(9, LOW)
      - blocks: |
          loop:
            repeat 5:
              digitalWrite(9, HIGH)
              wait(200)
              digitalWrite(9, LOW)
              wait(200)
    accept:
      The task sets no pace: [wait 200 to 400, wait 200 to 100, wait 200 to 400 (2), wait 200 to 100 (2)]

  - id: inside-or-outside
    type: quiz
    title: { en: Inside or outside?, es: ¿Dentro o fuera? }
    body: { en: What does this program print?, es: ¿Qué imprime este programa? }
    figure:
      circuit:
        from: bare-uno
        blocks: |
          setup:
            repeat 3:
              print("A")
            print("B")
      showsProgram: true
    isPrediction: true
    options:
      - text: A, B, A, B, A, B
        explanation:
          en: B is below the repeat, not inside it, so it does not repeat.
          es: B está debajo de repetir, no dentro, así que no se repite.
      - text: A, B
        explanation:
          en: The repeat finishes all three turns before the program moves on.
          es: El bloque repetir da sus tres vueltas antes de que el programa siga.
      - text: A, A, A, B
        isCorrect: true
        expect: [{ prints: [A, A, A, B], toMs: 500 }, { lineCount: 4, toMs: 500 }]
        explanation:
          en: Only the blocks inside repeat. B runs once, afterwards.
          es: Solo se repiten los bloques de dentro. B se ejecuta una vez, al final.

  - id: flash-and-rest
    type: blocks
    title: { en: 'Flash, then rest', es: Destellos y pausa }
    body:
      en: Make groups of three flashes. Add a **wait** of **2000 ms** that runs once after each group.
      es: Haz grupos de tres destellos. Añade **esperar 2000 ms** de modo que se ejecute una vez tras cada grupo.
    starter:
      blocks: |
        loop:
          repeat 3:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)
    goal:
      - type: behavior
        title: { en: 'Three flashes, then a 2 s rest', es: Tres destellos y 2 s de descanso }
        expect:
          - {
              of: led,
              sequence:
                [
                  { is: on, forMs: 200 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 200 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 200 },
                  { is: off, forMs: [2000, 2500] },
                  { is: on, forMs: 200 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 200 },
                  { is: off, forMs: 200 },
                  { is: on, forMs: 200 },
                  { is: off, forMs: [2000, 2500] },
                  { is: on },
                ],
              toMs: 10000,
            }
    hints:
      - en: The new wait goes inside the loop, but outside the repeat.
        es: La espera nueva va dentro del loop, pero fuera de repetir.
      - en: If it lands inside the repeat, select it and tap the down arrow until it steps out.
        es: Si cae dentro de repetir, selecciónala y toca la flecha hacia abajo hasta que salga.
    success: { en: A loop inside a loop!, es: ¡Un bucle dentro de otro! }
    solution:
      blocks: |
        loop:
          repeat 3:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(200)
          wait(2000)
    wrong:
      - blocks: |
          loop:
            repeat 3:
              digitalWrite(9, HIGH)
              wait(200)
              digitalWrite(9, LOW)
              wait(200)
              wait(2000)
    accept:
      The same round from another starting point: [swap repeat]

  - id: count
    type: info
    title: { en: A loop that counts, es: Un bucle que cuenta }
    body:
      en: |
        **count** is a repeat with its own variable. On each turn, the variable holds the next number.

        If the first number is bigger than the last, it counts down.
      es: |
        **contar** es como repetir, pero con su propia variable. En cada vuelta, la variable guarda el número siguiente.

        Si el primer número es mayor que el último, cuenta hacia atrás.
    figure:
      caption: { en: 'This prints 2, 4, 6, 8.', es: 'Esto imprime 2, 4, 6, 8.' }
      blocks: |
        setup:
          count n from 2 to 8 by 2:
            print(n)

  - id: countdown
    type: blocks
    title: { en: Countdown, es: Cuenta atrás }
    body:
      en: Launch a rocket! Print **5, 4, 3, 2, 1**, one a second. Only then, light the LED on pin 9.
      es: ¡Lanza un cohete! Imprime **5, 4, 3, 2, 1**, uno por segundo. Solo entonces, enciende el LED del pin 9.
    starter:
      blocks: |
        setup:
          count n from 1 to 3:
            print(n)
            wait(1000)
    goal:
      - type: behavior
        title: { en: 'It counts from 5 to 1, one a second', es: 'Cuenta de 5 a 1, uno por segundo' }
        expect:
          - { printsNumbers: [5, 4, 3, 2, 1], toMs: 6000 }
          - { lineCount: 3, fromMs: 1500, toMs: 4500 }
          - { lastNumber: 1, toMs: 7500 }
      - type: behavior
        title: { en: The LED lights after the countdown, es: El LED se enciende tras la cuenta atrás }
        expect:
          - { of: led, stays: off, toMs: 3900 }
          - { of: led, becomes: on, fromMs: 3900, toMs: 6500 }
    hints:
      - { en: Make **count** go from 5 to 1., es: Haz que **contar** vaya de 5 a 1. }
      - en: Put **digitalWrite 9 HIGH** below the count block, not inside it.
        es: Pon **digitalWrite 9 HIGH** debajo del bloque contar, no dentro.
    success: { en: Lift-off!, es: ¡Despegue! }
    solution:
      blocks: |
        setup:
          count n from 5 to 1:
            print(n)
            wait(1000)
          digitalWrite(9, HIGH)
    wrong:
      - blocks: |
          setup:
            count n from 5 to 1:
              print(n)
              wait(1000)
              digitalWrite(9, HIGH)
      - blocks: |
          setup:
            count n from 5 to 1:
              print(n)
            wait(5000)
            digitalWrite(9, HIGH)
    accept:
      The same round from another starting point: [swap print]

id: f39e2d86-aa68-446e-a825-31e067c7524c
title: { en: Time without waiting, es: Medir el tiempo sin esperar }
outcome:
  en: Now you can keep time and watch a button at once.
  es: Ya sabes medir el tiempo y vigilar un pulsador a la vez.
steps:
  - id: missed-press
    type: info
    title: { en: Asleep on the job, es: La placa se duerme }
    body:
      en: |
        During a **wait**, the board does nothing else. If you tap a button during a long wait, it never finds out.

        To notice everything, a loop needs very short waits. So how can it time something long?
      es: |
        Durante un **esperar**, la placa no hace nada más. Si tocas un pulsador durante una espera larga, ni se entera.

        Para no perderse nada, un loop necesita esperas muy cortas. Entonces, ¿cómo mide algo largo?
    figure:
      diagram: missed-press
      labels:
        long: { en: Long wait, es: Espera larga }
        short: { en: Short waits, es: Esperas cortas }
        missed: { en: Press missed, es: Pulsación perdida }
        seen: { en: Press seen, es: Pulsación detectada }
      caption:
        en: Each dot is a moment when the board reads the button.
        es: Cada punto es un momento en que la placa lee el pulsador.

  - id: stopwatch
    type: blocks
    title: { en: The stopwatch, es: El cronómetro }
    body:
      en: '**millis** counts the milliseconds since the board started. Print it instead of the 0, and watch **Serial**.'
      es: '**millis** cuenta los milisegundos desde que arrancó la placa. Imprímelo en lugar del 0 y mira **Serie**.'
    starter:
      from: bare-uno
      blocks: |
        loop:
          print(0)
          wait(500)
    goal:
      - type: behavior
        title: { en: It prints the time since the start, es: Imprime el tiempo desde el inicio }
        expect:
          - { lastNumber: [1000, 2100], toMs: 2100 }
          - { lastNumber: [3000, 4100], toMs: 4100 }
      - type: code
        title: { en: It uses millis, es: Usa millis }
        uses: [millis]
    hints:
      - { en: Tap the 0 and choose **Block**., es: Toca el 0 y elige **Bloque**. }
      - en: Scroll to the end of the list, and pick **millis**.
        es: Baja hasta el final de la lista y elige **millis**.
    success:
      en: That clock never stops, even during a wait.
      es: Ese reloj nunca se para, ni siquiera durante una espera.
    solution:
      blocks: |
        loop:
          print(millis())
          wait(500)
    wrong:
      - blocks: |
          setup:
            set ms = millis()
          loop:
            print(ms)
            wait(500)
    accept:
      The task sets no pace: [swap print, wait 500 to 1000, wait 500 to 250]

  - id: elapsed
    type: info
    title: { en: Glance at the clock, es: Mira el reloj }
    body:
      en: |
        When you bake, you do not stare at the oven. You note the time, do other things, and glance at the clock.

        Store millis in a variable, **start**. From then on, **millis − start** is how long it has been.
      es: |
        Cuando horneas algo, no te quedas mirando el horno. Anotas la hora, haces otras cosas y miras el reloj de vez en cuando.

        Guarda millis en una variable, **inicio**. Desde ese momento, **millis − inicio** es el tiempo que ha pasado.
    figure:
      diagram: millis-timeline
      labels:
        start: { en: start, es: inicio }
        now: { en: millis (now), es: millis (ahora) }
        elapsed: { en: 2 seconds have passed, es: Han pasado 2 segundos }

  - id: how-long
    type: quiz
    title: { en: How long has it been?, es: ¿Cuánto ha pasado? }
    body:
      en: Time only the short wait. Order the blocks so that the program prints about 500.
      es: Cronometra solo la espera corta. Ordena los bloques para que el programa imprima cerca de 500.
    figure:
      circuit:
        blocks:
          en: |
            setup:
              wait(1000)
              set start = millis()
              wait(500)
              print(millis() - start)
          es: |
            setup:
              wait(1000)
              set inicio = millis()
              wait(500)
              print(millis() - inicio)
    ordering:
      start: [2, 4, 1, 3]
      goal:
        - type: behavior
          title: { en: It prints about 500, es: Imprime cerca de 500 }
          expect: [{ lastNumber: [495, 510], toMs: 2000 }]
      explanation:
        en: 'The time now, less the time that you noted, is how long it took: 500 ms, or half a second.'
        es: 'El tiempo de ahora menos el que anotaste es lo que ha tardado: 500 ms, o medio segundo.'

  - id: two-jobs
    type: blocks
    title: { en: Two jobs at once, es: Dos tareas a la vez }
    body:
      en: This should tick **once a second** while the LED follows the button. Instead, it ticks non-stop. Add the missing block.
      es: Esto debería hacer tic **una vez por segundo** mientras el LED sigue al pulsador. Pero hace tic sin parar. Añade el bloque que falta.
    starter:
      from: button-and-led
      blocks:
        en: |
          setup:
            set start = millis()
          loop:
            digitalWrite(9, not digitalReadPullup(2))
            if millis() - start > 1000:
              print("tick")
            wait(10)
        es: |
          setup:
            set inicio = millis()
          loop:
            digitalWrite(9, not digitalReadPullup(2))
            if millis() - inicio > 1000:
              print("tic")
            wait(10)
    goal:
      - type: behavior
        title: { en: It ticks once a second, es: Hace tic una vez por segundo }
        expect:
          - { lineCount: 4, fromMs: 500, toMs: 4500 }
          - { prints: [{ en: tick, es: tic }], toMs: 4500 }
      - type: behavior
        title: { en: The LED answers the button at once, es: El LED responde al pulsador al instante }
        inputs:
          - { atMs: 2300, part: pushButton, value: 1 }
          - { atMs: 2600, part: pushButton, value: 0 }
        roundMs: 3300
        expect:
          - { of: led, stays: off, fromMs: 200, toMs: 2300 }
          - { of: led, becomes: on, fromMs: 2300, toMs: 2500 }
          - { of: led, becomes: off, fromMs: 2600, toMs: 2800 }
    hints:
      - en: After the first second, the condition stays true forever. Each tick must start the timing again.
        es: Tras el primer segundo, la condición se cumple para siempre. Cada tic debe reiniciar la cuenta.
      - en: Inside the if, add **set start to**, and put **millis** in its slot.
        es: Dentro del si, añade **fijar inicio a** y pon **millis** en su hueco.
    success: { en: It keeps time and never misses a press., es: Lleva el tiempo y no se pierde ninguna pulsación. }
    solution:
      blocks:
        en: |
          setup:
            set start = millis()
          loop:
            digitalWrite(9, not digitalReadPullup(2))
            if millis() - start > 1000:
              print("tick")
              set start = millis()
            wait(10)
        es: |
          setup:
            set inicio = millis()
          loop:
            digitalWrite(9, not digitalReadPullup(2))
            if millis() - inicio > 1000:
              print("tic")
              set inicio = millis()
            wait(10)
    wrong:
      - blocks: |
          setup:
            set start = millis()
          loop:
            digitalWrite(9, not digitalReadPullup(2))
            if millis() - start > 1000:
              print("tick")
              wait(1000)
            wait(10)

  - id: smarter-stair-light
    type: blocks
    title: { en: A smarter light, es: Una luz más lista }
    body:
      en: A press lights the LED and notes the time. Fix the second **if** so that it goes off **3 seconds after the last press**.
      es: Al presionar, se enciende el LED y se anota el tiempo. Arregla el segundo **si** para que se apague **3 segundos tras la última pulsación**.
    starter:
      blocks:
        en: |
          loop:
            if not digitalReadPullup(2):
              digitalWrite(9, HIGH)
              set start = millis()
            if millis() > 3000:
              digitalWrite(9, LOW)
            wait(10)
        es: |
          loop:
            if not digitalReadPullup(2):
              digitalWrite(9, HIGH)
              set inicio = millis()
            if millis() > 3000:
              digitalWrite(9, LOW)
            wait(10)
    goal:
      - type: behavior
        title: { en: It goes off 3 s after a press, es: Se apaga 3 s después de presionar }
        inputs:
          - { atMs: 4000, part: pushButton, value: 1 }
          - { atMs: 4200, part: pushButton, value: 0 }
        expect:
          - { of: led, stays: on, fromMs: 4300, toMs: 6900 }
          - { of: led, becomes: off, fromMs: 6900, toMs: 7600 }
      - type: behavior
        title: { en: A second press gives 3 s more, es: Otra pulsación da 3 s más }
        inputs:
          - { atMs: 500, part: pushButton, value: 1 }
          - { atMs: 700, part: pushButton, value: 0 }
          - { atMs: 2500, part: pushButton, value: 1 }
          - { atMs: 2700, part: pushButton, value: 0 }
        expect:
          - { of: led, stays: on, fromMs: 800, toMs: 5400 }
          - { of: led, becomes: off, fromMs: 5400, toMs: 6100 }
    hints:
      - en: It asks how long the board has been on. It should ask how long it has been since **start**.
        es: Pregunta cuánto lleva encendida la placa. Debería preguntar cuánto ha pasado desde **inicio**.
      - en: Tap its **millis** and pick the **+** block. Make it read `millis − start > 3000`.
        es: Toca su **millis** y elige el bloque **+**. Haz que diga `millis − inicio > 3000`.
    success: { en: A plain wait could never do that!, es: ¡Una simple espera no podría hacer eso! }
    solution:
      blocks:
        en: |
          loop:
            if not digitalReadPullup(2):
              digitalWrite(9, HIGH)
              set start = millis()
            if millis() - start > 3000:
              digitalWrite(9, LOW)
            wait(10)
        es: |
          loop:
            if not digitalReadPullup(2):
              digitalWrite(9, HIGH)
              set inicio = millis()
            if millis() - inicio > 3000:
              digitalWrite(9, LOW)
            wait(10)
    wrong:
      - blocks: |
          loop:
            if not digitalReadPullup(2):
              digitalWrite(9, HIGH)
              wait(3000)
              digitalWrite(9, LOW)
            wait(10)

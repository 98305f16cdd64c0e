id: 4d9ad6e5-89d5-4599-882c-36f4a5b203ed
title: { en: Remember a number, es: Recuerda un número }
outcome:
  en: Now you can store a number in a variable, use it and change it.
  es: Ya sabes guardar un número en una variable, usarlo y cambiarlo.
steps:
  - id: a-named-box
    type: info
    title: { en: A box with a name, es: Una caja con nombre }
    body:
      en: |
        A **variable** is like a box with a name on it. It holds one value.

        **set** puts a value in, and throws the old one away. **change** adds to the value that is there.
      es: |
        Una **variable** es como una caja con nombre. Guarda un solo valor.

        **fijar** mete un valor y tira el anterior. **cambiar** suma algo al valor que ya hay.
    figure:
      diagram: variable-box
      labels:
        set: { en: set total to 3, es: fijar total a 3 }
        change: { en: change total by 1, es: cambiar total en 1 }

  - id: one-change
    type: blocks
    title: { en: One change, es: Un solo cambio }
    body:
      en: Both waits use the variable **pause**. Change one number so that the LED is on for **200 ms** and off for 200 ms.
      es: Las dos esperas usan la variable **pausa**. Cambia un solo número para que el LED pase **200 ms** encendido y 200 ms apagado.
    starter:
      from: led-on-pin-9
      blocks:
        en: |
          setup:
            set pause = 1000
          loop:
            digitalWrite(9, HIGH)
            wait(pause)
            digitalWrite(9, LOW)
            wait(pause)
        es: |
          setup:
            set pausa = 1000
          loop:
            digitalWrite(9, HIGH)
            wait(pausa)
            digitalWrite(9, LOW)
            wait(pausa)
    goal:
      - type: behavior
        title: { en: 'On for 200 ms, off for 200 ms', es: 200 ms encendido y 200 ms apagado }
        expect:
          - { of: led, blinksEveryMs: 400, onMs: 200, toMs: 2500 }
      - type: code
        title: { en: The program uses a variable, es: El programa usa una variable }
        uses: [variable]
    hints:
      - { en: Where does **pause** get its value?, es: ¿Dónde recibe su valor **pausa**? }
      - { en: 'In setup, tap 1000 and type 200.', es: 'En setup, toca 1000 y escribe 200.' }
    success: { en: 'One change, and both waits followed.', es: Un solo cambio sirvió para las dos esperas. }
    solution:
      blocks:
        en: |
          setup:
            set pause = 200
          loop:
            digitalWrite(9, HIGH)
            wait(pause)
            digitalWrite(9, LOW)
            wait(pause)
        es: |
          setup:
            set pausa = 200
          loop:
            digitalWrite(9, HIGH)
            wait(pausa)
            digitalWrite(9, LOW)
            wait(pausa)
    wrong:
      - blocks: |
          setup:
            set pause = 1000
          loop:
            digitalWrite(9, HIGH)
            wait(200)
            digitalWrite(9, LOW)
            wait(pause)

  - id: predict-the-value
    type: quiz
    title: { en: What is in the box?, es: ¿Qué hay en la caja? }
    body: { en: What does this program print?, es: ¿Qué imprime este programa? }
    figure:
      circuit:
        from: bare-uno
        blocks: |
          setup:
            set total = 5
            change total by 2
            print(total)
      showsProgram: true
    isPrediction: true
    options:
      - text: '7'
        isCorrect: true
        expect: [{ lastNumber: 7, toMs: 500 }]
        explanation: { en: 'It starts at 5, and **change** adds 2.', es: 'Empieza en 5, y **cambiar** le suma 2.' }
      - text: '2'
        explanation:
          en: '**set** would replace the 5 with 2. **change** adds to it.'
          es: '**fijar** pondría un 2 en lugar del 5. **cambiar** lo suma.'
      - text: { en: The word “total”, es: La palabra «total» }
        explanation:
          en: A variable block gives what is in the box, not the name on it.
          es: El bloque de una variable da lo que hay en la caja, no su nombre.

  - id: blocks-in-slots
    type: info
    title: { en: A block inside a block, es: Un bloque dentro de otro }
    body:
      en: |
        Each value in a block sits in a **slot**. A slot can hold a number, some text, or another block.

        To put a variable there, tap the slot, choose **Block**, and pick the variable.
      es: |
        Cada valor de un bloque está en un **hueco**. En un hueco cabe un número, un texto u otro bloque.

        Para poner ahí una variable, toca el hueco, elige **Bloque** y luego la variable.
    figure:
      caption:
        en: The first prints the word “total”. The second prints 5.
        es: El primero imprime la palabra «total». El segundo imprime 5.
      blocks: |
        setup:
          set total = 5
          print("total")
          print(total)

  - id: count-the-blinks
    type: blocks
    title: { en: Count the blinks, es: Cuenta parpadeos }
    body:
      en: After each blink, **change** total by 1 and print it. The monitor should show 1, 2, 3…
      es: Tras cada parpadeo, usa **cambiar** para sumar 1 a total, e imprímelo. El monitor debe mostrar 1, 2, 3…
    starter:
      blocks: |
        setup:
          set total = 0
        loop:
          digitalWrite(9, HIGH)
          wait(200)
          digitalWrite(9, LOW)
          wait(200)
    goal:
      - type: behavior
        title: { en: 'It prints 1, 2, 3 and keeps counting', es: 'Imprime 1, 2, 3 y sigue contando' }
        expect:
          - { printsNumbers: [1, 2, 3, 4, 5, 6, 7, 8], toMs: 9000 }
      - type: code
        title: { en: A variable keeps the count, es: Una variable lleva la cuenta }
        uses: [variable]
      - type: behavior
        title: { en: The LED still blinks, es: El LED sigue parpadeando }
        expect:
          - { of: led, blinksEveryMs: [100, 1200], toMs: 9000 }
    hints:
      - en: '**change** is in **Variables**. Add it at the end of the loop.'
        es: '**cambiar** está en **Variables**. Añádelo al final del loop.'
      - en: Add **Serial print** below it. Tap its slot, choose **Block**, then **total**.
        es: Añade **imprimir** debajo. Toca su hueco, elige **Bloque** y luego **total**.
    success: { en: Your board can count!, es: ¡Tu placa sabe contar! }
    solution:
      blocks: |
        setup:
          set total = 0
        loop:
          digitalWrite(9, HIGH)
          wait(200)
          digitalWrite(9, LOW)
          wait(200)
          change total by 1
          print(total)
    right:
      - blocks: |
          setup:
            set total = 1
          loop:
            digitalWrite(9, HIGH)
            wait(300)
            digitalWrite(9, LOW)
            wait(300)
            print(join("Blinks: ", total))
            set total = total + 1
    wrong:
      - blocks: |
          loop:
            change total by 1
            print("total")
            wait(400)
    accept:
      The task sets no pace: [wait 200 to 400, wait 200 to 100, wait 200 to 400 (2), wait 200 to 100 (2)]

  - id: stuck-counter
    type: blocks
    title: { en: The stuck score, es: Marcador atascado }
    body:
      en: This score should go 10, 20, 30… but it always says 10. Move one block to fix it.
      es: Este marcador debería decir 10, 20, 30… pero siempre dice 10. Mueve un bloque para arreglarlo.
    starter:
      from: bare-uno
      blocks: |
        setup:
        loop:
          set total = 0
          change total by 10
          print(total)
          wait(500)
    goal:
      - type: behavior
        title: { en: 'It prints 10, 20, 30 and keeps going', es: 'Imprime 10, 20, 30 y sigue' }
        expect:
          - { printsNumbers: [10, 20, 30, 40, 50, 60], toMs: 7000 }
    hints:
      - en: What happens to **total** each time the loop starts again?
        es: ¿Qué le pasa a **total** cada vez que el loop vuelve a empezar?
      - en: '**set total to 0** should run only once. Hold it and drag it into setup.'
        es: '**fijar total a 0** debe ejecutarse una sola vez. Mantenlo pulsado y arrástralo a setup.'
    success: { en: Starting values belong in setup., es: Los valores iniciales van en setup. }
    solution:
      blocks: |
        setup:
          set total = 0
        loop:
          change total by 10
          print(total)
          wait(500)
    wrong:
      - blocks: |
          loop:
            change total by 10
            print(total)
            set total = 0
            wait(500)
    accept:
      The task sets no pace: [swap print, wait 500 to 1000, wait 500 to 250]

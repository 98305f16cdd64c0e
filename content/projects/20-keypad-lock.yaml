id: 5ac03b96-b996-4b1e-8f73-c52f1acc74d8
lessonId: 3138327a-0bc5-44a1-8fa8-7531782b6c9b
title: { en: Keypad lock, es: Cerradura con clave }
summary: { en: A door that opens only for your secret code., es: Una puerta que solo se abre con tu clave secreta. }
outcome:
  en: You built a lock that remembers keys and checks a code.
  es: Construiste una cerradura que recuerda teclas y comprueba una clave.
level: 4
cover: keypad-lock
teaches: [open-circuit/keypad, pin-not-connected/keypad, library-mismatch/keypadSwapped]
steps:
  - id: try-it
    type: info
    title: { en: 'Psst, the code is 426', es: 'Psst, la clave es 426' }
    body:
      en: Type **4 2 6** to unlock the door. **A** locks it, and lets you try again.
      es: Teclea **4 2 6** para abrir la puerta. La **A** la cierra y te deja probar otra vez.
    figure:
      circuit:
        from: keypad-lock
        blocks:
          en: |
            setup:
              servoWrite(11, 0)
            loop:
              if keypadPressed(keypad):
                set code = join(code, keypadKey(keypad))
              if code == "426":
                servoWrite(11, 90)
              if keypadKey(keypad) == "A":
                set code = ""
                servoWrite(11, 0)
              wait(20)
          es: |
            setup:
              servoWrite(11, 0)
            loop:
              if keypadPressed(keypad):
                set clave = join(clave, keypadKey(keypad))
              if clave == "426":
                servoWrite(11, 90)
              if keypadKey(keypad) == "A":
                set clave = ""
                servoWrite(11, 0)
              wait(20)

  - id: rows-and-columns
    type: quiz
    title: { en: '16 keys, 8 wires', es: '16 teclas, 8 cables' }
    body:
      en: Each key joins its **row** wire to its **column** wire. The board finds **R2** joined to **C3**. Tap the key that is down.
      es: Cada tecla une el cable de su **fila** con el de su **columna**. La placa ve que **R2** está unido a **C3**. Toca la tecla pulsada.
    figure: { diagram: keypad-grid }
    options:
      - point: [150, 62]
        text: '2'
        explanation:
          en: Key 2 joins R1 to C2. Start at R2, and slide your finger along its wire.
          es: La tecla 2 une R1 con C2. Empieza en R2 y sigue su cable con el dedo.
      - point: [92, 114]
        text: '4'
        explanation:
          en: That is the right row, but its column is C1.
          es: Esa es la fila correcta, pero su columna es C1.
      - point: [208, 114]
        text: '6'
        isCorrect: true
        explanation:
          en: Only key 6 sits where R2 crosses C3. The board checks every crossing, many times a second.
          es: Solo la tecla 6 está donde R2 cruza C3. La placa revisa todos los cruces muchas veces por segundo.
      - point: [150, 166]
        text: '8'
        explanation:
          en: 'Key 8 joins R3 to C2: the other way round.'
          es: 'La tecla 8 une R3 con C2: justo al revés.'

  - id: wire-the-columns
    type: build
    title: { en: Wire the columns, es: Conecta las columnas }
    body:
      en: 'The four rows are wired. Now wire the columns: **C1** to **pin 5**, **C2** to **4**, **C3** to **3** and **C4** to **2**.'
      es: 'Las cuatro filas ya están. Conecta ahora las columnas: **C1** al **pin 5**, **C2** al **4**, **C3** al **3** y **C4** al **2**.'
    starter:
      from: keypad-lock
      remove: ['keypad:c1 uno:5', 'keypad:c2 uno:4', 'keypad:c3 uno:3', 'keypad:c4 uno:2']
      blocks:
        en: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set code = keypadKey(keypad)
              print(code)
            wait(20)
        es: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set clave = keypadKey(keypad)
              print(clave)
            wait(20)
    goal:
      - type: behavior
        title: { en: 'Keys 1, 5, 9 and D are printed', es: 'Se imprimen las teclas 1, 5, 9 y D' }
        inputs:
          - { atMs: 300, part: keypad, value: '1' }
          - { atMs: 550, part: keypad, value: '' }
          - { atMs: 800, part: keypad, value: '5' }
          - { atMs: 1050, part: keypad, value: '' }
          - { atMs: 1300, part: keypad, value: '9' }
          - { atMs: 1550, part: keypad, value: '' }
          - { atMs: 1800, part: keypad, value: D }
          - { atMs: 2050, part: keypad, value: '' }
        expect:
          - { prints: ['1', '5', '9', D], toMs: 2500 }
          - { of: servo, stays: 0, fromMs: 200, toMs: 2500 }
    hints:
      - en: The columns are the keypad’s four free pins. Tap the keypad to list them.
        es: Las columnas son los cuatro pines libres del teclado. Toca el teclado para verlos.
      - en: Carry on from left to right, so that no wires cross.
        es: Sigue de izquierda a derecha, sin que se crucen los cables.
    success: { en: All 16 keys work., es: Funcionan las 16 teclas. }
    solution: { wires: ['keypad:c1 uno:5', 'keypad:c2 uno:4', 'keypad:c3 uno:3', 'keypad:c4 uno:2'] }
    wrong:
      - { remove: ['keypad:c4 uno:2'] }

  - id: collect-the-keys
    type: blocks
    title: { en: Remember the keys, es: Recuerda las teclas }
    body:
      en: 'The variable **code** forgets each key when the next one comes. Set it to a **join** of itself and the last key, so that it grows: 7, 71, 715.'
      es: 'La variable **clave** olvida cada tecla al llegar otra. Fíjala con **unir**: ella misma y la última tecla. Así crece: 7, 71, 715.'
    goal:
      - type: behavior
        title: { en: 'It prints 7, 71, then 715', es: 'Imprime 7, 71 y luego 715' }
        inputs:
          - { atMs: 300, part: keypad, value: '7' }
          - { atMs: 550, part: keypad, value: '' }
          - { atMs: 800, part: keypad, value: '1' }
          - { atMs: 1050, part: keypad, value: '' }
          - { atMs: 1300, part: keypad, value: '5' }
          - { atMs: 1550, part: keypad, value: '' }
        expect:
          - { printsNumbers: [7, 71, 715], toMs: 2000 }
          - { of: servo, stays: 0, fromMs: 200, toMs: 2000 }
      - type: behavior
        title: { en: It works for any keys, es: Funciona con cualquier tecla }
        inputs:
          - { atMs: 300, part: keypad, value: '3' }
          - { atMs: 550, part: keypad, value: '' }
          - { atMs: 800, part: keypad, value: '0' }
          - { atMs: 1050, part: keypad, value: '' }
          - { atMs: 1300, part: keypad, value: B }
          - { atMs: 1550, part: keypad, value: '' }
        expect: [{ prints: [30B], toMs: 2000 }]
    hints:
      - en: In the set block, tap **last key of**. Far down the list is **join**, which sticks two texts together.
        es: En el bloque fijar, toca **última tecla de**. Casi al final de la lista está **unir**, que pega dos textos.
      - en: Tap the first value of join. Under **Block**, choose **code**.
        es: Toca el primer valor de unir. En **Bloque**, elige **clave**.
    success: { en: It remembers every key., es: Recuerda todas las teclas. }
    solution:
      blocks:
        en: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set code = join(code, keypadKey(keypad))
              print(code)
            wait(20)
        es: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set clave = join(clave, keypadKey(keypad))
              print(clave)
            wait(20)
    wrong:
      - blocks: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set code = join(keypadKey(keypad), code)
              print(code)
            wait(20)

  - id: check-the-code
    type: blocks
    title: { en: Open sesame, es: 'Ábrete, sésamo' }
    body:
      en: The servo on **pin 11** is the bolt. When **code** equals **426**, turn it to **90°**.
      es: El servo del **pin 11** es el cerrojo. Cuando **clave** sea igual a **426**, gíralo a **90°**.
    goal:
      - type: behavior
        title: { en: 4 2 6 opens the door, es: 4 2 6 abre la puerta }
        inputs:
          - { atMs: 300, part: keypad, value: '4' }
          - { atMs: 550, part: keypad, value: '' }
          - { atMs: 800, part: keypad, value: '2' }
          - { atMs: 1050, part: keypad, value: '' }
          - { atMs: 1300, part: keypad, value: '6' }
          - { atMs: 1550, part: keypad, value: '' }
        expect:
          - { of: servo, stays: 0, fromMs: 200, toMs: 1300 }
          - { of: servo, stays: 90, fromMs: 1800, toMs: 2500 }
      - type: behavior
        title: { en: A wrong code does not, es: Una clave equivocada no la abre }
        inputs:
          - { atMs: 300, part: keypad, value: '6' }
          - { atMs: 550, part: keypad, value: '' }
          - { atMs: 800, part: keypad, value: '2' }
          - { atMs: 1050, part: keypad, value: '' }
          - { atMs: 1300, part: keypad, value: '4' }
          - { atMs: 1550, part: keypad, value: '' }
        expect: [{ of: servo, stays: 0, fromMs: 200, toMs: 2500 }]
    hints:
      - en: Add an **if** above the wait. Make its condition `code = 426`.
        es: Añade un **si** encima de la espera. Haz que su condición sea `clave = 426`.
      - en: Put **Servo write** inside it, with pin 11 and 90°.
        es: Pon dentro **girar servo**, con el pin 11 y 90°.
    success: { en: Click! You are in., es: ¡Clic! Ya estás dentro. }
    solution:
      blocks:
        en: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set code = join(code, keypadKey(keypad))
              print(code)
            if code == "426":
              servoWrite(11, 90)
            wait(20)
        es: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set clave = join(clave, keypadKey(keypad))
              print(clave)
            if clave == "426":
              servoWrite(11, 90)
            wait(20)
    right:
      - blocks: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set code = join(code, keypadKey(keypad))
              print(code)
              if code == 426:
                servoWrite(11, 90)
            wait(20)
    wrong:
      - blocks: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set code = join(code, keypadKey(keypad))
              print(code)
            if code > 425:
              servoWrite(11, 90)
            wait(20)
    accept:
      The task asks for no printing: [swap set, delete print]

  - id: slip-of-the-finger
    type: quiz
    title: { en: 'Oops, wrong key', es: 'Uy, otra tecla' }
    body:
      en: You press **1** by mistake. Then you type **4 2 6**. Does the door open?
      es: Pulsas el **1** sin querer. Luego tecleas **4 2 6**. ¿Se abre la puerta?
    isPrediction: true
    figure:
      circuit: {}
      caption: { en: 'Type 1 4 2 6, and read what it prints.', es: Teclea 1 4 2 6 y lee lo que imprime. }
    inputs:
      - { atMs: 300, part: keypad, value: '1' }
      - { atMs: 550, part: keypad, value: '' }
      - { atMs: 800, part: keypad, value: '4' }
      - { atMs: 1050, part: keypad, value: '' }
      - { atMs: 1300, part: keypad, value: '2' }
      - { atMs: 1550, part: keypad, value: '' }
      - { atMs: 1800, part: keypad, value: '6' }
      - { atMs: 2050, part: keypad, value: '' }
    options:
      - text: { en: 'Yes, it opens', es: 'Sí, se abre' }
        explanation: { en: 'The 1 is still there, at the front of code.', es: 'El 1 sigue ahí, al principio de clave.' }
      - text: { en: 'No, it stays locked', es: 'No, sigue cerrada' }
        isCorrect: true
        expect:
          - { of: servo, stays: 0, fromMs: 200, toMs: 3000 }
          - { lastNumber: 1426, toMs: 3000 }
        explanation:
          en: Code is now 1426, and it only gets longer. You are locked out! The lock needs a way to start again.
          es: Ahora clave es 1426, y solo puede crecer. ¡Te quedaste fuera! Hace falta una forma de volver a empezar.

  - id: clear-and-lock
    type: blocks
    title: { en: A for again, es: A de anular }
    body:
      en: When the **last key** is a capital **A**, set **code** to an empty text, and turn the servo back to **0°**.
      es: Cuando la **última tecla** sea una **A** mayúscula, fija **clave** a un texto vacío y devuelve el servo a **0°**.
    goal:
      - type: behavior
        title: { en: Key A lets you try again, es: La A te deja probar otra vez }
        inputs:
          - { atMs: 300, part: keypad, value: '9' }
          - { atMs: 550, part: keypad, value: '' }
          - { atMs: 800, part: keypad, value: A }
          - { atMs: 1050, part: keypad, value: '' }
          - { atMs: 1300, part: keypad, value: '4' }
          - { atMs: 1550, part: keypad, value: '' }
          - { atMs: 1800, part: keypad, value: '2' }
          - { atMs: 2050, part: keypad, value: '' }
          - { atMs: 2300, part: keypad, value: '6' }
          - { atMs: 2550, part: keypad, value: '' }
        expect:
          - { of: servo, stays: 0, fromMs: 200, toMs: 2300 }
          - { of: servo, stays: 90, fromMs: 2800, toMs: 3500 }
      - type: behavior
        title: { en: Key A locks the door, es: La A cierra la puerta }
        inputs:
          - { atMs: 300, part: keypad, value: '4' }
          - { atMs: 550, part: keypad, value: '' }
          - { atMs: 800, part: keypad, value: '2' }
          - { atMs: 1050, part: keypad, value: '' }
          - { atMs: 1300, part: keypad, value: '6' }
          - { atMs: 1550, part: keypad, value: '' }
          - { atMs: 2500, part: keypad, value: A }
          - { atMs: 2750, part: keypad, value: '' }
        expect:
          - { of: servo, stays: 90, fromMs: 1800, toMs: 2500 }
          - { of: servo, stays: 0, fromMs: 3000, toMs: 4000 }
    hints:
      - en: Add another **if**. Compare **last key of keypad** with the text `A`, a capital.
        es: Añade otro **si**. Compara **última tecla de teclado** con el texto `A`, en mayúscula.
      - en: Inside go **Servo write** and **set code**. Tap the value of set, choose **Text**, and delete what is there.
        es: Dentro van **girar servo** y **fijar clave**. Toca el valor de fijar, elige **Texto** y borra lo que haya.
    success: { en: Your room is top secret., es: Tu cuarto es alto secreto. }
    solution:
      blocks:
        en: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set code = join(code, keypadKey(keypad))
              print(code)
            if code == "426":
              servoWrite(11, 90)
            if keypadKey(keypad) == "A":
              set code = ""
              servoWrite(11, 0)
            wait(20)
        es: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set clave = join(clave, keypadKey(keypad))
              print(clave)
            if clave == "426":
              servoWrite(11, 90)
            if keypadKey(keypad) == "A":
              set clave = ""
              servoWrite(11, 0)
            wait(20)
    right:
      - blocks: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set code = join(code, keypadKey(keypad))
              if code == 426:
                servoWrite(11, 90)
              if keypadKey(keypad) == "A":
                servoWrite(11, 0)
                set code = ""
            wait(20)
    wrong:
      - blocks: |
          setup:
            servoWrite(11, 0)
          loop:
            if keypadPressed(keypad):
              set code = join(code, keypadKey(keypad))
              print(code)
            if code == "426":
              servoWrite(11, 90)
            if keypadKey(keypad) == "A":
              set code = "A"
              servoWrite(11, 0)
            wait(20)
    accept:
      The task asks for no printing: [swap set, delete print]
      The bolt is still shut at 1°: [servoWrite 0 to 1, servoWrite 0 to 1 (2)]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Choose your own code. Each extra digit makes it ten times harder to guess.
        - With the keys facing you, the keypad’s pins are R1 to R4, then C1 to C4. If the keys come out wrong, the wires are in reverse order.
        - Lock a cardboard box, never a real door. If the power fails, the bolt stays where it is.
      es: |
        - Elige tu propia clave. Cada cifra de más la hace diez veces más difícil de adivinar.
        - Con las teclas hacia ti, los pines son R1 a R4 y luego C1 a C4. Si salen otras teclas, los cables van en orden inverso.
        - Úsala en una caja de cartón, nunca en una puerta de verdad. Si se va la corriente, el cerrojo se queda como está.
    figure: { partsList: {} }

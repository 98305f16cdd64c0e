id: 06cd5b0a-390f-4bf9-b4b1-21bed7079b70
lessonId: 5e07cebe-a5cc-4c62-b058-3303f3636640
title: { en: Piano, es: Piano }
summary: { en: 'Three keys, three notes and your first song.', es: 'Tres teclas, tres notas y tu primera canción.' }
outcome: { en: You built a piano that you can really play., es: Construiste un piano que se puede tocar de verdad. }
level: 2
cover: piano
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        Each button is a key with its own note. Turn your sound on and hold one.

        Number them 1, 2, 3 from the left, and try **3 2 1 2 3 3 3**.
      es: |
        Cada pulsador es una tecla con su propia nota. Sube el volumen y presiona uno.

        Numéralos 1, 2, 3 desde la izquierda y prueba **3 2 1 2 3 3 3**.
    figure:
      circuit:
        from: piano
        blocks: &try-it |
          loop:
            if not digitalReadPullup(11):
              tone(13, 262)
            else if not digitalReadPullup(7):
              tone(13, 294)
            else if not digitalReadPullup(2):
              tone(13, 330)
            else:
              noTone(13)
            wait(20)

  - id: third-key
    type: build
    title: { en: The third key, es: La tercera tecla }
    body:
      en: Two keys are wired. Wire the last one between **pin 2** and the bottom **−** rail.
      es: Ya hay dos teclas conectadas. Conecta la última entre el **pin 2** y el riel **−** de abajo.
    starter:
      from: piano
      remove: ['uno:2 board:j25', 'board:j23 board:bn19']
      blocks: |
        loop:
          if not digitalReadPullup(2):
            tone(13, 330)
          else:
            noTone(13)
          wait(20)
    goal:
      - type: behavior
        title: { en: The key on pin 2 sounds only when pressed, es: La tecla del pin 2 solo suena al presionarla }
        inputs:
          - { atMs: 0, part: pushButton@2, value: 1 }
          - { atMs: 2000, part: pushButton@2, value: 0 }
        expect:
          - { of: buzzer, stays: on, fromMs: 1200, toMs: 2000 }
          - { of: buzzer, stays: off, fromMs: 3200, toMs: 4000 }
    hints:
      - { en: Its two sides are in strips 23 and 25., es: Sus dos lados están en las tiras 23 y 25. }
      - { en: 'Wire j25 to pin 2, and j23 to the − rail.', es: 'Une j25 al pin 2, y j23 al riel −.' }
    success: { en: The keyboard is complete., es: El teclado está completo. }
    solution: { wires: ['uno:2 board:j25', 'board:j23 board:bn19'] }
    wrong:
      - { remove: ['board:j23 board:bn19'] }

  - id: scanning
    type: info
    title: { en: How a keyboard listens, es: Cómo escucha un teclado }
    body:
      en: |
        The loop asks each key in turn, “are you pressed?”, about fifty times a second. This is called **scanning**.

        When it finds one, it plays that key’s pitch. Your keys are C, D and E.
      es: |
        El loop pregunta a cada tecla, una por una, «¿estás presionada?», unas cincuenta veces por segundo. Esto se llama **barrido**.

        Cuando encuentra una, toca su nota. Tus teclas son Do, Re y Mi.
    figure:
      diagram: note-keys
      labels:
        c: { en: C, es: Do }
        d: { en: D, es: Re }
        e: { en: E, es: Mi }
        f: { en: F, es: Fa }
        g: { en: G, es: Sol }
        a: { en: A, es: La }
        b: { en: B, es: Si }

  - id: stuck-note
    type: blocks
    title: { en: The stuck note, es: La nota atascada }
    body:
      en: The first two keys play, but their notes never end. Make the buzzer **silent** when no key is pressed.
      es: Las dos primeras teclas suenan, pero sus notas no terminan. Haz que el zumbador **calle** si no hay ninguna presionada.
    starter:
      blocks: |
        loop:
          if not digitalReadPullup(11):
            tone(13, 262)
          else if not digitalReadPullup(7):
            tone(13, 294)
          wait(20)
    goal:
      - type: behavior
        title: { en: C stops when you let go, es: Do se calla al soltar }
        inputs:
          - { atMs: 0, part: pushButton@11, value: 1 }
          - { atMs: 2000, part: pushButton@11, value: 0 }
        expect:
          - { of: buzzer, stays: 262, fromMs: 1200, toMs: 2000 }
          - { of: buzzer, stays: off, fromMs: 3200, toMs: 4000 }
      - type: behavior
        title: { en: D stops when you let go, es: Re se calla al soltar }
        inputs:
          - { atMs: 0, part: pushButton@7, value: 1 }
          - { atMs: 2000, part: pushButton@7, value: 0 }
        expect:
          - { of: buzzer, stays: 294, fromMs: 1200, toMs: 2000 }
          - { of: buzzer, stays: off, fromMs: 3200, toMs: 4000 }
    hints:
      - { en: You need a path for “none of these”., es: Necesitas un camino para «ninguna de estas». }
      - en: Select the if and add **else**. Put **stop tone 13** inside.
        es: Selecciona el si y añade **si no**. Pon dentro **parar tono 13**.
    success: { en: Silence is part of the music., es: El silencio también es música. }
    solution:
      blocks: |
        loop:
          if not digitalReadPullup(11):
            tone(13, 262)
          else if not digitalReadPullup(7):
            tone(13, 294)
          else:
            noTone(13)
          wait(20)
    wrong:
      - blocks: |
          loop:
            if not digitalReadPullup(11):
              tone(13, 262)
            wait(20)
            noTone(13)
            wait(20)

  - id: third-note
    type: blocks
    title: { en: Add the note E, es: Añade la nota Mi }
    body:
      en: Make the key on **pin 2** play **330 Hz** while you hold it. Keep the other keys working.
      es: Haz que la tecla del **pin 2** toque **330 Hz** mientras la presionas. Las otras deben seguir funcionando.
    goal:
      - type: behavior
        title: { en: The third key plays E, es: La tercera tecla toca Mi }
        inputs:
          - { atMs: 0, part: pushButton@2, value: 1 }
          - { atMs: 2000, part: pushButton@2, value: 0 }
        expect:
          - { of: buzzer, stays: 330, fromMs: 1200, toMs: 2000 }
          - { of: buzzer, stays: off, fromMs: 3200, toMs: 4000 }
      - type: behavior
        title: { en: The first key still plays C, es: La primera sigue tocando Do }
        inputs:
          - { atMs: 0, part: pushButton@11, value: 1 }
          - { atMs: 2000, part: pushButton@11, value: 0 }
        expect:
          - { of: buzzer, stays: 262, fromMs: 1200, toMs: 2000 }
          - { of: buzzer, stays: off, fromMs: 3200, toMs: 4000 }
      - type: behavior
        title: { en: The second key still plays D, es: La segunda sigue tocando Re }
        inputs:
          - { atMs: 0, part: pushButton@7, value: 1 }
          - { atMs: 2000, part: pushButton@7, value: 0 }
        expect:
          - { of: buzzer, stays: 294, fromMs: 1200, toMs: 2000 }
          - { of: buzzer, stays: off, fromMs: 3200, toMs: 4000 }
    hints:
      - { en: 'Add one more **else if**, like the one for pin 7.', es: 'Añade otro **si no, si**, como el del pin 7.' }
      - en: Its condition is **read with pull-up 2** inside a **not**. That path plays **tone 13 330**.
        es: Su condición es **leer con pull-up 2** dentro de un bloque **no**. En ese camino va **tono 13 330**.
    success: { en: Time to give a concert!, es: ¡Hora de dar un concierto! }
    solution:
      blocks: *try-it
    wrong:
      - blocks: |
          loop:
            if not digitalReadPullup(11):
              tone(13, 262)
            else if not digitalReadPullup(7):
              tone(13, 294)
            else if not digitalReadPullup(2):
              tone(13, 294)
            else:
              noTone(13)
            wait(20)

  - id: two-keys
    type: quiz
    title: { en: Two keys at once, es: Dos teclas a la vez }
    body:
      en: You hold C (pin 11) and E (pin 2) together. Tap the tone block that you hear.
      es: Mantienes Do (pin 11) y Mi (pin 2) a la vez. Toca el bloque de tono que se oye.
    figure: { circuit: {}, isLive: false }
    options:
      - line: '262'
        isCorrect: true
        explanation:
          en: The first true condition wins, and the rest are skipped.
          es: Gana la primera condición que se cumple, y las demás se saltan.
      - line: '330'
        explanation:
          en: E is pressed, but the program always asks about C first, and only one path of an if runs.
          es: Mi está pulsada, pero el programa siempre pregunta antes por Do, y solo se ejecuta un camino.
      - explanation:
          en: Read from the top, find the first key that is pressed, and tap the **tone** block under it.
          es: Lee desde arriba, busca la primera tecla pulsada y toca el bloque **tono** que tiene debajo.

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Get a **passive** buzzer. An active one has only one note.
        - Push each button in across the middle gap. If a note never stops, turn that button a quarter turn.
        - Unless your buzzer is the piezo kind, put a 220 Ω resistor between it and its pin.
      es: |
        - Consigue un zumbador **pasivo**. Uno activo solo tiene una nota.
        - Coloca cada pulsador sobre el canal central. Si una nota no se calla, gira ese pulsador un cuarto de vuelta.
        - Si tu zumbador no es piezoeléctrico, pon una resistencia de 220 Ω entre él y su pin.
    figure: { partsList: {} }

id: 02532efc-e82c-4e16-9703-11667687c070
title: { en: Make some noise, es: Haz ruido }
outcome: { en: Now you can play notes and tunes on a buzzer., es: Ya sabes tocar notas y melodías con un zumbador. }
teaches: [part-reversed/buzzer]
steps:
  - id: vibration
    type: info
    title: { en: Sound is shaking, es: El sonido es vibración }
    body:
      en: |
        Inside a **buzzer** is a thin disc. Switch it on and off quickly, and it shakes the air.

        The shakes in one second are counted in **hertz** (Hz). More hertz make a higher note.
      es: |
        Dentro de un **zumbador** hay un disco muy fino. Si lo enciendes y apagas deprisa, hace vibrar el aire.

        Las vibraciones por segundo se miden en **hercios** (Hz). Más hercios dan una nota más aguda.
    figure:
      diagram: sound-waves
      labels:
        low: { en: 'Slow: a low note', es: 'Lento: nota grave' }
        high: { en: 'Fast: a high note', es: 'Rápido: nota aguda' }

  - id: wire-the-buzzer
    type: build
    title: { en: Wire the buzzer, es: Conecta el zumbador }
    body:
      en: Wire the buzzer’s **+** leg to **pin 8** and its **−** leg to **GND**. Turn your sound on and press **Run**.
      es: Une la pata **+** del zumbador al **pin 8** y la pata **−** a **GND**. Sube el volumen y pulsa **Ejecutar**.
    starter:
      from: buzzer-on-pin-8
      remove: ['uno:8 buzzer:positive', 'buzzer:negative uno:GND1']
      blocks: |
        setup:
          tone(8, 440)
          wait(500)
          noTone(8)
    goal:
      - type: connection
        title: { en: The + leg goes to pin 8, es: La pata + va al pin 8 }
        from: buzzer:positive
        to: uno:8
      - type: behavior
        title: { en: The buzzer beeps, es: El zumbador pita }
        expect:
          - { of: buzzer, becomes: on, toMs: 2000 }
    hints:
      - en: Like an LED, it needs a way in and a way back. It needs no resistor here.
        es: Igual que un LED, necesita ida y vuelta. Aquí no le hace falta resistencia.
      - { en: The + leg is the one on the left., es: La pata + es la de la izquierda. }
    success: { en: Beep!, es: ¡Bip! }
    solution: { wires: ['uno:8 buzzer:positive', 'buzzer:negative uno:GND1'] }
    wrong:
      - { remove: ['buzzer:negative uno:GND1'] }

  - id: how-long
    type: quiz
    title: { en: How long is the note?, es: ¿Cuánto dura la nota? }
    body:
      en: The tone block starts a note. How long does this one sound?
      es: El bloque tono empieza una nota. ¿Cuánto tiempo suena esta?
    figure:
      circuit:
        blocks: |
          setup:
            tone(8, 440)
            wait(500)
      showsProgram: true
    isPrediction: true
    options:
      - text: { en: Half a second, es: Medio segundo }
        explanation:
          en: The wait pauses the program, but it does not end the note.
          es: La espera pausa el programa, pero no termina la nota.
      - text: { en: It never stops, es: No para nunca }
        isCorrect: true
        expect: [{ of: buzzer, stays: on, fromMs: 100, toMs: 5000 }]
        explanation:
          en: A note plays until a new **tone** replaces it, or **stop tone** ends it.
          es: Una nota suena hasta que otro **tono** la cambia o **parar tono** la termina.
      - text: 440 ms
        explanation:
          en: 440 is how high the note is, not how long.
          es: 440 dice lo aguda que es la nota, no cuánto dura.

  - id: siren
    type: blocks
    title: { en: Fix the siren, es: Arregla la sirena }
    body:
      en: You should hear **600 Hz** and **900 Hz** in turn, for **400 ms** each. One note is missing. Why?
      es: Deberías oír **600 Hz** y **900 Hz** por turnos, **400 ms** cada uno. Falta una nota. ¿Por qué?
    starter:
      blocks: |
        loop:
          tone(8, 600)
          wait(400)
          tone(8, 900)
    goal:
      - type: behavior
        title: { en: The two notes take turns, es: Las dos notas se turnan }
        expect:
          - of: buzzer
            sequence: [{ is: 600, forMs: 400 }, { is: 900, forMs: 400 }, { is: 600, forMs: 400 }, { is: 900 }]
            toMs: 4000
    hints:
      - en: How long does the second note get before the loop starts again?
        es: ¿Cuánto tiempo tiene la segunda nota antes de que el loop vuelva a empezar?
      - { en: Add **wait 400** after the second tone., es: Añade **esperar 400** después del segundo tono. }
    success: { en: 'Nee-naw, nee-naw!', es: '¡Nino, nino!' }
    solution:
      blocks: |
        loop:
          tone(8, 600)
          wait(400)
          tone(8, 900)
          wait(400)
    wrong:
      - blocks: |
          loop:
            tone(8, 600)
            wait(800)
            tone(8, 900)

  - id: notes
    type: info
    title: { en: Every note has a number, es: Cada nota tiene su número }
    body:
      en: |
        Each piano key has its own pitch in hertz. To play a tune, give every note a **tone** and a **wait**.

        Finish with **stop tone**.
      es: |
        Cada tecla del piano tiene su tono en hercios. Para tocar una melodía, dale a cada nota un bloque **tono** y un **esperar**.

        Termina con **parar tono**.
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
      caption:
        en: Double a number to get the same note, but higher.
        es: Duplica un número y tendrás la misma nota, pero más aguda.

  - id: victory-tune
    type: blocks
    title: { en: A victory tune, es: Melodía de victoria }
    body:
      en: Play **262**, **330** and **392** Hz, for **300 ms** each. Then go silent.
      es: Toca **262**, **330** y **392** Hz, **300 ms** cada nota. Después, silencio.
    starter:
      blocks: |
        setup:
          tone(8, 262)
          wait(300)
    goal:
      - type: behavior
        title: { en: It plays the three notes in order, es: Toca las tres notas en orden }
        expect:
          - of: buzzer
            sequence: [{ is: 262, forMs: 300 }, { is: 330, forMs: 300 }, { is: 392, forMs: 300 }]
            toMs: 3000
      - type: behavior
        title: { en: Then it is silent, es: Después queda en silencio }
        expect:
          - { of: buzzer, stays: off, fromMs: 3000, toMs: 4500 }
    hints:
      - en: Add a **tone** and a **wait** for each new note.
        es: Añade un **tono** y un **esperar** por cada nota nueva.
      - en: After the last wait, add **stop tone** on pin 8.
        es: Tras la última espera, añade **parar tono** en el pin 8.
    success: { en: Ta-da-daa!, es: ¡Ta-ta-chán! }
    solution:
      blocks: |
        setup:
          tone(8, 262)
          wait(300)
          tone(8, 330)
          wait(300)
          tone(8, 392)
          wait(300)
          noTone(8)
    wrong:
      - blocks: |
          setup:
            tone(8, 262)
            tone(8, 330)
            tone(8, 392)
            wait(900)
            noTone(8)

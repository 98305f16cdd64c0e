id: 3bbf7e6d-75bb-4af3-a9c5-0f8374125f74
lessonId: a665c113-08d9-461d-a13d-6b9c57494f87
title: { en: Air instrument, es: Música en el aire }
summary:
  en: Play music by waving your hand, without touching anything.
  es: Haz música moviendo la mano, sin tocar nada.
outcome:
  en: You built an instrument that turns distance into music.
  es: Construiste un instrumento que convierte la distancia en música.
level: 2
cover: air-instrument
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        A **theremin** is an instrument that you play without touching it. Yours will watch your hand with a distance sensor.

        Turn your sound on, and slide **Distance** below 50 cm.
      es: |
        Un **theremín** es un instrumento que se toca sin tocarlo. El tuyo seguirá tu mano con un sensor de distancia.

        Sube el volumen y baja **Distancia** a menos de 50 cm.
    figure:
      circuit:
        from: parking-sensor
        blocks: &try-it |
          loop:
            set cm = distance(6, 5)
            if cm < 50:
              tone(13, map(cm, 0, 50, 800, 200))
            else:
              noTone(13)
            wait(50)

  - id: wire-the-signals
    type: build
    title: { en: Find your hand, es: Encuentra tu mano }
    body:
      en: The sensor has power. Wire **TRIG** to **pin 6** and **ECHO** to **pin 5**.
      es: El sensor ya tiene alimentación. Une **TRIG** al **pin 6** y **ECHO** al **pin 5**.
    starter:
      from: parking-sensor
      remove: ['uno:6 board:j21', 'uno:5 board:j22']
      blocks: |
        loop:
          print(distance(6, 5))
          wait(300)
    goal:
      - type: connection
        title: { en: TRIG goes to pin 6, es: TRIG va al pin 6 }
        from: ultrasonicSensor:trig
        to: uno:6
      - type: connection
        title: { en: ECHO goes to pin 5, es: ECHO va al pin 5 }
        from: ultrasonicSensor:echo
        to: uno:5
      - type: behavior
        title: { en: It measures the distance, es: Mide la distancia }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 30 }
        expect:
          - { lastNumber: [28, 32], toMs: 1900 }
    hints:
      - en: They are the two middle legs, in strips 21 and 22.
        es: Son las dos patas del centro, en las tiras 21 y 22.
      - { en: 'Wire j21 to pin 6, and j22 to pin 5.', es: 'Une j21 al pin 6, y j22 al pin 5.' }
    success: { en: It knows where your hand is., es: Ya sabe dónde está tu mano. }
    solution: { wires: ['uno:6 board:j21', 'uno:5 board:j22'] }
    wrong:
      - { remove: ['uno:5 board:j22'] }

  - id: distance-to-pitch
    type: info
    title: { en: From centimetres to hertz, es: De centímetros a hercios }
    body:
      en: |
        A short guitar string plays a high note. Your instrument will do the same: a short distance, a high pitch.

        **map** changes centimetres into hertz. Its second scale runs backwards, from 800 down to 200.
      es: |
        Una cuerda corta de guitarra da una nota aguda. Tu instrumento hará lo mismo: a poca distancia, un tono agudo.

        **convertir** pasa de centímetros a hercios. Su segunda escala va al revés, de 800 a 200.
    figure: { diagram: distance-to-pitch }

  - id: play-the-air
    type: blocks
    title: { en: Play the air, es: Toca el aire }
    body:
      en: 'Fix the numbers in **map**: **0 cm** should play **800 Hz**, and **50 cm** should play **200 Hz**.'
      es: 'Arregla los números de **convertir**: **0 cm** debe dar **800 Hz**, y **50 cm** debe dar **200 Hz**.'
    starter:
      blocks: |
        loop:
          set cm = distance(6, 5)
          tone(13, map(cm, 0, 400, 200, 200))
          wait(50)
    goal:
      - type: behavior
        title: { en: 'The closer the hand, the higher the note', es: 'Cuanto más cerca la mano, más aguda la nota' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 10 }
          - { atMs: 2000, part: ultrasonicSensor, value: 40 }
        expect:
          - { of: buzzer, stays: [660, 700], fromMs: 1200, toMs: 2000 }
          - { of: buzzer, stays: [300, 340], fromMs: 3200, toMs: 4000 }
    hints:
      - en: The first two numbers are distances. The last two are pitches.
        es: Los dos primeros números son distancias. Los dos últimos son tonos.
      - { en: Map from 0 – 50 to 800 – 200., es: Convierte de 0 – 50 a 800 – 200. }
    success: { en: Wooo-eee-ooo!, es: ¡Uuuu-iiii-uuuu! }
    solution:
      blocks: |
        loop:
          set cm = distance(6, 5)
          tone(13, map(cm, 0, 50, 800, 200))
          wait(50)
    wrong:
      - blocks: |
          loop:
            set cm = distance(6, 5)
            tone(13, map(cm, 0, 50, 200, 800))
            wait(50)

  - id: hand-away
    type: quiz
    title: { en: Take your hand away, es: Quita la mano }
    body:
      en: You take your hand away. There is a wall 2 metres from the sensor. What does it read now?
      es: Quitas la mano. Hay una pared a 2 metros del sensor. ¿Qué lee ahora?
    options:
      - text: { en: About 200 cm, es: Unos 200 cm }
        isCorrect: true
        explanation:
          en: It measures whatever echoes first. That is far outside your scale, so the program must ignore it.
          es: Mide lo primero que devuelve un eco. Eso queda muy fuera de tu escala, así que el programa debe ignorarlo.
      - text: 50 cm
        explanation:
          en: The sensor knows nothing about the numbers in your map block.
          es: El sensor no sabe nada de los números de tu bloque convertir.
      - text: { en: Where your hand last was, es: Donde estuvo tu mano }
        explanation:
          en: It has no memory. Each reading is a new echo.
          es: No tiene memoria. Cada lectura es un eco nuevo.

  - id: rests
    type: blocks
    title: { en: Add some silence, es: Añade silencios }
    body:
      en: Play only while your hand is **closer than 50 cm**. Otherwise, stop the tone.
      es: Toca solo mientras tu mano esté a **menos de 50 cm**. Si no, para el tono.
    goal:
      - type: behavior
        title: { en: It plays when your hand is near, es: Suena con la mano cerca }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 10 }
          - { atMs: 2000, part: ultrasonicSensor, value: 47 }
        expect:
          - { of: buzzer, stays: [660, 700], fromMs: 1200, toMs: 2000 }
          - { of: buzzer, stays: [220, 260], fromMs: 3200, toMs: 4000 }
      - type: behavior
        title: { en: It stops when your hand leaves, es: Calla al alejar la mano }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 20 }
          - { atMs: 2000, part: ultrasonicSensor, value: 54 }
        expect:
          - { of: buzzer, stays: off, fromMs: 3200, toMs: 4000 }
    hints:
      - en: Add an **if / else**, and drag the tone into the if.
        es: Añade un **si / si no** y arrastra el tono dentro del si.
      - en: The condition is `cm < 50`. Put **stop tone 13** in the else.
        es: La condición es `cm < 50`. Pon **parar tono 13** en si no.
    success: { en: 'Take a bow, maestro!', es: ¡Que suenen los aplausos! }
    solution:
      blocks: *try-it
    wrong:
      - blocks: |
          loop:
            set cm = distance(6, 5)
            if cm < 50:
              tone(13, map(cm, 0, 50, 800, 200))
            wait(50)

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - You need an **HC-SR04** sensor and a passive piezo buzzer.
        - Point the sensor’s two round “eyes” away from the wires.
        - With no echo, the reading is 0 and the top note plays. To ignore that, make the condition `cm > 0 and cm < 50`.
        - A flat card echoes better than fingers. Mark your favourite notes on a paper strip, and play along it.
      es: |
        - Necesitas un sensor **HC-SR04** y un zumbador piezoeléctrico pasivo.
        - Apunta los dos «ojos» del sensor hacia donde no haya cables.
        - Sin eco, la lectura es 0 y suena la nota más aguda. Para evitarlo, usa la condición `cm > 0 y cm < 50`.
        - Una tarjeta plana da mejor eco que los dedos. Marca tus notas favoritas en una tira de papel y toca sobre ella.
    figure: { partsList: {} }

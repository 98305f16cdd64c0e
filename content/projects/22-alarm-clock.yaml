id: cbbc8418-6415-4737-8197-fee3c30d68e8
lessonId: bc803745-23f4-4b16-a5f7-8ef1e5eac624
title: { en: Alarm clock, es: Despertador }
summary:
  en: A clock that knows the time, and wakes you at seven.
  es: Un reloj que sabe la hora y te despierta a las siete.
outcome: { en: You can make things happen at a time of day., es: Sabes hacer que algo pase a una hora del día. }
level: 4
cover: alarm-clock
teaches: [part-unpowered/realTimeClock, open-circuit/realTimeClock]
steps:
  - id: try-it
    type: info
    title: { en: Five more seconds…, es: Cinco segundos más… }
    body:
      en: It is almost seven o’clock. When the alarm rings, press the **button** to stop it.
      es: Son casi las siete. Cuando suene la alarma, presiona el **pulsador** para pararla.
    figure:
      circuit:
        from: alarm-clock
        blocks: &finished |
          setup:
            clockSet(clock, 6, 59, 55)
          loop:
            lcdShow(lcd, clockText(clock), 0)
            if clockText(clock) == "07:00:00":
              tone(8, 880)
            if not digitalReadPullup(2):
              noTone(8)
            wait(100)

  - id: second-sda
    type: quiz
    title: { en: Two wires for everyone, es: Dos cables para todos }
    body:
      en: The LCD’s **data** wire is on A4, and the clock needs A4 too. Luckily, that pin has a twin. Tap the one whose name means “serial data”.
      es: El cable de **datos** del LCD va a A4, y el reloj también lo necesita. Por suerte, A4 tiene un gemelo. Toca el que abrevia «serie, datos».
    figure: { circuit: { from: bare-uno }, isLive: false }
    options:
      - at: uno:SCL
        text: SCL
        explanation:
          en: This is SCL, the twin of A5. It beats time for the messages.
          es: Este es SCL, el gemelo de A5. Marca el ritmo de los mensajes.
      - at: uno:SDA
        text: SDA
        isCorrect: true
        explanation:
          en: It is joined to A4 inside the board. Parts can share these wires, because each answers only to its own **address**.
          es: Está unido a A4 dentro de la placa. Varias piezas pueden compartir estos cables, porque cada una solo responde a su **dirección**.
      - at: uno:GND1
        text: GND
        explanation:
          en: That is GND. Read the small names beside the sockets.
          es: Ese es GND. Lee los nombres pequeños junto a los conectores.

  - id: wire-the-clock
    type: build
    title: { en: What time is it?, es: ¿Qué hora es? }
    body:
      en: The **real-time clock**, with the coin battery, has power already. Wire its **SDA** to the Uno’s **SDA**, and its **SCL** to **SCL**.
      es: El **reloj de tiempo real**, el de la pila de botón, ya tiene energía. Une su **SDA** al **SDA** de la Uno, y su **SCL** a **SCL**.
    starter:
      from: alarm-clock
      remove: ['clock:sda uno:SDA', 'clock:scl uno:SCL']
      blocks: |
        setup:
          clockSet(clock, 6, 59, 55)
        loop:
          lcdShow(lcd, clockText(clock), 0)
          wait(100)
    goal:
      - &showsTime
        type: behavior
        title: { en: The top row shows the time, es: La fila de arriba muestra la hora }
        expect: [{ of: i2cLcd, row: 0, becomes: { text: '06:59:57' }, toMs: 4500 }]
      - { type: safety, title: { en: The circuit is safe, es: El circuito es seguro } }
    hints:
      - en: SCL and SDA are at the left end of the Uno’s top row.
        es: SCL y SDA están en el extremo izquierdo de la fila de arriba de la Uno.
      - en: Match the names, even though the two wires cross.
        es: Une los nombres iguales, aunque los dos cables se crucen.
    success: { en: 'Tick, tock.', es: 'Tic, tac.' }
    solution: { wires: ['clock:sda uno:SDA', 'clock:scl uno:SCL'] }
    right:
      - { remove: ['clock:sda uno:SDA', 'clock:scl uno:SCL'], wires: ['clock:sda uno:A4', 'clock:scl uno:A5'] }
    wrong:
      - { remove: ['clock:sda uno:SDA', 'clock:scl uno:SCL'], wires: ['clock:sda uno:SCL', 'clock:scl uno:SDA'] }

  - id: ring-at-seven
    type: blocks
    title: { en: Rise and shine, es: ¡Arriba! }
    body:
      en: Setup sets the clock to 06:59:55, so you need not wait all night. When the clock’s **hour** equals **7**, play a **tone** on **pin 8**.
      es: Setup pone el reloj a las 06:59:55, para no esperar toda la noche. Cuando la **hora** del reloj sea igual a **7**, toca un **tono** en el **pin 8**.
    goal:
      - &ringsAtSeven
        type: behavior
        title: { en: 'It starts to ring at 07:00:00', es: 'Empieza a sonar a las 07:00:00' }
        expect:
          - { of: buzzer, stays: off, toMs: 5800 }
          - { of: buzzer, becomes: on, fromMs: 5800, toMs: 6900 }
          - { of: buzzer, becomes: on, fromMs: 7800, toMs: 9000 }
      - *showsTime
    hints:
      - en: Add an **if** to the loop, with a **tone** inside it.
        es: Añade un **si** al loop, con un **tono** dentro.
      - en: Compare **read hour of clock**, from **Sensors**, with 7. Use `=`.
        es: Compara **leer hora de reloj**, de **Sensores**, con 7. Usa `=`.
    success: { en: 'Good morning! Now, how do we stop it?', es: ¡Buenos días! ¿Y ahora cómo se para? }
    solution:
      blocks: |
        setup:
          clockSet(clock, 6, 59, 55)
        loop:
          lcdShow(lcd, clockText(clock), 0)
          if clockRead(clock, hour) == 7:
            tone(8, 880)
          wait(100)
    right:
      - blocks: |
          setup:
            clockSet(clock, 6, 59, 55)
          loop:
            lcdShow(lcd, clockText(clock), 0)
            if clockRead(clock, hour) == 7 and clockRead(clock, minute) == 0:
              tone(8, 660)
              wait(200)
              noTone(8)
            wait(100)
    wrong:
      - blocks: |
          setup:
            clockSet(clock, 6, 59, 55)
          loop:
            lcdShow(lcd, clockText(clock), 0)
            if clockRead(clock, second) == 57:
              tone(8, 880)
            wait(100)
    accept:
      The task sets no pitch: [tone 880 to 1760, tone 880 to 440]
      It still reacts in time: [wait 100 to 200, wait 100 to 50]

  - id: stop-button
    type: quiz
    title: { en: Make it stop!, es: ¡Que pare ya! }
    body:
      en: We added a button that stops the tone. At 07:00:03 you press it, and let go. What happens?
      es: Añadimos un pulsador que para el tono. A las 07:00:03 lo presionas y lo sueltas. ¿Qué pasa?
    isPrediction: true
    figure:
      circuit:
        blocks: &withButton |
          setup:
            clockSet(clock, 6, 59, 55)
          loop:
            lcdShow(lcd, clockText(clock), 0)
            if clockRead(clock, hour) == 7:
              tone(8, 880)
            if not digitalReadPullup(2):
              noTone(8)
            wait(100)
      showsProgram: true
      caption: { en: 'Wait for the alarm, then press the button.', es: Espera a la alarma y presiona el pulsador. }
    inputs:
      - { atMs: 9000, part: pushButton, value: 1 }
      - { atMs: 9500, part: pushButton, value: 0 }
    options:
      - text: { en: Peace and quiet, es: Paz y silencio }
        explanation:
          en: 'The loop comes round and asks again: is the hour 7?'
          es: 'El loop da la vuelta y pregunta otra vez: ¿la hora es 7?'
      - text: { en: It goes on ringing, es: Sigue sonando }
        isCorrect: true
        expect: [{ of: buzzer, stays: on, fromMs: 9900, toMs: 10500 }]
        explanation:
          en: The hour is 7 until eight o’clock, so the tone starts again and again. A whole hour of beeping!
          es: La hora es 7 hasta las ocho, así que el tono vuelve una y otra vez. ¡Una hora entera de pitidos!

  - id: ring-once
    type: blocks
    title: { en: Just one moment, es: Solo un instante }
    body:
      en: 'Start the tone only at one moment: when **time of clock** equals the **text** `07:00:00`. Then the button can stop it for good.'
      es: 'Empieza el tono solo en un instante: cuando la **hora de reloj** sea igual al **texto** `07:00:00`. Así el pulsador lo para del todo.'
    starter:
      blocks: *withButton
    goal:
      - type: behavior
        title: { en: The button stops it for good, es: El pulsador la para del todo }
        inputs:
          - { atMs: 8000, part: pushButton, value: 1 }
          - { atMs: 8600, part: pushButton, value: 0 }
        expect:
          - { of: buzzer, becomes: on, fromMs: 7000, toMs: 8000 }
          - { of: buzzer, stays: off, fromMs: 8800, toMs: 10500 }
      - *ringsAtSeven
      - *showsTime
    hints:
      - en: Change the first if. **time of clock**, under **Sensors**, gives the whole time as text.
        es: Cambia el primer si. **hora de reloj**, en **Sensores**, da la hora completa como texto.
      - en: Compare it with the **Text** `07:00:00`. Type every zero, and both colons.
        es: Compárala con el **Texto** `07:00:00`. Escribe todos los ceros y los dos puntos.
    success: { en: Never late for school again., es: No volverás a llegar tarde a clase. }
    solution:
      blocks: *finished
    right:
      - blocks: |
          setup:
            clockSet(clock, 6, 59, 55)
          loop:
            lcdShow(lcd, clockText(clock), 0)
            if clockRead(clock, hour) == 7 and awake == 0:
              tone(8, 880)
            if not digitalReadPullup(2):
              set awake = 1
              noTone(8)
            wait(100)
    wrong:
      - blocks: |
          setup:
            clockSet(clock, 6, 59, 55)
          loop:
            lcdShow(lcd, clockText(clock), 0)
            if clockText(clock) == "7:00:00":
              tone(8, 880)
            if not digitalReadPullup(2):
              noTone(8)
            wait(100)
    accept:
      The task sets no pitch: [tone 880 to 1760, tone 880 to 440]
      It still reacts in time: [wait 100 to 200, wait 100 to 50]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Put the real time in the **set clock** block, and upload. Then delete that block and upload again, or every restart sets the clock back.
        - The coin battery keeps the time while the Uno is unplugged. Keep it away from small children: it is dangerous to swallow.
        - The clock counts 24 hours, so seven in the evening is 19:00:00.
      es: |
        - Pon la hora real en el bloque **poner reloj** y carga el programa. Luego borra ese bloque y cárgalo otra vez, o cada reinicio atrasará el reloj.
        - La pila de botón conserva la hora con la Uno desenchufada. Aléjala de los niños pequeños: tragarla es peligroso.
        - El reloj cuenta 24 horas, así que las siete de la tarde son las 19:00:00.
    figure: { partsList: {} }

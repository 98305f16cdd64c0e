id: e40f8233-a6f5-460d-b2e0-f3c9040ba2c9
lessonId: 255e67c3-f3ea-4502-a50d-ef9876712406
title: { en: Traffic light, es: Semáforo }
summary: { en: Three LEDs take turns to keep a crossing safe., es: Tres LED se turnan para que un cruce sea seguro. }
outcome: { en: You wired and programmed a traffic light., es: Conectaste y programaste un semáforo. }
level: 1
cover: traffic-light
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        A traffic light is three LEDs and a program that never gets tired. Watch one full round.

        All you need is what **First circuits** teaches.
      es: |
        Un semáforo son tres LED y un programa que nunca se cansa. Mira una vuelta completa.

        Solo necesitas lo que enseña **Primeros circuitos**.
    figure:
      circuit:
        from: traffic-light
        scene: { type: crossing }
        blocks: &try-it |
          loop:
            digitalWrite(5, HIGH)
            wait(3000)
            digitalWrite(5, LOW)
            repeat 3:
              digitalWrite(9, HIGH)
              wait(500)
              digitalWrite(9, LOW)
              wait(500)
            digitalWrite(13, HIGH)
            wait(3000)
            digitalWrite(13, LOW)

  - id: wire-green
    type: build
    title: { en: The green light, es: La luz verde }
    body:
      en: 'Red and yellow are done. Wire green the same way: **pin 5** to its resistor, and its short leg to the **−** rail.'
      es: 'El rojo y el amarillo están listos. Conecta igual el verde: el **pin 5** a su resistencia, y su pata corta al riel **−**.'
    starter:
      from: traffic-light
      scene: { type: crossing }
      remove: ['uno:5 board:j22', 'board:e21 board:bn17']
      blocks: |
        setup:
          digitalWrite(13, HIGH)
          digitalWrite(9, HIGH)
          digitalWrite(5, HIGH)
    goal:
      - type: behavior
        title:
          en: All three lights work, with green on pin 5
          es: Funcionan las tres luces, con la verde en el pin 5
        expect:
          - { of: led.red, stays: on, fromMs: 200, toMs: 1000 }
          - { of: led.yellow, stays: on, fromMs: 200, toMs: 1000 }
          - { of: led.green@5, stays: on, fromMs: 200, toMs: 1000 }
      - type: safety
        title: { en: The circuit is safe, es: El circuito es seguro }
    hints:
      - en: Look at the two wires of the yellow LED, and copy them five strips to the right.
        es: Mira los dos cables del LED amarillo y cópialos cinco tiras más a la derecha.
      - { en: Wire pin 5 to j22. Wire e21 to the bottom − rail., es: Une el pin 5 a j22. Une e21 al riel − de abajo. }
    success: { en: Lamp test passed!, es: ¡Prueba de luces superada! }
    solution: { wires: ['uno:5 board:j22', 'board:e21 board:bn17'] }
    wrong:
      - { remove: ['board:e21 board:bn17'] }

  - id: phases
    type: info
    title: { en: Plan the phases, es: Planea las fases }
    body:
      en: |
        Each turn of a light is a **phase**. A phase takes three blocks: turn the light on, wait, turn it off.

        After the last phase, **loop** goes back to the first.
      es: |
        Cada turno de una luz es una **fase**. Una fase lleva tres bloques: encender, esperar y apagar.

        Tras la última fase, **loop** vuelve a la primera.
    figure:
      diagram: traffic-phases
      labels:
        green: { en: Green, es: Verde }
        yellow: { en: Yellow, es: Amarillo }
        red: { en: Red, es: Rojo }

  - id: yellow-phase
    type: blocks
    title: { en: Warn the drivers, es: Avisa a tiempo }
    body:
      en: Green jumps straight to red! Between them, light only **yellow** (pin 9) for **1 second**.
      es: ¡Del verde salta directo al rojo! Entre los dos, enciende solo el **amarillo** (pin 9) durante **1 segundo**.
    starter:
      blocks: |
        loop:
          digitalWrite(5, HIGH)
          wait(3000)
          digitalWrite(5, LOW)
          digitalWrite(13, HIGH)
          wait(3000)
          digitalWrite(13, LOW)
    goal:
      - type: behavior
        title: { en: Green alone for 3 s, es: Solo el verde durante 3 s }
        roundMs: 7000
        expect:
          - { of: led.green, stays: on, fromMs: 200, toMs: 2800 }
          - { of: led.yellow, stays: off, fromMs: 200, toMs: 2800 }
          - { of: led.red, stays: off, fromMs: 200, toMs: 2800 }
      - type: behavior
        title: { en: Then yellow alone for 1 s, es: Luego solo el amarillo durante 1 s }
        roundMs: 7000
        expect:
          - { of: led.green, stays: off, fromMs: 3200, toMs: 3800 }
          - { of: led.yellow, stays: on, fromMs: 3200, toMs: 3800 }
          - { of: led.red, stays: off, fromMs: 3200, toMs: 3800 }
      - type: behavior
        title: { en: Then red alone for 3 s, es: Luego solo el rojo durante 3 s }
        roundMs: 7000
        expect:
          - { of: led.green, stays: off, fromMs: 4200, toMs: 6800 }
          - { of: led.yellow, stays: off, fromMs: 4200, toMs: 6800 }
          - { of: led.red, stays: on, fromMs: 4200, toMs: 6800 }
    hints:
      - en: Select **digitalWrite 5 LOW** and tap **Add below**.
        es: Selecciona **digitalWrite 5 LOW** y toca **Añadir otro**.
      - en: Add **digitalWrite 9 HIGH**, **wait 1000** and **digitalWrite 9 LOW**.
        es: Añade **digitalWrite 9 HIGH**, **esperar 1000** y **digitalWrite 9 LOW**.
    success: { en: Now the cars have time to stop., es: Ahora los autos tienen tiempo de frenar. }
    solution:
      blocks: |
        loop:
          digitalWrite(5, HIGH)
          wait(3000)
          digitalWrite(5, LOW)
          digitalWrite(9, HIGH)
          wait(1000)
          digitalWrite(9, LOW)
          digitalWrite(13, HIGH)
          wait(3000)
          digitalWrite(13, LOW)
    right:
      - blocks: |
          loop:
            set time = millis() % 7000
            digitalWrite(5, time < 3000)
            digitalWrite(9, time >= 3000 and time < 4000)
            digitalWrite(13, time >= 4000)
            wait(50)
    wrong:
      - blocks: |
          loop:
            digitalWrite(5, HIGH)
            wait(3000)
            digitalWrite(5, LOW)
            digitalWrite(9, HIGH)
            wait(1000)
            digitalWrite(13, HIGH)
            wait(3000)
            digitalWrite(13, LOW)

  - id: forgot-low
    type: quiz
    title: { en: One block less, es: Un bloque menos }
    body:
      en: You delete the last block, digitalWrite 13 LOW. What do drivers see in the second round?
      es: Borras el último bloque, digitalWrite 13 LOW. ¿Qué ven los conductores en la segunda vuelta?
    options:
      - text: { en: The same as before, es: Lo mismo que antes }
        explanation:
          en: Starting the loop again does not reset any pins.
          es: Que el loop vuelva a empezar no apaga ningún pin.
      - text: { en: Red and green together, es: El rojo y el verde a la vez }
        isCorrect: true
        explanation:
          en: Nothing turns red off, so it is still on when green starts. Every phase must clean up after itself.
          es: Nada apaga el rojo, así que sigue encendido cuando empieza el verde. Cada fase debe apagar su luz.
      - text: { en: No red at all, es: Nunca el rojo }
        explanation:
          en: The block that turns red **on** is still there.
          es: El bloque que **enciende** el rojo sigue ahí.

  - id: flashing-yellow
    type: blocks
    title: { en: Make it flash, es: Que parpadee }
    body:
      en: 'Make yellow harder to miss. Flash it **3 times** before red: **500 ms** on and **500 ms** off.'
      es: 'Haz que el amarillo se vea más. Que parpadee **3 veces** antes del rojo: **500 ms** encendido y **500 ms** apagado.'
    goal:
      - type: behavior
        title: { en: Yellow flashes 3 times, es: El amarillo parpadea 3 veces }
        roundMs: 9000
        expect:
          - { of: led.yellow, pulseCount: 3, toMs: 8000 }
          - of: led.yellow
            sequence: [{ is: on, forMs: 500 }, { is: off, forMs: 500 }, { is: on, forMs: 500 }]
            toMs: 8000
          - { of: led.green, stays: off, fromMs: 3200, toMs: 5800 }
      - type: behavior
        title: { en: Red waits for its turn, es: El rojo espera su turno }
        expect:
          - { of: led.red, stays: off, toMs: 5400 }
          - { of: led.green, stays: off, fromMs: 6200, toMs: 8200 }
          - { of: led.yellow, stays: off, fromMs: 6200, toMs: 8200 }
          - { of: led.red, stays: on, fromMs: 6200, toMs: 8200 }
          - {
              of: led.red,
              sequence:
                [{ is: on, forMs: 3000 }, { is: off, forMs: [5500, 6200] }, { is: on, forMs: 3000 }, { is: off }],
              toMs: 19000,
            }
      - type: behavior
        title: { en: Green alone for 3 s, es: Solo el verde durante 3 s }
        roundMs: 9000
        expect:
          - { of: led.green, stays: on, fromMs: 200, toMs: 2300 }
          - { of: led.yellow, stays: off, fromMs: 200, toMs: 2300 }
          - { of: led.red, stays: off, fromMs: 200, toMs: 2300 }
          - {
              of: led.green,
              sequence:
                [{ is: on, forMs: 3000 }, { is: off, forMs: [5500, 6200] }, { is: on, forMs: 3000 }, { is: off }],
              toMs: 13000,
            }
    hints:
      - en: Add a **repeat**, and drag the yellow blocks into it.
        es: Añade un **repetir** y arrastra dentro los bloques del amarillo.
      - en: 'Inside **repeat 3**: 9 HIGH, wait 500, 9 LOW, wait 500.'
        es: 'Dentro de **repetir 3**: 9 HIGH, esperar 500, 9 LOW, esperar 500.'
    success: { en: Your crossing is open for traffic!, es: ¡Tu cruce ya está abierto al tráfico! }
    solution:
      blocks: *try-it
    right:
      - blocks: |
          loop:
            digitalWrite(13, LOW)
            digitalWrite(5, HIGH)
            wait(3000)
            digitalWrite(5, LOW)
            count n from 1 to 5:
              digitalWrite(9, n % 2 == 1)
              wait(500)
            digitalWrite(9, LOW)
            digitalWrite(13, HIGH)
            wait(3000)
    wrong:
      - blocks: |
          loop:
            digitalWrite(5, HIGH)
            wait(3000)
            digitalWrite(5, LOW)
            repeat 3:
              digitalWrite(9, HIGH)
              wait(500)
              digitalWrite(9, LOW)
            digitalWrite(13, HIGH)
            wait(3000)
            digitalWrite(13, LOW)

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Unplug the USB cable while you wire.
        - Each LED’s long leg shares a strip with its resistor. If one stays dark, turn it around.
        - Cut three holes in a small black box, and push the LEDs through.
      es: |
        - Desconecta el cable USB mientras montas.
        - La pata larga de cada LED comparte tira con su resistencia. Si uno no se enciende, dale la vuelta.
        - Haz tres agujeros en una cajita negra y asoma los LED por ellos.
    figure: { partsList: {} }

id: d561ad67-bd53-4946-a4ce-707924562b2c
lessonId: 6ec00bfa-5b99-44a8-a6d5-d300898f716d
title: { en: Bluetooth car, es: Coche Bluetooth }
summary:
  en: Drive a robot car with your phone as the controller.
  es: Conduce un coche robot usando tu teléfono como mando.
outcome:
  en: You built a remote-controlled car that stops safely.
  es: Construiste un coche teledirigido que sabe pararse solo.
level: 5
cover: bluetooth-car
steps:
  - id: try-it
    type: info
    title: { en: Take it for a spin, es: Date una vuelta }
    body:
      en: Tap the arrows below the room to drive to the chequered pad.
      es: Toca las flechas que hay bajo el cuarto y conduce hasta la meta.
    figure:
      circuit:
        from: bluetooth-car
        blocks: &finished
          en: |
            loop:
              readCommand()
              if command() == "F":
                call drive(100, 100)
              if command() == "B":
                call drive(-100, -100)
              if command() == "L":
                call drive(-50, 50)
              if command() == "R":
                call drive(50, -50)
            function drive(leftSpeed, rightSpeed):
              motorSpeed(left, leftSpeed)
              motorSpeed(right, rightSpeed)
              wait(500)
              motorSpeed(left, 0)
              motorSpeed(right, 0)
          es: |
            loop:
              readCommand()
              if command() == "F":
                call conducir(100, 100)
              if command() == "B":
                call conducir(-100, -100)
              if command() == "L":
                call conducir(-50, 50)
              if command() == "R":
                call conducir(50, -50)
            function conducir(izquierda, derecha):
              motorSpeed(left, izquierda)
              motorSpeed(right, derecha)
              wait(500)
              motorSpeed(left, 0)
              motorSpeed(right, 0)

  - id: wire-the-car-radio
    type: build
    title: { en: Fit the radio, es: Instala la radio }
    body:
      en: 'The **Bluetooth module** has power. What one side sends, the other receives: wire its **TX** to **pin 0** (RX), and its **RX** to **pin 1** (TX).'
      es: 'El **módulo Bluetooth** ya tiene energía. Lo que uno envía, el otro lo recibe: une su **TX** al **pin 0** (RX) y su **RX** al **pin 1** (TX).'
    starter:
      from: bluetooth-car
      remove: ['module:tx uno:0', 'module:rx uno:1']
      blocks:
        en: |
          loop:
            readCommand()
            if command() == "F":
              call drive(100, 100)
            else:
              call drive(0, 0)
          function drive(leftSpeed, rightSpeed):
            motorSpeed(left, leftSpeed)
            motorSpeed(right, rightSpeed)
        es: |
          loop:
            readCommand()
            if command() == "F":
              call conducir(100, 100)
            else:
              call conducir(0, 0)
          function conducir(izquierda, derecha):
            motorSpeed(left, izquierda)
            motorSpeed(right, derecha)
    goal:
      - type: behavior
        title: { en: 'Up drives, and letting go stops', es: 'Arriba avanza, y al soltar se para' }
        inputs:
          - { atMs: 300, part: bluetoothModule, value: F }
          - { atMs: 1000, part: bluetoothModule, value: S }
        expect:
          - { of: dcMotor#1, stays: 3600, fromMs: 600, toMs: 1000 }
          - { of: dcMotor#2, stays: 3600, fromMs: 600, toMs: 1000 }
          - { of: dcMotor#1, stays: off, fromMs: 1300, toMs: 1600 }
          - { of: dcMotor#2, stays: off, fromMs: 1300, toMs: 1600 }
      - type: connection
        title: { en: The module’s RX goes to pin 1, es: El RX del módulo va al pin 1 }
        from: bluetoothModule:rx
        to: uno:1
    hints:
      - en: The module is the tall blue board on the right. Tap it to list its pins.
        es: El módulo es la placa azul alargada de la derecha. Tócalo para ver sus pines.
      - en: Pins 0 and 1 are at the right end of the Uno’s top row.
        es: Los pines 0 y 1 están en el extremo derecho de la fila de arriba de la Uno.
    success: { en: Hold the up arrow to drive., es: Mantén la flecha arriba para avanzar. }
    solution: { wires: ['module:tx uno:0', 'module:rx uno:1'] }
    wrong:
      - { remove: ['module:tx uno:0', 'module:rx uno:1'], wires: ['module:tx uno:1', 'module:rx uno:0'] }

  - id: lost-signal
    type: quiz
    title: { en: Out of range, es: Fuera de alcance }
    body:
      en: The car is driving forwards when your phone loses the signal. No more commands arrive. What does the car do?
      es: El coche va hacia delante y tu teléfono pierde la señal. No llegan más comandos. ¿Qué hace el coche?
    isPrediction: true
    figure:
      circuit:
        blocks: |
          loop:
            readCommand()
            if command() == "F":
              motorSpeed(left, 100)
              motorSpeed(right, 100)
      caption:
        en: Tap the up arrow. The command to stop will get lost.
        es: Toca la flecha arriba. El comando de parar se perderá.
    inputs: [{ atMs: 100, part: bluetoothModule, value: F }]
    options:
      - text: { en: It stops and waits, es: Se para y espera }
        explanation:
          en: Stopping takes a command too, and none can arrive.
          es: Para parar también hace falta un comando, y no puede llegar ninguno.
      - text: { en: It drives on until it crashes, es: Sigue hasta que choca }
        isCorrect: true
        expect: [{ of: rover, measure: isTouching, becomes: on, toMs: 5000 }]
        explanation:
          en: The program waits for a command while the motors keep running. A safe car should stop by itself.
          es: El programa espera un comando mientras los motores siguen girando. Un coche seguro debe pararse solo.

  - id: stop-by-itself
    type: blocks
    title: { en: No runaways, es: Que no se escape }
    body:
      en: Make each tap a short hop. At the end of the **drive** function, **wait 500 ms**, then run **both** motors at **0%**.
      es: Haz que cada toque sea un saltito. Al final de la función **conducir**, **espera 500 ms** y pon los **dos** motores al **0 %**.
    starter:
      blocks:
        en: |
          loop:
            readCommand()
            if command() == "F":
              call drive(100, 100)
          function drive(leftSpeed, rightSpeed):
            motorSpeed(left, leftSpeed)
            motorSpeed(right, rightSpeed)
        es: |
          loop:
            readCommand()
            if command() == "F":
              call conducir(100, 100)
          function conducir(izquierda, derecha):
            motorSpeed(left, izquierda)
            motorSpeed(right, derecha)
    goal:
      - &hopsForwards
        type: behavior
        title: { en: Up drives for half a second, es: Arriba avanza medio segundo }
        roundMs: 2000
        inputs: [{ atMs: 500, part: bluetoothModule, value: F }]
        expect:
          - { of: dcMotor#1, stays: off, toMs: 500 }
          - { of: dcMotor#1, stays: 3600, fromMs: 600, toMs: 950 }
          - { of: dcMotor#2, stays: 3600, fromMs: 600, toMs: 950 }
          - { of: dcMotor#1, stays: off, fromMs: 1150, toMs: 2000 }
          - { of: dcMotor#2, stays: off, fromMs: 1150, toMs: 2000 }
    hints:
      - en: The function is below the loop. It needs three more blocks.
        es: La función está debajo del loop. Necesita tres bloques más.
      - en: Add **wait 500**, **run Left at 0** and **run Right at 0**.
        es: Añade **esperar 500**, **mover Izquierdo al 0** y **mover Derecho al 0**.
    success: { en: 'No signal, no driving.', es: 'Sin señal, no se mueve.' }
    solution:
      blocks:
        en: |
          loop:
            readCommand()
            if command() == "F":
              call drive(100, 100)
          function drive(leftSpeed, rightSpeed):
            motorSpeed(left, leftSpeed)
            motorSpeed(right, rightSpeed)
            wait(500)
            motorSpeed(left, 0)
            motorSpeed(right, 0)
        es: |
          loop:
            readCommand()
            if command() == "F":
              call conducir(100, 100)
          function conducir(izquierda, derecha):
            motorSpeed(left, izquierda)
            motorSpeed(right, derecha)
            wait(500)
            motorSpeed(left, 0)
            motorSpeed(right, 0)
    right:
      - blocks: |
          loop:
            readCommand()
            if command() == "F":
              call drive(100, 100)
              wait(500)
              call drive(0, 0)
          function drive(leftSpeed, rightSpeed):
            motorSpeed(left, leftSpeed)
            motorSpeed(right, rightSpeed)
    wrong:
      - blocks: |
          loop:
            readCommand()
            if command() == "F":
              call drive(100, 100)
          function drive(leftSpeed, rightSpeed):
            motorSpeed(left, leftSpeed)
            motorSpeed(right, rightSpeed)
            motorSpeed(left, 0)
            motorSpeed(right, 0)

  - id: reverse-gear
    type: blocks
    title: { en: Reverse gear, es: Marcha atrás }
    body:
      en: The up arrow sends `F`, and the down arrow sends `B`. For `B`, drive both wheels at **−100**.
      es: La flecha arriba envía `F` y la flecha abajo, `B`. Con `B`, mueve las dos ruedas a **−100**.
    goal:
      - &hopsBackwards
        type: behavior
        title: { en: Down reverses for half a second, es: Abajo retrocede medio segundo }
        inputs: [{ atMs: 500, part: bluetoothModule, value: B }]
        expect:
          - { of: dcMotor#1, stays: -3600, fromMs: 600, toMs: 950 }
          - { of: dcMotor#2, stays: -3600, fromMs: 600, toMs: 950 }
          - { of: dcMotor#1, stays: off, fromMs: 1150, toMs: 2000 }
          - { of: dcMotor#2, stays: off, fromMs: 1150, toMs: 2000 }
      - *hopsForwards
    hints:
      - en: Duplicate the **if**, and change the copy’s `F` to `B`.
        es: Duplica el **si** y cambia la `F` de la copia por `B`.
      - en: Tap each 100, and use the ± key to make it −100.
        es: Toca cada 100 y usa la tecla ± para que sea −100.
    success: { en: 'Beep, beep, backing up.', es: 'Pi, pi, marcha atrás.' }
    solution:
      blocks:
        en: |
          loop:
            readCommand()
            if command() == "F":
              call drive(100, 100)
            if command() == "B":
              call drive(-100, -100)
          function drive(leftSpeed, rightSpeed):
            motorSpeed(left, leftSpeed)
            motorSpeed(right, rightSpeed)
            wait(500)
            motorSpeed(left, 0)
            motorSpeed(right, 0)
        es: |
          loop:
            readCommand()
            if command() == "F":
              call conducir(100, 100)
            if command() == "B":
              call conducir(-100, -100)
          function conducir(izquierda, derecha):
            motorSpeed(left, izquierda)
            motorSpeed(right, derecha)
            wait(500)
            motorSpeed(left, 0)
            motorSpeed(right, 0)
    right:
      - blocks: |
          loop:
            readCommand()
            if command() == "F":
              call drive(100, 100)
            else if command() == "B":
              call drive(-100, -100)
          function drive(leftSpeed, rightSpeed):
            motorSpeed(left, leftSpeed)
            motorSpeed(right, rightSpeed)
            wait(500)
            motorSpeed(left, 0)
            motorSpeed(right, 0)
    wrong:
      - blocks: |
          loop:
            readCommand()
            if command() == "F":
              call drive(100, 100)
            if command() == "b":
              call drive(-100, -100)
          function drive(leftSpeed, rightSpeed):
            motorSpeed(left, leftSpeed)
            motorSpeed(right, rightSpeed)
            wait(500)
            motorSpeed(left, 0)
            motorSpeed(right, 0)

  - id: which-turns-left
    type: quiz
    title: { en: Steer with the wheels, es: Gira con las ruedas }
    body:
      en: The first number is the left wheel, and the second is the right. Tap the block that spins the car to its **left**.
      es: El primer número es la rueda izquierda y el segundo, la derecha. Toca el bloque que hace girar el coche a su **izquierda**.
    figure:
      blocks:
        en: |
          setup:
            call drive(50, 50)
            call drive(50, -50)
            call drive(-50, 50)
            call drive(-50, -50)
          function drive(left, right):
        es: |
          setup:
            call conducir(50, 50)
            call conducir(50, -50)
            call conducir(-50, 50)
            call conducir(-50, -50)
          function conducir(izquierda, derecha):
    options:
      - line: 3
        explanation:
          en: The left wheel pushes forwards, so the nose swings to the right.
          es: La rueda izquierda empuja hacia delante, así que el frente va hacia la derecha.
      - line: 4
        isCorrect: true
        explanation:
          en: The left wheel goes back while the right goes forwards, like rowing a boat round.
          es: La rueda izquierda retrocede mientras la derecha avanza, como al girar un bote con los remos.
      - explanation:
          en: To spin, the two wheels must turn opposite ways.
          es: Para girar, las dos ruedas deben ir en sentidos opuestos.

  - id: steer-the-car
    type: blocks
    title: { en: Left and right, es: Izquierda y derecha }
    body:
      en: The side arrows send `L` and `R`. Spin the car on the spot for each. The wheel on that side goes back at **−50**, and the other forward at **50**.
      es: 'Las flechas de los lados envían `L` (izquierda) y `R` (derecha). Haz girar el coche en el sitio con cada una: la rueda de ese lado a **−50** y la otra a **50**.'
    goal:
      - type: behavior
        title: { en: Left spins it to the left, es: Izquierda lo gira a la izquierda }
        arena: runway
        inputs: [{ atMs: 300, part: bluetoothModule, value: L }]
        expect:
          - { of: rover, measure: headingDegrees, stays: [35, 55], fromMs: 1200, toMs: 1600 }
          - { of: rover, measure: travelledCm, stays: [0, 1], toMs: 1600 }
      - type: behavior
        title: { en: Right spins it to the right, es: Derecha lo gira a la derecha }
        arena: runway
        inputs: [{ atMs: 300, part: bluetoothModule, value: R }]
        expect:
          - { of: rover, measure: headingDegrees, stays: [125, 145], fromMs: 1200, toMs: 1600 }
          - { of: rover, measure: travelledCm, stays: [0, 1], toMs: 1600 }
      - *hopsBackwards
      - *hopsForwards
    hints:
      - en: Duplicate an **if** twice more, for a capital `L` and a capital `R`.
        es: Duplica un **si** dos veces más, para `L` y `R` mayúsculas.
      - en: For `L`, drive −50 and 50. For `R`, drive 50 and −50.
        es: Con `L`, conducir −50 y 50. Con `R`, conducir 50 y −50.
    success: { en: You passed your driving test!, es: ¡Aprobaste el examen de conducir! }
    solution:
      blocks: *finished
    wrong:
      - blocks: |
          loop:
            readCommand()
            if command() == "F":
              call drive(100, 100)
            if command() == "B":
              call drive(-100, -100)
            if command() == "R":
              call drive(-50, 50)
            if command() == "L":
              call drive(50, -50)
          function drive(leftSpeed, rightSpeed):
            motorSpeed(left, leftSpeed)
            motorSpeed(right, rightSpeed)
            wait(500)
            motorSpeed(left, 0)
            motorSpeed(right, 0)

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Use a **Bluetooth Low Energy** module, such as an HM-10. An HC-05 or HC-06 won’t work.
        - Leave **pins 0 and 1 empty** while you upload. If the module says "Level 3.3V", leave its RX unwired: this car only listens.
        - Four AA batteries drive the motors, and a USB power bank can feed the Uno.
        - Open the **Control** tab and connect. The same arrows now drive the real car.
      es: |
        - Usa un módulo **Bluetooth Low Energy**, como el HM-10. Un HC-05 o un HC-06 no sirven.
        - Deja **libres los pines 0 y 1** mientras cargas el programa. Si el módulo dice «Level 3.3V», no conectes su RX: este coche solo escucha.
        - Cuatro pilas AA mueven los motores, y una batería USB puede alimentar la Uno.
        - Abre la pestaña **Control** y conéctate. Las mismas flechas conducen ahora el coche de verdad.
    figure: { partsList: {} }

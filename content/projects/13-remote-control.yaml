id: 3529f4b0-1958-40fd-b2bd-9ed256eb22a5
lessonId: 57e4fc6d-c9e9-45c5-b20a-a4250729802a
title: { en: Remote control, es: Control remoto }
summary:
  en: Switch a lamp and steer a servo from your phone.
  es: Enciende una lámpara y mueve un servo desde tu teléfono.
outcome:
  en: You can make a circuit obey commands sent over Bluetooth.
  es: Sabes hacer que un circuito obedezca comandos enviados por Bluetooth.
level: 4
cover: remote-control
steps:
  - id: try-it
    type: info
    title: { en: Words through the air, es: Palabras por el aire }
    body:
      en: |
        Each control on this pad sends a short line of text, called a **command**. The blue **Bluetooth module** catches it and passes it to the board.

        Press **A** and **B**, then drag slider **S1**.
      es: |
        Cada control de este mando envía una línea corta de texto: un **comando**. El **módulo Bluetooth** azul la recibe y se la pasa a la placa.

        Pulsa **A** y **B**, y luego mueve el deslizador **S1**.
    figure:
      circuit:
        from: led-on-pin-13
        parts:
          led: { color: yellow }
          module: &module { type: bluetoothModule, at: [350, 10] }
          servo: &servo { type: servo, at: [320, 270] }
        wires:
          - module:vcc uno:5V
          - module:gnd uno:GND2
          - module:tx uno:0
          - module:rx uno:1
          - servo:vcc uno:5V
          - servo:gnd uno:GND3
          - servo:signal uno:9
        blocks: &finished |
          loop:
            readCommand()
            if command() == "a":
              digitalWrite(13, HIGH)
            if command() == "b":
              digitalWrite(13, LOW)
            if command() == "S1":
              servoWrite(9, map(commandValue(), 0, 255, 0, 180))
      caption: { en: This is what you will build., es: Esto es lo que vas a construir. }

  - id: wire-the-module
    type: build
    title: { en: Wire the module, es: Conecta el módulo }
    body:
      en: |
        Give the module power: **VCC** to **5V**, and **GND** to **GND**.

        **TX** sends and **RX** receives, so those wires cross: the module’s **TX** goes to **pin 0** (RX), and its **RX** to **pin 1** (TX).
      es: |
        Alimenta el módulo: **VCC** a **5V** y **GND** a **GND**.

        **TX** envía y **RX** recibe, así que esos cables se cruzan: el **TX** del módulo va al **pin 0** (RX), y su **RX** al **pin 1** (TX).
    goal:
      - type: connection
        title: { en: The module’s TX goes to pin 0, es: El TX del módulo va al pin 0 }
        from: bluetoothModule:tx
        to: uno:0
      - type: connection
        title: { en: The module’s RX goes to pin 1, es: El RX del módulo va al pin 1 }
        from: bluetoothModule:rx
        to: uno:1
      - &lampTurnsOn
        type: behavior
        title: { en: Button A turns the lamp on, es: El botón A enciende la lámpara }
        inputs: [{ atMs: 1000, part: bluetoothModule, value: a }]
        expect:
          - { of: led, stays: off, fromMs: 100, toMs: 1000 }
          - { of: led, stays: on, fromMs: 2200, toMs: 3000 }
    hints:
      - en: Tap the module to list its four pins. Each one needs a wire.
        es: Toca el módulo para ver sus cuatro pines. Cada uno necesita un cable.
      - en: Pins 0 and 1 are at the right end of the board’s top row.
        es: Los pines 0 y 1 están en el extremo derecho de la fila de arriba de la placa.
    success:
      en: Done! Try button A.
      es: ¡Listo! Prueba el botón A.
    starter:
      from: led-on-pin-13
      parts:
        led: { color: yellow }
        module: *module
      blocks: |
        loop:
          readCommand()
          if command() == "a":
            digitalWrite(13, HIGH)
    solution:
      wires: ['module:vcc uno:5V', 'module:gnd uno:GND2', 'module:tx uno:0', 'module:rx uno:1']
    wrong:
      - remove: ['module:tx uno:0', 'module:rx uno:1']
        wires: ['module:tx uno:1', 'module:rx uno:0']
      - remove: ['module:vcc uno:5V']

  - id: lamp-off
    type: blocks
    title: { en: Add an off button, es: Añade un botón de apagado }
    body:
      en: |
        The program waits for a command, then checks which one came. So far it only knows `a`.

        Button **B** sends a small `b`. Make that command turn the lamp **off**.
      es: |
        El programa espera un comando y luego mira cuál ha llegado. De momento solo conoce `a`.

        El botón **B** envía una `b` minúscula. Haz que ese comando **apague** la lámpara.
    goal:
      - *lampTurnsOn
      - &lampTurnsOff
        type: behavior
        title: { en: Only button B turns the lamp off, es: Solo el botón B apaga la lámpara }
        inputs:
          - { atMs: 500, part: bluetoothModule, value: a }
          - { atMs: 2000, part: bluetoothModule, value: F }
          - { atMs: 3500, part: bluetoothModule, value: b }
        expect:
          - { of: led, stays: on, fromMs: 1700, toMs: 3500 }
          - { of: led, stays: off, fromMs: 4700, toMs: 5500 }
    hints:
      - en: Duplicate the **if** block. In the copy, change `a` to `b` and HIGH to LOW.
        es: Duplica el bloque **si**. En la copia, cambia `a` por `b` y HIGH por LOW.
      - en: Capitals count. A big `B` is another command, the one that the down arrow sends.
        es: Las mayúsculas cuentan. La `B` mayúscula es otro comando, el que envía la flecha hacia abajo.
    success: { en: 'On and off, without touching the board.', es: 'Se enciende y se apaga sin tocar la placa.' }
    solution:
      blocks: |
        loop:
          readCommand()
          if command() == "a":
            digitalWrite(13, HIGH)
          if command() == "b":
            digitalWrite(13, LOW)
    wrong:
      - blocks: |
          loop:
            readCommand()
            if command() == "a":
              digitalWrite(13, HIGH)
            else:
              digitalWrite(13, LOW)

  - id: slider-quiz
    type: quiz
    title: { en: A command with a number, es: Un comando con un número }
    body:
      en: |
        A slider sends its name and a **value** from 0 to 255, such as `S1:128`. A servo turns from 0° to 180°.

        You want the whole slider to match the whole turn. Where should the servo point for `S1:128`?
      es: |
        Un deslizador envía su nombre y un **valor** de 0 a 255, como `S1:128`. Un servo gira de 0° a 180°.

        Quieres que todo el deslizador corresponda a todo el giro. ¿Adónde debe apuntar el servo con `S1:128`?
    options:
      - text: 128°
        explanation:
          en: Then the servo would reach its end at 180, and the rest of the slider would do nothing.
          es: Entonces el servo llegaría al tope en 180, y el resto del deslizador no haría nada.
      - text: 90°
        isCorrect: true
        explanation:
          en: 128 is halfway along the slider, and 90° is half the turn. The **map** block does this sum for you.
          es: 128 es la mitad del deslizador, y 90° es la mitad del giro. El bloque **convertir** hace esa cuenta por ti.
      - text: 1°
        explanation:
          en: The 1 belongs to the slider’s name. The value comes after the colon.
          es: El 1 es parte del nombre del deslizador. El valor va después de los dos puntos.

  - id: steer-the-servo
    type: build
    title: { en: Steer a servo, es: Mueve un servo }
    body:
      en: |
        Add a **servo**. Wire its power to **5V** and **GND**, and its signal to **pin 9**.

        In the code, when the command is `S1`, **map** the command’s value from 0–255 to 0–180 and turn the servo to that angle.
      es: |
        Añade un **servo**. Conecta su alimentación a **5V** y **GND**, y su señal al **pin 9**.

        En el código, cuando el comando sea `S1`, usa **convertir** para pasar su valor de 0–255 a 0–180, y gira el servo a ese ángulo.
    goal:
      - type: part
        title: { en: The circuit has a servo, es: El circuito tiene un servo }
        part: servo
      - type: behavior
        title: { en: Slider S1 turns the servo from 0° to 180°, es: El deslizador S1 gira el servo de 0° a 180° }
        inputs:
          - { atMs: 500, part: bluetoothModule, value: 'S1:255' }
          - { atMs: 2000, part: bluetoothModule, value: 'S1:85' }
          - { atMs: 3500, part: bluetoothModule, value: 'S1:0' }
        expect:
          - { of: servo, becomes: 180, fromMs: 500, toMs: 2000 }
          - { of: servo, stays: 60, fromMs: 3200, toMs: 3500 }
          - { of: servo, becomes: 0, fromMs: 3500, toMs: 5000 }
      - type: behavior
        title: { en: The buttons leave the servo still, es: Los botones no mueven el servo }
        inputs:
          - { atMs: 500, part: bluetoothModule, value: 'S1:255' }
          - { atMs: 2000, part: bluetoothModule, value: a }
        expect:
          - { of: servo, stays: 180, fromMs: 1700, toMs: 3500 }
      - *lampTurnsOff
    hints:
      - en: Add a third **if** block that compares the command with `S1`. The S is a capital.
        es: Añade un tercer bloque **si** que compare el comando con `S1`. La S es mayúscula.
      - en: Put a servo block inside it, and **map** in its angle. The **command value** block is under **Serial**.
        es: Pon dentro un bloque de servo, y **convertir** en su ángulo. El bloque **valor del comando** está en **Serie**.
    success: { en: The servo follows your finger., es: El servo sigue a tu dedo. }
    solution:
      parts: { servo: *servo }
      wires: ['servo:vcc uno:5V', 'servo:gnd uno:GND3', 'servo:signal uno:9']
      blocks: *finished
    wrong:
      - blocks: |
          loop:
            readCommand()
            if command() == "a":
              digitalWrite(13, HIGH)
            else if command() == "b":
              digitalWrite(13, LOW)
            else if command() == "S1":
              servoWrite(9, commandValue())
      - remove: ['servo:gnd uno:GND3']

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        You need a **Bluetooth Low Energy** module, such as an HM-10. An HC-05 or HC-06 won’t work.

        1. Copy your program from **C view** and upload it with the Arduino IDE. Leave **pins 0 and 1 empty** while you upload.
        2. Unplug the board and wire the parts. Share the 5V pin through the breadboard’s + rail.
        3. If the module says "Level 3.3V", put 1 kΩ between pin 1 and its RX, and 2 kΩ between its RX and GND.
        4. Power the board, open the **Control** tab and connect. The same pad now drives the real thing.
      es: |
        Necesitas un módulo **Bluetooth Low Energy**, como el HM-10. Un HC-05 o un HC-06 no sirven.

        1. Copia tu programa desde **Vista C** y cárgalo con el Arduino IDE. Deja **libres los pines 0 y 1** mientras lo cargas.
        2. Desenchufa la placa y conecta las piezas. Reparte el pin de 5V con el riel + de la protoboard.
        3. Si el módulo dice «Level 3.3V», pon 1 kΩ entre el pin 1 y su RX, y 2 kΩ entre su RX y GND.
        4. Enchufa la placa, abre la pestaña **Control** y conéctate. El mismo mando maneja ahora el circuito real.
    figure: { partsList: {} }

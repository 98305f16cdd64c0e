id: 2f2f6c67-6c52-42e4-aa47-dc32b97c1235
title: { en: Give it orders, es: Dale órdenes }
outcome: { en: Now you can control a circuit by sending it text., es: Ya sabes controlar un circuito enviándole texto. }
teaches: [serial-wiring, serial-line-ending]
steps:
  - id: both-ways
    type: info
    title: { en: Serial works both ways, es: Mensajes en los dos sentidos }
    body:
      en: |
        You can type to the board too. **Serial read line** waits for your message and hands it to the program.

        Try it: send `on`, and then `off`.
      es: |
        Tú también puedes escribirle a la placa. **leer línea de serie** espera tu mensaje y se lo pasa al programa.

        Pruébalo: envía `on` para encender y `off` para apagar.
    figure:
      circuit:
        from: led-on-pin-9
        blocks: &both-ways
          en: |
            loop:
              set word = readLine()
              if word == "on":
                digitalWrite(9, HIGH)
              else if word == "off":
                digitalWrite(9, LOW)
          es: |
            loop:
              set palabra = readLine()
              if palabra == "on":
                digitalWrite(9, HIGH)
              else if palabra == "off":
                digitalWrite(9, LOW)

  - id: off-command
    type: blocks
    title: { en: Teach it a word, es: Una palabra nueva }
    body:
      en: It understands `on`. Make `off` turn the LED off. Any other word should change nothing.
      es: Ya entiende `on`. Haz que `off` apague el LED. Cualquier otra palabra no debe cambiar nada.
    starter:
      from: led-on-pin-9
      blocks:
        en: |
          loop:
            set word = readLine()
            if word == "on":
              digitalWrite(9, HIGH)
        es: |
          loop:
            set palabra = readLine()
            if palabra == "on":
              digitalWrite(9, HIGH)
    goal:
      - type: behavior
        title: { en: “on” and “off” switch the LED, es: «on» y «off» controlan el LED }
        inputs:
          - { atMs: 500, serial: on }
          - { atMs: 2000, serial: off }
        expect:
          - { of: led, becomes: on, fromMs: 500, toMs: 1800 }
          - { of: led, stays: off, fromMs: 3200, toMs: 4000 }
      - type: behavior
        title: { en: Other words change nothing, es: Otras palabras no cambian nada }
        inputs:
          - { atMs: 500, serial: on }
          - { atMs: 2000, serial: pizza }
        expect:
          - { of: led, stays: on, fromMs: 1800, toMs: 4000 }
    hints:
      - en: Select the if block and tap **Duplicate**, or add an **else if**.
        es: Selecciona el bloque si y toca **Duplicar**, o añade un **si no, si**.
      - en: The new condition is `word = off`, with off as text. Inside, set pin 9 to LOW.
        es: La condición nueva es `palabra = off`, con off como texto. Dentro, pon el pin 9 en LOW.
    success: { en: Ready! Send your orders from Serial., es: ¡Listo! Envía tus órdenes desde Serie. }
    solution:
      blocks: *both-ways
    wrong:
      - blocks: |
          loop:
            digitalWrite(9, readLine() == "on")

  - id: exact-words
    type: quiz
    title: { en: Say it exactly, es: Dilo tal cual }
    body:
      en: The LED is off. You send “turn on”. What happens?
      es: El LED está apagado. Envías «luz on». ¿Qué pasa?
    isPrediction: true
    figure:
      circuit: {}
      caption: { en: 'Send it, and then send the exact word.', es: 'Envíalo, y luego envía la palabra exacta.' }
    inputs: [{ atMs: 200, serial: turn on }]
    options:
      - text: { en: The LED lights, es: El LED se enciende }
        explanation:
          en: You know what it means, but the board only checks whether two texts are exactly the same.
          es: Tú entiendes lo que significa, pero la placa solo mira si dos textos son idénticos.
      - text: { en: The program stops with an error, es: El programa se detiene con un error }
        explanation:
          en: An unknown message is not an error. Both conditions are simply false.
          es: Un mensaje desconocido no es un error. Simplemente, no se cumple ninguna condición.
      - text: { en: Nothing, es: Nada }
        isCorrect: true
        expect: [{ of: led, stays: off, toMs: 3000 }]
        explanation:
          en: The whole text must match, letter for letter. Even “ON” is different from “on”.
          es: Todo el texto debe coincidir, letra por letra. Hasta «ON» es distinto de «on».

  - id: commands
    type: info
    title: { en: An order with a number, es: Una orden con un número }
    body:
      en: |
        The sliders of this app’s **Control** tab send lines like `S1:128`.

        **read a command** waits for a line and splits it. **command** is the name, and **command value** is the number.
      es: |
        Los deslizadores de la pestaña **Control** de esta app envían líneas como `S1:128`.

        **leer un comando** espera una línea y la divide. **comando** es el nombre, y **valor del comando** es el número.
    figure:
      diagram: command-parts
      labels:
        command: { en: command, es: comando }
        value: { en: command value, es: valor del comando }

  - id: remote-dimmer
    type: blocks
    title: { en: A remote dimmer, es: Brillo a distancia }
    body:
      en: 'Every **S1** command gives full brightness. Make its number set the level instead: `S1:64` should be dim.'
      es: 'Cualquier comando **S1** da el brillo máximo. Haz que su número fije el nivel: `S1:64` debe dar una luz suave.'
    starter:
      blocks: |
        loop:
          readCommand()
          if command() == "S1":
            analogWrite(9, 255)
    goal:
      - type: behavior
        title: { en: The number sets the brightness, es: El número fija el brillo }
        inputs:
          - { atMs: 500, serial: 'S1:64' }
          - { atMs: 2000, serial: 'S1:200' }
        expect:
          - { of: led, becomes: 25, fromMs: 500, toMs: 1800 }
          - { of: led, becomes: 78, fromMs: 2000, toMs: 3300 }
    hints:
      - en: The level should come from the message, not from a fixed number.
        es: El nivel debe salir del mensaje, no de un número fijo.
      - en: Tap 255, choose **Block**, and pick **command value**.
        es: Toca 255, elige **Bloque** y luego **valor del comando**.
    success: { en: 'One command, 256 levels.', es: 'Un comando, 256 niveles.' }
    solution:
      blocks: |
        loop:
          readCommand()
          if command() == "S1":
            analogWrite(9, commandValue())
    wrong:
      - blocks: |
          loop:
            readCommand()
            if command() == "S1":
              analogWrite(9, 64)

  - id: cross-the-wires
    type: info
    title: { en: Mouth to ear, es: De la boca al oído }
    body:
      en: |
        A **Bluetooth module** carries the same messages by radio. It is the one part that belongs on pins 0 and 1.

        **TX** is a mouth and **RX** is an ear. So the wires cross: each TX goes to the other side’s RX.
      es: |
        Un **módulo Bluetooth** lleva los mismos mensajes por radio. Es la única pieza que sí va en los pines 0 y 1.

        **TX** es una boca y **RX** es un oído. Por eso los cables se cruzan: cada TX va al RX del otro lado.
    figure:
      diagram: tx-rx
      labels:
        module: { en: Module, es: Módulo }
        sends: { en: TX sends, es: TX envía }
        listens: { en: RX listens, es: RX escucha }
      caption:
        en: On a real board, unplug these two wires while you load a program.
        es: En una placa real, quita estos dos cables mientras cargas un programa.

  - id: wire-bluetooth
    type: build
    title: { en: Go wireless, es: Sin cable USB }
    body:
      en: The module has power. Wire its **TX** and **RX** legs to the correct serial pins of the Uno.
      es: El módulo ya tiene alimentación. Une sus patas **TX** y **RX** a los pines serie correctos de la Uno.
    starter:
      parts: { module: { type: bluetoothModule, at: [300, -60] } }
      wires: ['module:vcc uno:5V', 'module:gnd uno:GND3']
    goal:
      - type: behavior
        title: { en: The module’s commands reach the board, es: Los comandos del módulo llegan a la placa }
        inputs:
          - { atMs: 500, part: bluetoothModule, value: 'S1:255' }
        expect:
          - { of: led, becomes: on, fromMs: 500, toMs: 2000 }
      - type: connection
        title: { en: The board can answer the module, es: La placa puede responder al módulo }
        from: bluetoothModule:rx
        to: uno:1
    hints:
      - en: 'Read the labels on the Uno: RX is pin 0, and TX is pin 1.'
        es: 'Lee los rótulos de la Uno: RX es el pin 0 y TX es el pin 1.'
      - en: Wire the module’s TX to pin 0, and its RX to pin 1.
        es: Une el TX del módulo al pin 0, y su RX al pin 1.
    success: { en: 'The same program, now by radio!', es: '¡El mismo programa, ahora por radio!' }
    solution: { wires: ['module:tx uno:0', 'module:rx uno:1'] }
    wrong:
      - { remove: ['module:tx uno:0', 'module:rx uno:1'], wires: ['module:tx uno:1', 'module:rx uno:0'] }

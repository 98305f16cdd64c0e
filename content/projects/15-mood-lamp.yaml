id: deadd2a5-51ec-4759-8156-d30e4dd4b942
lessonId: aee42ec3-f3e3-4773-89ba-38438ffd5f65
title: { en: Mood lamp, es: Luz de ambiente }
summary:
  en: Change the colour of your room with a TV remote.
  es: Cambia el color de tu cuarto con un mando a distancia.
outcome:
  en: You can make a circuit obey an infrared remote.
  es: Sabes hacer que un circuito obedezca a un mando infrarrojo.
level: 3
cover: mood-lamp
teaches: [part-unpowered/irReceiver, open-circuit/irReceiver]
steps:
  - id: try-it
    type: info
    title: { en: Paint the room, es: Pinta el cuarto }
    body:
      en: Press **0**, **1** and **2** on the remote. Then press **3** again and again.
      es: Pulsa **0**, **1** y **2** en el mando. Luego pulsa **3** varias veces.
    figure:
      circuit:
        from: mood-lamp
        blocks:
          en: |
            setup:
              pixelFill(pixels, "#ff8000")
            loop:
              if remotePressed(remote):
                if remoteIs(remote, digit1):
                  pixelFill(pixels, "#ff0000")
                if remoteIs(remote, digit2):
                  pixelFill(pixels, "#0000ff")
                if remoteIs(remote, digit0):
                  pixelFill(pixels, "#000000")
                if remoteIs(remote, digit3):
                  change hue by 60
                  pixelFill(pixels, hueColor(hue))
              wait(20)
          es: |
            setup:
              pixelFill(pixels, "#ff8000")
            loop:
              if remotePressed(remote):
                if remoteIs(remote, digit1):
                  pixelFill(pixels, "#ff0000")
                if remoteIs(remote, digit2):
                  pixelFill(pixels, "#0000ff")
                if remoteIs(remote, digit0):
                  pixelFill(pixels, "#000000")
                if remoteIs(remote, digit3):
                  change matiz by 60
                  pixelFill(pixels, hueColor(matiz))
              wait(20)

  - id: key-codes
    type: quiz
    title: { en: Invisible flashes, es: Destellos invisibles }
    body:
      en: A remote sends codes as flashes of invisible **infrared** light. Key 1 sends **12**. What does key 2 send?
      es: Un mando envía códigos con destellos invisibles de luz **infrarroja**. La tecla 1 envía **12**. ¿Qué envía la 2?
    isPrediction: true
    figure:
      circuit:
        from: mood-lamp
        remove: [pixels]
        scene: null
        blocks: |
          loop:
            if remotePressed(remote):
              print(remoteCode(remote))
            wait(20)
      caption: { en: 'Press 2, then try other keys.', es: Pulsa 2 y luego prueba otras teclas. }
    inputs:
      - { atMs: 300, part: irReceiver, value: 24 }
      - { atMs: 800, part: irReceiver, value: 24 }
    options:
      - text: { en: 12 as well, es: También 12 }
        explanation:
          en: Then the board could not tell the two keys apart.
          es: Entonces la placa no podría distinguir las dos teclas.
      - text: { en: A new code each time, es: Un código nuevo cada vez }
        explanation:
          en: The board could never learn which key that was.
          es: La placa nunca podría saber qué tecla fue.
      - text: { en: A code of its own, es: Un código propio }
        isCorrect: true
        expect: [{ printsNumbers: [24, 24], toMs: 1500 }]
        explanation:
          en: Key 2 always sends 24. The **last key** block knows all the codes, so you just pick the key.
          es: La tecla 2 siempre envía 24. El bloque **última tecla** conoce todos los códigos, así que tú solo eliges la tecla.

  - id: wire-the-receiver
    type: build
    title: { en: Give it an eye, es: Ponle un ojo }
    body:
      en: The **IR receiver** sees the flashes. Wire its **OUT** to **pin 2**, **GND** to **GND** and **VCC** to **5V**.
      es: El **receptor IR** ve los destellos. Une su **OUT** al **pin 2**, **GND** a **GND** y **VCC** a **5V**.
    starter:
      from: mood-lamp
      remove: ['remote:out uno:2', 'remote:gnd uno:GND3', 'remote:vcc uno:5V']
      blocks: |
        loop:
          if remotePressed(remote):
            if remoteIs(remote, digit1):
              pixelFill(pixels, "#ff0000")
          wait(20)
    goal:
      - type: behavior
        title: { en: Key 1 turns the lamp red, es: La tecla 1 pone la luz roja }
        inputs:
          - { atMs: 300, part: irReceiver, value: 74 }
          - { atMs: 1300, part: irReceiver, value: 12 }
        expect:
          - { of: pixelStrip, stays: off, fromMs: 1000, toMs: 1300 }
          - { of: pixelStrip, stays: { color: red }, fromMs: 2000, toMs: 2300 }
      - { type: safety, title: { en: The circuit is safe, es: El circuito es seguro } }
    hints:
      - en: The receiver is the small part with three legs. Tap it to list them.
        es: El receptor es la pieza pequeña de tres patas. Tócalo para verlas.
      - en: From the left, its legs are OUT, GND and VCC. 5V is on the Uno’s bottom edge.
        es: Desde la izquierda, sus patas son OUT, GND y VCC. 5V está en el borde de abajo de la Uno.
    success: { en: The remote is under Sensors. Try key 1!, es: El mando está en Sensores. ¡Prueba el 1! }
    solution: { wires: ['remote:out uno:2', 'remote:gnd uno:GND3', 'remote:vcc uno:5V'] }
    wrong:
      - { remove: ['remote:vcc uno:5V'] }

  - id: more-moods
    type: blocks
    title: { en: Two more keys, es: Dos teclas más }
    body:
      en: Key 1 fills the ring with red. Make key **2** fill it with **blue**, and key **0** turn it **off**.
      es: La tecla 1 llena el anillo de rojo. Haz que la **2** lo llene de **azul** y que la **0** lo **apague**.
    goal:
      - &redAndBlue
        type: behavior
        title: { en: 'Key 1 is red, and key 2 is blue', es: La tecla 1 es rojo y la 2 es azul }
        inputs:
          - { atMs: 300, part: irReceiver, value: 12 }
          - { atMs: 1300, part: irReceiver, value: 24 }
          - { atMs: 2300, part: irReceiver, value: 12 }
        expect:
          - { of: pixelStrip, stays: { color: red }, fromMs: 1000, toMs: 1300 }
          - { of: pixelStrip, stays: { color: blue }, fromMs: 2000, toMs: 2300 }
          - { of: pixelStrip, stays: { color: red }, fromMs: 3000, toMs: 3300 }
      - &turnsOff
        type: behavior
        title: { en: Only key 0 turns it off, es: Solo la tecla 0 la apaga }
        inputs:
          - { atMs: 300, part: irReceiver, value: 12 }
          - { atMs: 1300, part: irReceiver, value: 74 }
          - { atMs: 2300, part: irReceiver, value: 22 }
        expect:
          - { of: pixelStrip, stays: { color: red }, fromMs: 1000, toMs: 1300 }
          - { of: pixelStrip, stays: { color: red }, fromMs: 2000, toMs: 2300 }
          - { of: pixelStrip, stays: off, fromMs: 3000, toMs: 3300 }
    hints:
      - en: Select the inner **if** and duplicate it. In the copy, tap the key and the colour to change them.
        es: Selecciona el **si** de dentro y duplícalo. En la copia, toca la tecla y el color para cambiarlos.
      - en: For key 0, choose the black colour, **off**.
        es: Para la tecla 0, elige el color negro, **apagado**.
    success: { en: No need to get out of bed., es: Ya no hace falta salir de la cama. }
    solution:
      blocks: |
        loop:
          if remotePressed(remote):
            if remoteIs(remote, digit1):
              pixelFill(pixels, "#ff0000")
            if remoteIs(remote, digit2):
              pixelFill(pixels, "#0000ff")
            if remoteIs(remote, digit0):
              pixelFill(pixels, "#000000")
          wait(20)
    right:
      - blocks: |
          loop:
            if remotePressed(remote):
              if remoteIs(remote, digit1):
                pixelFill(pixels, "#ff0000")
              else if remoteIs(remote, digit2):
                pixelFill(pixels, "#0000ff")
              else if remoteCode(remote) == 22:
                pixelFill(pixels, "#000000")
            wait(20)
    wrong:
      - blocks: |
          loop:
            if remotePressed(remote):
              if remoteIs(remote, digit1):
                pixelFill(pixels, "#ff0000")
              else if remoteIs(remote, digit2):
                pixelFill(pixels, "#0000ff")
              else:
                pixelFill(pixels, "#000000")
            wait(20)

  - id: color-wheel
    type: quiz
    title: { en: Around the rainbow, es: La vuelta al arcoíris }
    body:
      en: One number, the **hue**, picks any colour. Slide it until the room is **purple**.
      es: Un número, el **matiz**, elige el color. Muévelo hasta que el cuarto quede **morado**.
    figure:
      circuit:
        remove: [remote]
        blocks:
          en: |
            setup:
              set hue = 0
              pixelFill(pixels, hueColor(hue))
          es: |
            setup:
              set matiz = 0
              pixelFill(pixels, hueColor(matiz))
    tuning:
      line: 2
      label: { en: hue, es: matiz }
      start: 0
      min: 0
      max: 360
      step: 20
      goal:
        - type: behavior
          title: { en: The lamp is purple, es: La luz es morada }
          expect: [{ of: pixelStrip, stays: { color: purple }, fromMs: 200, toMs: 500 }]
      right:
        - 280
        - 300
        - 320
      wrong:
        - 240
        - 360
      explanation:
        en: 'Hue goes round like a wheel: red at 0, green at 120, blue at 240, and red again at 360.'
        es: 'El matiz gira como una rueda: rojo en 0, verde en 120, azul en 240 y otra vez rojo en 360.'

  - id: next-color
    type: blocks
    title: { en: 'One key, many colours', es: La tecla arcoíris }
    body:
      en: In the last **if**, key **3** shows the colour of **hue**, which never changes. Add **60** to it at each press, before the ring is filled.
      es: En el último **si**, la tecla **3** muestra el color de **matiz**, que nunca cambia. Súmale **60** en cada pulsación, antes de llenar el anillo.
    starter:
      blocks:
        en: |
          variables hue
          loop:
            if remotePressed(remote):
              if remoteIs(remote, digit1):
                pixelFill(pixels, "#ff0000")
              if remoteIs(remote, digit2):
                pixelFill(pixels, "#0000ff")
              if remoteIs(remote, digit0):
                pixelFill(pixels, "#000000")
              if remoteIs(remote, digit3):
                pixelFill(pixels, hueColor(hue))
            wait(20)
        es: |
          variables matiz
          loop:
            if remotePressed(remote):
              if remoteIs(remote, digit1):
                pixelFill(pixels, "#ff0000")
              if remoteIs(remote, digit2):
                pixelFill(pixels, "#0000ff")
              if remoteIs(remote, digit0):
                pixelFill(pixels, "#000000")
              if remoteIs(remote, digit3):
                pixelFill(pixels, hueColor(matiz))
            wait(20)
    goal:
      - type: behavior
        title: { en: 'Key 3 gives yellow, green, then cyan', es: 'La tecla 3 da amarillo, verde y cian' }
        inputs:
          - { atMs: 300, part: irReceiver, value: 94 }
          - { atMs: 1300, part: irReceiver, value: 94 }
          - { atMs: 2300, part: irReceiver, value: 94 }
        expect:
          - { of: pixelStrip, stays: { color: yellow }, fromMs: 1000, toMs: 1300 }
          - { of: pixelStrip, stays: { color: green }, fromMs: 2000, toMs: 2300 }
          - { of: pixelStrip, stays: { color: cyan }, fromMs: 3000, toMs: 3300 }
      - *redAndBlue
      - *turnsOff
    hints:
      - en: Use **change**, under **Variables**. Set its number to 60.
        es: Usa **cambiar**, en **Variables**. Pon 60 como número.
      - en: It goes inside the if for key 3, above **fill**.
        es: Va dentro del si de la tecla 3, encima de **llenar**.
    success: { en: A colour for every mood., es: Un color para cada momento. }
    solution:
      blocks:
        en: |
          loop:
            if remotePressed(remote):
              if remoteIs(remote, digit1):
                pixelFill(pixels, "#ff0000")
              if remoteIs(remote, digit2):
                pixelFill(pixels, "#0000ff")
              if remoteIs(remote, digit0):
                pixelFill(pixels, "#000000")
              if remoteIs(remote, digit3):
                change hue by 60
                pixelFill(pixels, hueColor(hue))
            wait(20)
        es: |
          loop:
            if remotePressed(remote):
              if remoteIs(remote, digit1):
                pixelFill(pixels, "#ff0000")
              if remoteIs(remote, digit2):
                pixelFill(pixels, "#0000ff")
              if remoteIs(remote, digit0):
                pixelFill(pixels, "#000000")
              if remoteIs(remote, digit3):
                change matiz by 60
                pixelFill(pixels, hueColor(matiz))
            wait(20)
    wrong:
      - blocks: |
          loop:
            if remotePressed(remote):
              if remoteIs(remote, digit1):
                pixelFill(pixels, "#ff0000")
              if remoteIs(remote, digit2):
                pixelFill(pixels, "#0000ff")
              if remoteIs(remote, digit0):
                pixelFill(pixels, "#000000")
              if remoteIs(remote, digit3):
                set hue = 60
                pixelFill(pixels, hueColor(hue))
            wait(20)
      - blocks: |
          loop:
            if remotePressed(remote):
              if remoteIs(remote, digit1):
                pixelFill(pixels, "#ff0000")
              if remoteIs(remote, digit2):
                pixelFill(pixels, "#0000ff")
              if remoteIs(remote, digit0):
                pixelFill(pixels, "#000000")
              if remoteIs(remote, digit3):
                pixelFill(pixels, hueColor(hue))
            change hue by 60
            wait(20)

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Receivers differ in the order of their legs. Check yours before you plug in the board.
        - Another remote sends other codes. Print **last code** to find them.
        - Point the remote at a phone’s front camera and press a key. Many cameras can see the flashes!
        - USB can power 12 pixels in these colours. Full white, or more pixels, needs a 5 V supply of its own.
      es: |
        - El orden de las patas cambia según el receptor. Revisa el tuyo antes de enchufar la placa.
        - Otro mando envía otros códigos. Imprime **último código** para averiguarlos.
        - Apunta el mando a la cámara frontal de un teléfono y pulsa una tecla. ¡Muchas cámaras ven los destellos!
        - El USB alcanza para 12 píxeles con estos colores. En blanco, o con más píxeles, hace falta una fuente de 5 V aparte.
    figure: { partsList: {} }

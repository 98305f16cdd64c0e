id: 80b7d45a-40ee-4279-945f-f75a36879b1d
title: { en: Press a button, es: Usa un pulsador }
outcome:
  en: Now you can wire a button and read it with a pull-up.
  es: Ya sabes conectar un pulsador y leerlo con pull-up.
teaches: [floating-input, input-stuck, open-circuit/pushButton]
steps:
  - id: inside-a-button
    type: info
    title: { en: A bridge that you press, es: Un puente que se presiona }
    body:
      en: |
        A **push button** has four legs, but only two sides. The two legs of a side are always joined.

        Pressing it makes a bridge from side 1 to side 2. So always use one leg from **each side**.
      es: |
        Un **pulsador** tiene cuatro patas, pero solo dos lados. Las dos patas de un lado siempre están unidas.

        Al presionarlo, se forma un puente del lado 1 al lado 2. Por eso, usa siempre una pata de **cada lado**.
    figure:
      diagram: button-inside
      labels:
        released: { en: Released, es: Suelto }
        pressed: { en: Pressed, es: Presionado }

  - id: flashlight
    type: build
    title: { en: A flashlight, es: Una linterna }
    body:
      en: Add one wire so that the LED lights only while the button is pressed. Press **Run** and hold the button.
      es: Añade un cable para que el LED se encienda solo al presionar el pulsador. Pulsa **Ejecutar** y pruébalo.
    starter:
      from: led-on-5v
      remove: ['uno:5V r1:1']
      parts: { button: { type: pushButton, at: [150, 220] } }
      wires: ['uno:5V button:1a']
    goal:
      - type: behavior
        title: { en: The LED is on only while you press, es: El LED solo se enciende mientras presionas }
        inputs:
          - { atMs: 0, part: pushButton, value: 0 }
          - { atMs: 2000, part: pushButton, value: 1 }
        expect:
          - { of: led, stays: off, fromMs: 1200, toMs: 2000 }
          - { of: led, stays: on, fromMs: 3200, toMs: 4000 }
    hints:
      - en: 5V arrives on the left side. The current must leave by the other side.
        es: Los 5V llegan por el lado izquierdo. La corriente debe salir por el otro.
      - en: Wire a right leg of the button to the resistor’s free leg.
        es: Une una pata derecha del pulsador con la pata libre de la resistencia.
    success: { en: Your finger closes the circuit!, es: ¡Tu dedo cierra el circuito! }
    solution: { wires: ['button:2b r1:1'] }
    wrong:
      - { remove: ['button:2b r1:1'], wires: ['button:1b r1:1'] }

  - id: floating
    type: quiz
    title: { en: A pin with nothing on it, es: Un pin sin nada }
    body:
      en: 'A pin can listen too: digitalRead tells you if it is HIGH or LOW. What does a pin that is joined to nothing read?'
      es: 'Un pin también puede escuchar: digitalRead dice si está en HIGH o en LOW. ¿Qué lee un pin que no está unido a nada?'
    isPrediction: true
    figure:
      circuit:
        from: bare-uno
        blocks: |
          loop:
            print(digitalRead(2))
            wait(400)
      caption:
        en: Pin 2 is joined to nothing. 1 is HIGH and 0 is LOW.
        es: El pin 2 no está unido a nada. 1 es HIGH y 0 es LOW.
    options:
      - text: { en: Always LOW, es: Siempre LOW }
        explanation:
          en: LOW means joined to GND. Joined to nothing is not the same thing.
          es: LOW significa unido a GND. No estar unido a nada es otra cosa.
      - text: { en: Always HIGH, es: Siempre HIGH }
        explanation:
          en: HIGH needs volts from somewhere, and nothing is giving any.
          es: Para HIGH hacen falta voltios, y nada se los da.
      - text: { en: It could be either, es: Puede ser cualquiera }
        isCorrect: true
        explanation:
          en: The pin is **floating**. Like an antenna, it picks up electrical noise. A released button leaves a pin like this.
          es: El pin está **flotando**. Capta ruido eléctrico, como una antena. Un pulsador suelto deja el pin así.
        expect: [{ prints: ['0', '1', '0'], toMs: 5000 }]

  - id: pull-up
    type: info
    title: { en: The pull-up, es: El pull-up }
    body:
      en: |
        The Uno has a cure for floating: a **pull-up**, a resistor inside it that gently pulls the pin to 5V.

        Wire the button from the pin to GND, and use **read with pull-up**. Released reads **HIGH**. Pressed reads **LOW**.
      es: |
        La Uno tiene un remedio para los pines flotantes: el **pull-up**, una resistencia interna que lleva suavemente el pin a 5V.

        Conecta el pulsador entre el pin y GND, y usa **leer con pull-up**. Suelto da **HIGH**. Presionado da **LOW**.
    figure:
      diagram: pull-up
      labels:
        released: { en: Released, es: Suelto }
        pressed: { en: Pressed, es: Presionado }

  - id: wire-an-input
    type: build
    title: { en: The board listens, es: La placa escucha }
    body:
      en: Wire one side of the button to **pin 2** and the other to **GND**. **Serial** will show 1 for HIGH and 0 for LOW.
      es: Une un lado del pulsador al **pin 2** y el otro a **GND**. En **Serie** verás 1 para HIGH y 0 para LOW.
    starter:
      from: button-and-led
      remove: ['uno:2 button:2b', 'button:1b uno:GND1']
      blocks: |
        loop:
          print(digitalReadPullup(2))
          wait(300)
    goal:
      - type: behavior
        title: { en: It prints 1 when released and 0 when pressed, es: Imprime 1 si está suelto y 0 si está presionado }
        inputs:
          - { atMs: 0, part: pushButton, value: 0 }
          - { atMs: 2000, part: pushButton, value: 1 }
        expect:
          - { lastNumber: 1, toMs: 1900 }
          - { lastNumber: 0, fromMs: 2000, toMs: 3900 }
      - type: safety
        title: { en: The circuit is safe, es: El circuito es seguro }
    hints:
      - en: 'You need no resistor: the pull-up is inside the board.'
        es: 'No necesitas resistencia: el pull-up está dentro de la placa.'
      - en: Wire a right leg to pin 2, and a left leg to GND.
        es: Une una pata derecha al pin 2 y una pata izquierda a GND.
    success: { en: The board can feel your finger., es: La placa ya nota tu dedo. }
    solution: { wires: ['uno:2 button:2b', 'button:1b uno:GND1'] }
    wrong:
      - { remove: ['button:1b uno:GND1'], wires: ['button:2a uno:GND1'] }

  - id: not
    type: info
    title: { en: Turn it around with not, es: Dale la vuelta con «no» }
    body:
      en: |
        Pressed reads LOW, which feels backwards. The **not** block turns LOW into HIGH, and HIGH into LOW.

        Read these two blocks together as “the button is pressed”.
      es: |
        Presionado da LOW, y eso parece al revés. El bloque **no** convierte LOW en HIGH, y HIGH en LOW.

        Lee estos dos bloques juntos como «el pulsador está presionado».
    figure:
      caption: { en: This prints 1 while you press., es: Esto imprime 1 mientras presionas. }
      blocks: |
        loop:
          print(not digitalReadPullup(2))
          wait(300)

  - id: backwards-light
    type: blocks
    title: { en: The backwards light, es: La luz al revés }
    body:
      en: This LED goes **off** when you press. Make it light only while the button is pressed.
      es: Este LED se **apaga** al presionar. Haz que se encienda solo mientras presionas el pulsador.
    starter:
      from: button-and-led
      blocks: |
        loop:
          digitalWrite(9, digitalReadPullup(2))
          wait(20)
    goal:
      - type: behavior
        title: { en: The LED is on only while you press, es: El LED solo se enciende mientras presionas }
        inputs:
          - { atMs: 0, part: pushButton, value: 0 }
          - { atMs: 2000, part: pushButton, value: 1 }
          - { atMs: 4000, part: pushButton, value: 0 }
        expect:
          - { of: led, stays: off, fromMs: 1200, toMs: 2000 }
          - { of: led, stays: on, fromMs: 3200, toMs: 4000 }
          - { of: led, stays: off, fromMs: 5200, toMs: 6000 }
    hints:
      - en: The LED copies the pin, and a pressed button reads LOW. You need the opposite.
        es: El LED copia al pin, y un pulsador presionado da LOW. Necesitas lo contrario.
      - en: Tap **read with pull-up**, and pick **not** from the blocks. It wraps around the reading.
        es: Toca **leer con pull-up** y elige **no** entre los bloques. Se coloca alrededor de la lectura.
    success:
      en: 'Input, program, output: that is how every gadget works.'
      es: 'Entrada, programa y salida: así funciona cualquier aparato.'
    solution:
      blocks: |
        loop:
          digitalWrite(9, not digitalReadPullup(2))
          wait(20)
    wrong:
      - blocks: |
          loop:
            digitalWrite(9, not digitalRead(2))
            wait(20)

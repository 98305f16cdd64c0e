id: d2fe12d0-2e05-48c5-8825-39472093a72c
title: { en: Move to a real board, es: Pasa a una placa de verdad }
outcome:
  en: Now you can check a circuit, upload its sketch and track down a fault.
  es: Ya sabes revisar un circuito, cargar su sketch y encontrar una avería.
teaches: [board-difference]
steps:
  - id: real-parts
    type: info
    title: { en: Real parts, es: Piezas de verdad }
    body:
      en: |
        A starter kit has the parts that you know: an Uno, a breadboard, wires, LEDs and resistors. No kit? You can still do this whole lesson.

        Real resistors have no numbers on them. Read their coloured **bands**, with the gold one on the right.
      es: |
        Un kit de inicio trae las piezas que ya conoces: una Uno, una protoboard, cables, LED y resistencias. ¿No tienes kit? Puedes hacer toda la lección igualmente.

        Las resistencias reales no llevan números. Lee sus **bandas** de colores, con la dorada a la derecha.
    figure:
      diagram: resistor-bands
      labels:
        first: { en: 'red, red, brown', es: 'rojo, rojo, marrón' }
        second: { en: 'brown, black, red', es: 'marrón, negro, rojo' }
        third: { en: 'brown, black, orange', es: 'marrón, negro, naranja' }

  - id: unplug-first
    type: quiz
    title: { en: Before you touch a wire, es: Antes de tocar un cable }
    body:
      en: A real board cannot warn you about mistakes. Tap where you make it safe before moving a wire.
      es: Una placa de verdad no avisa de los errores. Toca dónde la dejas sin peligro antes de mover un cable.
    figure: { circuit: { from: bare-uno }, isLive: false }
    options:
      - at: uno:5
        text: { en: The digital pins, es: Los pines digitales }
        explanation:
          en: Setting every pin to LOW is not enough. The 5V pin is always on.
          es: No basta con poner todos los pines en LOW. El pin 5V siempre tiene corriente.
      - point: [42, 139]
        text: { en: The reset button, es: El botón de reinicio }
        explanation:
          en: Reset only starts the program again. The power stays on.
          es: Ese botón solo reinicia el programa. La placa sigue con corriente.
      - point: [28, 186]
        text: { en: The USB socket, es: El conector USB }
        isCorrect: true
        explanation:
          en: Unplug the USB cable. With no power, a slip does no harm. Use only USB or batteries, and never wire anything to a wall socket.
          es: Desenchufa el cable USB. Sin corriente, un descuido no rompe nada. Usa solo USB o pilas, y nunca conectes tus cables a un enchufe de la pared.

  - id: inspection
    type: build
    title: { en: Safety inspection, es: La inspección }
    body:
      en: Check before you plug in! This LED has a resistor, yet it would burn out. Make it blink safely.
      es: ¡Revisa antes de conectar! Este LED tiene resistencia, pero se quemaría igual. Haz que parpadee sin peligro.
    starter:
      from: led-on-pin-13
      remove: ['uno:13 board:j13']
      wires: ['uno:13 board:j9']
      blocks: |
        loop:
          digitalWrite(13, HIGH)
          wait(500)
          digitalWrite(13, LOW)
          wait(500)
    goal:
      - type: safety
        title: { en: The LED is safe, es: El LED está protegido }
      - type: behavior
        title: { en: The LED blinks, es: El LED parpadea }
        expect:
          - { of: led, pulseCount: [2, 40], toMs: 4000 }
    hints:
      - en: Follow the path from pin 13 with your finger. Does it go through the resistor?
        es: Sigue con el dedo el camino desde el pin 13. ¿Pasa por la resistencia?
      - en: Delete the wire from pin 13. Wire pin 13 to j13, at the far end of the resistor.
        es: Elimina el cable del pin 13. Une el pin 13 a j13, en el otro extremo de la resistencia.
    success: { en: You just saved a real LED., es: Acabas de salvar un LED de verdad. }
    solution: { remove: ['uno:13 board:j9'], wires: ['uno:13 board:j13'] }
    wrong:
      - { wires: ['uno:13 board:j9'] }

  - id: upload
    type: info
    title: { en: Send your sketch, es: Envía tu sketch }
    body:
      en: |
        1. **Save** your circuit and open it in **Build**. Use **Export and import** to send its sketch to a computer.
        2. Open it in the free **Arduino IDE**. Plug in the board, and choose **Arduino Uno** and its port.
        3. Press **Upload**.

        The board keeps the sketch even with the power off. It runs whenever you plug it in.
      es: |
        1. Pulsa **Guardar** y abre tu circuito en **Crear**. Usa **Exportar e importar** para enviar su sketch a una computadora.
        2. Ábrelo en el programa gratuito **Arduino IDE**. Conecta la placa y elige **Arduino Uno** y su puerto.
        3. Pulsa **Cargar**.

        La placa guarda el sketch aunque la apagues. Lo ejecuta cada vez que la conectas.
    figure:
      diagram: upload-steps
      labels:
        copy: { en: Your code, es: Tu código }
        upload: { en: Upload, es: Cargar }

  - id: dark-led
    type: build
    title: { en: 'It uploaded, but…', es: 'Se cargó, pero…' }
    body:
      en: The sketch is right, but the LED stays dark. This is the most common mistake of all. Make it blink.
      es: El sketch está bien, pero el LED no se enciende. Es el error más común de todos. Haz que parpadee.
    starter: { remove: ['uno:13 board:j13', 'board:j8 board:bn6'], wires: ['uno:13 board:j8', 'board:j13 board:bn11'] }
    goal:
      - type: behavior
        title: { en: The LED blinks, es: El LED parpadea }
        expect:
          - { of: led, pulseCount: [2, 40], toMs: 4000 }
      - type: safety
        title: { en: No problems are left, es: No queda ningún problema }
    hints:
      - en: 'Which leg does pin 13 reach: the long one or the short one?'
        es: '¿A qué pata llega el pin 13: a la larga o a la corta?'
      - en: Delete the wires in j8 and j13. Wire pin 13 to j13, and j8 to the bottom − rail.
        es: Elimina los cables de j8 y j13. Une el pin 13 a j13, y j8 al riel − de abajo.
    success:
      en: With a real LED, you could just turn it around.
      es: Con un LED real, bastaría con darle la vuelta.
    solution: { remove: ['uno:13 board:j8', 'board:j13 board:bn11'], wires: ['uno:13 board:j13', 'board:j8 board:bn6'] }
    wrong:
      - { remove: ['board:j8 board:bn6'] }

  - id: checklist
    type: info
    title: { en: When nothing works, es: Cuando nada funciona }
    body:
      en: |
        Every maker gets stuck. Check these in order, and change one thing at a time.

        1. **Power:** do 5V and GND reach every part?
        2. **Path:** is each leg in the right strip?
        3. **Program:** do its pins match the wires?
      es: |
        A todo el mundo le pasa. Revisa esto en orden, y cambia una sola cosa cada vez.

        1. **Energía:** ¿llegan 5V y GND a todas las piezas?
        2. **Camino:** ¿está cada pata en su tira?
        3. **Programa:** ¿coinciden sus pines con los cables?
    figure:
      diagram: fault-checklist
      labels:
        power: { en: Power, es: Energía }
        path: { en: Path, es: Camino }
        program: { en: Program, es: Programa }

  - id: final-repair
    type: build
    title: { en: The final repair, es: La reparación final }
    body:
      en: This parking sensor should beep under 80 cm and be silent further away. **Two wires** are missing. Find them!
      es: Este sensor para aparcar debe pitar a menos de 80 cm y callar más lejos. Le faltan **dos cables**. ¡Encuéntralos!
    starter:
      from: parking-sensor
      remove: ['uno:5V board:bp25', 'board:j10 board:bn8']
      blocks: |
        loop:
          set cm = distance(6, 5)
          if cm < 20:
            tone(13, 880)
          else if cm < 80:
            tone(13, 880)
            wait(80)
            noTone(13)
            wait(cm * 10)
          else:
            noTone(13)
          wait(20)
    goal:
      - type: connection
        title: { en: The sensor has power, es: El sensor tiene alimentación }
        from: ultrasonicSensor:vcc
        to: uno:5V
      - type: behavior
        title: { en: 'Silent at 150 cm, beeping at 40 cm', es: Calla a 150 cm y pita a 40 cm }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 150 }
          - { atMs: 2000, part: ultrasonicSensor, value: 40 }
          - { atMs: 5000, part: ultrasonicSensor, value: 10 }
          - { atMs: 6000, part: ultrasonicSensor, value: 150 }
        expect:
          - { of: buzzer, stays: off, fromMs: 300, toMs: 2000 }
          - { of: buzzer, pulseCount: [3, 30], fromMs: 2000, toMs: 5000 }
          - { of: buzzer, stays: off, fromMs: 6300, toMs: 7000 }
    hints:
      - en: 'Power first: the sensor is wired to the + rail, but what feeds that rail?'
        es: 'Primero, la energía: el sensor va al riel +, pero ¿qué alimenta ese riel?'
      - en: 'Now the path: how does the buzzer’s current get back to GND?'
        es: 'Ahora, el camino: ¿cómo vuelve a GND la corriente del zumbador?'
      - en: Wire 5V to the bottom + rail, and j10 to the bottom − rail.
        es: Une 5V al riel + de abajo, y j10 al riel − de abajo.
    success:
      en: A working parking sensor. You are ready for real hardware!
      es: Un sensor para aparcar que funciona. ¡Ya puedes con una placa de verdad!
    solution: { wires: ['uno:5V board:bp25', 'board:j10 board:bn8'] }
    wrong:
      - { remove: ['uno:5V board:bp25'] }

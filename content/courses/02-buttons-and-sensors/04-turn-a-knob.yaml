id: c50c6d42-46cd-46ce-bbab-86f3450b2f42
title: { en: Turn a knob, es: Gira una perilla }
outcome:
  en: Now you can read a knob and turn its number into a brightness.
  es: Ya sabes leer una perilla y convertir su número en brillo.
teaches: [open-circuit/potentiometer, input-stuck/divider]
steps:
  - id: analog-pins
    type: info
    title: { en: More than on and off, es: Más que encendido y apagado }
    body:
      en: |
        A **potentiometer** is a knob. As you turn it, its middle leg slides from 0 to 5 volts.

        The **analog** pins, A0 to A5, can measure that. **analogRead** gives a number from **0** to **1023**.
      es: |
        Un **potenciómetro** es una perilla. Al girarla, su pata central pasa poco a poco de 0 a 5 voltios.

        Los pines **analógicos**, de A0 a A5, pueden medirlo. **analogRead** da un número de **0** a **1023**.
    figure: { diagram: analog-scale, labels: { half: { en: 2.5 V, es: '2,5 V' } } }

  - id: wire-the-knob
    type: build
    title: { en: Wire the knob, es: Conecta la perilla }
    body:
      en: The left leg already goes to GND. Wire the right leg to **5V** and the middle leg to **A0**.
      es: La pata izquierda ya va a GND. Une la pata derecha a **5V** y la pata central a **A0**.
    starter:
      from: knob-and-led
      remove: ['pot:wiper uno:A0', 'pot:2 uno:5V']
      blocks: |
        loop:
          print(analogRead(A0))
          wait(300)
    goal:
      - type: connection
        title: { en: The middle leg goes to A0, es: La pata central va a A0 }
        from: potentiometer:wiper
        to: uno:A0
      - type: behavior
        title: { en: The printed number follows the knob, es: El número impreso sigue a la perilla }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0.25 }
          - { atMs: 2000, part: potentiometer, value: 1 }
        expect:
          - { lastNumber: [245, 265], toMs: 1900 }
          - { lastNumber: 1023, fromMs: 2000, toMs: 3900 }
    hints:
      - { en: 5V and A0 are both on the bottom edge of the board., es: 5V y A0 están en el borde de abajo de la placa. }
      - en: A0 is the first pin of the group on the right. Run, turn the knob, and watch **Serial**.
        es: A0 es el primer pin del grupo de la derecha. Ejecuta, gira la perilla y mira **Serie**.
    success:
      en: While it runs, drag around the knob to turn it.
      es: En marcha, arrastra alrededor de la perilla para girarla.
    solution: { wires: ['pot:wiper uno:A0', 'pot:2 uno:5V'] }
    wrong:
      - { remove: ['pot:2 uno:5V'] }

  - id: too-big
    type: quiz
    title: { en: Two different scales, es: Dos escalas distintas }
    body:
      en: The knob gives 0 to 1023, but the LED takes 0 to 255. When does this LED reach full brightness?
      es: La perilla da de 0 a 1023, pero el LED acepta de 0 a 255. ¿Cuándo llega este LED al brillo máximo?
    figure:
      circuit:
        blocks: &too-big |
          loop:
            analogWrite(9, analogRead(A0))
            wait(20)
      showsProgram: true
      caption: { en: Turn the knob slowly up from zero., es: Gira la perilla despacio desde cero. }
    isPrediction: true
    inputs: [{ atMs: 0, part: potentiometer, value: 0.25 }]
    options:
      - text: { en: At the end of the turn, es: Al final del giro }
        explanation:
          en: It is full at 255, and the reading passes 255 long before the end.
          es: El máximo es 255, y la lectura lo supera mucho antes del final.
      - text: { en: A quarter of the way, es: A un cuarto del giro }
        isCorrect: true
        expect: [{ of: led, stays: 100, fromMs: 300, toMs: 1000 }]
        explanation:
          en: 255 is a quarter of 1023. The rest of the turn does nothing.
          es: 255 es un cuarto de 1023. El resto del giro no hace nada.
      - text: { en: Halfway, es: A la mitad }
        explanation:
          en: Halfway reads 512, which is already twice too big.
          es: A la mitad la lectura es 512, que ya es el doble del máximo.

  - id: map
    type: info
    title: { en: Shrink it with map, es: Ajústalo con convertir }
    body:
      en: |
        The **map** block moves a number from one scale to another.

        Give it the number, the scale it comes **from** and the scale it goes **to**. Halfway on one becomes halfway on the other.
      es: |
        El bloque **convertir** pasa un número de una escala a otra.

        Dale el número, la escala **de** la que viene y la escala **a** la que va. La mitad de una se convierte en la mitad de la otra.
    figure:
      diagram: map-ranges
      labels:
        input: { en: Knob reading, es: Lectura de la perilla }
        output: { en: LED level, es: Nivel del LED }

  - id: dimmer
    type: blocks
    title: { en: Build a dimmer, es: Haz un regulador }
    body:
      en: Use **map** so that the whole turn of the knob takes the LED from off to fully on.
      es: Usa **convertir** para que todo el giro de la perilla lleve el LED de apagado al brillo máximo.
    starter:
      blocks: *too-big
    goal:
      - type: behavior
        title:
          en: Off at the start, half in the middle, full at the end
          es: Apagado al inicio, a medias en el centro y al máximo al final
        inputs:
          - { atMs: 0, part: potentiometer, value: 0 }
          - { atMs: 2000, part: potentiometer, value: 0.5 }
          - { atMs: 4000, part: potentiometer, value: 1 }
        expect:
          - { of: led, stays: off, fromMs: 1200, toMs: 2000 }
          - { of: led, stays: 50, fromMs: 3200, toMs: 4000 }
          - { of: led, stays: 100, fromMs: 5200, toMs: 6000 }
    hints:
      - en: Tap **analogRead** and pick **map** from the blocks. It wraps around the reading.
        es: Toca **analogRead** y elige **convertir** entre los bloques. Se coloca alrededor de la lectura.
      - { en: Map from 0 – 1023 to 0 – 255., es: Convierte de 0 – 1023 a 0 – 255. }
    success: { en: Smooth from one end to the other., es: Suave de principio a fin. }
    solution:
      blocks: |
        loop:
          analogWrite(9, map(analogRead(A0), 0, 1023, 0, 255))
          wait(20)
    wrong:
      - blocks: |
          loop:
            analogWrite(9, map(analogRead(A0), 0, 255, 0, 1023))
            wait(20)

  - id: speed-knob
    type: blocks
    title: { en: A speed knob, es: A toda velocidad }
    body:
      en: Now the knob sets both waits. Change **map** so that they last **1000 ms** at 0% and **100 ms** at 100%.
      es: Ahora la perilla fija las dos esperas. Cambia **convertir** para que duren **1000 ms** al 0 % y **100 ms** al 100 %.
    starter:
      blocks: |
        loop:
          set ms = map(analogRead(A0), 0, 1023, 500, 500)
          digitalWrite(9, HIGH)
          wait(ms)
          digitalWrite(9, LOW)
          wait(ms)
    goal:
      - type: behavior
        title: { en: 'At 0%, each flash lasts 1000 ms', es: 'Al 0 %, cada destello dura 1000 ms' }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0 }
        expect:
          - { of: led, blinksEveryMs: 2000, toMs: 5000 }
      - type: behavior
        title: { en: 'At 100%, each flash lasts 100 ms', es: 'Al 100 %, cada destello dura 100 ms' }
        inputs:
          - { atMs: 0, part: potentiometer, value: 1 }
        expect:
          - { of: led, blinksEveryMs: 200, toMs: 2000 }
    hints:
      - en: Only the last two numbers change. A scale can run backwards!
        es: Solo cambian los dos últimos números. ¡Una escala puede ir al revés!
      - { en: Map from 0 – 1023 to 1000 – 100., es: Convierte de 0 – 1023 a 1000 – 100. }
    success: { en: 'Turn it up, and it speeds up!', es: '¡Cuanto más giras, más rápido va!' }
    solution:
      blocks: |
        loop:
          set ms = map(analogRead(A0), 0, 1023, 1000, 100)
          digitalWrite(9, HIGH)
          wait(ms)
          digitalWrite(9, LOW)
          wait(ms)
    wrong:
      - blocks: |
          loop:
            set ms = map(analogRead(A0), 0, 1023, 100, 1000)
            digitalWrite(9, HIGH)
            wait(ms)
            digitalWrite(9, LOW)
            wait(ms)

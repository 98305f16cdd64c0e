id: aece771b-fc6d-46a5-8cc9-64fe9d32b7de
title: { en: A battery for the motor, es: Una pila para el motor }
outcome:
  en: Now you can switch a motor’s own battery with a MOSFET.
  es: Ya sabes controlar con un MOSFET un motor que tiene su propia pila.
teaches: [overvoltage, open-circuit/noCommonGround, short-circuit/batteryOnSupply, part-reversed/source]
steps:
  - id: speed-record
    type: quiz
    title: { en: Speed record, es: Récord de velocidad }
    body:
      en: On the board’s 5 V, the fan managed 4,800 rpm. This one has a battery. Beat 5,000!
      es: Con los 5 V de la placa, el ventilador llegó a 4800 rpm. Este tiene pila. ¡Supera las 5000!
    figure:
      circuit:
        from: mosfet-fan
        blocks: |
          setup:
            motorSpeed(motor, 30)
    tuning:
      line: motorSpeed
      label: { en: speed %, es: velocidad % }
      start: 30
      min: 0
      max: 100
      step: 10
      goal:
        - type: behavior
          title: { en: 'Faster than 5,000 rpm', es: Más de 5000 rpm }
          expect: [{ of: dcMotor, stays: [5001, 6500], fromMs: 300, toMs: 1000 }]
      right: [90, 100]
      wrong: [80]
      explanation:
        en: A new record! The battery does the heavy work, and the Uno only gives the orders.
        es: ¡Nuevo récord! La pila hace el trabajo duro, y la Uno solo da las órdenes.

  - id: mosfet
    type: info
    title: { en: 'Two supplies, one ground', es: 'Dos fuentes, una tierra' }
    body:
      en: |
        A **MOSFET** is a transistor for big jobs. 5 V on its **gate** (G) opens the way from **drain** (D) to **source** (S).

        Volts are measured from ground, as height is from the floor. So the battery’s **−** and the Uno’s **GND** must be joined.
      es: |
        Un **MOSFET** es un transistor para trabajos grandes. Con 5 V en su **puerta** (G), abre el paso del **drenador** (D) a la **fuente** (S).

        Los voltios se miden desde tierra, como la altura desde el suelo. Por eso hay que unir el **−** de la pila con el **GND** de la Uno.
    figure: { diagram: common-ground, labels: { ground: { en: Common ground, es: Tierra común } } }

  - id: missing-ground
    type: build
    title: { en: The forgotten wire, es: El cable olvidado }
    body:
      en: The program is fine and the battery is full, but nothing moves. Add the wire that everyone forgets.
      es: El programa está bien y la pila está llena, pero nada se mueve. Añade el cable que todos olvidan.
    starter:
      from: mosfet-fan
      remove: ['battery:negative uno:GND1']
      blocks: |
        loop:
          motorSpeed(motor, 100)
          wait(2000)
          motorSpeed(motor, 0)
          wait(1000)
    goal:
      - type: behavior
        title:
          en: The fan runs on the battery, and stops when told
          es: El ventilador gira con la pila y para cuando toca
        expect:
          - { of: dcMotor, stays: [5500, 9000], fromMs: 200, toMs: 1900 }
          - { of: dcMotor, stays: off, fromMs: 2200, toMs: 2900 }
      - type: safety
        title: { en: The wiring is safe, es: Las conexiones son seguras }
    hints:
      - en: The current leaves the battery’s +. How does it get back?
        es: La corriente sale del + de la pila. ¿Por dónde vuelve?
      - { en: Wire the battery’s **−** to a **GND** pin., es: Une el **−** de la pila con un pin **GND**. }
    success: { en: Always join the grounds., es: Une siempre las tierras. }
    solution: { wires: ['battery:negative uno:GND1'] }
    wrong:
      - { remove: ['battery:negative uno:GND1'], wires: ['battery:negative motor:2'] }
    right:
      - { remove: ['battery:negative uno:GND1'], wires: ['battery:negative transistor:source'] }

  - id: where-plus-goes
    type: quiz
    title: { en: Careful with the +, es: Cuidado con el + }
    body:
      en: The + wire of this 9 V battery came off. Tap the only one of these places where it is safe.
      es: Se soltó el cable + de esta pila de 9 V. Toca el único de estos sitios donde no hace daño.
    figure: { diagram: battery-destinations, labels: { supply: { en: 5V pin, es: Pin 5V } } }
    options:
      - point: [196, 34]
        text: { en: Pin 7, es: El pin 7 }
        explanation:
          en: A pin is made for 5 V at most. 9 V would destroy the chip.
          es: Un pin aguanta 5 V como mucho. 9 V destruirían el chip.
      - point: [196, 88]
        text: { en: The 5V pin, es: El pin 5V }
        explanation:
          en: That pin has its own 5 V. The two supplies would fight, and the board would lose.
          es: Ese pin ya tiene sus 5 V. Las dos fuentes pelearían, y perdería la placa.
      - point: [196, 152]
        text: { en: The motor, es: El motor }
        isCorrect: true
        explanation:
          en: The battery’s + feeds only the motor. Only its − is shared with the board.
          es: El + de la pila solo alimenta el motor. Con la placa solo se comparte el −.

  - id: soft-start
    type: quiz
    title: { en: A soft start, es: Arranque suave }
    body:
      en: 'Big motors should start gently. Order the blocks: slow, then medium, then full speed.'
      es: 'Los motores grandes deben arrancar con calma. Ordena los bloques: lento, medio y a tope.'
    figure:
      circuit:
        from: mosfet-fan
        blocks: |
          setup:
            motorSpeed(motor, 30)
            wait(1000)
            motorSpeed(motor, 60)
            wait(1000)
            motorSpeed(motor, 100)
    ordering:
      start: [5, 1, 2, 3, 4]
      goal:
        - type: behavior
          title: { en: 'Slow, medium, full', es: 'Lento, medio, a tope' }
          expect: [{ of: dcMotor, sequence: [{ is: 1800 }, { is: 3600 }, { is: 6000 }], toMs: 3000 }]
      explanation:
        en: The motor keeps each speed until the next order. Electric trains pull away like this.
        es: El motor mantiene cada velocidad hasta la orden siguiente. Así arrancan los trenes eléctricos.

  - id: throttle
    type: blocks
    title: { en: Throttle, es: Acelerador }
    body:
      en: The knob is a throttle, but the fan hits top speed far too soon. **Half a turn** should give **half speed**.
      es: La perilla es un acelerador, pero llega al máximo demasiado pronto. **Medio giro** debe dar **media velocidad**.
    starter:
      parts: { pot: { type: potentiometer, at: [300, 120] } }
      wires: ['pot:1 uno:GND3', 'pot:wiper uno:A0', 'pot:2 uno:5V']
      blocks: |
        loop:
          motorSpeed(motor, analogRead(A0))
          wait(50)
    goal:
      - type: behavior
        title: { en: The speed follows the knob, es: La velocidad sigue a la perilla }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0.5 }
          - { atMs: 1000, part: potentiometer, value: 1 }
          - { atMs: 2000, part: potentiometer, value: 0 }
        expect:
          - { of: dcMotor, stays: 3000, fromMs: 700, toMs: 1000 }
          - { of: dcMotor, stays: 6000, fromMs: 1700, toMs: 2000 }
          - { of: dcMotor, stays: off, fromMs: 2700, toMs: 3000 }
    hints:
      - en: The knob reads 0 to 1023, but the motor block takes 0 to 100.
        es: La perilla da de 0 a 1023, pero el bloque del motor va de 0 a 100.
      - en: 'Tap **analogRead** and choose **map**: from 0–1023 to **0–100**.'
        es: 'Toca **analogRead** y elige **convertir**: de 0–1023 a **0–100**.'
    success: { en: Just like an electric scooter., es: Igual que un patinete eléctrico. }
    solution:
      blocks: |
        loop:
          motorSpeed(motor, map(analogRead(A0), 0, 1023, 0, 100))
          wait(50)
    wrong:
      - blocks: |
          loop:
            motorSpeed(motor, map(analogRead(A0), 0, 1023, 0, 255))
            wait(50)
    right:
      - blocks: |
          loop:
            motorSpeed(motor, analogRead(A0) / 10)
            wait(50)

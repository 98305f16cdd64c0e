id: 54355586-2c37-43fe-b3e8-10845d5bf5b2
title: { en: Forwards and backwards, es: Adelante y atrás }
outcome:
  en: Now you can reverse a motor with a driver chip, and drive a rover.
  es: Ya sabes invertir un motor con un controlador y conducir un róver.
teaches: [open-circuit/bridgeDisabled, part-disabled/bridgeDisabled, part-disabled/neverEnabled]
steps:
  - id: reverse-gear
    type: quiz
    title: { en: Reverse gear, es: Marcha atrás }
    body:
      en: Can you make this motor spin backwards without touching a wire?
      es: ¿Puedes hacer que este motor gire al revés sin tocar ni un cable?
    figure:
      circuit:
        from: motor-driver
        blocks: |
          setup:
            motorSpeed(motor, 60)
    tuning:
      line: motorSpeed
      label: { en: speed %, es: velocidad % }
      start: 60
      min: -100
      max: 100
      step: 20
      goal:
        - type: behavior
          title: { en: The motor spins backwards, es: El motor gira al revés }
          expect: [{ of: dcMotor, stays: [-9000, -1000], fromMs: 300, toMs: 1000 }]
      right: [-20, -100]
      wrong: [0]
      explanation:
        en: Below zero is reverse. The black chip, a **motor driver**, swaps + and − for you.
        es: Bajo cero es marcha atrás. El chip negro, un **controlador de motores**, intercambia el + y el − por ti.

  - id: h-bridge
    type: quiz
    title: { en: Four switches, es: Cuatro interruptores }
    body:
      en: The chip holds four switches, and one is closed. Which other one must close to run the motor?
      es: El chip tiene cuatro interruptores, y uno está cerrado. ¿Qué otro debe cerrarse para mover el motor?
    figure: { diagram: h-bridge }
    options:
      - point: [240, 62]
        text: { en: Top right, es: Arriba a la derecha }
        explanation:
          en: Then both sides of the motor are at +, and nothing flows.
          es: Así los dos lados del motor quedan en +, y no circula nada.
      - point: [80, 148]
        text: { en: Bottom left, es: Abajo a la izquierda }
        explanation:
          en: 'Ouch! That joins + straight to −: a short circuit.'
          es: '¡Ay! Eso une el + directo con el −: un cortocircuito.'
      - point: [240, 148]
        text: { en: Bottom right, es: Abajo a la derecha }
        isCorrect: true
        explanation:
          en: The current crosses from left to right. The other two switches send it the other way. See the letter? It is an **H-bridge**.
          es: La corriente cruza de izquierda a derecha. Los otros dos la mandan al revés. ¿Ves la letra? Es un **puente H**.

  - id: three-pins
    type: info
    title: { en: Three pins per motor, es: Tres pines por motor }
    body:
      en: |
        This driver is the **L293D**. **IN1** and **IN2** each set one side of the motor to + or −.

        **EN**, for enable, is the main switch. While it is LOW, nothing moves.
      es: |
        Este controlador es el **L293D**. **IN1** e **IN2** ponen cada lado del motor en + o en −.

        **EN** es el interruptor general. Mientras está en LOW, nada se mueve.
    figure:
      diagram: driver-inputs
      labels:
        forward: { en: Forwards, es: Adelante }
        backward: { en: Backwards, es: Atrás }
        stopped: { en: Off, es: Apagado }

  - id: both-high
    type: quiz
    title: { en: Both HIGH, es: Los dos en HIGH }
    body:
      en: EN is pin 10, IN1 is pin 9 and IN2 is pin 5. All three are HIGH. What does the motor do?
      es: EN es el pin 10, IN1 el 9 e IN2 el 5. Los tres están en HIGH. ¿Qué hace el motor?
    figure:
      circuit:
        from: motor-driver
        blocks: |
          setup:
            digitalWrite(9, HIGH)
            digitalWrite(5, HIGH)
            digitalWrite(10, HIGH)
      showsProgram: true
    isPrediction: true
    options:
      - text: { en: It spins twice as fast, es: Gira el doble de rápido }
        explanation:
          en: The two sides push against each other, just as hard.
          es: Los dos lados empujan uno contra otro con la misma fuerza.
      - text: { en: It stands still, es: Se queda quieto }
        isCorrect: true
        expect: [{ of: dcMotor, stays: off, fromMs: 100, toMs: 1000 }]
        explanation:
          en: Both sides are at +. Current only flows when they are **different**.
          es: Los dos lados están en +. Solo hay corriente cuando son **distintos**.
      - text: { en: It shakes to and fro, es: Va y viene }
        explanation:
          en: The pins never change, so the motor has nothing to follow.
          es: Los pines no cambian, así que el motor tampoco.

  - id: main-switch
    type: blocks
    title: { en: Why won’t it go?, es: ¿Por qué no arranca? }
    body:
      en: IN1 (pin 9) and IN2 (pin 5) say “forwards”, but the motor stands still. Fix the wrong block.
      es: IN1 (pin 9) e IN2 (pin 5) dicen «adelante», pero el motor no se mueve. Corrige el bloque equivocado.
    starter:
      from: motor-driver
      blocks: |
        setup:
          digitalWrite(10, LOW)
          digitalWrite(9, HIGH)
          digitalWrite(5, LOW)
    goal:
      - type: behavior
        title: { en: The motor spins forwards, es: El motor gira hacia delante }
        expect: [{ of: dcMotor, stays: [1000, 9000], fromMs: 1500, toMs: 2000 }]
    hints:
      - { en: 'Pin 10 goes to **EN**, the main switch.', es: 'El pin 10 va a **EN**, el interruptor general.' }
      - { en: Set pin **10** to **HIGH**., es: Pon el pin **10** en **HIGH**. }
    success: { en: 'Enabled, and away it goes.', es: 'Activado, y a girar.' }
    solution:
      blocks: |
        setup:
          digitalWrite(10, HIGH)
          digitalWrite(9, HIGH)
          digitalWrite(5, LOW)
    wrong:
      - blocks: |
          setup:
            digitalWrite(10, HIGH)
            digitalWrite(9, HIGH)
            digitalWrite(5, HIGH)
    right:
      - blocks: |
          setup:
            analogWrite(10, 150)
            digitalWrite(9, HIGH)
            digitalWrite(5, LOW)

  - id: washing-machine
    type: blocks
    title: { en: Washing machine, es: La lavadora }
    body:
      en: '**run motor** sets all three pins for you. Wash some socks: **1 second forwards, 1 second backwards**, over and over.'
      es: '**mover motor** maneja los tres pines por ti. Lava la ropa: **1 segundo adelante y 1 segundo atrás**, sin parar.'
    starter:
      blocks: |
        loop:
          motorSpeed(motor, 60)
          wait(1000)
    goal:
      - type: behavior
        title: { en: It changes direction every second, es: Cambia de sentido cada segundo }
        expect:
          - { of: dcMotor, becomes: [-9000, -1000], toMs: 3000 }
          - of: dcMotor
            sequence:
              - { is: [1000, 9000], forMs: 1000 }
              - { is: [-9000, -1000], forMs: 1000 }
              - { is: [1000, 9000], forMs: 1000 }
              - { is: [-9000, -1000], forMs: 1000 }
            toMs: 5500
    hints:
      - en: A speed below zero is reverse. The number pad has a key for the minus sign.
        es: Una velocidad bajo cero es marcha atrás. El teclado numérico tiene una tecla para el signo menos.
      - en: At the end, add **run motor at −60 %** and **wait 1000**.
        es: Al final, añade **mover motor al −60 %** y **esperar 1000**.
    success: { en: 'Swish, swash. All clean!', es: 'Chis, chas. ¡Todo limpio!' }
    solution:
      blocks: |
        loop:
          motorSpeed(motor, 60)
          wait(1000)
          motorSpeed(motor, -60)
          wait(1000)
    wrong:
      - blocks: |
          loop:
            motorSpeed(motor, 60)
            wait(1000)
            motorSpeed(motor, 0)
            wait(1000)
    accept:
      The task sets no speed: [motorSpeed 60 to 120, motorSpeed 60 to 30, motorSpeed -60 to -120, motorSpeed -60 to -30]

  - id: dizzy-rover
    type: blocks
    title: { en: The dizzy rover, es: El róver mareado }
    body:
      en: One L293D can drive two wheels. This rover should **park on the pad**, but it spins on the spot. Fix it!
      es: Un L293D puede mover dos ruedas. Este róver debería **parar en la meta**, pero gira sin avanzar. ¡Arréglalo!
    starter:
      from: rover
      scene: { type: rover, arena: runway }
      blocks: |
        setup:
          motorSpeed(left, 100)
          motorSpeed(right, -100)
          wait(4000)
          motorSpeed(left, 0)
          motorSpeed(right, 0)
    goal:
      - type: behavior
        title: { en: The rover parks on the pad, es: El róver para en la meta }
        arena: runway
        expect:
          - { of: rover, measure: isParked, becomes: on, toMs: 10000 }
          - { of: rover, measure: isTouching, stays: off, toMs: 10000 }
    hints:
      - en: Wheels that turn opposite ways make a rover spin.
        es: Si las ruedas giran en sentidos opuestos, el róver da vueltas.
      - { en: Change **−100** to **100**., es: Cambia **−100** por **100**. }
    success: { en: Parked! More rover missions wait in Play., es: ¡Llegó! Hay más misiones del róver en Jugar. }
    solution:
      blocks: |
        setup:
          motorSpeed(left, 100)
          motorSpeed(right, 100)
          wait(4000)
          motorSpeed(left, 0)
          motorSpeed(right, 0)
    wrong:
      - blocks: |
          setup:
            motorSpeed(left, -100)
            motorSpeed(right, -100)
            wait(4000)
            motorSpeed(left, 0)
            motorSpeed(right, 0)

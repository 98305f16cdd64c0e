id: ba0c089d-912a-4868-8cbc-12bb4ecb49e3
title: { en: Muscles for a pin, es: Músculos para un pin }
outcome:
  en: Now you can drive a motor safely with a transistor and a diode.
  es: Ya sabes mover un motor sin peligro con un transistor y un diodo.
teaches:
  - flyback-missing
  - pin-overcurrent/motor
  - pin-overcurrent/module
  - pin-overcurrent/base
  - part-reversed/flyback
  - part-reversed/transistor
  - part-missing/undriven
  - short-circuit/throughPart
steps:
  - id: wake-the-fan
    type: quiz
    title: { en: Wake the fan, es: Despierta al ventilador }
    body:
      en: Now a program runs the fan. Find the lowest speed that gets it turning.
      es: Ahora un programa maneja el ventilador. Busca la velocidad más baja que lo hace girar.
    figure:
      circuit:
        from: transistor-fan
        blocks: |
          setup:
            motorSpeed(motor, 0)
    tuning:
      line: motorSpeed
      label: { en: speed %, es: velocidad % }
      start: 0
      min: 0
      max: 100
      step: 10
      goal:
        - type: behavior
          title: { en: The fan just turns, es: El ventilador apenas gira }
          expect: [{ of: dcMotor, stays: [1000, 1600], fromMs: 300, toMs: 1000 }]
      right: [30]
      wrong: [20, 40]
      explanation:
        en: 'With less, the motor is too weak to start. And the pin is not doing the work: the part with three legs is.'
        es: Con menos, el motor no tiene fuerza para arrancar. Y el trabajo no lo hace el pin, sino la pieza de tres patas.

  - id: straight-on-a-pin
    type: quiz
    title: { en: Straight on a pin, es: Directo al pin }
    body:
      en: Why not skip the extra parts? Here pin 9 is HIGH, wired straight to the motor. What happens?
      es: ¿Y si quitamos esas piezas? Aquí el pin 9 está en HIGH y va directo al motor. ¿Qué pasa?
    figure:
      circuit:
        from: transistor-fan
        remove: [r1, transistor, diode, 'uno:5V motor:1']
        wires: ['uno:9 motor:1', 'motor:2 uno:GND3']
    isPrediction: true
    options:
      - text: { en: It spins at full speed, es: Gira a toda velocidad }
        explanation:
          en: The pin has enough volts, but it cannot give enough current.
          es: El pin tiene voltios de sobra, pero no puede dar tanta corriente.
      - text: { en: It does not turn, es: No gira }
        isCorrect: true
        expect: [{ of: dcMotor, stays: off, toMs: 1000 }]
        explanation:
          en: This motor needs 200 mA, and a pin gives 40 at most. Trying it can ruin a real board.
          es: Este motor necesita 200 mA, y un pin da 40 como mucho. Intentarlo puede dañar una placa de verdad.

  - id: transistor
    type: info
    title: { en: 'Small current, big current', es: 'Corriente pequeña, corriente grande' }
    body:
      en: |
        A **transistor** is a switch worked by electricity. A trickle into its **base** (B) lets a big current flow from **collector** (C) to **emitter** (E), and on to GND.

        Like an LED, the base needs a resistor.
      es: |
        Un **transistor** es un interruptor que se mueve con electricidad. Un hilito en su **base** (B) deja pasar mucha corriente del **colector** (C) al **emisor** (E), y de ahí a GND.

        Como un LED, la base necesita una resistencia.
    figure: { diagram: transistor-currents }

  - id: base-resistor
    type: build
    title: { en: Protect the pin, es: Protege el pin }
    body:
      en: Pin 9 goes straight to the base, and that overloads it. **Delete** that wire, and join them through the loose **resistor**.
      es: El pin 9 va directo a la base, y eso lo sobrecarga. **Elimina** ese cable y únelos a través de la **resistencia** suelta.
    starter:
      from: transistor-fan
      remove: ['uno:9 r1:1', 'r1:2 transistor:base']
      parts: { r1: { at: [130, -110] } }
      wires: ['uno:9 transistor:base']
    goal:
      - type: connection
        title: { en: Pin 9 reaches the base through the resistor, es: El pin 9 llega a la base por la resistencia }
        from: npnTransistor:base
        to: uno:9
        through: resistor
      - type: behavior
        title: { en: The fan spins, es: El ventilador gira }
        expect: [{ of: dcMotor, stays: [3000, 5000], fromMs: 200, toMs: 1000 }]
      - type: safety
        title: { en: The wiring is safe, es: Las conexiones son seguras }
    hints:
      - en: First delete the wire from pin 9 to the transistor’s middle leg.
        es: Primero elimina el cable del pin 9 a la pata central del transistor.
      - en: Wire **pin 9** to one leg of the resistor, and its other leg to **B**.
        es: Une el **pin 9** con una pata de la resistencia, y la otra con **B**.
    success: { en: 4 mA now control almost 200!, es: ¡Ahora 4 mA controlan casi 200! }
    solution: { remove: ['uno:9 transistor:base'], wires: ['uno:9 r1:1', 'r1:2 transistor:base'] }
    wrong:
      - { wires: ['uno:9 transistor:base'] }

  - id: kickback
    type: info
    title: { en: Motors kick back, es: Los motores dan patadas }
    body:
      en: |
        When you switch a motor off, its coil gives one last kick of high voltage. That can kill the transistor.

        A **flyback diode** across the motor gives the kick a safe loop. Its stripe goes on the **5V** side, so the rest of the time it does nothing.
      es: |
        Al apagar un motor, su bobina da una última patada de alto voltaje. Eso puede romper el transistor.

        Un **diodo de protección** entre las patas del motor le da un camino seguro. Su franja va del lado de **5V**, así que el resto del tiempo no hace nada.
    figure:
      diagram: flyback-diode
      labels: { without: { en: No diode, es: Sin diodo }, guarded: { en: With a diode, es: Con diodo } }

  - id: add-the-diode
    type: build
    title: { en: Catch the kick, es: Atrapa la patada }
    body:
      en: Wire the loose **diode** across the motor’s two legs. Think about which way its stripe must face!
      es: Conecta el **diodo** suelto entre las dos patas del motor. ¡Piensa hacia dónde debe mirar su franja!
    starter: { from: transistor-fan, remove: ['diode:cathode motor:1', 'diode:anode motor:2'] }
    goal:
      - type: safety
        title: { en: The transistor is protected, es: El transistor está protegido }
      - type: behavior
        title: { en: The fan spins, es: El ventilador gira }
        expect: [{ of: dcMotor, stays: [4500, 4900], fromMs: 200, toMs: 1000 }]
    hints:
      - en: The stripe goes to the motor leg that is wired to 5V.
        es: La franja va a la pata del motor que está unida a 5V.
      - en: Wire the striped end to the motor’s leg **1**, and the plain end to leg **2**.
        es: Une el lado de la franja con la pata **1** del motor, y el lado liso con la **2**.
    success:
      en: 'Transistor, resistor, diode: the motor team.'
      es: 'Transistor, resistencia y diodo: el equipo del motor.'
    solution: { wires: ['diode:cathode motor:1', 'diode:anode motor:2'] }
    wrong:
      - remove: ['diode:cathode motor:1', 'diode:anode motor:2']
        wires: ['diode:cathode motor:2', 'diode:anode motor:1']

  - id: sea-breeze
    type: blocks
    title: { en: Sea breeze, es: Brisa marina }
    body:
      en: 'Make gusts of wind: **100%** for one second, then **40%** for one second, again and again.'
      es: 'Crea ráfagas de viento: un segundo al **100 %** y un segundo al **40 %**, una y otra vez.'
    starter:
      blocks: |
        loop:
          motorSpeed(motor, 100)
          wait(1000)
    goal:
      - type: behavior
        title: { en: Strong and gentle take turns, es: Fuerte y suave se turnan }
        expect:
          - { of: dcMotor, becomes: 1920, toMs: 3000 }
          - of: dcMotor
            sequence:
              - { is: 4800, forMs: 1000 }
              - { is: 1920, forMs: 1000 }
              - { is: 4800, forMs: 1000 }
              - { is: 1920, forMs: 1000 }
            toMs: 5500
    hints:
      - en: You need a second **run motor** block, and a second wait.
        es: Necesitas otro bloque **mover motor** y otra espera.
      - en: At the end, add **run motor at 40 %** and **wait 1000**.
        es: Al final, añade **mover motor al 40 %** y **esperar 1000**.
    success: { en: You can almost smell the sea., es: Casi se huele el mar. }
    solution:
      blocks: |
        loop:
          motorSpeed(motor, 100)
          wait(1000)
          motorSpeed(motor, 40)
          wait(1000)
    wrong:
      - blocks: |
          loop:
            motorSpeed(motor, 100)
            wait(1000)
            motorSpeed(motor, 40)
    right:
      - blocks: |
          loop:
            motorSpeed(motor, 100)
            wait(1000)
            analogWrite(9, 102)
            wait(1000)

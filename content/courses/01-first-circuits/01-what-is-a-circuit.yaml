id: 0f5d1c03-9d77-4dbf-b88e-2bd9a62876c1
title: { en: What is a circuit?, es: ¿Qué es un circuito? }
outcome:
  en: Now you can wire a complete circuit and light an LED.
  es: Ya sabes conectar un circuito completo y encender un LED.
teaches: [open-circuit, led-reversed, short-circuit, board-missing, multiple-boards]
steps:
  - id: light-show
    type: quiz
    title: { en: Speed up the light show, es: Acelera las luces }
    body:
      en: This light show is too slow! Slide its wait below 200.
      es: ¡Estas luces van muy lentas! Baja su espera a menos de 200.
    figure:
      circuit:
        from: light-show
        blocks: |
          loop:
            count pin from 8 to 11:
              digitalWrite(pin, HIGH)
              wait(700)
              digitalWrite(pin, LOW)
    tuning:
      line: wait
      label: { en: wait, es: esperar }
      start: 700
      min: 40
      max: 800
      step: 20
      goal:
        - type: behavior
          title: { en: The lights race, es: Las luces corren }
          expect:
            - { of: led.red, blinksEveryMs: [100, 760], toMs: 3000 }
      right: [40, 180]
      wrong: [200]
      explanation:
        en: You just changed a block of a **program**! Now let’s see what makes one light shine.
        es: ¡Acabas de cambiar un bloque de un **programa**! Ahora veamos por qué brilla una luz.

  - id: predict-the-gap
    type: quiz
    title: { en: A missing wire, es: Falta un cable }
    body:
      en: Electricity needs an unbroken path from 5V back to GND. This LED stays dark. Tap where its path stops.
      es: La electricidad necesita un camino sin cortes de 5V a GND. Este LED no se enciende. Toca donde se corta el camino.
    figure: { circuit: { from: led-on-5v, remove: [led:cathode uno:GND3] }, isLive: false }
    options:
      - at: uno:5V
        text: { en: The 5V pin, es: El pin 5V }
        explanation:
          en: The path starts here, and a wire carries it on. Follow it with your finger.
          es: El camino empieza aquí y sigue por un cable. Recórrelo con el dedo.
      - at: r1
        text: { en: The resistor, es: La resistencia }
        explanation:
          en: This is a resistor. It has a wire on each side, so the path goes on.
          es: Esto es una resistencia. Tiene un cable a cada lado, así que el camino sigue.
      - at: led:cathode
        text: { en: The LED’s straight leg, es: La pata recta del LED }
        isCorrect: true
        explanation:
          en: This leg leads nowhere. A path with a gap is an **open circuit**, and nothing flows anywhere in it.
          es: Esta pata no lleva a ningún sitio. Un camino cortado es un **circuito abierto**, y nada circula por él.

  - id: two-taps
    type: info
    title: { en: Electricity makes a round trip, es: Un viaje de ida y vuelta }
    body:
      en: |
        This blue board is an **Uno**. It powers everything you build.

        Electric **current** leaves its **5V** pin, passes through the parts and comes back to **GND**. That closed path is a **circuit**.
      es: |
        Esta placa azul es una **Uno**. Alimenta todo lo que construyas.

        La **corriente** eléctrica sale por su pin **5V**, pasa por las piezas y vuelve a **GND**. Ese camino cerrado es un **circuito**.
    figure:
      diagram: circuit-loop
      labels:
        resistor: { en: Resistor, es: Resistencia }
        current: { en: Current, es: Corriente }
      caption:
        en: The LED is a tiny light. The resistor protects it.
        es: El LED es una lucecita. La resistencia lo protege.

  - id: close-the-circuit
    type: build
    title: { en: Close the circuit, es: Cierra el circuito }
    body:
      en: Tap the LED’s free leg, then a **GND** pin. Press **Run** to see it light up.
      es: Toca la pata libre del LED y luego un pin **GND**. Pulsa **Ejecutar** para verlo brillar.
    figure:
      diagram: wiring-taps
      labels:
        start: { en: Tap a leg, es: Toca una pata }
        end: { en: Tap a pin, es: Toca un pin }
      caption:
        en: Pinch to zoom in. Nothing can break here, and Hint helps if you get stuck.
        es: Separa dos dedos para acercarte. Aquí nada se rompe, y si te atascas, toca Pista.
    starter: { from: led-on-5v, remove: ['led:cathode uno:GND3'] }
    goal:
      - type: connection
        title: { en: The LED is wired to GND, es: El LED está conectado a GND }
        from: led:cathode
        to: uno:GND
      - type: behavior
        title: { en: The LED lights up, es: El LED se enciende }
        expect:
          - { of: led, stays: on, fromMs: 200, toMs: 1000 }
    hints:
      - { en: 'The free leg is the straight one, on the left.', es: 'La pata libre es la recta, la de la izquierda.' }
      - en: Two GND pins sit on the bottom edge of the board, just right of 5V. Either one works.
        es: Hay dos pines GND en el borde de abajo de la placa, justo a la derecha de 5V. Sirve cualquiera.
    success:
      en: You built your first circuit!
      es: ¡Hiciste tu primer circuito!
    solution: { wires: ['led:cathode uno:GND3'] }
    wrong:
      - { remove: ['led:cathode uno:GND3'], wires: ['led:cathode uno:VIN'] }

  - id: one-way
    type: info
    title: { en: An LED works one way, es: El LED tiene un solo sentido }
    body:
      en: Current goes in at the **long leg (+)** and out at the **short leg (−)**. Backwards, the LED blocks the current and stays dark.
      es: La corriente entra por la **pata larga (+)** y sale por la **pata corta (−)**. Al revés, el LED no la deja pasar y no se enciende.
    figure:
      diagram: led-legs
      labels:
        short: { en: Short leg (−), es: Pata corta (−) }
        toGround: { en: out to GND, es: sale hacia GND }
        long: { en: Long leg (+), es: Pata larga (+) }
        fromPower: { en: in from 5V, es: entra desde 5V }
      caption:
        en: On your screen, the long leg is the one with a bend.
        es: En tu pantalla, la pata larga es la que tiene un doblez.

  - id: wire-both-legs
    type: build
    title: { en: Wire both legs, es: Las dos patas }
    body:
      en: 'Light this LED with two wires: one from the resistor’s free leg, and one to **GND**.'
      es: 'Enciende este LED con dos cables: uno desde la pata libre de la resistencia y otro hasta **GND**.'
    starter: { from: led-on-5v, remove: ['r1:2 led:anode', 'led:cathode uno:GND3'], parts: { led: { color: green } } }
    goal:
      - type: connection
        title: { en: 5V reaches the long leg through the resistor, es: 5V llega a la pata larga por la resistencia }
        from: led:anode
        to: uno:5V
        through: resistor
      - type: behavior
        title: { en: The LED lights up, es: El LED se enciende }
        expect:
          - { of: led, stays: on, fromMs: 200, toMs: 1000 }
    hints:
      - en: The current comes from the resistor. Which leg must it go in by?
        es: La corriente viene de la resistencia. ¿Por qué pata debe entrar?
      - en: Wire the resistor’s right leg to the bent leg. Wire the straight leg to GND.
        es: Une la pata derecha de la resistencia con la pata doblada. Une la pata recta con GND.
    success: { en: 'In at the long leg, out at the short one!', es: ¡Entra por la pata larga y sale por la corta! }
    solution: { wires: ['r1:2 led:anode', 'led:cathode uno:GND3'] }
    wrong:
      - { remove: ['r1:2 led:anode', 'led:cathode uno:GND3'], wires: ['r1:2 led:cathode', 'led:anode uno:GND3'] }

  - id: short-circuit
    type: info
    title: { en: The dangerous shortcut, es: El atajo peligroso }
    body:
      en: |
        If a wire goes straight from 5V to GND, nothing holds the current back. That is a **short circuit**, and it can make a real board very hot.

        Here, the app stops and shows you the wire to blame.
      es: |
        Si entre 5V y GND solo hay cable, nada frena la corriente. Eso es un **cortocircuito**, y puede calentar mucho una placa de verdad.

        Aquí, la app se detiene y te muestra el cable culpable.
    figure:
      diagram: short-circuit
      labels:
        danger: { en: Short circuit!, es: ¡Cortocircuito! }
        reason: { en: Far too much current, es: Demasiada corriente }

  - id: remove-the-short
    type: build
    title: { en: Remove the shortcut, es: Quita el atajo }
    body:
      en: One wire makes a short circuit. Tap it, then tap the red **bin** to delete it.
      es: Un cable causa un cortocircuito. Tócalo y elimínalo con la **papelera** roja.
    starter: { from: led-on-5v, wires: ['uno:5V uno:GND1'] }
    goal:
      - type: safety
        title: { en: There is no short circuit, es: No hay cortocircuito }
      - type: behavior
        title: { en: The LED lights up, es: El LED se enciende }
        expect:
          - { of: led, stays: on, fromMs: 200, toMs: 1000 }
    hints:
      - { en: Press **Run**. The app outlines the shortcut., es: Pulsa **Ejecutar**. La app marca el atajo. }
      - en: Delete the long wire that goes around the board, from 5V to the top GND. The **Undo** arrow brings back a wire that you delete by mistake.
        es: Elimina el cable largo que rodea la placa, de 5V al GND de arriba. La flecha **Deshacer** recupera un cable borrado por error.
    success:
      en: Fixed! The current goes through the LED again.
      es: ¡Arreglado! La corriente vuelve a pasar por el LED.
    solution: { remove: ['uno:5V uno:GND1'] }
    wrong:
      - { remove: ['uno:5V r1:1'] }

id: 88210604-3492-4eb4-b46c-46c0d38c6d77
title: { en: The breadboard, es: La protoboard }
outcome:
  en: Now you can build a circuit on a breadboard, and find a bad connection.
  es: Ya sabes montar un circuito en una protoboard y encontrar una mala conexión.
teaches: [part-bypassed, open-circuit/breadboard, open-circuit/groundRail, open-circuit/missedStrip]
steps:
  - id: hidden-strips
    type: info
    title: { en: Hidden metal strips, es: Tiras de metal ocultas }
    body:
      en: |
        A **breadboard** holds your parts and joins them. Under each **strip** of five holes is one metal clip.

        Legs in the same strip are connected, with no wire.
      es: |
        Una **protoboard** sujeta tus piezas y las une. Bajo cada **tira** de cinco agujeros hay una pinza de metal.

        Las patas que están en la misma tira quedan conectadas, sin cable.
    figure:
      diagram: breadboard-strips
      labels:
        strip: { en: These five holes are joined, es: Estos cinco están unidos }
      caption:
        en: A letter and a number name each hole, such as b3.
        es: Cada agujero se nombra con una letra y un número, como b3.

  - id: which-hole
    type: quiz
    title: { en: Which hole?, es: ¿Qué agujero? }
    body:
      en: The wire ends in hole a3. Tap the hole that is connected to it.
      es: El cable acaba en el agujero a3. Toca el agujero que está conectado con él.
    figure:
      circuit: { parts: { board: { type: breadboard, at: [0, 0] } }, wires: [board:tp1 board:a3] }
      isLive: false
    options:
      - at: board:b4
        text: b4
        explanation:
          en: It is next door, but each number has its own strip.
          es: Está al lado, pero cada número tiene su propia tira.
      - at: board:g3
        text: g3
        explanation:
          en: The number is right, but the gap in the middle separates a–e from f–j.
          es: El número coincide, pero el canal del centro separa a–e de f–j.
      - at: board:e3
        text: e3
        isCorrect: true
        explanation:
          en: 'Same number, same side of the gap: a3 to e3 are one strip.'
          es: 'Mismo número y mismo lado del canal: de a3 a e3 es una sola tira.'

  - id: power-rails
    type: info
    title: { en: Rails carry the power, es: Los rieles llevan la energía }
    body:
      en: |
        The long lines at the edges are **rails**. All the holes of a rail are connected.

        Wire 5V to the red **+** rail and GND to the blue **−** rail. Now every part has power close by.
      es: |
        Las líneas largas de los bordes son **rieles**. Todos los agujeros de un riel están conectados.

        Une 5V al riel rojo **+** y GND al riel azul **−**. Así todas las piezas tienen energía cerca.
    figure:
      caption:
        en: 'Follow the path: + rail, resistor, LED, − rail.'
        es: 'Sigue el camino: riel +, resistencia, LED, riel −.'
      circuit: { from: led-on-breadboard }

  - id: wire-the-rail
    type: build
    title: { en: Back to the rail, es: De vuelta al riel }
    body:
      en: Tap hole **e10**, under the LED’s short leg. Then tap any hole of the top **−** rail, by the blue line.
      es: Toca el agujero **e10**, bajo la pata corta del LED, y luego uno del riel **−** de arriba, junto a la línea azul.
    starter: { from: led-on-breadboard, remove: ['board:e10 board:tn5'] }
    goal:
      - type: connection
        title: { en: The short leg reaches GND, es: La pata corta llega a GND }
        from: led:cathode
        to: uno:GND
      - type: behavior
        title: { en: The LED lights up, es: El LED se enciende }
        expect:
          - { of: led, stays: on, fromMs: 200, toMs: 1000 }
    hints:
      - en: For a closer look, fold the task with its arrow and pinch to zoom. Hole e10 is two holes below the LED’s straight leg.
        es: Para verlo mejor, pliega la tarea con su flecha y separa dos dedos. El agujero e10 está dos filas por debajo de la pata recta del LED.
      - en: End the wire in any hole of the rail that already has the black wire.
        es: Termina el cable en cualquier agujero del riel que ya tiene el cable negro.
    success: { en: The strip and the rail did the rest!, es: ¡La tira y el riel hicieron el resto! }
    solution: { wires: ['board:e10 board:tn5'] }
    wrong:
      - { remove: ['board:e10 board:tn5'], wires: ['board:f10 board:tn5'] }

  - id: plug-it-in
    type: build
    title: { en: Plug it in, es: Ponla en su sitio }
    body:
      en: Drag the resistor so that its legs land in strips **11** and **15**, above the gap. Strip 15 has the red wire.
      es: Arrastra la resistencia hasta que sus patas entren en las tiras **11** y **15**, por encima del canal. La 15 tiene el cable rojo.
    starter: { from: led-on-breadboard, parts: { r1: { at: 'board:d20' } } }
    goal:
      - type: connection
        title: { en: The resistor joins 5V to the long leg, es: La resistencia une 5V con la pata larga }
        from: led:anode
        to: uno:5V
        through: resistor
      - type: behavior
        title: { en: The LED lights up, es: El LED se enciende }
        expect:
          - { of: led, stays: on, fromMs: 200, toMs: 1000 }
    hints:
      - en: Put your finger on the resistor’s striped body and slide it left.
        es: Pon el dedo en el cuerpo de la resistencia y deslízala a la izquierda.
      - en: Its left leg goes in d11, just under the LED’s bent leg.
        es: Su pata izquierda va en d11, justo debajo de la pata doblada del LED.
    success: { en: 'Connected, with no new wires.', es: 'Conectada, y sin cables nuevos.' }
    solution: { parts: { r1: { at: 'board:d11' } } }
    wrong:
      - { parts: { r1: { at: 'board:g11' } } }

  - id: same-strip
    type: quiz
    title: { en: Both legs in one strip, es: Las dos patas en una tira }
    body:
      en: You plug both legs of an LED into the same strip. What happens?
      es: Pones las dos patas de un LED en la misma tira. ¿Qué pasa?
    options:
      - text: { en: The current skips the LED, es: La corriente se salta el LED }
        isCorrect: true
        explanation:
          en: The metal clip is an easier path than the LED. Each leg of a part needs its own strip.
          es: La pinza de metal es un camino más fácil que el LED. Cada pata necesita su propia tira.
      - text: { en: It shines twice as brightly, es: Brilla el doble }
        explanation:
          en: The strip joins the two legs, so the current has no reason to go through the LED.
          es: La tira une las dos patas, así que la corriente no necesita pasar por el LED.
      - text: { en: It works as usual, es: Funciona como siempre }
        explanation:
          en: 'Remember the hidden clip: it acts like a wire from one leg to the other.'
          es: 'Recuerda la pinza oculta: es como un cable de una pata a la otra.'

  - id: find-the-break
    type: build
    title: { en: Find the break, es: Encuentra el corte }
    body:
      en: This looks finished, but the LED stays dark. Follow the path from **+**, and add the missing wire.
      es: Parece terminado, pero el LED no se enciende. Sigue el camino desde **+** y añade el cable que falta.
    starter: { from: led-on-breadboard, parts: { r1: { at: 'board:h11' } }, wires: ['board:e11 board:f11'] }
    goal:
      - type: behavior
        title: { en: The LED lights up, es: El LED se enciende }
        expect:
          - { of: led, stays: on, fromMs: 200, toMs: 1000 }
      - type: safety
        title: { en: No problems are left, es: No queda ningún problema }
    hints:
      - { en: Strips do not cross the gap in the middle., es: Las tiras no cruzan el canal del centro. }
      - en: The red wire ends above the gap in strip 15, but the resistor is below it.
        es: El cable rojo termina sobre el canal, en la tira 15, pero la resistencia está debajo.
      - { en: Add a wire from e15 to f15., es: Añade un cable de e15 a f15. }
    success: { en: You bridged the gap!, es: ¡Cruzaste el canal! }
    solution: { wires: ['board:e15 board:f15'] }
    wrong:
      - { remove: ['board:e15 board:f15'], wires: ['board:e15 board:d11'] }

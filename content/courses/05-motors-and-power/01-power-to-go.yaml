id: 06c48f71-d612-47f9-adaa-2d460a274cb7
title: { en: Power to go, es: Energía para llevar }
outcome:
  en: Now you can run a circuit from a battery and switch it on and off.
  es: Ya sabes alimentar un circuito con una pila, y encenderlo y apagarlo.
teaches: [short-circuit/battery, open-circuit/slideSwitch, input-stuck/slideSwitch]
steps:
  - id: no-board
    type: quiz
    title: { en: 'Look, no board!', es: '¡Mira, sin placa!' }
    body:
      en: Not one wire goes to the Uno. What happens when you slide the switch?
      es: Ni un cable va a la Uno. ¿Qué pasa si deslizas el interruptor?
    figure: { circuit: { from: battery-flashlight }, caption: { en: Tap the switch., es: Toca el interruptor. } }
    isPrediction: true
    inputs: [{ atMs: 200, part: slideSwitch, value: 1 }]
    options:
      - text: { en: 'Nothing: it needs a program', es: 'Nada: necesita un programa' }
        explanation:
          en: Current needs no program, only a push and a closed path. Tap the switch and see.
          es: La corriente no necesita programas, solo un empujón y un camino cerrado. Toca el interruptor.
      - text: { en: The LED lights, es: El LED se enciende }
        isCorrect: true
        expect: [{ of: led, stays: on, fromMs: 300, toMs: 1000 }]
        explanation:
          en: The **battery** pushes current from its + side, round the loop, to its − side. It is a flashlight!
          es: La **pila** empuja la corriente desde su lado +, por todo el circuito, hasta su lado −. ¡Es una linterna!

  - id: slide-switch
    type: info
    title: { en: A switch that stays put, es: Un interruptor que se queda }
    body:
      en: |
        A button springs back, but a **slide switch** stays where you leave it. It joins its middle leg, the **common** one, to leg 1 or to leg 2.

        Never let a switch or a wire join a battery’s + straight to its −. A real one gets dangerously hot.
      es: |
        Un pulsador vuelve solo, pero un **interruptor deslizante** se queda donde lo dejas. Une su pata central, la **común**, con la 1 o con la 2.

        Nunca unas el + de una pila directo con su −. Una de verdad se calienta y es peligrosa.
    figure: { diagram: slide-switch, labels: { position: { en: Position, es: Posición } } }

  - id: dead-switch
    type: build
    title: { en: The useless switch, es: El interruptor inútil }
    body:
      en: This flashlight is dark in both positions. Move one wire so that it lights in **position 2** only.
      es: Esta linterna no se enciende en ninguna posición. Mueve un cable para que brille solo en la **posición 2**.
    starter:
      from: battery-flashlight
      remove: ['battery:positive switch:common']
      wires: ['battery:positive switch:1']
    goal:
      - type: behavior
        title: { en: 'Position 2 is on, position 1 is off', es: La posición 2 enciende y la 1 apaga }
        inputs: [{ atMs: 500, part: slideSwitch, value: 1 }]
        expect:
          - { of: led, stays: on, fromMs: 600, toMs: 1000 }
          - { of: led, stays: off, toMs: 400 }
    hints:
      - en: Legs 1 and 2 are never joined to each other. Which leg has no wire?
        es: Las patas 1 y 2 nunca se unen entre sí. ¿Qué pata no tiene cable?
      - en: Tap the red wire close to the switch, and choose **Common leg**.
        es: Toca el cable rojo cerca del interruptor y elige **Pata común**.
    success: { en: Click! Let there be light., es: ¡Clic! Y se hizo la luz. }
    solution: { remove: ['battery:positive switch:1'], wires: ['battery:positive switch:common'] }
    wrong:
      - { remove: ['battery:positive switch:common'], wires: ['battery:positive switch:2'] }

  - id: count-the-cells
    type: quiz
    title: { en: Count the cells, es: Cuenta las pilas }
    body:
      en: Volts measure the push. One AA cell gives 1.5 V, and cells in a chain add up. Which pack gives 6 V?
      es: Los voltios miden el empuje. Una pila AA da 1,5 V, y en cadena se suman. ¿Qué grupo da 6 V?
    figure: { diagram: battery-packs, labels: { volts: { en: 1.5 V, es: '1,5 V' } } }
    options:
      - point: [42, 132]
        text: { en: Two cells, es: Dos pilas }
        explanation:
          en: 1.5 + 1.5 is 3 V, as in a TV remote.
          es: 1,5 + 1,5 son 3 V, como en el mando de la tele.
      - point: [136, 132]
        text: { en: Three cells, es: Tres pilas }
        explanation:
          en: Three cells give 4.5 V. Nearly!
          es: Tres pilas dan 4,5 V. ¡Casi!
      - point: [254, 132]
        text: { en: Four cells, es: Cuatro pilas }
        isCorrect: true
        explanation:
          en: 4 × 1.5 is 6 V. A square 9 V battery hides six little cells.
          es: 4 × 1,5 son 6 V. Una pila cuadrada de 9 V esconde seis pilas pequeñas.

  - id: stronger-push
    type: build
    title: { en: A stronger push, es: Un empujón más fuerte }
    body:
      en: 220 Ω was fine for 5 V, but 9 V pushes too hard. Bring the LED’s current to **between 5 and 20 mA**.
      es: 220 Ω servía con 5 V, pero 9 V empujan demasiado. Deja la corriente del LED **entre 5 y 20 mA**.
    starter: { from: battery-flashlight, parts: { r1: { resistanceOhms: 220 } } }
    goal:
      - type: behavior
        title: { en: 'Switched on, the LED gets 5 to 20 mA', es: 'Encendido, el LED recibe de 5 a 20 mA' }
        inputs: [{ atMs: 0, part: slideSwitch, value: 1 }]
        expect: [{ of: led, measure: currentMa, stays: [5, 20], fromMs: 200, toMs: 1000 }]
    hints:
      - en: More push needs more resistance. Tap the resistor to change it.
        es: Más empuje pide más resistencia. Toca la resistencia para cambiarla.
      - { en: Try **470 Ω** or **1 kΩ**., es: Prueba con **470 Ω** o **1 kΩ**. }
    success: { en: 'A safe LED, and a battery that lasts longer.', es: Un LED a salvo y una pila que dura más. }
    solution: { parts: { r1: { resistanceOhms: 470 } } }
    wrong:
      - { parts: { r1: { resistanceOhms: 330 } } }
    right:
      - { parts: { r1: { resistanceOhms: 1000 } } }

  - id: read-the-switch
    type: quiz
    title: { en: Ask the switch, es: Pregunta al interruptor }
    body:
      en: A program can read a switch too. You slide it on and take your finger away. What does the LED do?
      es: Un programa también puede leer un interruptor. Lo activas y quitas el dedo. ¿Qué hace el LED?
    figure:
      circuit:
        from: switch-and-led
        blocks: |
          loop:
            digitalWrite(9, switchOn(switch))
            wait(20)
      showsProgram: true
      caption: { en: Tap the switch., es: Toca el interruptor. }
    isPrediction: true
    inputs: [{ atMs: 200, part: slideSwitch, value: 1 }]
    options:
      - text: { en: It stays on, es: Se queda encendido }
        isCorrect: true
        expect: [{ of: led, stays: on, fromMs: 400, toMs: 3000 }]
        explanation:
          en: The switch keeps its position, so the block stays true. That is handy for choosing a mode.
          es: El interruptor mantiene su posición, y el bloque sigue siendo verdadero. Sirve para elegir un modo.
      - text: { en: It goes off again, es: Se vuelve a apagar }
        explanation:
          en: A button would do that. A switch has no spring.
          es: Eso haría un pulsador. Un interruptor no tiene resorte.

  - id: battery-saver
    type: blocks
    title: { en: Battery saver, es: Ahorro de batería }
    body:
      en: 'Add a saver mode with **if / else**: level **50** while the switch is **on**, and **255** while it is off.'
      es: 'Ahorra con un **si / si no**: nivel **50** con el interruptor **activado**, y **255** si no lo está.'
    starter:
      from: switch-and-led
      blocks: |
        loop:
          analogWrite(9, 255)
          wait(20)
    goal:
      - type: behavior
        title: { en: 'On is dim, and off is bright', es: 'Activado brilla poco; si no, mucho' }
        roundMs: 2100
        inputs:
          - { atMs: 1000, part: slideSwitch, value: 1 }
          - { atMs: 2000, part: slideSwitch, value: 0 }
        expect:
          - { of: led, stays: 20, fromMs: 1600, toMs: 2000 }
          - { of: led, stays: 100, fromMs: 600, toMs: 1000 }
    hints:
      - en: Add **if / else** from **Control**. Its condition, **is switch on**, is under **Sensors**.
        es: Añade **si / si no**, de **Control**. Su condición, **está activado interruptor**, está en **Sensores**.
      - en: Add **analogWrite 9 50** inside the **if**. Move the old **analogWrite 9 255** into the **else**.
        es: Añade **analogWrite 9 50** dentro del **si**. Mueve al **si no** el **analogWrite 9 255** que ya tenías.
    success: { en: The LED now uses a fifth of the energy., es: Ahora el LED gasta la quinta parte. }
    solution:
      blocks: |
        loop:
          if switchOn(switch):
            analogWrite(9, 50)
          else:
            analogWrite(9, 255)
          wait(20)
    wrong:
      - blocks: |
          loop:
            if not switchOn(switch):
              analogWrite(9, 50)
            else:
              analogWrite(9, 255)
            wait(20)

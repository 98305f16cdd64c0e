id: 38b3a390-1e12-4ddb-a78c-52bb880e49ac
title: { en: Click goes the relay, es: El clic del relé }
outcome:
  en: Now you can switch a separate circuit with a relay.
  es: Ya sabes encender otro circuito con un relé.
teaches: [open-circuit/relayModule, part-unpowered/relayModule]
steps:
  - id: no-wire-between
    type: quiz
    title: { en: Action at a distance, es: Acción a distancia }
    body:
      en: The LED has its own battery, and shares no wire with the Uno. Can a program make it blink?
      es: El LED tiene su propia pila y no comparte ningún cable con la Uno. ¿Puede un programa hacerlo parpadear?
    figure:
      circuit:
        from: relay-lamp
        blocks: |
          loop:
            relaySet(relay, on)
            wait(600)
            relaySet(relay, off)
            wait(600)
    isPrediction: true
    options:
      - text: { en: Yes, es: Sí }
        isCorrect: true
        expect: [{ of: led, blinksEveryMs: 1200, onMs: 600, toMs: 4000 }]
        explanation:
          en: 'The blue box is a **relay**: a real switch, flipped by a magnet instead of a finger.'
          es: 'La caja azul es un **relé**: un interruptor de verdad, movido por un imán en vez de un dedo.'
      - text: { en: 'No, they need a common ground', es: 'No, necesitan una tierra común' }
        explanation:
          en: A transistor would need one. Yet it blinks! The blue box has another trick.
          es: Un transistor sí la necesitaría. ¡Pero parpadea! La caja azul tiene otro truco.

  - id: inside-a-relay
    type: info
    title: { en: A magnet and a lever, es: Un imán y una palanca }
    body:
      en: |
        At rest, a lever joins **COM** to **NC**, “normally closed”. Switch the relay on, and a magnet pulls it to **NO**, “normally open”.

        Use relays with batteries only. **Never wire anything to a wall socket**: it can kill.
      es: |
        En reposo, una palanca une **COM** con **NC**, «normalmente cerrado». Al encender el relé, un imán la lleva a **NO**, «normalmente abierto».

        Usa relés solo con pilas. **Nunca conectes nada a un enchufe**: puede matar.
    figure:
      diagram: relay-contacts
      labels: { off: { en: Relay off, es: Relé apagado }, on: { en: Relay on, es: Relé encendido } }

  - id: upside-down
    type: build
    title: { en: The wrong way round, es: Todo al revés }
    body:
      en: This lamp is lit while the relay is **off**, and dark while it is **on**. Move one wire to swap that.
      es: Esta luz brilla con el relé **apagado**, y no con el relé **encendido**. Mueve un cable para invertirlo.
    starter:
      from: relay-lamp
      remove: ['relay:no r1:2']
      wires: ['relay:nc r1:2']
      blocks: |
        loop:
          relaySet(relay, on)
          wait(1000)
          relaySet(relay, off)
          wait(1000)
    goal:
      - type: behavior
        title: { en: The lamp is lit only while the relay is on, es: La luz solo brilla con el relé encendido }
        roundMs: 2000
        expect:
          - { of: led, stays: on, fromMs: 200, toMs: 900 }
          - { of: relayModule, stays: on, fromMs: 200, toMs: 900 }
          - { of: led, stays: off, fromMs: 1200, toMs: 1900 }
    hints:
      - en: Which screw does the lever touch while the relay is on?
        es: ¿Qué tornillo toca la palanca con el relé encendido?
      - en: Delete the wire on **NC**. Wire that leg of the resistor to **NO**.
        es: Elimina el cable de **NC**. Une esa pata de la resistencia con **NO**.
    success: { en: On means on again., es: Encendido vuelve a ser encendido. }
    solution: { remove: ['relay:nc r1:2'], wires: ['relay:no r1:2'] }
    wrong:
      - { remove: ['relay:no r1:2'], wires: ['relay:com r1:2'] }

  - id: power-cut
    type: quiz
    title: { en: Power cut!, es: ¡Apagón! }
    body:
      en: An emergency lamp must light when the Uno loses power. The battery is on COM. Where does the lamp go?
      es: Una luz de emergencia debe brillar si la Uno se queda sin energía. La pila va a COM. ¿Adónde va la luz?
    figure: { diagram: relay-screws }
    options:
      - point: [286, 30]
        text: NO
        explanation:
          en: With no power there is no magnet, so the lever never gets here.
          es: Sin energía no hay imán, así que la palanca nunca llega aquí.
      - point: [286, 80]
        text: COM
        explanation:
          en: The battery is here, so the lamp would be lit all the time.
          es: Aquí está la pila, así que la luz brillaría siempre.
      - point: [286, 130]
        text: NC
        isCorrect: true
        explanation:
          en: The Uno keeps the relay on. When the power fails, the lever springs back to NC and lights the lamp.
          es: La Uno mantiene el relé encendido. Si falla la energía, la palanca vuelve a NC y enciende la luz.

  - id: too-fast
    type: quiz
    title: { en: Worn out, es: Desgastado }
    body:
      en: A lever needs about 10 ms to move. One block gives it no time to get there. Tap it.
      es: La palanca tarda unos 10 ms en moverse. Un bloque no le da tiempo a llegar. Tócalo.
    figure:
      blocks: |
        loop:
          relaySet(relay, on)
          wait(2)
          relaySet(relay, off)
          wait(500)
    options:
      - line: wait(2)
        isCorrect: true
        explanation:
          en: That is 2 milliseconds, not 2 seconds. A relay is slow, so it cannot dim a lamp. For that, use a transistor.
          es: Son 2 milisegundos, no 2 segundos. Un relé es lento, y no puede regular una luz. Para eso, usa un transistor.
      - explanation:
          en: That one is fine. How long does the relay stay on?
          es: Ese está bien. ¿Cuánto tiempo sigue encendido el relé?

  - id: turn-signal
    type: blocks
    title: { en: Turn signal, es: El intermitente }
    body:
      en: 'A car’s tick-tock was a relay! While the switch is on, flash the lamp: **half a second on, half a second off**.'
      es: '¡El tictac de los autos era un relé! Con el interruptor activado: **medio segundo de luz y medio sin luz**.'
    starter:
      parts: { switch: { type: slideSwitch, at: [240, 230] } }
      wires: ['switch:common uno:A0', 'switch:2 uno:GND3']
      blocks: |
        loop:
          if switchOn(switch):
            relaySet(relay, on)
            wait(500)
          wait(10)
    goal:
      - type: behavior
        title: { en: 'Switch on: the lamp flashes', es: 'Activado: la luz parpadea' }
        inputs: [{ atMs: 0, part: slideSwitch, value: 1 }]
        expect: [{ of: led, blinksEveryMs: 1000, onMs: 500, toMs: 4000 }]
      - type: behavior
        title: { en: 'Switch off: it goes dark', es: 'Desactivado: se apaga' }
        inputs:
          - { atMs: 0, part: slideSwitch, value: 1 }
          - { atMs: 1200, part: slideSwitch, value: 0 }
        expect: [{ of: led, stays: off, fromMs: 2500, toMs: 4000 }]
    hints:
      - { en: 'The relay is switched on, but never off.', es: 'El relé se enciende, pero nunca se apaga.' }
      - en: Inside the if, after the wait, add **switch relay off** and **wait 500**.
        es: Dentro del si, tras la espera, añade **poner relé apagado** y **esperar 500**.
    success: { en: 'Tick, tock. Turning left!', es: 'Tic, tac. ¡Giro a la izquierda!' }
    solution:
      blocks: |
        loop:
          if switchOn(switch):
            relaySet(relay, on)
            wait(500)
            relaySet(relay, off)
            wait(500)
          wait(10)
    wrong:
      - blocks: |
          loop:
            if switchOn(switch):
              relaySet(relay, on)
              wait(500)
              relaySet(relay, off)
            wait(10)
    right:
      - blocks: |
          loop:
            if switchOn(switch):
              relaySet(relay, on)
              wait(500)
            relaySet(relay, off)
            wait(500)

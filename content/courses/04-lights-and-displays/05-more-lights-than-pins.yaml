id: b94d13be-7d62-4574-b105-efffe625fe41
title: { en: More lights than pins, es: Más luces que pines }
outcome:
  en: Now you can show a level on a bar graph, and run eight lights from three pins.
  es: Ya sabes mostrar un nivel en una barra de LED y manejar ocho luces con tres pines.
teaches: [part-disabled, open-circuit/outputsDisabled, open-circuit/registerCleared]
steps:
  - id: energy-bar
    type: quiz
    title: { en: Energy bar, es: Barra de energía }
    body:
      en: Your hero is almost out of energy. Quick, fill the bar!
      es: Tu héroe casi no tiene energía. ¡Rápido, llena la barra!
    figure:
      circuit:
        from: bar-graph
        blocks: |
          setup:
            barShow(bar, 1)
    tuning:
      line: barShow
      label: { en: bars, es: barras }
      start: 1
      min: 0
      max: 10
      step: 1
      goal:
        - type: behavior
          title: { en: The bar is full, es: La barra está llena }
          expect: [{ of: ledBarGraph, becomes: 10, toMs: 500 }]
      right: [10]
      wrong: [9]
      explanation:
        en: A **bar graph** is ten LEDs in a row. It takes ten resistors and ten pins!
        es: Una **barra de LED** son diez LED en fila. ¡Ocupa diez resistencias y diez pines!

  - id: volume-meter
    type: blocks
    title: { en: Volume meter, es: Medidor de volumen }
    body:
      en: 'The bar fills up as soon as you touch the knob. Fix it: **half a turn** should light **half the bar**.'
      es: 'La barra se llena apenas giras la perilla. Arréglalo: **medio giro** debe encender **media barra**.'
    starter:
      from: bar-graph
      parts: { pot: { type: potentiometer, at: [300, 120] } }
      wires: ['pot:1 uno:GND3', 'pot:wiper uno:A0', 'pot:2 uno:5V']
      blocks: |
        loop:
          barShow(bar, map(analogRead(A0), 0, 1023, 0, 255))
          wait(50)
    goal:
      - type: behavior
        title: { en: The bar follows the knob, es: La barra sigue a la perilla }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0.52 }
          - { atMs: 1000, part: potentiometer, value: 1 }
          - { atMs: 2000, part: potentiometer, value: 0 }
        expect:
          - { of: ledBarGraph, stays: 5, fromMs: 700, toMs: 1000 }
          - { of: ledBarGraph, stays: 10, fromMs: 1700, toMs: 2000 }
          - { of: ledBarGraph, stays: off, fromMs: 2700, toMs: 3000 }
    hints:
      - en: '**map** turns 0–1023 into 0–255. How many bars are there really?'
        es: '**convertir** pasa de 0–1023 a 0–255. ¿Cuántas barras hay en realidad?'
      - { en: Change the 255 to **10**., es: Cambia el 255 por **10**. }
    success: { en: Turn it up!, es: ¡Sube el volumen! }
    solution:
      blocks: |
        loop:
          barShow(bar, map(analogRead(A0), 0, 1023, 0, 10))
          wait(50)
    wrong:
      - blocks: |
          loop:
            barShow(bar, map(analogRead(A0), 0, 1023, 0, 5))
            wait(50)
    right:
      - blocks: |
          loop:
            barShow(bar, analogRead(A0) / 100)
            wait(50)
    accept: { Half a turn still lights half the bar: [barShow 10 to 11] }

  - id: shift-register
    type: info
    title: { en: 'Three pins in, eight out', es: 'Entran tres pines, salen ocho' }
    body:
      en: |
        Out of pins? A **shift register** turns three into eight. You send it one number, and it switches eight lights.

        Each light is worth double its neighbour. Add up the ones you want: that is **binary**.
      es: |
        ¿Te faltan pines? Un **registro de desplazamiento** convierte tres en ocho. Le envías un número y maneja ocho luces.

        Cada luz vale el doble que su vecina. Suma las que quieras: eso es **binario**.
    figure: { diagram: shift-register, labels: { pins: { en: 3 pins, es: 3 pines } } }

  - id: send-five
    type: quiz
    title: { en: Send a 5, es: Envía un 5 }
    body:
      en: The lights are worth 1, 2, 4, 8 and so on. How many light up when you send 5?
      es: Las luces valen 1, 2, 4, 8… ¿Cuántas se encienden si envías un 5?
    figure:
      circuit:
        from: register-and-bar
        blocks: |
          setup:
            registerWrite(chip, 5)
      showsProgram: true
    isPrediction: true
    options:
      - text: { en: One, es: Una }
        explanation:
          en: No light is worth 5 by itself.
          es: Ninguna luz vale 5 por sí sola.
      - text: { en: Two, es: Dos }
        isCorrect: true
        expect: [{ of: ledBarGraph, stays: 2, fromMs: 100, toMs: 500 }]
        explanation:
          en: '5 is **4 + 1**. Each light is one **bit** of the number: on or off.'
          es: '5 es **4 + 1**. Cada luz es un **bit** del número: encendido o apagado.'
      - text: { en: Five, es: Cinco }
        explanation:
          en: The number is not a count of lights. Which values add up to 5?
          es: El número no dice cuántas luces. ¿Qué valores suman 5?

  - id: four-bars
    type: blocks
    title: { en: The secret number, es: El número secreto }
    body:
      en: Send the one number that lights the **four bars on the right**, and no others.
      es: Envía el único número que enciende las **cuatro barras de la derecha** y ninguna más.
    figure: { diagram: bit-values }
    starter:
      from: register-and-bar
      blocks: |
        setup:
          registerWrite(chip, 4)
    goal:
      - type: behavior
        title: { en: Only the four on the right are lit, es: Solo brillan las cuatro de la derecha }
        expect: [{ of: ledBarGraph, stays: { pixels: ['......####'] }, fromMs: 500, toMs: 1000 }]
    hints:
      - en: From the right, the bars are worth 1, 2, 4 and 8.
        es: Desde la derecha, las barras valen 1, 2, 4 y 8.
      - { en: 'Add them up: 8 + 4 + 2 + 1. Send that number.', es: 'Súmalas: 8 + 4 + 2 + 1. Envía ese número.' }
    success: { en: 15 is 1111 in binary!, es: ¡15 es 1111 en binario! }
    solution:
      blocks: |
        setup:
          registerWrite(chip, 15)
    wrong:
      - blocks: |
          setup:
            registerWrite(chip, 240)

  - id: outputs-off
    type: build
    title: { en: The sleeping chip, es: El chip dormido }
    body:
      en: This chip only lights its outputs while **CLEAR** is at 5V and **OE** is at GND. Tap the chip to see which has no wire, and add it.
      es: Este chip solo enciende sus salidas con **CLEAR** a 5V y **OE** a GND. Toca el chip para ver cuál no tiene cable y añádelo.
    starter:
      from: register-and-bar
      remove: ['uno:GND1 chip:outputEnable']
      blocks: |
        loop:
          count n from 1 to 255:
            registerWrite(chip, n)
            wait(300)
    goal:
      - type: behavior
        title: { en: The bars count in binary, es: Las barras cuentan en binario }
        expect: [{ of: ledBarGraph, becomes: 3, toMs: 2500 }]
      - type: safety
        title: { en: CLEAR and OE are both right, es: CLEAR y OE están bien conectadas }
    hints:
      - en: The chip is the black part under the resistors. OE means “output enable”.
        es: El chip es la pieza negra bajo las resistencias. OE significa «activar salidas».
      - en: Tap the chip, then **OE** in its list of pins, then a **GND** pin of the Uno.
        es: Toca el chip, luego **OE** en su lista de pines y luego un pin **GND** de la Uno.
    success: { en: This is how computers count., es: Así cuentan las computadoras. }
    solution: { wires: ['uno:GND1 chip:outputEnable'] }
    wrong:
      - { remove: ['uno:GND1 chip:outputEnable'], wires: ['uno:5V chip:outputEnable'] }

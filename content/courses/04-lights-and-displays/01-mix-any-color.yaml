id: 01847902-6aaf-4573-a842-1433f0a49af7
title: { en: Mix any colour, es: Mezcla cualquier color }
outcome:
  en: Now you can make any colour from red, green and blue light.
  es: Ya sabes crear cualquier color con luz roja, verde y azul.
teaches: [led-reversed/wrongCommon, open-circuit/wrongCommon]
steps:
  - id: find-blue
    type: quiz
    title: { en: 'One LED, every colour', es: 'Un LED, todos los colores' }
    body:
      en: A whole rainbow hides in this LED. Slide until it turns blue!
      es: Este LED esconde un arcoíris. ¡Desliza hasta que sea azul!
    figure:
      circuit:
        from: rgb-led
        blocks: |
          setup:
            set n = 0
            rgbColor(led, hueColor(n))
    tuning:
      line: set n
      label: { en: colour, es: color }
      start: 0
      min: 0
      max: 360
      step: 20
      goal:
        - type: behavior
          title: { en: The LED is blue, es: El LED es azul }
          expect: [{ of: rgbLed, becomes: { color: blue }, toMs: 500 }]
      right: [220, 240]
      wrong: [120, 300]
      explanation:
        en: You went round the colour wheel. Yet this LED can only make **three** colours. So what is the trick?
        es: Recorriste la rueda de colores. Pero este LED solo sabe hacer **tres**. ¿Cuál es el truco?

  - id: three-in-one
    type: info
    title: { en: Three LEDs in one, es: Tres LED en uno }
    body:
      en: |
        An **RGB LED** holds a red, a green and a blue LED, so close that your eye blends them.

        Each has its own leg. They share the fourth, the **common** leg.
      es: |
        Un **LED RGB** lleva un LED rojo, uno verde y uno azul, tan juntos que tu ojo los mezcla.

        Cada uno tiene su pata. Comparten la cuarta, la pata **común**.
    figure:
      diagram: rgb-inside
      labels: { cathode: { en: Common cathode, es: Cátodo común }, anode: { en: Common anode, es: Ánodo común } }
      caption: { en: 'There are two kinds, and they look the same.', es: 'Hay dos tipos, y por fuera son iguales.' }

  - id: red-and-green
    type: quiz
    title: { en: Red and green, es: Rojo y verde }
    body:
      en: Full red, full green and no blue. What colour do you get?
      es: Rojo al máximo, verde al máximo y nada de azul. ¿Qué color sale?
    figure:
      circuit:
        from: rgb-led
        blocks: |
          setup:
            rgbColor(led, mixColor(255, 255, 0))
      showsProgram: true
    isPrediction: true
    options:
      - text: { en: Brown, es: Marrón }
        explanation:
          en: That happens with paint. More paint is darker, but more light is brighter.
          es: Eso pasa con la pintura. Más pintura oscurece, pero más luz aclara.
      - text: { en: Yellow, es: Amarillo }
        isCorrect: true
        expect: [{ of: rgbLed, becomes: { color: yellow }, toMs: 500 }]
        explanation:
          en: Red light and green light make yellow. Your phone’s screen does it the same way!
          es: La luz roja y la verde dan amarillo. ¡La pantalla de tu teléfono hace lo mismo!
      - text: { en: White, es: Blanco }
        explanation:
          en: White needs all three, and blue is at 0.
          es: El blanco necesita los tres, y el azul está en 0.

  - id: police-light
    type: blocks
    title: { en: Police light, es: Luz de policía }
    body:
      en: 'Make a police light: **red** for half a second, **blue** for half a second, again and again.'
      es: 'Haz una luz de policía: medio segundo **roja**, medio segundo **azul**, una y otra vez.'
    starter:
      from: rgb-led
      blocks: |
        loop:
          rgbColor(led, "#ff0000")
          wait(500)
    goal:
      - type: behavior
        title: { en: Red and blue take turns, es: El rojo y el azul se turnan }
        expect:
          - { of: rgbLed, becomes: { color: blue }, toMs: 2000 }
          - of: rgbLed
            sequence:
              - { is: { color: red }, forMs: 500 }
              - { is: { color: blue }, forMs: 500 }
              - { is: { color: red }, forMs: 500 }
              - { is: { color: blue }, forMs: 500 }
            toMs: 4000
    hints:
      - en: Tap **Add block**. The **light** block is under **Lights**, and **wait** is under **Control**.
        es: Toca **Añadir bloque**. El bloque **encender** está en **Luces**, y **esperar** en **Control**.
      - en: At the end, add **light RGB LED**, tap its colour and pick blue. Then add **wait 500**.
        es: Al final, añade **encender LED RGB**, toca su color y elige azul. Luego añade **esperar 500**.
    success: { en: Make way!, es: ¡Abran paso! }
    solution:
      blocks: |
        loop:
          rgbColor(led, "#ff0000")
          wait(500)
          rgbColor(led, "#0000ff")
          wait(500)
    wrong:
      - blocks: |
          loop:
            rgbColor(led, "#ff0000")
            wait(500)
            rgbColor(led, "#0000ff")
    right:
      - blocks: |
          loop:
            rgbColor(led, mixColor(0, 0, 200))
            wait(500)
            rgbColor(led, hueColor(0))
            wait(500)

  - id: wrong-mix
    type: quiz
    title: { en: The wrong mix, es: La mezcla equivocada }
    body:
      en: This traffic light should go green, yellow, red. Tap the block with the wrong mix.
      es: Este semáforo debería ir de verde a amarillo y a rojo. Toca el bloque con la mezcla equivocada.
    figure:
      blocks: |
        setup:
          rgbColor(led, mixColor(0, 255, 0))
          wait(1000)
          rgbColor(led, mixColor(255, 0, 255))
          wait(1000)
          rgbColor(led, mixColor(255, 0, 0))
    options:
      - line: 255, 0, 255
        isCorrect: true
        explanation:
          en: Red and blue make purple! Yellow is R 255, G 255, B 0.
          es: ¡Rojo y azul dan morado! El amarillo es R 255, G 255, B 0.
      - explanation:
          en: That one is fine. R is red, G is green and B is blue. Which two make yellow?
          es: Ese está bien. R es rojo, G es verde y B es azul. ¿Cuáles dos dan amarillo?

  - id: common-anode
    type: build
    title: { en: The other kind, es: El otro tipo }
    body:
      en: This LED is the **common anode** kind, and it stays dark. One wire goes to the wrong pin. Fix it!
      es: Este LED es de **ánodo común** y no se enciende. Un cable va al pin equivocado. ¡Arréglalo!
    starter:
      from: rgb-led
      parts: { led: { common: anode } }
      blocks: |
        setup:
          rgbColor(led, "#00ff00")
    goal:
      - type: behavior
        title: { en: The LED shines green, es: El LED brilla en verde }
        expect: [{ of: rgbLed, stays: { color: green }, fromMs: 200, toMs: 1000 }]
      - type: safety
        title: { en: The wiring is safe, es: Las conexiones son seguras }
    hints:
      - en: Anode means the **+** side. Where does the common leg go now?
        es: El ánodo es el lado **+**. ¿Adónde va ahora la pata común?
      - en: Delete the wire to GND. Wire the common leg, second from the left, to **5V**.
        es: Elimina el cable a GND. Une la pata común, la segunda por la izquierda, con **5V**.
    success: { en: 'Cathode to GND, anode to 5V.', es: El cátodo a GND y el ánodo a 5V. }
    solution: { remove: ['led:common uno:GND1'], wires: ['led:common uno:5V'] }
    wrong:
      - { remove: ['led:common uno:5V'], wires: ['led:common uno:GND2'] }
    right:
      - { remove: ['led:common uno:5V'], parts: { led: { common: cathode } }, wires: ['led:common uno:GND1'] }

  - id: color-knob
    type: blocks
    title: { en: A colour knob, es: Una perilla de colores }
    body:
      en: The knob sets **n** from 0 to 360, but the LED is always red. Light it in **rainbow colour n**.
      es: La perilla pone **n** entre 0 y 360, pero el LED siempre está rojo. Enciéndelo de **color arcoíris n**.
    starter:
      from: rgb-led
      parts: { pot: { type: potentiometer, at: [300, 120] } }
      wires: ['pot:1 uno:GND3', 'pot:wiper uno:A0', 'pot:2 uno:5V']
      blocks: |
        loop:
          set n = map(analogRead(A0), 0, 1023, 0, 360)
          rgbColor(led, "#ff0000")
          wait(50)
    goal:
      - type: behavior
        title: { en: The knob picks the colour, es: La perilla elige el color }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0.33 }
          - { atMs: 1000, part: potentiometer, value: 0.66 }
          - { atMs: 2000, part: potentiometer, value: 0 }
        expect:
          - { of: rgbLed, stays: { color: green }, fromMs: 700, toMs: 1000 }
          - { of: rgbLed, stays: { color: blue }, fromMs: 1700, toMs: 2000 }
          - { of: rgbLed, stays: { color: red }, fromMs: 2700, toMs: 3000 }
    hints:
      - en: Tap the red colour, then **Block**, and choose **rainbow colour**.
        es: Toca el color rojo, luego **Bloque**, y elige **color arcoíris**.
      - en: Tap the number in **rainbow colour**, then **Block**, and choose the variable **n**.
        es: Toca el número de **color arcoíris**, luego **Bloque**, y elige la variable **n**.
    success: { en: Dial your favourite colour!, es: ¡Busca tu color favorito! }
    solution:
      blocks: |
        loop:
          set n = map(analogRead(A0), 0, 1023, 0, 360)
          rgbColor(led, hueColor(n))
          wait(50)
    wrong:
      - blocks: |
          loop:
            set n = map(analogRead(A0), 0, 1023, 0, 360)
            rgbColor(led, hueColor(120))
            wait(50)
    accept:
      One step of the knob or the hue is too small to see: [set 0 to 1, set 0 to -1, set 0 to 1 (2), set 0 to -1 (2)]

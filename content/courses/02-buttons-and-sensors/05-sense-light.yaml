id: e161dc3c-b24a-48ba-a172-1e6afba9a7f5
title: { en: Sense the light, es: Detecta la luz }
outcome:
  en: Now you can power a sensor and act on what it measures.
  es: Ya sabes alimentar un sensor y reaccionar a lo que mide.
teaches: [part-unpowered]
steps:
  - id: three-wires
    type: info
    title: { en: A sensor needs power, es: Un sensor necesita energía }
    body:
      en: |
        A **sensor** turns something real, like light, into volts that the board can measure.

        Two legs power it: **VCC** goes to 5V and **GND** goes to GND. The third, **OUT**, carries the answer.
      es: |
        Un **sensor** convierte algo real, como la luz, en voltios que la placa puede medir.

        Dos patas lo alimentan: **VCC** va a 5V y **GND** va a GND. La tercera, **OUT**, lleva la respuesta.
    figure: { diagram: sensor-pins }

  - id: power-the-sensor
    type: build
    title: { en: Wake the sensor up, es: Despierta el sensor }
    body:
      en: OUT is wired to A0, but the reading never changes. Add the two wires that power the sensor.
      es: OUT está unido a A0, pero la lectura nunca cambia. Añade los dos cables que alimentan el sensor.
    starter:
      from: light-sensor-and-led
      remove: ['sensor:vcc uno:5V', 'sensor:gnd uno:GND3']
      blocks: |
        loop:
          print(analogRead(A0))
          wait(300)
    goal:
      - type: connection
        title: { en: VCC goes to 5V, es: VCC va a 5V }
        from: lightSensor:vcc
        to: uno:5V
        through: wire
      - type: behavior
        title: { en: The reading follows the light, es: La lectura sigue a la luz }
        inputs:
          - { atMs: 0, part: lightSensor, value: 0.1 }
          - { atMs: 2000, part: lightSensor, value: 0.9 }
        expect:
          - { lastNumber: [90, 115], toMs: 1900 }
          - { lastNumber: [905, 935], fromMs: 2000, toMs: 3900 }
    hints:
      - { en: Power needs a way in and a way back., es: La corriente necesita un camino de ida y otro de vuelta. }
      - en: Wire the left leg, VCC, to 5V. Wire the right leg to GND.
        es: Une la pata izquierda, VCC, a 5V. Une la pata derecha a GND.
    success:
      en: It can see! Change the light under Sensors.
      es: ¡Ya ve! Cambia la luz en Sensores.
    solution: { wires: ['sensor:vcc uno:5V', 'sensor:gnd uno:GND3'] }
    wrong:
      - { remove: ['sensor:gnd uno:GND3'] }

  - id: explore
    type: info
    title: { en: Measure first, es: 'Primero, mide' }
    body:
      en: |
        Before you use a sensor, print its readings to learn how it behaves.

        Will the number go up or down in the dark? Guess, then slide **Light level** to find out.
      es: |
        Antes de usar un sensor, imprime sus lecturas para saber cómo se comporta.

        ¿El número subirá o bajará a oscuras? Adivina y luego mueve **Nivel de luz** para comprobarlo.
    figure: { circuit: { remove: [led, r1] } }

  - id: which-condition
    type: quiz
    title: { en: When is it dark?, es: ¿Cuándo está oscuro? }
    body:
      en: Your sensor reads about 800 by day and about 100 at night. Tap the block that asks “is it dark?”
      es: Tu sensor lee unos 800 de día y unos 100 de noche. Toca el bloque que pregunta «¿está oscuro?»
    figure:
      blocks:
        en: |
          loop:
            set reading = analogRead(A0)
            if reading > 300:
              print("A")
            else if reading == 100:
              print("B")
            else if reading < 300:
              print("C")
        es: |
          loop:
            set lectura = analogRead(A0)
            if lectura > 300:
              print("A")
            else if lectura == 100:
              print("B")
            else if lectura < 300:
              print("C")
    options:
      - line: '> 300'
        explanation:
          en: That is true by day. Less light gives a **smaller** number.
          es: Eso se cumple de día. Con menos luz, el número es **menor**.
      - line: == 100
        explanation:
          en: 'Real readings wobble: 97, 104, 99. They are hardly ever exactly 100.'
          es: 'Las lecturas reales bailan: 97, 104, 99. Casi nunca son justo 100.'
      - line: < 300
        isCorrect: true
        explanation:
          en: Every dark reading is below 300, and every bright one is above it.
          es: Todas las lecturas a oscuras quedan por debajo de 300, y las de día, por encima.
      - explanation:
          en: That block asks nothing. Look for one that compares two numbers.
          es: Ese bloque no pregunta nada. Busca uno que compare dos números.

  - id: threshold
    type: info
    title: { en: Draw a line, es: Marca un límite }
    body:
      en: |
        The number that separates dark from bright is a **threshold**. You choose it.

        Pick one between your dark and bright readings, well away from both.
      es: |
        El número que separa la oscuridad de la luz es un **umbral**. Lo eliges tú.

        Busca uno entre tus lecturas a oscuras y con luz, lejos de las dos.
    figure:
      diagram: light-threshold
      labels:
        on: { en: LED on, es: Encendido }
        off: { en: LED off, es: Apagado }
        threshold: { en: Threshold, es: Umbral }

  - id: cookie-alarm
    type: blocks
    title: { en: Cookie guard, es: Vigila las galletas }
    body:
      en: 'Light gets in when someone opens the tin! Fix the condition: the LED is on only while **sensor** is **above 600**.'
      es: '¡Si alguien abre la lata, entra luz! Arregla la condición: el LED solo se enciende si **sensor** es **mayor que 600**.'
    starter:
      blocks: |
        loop:
          set sensor = analogRead(A0)
          if false:
            digitalWrite(9, HIGH)
          else:
            digitalWrite(9, LOW)
          wait(100)
    goal:
      - type: behavior
        title: { en: 'Above 600, the LED is on', es: 'Por encima de 600, el LED se enciende' }
        inputs:
          - { atMs: 0, part: lightSensor, value: 0.62 }
          - { atMs: 2000, part: lightSensor, value: 1 }
        expect:
          - { of: led, stays: on, fromMs: 1200, toMs: 2000 }
          - { of: led, stays: on, fromMs: 3200, toMs: 4000 }
      - type: behavior
        title: { en: 'Below 600, it goes off again', es: 'Por debajo de 600, se apaga otra vez' }
        inputs:
          - { atMs: 0, part: lightSensor, value: 0.9 }
          - { atMs: 2000, part: lightSensor, value: 0.55 }
        expect:
          - { of: led, stays: off, fromMs: 3200, toMs: 4000 }
    hints:
      - en: Tap **false**, choose **Block**, and pick **sensor**.
        es: Toca **falso**, elige **Bloque** y luego **sensor**.
      - en: Tap that **sensor** and pick the block that compares. Make it read `sensor > 600`.
        es: Toca ese **sensor** y elige el bloque que compara. Haz que diga `sensor > 600`.
    success: { en: Your cookies are safe., es: Tus galletas están a salvo. }
    solution:
      blocks: |
        loop:
          set sensor = analogRead(A0)
          if sensor > 600:
            digitalWrite(9, HIGH)
          else:
            digitalWrite(9, LOW)
          wait(100)
    wrong:
      - blocks: |
          loop:
            digitalWrite(9, analogRead(A0) < 600)
            wait(100)

id: f178bb61-31e3-4b7c-8918-e8bed0dcee01
title: { en: Hot and cold, es: Frío y calor }
outcome:
  en: Now you can measure temperature and choose between three paths.
  es: Ya sabes medir la temperatura y elegir entre tres caminos.
teaches: [part-unpowered/temperatureSensor]
steps:
  - id: thermometer
    type: info
    title: { en: A tiny thermometer, es: Un termómetro diminuto }
    body:
      en: |
        This **temperature sensor** gives a slightly higher voltage as it warms up. The **temperature °C** block turns that into degrees for you.

        Slide **Temperature** and watch the monitor.
      es: |
        Este **sensor de temperatura** da un poco más de voltaje al calentarse. El bloque **temperatura °C** lo convierte en grados por ti.

        Mueve **Temperatura** y mira el monitor.
    figure:
      caption: { en: It measures in steps of about half a degree., es: 'Mide a saltos de medio grado, más o menos.' }
      circuit:
        from: temperature-sensor
        blocks: &thermometer |
          loop:
            print(temperature(A0))
            wait(500)

  - id: add-the-sensor
    type: build
    title: { en: Wire it yourself, es: Conéctalo tú }
    body:
      en: Add a **Temperature** sensor from **Parts**. Give it power, and wire **OUT** to **A0**.
      es: Añade un sensor de **Temperatura** desde **Piezas**. Aliméntalo y une **OUT** a **A0**.
    allowedParts: [temperatureSensor, uno]
    starter:
      from: bare-uno
      blocks: *thermometer
    goal:
      - type: connection
        title: { en: OUT goes to A0, es: OUT va a A0 }
        from: temperatureSensor:out
        to: uno:A0
      - type: behavior
        title: { en: It prints the temperature, es: Imprime la temperatura }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 10 }
          - { atMs: 2000, part: temperatureSensor, value: 40 }
        expect:
          - { lastNumber: [9, 11], toMs: 1900 }
          - { lastNumber: [39, 41], fromMs: 2000, toMs: 3900 }
    hints:
      - { en: It has the same three legs as the light sensor., es: Tiene las mismas tres patas que el sensor de luz. }
      - en: 'From left to right: VCC to 5V, OUT to A0, GND to GND.'
        es: 'De izquierda a derecha: VCC a 5V, OUT a A0 y GND a GND.'
    success: { en: You built a thermometer!, es: ¡Hiciste un termómetro! }
    solution:
      parts: { sensor: { type: temperatureSensor, at: [310, 260] } }
      wires: ['sensor:vcc uno:5V', 'sensor:out uno:A0', 'sensor:gnd uno:GND3']
    wrong:
      - { remove: ['sensor:vcc uno:5V'] }

  - id: wrong-unit
    type: blocks
    title: { en: 153 degrees?, es: ¿153 grados? }
    body:
      en: The room is at 25 °C, but this prints 153. Make it print the temperature in **degrees**.
      es: La habitación está a 25 °C, pero esto imprime 153. Haz que imprima la temperatura en **grados**.
    starter:
      blocks: |
        loop:
          print(analogRead(A0))
          wait(500)
    goal:
      - type: behavior
        title: { en: It prints degrees Celsius, es: Imprime grados Celsius }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 25 }
          - { atMs: 2000, part: temperatureSensor, value: 60 }
        expect:
          - { lastNumber: [24, 26], toMs: 1900 }
          - { lastNumber: [59, 61], fromMs: 2000, toMs: 3900 }
    hints:
      - en: '**analogRead** gives a number from 0 to 1023, not degrees.'
        es: '**analogRead** da un número de 0 a 1023, no grados.'
      - en: Tap **analogRead** and replace it with **temperature °C**, on pin A0.
        es: Toca **analogRead** y cámbialo por **temperatura °C**, en el pin A0.
    success: { en: That is more like it., es: Eso ya es otra cosa. }
    solution:
      blocks: *thermometer
    wrong:
      - blocks: |
          loop:
            print(25)
            wait(500)
    accept:
      The task sets no pace: [swap print, wait 500 to 1000, wait 500 to 250]

  - id: else-if
    type: info
    title: { en: Three paths, es: Tres caminos }
    body:
      en: |
        Hot, cold or just right? For more than two answers, add an **else if**.

        The board asks the questions from top to bottom. It takes the **first** true one and skips the rest.
      es: |
        ¿Calor, frío o perfecto? Para más de dos respuestas, añade un **si no, si**.

        La placa hace las preguntas de arriba abajo. Toma la **primera** que se cumple y se salta las demás.
    figure:
      diagram: temperature-zones
      labels:
        first: { en: if temp > 30, es: si temp > 30 }
        hot: { en: Hot, es: Calor }
        yes: { en: 'yes', es: sí }
        second: { en: else if temp < 15, es: 'si no, si temp < 15' }
        cold: { en: Cold, es: Frío }
        last: { en: else, es: si no }
        fine: { en: Just right, es: Perfecto }

  - id: first-true-wins
    type: quiz
    title: { en: Which path?, es: ¿Qué camino? }
    body: { en: '`temp` is 35. What does this print?', es: '`temp` vale 35. ¿Qué imprime esto?' }
    figure:
      circuit:
        from: bare-uno
        blocks: |
          setup:
            set temp = 35
            if temp > 20:
              print("A")
            else if temp > 30:
              print("B")
      showsProgram: true
    isPrediction: true
    options:
      - text: { en: Only A, es: Solo A }
        isCorrect: true
        expect: [{ prints: [A], toMs: 500 }, { neverPrints: B, toMs: 500 }]
        explanation:
          en: 35 is more than 20, so the first path wins. To reach B, ask about 30 first.
          es: 35 es mayor que 20, así que gana el primer camino. Para llegar a B, pregunta antes por 30.
      - text: { en: Only B, es: Solo B }
        explanation:
          en: The board does not look for the best match. It stops at the first true condition.
          es: La placa no busca la que mejor encaja. Se queda con la primera condición que se cumple.
      - text: { en: A and B, es: A y B }
        explanation:
          en: Both are true, but **else if** is asked only when the one above was false.
          es: Se cumplen las dos, pero **si no, si** solo se pregunta cuando la de arriba es falsa.

  - id: weather-report
    type: blocks
    title: { en: Weather report, es: El parte del tiempo }
    body:
      en: 'It prints `hot` above 30 °C, and `fine` otherwise. Add a third path: **below 15 °C**, print only `cold`.'
      es: 'Imprime `calor` a más de 30 °C y, si no, `bien`. Añade un camino: a **menos de 15 °C**, imprime solo `fresco`.'
    starter:
      blocks:
        en: |
          loop:
            set temp = temperature(A0)
            if temp > 30:
              print("hot")
            else:
              print("fine")
            wait(500)
        es: |
          loop:
            set temp = temperature(A0)
            if temp > 30:
              print("calor")
            else:
              print("bien")
            wait(500)
    goal:
      - type: behavior
        title: { en: At 13 °C it says “cold”, es: A 13 °C dice «fresco» }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 13 }
        expect:
          - { prints: [{ en: cold, es: fresco }], toMs: 2500 }
          - { neverPrints: { en: hot, es: calor }, toMs: 2500 }
          - { neverPrints: { en: fine, es: bien }, toMs: 2500 }
      - type: behavior
        title: { en: At 17 °C it says “fine”, es: A 17 °C dice «bien» }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 17 }
        expect:
          - { prints: [{ en: fine, es: bien }], toMs: 2500 }
          - { neverPrints: { en: hot, es: calor }, toMs: 2500 }
          - { neverPrints: { en: cold, es: fresco }, toMs: 2500 }
      - type: behavior
        title: { en: At 32 °C it says “hot”, es: A 32 °C dice «calor» }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 32 }
        expect:
          - { prints: [{ en: hot, es: calor }], toMs: 2500 }
          - { neverPrints: { en: cold, es: fresco }, toMs: 2500 }
          - { neverPrints: { en: fine, es: bien }, toMs: 2500 }
    hints:
      - { en: 'Select the if block, then tap **else if**.', es: 'Selecciona el bloque si y toca **si no, si**.' }
      - en: Its condition is `temp < 15`. Put a **Serial print** inside it.
        es: Su condición es `temp < 15`. Pon un **imprimir** dentro.
    success: { en: Three answers from one sensor., es: Tres respuestas con un solo sensor. }
    solution:
      blocks:
        en: |
          loop:
            set temp = temperature(A0)
            if temp > 30:
              print("hot")
            else if temp < 15:
              print("cold")
            else:
              print("fine")
            wait(500)
        es: |
          loop:
            set temp = temperature(A0)
            if temp > 30:
              print("calor")
            else if temp < 15:
              print("fresco")
            else:
              print("bien")
            wait(500)
    wrong:
      - blocks: |
          loop:
            print("hot")
            print("cold")
            print("fine")
            wait(500)
    accept:
      The task sets no pace: [swap if, wait 500 to 1000, wait 500 to 250]

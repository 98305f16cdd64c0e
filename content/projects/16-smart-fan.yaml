id: 5302e722-8ffb-47b8-b161-8f3f3587211f
lessonId: f34294aa-db3e-4fef-bbe8-5f0a7972113f
title: { en: Thermometer with fan, es: Termómetro con ventilador }
summary:
  en: Show the temperature, and cool a greenhouse when it gets hot.
  es: Muestra la temperatura y refresca un invernadero cuando hace calor.
outcome: { en: You built a fan that chooses its own speed., es: Construiste un ventilador que elige su velocidad. }
level: 3
cover: smart-fan
teaches: [open-circuit/thermistor]
steps:
  - id: try-it
    type: info
    title: { en: Keep the plant cool, es: Mantén fresca la planta }
    body:
      en: The sun heats this greenhouse, and the fan fights back. Slide **Temperature** up, let go, and watch the fan.
      es: El sol calienta este invernadero y el ventilador se defiende. Sube **Temperatura**, suelta y mira el ventilador.
    figure:
      circuit:
        from: smart-fan
        blocks: &finished |
          loop:
            set temp = round(airTemperature(sensor))
            lcdShow(lcd, temp, 0)
            motorSpeed(fan, map(temp, 20, 35, 0, 100))
            wait(200)

  - id: where-to-measure
    type: quiz
    title: { en: Sharing 5 volts, es: 5 voltios para dos }
    body:
      en: A **thermistor** resists less as it warms up. Here it shares 5 V with a plain resistor. Tap the spot whose voltage changes with the heat.
      es: Un **termistor** se resiste menos al calentarse. Aquí comparte 5 V con una resistencia normal. Toca el punto cuyo voltaje cambia con el calor.
    figure:
      diagram: voltage-divider
      labels: { sensor: { en: Thermistor, es: Termistor }, resistor: { en: Resistor, es: Resistencia } }
    options:
      - point: [34, 84]
        text: { en: Before the thermistor, es: Antes del termistor }
        explanation:
          en: This spot is wired straight to 5V, so it is always at 5 V.
          es: Este punto va directo a 5V, así que siempre tiene 5 V.
      - point: [160, 84]
        text: { en: Between the two, es: Entre los dos }
        isCorrect: true
        explanation:
          en: The warmer the thermistor, the closer this spot gets to 5 V. The pair is called a **voltage divider**.
          es: Cuanto más caliente está el termistor, más se acerca este punto a 5 V. La pareja se llama **divisor de voltaje**.
      - point: [286, 84]
        text: { en: After the resistor, es: Después de la resistencia }
        explanation:
          en: This spot is wired straight to GND, so it is always at 0 V.
          es: Este punto va directo a GND, así que siempre tiene 0 V.

  - id: wire-the-thermistor
    type: build
    title: { en: Build the divider, es: Monta el divisor }
    body:
      en: Wire one leg of the **thermistor** to **5V**, and the other to the top of the resistor below it. Wire that same spot to **A0**.
      es: Une una pata del **termistor** a **5V** y la otra a la pata de arriba de la resistencia que tiene debajo. Une ese mismo punto a **A0**.
    starter:
      from: smart-fan
      remove: [lcd, fan, diode, transistor, r1, 'sensor:1 uno:5V', 'sensor:2 r2:1', 'r2:1 uno:A0']
      blocks: |
        loop:
          print(airTemperature(sensor))
          wait(200)
    goal:
      - type: behavior
        title: { en: It prints the temperature, es: Imprime la temperatura }
        inputs:
          - { atMs: 0, part: thermistor, value: 15 }
          - { atMs: 1000, part: thermistor, value: 35 }
        expect:
          - { lastNumber: [14, 16], toMs: 1000 }
          - { lastNumber: [34, 36], fromMs: 1000, toMs: 2000 }
      - { type: safety, title: { en: The circuit is safe, es: El circuito es seguro } }
    hints:
      - en: The thermistor is the small bead to the right of the Uno. Its resistor already goes to GND.
        es: El termistor es la bolita a la derecha de la Uno. Su resistencia ya va a GND.
      - en: 'You need three wires. The resistor’s top leg gets two: one from the thermistor, and one to A0.'
        es: 'Necesitas tres cables. La pata de arriba de la resistencia lleva dos: uno del termistor y otro a A0.'
    success: { en: It can feel the heat., es: Ya nota el calor. }
    solution: { wires: ['sensor:1 uno:5V', 'sensor:2 r2:1', 'r2:1 uno:A0'] }
    right:
      - remove: ['sensor:1 uno:5V', 'sensor:2 r2:1', 'r2:1 uno:A0']
        wires: ['sensor:2 uno:5V', 'sensor:1 r2:1', 'sensor:1 uno:A0']
    wrong:
      - { remove: ['r2:1 uno:A0'], wires: ['r2:2 uno:A0'] }

  - id: show-the-temperature
    type: blocks
    title: { en: A thermometer, es: Un termómetro }
    body:
      en: 'The LCD and the fan are wired for you. **temp** holds the temperature: **show** it on the LCD’s top row, **row 0**.'
      es: El LCD y el ventilador ya están conectados. **temp** guarda la temperatura. Usa **mostrar** para verla en la fila de arriba del LCD, la **fila 0**.
    starter:
      from: smart-fan
      blocks: |
        loop:
          set temp = round(airTemperature(sensor))
          wait(200)
    goal:
      - &showsTemperature
        type: behavior
        title: { en: The top row shows the temperature, es: La fila de arriba muestra la temperatura }
        inputs:
          - { atMs: 0, part: thermistor, value: 33 }
          - { atMs: 3700, part: thermistor, value: 8 }
        expect:
          - { of: i2cLcd, row: 0, stays: { number: [32, 34] }, fromMs: 2200, toMs: 3700 }
          - { of: i2cLcd, row: 0, stays: { number: [7, 9] }, fromMs: 4900, toMs: 6400 }
    hints:
      - en: Add **show**, from **Displays**, below the set block.
        es: Añade **mostrar**, de **Pantallas**, debajo del bloque fijar.
      - en: Tap its text, choose **Block**, and pick the variable **temp**.
        es: Toca su texto, elige **Bloque** y luego la variable **temp**.
    success: { en: 'Phew, it is getting hot in there!', es: '¡Uf, qué calor hace ahí dentro!' }
    solution:
      blocks: |
        loop:
          set temp = round(airTemperature(sensor))
          lcdShow(lcd, temp, 0)
          wait(200)
    right:
      - blocks: |
          loop:
            set temp = round(airTemperature(sensor))
            lcdShow(lcd, join(airTemperature(sensor), " C"), 0)
            wait(200)
    wrong:
      - blocks: |
          loop:
            set temp = round(airTemperature(sensor))
            lcdShow(lcd, "temp", 0)
            wait(200)
      - blocks: |
          loop:
            set temp = round(airTemperature(sensor))
            lcdPrint(lcd, temp, 0, 0)
            wait(200)
    accept:
      It still reacts in time: [swap set, swap lcdShow, wait 200 to 400]

  - id: fan-on
    type: blocks
    title: { en: Save the plant, es: Salva la planta }
    body:
      en: When **temp** is above **28**, run the motor at **100%**. Otherwise, run it at **0%**.
      es: Cuando **temp** pase de **28**, mueve el motor al **100 %**. Si no, ponlo al **0 %**.
    goal:
      - type: behavior
        title: { en: The fan runs only above 28 °C, es: El ventilador solo gira con más de 28 °C }
        inputs:
          - { atMs: 0, part: thermistor, value: 27 }
          - { atMs: 2500, part: thermistor, value: 29 }
          - { atMs: 4000, part: thermistor, value: 27.8 }
        expect:
          - { of: dcMotor, stays: off, fromMs: 2200, toMs: 2500 }
          - { of: dcMotor, stays: [4400, 5000], fromMs: 3700, toMs: 4000 }
          - { of: dcMotor, stays: off, fromMs: 5200, toMs: 5500 }
      - *showsTemperature
    hints:
      - en: Add **if / else** from **Control**. Make its condition `temp > 28`.
        es: Añade **si / si no**, de **Control**. Haz que su condición sea `temp > 28`.
      - en: Put a **run motor** block, from **Motors**, in each half.
        es: Pon un bloque **mover motor**, de **Motores**, en cada mitad.
    success: { en: The plant says thank you., es: La planta te da las gracias. }
    solution:
      blocks: |
        loop:
          set temp = round(airTemperature(sensor))
          lcdShow(lcd, temp, 0)
          if temp > 28:
            motorSpeed(fan, 100)
          else:
            motorSpeed(fan, 0)
          wait(200)
    wrong:
      - blocks: |
          loop:
            set temp = round(airTemperature(sensor))
            lcdShow(lcd, temp, 0)
            if temp > 28:
              motorSpeed(fan, 100)
            wait(200)
    accept:
      It still reacts in time: [swap set]

  - id: gentle-breeze
    type: quiz
    title: { en: A gentle breeze, es: Una brisa suave }
    body:
      en: On, off, on, off is noisy. Find one steady speed that holds the air between **25 and 28 °C**.
      es: Tanto encender y apagar hace ruido. Busca una velocidad fija que deje el aire entre **25 y 28 °C**.
    figure:
      circuit:
        remove: [lcd, sensor, r2]
        blocks: |
          setup:
            motorSpeed(fan, 0)
    tuning:
      line: 2
      label: { en: speed, es: velocidad }
      start: 0
      min: 0
      max: 100
      step: 10
      goal:
        - type: behavior
          title: { en: The air stays at 25 to 28 °C, es: El aire se queda entre 25 y 28 °C }
          expect: [{ of: greenhouse, measure: temperatureC, stays: [24.5, 28.5], fromMs: 8000, toMs: 10000 }]
      right:
        - 30
        - 40
        - 50
      wrong:
        - 20
        - 60
      explanation:
        en: That suits this much sun. A hotter day needs more, so let the board choose the speed.
        es: Eso basta con este sol. Un día más caluroso pide más, así que deja que la placa elija la velocidad.

  - id: smooth-speed
    type: blocks
    title: { en: Hotter means faster, es: 'Más calor, más rápido' }
    body:
      en: Let the heat choose the speed. In place of the **40**, use **map** to turn **temp** from **20–35** into **0–100**.
      es: Que el calor elija la velocidad. En vez del **40**, usa **convertir** para pasar **temp** de **20–35** a **0–100**.
    starter:
      blocks: |
        loop:
          set temp = round(airTemperature(sensor))
          lcdShow(lcd, temp, 0)
          motorSpeed(fan, 40)
          wait(200)
    goal:
      - type: behavior
        title: { en: The speed rises with the heat, es: La velocidad sube con el calor }
        inputs:
          - { atMs: 0, part: thermistor, value: 20 }
          - { atMs: 2500, part: thermistor, value: 26 }
          - { atMs: 4000, part: thermistor, value: 35 }
        expect:
          - { of: dcMotor, stays: off, fromMs: 2200, toMs: 2500 }
          - { of: dcMotor, stays: 1920, fromMs: 3700, toMs: 4000 }
          - { of: dcMotor, stays: 4800, fromMs: 5200, toMs: 5500 }
      - *showsTemperature
    hints:
      - en: Tap the speed, choose **Block**, and pick **map**. Then change the 40 inside it to **temp**.
        es: Toca la velocidad, elige **Bloque** y luego **convertir**. Después cambia el 40 de dentro por **temp**.
      - en: 'Make it read: map **temp** from 20 – 35 to 0 – 100.'
        es: 'Haz que diga: convertir **temp** de 20 – 35 a 0 – 100.'
    success: { en: A laptop’s fan works just like this., es: Así funciona el ventilador de un portátil. }
    solution:
      blocks: *finished
    right:
      - blocks: |
          loop:
            set temp = round(airTemperature(sensor))
            lcdShow(lcd, temp, 0)
            motorSpeed(fan, (temp - 20) * 100 / 15)
            wait(200)
    wrong:
      - blocks: |
          loop:
            set temp = round(airTemperature(sensor))
            lcdShow(lcd, temp, 0)
            motorSpeed(fan, temp)
            wait(200)
    accept:
      It still reacts in time: [swap set, wait 200 to 400]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Use a **10 kΩ** thermistor. Pinch it between your fingers to warm it up.
        - A pin is too weak for a motor, so keep the transistor. The diode’s stripe goes to 5V.
        - Share 5V and GND through the rails of a breadboard.
        - Keep fingers and hair away from the blades.
      es: |
        - Usa un termistor de **10 kΩ**. Apriétalo entre los dedos para calentarlo.
        - Un pin no puede con un motor, así que no quites el transistor. La franja del diodo va hacia 5V.
        - Reparte 5V y GND con los rieles de una protoboard.
        - No acerques los dedos ni el pelo a las aspas.
    figure: { partsList: {} }

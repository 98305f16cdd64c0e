id: 0b9f6300-7f36-4a41-91a8-2c2e7fdffe6e
lessonId: 93f69bf4-5448-4216-95c7-61d6346ec6f8
title: { en: Plant waterer, es: Riego automático }
summary:
  en: A pump that waters your plant whenever it is thirsty.
  es: Una bomba que riega tu planta cuando tiene sed.
outcome: { en: Your plant can now look after itself., es: Tu planta ya sabe cuidarse sola. }
level: 3
cover: plant-waterer
teaches: [part-unpowered/soilMoistureSensor, open-circuit/soilMoistureSensor]
steps:
  - id: try-it
    type: info
    title: { en: A thirsty plant, es: Una planta con sed }
    body:
      en: Watch the soil dry out. When does the pump start, and when does it stop? Slide **Soil moisture** down to hurry it.
      es: Mira cómo se seca la tierra. ¿Cuándo arranca la bomba y cuándo para? Baja **Humedad del suelo** para ir más rápido.
    figure:
      circuit:
        from: plant-waterer
        blocks: &finished
          en: |
            loop:
              set water = sensorLevel(soil)
              if water < 40:
                relaySet(relay, on)
              else if water > 70:
                relaySet(relay, off)
              wait(200)
          es: |
            loop:
              set agua = sensorLevel(soil)
              if agua < 40:
                relaySet(relay, on)
              else if agua > 70:
                relaySet(relay, off)
              wait(200)

  - id: wire-the-soil-sensor
    type: build
    title: { en: Feel the soil, es: Mide la humedad }
    body:
      en: Wet soil carries more current between the two prongs of the **soil sensor**. Wire its **VCC** to **5V**, **GND** to **GND** and **OUT** to **A0**.
      es: La tierra mojada lleva más corriente entre las dos puntas del **sensor de suelo**. Une su **VCC** a **5V**, **GND** a **GND** y **OUT** a **A0**.
    starter:
      from: plant-waterer
      remove: [relay, battery, pump, 'soil:vcc uno:5V', 'soil:gnd uno:GND3', 'soil:out uno:A0']
      blocks: |
        loop:
          print(sensorLevel(soil))
          wait(200)
    goal:
      - type: behavior
        title: { en: It prints how wet the soil is, es: Imprime la humedad de la tierra }
        inputs:
          - { atMs: 0, part: soilMoistureSensor, value: 0.2 }
          - { atMs: 1000, part: soilMoistureSensor, value: 0.8 }
        expect:
          - { lastNumber: [18, 22], toMs: 1000 }
          - { lastNumber: [78, 82], fromMs: 1000, toMs: 2000 }
      - { type: safety, title: { en: The circuit is safe, es: El circuito es seguro } }
    hints:
      - en: The sensor is the fork beside the Uno. Tap it to list its pins.
        es: El sensor es el tenedor junto a la Uno. Tócalo para ver sus pines.
      - en: From the left, its pins are VCC, GND and OUT. All three go to the Uno’s bottom edge.
        es: Desde la izquierda, sus pines son VCC, GND y OUT. Los tres van al borde de abajo de la Uno.
    success: { en: '0 is a desert, and 100 is a swamp.', es: 0 es un desierto y 100 es un pantano. }
    solution: { wires: ['soil:vcc uno:5V', 'soil:gnd uno:GND3', 'soil:out uno:A0'] }
    wrong:
      - { remove: ['soil:vcc uno:5V'] }

  - id: who-switches
    type: quiz
    title: { en: Who switches the pump?, es: ¿Quién enciende la bomba? }
    body:
      en: The motor is your pump, and a pin is too weak for it. Tap the part that switches it.
      es: El motor es tu bomba, y un pin no puede con él. Toca la pieza que hace de interruptor.
    figure: { circuit: { from: plant-waterer }, isLive: false }
    options:
      - at: battery
        text: { en: The battery, es: La pila }
        explanation:
          en: The battery gives the pump its power, but it cannot switch itself off.
          es: La pila da energía a la bomba, pero no puede apagarse sola.
      - at: pump
        text: { en: The motor, es: El motor }
        explanation:
          en: This motor is the pump itself. Follow its wires back.
          es: Este motor es la propia bomba. Sigue sus cables.
      - at: relay
        text: { en: The relay, es: El relé }
        isCorrect: true
        explanation:
          en: A **relay** is a switch that a pin can flip. Click! The battery is joined to the pump.
          es: Un **relé** es un interruptor que un pin puede mover. ¡Clic! La pila queda unida a la bomba.

  - id: water-when-dry
    type: blocks
    title: { en: Water it, es: Riégala }
    body:
      en: When **water** is below **40**, switch the relay **on**. Otherwise, switch it **off**.
      es: Cuando **agua** baje de **40**, pon el relé **encendido**. Si no, ponlo **apagado**.
    starter:
      from: plant-waterer
      blocks:
        en: |
          loop:
            set water = sensorLevel(soil)
            wait(200)
        es: |
          loop:
            set agua = sensorLevel(soil)
            wait(200)
    goal:
      - type: behavior
        title: { en: The pump runs only in dry soil, es: La bomba solo riega la tierra seca }
        inputs:
          - { atMs: 0, part: soilMoistureSensor, value: 0.45 }
          - { atMs: 1500, part: soilMoistureSensor, value: 0.35 }
          - { atMs: 3000, part: soilMoistureSensor, value: 0.45 }
        expect:
          - { of: dcMotor, stays: off, fromMs: 1200, toMs: 1500 }
          - { of: dcMotor, stays: on, fromMs: 2700, toMs: 3000 }
          - { of: dcMotor, stays: off, fromMs: 4200, toMs: 4500 }
    hints:
      - en: Add **if / else** from **Control**. Make its condition `water < 40`.
        es: Añade **si / si no**, de **Control**. Haz que su condición sea `agua < 40`.
      - en: Put a **switch relay** block, from **Motors**, in each half.
        es: Pon un bloque **poner relé**, de **Motores**, en cada mitad.
    success: { en: 'Glug, glug, glug.', es: 'Glu, glu, glu.' }
    solution:
      blocks:
        en: |
          loop:
            set water = sensorLevel(soil)
            if water < 40:
              relaySet(relay, on)
            else:
              relaySet(relay, off)
            wait(200)
        es: |
          loop:
            set agua = sensorLevel(soil)
            if agua < 40:
              relaySet(relay, on)
            else:
              relaySet(relay, off)
            wait(200)
    right:
      - blocks: |
          loop:
            set water = sensorLevel(soil)
            if water >= 40:
              relaySet(relay, off)
            else:
              relaySet(relay, on)
            wait(200)
    wrong:
      - blocks: |
          loop:
            set water = sensorLevel(soil)
            if water < 40:
              relaySet(relay, on)
            wait(200)

  - id: tiny-sips
    type: quiz
    title: { en: How much will it drink?, es: ¿Cuánto beberá? }
    body:
      en: The soil dries to 39%, so your pump starts. What happens next?
      es: La tierra se seca hasta el 39 % y tu bomba arranca. ¿Qué pasa después?
    isPrediction: true
    figure:
      circuit: {}
      caption:
        en: Wait a few seconds, and watch the soil’s number.
        es: Espera unos segundos y mira el número de la tierra.
    inputs: [{ atMs: 0, scene: greenhouse, input: soilPercent, value: 41 }]
    options:
      - text: { en: It gives the soil a good soak, es: Empapa bien la tierra }
        explanation:
          en: It stops as soon as water is no longer below 40. That takes only a splash.
          es: Se para en cuanto agua deja de ser menor que 40. Basta un chorrito.
      - text: { en: 'It gives tiny sips, again and again', es: 'Da sorbitos, una y otra vez' }
        isCorrect: true
        expect:
          - { of: dcMotor, pulseCount: [3, 40], toMs: 8000 }
          - { of: greenhouse, measure: soilPercent, stays: [35, 46], fromMs: 100, toMs: 8000 }
        explanation:
          en: One splash gets back to 40, so the soil stays nearly dry. All that clicking wears out the relay, too.
          es: Un chorrito basta para volver a 40, así que la tierra sigue casi seca. Y tanto clic desgasta el relé.
      - text: { en: It never stops, es: No para nunca }
        explanation: { en: Your **else** switches it off again., es: Tu **si no** la vuelve a apagar. }

  - id: a-good-drink
    type: blocks
    title: { en: 'A good, long drink', es: Un buen trago }
    body:
      en: The pump should still start below 40. Use **else if** to stop it only when **water** is above **70**.
      es: La bomba debe seguir arrancando por debajo de 40. Usa **si no, si** para pararla solo cuando **agua** pase de **70**.
    goal:
      - type: behavior
        title: { en: It keeps pumping until 70%, es: Sigue regando hasta el 70 % }
        inputs:
          - { atMs: 0, part: soilMoistureSensor, value: 0.35 }
          - { atMs: 1500, part: soilMoistureSensor, value: 0.65 }
          - { atMs: 3000, part: soilMoistureSensor, value: 0.75 }
        expect:
          - { of: dcMotor, stays: on, fromMs: 1200, toMs: 1500 }
          - { of: dcMotor, stays: on, fromMs: 2700, toMs: 3000 }
          - { of: dcMotor, stays: off, fromMs: 4200, toMs: 4500 }
      - type: behavior
        title: { en: It rests until the soil is dry again, es: Descansa hasta que la tierra se seca }
        inputs:
          - { atMs: 0, part: soilMoistureSensor, value: 0.75 }
          - { atMs: 1500, part: soilMoistureSensor, value: 0.45 }
          - { atMs: 3000, part: soilMoistureSensor, value: 0.35 }
        expect:
          - { of: dcMotor, stays: off, fromMs: 1200, toMs: 1500 }
          - { of: dcMotor, stays: off, fromMs: 2700, toMs: 3000 }
          - { of: dcMotor, stays: on, fromMs: 4200, toMs: 4500 }
    hints:
      - en: A plain **else** stops it too soon. Switching off needs a condition of its own.
        es: Un **si no** a secas la para demasiado pronto. Para apagar hace falta otra condición.
      - en: Select the if and add **else if** `water > 70`. Move the off block into it.
        es: Selecciona el si y añade **si no, si** `agua > 70`. Mueve ahí el bloque que apaga.
    success: { en: Now you can go on holiday., es: Ya puedes irte de vacaciones. }
    solution:
      blocks: *finished
    right:
      - blocks: |
          loop:
            waitUntil(sensorLevel(soil) < 40)
            relaySet(relay, on)
            waitUntil(sensorLevel(soil) > 70)
            relaySet(relay, off)
    wrong:
      - blocks: |
          loop:
            set water = sensorLevel(soil)
            if water < 70:
              relaySet(relay, on)
            else:
              relaySet(relay, off)
            wait(200)

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Use a small **3–6 V** water pump as the motor, with batteries. Never wire a relay to a wall socket.
        - Keep the board dry. Put the water jar lower than the pot, or it will keep flowing by itself.
        - Real water soaks in slowly, so push the sensor in close to the hose.
        - Print the level in dry soil and in wet soil, then choose your own two numbers.
      es: |
        - Usa como motor una bomba pequeña de **3–6 V**, con pilas. Nunca conectes un relé a un enchufe.
        - Mantén la placa seca. Pon el frasco de agua más bajo que la maceta, o seguirá saliendo sola.
        - El agua de verdad cala despacio, así que clava el sensor cerca de la manguera.
        - Imprime el nivel con tierra seca y con tierra mojada, y elige tus propios dos números.
    figure: { partsList: {} }

id: 436d836a-753d-4418-b654-5c0b45402d42
lessonId: e9cb9e58-f4c8-4e1e-b746-7247e00242a8
title: { en: Weather station, es: Estación del tiempo }
summary:
  en: Measure heat, damp and sunshine, and write your own report.
  es: Mide el calor, la humedad y el sol, y escribe tu propio parte.
outcome:
  en: You turned three measurements into a weather report.
  es: Convertiste tres medidas en un parte del tiempo.
level: 3
cover: weather-station
teaches:
  - part-unpowered/humiditySensor
  - open-circuit/humiditySensor
  - library-mismatch/model
  - open-circuit/photoresistor
steps:
  - id: try-it
    type: info
    title: { en: You make the weather, es: Tú decides el tiempo }
    body:
      en: Use the three sliders to make a freezing night. Then make it Sunny!
      es: Crea una noche helada con los tres controles. ¡Luego haz que diga Soleado!
    figure:
      circuit:
        from: weather-station
        parts: &lightParts
          light: { type: photoresistor, at: [380, 60] }
          r1: { type: resistor, resistanceOhms: 10000, rotation: 90, at: [390, 150] }
        wires: ['light:1 uno:5V', 'light:2 r1:1', 'r1:1 uno:A0', 'r1:2 uno:GND3']
        blocks: &finished
          en: |
            loop:
              set air = join(airTemperature(dht), "°C ")
              lcdShow(lcd, join(air, join(humidity(dht), "%")), 0)
              set sky = sensorLevel(light)
              if sky > 90:
                lcdShow(lcd, "Sunny", 1)
              else if sky > 30:
                lcdShow(lcd, "Cloudy", 1)
              else:
                lcdShow(lcd, "Night", 1)
              wait(500)
          es: |
            loop:
              set aire = join(airTemperature(dht), "°C ")
              lcdShow(lcd, join(aire, join(humidity(dht), "%")), 0)
              set cielo = sensorLevel(light)
              if cielo > 90:
                lcdShow(lcd, "Soleado", 1)
              else if cielo > 30:
                lcdShow(lcd, "Nublado", 1)
              else:
                lcdShow(lcd, "Noche", 1)
              wait(500)

  - id: wire-the-humidity-sensor
    type: build
    title: { en: Two sensors in one, es: Dos sensores en uno }
    body:
      en: The white **humidity sensor** sends temperature and humidity down one wire. Wire its **+** (VCC) to **5V**, **DATA** to **pin 2** and **−** to **GND**.
      es: El **sensor de humedad**, el blanco, envía temperatura y humedad por un cable. Une su **+** (VCC) a **5V**, **DATA** al **pin 2** y **−** a **GND**.
    starter:
      from: weather-station
      remove: ['dht:vcc uno:5V', 'dht:data uno:2', 'dht:gnd uno:GND3']
      blocks: |
        loop:
          lcdShow(lcd, join(airTemperature(dht), "°C"), 0)
          wait(500)
    goal:
      - &showsTemperature
        type: behavior
        title: { en: The top row shows the temperature, es: La fila de arriba muestra la temperatura }
        inputs:
          - { atMs: 0, part: humiditySensor, input: temperatureC, value: 31 }
          - { atMs: 0, part: humiditySensor, input: humidityPercent, value: 65 }
        expect: [{ of: i2cLcd, row: 0, stays: { number: 31 }, fromMs: 3500, toMs: 4000 }]
      - { type: safety, title: { en: The circuit is safe, es: El circuito es seguro } }
    hints:
      - en: It is the white box with holes, beside the Uno. Tap it to list its pins.
        es: Es la cajita blanca con agujeros, junto a la Uno. Tócala para ver sus pines.
      - en: From the left, they are VCC, DATA and GND. 5V is on the Uno’s bottom edge.
        es: Desde la izquierda son VCC, DATA y GND. 5V está en el borde de abajo de la Uno.
    success: { en: Your first reading is in., es: Ya tienes tu primera medida. }
    solution: { wires: ['dht:vcc uno:5V', 'dht:data uno:2', 'dht:gnd uno:GND3'] }
    wrong:
      - { remove: ['dht:vcc uno:5V'] }

  - id: show-the-humidity
    type: blocks
    title: { en: How damp is it?, es: ¿Cuánta humedad hay? }
    body:
      en: '**Humidity** is how damp the air is: 20% in a desert, 100% in fog. Show it on the bottom row, **row 1**.'
      es: 'La **humedad** dice cuánta agua hay en el aire: 20 % en un desierto, 100 % con niebla. Muéstrala en la fila de abajo, la **fila 1**.'
    goal:
      - type: behavior
        title: { en: The bottom row follows the humidity, es: La fila de abajo sigue a la humedad }
        inputs:
          - { atMs: 0, part: humiditySensor, input: humidityPercent, value: 65 }
          - { atMs: 3600, part: humiditySensor, input: humidityPercent, value: 20 }
        expect:
          - { of: i2cLcd, row: 1, stays: { number: 65 }, fromMs: 3300, toMs: 3600 }
          - { of: i2cLcd, row: 1, stays: { number: 20 }, fromMs: 6900, toMs: 7200 }
      - *showsTemperature
    hints:
      - en: Duplicate the **show** block, and change the copy’s row to 1.
        es: Duplica el bloque **mostrar** y cambia la fila de la copia a 1.
      - en: In the copy, replace temperature with **humidity %**, from **Sensors**. Change °C to %.
        es: En la copia, cambia temperatura por **humedad %**, de **Sensores**. Cambia °C por %.
    success: { en: 'Two rows, two readings.', es: 'Dos filas, dos medidas.' }
    solution:
      blocks: |
        loop:
          lcdShow(lcd, join(airTemperature(dht), "°C"), 0)
          lcdShow(lcd, join(humidity(dht), "%"), 1)
          wait(500)
    right:
      - blocks: |
          loop:
            lcdShow(lcd, join(airTemperature(dht), "°C"), 0)
            lcdShow(lcd, round(humidity(dht)), 1)
            wait(2000)
    wrong:
      - blocks: |
          loop:
            lcdShow(lcd, join(airTemperature(dht), "°C"), 0)
            lcdShow(lcd, join(humidity(dht), "%"), 0)
            wait(500)
    accept:
      It still reacts in time: [swap lcdShow, swap lcdShow (2), delete wait, wait 500 to 1000, wait 500 to 250]
      The task sets no text for the units: [lcdShow other text, lcdShow other text (2)]

  - id: slow-sensor
    type: quiz
    title: { en: 'Faster, faster?', es: ¿Más rápido? }
    body:
      en: Now the loop waits only **50 ms**, so it asks the sensor many times a second. How often can the numbers change?
      es: Ahora el loop solo espera **50 ms**, así que pregunta al sensor muchas veces por segundo. ¿Cada cuánto pueden cambiar los números?
    isPrediction: true
    figure:
      circuit:
        blocks: |
          loop:
            lcdShow(lcd, join(airTemperature(dht), "°C"), 0)
            lcdShow(lcd, join(humidity(dht), "%"), 1)
            wait(50)
      caption: { en: 'Keep sliding Humidity, and watch the screen.', es: Mueve Humedad sin parar y mira la pantalla. }
    inputs: [{ atMs: 1500, part: humiditySensor, input: humidityPercent, value: 80 }]
    options:
      - text: { en: Many times a second, es: Muchas veces por segundo }
        explanation:
          en: The board asks that often, but it mostly gets the old answer again.
          es: La placa pregunta así de rápido, pero casi siempre recibe la respuesta de antes.
      - text: { en: About every 2 seconds, es: Más o menos cada 2 segundos }
        isCorrect: true
        expect:
          - { of: i2cLcd, row: 1, stays: { number: 40 }, fromMs: 1500, toMs: 3000 }
          - { of: i2cLcd, row: 1, becomes: { number: 80 }, fromMs: 3000, toMs: 3600 }
        explanation:
          en: This sensor gives a new reading only every 2 seconds. That is plenty for the weather!
          es: Este sensor solo da una medida nueva cada 2 segundos. ¡Para el tiempo es más que suficiente!
      - text: { en: 'Never: the sensor jams', es: 'Nunca: el sensor se atasca' }
        explanation:
          en: Asking too often does no harm. New readings still arrive.
          es: Preguntar tanto no hace daño. Siguen llegando medidas nuevas.

  - id: wire-the-photoresistor
    type: build
    title: { en: Look at the sky, es: Mira al cielo }
    body:
      en: 'Light helps current through the new **photoresistor**. Make a chain: **5V**, photoresistor, resistor, **GND**. Then wire the spot between the two parts to **A0**.'
      es: 'La luz ayuda a la corriente a cruzar la nueva **fotorresistencia**. Haz una cadena: **5V**, fotorresistencia, resistencia, **GND**. Une el punto entre las dos piezas a **A0**.'
    starter:
      parts: *lightParts
      blocks:
        en: |
          loop:
            set air = join(airTemperature(dht), "°C ")
            lcdShow(lcd, join(air, join(humidity(dht), "%")), 0)
            set sky = sensorLevel(light)
            lcdShow(lcd, sky, 1)
            wait(500)
        es: |
          loop:
            set aire = join(airTemperature(dht), "°C ")
            lcdShow(lcd, join(aire, join(humidity(dht), "%")), 0)
            set cielo = sensorLevel(light)
            lcdShow(lcd, cielo, 1)
            wait(500)
    goal:
      - type: behavior
        title: { en: More light gives a bigger number, es: 'Con más luz, el número es mayor' }
        inputs:
          - { atMs: 0, part: photoresistor, value: 10 }
          - { atMs: 2500, part: photoresistor, value: 1000 }
        expect:
          - { of: i2cLcd, row: 1, stays: { number: [35, 45] }, fromMs: 2200, toMs: 2500 }
          - { of: i2cLcd, row: 1, stays: { number: [90, 99] }, fromMs: 3700, toMs: 4000 }
      - &showsAir
        type: behavior
        title: { en: The top row still shows the air, es: La fila de arriba sigue mostrando el aire }
        inputs:
          - { atMs: 0, part: humiditySensor, input: temperatureC, value: 31 }
          - { atMs: 0, part: humiditySensor, input: humidityPercent, value: 65 }
        expect:
          - { of: i2cLcd, row: 0, stays: { number: 31 }, fromMs: 3500, toMs: 4000 }
          - { of: i2cLcd, row: 0, stays: { number: 65 }, fromMs: 3500, toMs: 4000 }
    hints:
      - en: Both parts are to the right of the Uno. Wire one photoresistor leg to 5V, and the other to the resistor’s top leg.
        es: Las dos piezas están a la derecha de la Uno. Une una pata de la fotorresistencia a 5V y la otra a la pata de arriba de la resistencia.
      - en: Wire the resistor’s top leg to A0 as well, and its bottom leg to GND.
        es: Une también la pata de arriba de la resistencia a A0, y la de abajo a GND.
    success: { en: The bottom row now measures daylight., es: La fila de abajo ya mide la luz del día. }
    solution: { wires: ['light:1 uno:5V', 'light:2 r1:1', 'r1:1 uno:A0', 'r1:2 uno:GND3'] }
    right:
      - remove: ['light:1 uno:5V', 'light:2 r1:1', 'r1:1 uno:A0', 'r1:2 uno:GND3']
        wires: ['light:2 uno:5V', 'light:1 r1:2', 'light:1 uno:A0', 'r1:1 uno:GND1']
    wrong:
      - { remove: ['r1:2 uno:GND3'] }

  - id: name-the-sky
    type: blocks
    title: { en: Say it in words, es: Dilo con palabras }
    body:
      en: This report says Cloudy even at midnight! Give the **if** at the bottom an **else if**, so that row 1 shows **Night** when **sky** is **30** or less.
      es: ¡Este parte dice Nublado hasta a medianoche! Añade un **si no, si** al **si** de abajo, para que la fila 1 muestre **Noche** si **cielo** es **30** o menos.
    starter:
      blocks:
        en: |
          loop:
            set air = join(airTemperature(dht), "°C ")
            lcdShow(lcd, join(air, join(humidity(dht), "%")), 0)
            set sky = sensorLevel(light)
            if sky > 90:
              lcdShow(lcd, "Sunny", 1)
            else:
              lcdShow(lcd, "Cloudy", 1)
            wait(500)
        es: |
          loop:
            set aire = join(airTemperature(dht), "°C ")
            lcdShow(lcd, join(aire, join(humidity(dht), "%")), 0)
            set cielo = sensorLevel(light)
            if cielo > 90:
              lcdShow(lcd, "Soleado", 1)
            else:
              lcdShow(lcd, "Nublado", 1)
            wait(500)
    goal:
      - type: behavior
        title: { en: 'It says Night, Cloudy or Sunny', es: 'Dice Noche, Nublado o Soleado' }
        inputs:
          - { atMs: 0, part: photoresistor, value: 4 }
          - { atMs: 2500, part: photoresistor, value: 8 }
          - { atMs: 4000, part: photoresistor, value: 300 }
          - { atMs: 5500, part: photoresistor, value: 1000 }
        expect:
          - { of: i2cLcd, row: 1, stays: { text: { en: Night, es: Noche } }, fromMs: 2200, toMs: 2500 }
          - { of: i2cLcd, row: 1, stays: { text: { en: Cloudy, es: Nublado } }, fromMs: 3700, toMs: 4000 }
          - { of: i2cLcd, row: 1, stays: { text: { en: Cloudy, es: Nublado } }, fromMs: 5200, toMs: 5500 }
          - { of: i2cLcd, row: 1, stays: { text: { en: Sunny, es: Soleado } }, fromMs: 6700, toMs: 7000 }
      - *showsAir
    hints:
      - en: Tap the word **if**, and then **else if**. Make its condition `sky ≤ 30`.
        es: Toca la palabra **si** y luego **si no, si**. Ponle la condición `cielo ≤ 30`.
      - en: Inside the else if, **show** the text Night. Change its row from 0 to 1.
        es: Dentro, pon **mostrar** con el texto Noche. Cambia su fila de 0 a 1.
    success: { en: And that was today’s weather., es: Y hasta aquí el tiempo de hoy. }
    solution:
      blocks: *finished
    wrong:
      - blocks: |
          loop:
            set air = join(airTemperature(dht), "°C ")
            lcdShow(lcd, join(air, join(humidity(dht), "%")), 0)
            set sky = sensorLevel(light)
            if sky > 90:
              lcdShow(lcd, "Sunny", 1)
            if sky > 30:
              lcdShow(lcd, "Cloudy", 1)
            else:
              lcdShow(lcd, "Night", 1)
            wait(500)
    accept:
      It still reacts in time:
        - swap set
        - swap lcdShow
        - swap set (2)
        - swap if
        - delete wait
        - wait 500 to 1000
        - wait 500 to 250
      The task sets no text for the units: [set other text, lcdShow other text]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - The white sensor is a **DHT22**. If yours is blue, it is a **DHT11**: select the part and change its model.
        - Breathe on it, and watch the humidity jump.
        - Keep it in the shade, but point the photoresistor at a window. Nothing here is rainproof.
        - If the LCD lights up with no text, turn the small contrast screw on its back.
      es: |
        - El sensor blanco es un **DHT22**. Si el tuyo es azul, es un **DHT11**: selecciona la pieza y cambia su modelo.
        - Échale el aliento y verás subir la humedad.
        - Déjalo a la sombra, pero apunta la fotorresistencia a una ventana. Nada de esto aguanta la lluvia.
        - Si el LCD se enciende sin texto, gira el tornillito de contraste que lleva detrás.
    figure: { partsList: {} }

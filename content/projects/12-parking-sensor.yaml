id: fca9bee2-476f-4e0d-9366-d9160b16a9a4
lessonId: b0e996a4-791e-43da-a2e7-80b443fe804a
title: { en: Parking sensor, es: Sensor para aparcar }
summary: { en: Beeps faster and faster as the wall gets closer., es: Pita cada vez más rápido al acercarse a la pared. }
outcome:
  en: You built a parking sensor like the one in a real car.
  es: Construiste un sensor para aparcar como el de un auto de verdad.
level: 4
cover: parking-sensor
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        A driver cannot see the wall behind the car, but can hear how close it is.

        Turn your sound on, and slowly slide **Distance** down. Stop before you crash!
      es: |
        Quien conduce no ve la pared de atrás, pero puede oír lo cerca que está.

        Sube el volumen y baja despacio **Distancia**. ¡Frena antes de chocar!
    figure:
      circuit:
        from: parking-sensor
        scene: { type: gate }
        blocks: &try-it |
          loop:
            set cm = distance(6, 5)
            if cm < 20:
              tone(13, 880)
            else if cm < 80:
              tone(13, 880)
              wait(80)
              noTone(13)
              wait(cm * 10)
            else:
              noTone(13)
            wait(20)

  - id: wire-the-sensor
    type: build
    title: { en: Wire the sensor, es: Conecta el sensor }
    body:
      en: Power the sensor from the bottom rails. Then wire **TRIG** to **pin 6** and **ECHO** to **pin 5**.
      es: Alimenta el sensor desde los rieles de abajo. Luego une **TRIG** al **pin 6** y **ECHO** al **pin 5**.
    starter:
      from: parking-sensor
      scene: { type: gate }
      remove: ['board:j20 board:bp16', 'uno:6 board:j21', 'uno:5 board:j22', 'board:j23 board:bn19']
      blocks: |
        loop:
          print(distance(6, 5))
          wait(300)
    goal:
      - type: connection
        title: { en: TRIG goes to pin 6, es: TRIG va al pin 6 }
        from: ultrasonicSensor:trig
        to: uno:6
      - type: connection
        title: { en: ECHO goes to pin 5, es: ECHO va al pin 5 }
        from: ultrasonicSensor:echo
        to: uno:5
      - type: behavior
        title: { en: It measures the distance, es: Mide la distancia }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 30 }
        expect:
          - { lastNumber: [28, 32], toMs: 1900 }
    hints:
      - en: From left to right, the legs are VCC, TRIG, ECHO and GND, in strips 20 to 23.
        es: De izquierda a derecha, las patas son VCC, TRIG, ECHO y GND, en las tiras 20 a 23.
      - en: Wire j20 to +, j21 to pin 6, j22 to pin 5, and j23 to −.
        es: Une j20 a +, j21 al pin 6, j22 al pin 5 y j23 a −.
    success: { en: Your car has eyes at the back., es: Tu auto ya tiene ojos detrás. }
    solution: { wires: ['board:j20 board:bp16', 'uno:6 board:j21', 'uno:5 board:j22', 'board:j23 board:bn19'] }
    wrong:
      - { remove: ['board:j23 board:bn19'] }

  - id: zones
    type: info
    title: { en: Three zones, es: Tres zonas }
    body:
      en: |
        Far from the wall, the sensor keeps quiet. Closer, it beeps, and the gaps shrink with the distance. Very close, one long note means **stop**.

        Big programs are built in small steps. You will add one idea at a time.
      es: |
        Lejos de la pared, el sensor calla. Más cerca pita, y las pausas se acortan con la distancia. Muy cerca, una nota continua significa **alto**.

        Los programas grandes se hacen a pasos pequeños. Añadirás una idea cada vez.
    figure:
      diagram: parking-zones
      labels:
        far: { en: Silent, es: Silencio }
        near: { en: Beeps, es: Pitidos }
        stop: { en: Stop!, es: ¡Alto! }

  - id: beep-when-near
    type: blocks
    title: { en: Beep when near, es: Pita al acercarte }
    body:
      en: 'Inside the if, make one beep on pin 13: a tone for **80 ms**, then silence for **500 ms**.'
      es: 'Dentro del si, haz un pitido en el pin 13: un tono de **80 ms** y luego **500 ms** de silencio.'
    starter:
      blocks: |
        loop:
          set cm = distance(6, 5)
          if cm < 80:
          wait(20)
    goal:
      - type: behavior
        title: { en: 'At 60 cm, it beeps', es: 'A 60 cm, pita' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 60 }
        expect:
          - { of: buzzer, blinksEveryMs: 600, onMs: 80, toMs: 3000 }
      - type: behavior
        title: { en: 'At 85 cm, it is silent', es: 'A 85 cm, está en silencio' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 10 }
          - { atMs: 2000, part: ultrasonicSensor, value: 85 }
        expect:
          - { of: buzzer, stays: off, fromMs: 3200, toMs: 4000 }
    hints:
      - { en: You need four blocks. Any pitch will do., es: Necesitas cuatro bloques. Sirve cualquier tono. }
      - en: '**tone 13**, **wait 80**, **stop tone 13**, **wait 500**.'
        es: '**tono 13**, **esperar 80**, **parar tono 13**, **esperar 500**.'
    success: { en: It warns you that something is there., es: Ya avisa de que hay algo. }
    solution:
      blocks: |
        loop:
          set cm = distance(6, 5)
          if cm < 80:
            tone(13, 880)
            wait(80)
            noTone(13)
            wait(500)
          wait(20)
    wrong:
      - blocks: |
          loop:
            set cm = distance(6, 5)
            if cm < 80:
              tone(13, 880)
              wait(80)
              wait(500)
            wait(20)
    accept:
      The task sets no pitch: [tone 880 to 1760, tone 880 to 440]
      Within the tolerance of a duration: [wait 20 to 40, wait 20 to 10]

  - id: which-gap
    type: quiz
    title: { en: Choose the gap, es: Elige la pausa }
    body:
      en: Which wait makes the beeps clearly faster as the wall comes closer?
      es: ¿Qué espera hace que los pitidos se aceleren claramente al acercarse la pared?
    options:
      - text: 1000 − cm
        explanation:
          en: A smaller distance would leave a **longer** wait. That is backwards.
          es: Con menos distancia, la espera sería **más larga**. Es al revés.
      - text: 500 + cm
        explanation:
          en: It goes the right way, but 570 ms and 530 ms sound almost the same.
          es: Va en el sentido correcto, pero 570 ms y 530 ms suenan casi igual.
      - text: cm × 10
        isCorrect: true
        explanation:
          en: 70 cm gives 700 ms, and 30 cm gives 300 ms. Anyone can hear that.
          es: 70 cm dan 700 ms, y 30 cm dan 300 ms. Eso lo nota cualquiera.

  - id: faster-when-closer
    type: blocks
    title: { en: Closer is faster, es: Cada vez más rápido }
    body:
      en: Make the silence after each beep last **cm × 10** milliseconds.
      es: Haz que el silencio tras cada pitido dure **cm × 10** milisegundos.
    goal:
      - type: behavior
        title: { en: 'At 70 cm, slow beeps', es: 'A 70 cm, pitidos lentos' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 70 }
        expect:
          - { of: buzzer, blinksEveryMs: 800, onMs: 80, toMs: 3500 }
      - type: behavior
        title: { en: 'At 30 cm, fast beeps', es: 'A 30 cm, pitidos rápidos' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 30 }
        expect:
          - { of: buzzer, blinksEveryMs: 400, toMs: 2500 }
      - type: behavior
        title: { en: 'At 85 cm, it is silent', es: 'A 85 cm, está en silencio' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 85 }
        expect:
          - { of: buzzer, stays: off, fromMs: 200, toMs: 2000 }
    hints:
      - { en: 'Tap 500, choose **Block**, and pick **cm**.', es: 'Toca 500, elige **Bloque** y luego **cm**.' }
      - en: Tap that **cm** and pick the **+** block. Make it read `cm × 10`.
        es: Toca ese **cm** y elige el bloque **+**. Haz que diga `cm × 10`.
    success: { en: You can hear the distance!, es: ¡Ya se oye la distancia! }
    solution:
      blocks: |
        loop:
          set cm = distance(6, 5)
          if cm < 80:
            tone(13, 880)
            wait(80)
            noTone(13)
            wait(cm * 10)
          wait(20)
    wrong:
      - blocks: |
          loop:
            set cm = distance(6, 5)
            if cm < 80:
              tone(13, 880)
              wait(80)
              noTone(13)
              wait(cm)
            wait(20)
    accept:
      The task sets no pitch: [tone 880 to 1760, tone 880 to 440]
      Within the tolerance of a duration: [wait 10 to 11, wait 10 to 9, wait 20 to 40, wait 20 to 10]

  - id: stop-zone
    type: blocks
    title: { en: Stop!, es: ¡Alto! }
    body:
      en: There is a new first path. Make it play one **unbroken** tone when the wall is **closer than 20 cm**.
      es: Hay un camino nuevo al principio. Haz que toque un tono **continuo** cuando la pared esté a **menos de 20 cm**.
    starter:
      blocks: |
        loop:
          set cm = distance(6, 5)
          if false:
          else if cm < 80:
            tone(13, 880)
            wait(80)
            noTone(13)
            wait(cm * 10)
          else:
            noTone(13)
          wait(20)
    goal:
      - type: behavior
        title: { en: 'At 17 cm, one unbroken tone', es: 'A 17 cm, un tono continuo' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 17 }
        expect:
          - { of: buzzer, stays: on, fromMs: 1200, toMs: 2000 }
      - type: behavior
        title: { en: 'At 23 cm, it still beeps', es: 'A 23 cm, sigue pitando' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 23 }
        expect:
          - { of: buzzer, pulseCount: [4, 20], toMs: 3000 }
      - type: behavior
        title: { en: 'At 70 cm, it beeps slowly', es: 'A 70 cm, pita despacio' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 70 }
        expect:
          - { of: buzzer, blinksEveryMs: 800, onMs: 80, toMs: 3500 }
      - type: behavior
        title: { en: 'At 85 cm, it is silent', es: 'A 85 cm, está en silencio' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 10 }
          - { atMs: 2000, part: ultrasonicSensor, value: 85 }
        expect:
          - { of: buzzer, stays: off, fromMs: 3200, toMs: 4000 }
    hints:
      - en: Replace **false** with a comparison. It comes first, because 10 cm is also less than 80.
        es: Cambia **falso** por una comparación. Va primero porque 10 cm también es menos de 80.
      - en: Tap **false**, choose **Block**, and pick **cm**. Then tap that **cm** and pick the block that compares.
        es: Toca **falso**, elige **Bloque** y luego **cm**. Después toca ese **cm** y elige el bloque que compara.
      - en: The condition is `cm < 20`. Inside, put only **tone 13**, with no stop.
        es: La condición es `cm < 20`. Dentro, pon solo **tono 13**, sin pararlo.
    success: { en: Perfectly parked. You built the whole thing!, es: Aparcado a la perfección. ¡Y lo hiciste tú! }
    solution:
      blocks: *try-it
    wrong:
      - blocks: |
          loop:
            set cm = distance(6, 5)
            if cm < 20:
              tone(13, 880)
            else if cm < 80:
              tone(13, 880)
              wait(80)
              noTone(13)
              wait(cm * 10)
            wait(20)
    accept:
      The task sets no pitch: [tone 880 to 1760, tone 880 to 440, tone 880 to 1760 (2), tone 880 to 440 (2)]
      Within the tolerance of a duration: [wait 10 to 11, wait 10 to 9, wait 20 to 40, wait 20 to 10]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - You need an **HC-SR04** and a passive piezo buzzer. Fix them to a toy car, with the sensor facing backwards.
        - Hard, flat walls echo well. Cushions and slanted walls may not echo at all.
        - With no echo, the reading is 0 and the alarm sounds. To ignore that, start with `if cm = 0` and stop the tone there.
        - It is a model: never use it to park a real car.
      es: |
        - Necesitas un **HC-SR04** y un zumbador piezoeléctrico pasivo. Móntalos en un auto de juguete, con el sensor hacia atrás.
        - Las paredes duras y planas dan buen eco. Los cojines y las paredes inclinadas pueden no dar ninguno.
        - Sin eco, la lectura es 0 y suena la alarma. Para ignorarlo, empieza con `si cm = 0` y para ahí el tono.
        - Es una maqueta: nunca la uses para aparcar un auto de verdad.
    figure: { partsList: {} }

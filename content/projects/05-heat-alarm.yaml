id: 80b15218-c364-406c-a051-a5008c53de8d
lessonId: d0a0dedd-1224-457a-b9de-e3dd6dec0ed7
title: { en: Heat alarm, es: Alarma de calor }
summary:
  en: A thermometer that calls for help when it gets too hot.
  es: Un termómetro que pide ayuda cuando hace demasiado calor.
outcome: { en: You built a thermometer with an alarm., es: Construiste un termómetro con alarma. }
level: 2
cover: heat-alarm
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        Plants in a greenhouse wilt above 35 °C. This thermometer keeps watch for you.

        Slide **Temperature** up until it complains.
      es: |
        Las plantas de un invernadero se marchitan a más de 35 °C. Este termómetro las vigila por ti.

        Sube **Temperatura** hasta que proteste.
    figure:
      circuit:
        from: heat-alarm
        scene: { type: greenhouse, inputs: { sunPercent: 25 } }
        blocks: &try-it |
          loop:
            set temp = temperature(A0)
            if temp > 35:
              digitalWrite(13, HIGH)
              tone(8, 880)
              wait(200)
              noTone(8)
            else:
              digitalWrite(13, LOW)
              noTone(8)
            wait(200)

  - id: add-the-buzzer
    type: build
    title: { en: Give it a voice, es: Dale voz }
    body:
      en: Drag a **Buzzer** from **Parts** onto the breadboard. Connect its **+** leg to **pin 8** and its **−** leg to GND.
      es: Arrastra un **Zumbador** desde **Piezas** hasta la protoboard. Conecta su pata **+** al **pin 8** y su pata **−** a GND.
    allowedParts: [buzzer, led, resistor, temperatureSensor, breadboard, uno]
    starter:
      from: heat-alarm
      scene: { type: greenhouse, inputs: { sunPercent: 25 } }
      remove: [buzzer, 'uno:8 board:j18', 'board:j19 board:bn15']
      blocks: |
        setup:
          tone(8, 880)
          wait(300)
          noTone(8)
    goal:
      - type: connection
        title: { en: The + leg goes to pin 8, es: La pata + va al pin 8 }
        from: buzzer:positive
        to: uno:8
      - type: behavior
        title: { en: The buzzer beeps, es: El zumbador pita }
        expect:
          - { of: buzzer, becomes: on, toMs: 2000 }
    hints:
      - en: Put its legs in two empty strips, such as f18 and f19.
        es: Pon sus patas en dos tiras vacías, por ejemplo en f18 y f19.
      - en: Wire its left strip to pin 8, and its right strip to the bottom − rail.
        es: Une su tira izquierda al pin 8, y la derecha al riel − de abajo.
    success: { en: Now it can call for help., es: Ya puede pedir ayuda. }
    solution:
      parts: { buzzer: { type: buzzer, at: 'board:f18' } }
      wires: ['uno:8 board:j18', 'board:j19 board:bn15']
    wrong:
      - { remove: ['board:j19 board:bn15'] }

  - id: sense-decide-act
    type: info
    title: { en: 'Sense, decide, act', es: 'Medir, decidir, actuar' }
    body:
      en: |
        Every alarm does three things, over and over. It **senses** the world, **decides** if something is wrong, and **acts**.

        Your sensor gives 0.01 volts more for each degree. The board turns that into °C and compares it with your limit.
      es: |
        Toda alarma hace tres cosas una y otra vez: **mide** algo, **decide** si hay un problema y **actúa**.

        Tu sensor da 0,01 voltios más por cada grado. La placa lo convierte en °C y lo compara con tu límite.
    figure:
      diagram: sense-decide-act
      labels:
        sense: { en: Sense, es: Medir }
        decide: { en: Decide, es: Decidir }
        act: { en: Act, es: Actuar }

  - id: decide
    type: blocks
    title: { en: Make the decision, es: Toma la decisión }
    body:
      en: 'The sensing and acting are ready. Fill in the condition: light and sound only when **temp** is **above 35**.'
      es: 'Ya mide y ya actúa. Completa la condición: luz y sonido solo cuando **temp** sea **mayor que 35**.'
    starter:
      blocks: |
        loop:
          set temp = temperature(A0)
          if false:
            digitalWrite(13, HIGH)
            tone(8, 880)
          else:
            digitalWrite(13, LOW)
            noTone(8)
          wait(200)
    goal:
      - type: behavior
        title: { en: 'At 37 °C, the alarm sounds', es: 'A 37 °C, salta la alarma' }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 37 }
        expect:
          - { of: led, becomes: on, toMs: 2000 }
          - { of: buzzer, becomes: on, toMs: 2000 }
      - type: behavior
        title: { en: 'Back at 34 °C, it stops', es: 'Al bajar a 34 °C, se detiene' }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 40 }
          - { atMs: 2000, part: temperatureSensor, value: 34 }
        expect:
          - { of: led, stays: off, fromMs: 3200, toMs: 4000 }
          - { of: buzzer, stays: off, fromMs: 3200, toMs: 4000 }
    hints:
      - en: Tap **false**, choose **Block**, and pick **temp**.
        es: Toca **falso**, elige **Bloque** y luego **temp**.
      - en: Tap that **temp** and pick the block that compares. Make it read `temp > 35`.
        es: Toca ese **temp** y elige el bloque que compara. Haz que diga `temp > 35`.
    success: { en: The plants have a guard., es: Las plantas ya tienen guardián. }
    solution:
      blocks: |
        loop:
          set temp = temperature(A0)
          if temp > 35:
            digitalWrite(13, HIGH)
            tone(8, 880)
          else:
            digitalWrite(13, LOW)
            noTone(8)
          wait(200)
    wrong:
      - blocks: |
          loop:
            set temp = temperature(A0)
            if analogRead(A0) > 35:
              digitalWrite(13, HIGH)
              tone(8, 880)
            else:
              digitalWrite(13, LOW)
              noTone(8)
            wait(200)
    accept:
      The task sets no pitch: [tone 880 to 1760, tone 880 to 440]

  - id: beep
    type: blocks
    title: { en: 'Beep, beep, beep', es: 'Bip, bip, bip' }
    body:
      en: A steady note is easy to ignore. While it is too hot, make the buzzer **beep on and off**, at least once a second.
      es: Una nota fija es fácil de ignorar. Mientras haga demasiado calor, haz que el zumbador **pite y calle**, al menos una vez por segundo.
    goal:
      - type: behavior
        title: { en: 'At 40 °C, it beeps on and off', es: 'A 40 °C, pita y calla' }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 40 }
        expect:
          - { of: buzzer, blinksEveryMs: [40, 1300], toMs: 4500 }
      - type: behavior
        title: { en: 'At 25 °C, it is silent', es: 'A 25 °C, está en silencio' }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 40 }
          - { atMs: 2000, part: temperatureSensor, value: 25 }
        expect:
          - { of: buzzer, stays: off, fromMs: 3400, toMs: 4500 }
      - type: behavior
        title: { en: The light still shows when it is too hot, es: La luz sigue avisando del calor }
        inputs:
          - { atMs: 0, part: temperatureSensor, value: 40 }
          - { atMs: 2000, part: temperatureSensor, value: 25 }
        expect:
          - { of: led, becomes: on, toMs: 2000 }
          - { of: led, measure: currentMa, becomes: [8, 20], toMs: 2000 }
          - { of: led, stays: off, fromMs: 3400, toMs: 4500 }
    hints:
      - en: A beep is tone, wait, stop, wait. The last wait is already there.
        es: Un pitido es tono, esperar, parar, esperar. La última espera ya está puesta.
      - en: Under the tone, add **wait 200** and **stop tone 8**.
        es: Debajo del tono, añade **esperar 200** y **parar tono 8**.
    success: { en: Nobody will sleep through that., es: Con eso no hay quien duerma. }
    solution:
      blocks: *try-it
    wrong:
      - blocks: |
          loop:
            set temp = temperature(A0)
            if temp > 35:
              digitalWrite(13, HIGH)
              tone(8, 880)
              wait(200)
            else:
              digitalWrite(13, LOW)
              noTone(8)
            wait(200)
    accept:
      The task sets no pitch: [tone 880 to 1760, tone 880 to 440]
      It still beeps at least once a second:
        [wait 200 to 400, wait 200 to 100, wait 200 to 400 (2), wait 200 to 100 (2)]

  - id: test-it
    type: quiz
    title: { en: Testing it safely, es: Probarla sin peligro }
    body:
      en: A broken alarm is quiet too, so test it! Your fingers warm the sensor to 28 °C. Tap the block to change for the test.
      es: Una alarma rota tampoco suena, ¡así que pruébala! Tus dedos calientan el sensor hasta 28 °C. Toca el bloque que cambiarías para la prueba.
    figure: { circuit: {}, isLive: false }
    options:
      - line: temperature(
        explanation:
          en: With a made-up reading, you would never know if the sensor works.
          es: Con una lectura inventada, nunca sabrías si el sensor funciona.
      - explanation:
          en: At 28 °C the alarm would still not start. Which block says how hot is too hot?
          es: A 28 °C la alarma seguiría sin saltar. ¿Qué bloque dice cuánto calor es demasiado?
      - line: '> 35'
        isCorrect: true
        explanation:
          en: Set the limit to 26, and your fingers are warm enough. Then change it back.
          es: Pon el límite en 26 y bastará el calor de tus dedos. Luego vuelve a cambiarlo.

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - The sensor is a **TMP36**. Read its tiny label, because other parts look the same.
        - With its flat face towards you, the legs are 5V, OUT and GND. Backwards, it gets very hot: unplug the board, and let it cool before you touch it.
        - Use a passive piezo buzzer. This is a model, so never rely on it as a fire alarm.
      es: |
        - El sensor es un **TMP36**. Lee su rótulo diminuto, porque hay otras piezas iguales por fuera.
        - Con la cara plana hacia ti, las patas son 5V, OUT y GND. Al revés se calienta mucho: desconecta la placa y deja que se enfríe antes de tocarlo.
        - Usa un zumbador piezoeléctrico pasivo. Es una maqueta: nunca la uses como alarma de incendios.
    figure: { partsList: {} }

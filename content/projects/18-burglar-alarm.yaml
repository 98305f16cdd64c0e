id: 4e0e6df7-1bca-4ccc-8b1f-a29f9efae26e
lessonId: 0fa754ac-81b5-400f-b150-0b1360cdf300
title: { en: Burglar alarm, es: Alarma antirrobo }
summary:
  en: Guard your room against intruders, and against smoke.
  es: Protege tu cuarto de los intrusos y del humo.
outcome:
  en: You built an alarm that senses movement and smoke.
  es: Construiste una alarma que detecta movimiento y humo.
level: 3
cover: burglar-alarm
teaches: [part-unpowered/motionSensor, open-circuit/motionSensor, part-unpowered/gasSensor, open-circuit/gasSensor]
steps:
  - id: try-it
    type: info
    title: { en: Catch the cat burglar, es: Atrapa al gato ladrón }
    body:
      en: Drag the cat across the room. Caught! Only your secret **switch** stops the alarm.
      es: Arrastra el gato por el cuarto. ¡Atrapado! Solo tu **interruptor** secreto para la alarma.
    figure:
      circuit:
        from: burglar-alarm
        parts:
          gas: &gas { type: gasSensor, at: [340, 50] }
        wires: ['gas:vcc uno:5V', 'gas:gnd uno:GND2', 'gas:analogOut uno:A0']
        blocks: &finished
          en: |
            loop:
              if sensorLevel(gas) > 40:
                call siren
              else if switchOn(switch):
                call silence
              else if motionSeen(pir):
                call siren
              wait(50)
            function siren:
              digitalWrite(13, HIGH)
              tone(8, 880)
            function silence:
              digitalWrite(13, LOW)
              noTone(8)
          es: |
            loop:
              if sensorLevel(gas) > 40:
                call sirena
              else if switchOn(switch):
                call silencio
              else if motionSeen(pir):
                call sirena
              wait(50)
            function sirena:
              digitalWrite(13, HIGH)
              tone(8, 880)
            function silencio:
              digitalWrite(13, LOW)
              noTone(8)

  - id: wire-the-motion-sensor
    type: build
    title: { en: Post a guard, es: Pon un vigilante }
    body:
      en: Under its white dome, the **motion sensor** watches for body heat. Wire its **VCC** to **5V**, **OUT** to **pin 2** and **GND** to **GND**.
      es: Bajo su cúpula blanca, el **sensor de movimiento** vigila el calor del cuerpo. Une su **VCC** a **5V**, **OUT** al **pin 2** y **GND** a **GND**.
    starter:
      from: burglar-alarm
      remove: ['pir:vcc uno:5V', 'pir:out uno:2', 'pir:gnd uno:GND3']
      blocks:
        en: |
          loop:
            if motionSeen(pir):
              call siren
            else:
              call silence
            wait(50)
          function siren:
            digitalWrite(13, HIGH)
            tone(8, 880)
          function silence:
            digitalWrite(13, LOW)
            noTone(8)
        es: |
          loop:
            if motionSeen(pir):
              call sirena
            else:
              call silencio
            wait(50)
          function sirena:
            digitalWrite(13, HIGH)
            tone(8, 880)
          function silencio:
            digitalWrite(13, LOW)
            noTone(8)
    goal:
      - type: behavior
        title: { en: Movement sets off the alarm, es: El movimiento dispara la alarma }
        inputs: [{ atMs: 1000, part: motionSensor, value: 1 }]
        expect:
          - { of: buzzer, stays: off, toMs: 1000 }
          - { of: led, stays: off, toMs: 1000 }
          - { of: buzzer, stays: on, fromMs: 1300, toMs: 2000 }
          - { of: led, stays: on, fromMs: 1300, toMs: 2000 }
      - { type: safety, title: { en: The circuit is safe, es: El circuito es seguro } }
    hints:
      - { en: Tap the sensor to list its three pins., es: Toca el sensor para ver sus tres pines. }
      - en: From the left, they are VCC, OUT and GND. 5V is on the Uno’s bottom edge.
        es: Desde la izquierda son VCC, OUT y GND. 5V está en el borde de abajo de la Uno.
    success: { en: The guard is on duty., es: El vigilante está en su puesto. }
    solution: { wires: ['pir:vcc uno:5V', 'pir:out uno:2', 'pir:gnd uno:GND3'] }
    wrong:
      - { remove: ['pir:vcc uno:5V'] }

  - id: freeze
    type: quiz
    title: { en: Freeze!, es: ¡Quieto! }
    body:
      en: For now, your alarm rings only while the sensor notices something. The cat sets it off, then sits very still under it. What happens?
      es: Por ahora, tu alarma solo suena mientras el sensor nota algo. El gato la dispara y se queda muy quieto debajo. ¿Qué pasa?
    isPrediction: true
    figure:
      circuit: {}
      caption: { en: 'Drag the cat under the sensor, and let go.', es: Arrastra el gato bajo el sensor y suéltalo. }
    inputs: [{ atMs: 200, scene: bedroom, input: catCm, value: 200 }]
    options:
      - text: { en: The alarm soon stops, es: La alarma se calla enseguida }
        isCorrect: true
        expect:
          - { of: buzzer, becomes: on, toMs: 1500 }
          - { of: buzzer, stays: off, fromMs: 3500, toMs: 5000 }
        explanation:
          en: The sensor sees only heat that **moves**. Two seconds later, the program silences the alarm. A clever burglar would love that!
          es: El sensor solo ve el calor que **se mueve**. Dos segundos después, el programa calla la alarma. ¡A un ladrón listo le encantaría!
      - text: { en: It rings until the cat leaves, es: Suena hasta que el gato se va }
        explanation:
          en: The cat is still warm, but this sensor notices only changes.
          es: El gato sigue caliente, pero este sensor solo nota los cambios.
      - text: { en: It rings forever, es: Suena para siempre }
        explanation:
          en: The program calls silence whenever it sees no motion.
          es: El programa llama a silencio siempre que no ve movimiento.

  - id: secret-switch
    type: blocks
    title: { en: The secret switch, es: El interruptor secreto }
    body:
      en: 'Sitting still must not stop the alarm. Call **silence** only when the **switch is on**: on its right, side 2. While it is on, ignore all movement.'
      es: 'Quedarse quieto no debe parar la alarma. Llama a **silencio** solo con el **interruptor activado**: a la derecha, en el lado 2. Mientras lo esté, ignora el movimiento.'
    goal:
      - &keepsRinging
        type: behavior
        title: { en: 'One movement, and it keeps ringing', es: 'Un movimiento, y no deja de sonar' }
        inputs:
          - { atMs: 500, part: motionSensor, value: 1 }
          - { atMs: 800, part: motionSensor, value: 0 }
        expect:
          - { of: buzzer, stays: off, toMs: 500 }
          - { of: buzzer, stays: on, fromMs: 1100, toMs: 5000 }
          - { of: led, stays: on, fromMs: 1100, toMs: 5000 }
      - &switchSilences
        type: behavior
        title: { en: 'With the switch on, it stays silent', es: 'Con el interruptor activado, se calla' }
        inputs:
          - { atMs: 0, part: motionSensor, value: 1 }
          - { atMs: 1000, part: slideSwitch, value: 1 }
        expect:
          - { of: buzzer, stays: off, fromMs: 1600, toMs: 3000 }
          - { of: led, stays: off, fromMs: 1600, toMs: 3000 }
    hints:
      - en: Ask about the switch first. **is switch on** is under **Sensors**.
        es: Pregunta primero por el interruptor. **está activado** está en **Sensores**.
      - en: '**If** the switch is on, call silence. **Else if** there is motion, call siren. There is no plain else.'
        es: '**Si** el interruptor está activado, llama a silencio. **Si no, si** hay movimiento, llama a sirena. No hay «si no» a secas.'
    success: { en: No burglar can wait it out now., es: Ya no sirve quedarse quieto. }
    solution:
      blocks:
        en: |
          loop:
            if switchOn(switch):
              call silence
            else if motionSeen(pir):
              call siren
            wait(50)
          function siren:
            digitalWrite(13, HIGH)
            tone(8, 880)
          function silence:
            digitalWrite(13, LOW)
            noTone(8)
        es: |
          loop:
            if switchOn(switch):
              call silencio
            else if motionSeen(pir):
              call sirena
            wait(50)
          function sirena:
            digitalWrite(13, HIGH)
            tone(8, 880)
          function silencio:
            digitalWrite(13, LOW)
            noTone(8)
    right:
      - blocks: |
          loop:
            if motionSeen(pir) and not switchOn(switch):
              call siren
            else if switchOn(switch):
              call silence
            wait(50)
          function siren:
            digitalWrite(13, HIGH)
            tone(8, 880)
          function silence:
            digitalWrite(13, LOW)
            noTone(8)
      - blocks: |
          loop:
            if motionSeen(pir):
              call siren
            if switchOn(switch):
              call silence
            wait(50)
          function siren:
            digitalWrite(13, HIGH)
            tone(8, 880)
          function silence:
            digitalWrite(13, LOW)
            noTone(8)
    wrong:
      - blocks: |
          loop:
            if motionSeen(pir):
              call siren
            else if switchOn(switch):
              call silence
            wait(50)
          function siren:
            digitalWrite(13, HIGH)
            tone(8, 880)
          function silence:
            digitalWrite(13, LOW)
            noTone(8)
    accept:
      The task sets no pitch: [tone 880 to 1760, tone 880 to 440]

  - id: wire-the-gas-sensor
    type: build
    title: { en: Give it a nose, es: Ponle nariz }
    body:
      en: 'The new **gas sensor** sniffs smoke. Wire its **VCC** to **5V** and **GND** to **GND**. Its last pin, **AO**, tells how much smoke there is: wire it to the Uno’s **A0**.'
      es: 'El nuevo **sensor de gas** huele el humo. Une su **VCC** a **5V** y **GND** a **GND**. Su último pin, **AO**, dice cuánto humo hay: únelo al **A0** de la Uno.'
    starter:
      parts:
        gas: *gas
    goal:
      - { type: connection, title: { en: VCC goes to 5V, es: VCC va a 5V }, from: 'gasSensor:vcc', to: 'uno:5V' }
      - { type: connection, title: { en: GND goes to GND, es: GND va a GND }, from: 'gasSensor:gnd', to: 'uno:GND' }
      - type: connection
        title: { en: AO goes to an analog pin, es: AO va a un pin analógico }
        from: gasSensor:analogOut
        to: uno:analog
      - type: behavior
        title: { en: The alarm still works, es: La alarma sigue funcionando }
        inputs:
          - { atMs: 500, part: motionSensor, value: 1 }
          - { atMs: 1500, part: slideSwitch, value: 1 }
        expect:
          - { of: buzzer, stays: off, toMs: 500 }
          - { of: buzzer, stays: on, fromMs: 1100, toMs: 1500 }
          - { of: led, stays: on, fromMs: 1100, toMs: 1500 }
          - { of: buzzer, stays: off, fromMs: 2100, toMs: 3000 }
    hints:
      - en: The gas sensor is to the right of the Uno. From the left, its pins are VCC, GND, DO and AO.
        es: El sensor de gas está a la derecha de la Uno. Desde la izquierda, sus pines son VCC, GND, DO y AO.
      - { en: Leave DO empty. It says only yes or no., es: Deja DO sin conectar. Solo dice sí o no. }
    success: { en: 'Sniff, sniff. Now for its code.', es: 'Snif, snif. Falta su código.' }
    solution: { wires: ['gas:vcc uno:5V', 'gas:gnd uno:GND2', 'gas:analogOut uno:A0'] }
    wrong:
      - { remove: ['gas:analogOut uno:A0'], wires: ['gas:digitalOut uno:A0'] }

  - id: smoke-comes-first
    type: blocks
    title: { en: Smoke comes first, es: El humo va primero }
    body:
      en: Call **siren** when the gas **level** is above **40**. Fire is serious, so it must ring even with the switch on.
      es: 'Llama a **sirena** cuando el **nivel** de gas pase de **40**. El fuego es cosa seria: debe sonar incluso con el interruptor activado.'
    goal:
      - type: behavior
        title: { en: 'Smoke rings it, even with the switch on', es: 'El humo la dispara, aun con el interruptor' }
        inputs:
          - { atMs: 0, part: slideSwitch, value: 1 }
          - { atMs: 0, part: gasSensor, value: 0.35 }
          - { atMs: 1000, part: gasSensor, value: 0.45 }
        expect:
          - { of: buzzer, stays: off, fromMs: 100, toMs: 1000 }
          - { of: buzzer, stays: on, fromMs: 1600, toMs: 3000 }
      - type: behavior
        title: { en: Smoke rings it with the switch off too, es: También la dispara sin el interruptor }
        inputs: [{ atMs: 500, part: gasSensor, value: 0.45 }]
        expect: [{ of: buzzer, stays: on, fromMs: 1100, toMs: 2000 }]
      - *keepsRinging
      - *switchSilences
    hints:
      - en: Of siren and silence, the one that is called last before the wait wins. Which must that be when there is smoke?
        es: Entre sirena y silencio, gana la última a la que llamas antes de esperar. ¿Cuál debe ser cuando hay humo?
      - en: Just above the wait, add a new **if** with level % gas `> 40`. Inside it, call siren.
        es: Justo encima de esperar, añade otro **si** con nivel % gas `> 40`. Dentro, llama a sirena.
    success: { en: Safe from cats and burnt toast., es: A salvo de gatos y tostadas quemadas. }
    solution:
      blocks: *finished
    right:
      - blocks: |
          loop:
            if switchOn(switch):
              call silence
            else if motionSeen(pir):
              call siren
            if sensorLevel(gas) > 40:
              call siren
            wait(50)
          function siren:
            digitalWrite(13, HIGH)
            tone(8, 880)
          function silence:
            digitalWrite(13, LOW)
            noTone(8)
    wrong:
      - blocks: |
          loop:
            if switchOn(switch):
              call silence
            else if motionSeen(pir) or sensorLevel(gas) > 40:
              call siren
            wait(50)
          function siren:
            digitalWrite(13, HIGH)
            tone(8, 880)
          function silence:
            digitalWrite(13, LOW)
            noTone(8)
    accept:
      The task sets no pitch: [tone 880 to 1760, tone 880 to 440]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - A real motion sensor needs about a minute to settle. Leave the switch on until then.
        - Point it away from windows and heaters, or it will raise false alarms.
        - The gas sensor has a heater inside, so it gets warm. Never test it with fire or gas.
        - This is a model. It cannot replace a real smoke alarm.
      es: |
        - Un sensor de movimiento real tarda un minuto en estabilizarse. Deja el interruptor activado hasta entonces.
        - No lo apuntes a ventanas ni a estufas, o dará falsas alarmas.
        - El sensor de gas lleva un calentador, así que se calienta. Nunca lo pruebes con fuego ni con gas.
        - Esto es una maqueta. No sustituye a un detector de humo de verdad.
    figure: { partsList: {} }

id: aefe81bd-1691-448f-9448-988906125676
lessonId: 57062f52-4f56-4781-a395-ac7e6495497e
title: { en: Barrier gate, es: Barrera automática }
summary:
  en: A car park barrier that lifts for cars and never drops on one.
  es: Una barrera que se levanta ante los autos y nunca les cae encima.
outcome:
  en: You built an automatic barrier, and made it safe.
  es: Construiste una barrera automática y la hiciste segura.
level: 4
cover: barrier-gate
steps:
  - id: try-it
    type: info
    title: { en: What you will make, es: Lo que vas a construir }
    body:
      en: |
        Slide **Distance** below 30 cm to drive up to the barrier. Then slide it back to drive away.

        When does the arm come down?
      es: |
        Baja **Distancia** a menos de 30 cm para acercar tu auto a la barrera. Luego súbela para alejarte.

        ¿Cuándo baja el brazo?
    figure:
      circuit:
        from: barrier-gate
        scene: { type: gate }
        blocks: &try-it |
          setup:
            servoWrite(9, 0)
          loop:
            if distance(3, 2) < 30:
              servoWrite(9, 90)
              waitUntil(distance(3, 2) > 30)
              wait(2000)
              servoWrite(9, 0)
            wait(100)

  - id: share-the-power
    type: build
    title: { en: Share the power, es: Reparte la energía }
    body:
      en: Two parts need 5V, so use the rail. Wire **5V** to the bottom **+** rail, and the servo’s **S** leg to **pin 9**.
      es: Dos piezas necesitan 5V, así que usa el riel. Une **5V** al riel **+** de abajo, y la pata **S** del servo al **pin 9**.
    starter:
      from: barrier-gate
      scene: { type: gate }
      remove: ['uno:5V board:bp25', 'uno:9 board:j15']
      blocks: |
        setup:
          servoWrite(9, 45)
        loop:
          print(distance(3, 2))
          wait(300)
    goal:
      - type: behavior
        title: { en: It measures the distance, es: Mide la distancia }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 30 }
        expect:
          - { lastNumber: [28, 32], toMs: 1900 }
      - type: behavior
        title: { en: The servo on pin 9 turns, es: El servo del pin 9 gira }
        expect:
          - { of: servo@9, becomes: 45, toMs: 2000 }
    hints:
      - en: Both parts are already wired to the + rail, but nothing feeds it.
        es: Las dos piezas ya van al riel +, pero nada lo alimenta.
      - en: 5V is on the Uno’s bottom edge. For the signal, wire j15 to pin 9.
        es: 5V está en el borde de abajo de la Uno. Para la señal, une j15 al pin 9.
    success: { en: One wire powers both parts., es: Un solo cable alimenta las dos piezas. }
    solution: { wires: ['uno:5V board:bp25', 'uno:9 board:j15'] }
    wrong:
      - { remove: ['uno:9 board:j15'] }

  - id: open-up
    type: blocks
    title: { en: Open up, es: Ábrete }
    body:
      en: When a car is near, lift the arm to **90°**. Wait **2 seconds**, then lower it to **0°**.
      es: Cuando haya un auto cerca, sube el brazo a **90°**. Espera **2 segundos** y bájalo a **0°**.
    starter:
      blocks: |
        setup:
          servoWrite(9, 0)
        loop:
          if distance(3, 2) < 30:
          wait(100)
    goal:
      - type: behavior
        title: { en: 'With no car, it stays down', es: 'Sin autos, sigue bajada' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 45 }
        expect:
          - { of: servo, stays: 0, fromMs: 300, toMs: 3000 }
      - type: behavior
        title: { en: 'It lifts for a car, and comes down later', es: Sube ante un auto y baja después }
        inputs:
          - { atMs: 1000, part: ultrasonicSensor, value: 20 }
          - { atMs: 1800, part: ultrasonicSensor, value: 200 }
        expect:
          - { of: servo, stays: 90, fromMs: 1700, toMs: 2800 }
          - { of: servo, stays: 0, fromMs: 3700, toMs: 5500 }
    hints:
      - { en: Three blocks go inside the if., es: Dentro del si van tres bloques. }
      - en: '**Servo write 9 90**, **wait 2000**, **Servo write 9 0**.'
        es: '**girar servo 9 90**, **esperar 2000**, **girar servo 9 0**.'
    success: { en: Come on in!, es: ¡Adelante! }
    solution:
      blocks: |
        setup:
          servoWrite(9, 0)
        loop:
          if distance(3, 2) < 30:
            servoWrite(9, 90)
            wait(2000)
            servoWrite(9, 0)
          wait(100)
    wrong:
      - blocks: |
          setup:
            servoWrite(9, 0)
          loop:
            if distance(3, 2) < 30:
              servoWrite(9, 90)
            wait(100)
    accept:
      It still reacts in time: [wait 100 to 200, wait 100 to 50]

  - id: slow-truck
    type: quiz
    title: { en: A slow truck, es: Un camión lento }
    body:
      en: A truck takes 10 seconds to pass. What does your barrier do after 2 seconds?
      es: Un camión tarda 10 segundos en pasar. ¿Qué hace tu barrera a los 2 segundos?
    isPrediction: true
    figure:
      circuit: {}
      caption:
        en: Slide the distance below 30 cm, and leave it there.
        es: Baja la distancia de 30 cm y déjala ahí.
    inputs: [{ atMs: 0, part: ultrasonicSensor, value: 20 }]
    options:
      - text: { en: It drops onto the truck, es: Cae sobre el camión }
        isCorrect: true
        expect: [{ of: servo, becomes: [0, 60], fromMs: 1900, toMs: 2600 }]
        explanation:
          en: After the wait it lowers the arm without looking, and only then checks again. Bonk!
          es: Tras la espera baja el brazo sin mirar, y solo después vuelve a medir. ¡Pum!
      - text: { en: It stays up while the truck is there, es: Sigue arriba mientras esté el camión }
        explanation:
          en: The if checks once, at its top. Nothing checks just before the arm comes down.
          es: El si solo pregunta una vez, al principio. Nada mide justo antes de bajar el brazo.
      - text: { en: It stays up forever, es: Se queda arriba para siempre }
        explanation:
          en: The block that lowers the arm always runs after the wait.
          es: El bloque que baja el brazo siempre se ejecuta tras la espera.

  - id: look-first
    type: info
    title: { en: Look before you close, es: Mira antes de cerrar }
    body:
      en: |
        A safe machine does not guess how long something takes. It **checks**.

        Lift doors work like this: they stay open until the doorway is clear, wait a little longer, and only then close.
      es: |
        Una máquina segura no adivina cuánto tarda algo: lo **comprueba**.

        Las puertas de un ascensor funcionan así: siguen abiertas hasta que no hay nadie, esperan un poco más y solo entonces se cierran.
    figure:
      diagram: gate-cycle
      labels:
        arrive: { en: A car arrives, es: Llega un auto }
        open: { en: Open, es: Abrir }
        wait: { en: Wait until clear, es: Esperar a que pase }
        close: { en: Close, es: Cerrar }

  - id: wait-until-clear
    type: blocks
    title: { en: Make it safe, es: Hazla segura }
    body:
      en: Keep the arm up **until** the distance is more than **30 cm**. Then wait the 2 seconds, and close.
      es: Mantén el brazo arriba **hasta** que la distancia sea mayor que **30 cm**. Luego espera los 2 segundos y cierra.
    goal:
      - type: behavior
        title: { en: It stays up for a slow truck, es: Sigue arriba ante un camión lento }
        inputs:
          - { atMs: 1000, part: ultrasonicSensor, value: 20 }
        expect:
          - { of: servo, stays: 90, fromMs: 1700, toMs: 9000 }
      - type: behavior
        title: { en: It closes 2 s after the truck leaves, es: Se cierra 2 s después de que pase }
        inputs:
          - { atMs: 1000, part: ultrasonicSensor, value: 20 }
          - { atMs: 4800, part: ultrasonicSensor, value: 35 }
        expect:
          - { of: servo, stays: 90, fromMs: 4800, toMs: 6500 }
          - { of: servo, becomes: 0, fromMs: 6500, toMs: 7600 }
      - type: behavior
        title: { en: 'With no car near, it stays down', es: 'Sin un auto cerca, sigue abajo' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 35 }
        expect:
          - { of: servo, stays: 0, fromMs: 300, toMs: 3000 }
    hints:
      - en: Add **wait until** straight after the arm goes up.
        es: Añade **esperar hasta** justo después de subir el brazo.
      - en: Its condition compares **distance cm** (trig 3, echo 2) with 30, using `>`.
        es: Su condición compara **distancia cm** (trig 3, echo 2) con 30, usando `>`.
    success: { en: No dented trucks today., es: Hoy no habrá camiones abollados. }
    solution:
      blocks: *try-it
    wrong:
      - blocks: |
          setup:
            servoWrite(9, 0)
          loop:
            if distance(3, 2) < 30:
              servoWrite(9, 90)
              wait(10000)
              servoWrite(9, 0)
            wait(100)

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Tape a drinking straw to an **SG90** servo. Run the sketch first, then fit the arm so that it lies flat at 0°.
        - Aim the **HC-SR04** at the spot under the barrier, where it cannot see the arm itself.
        - With no echo, the reading is 0, which counts as a car. Face the sensor towards a wall that is more than 30 cm away.
        - If the board restarts when the arm moves, the servo needs more power. Try a lighter arm.
      es: |
        - Pega una pajita a un servo **SG90**. Ejecuta primero el sketch y luego coloca el brazo para que quede horizontal a 0°.
        - Apunta el **HC-SR04** al paso bajo la barrera, sin que vea el propio brazo.
        - Sin eco, la lectura es 0, y eso cuenta como un auto. Orienta el sensor hacia una pared que esté a más de 30 cm.
        - Si la placa se reinicia al moverse el brazo, al servo le falta energía. Prueba con un brazo más ligero.
    figure: { partsList: {} }

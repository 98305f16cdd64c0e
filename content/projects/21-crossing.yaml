id: c76e4615-6164-4261-94d2-d47acd90775f
lessonId: 5db00477-d52b-4696-8878-ffea94e1b585
title: { en: Crossing with countdown, es: Cruce con cuenta atrás }
summary:
  en: Stop the cars, and show how many seconds are left to cross.
  es: Para los autos y muestra cuántos segundos quedan para cruzar.
outcome:
  en: You built a crossing that tells people how long they have.
  es: Construiste un cruce que avisa de cuánto tiempo queda.
level: 4
cover: crossing
steps:
  - id: try-it
    type: info
    title: { en: Help her cross, es: Ayúdala a cruzar }
    body:
      en: Tap the button on the pole to stop the cars. Then switch to **Circuit** to see the seconds count down.
      es: Toca el botón del poste para parar los autos. Luego cambia a **Circuito** para ver la cuenta atrás.
    figure:
      circuit:
        from: crossing
        blocks: &finished
          en: |
            loop:
              call cars
              waitUntil(not digitalReadPullup(A0))
              call people
              count n from 5 to 1:
                digitShow(display, n)
                wait(1000)
              digitShow(display, -1)
            function cars:
              digitalWrite(9, LOW)
              digitalWrite(10, HIGH)
              digitalWrite(13, LOW)
              digitalWrite(11, HIGH)
            function people:
              digitalWrite(11, LOW)
              digitalWrite(12, HIGH)
              wait(1000)
              digitalWrite(12, LOW)
              digitalWrite(13, HIGH)
              digitalWrite(10, LOW)
              digitalWrite(9, HIGH)
          es: |
            loop:
              call autos
              waitUntil(not digitalReadPullup(A0))
              call peatones
              count n from 5 to 1:
                digitShow(display, n)
                wait(1000)
              digitShow(display, -1)
            function autos:
              digitalWrite(9, LOW)
              digitalWrite(10, HIGH)
              digitalWrite(13, LOW)
              digitalWrite(11, HIGH)
            function peatones:
              digitalWrite(11, LOW)
              digitalWrite(12, HIGH)
              wait(1000)
              digitalWrite(12, LOW)
              digitalWrite(13, HIGH)
              digitalWrite(10, LOW)
              digitalWrite(9, HIGH)

  - id: out-of-pins
    type: quiz
    title: { en: Out of pins?, es: ¿Sin pines? }
    body:
      en: Five lights and a digit have taken pins 2 to 13. Tap a pin that can still read the button.
      es: Cinco luces y un dígito ocupan los pines del 2 al 13. Toca un pin que aún pueda leer el pulsador.
    figure: { circuit: { from: bare-uno }, isLive: false }
    options:
      - at: uno:3V3
        text: 3V3
        explanation:
          en: That pin gives power. A program cannot read it.
          es: Ese pin da energía. Un programa no puede leerlo.
      - at: uno:VIN
        text: VIN
        explanation:
          en: VIN is where a battery feeds the board. A program cannot read it.
          es: Por VIN se alimenta la placa con una pila. Un programa no puede leerlo.
      - at: uno:A0
        text: A0
        isCorrect: true
        explanation:
          en: A0 to A5 can also work as ordinary digital pins. That is six spare pins!
          es: De A0 a A5 también sirven como pines digitales normales. ¡Son seis pines de reserva!

  - id: wire-the-crossing-button
    type: build
    title: { en: Push to cross, es: Pulsa para cruzar }
    body:
      en: Tap the small **push button** below the Uno to list its legs. Wire **leg 1a** to **GND**, and **leg 2a** to **A0**.
      es: Toca el pequeño **pulsador**, debajo de la Uno, para ver sus patas. Une la **pata 1a** a **GND** y la **pata 2a** a **A0**.
    starter:
      from: crossing
      remove: ['button:1a uno:GND3', 'button:2a uno:A0']
      blocks:
        en: |
          loop:
            call cars
            waitUntil(not digitalReadPullup(A0))
            call people
            wait(5000)
          function cars:
            digitalWrite(9, LOW)
            digitalWrite(10, HIGH)
            digitalWrite(13, LOW)
            digitalWrite(11, HIGH)
          function people:
            digitalWrite(11, LOW)
            digitalWrite(12, HIGH)
            wait(1000)
            digitalWrite(12, LOW)
            digitalWrite(13, HIGH)
            digitalWrite(10, LOW)
            digitalWrite(9, HIGH)
        es: |
          loop:
            call autos
            waitUntil(not digitalReadPullup(A0))
            call peatones
            wait(5000)
          function autos:
            digitalWrite(9, LOW)
            digitalWrite(10, HIGH)
            digitalWrite(13, LOW)
            digitalWrite(11, HIGH)
          function peatones:
            digitalWrite(11, LOW)
            digitalWrite(12, HIGH)
            wait(1000)
            digitalWrite(12, LOW)
            digitalWrite(13, HIGH)
            digitalWrite(10, LOW)
            digitalWrite(9, HIGH)
    goal:
      - &changesLights
        type: behavior
        title: { en: A press gives people 5 s to cross, es: Al pulsar hay 5 s para cruzar }
        inputs: &press
          - { atMs: 500, part: pushButton, value: 1 }
          - { atMs: 800, part: pushButton, value: 0 }
        expect:
          - { of: led@11, stays: on, fromMs: 100, toMs: 500 }
          - { of: led@12, stays: on, fromMs: 700, toMs: 1400 }
          - { of: led@9, stays: off, toMs: 1400 }
          - { of: led@9, stays: on, fromMs: 1700, toMs: 6300 }
          - { of: led@13, stays: on, fromMs: 1700, toMs: 6300 }
          - { of: led@10, stays: off, fromMs: 1700, toMs: 6300 }
          - { of: led@11, stays: off, fromMs: 1700, toMs: 6300 }
          - { of: led@12, stays: off, fromMs: 1700, toMs: 6300 }
          - { of: led@9, stays: off, fromMs: 6900, toMs: 8000 }
          - { of: led@13, stays: off, fromMs: 6900, toMs: 8000 }
          - { of: led@10, stays: on, fromMs: 6900, toMs: 8000 }
          - { of: led@11, stays: on, fromMs: 6900, toMs: 8000 }
    hints:
      - en: GND and A0 are on the Uno’s bottom edge. Spread two fingers to zoom in.
        es: GND y A0 están en el borde de abajo de la Uno. Separa dos dedos para acercarte.
      - en: Legs 1a and 1b are always joined, so the second wire must go to side 2.
        es: Las patas 1a y 1b siempre están unidas, así que el segundo cable debe ir al lado 2.
    success: { en: You can stop the traffic., es: Ya puedes parar el tráfico. }
    solution: { wires: ['button:1a uno:GND3', 'button:2a uno:A0'] }
    wrong:
      - { remove: ['button:2a uno:A0'], wires: ['button:1b uno:A0'] }

  - id: time-to-cross
    type: quiz
    title: { en: Too quick!, es: ¡Demasiado rápido! }
    body:
      en: The cars get green while she is still on the road! Slide the wait until she has time to cross.
      es: ¡Los autos tienen verde y ella sigue en la calle! Mueve la espera hasta que le dé tiempo a cruzar.
    figure:
      circuit:
        remove: [button]
        blocks:
          en: |
            loop:
              call cars
              wait(1500)
              call people
              wait(1000)
            function cars:
              digitalWrite(9, LOW)
              digitalWrite(10, HIGH)
              digitalWrite(13, LOW)
              digitalWrite(11, HIGH)
            function people:
              digitalWrite(11, LOW)
              digitalWrite(12, HIGH)
              wait(1000)
              digitalWrite(12, LOW)
              digitalWrite(13, HIGH)
              digitalWrite(10, LOW)
              digitalWrite(9, HIGH)
          es: |
            loop:
              call autos
              wait(1500)
              call peatones
              wait(1000)
            function autos:
              digitalWrite(9, LOW)
              digitalWrite(10, HIGH)
              digitalWrite(13, LOW)
              digitalWrite(11, HIGH)
            function peatones:
              digitalWrite(11, LOW)
              digitalWrite(12, HIGH)
              wait(1000)
              digitalWrite(12, LOW)
              digitalWrite(13, HIGH)
              digitalWrite(10, LOW)
              digitalWrite(9, HIGH)
    tuning:
      line: 5
      label: { en: wait, es: esperar }
      start: 1000
      min: 1000
      max: 6000
      step: 1000
      goal:
        - type: behavior
          title: { en: She crosses safely, es: Cruza sin peligro }
          expect:
            - { of: crossing, measure: isPedestrianInDanger, stays: off, toMs: 9000 }
            - { of: crossing, measure: pedestrianCount, becomes: 1, toMs: 9000 }
      right:
        - 3000
        - 6000
      wrong:
        - 2000
      explanation:
        en: She made it. Some people are slower, so yours gives 5 seconds. But how can they tell when time is running out?
        es: Lo logró. Hay gente más lenta, así que el tuyo da 5 segundos. Pero ¿cómo saben que se acaba el tiempo?

  - id: count-the-seconds
    type: blocks
    title: { en: Count it down, es: Haz la cuenta atrás }
    body:
      en: 'Replace **wait 5000** with a countdown: show **5, 4, 3, 2, 1** on the digit, for one second each.'
      es: 'Cambia **esperar 5000** por una cuenta atrás: muestra **5, 4, 3, 2, 1** en el dígito, un segundo cada uno.'
    goal:
      - &countsDown
        type: behavior
        title: { en: 'It counts 5, 4, 3, 2, 1', es: 'Cuenta 5, 4, 3, 2, 1' }
        inputs: *press
        expect:
          - { of: sevenSegment, stays: { number: 5 }, fromMs: 1700, toMs: 2300 }
          - { of: sevenSegment, stays: { number: 4 }, fromMs: 2700, toMs: 3300 }
          - { of: sevenSegment, stays: { number: 3 }, fromMs: 3700, toMs: 4300 }
          - { of: sevenSegment, stays: { number: 2 }, fromMs: 4700, toMs: 5300 }
          - { of: sevenSegment, stays: { number: 1 }, fromMs: 5700, toMs: 6300 }
      - *changesLights
    hints:
      - en: Add **count**, from **Control**, below call people. Make it go from 5 to 1.
        es: Añade **contar**, de **Control**, debajo de llamar a peatones. Haz que vaya de 5 a 1.
      - en: Inside it, **show** the count’s variable on the digit, then **wait 1000**. Delete the old wait.
        es: Dentro, usa **mostrar** con la variable de contar, y luego **esperar 1000**. Borra la espera antigua.
    success: { en: 'Five, four, three… hurry up!', es: 'Cinco, cuatro, tres… ¡deprisa!' }
    solution:
      blocks:
        en: |
          loop:
            call cars
            waitUntil(not digitalReadPullup(A0))
            call people
            count n from 5 to 1:
              digitShow(display, n)
              wait(1000)
          function cars:
            digitalWrite(9, LOW)
            digitalWrite(10, HIGH)
            digitalWrite(13, LOW)
            digitalWrite(11, HIGH)
          function people:
            digitalWrite(11, LOW)
            digitalWrite(12, HIGH)
            wait(1000)
            digitalWrite(12, LOW)
            digitalWrite(13, HIGH)
            digitalWrite(10, LOW)
            digitalWrite(9, HIGH)
        es: |
          loop:
            call autos
            waitUntil(not digitalReadPullup(A0))
            call peatones
            count n from 5 to 1:
              digitShow(display, n)
              wait(1000)
          function autos:
            digitalWrite(9, LOW)
            digitalWrite(10, HIGH)
            digitalWrite(13, LOW)
            digitalWrite(11, HIGH)
          function peatones:
            digitalWrite(11, LOW)
            digitalWrite(12, HIGH)
            wait(1000)
            digitalWrite(12, LOW)
            digitalWrite(13, HIGH)
            digitalWrite(10, LOW)
            digitalWrite(9, HIGH)
    right:
      - blocks: |
          loop:
            call cars
            waitUntil(not digitalReadPullup(A0))
            call people
            set n = 5
            repeat 5:
              digitShow(display, n)
              wait(1000)
              change n by -1
            digitShow(display, 0)
          function cars:
            digitalWrite(9, LOW)
            digitalWrite(10, HIGH)
            digitalWrite(13, LOW)
            digitalWrite(11, HIGH)
          function people:
            digitalWrite(11, LOW)
            digitalWrite(12, HIGH)
            wait(1000)
            digitalWrite(12, LOW)
            digitalWrite(13, HIGH)
            digitalWrite(10, LOW)
            digitalWrite(9, HIGH)
    wrong:
      - blocks: |
          loop:
            call cars
            waitUntil(not digitalReadPullup(A0))
            call people
            count n from 5 to 1:
              digitShow(display, n)
              wait(1000)
            wait(5000)
          function cars:
            digitalWrite(9, LOW)
            digitalWrite(10, HIGH)
            digitalWrite(13, LOW)
            digitalWrite(11, HIGH)
          function people:
            digitalWrite(11, LOW)
            digitalWrite(12, HIGH)
            wait(1000)
            digitalWrite(12, LOW)
            digitalWrite(13, HIGH)
            digitalWrite(10, LOW)
            digitalWrite(9, HIGH)

  - id: after-the-count
    type: quiz
    title: { en: And then?, es: ¿Y después? }
    body:
      en: The count ends with 1, and the cars drive off. What does the digit show now?
      es: La cuenta termina en 1 y los autos arrancan. ¿Qué muestra ahora el dígito?
    isPrediction: true
    figure:
      circuit: { scene: null }
      caption:
        en: Press the button below the Uno, and wait.
        es: Presiona el pulsador de debajo de la Uno y espera.
    inputs: *press
    options:
      - text: { en: Nothing, es: Nada }
        explanation: { en: No block tells it to go dark., es: Ningún bloque le dice que se apague. }
      - text: '0'
        explanation:
          en: The count stops at 1, so 0 is never shown.
          es: La cuenta acaba en 1, así que el 0 nunca aparece.
      - text: { en: Still 1, es: Sigue el 1 }
        isCorrect: true
        expect: [{ of: sevenSegment, stays: { number: 1 }, fromMs: 6000, toMs: 9000 }]
        explanation:
          en: A display keeps its number until you change it. Someone could think that there is still a second left!
          es: Un display conserva su número hasta que lo cambias. ¡Alguien podría creer que aún queda un segundo!

  - id: blank-the-digit
    type: blocks
    title: { en: Time is up, es: Se acabó el tiempo }
    body:
      en: Turn the digit **off** when the countdown ends. It goes dark if you show a number that does not fit, such as **−1**.
      es: '**Apaga** el dígito al terminar la cuenta. Se apaga si muestras un número que no cabe, como **−1**.'
    goal:
      - type: behavior
        title: { en: The digit is dark while cars go, es: El dígito se apaga cuando pasan autos }
        inputs: *press
        expect: [{ of: sevenSegment, stays: off, fromMs: 6900, toMs: 8000 }]
      - *countsDown
      - *changesLights
    hints:
      - en: Add one more **show** block. It goes after the count, not inside it.
        es: Añade otro bloque **mostrar**. Va después de contar, no dentro.
      - { en: 'Give it the number −1, or 10.', es: 'Ponle el número −1, o 10.' }
    success: { en: A crossing that you can trust., es: Un cruce en el que se puede confiar. }
    solution:
      blocks: *finished
    right:
      - blocks: |
          loop:
            digitShow(display, 10)
            call cars
            waitUntil(not digitalReadPullup(A0))
            call people
            count n from 5 to 1:
              digitShow(display, n)
              wait(1000)
          function cars:
            digitalWrite(9, LOW)
            digitalWrite(10, HIGH)
            digitalWrite(13, LOW)
            digitalWrite(11, HIGH)
          function people:
            digitalWrite(11, LOW)
            digitalWrite(12, HIGH)
            wait(1000)
            digitalWrite(12, LOW)
            digitalWrite(13, HIGH)
            digitalWrite(10, LOW)
            digitalWrite(9, HIGH)
    wrong:
      - blocks: |
          loop:
            call cars
            waitUntil(not digitalReadPullup(A0))
            call people
            count n from 5 to 1:
              digitShow(display, n)
              wait(1000)
            digitShow(display, 0)
          function cars:
            digitalWrite(9, LOW)
            digitalWrite(10, HIGH)
            digitalWrite(13, LOW)
            digitalWrite(11, HIGH)
          function people:
            digitalWrite(11, LOW)
            digitalWrite(12, HIGH)
            wait(1000)
            digitalWrite(12, LOW)
            digitalWrite(13, HIGH)
            digitalWrite(10, LOW)
            digitalWrite(9, HIGH)

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Use a breadboard, with all the short LED legs in its − rail.
        - Use a **common cathode** digit. If a number looks scrambled, two segment wires are swapped.
        - Many real crossings beep for people who cannot see the lights. A1 is free for a buzzer!
      es: |
        - Usa una protoboard, con todas las patas cortas de los LED en su riel −.
        - Usa un dígito de **cátodo común**. Si un número sale raro, hay dos cables de segmento intercambiados.
        - Muchos cruces de verdad pitan para quien no puede ver las luces. ¡A1 está libre para un zumbador!
    figure: { partsList: {} }

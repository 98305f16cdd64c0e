id: 755ba62f-c900-49f1-8a5b-64609f9479b8
lessonId: 35649e09-87f8-4deb-bf35-a19ec2f4166e
title: { en: Obstacle-dodging rover, es: Róver esquivador }
summary:
  en: A robot that explores the room and steers round things by itself.
  es: Un robot que explora el cuarto y esquiva las cosas él solo.
outcome:
  en: You built a robot that senses, decides and drives.
  es: Construiste un robot que mide, decide y conduce.
level: 5
cover: obstacle-rover
steps:
  - id: try-it
    type: info
    title: { en: Nobody is driving, es: Nadie lo conduce }
    body:
      en: This rover finds its own way. Drag the ball or a brick in front of it. Can you trap it?
      es: Este róver busca su propio camino. Arrastra la pelota o un bloque delante de él. ¿Puedes atraparlo?
    figure:
      circuit:
        from: rover-with-sensors
        blocks: &finished |
          loop:
            if distance(12, 11) < 15 or not digitalReadPullup(2):
              motorSpeed(left, 100)
              motorSpeed(right, -100)
              wait(500)
            else:
              motorSpeed(left, 100)
              motorSpeed(right, 100)
            wait(60)

  - id: wire-the-rover-eyes
    type: build
    title: { en: Give it eyes, es: Ponle ojos }
    body:
      en: The motors are wired, and the **distance sensor** has power. Wire its **TRIG** to **pin 12**, and **ECHO** to **pin 11**.
      es: Los motores están conectados y el **sensor de distancia** tiene energía. Une su **TRIG** al **pin 12** y **ECHO** al **pin 11**.
    starter:
      from: rover-with-sensors
      remove: ['uno:12 sensor:trig', 'uno:11 sensor:echo']
      blocks: |
        loop:
          print(distance(12, 11))
          wait(300)
    goal:
      - type: behavior
        title: { en: It measures the distance, es: Mide la distancia }
        inputs: [{ atMs: 0, part: ultrasonicSensor, value: 30 }]
        expect: [{ lastNumber: [28, 32], toMs: 1500 }]
    hints:
      - en: The sensor looks like two big eyes. TRIG and ECHO are its two middle pins.
        es: El sensor parece dos ojos grandes. TRIG y ECHO son sus dos pines del centro.
      - en: TRIG is the left one of the two. Tap it, then tap pin 12.
        es: TRIG es el de la izquierda. Tócalo y luego toca el pin 12.
    success: { en: It can see what is ahead., es: Ya ve lo que tiene delante. }
    solution: { wires: ['uno:12 sensor:trig', 'uno:11 sensor:echo'] }
    wrong:
      - { remove: ['uno:12 sensor:trig', 'uno:11 sensor:echo'], wires: ['uno:11 sensor:trig', 'uno:12 sensor:echo'] }

  - id: brake-in-time
    type: blocks
    title: { en: Brakes!, es: ¡Frenos! }
    body:
      en: 'Run it: crash! When the distance is below 15 cm, nothing stops the wheels. Run **both** motors at **0%** there.'
      es: 'Ejecútalo: ¡choque! Cuando la distancia baja de 15 cm, nada para las ruedas. Pon ahí los **dos** motores al **0 %**.'
    starter:
      blocks: |
        loop:
          if distance(12, 11) < 15:
          else:
            motorSpeed(left, 100)
            motorSpeed(right, 100)
          wait(60)
    goal:
      - type: behavior
        title: { en: It stops before it crashes, es: Se para antes de chocar }
        arena: runway
        expect:
          - { of: rover, measure: isTouching, stays: off, toMs: 5500 }
          - { of: rover, measure: isMoving, stays: off, fromMs: 4800, toMs: 5500 }
          - { of: rover, measure: distanceCm, stays: [9, 16], fromMs: 4800, toMs: 5500 }
      - type: behavior
        title: { en: It drives on when the way is clear, es: Sigue cuando el paso está libre }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 12 }
          - { atMs: 1000, part: ultrasonicSensor, value: 18 }
        expect:
          - { of: dcMotor#1, stays: off, fromMs: 500, toMs: 1000 }
          - { of: dcMotor#2, stays: off, fromMs: 500, toMs: 1000 }
          - { of: dcMotor#1, stays: 3600, fromMs: 1600, toMs: 2000 }
          - { of: dcMotor#2, stays: 3600, fromMs: 1600, toMs: 2000 }
    hints:
      - en: A motor keeps turning until a block tells it to stop. The empty **if** needs two blocks.
        es: Un motor sigue girando hasta que un bloque lo para. El **si** vacío necesita dos bloques.
      - en: Add **run**, from **Motors**, twice. Tap the motor’s name to choose Left in one and Right in the other.
        es: Añade **mover**, de **Motores**, dos veces. Toca el nombre del motor para elegir Izquierdo en uno y Derecho en el otro.
    success: { en: Not a scratch., es: Ni un rasguño. }
    solution:
      blocks: |
        loop:
          if distance(12, 11) < 15:
            motorSpeed(left, 0)
            motorSpeed(right, 0)
          else:
            motorSpeed(left, 100)
            motorSpeed(right, 100)
          wait(60)
    wrong:
      - blocks: |
          loop:
            if distance(12, 11) < 15:
              motorSpeed(left, 0)
            else:
              motorSpeed(left, 100)
              motorSpeed(right, 100)
            wait(60)

  - id: no-steering-wheel
    type: quiz
    title: { en: No steering wheel, es: Sin volante }
    body:
      en: The left wheel runs at **100**. The right runs at **−100**, which is backwards. What does the rover do?
      es: La rueda izquierda va a **100**. La derecha va a **−100**, o sea, hacia atrás. ¿Qué hace el róver?
    isPrediction: true
    figure:
      circuit:
        blocks: |
          setup:
            motorSpeed(left, 100)
            motorSpeed(right, -100)
    options:
      - text: { en: It stands still, es: Se queda quieto }
        explanation:
          en: The wheels are on opposite sides, so they do not cancel out.
          es: Las ruedas están en lados opuestos, así que no se anulan.
      - text: { en: It spins to its left, es: Gira a su izquierda }
        explanation:
          en: The left side goes forwards, which swings the nose the other way.
          es: El lado izquierdo avanza, y eso lleva el frente hacia el otro lado.
      - text: { en: It spins to its right, es: Gira a su derecha }
        isCorrect: true
        expect: [{ of: rover, measure: headingDegrees, becomes: [80, 100], fromMs: 400, toMs: 600 }]
        explanation:
          en: It turns on the spot, like a digger. Half a second makes a quarter turn.
          es: Gira sin moverse del sitio, como una excavadora. En medio segundo da un cuarto de vuelta.

  - id: turn-away
    type: blocks
    title: { en: Dodge it, es: Esquívalo }
    body:
      en: 'Instead of stopping, spin: run one motor at **100%** and the other at **−100%**. Then **wait 500 ms**, so that it turns far enough.'
      es: 'En vez de parar, gira: mueve un motor al **100 %** y el otro al **−100 %**. Luego **espera 500 ms**, para que gire lo suficiente.'
    goal:
      - &spinsAway
        type: behavior
        title: { en: 'Near a wall, it spins for half a second', es: 'Cerca de una pared, gira medio segundo' }
        inputs:
          - { atMs: 0, part: ultrasonicSensor, value: 12 }
          - { atMs: 200, part: ultrasonicSensor, value: 18 }
        expect:
          - { of: dcMotor#1, stays: 3600, fromMs: 150, toMs: 450 }
          - { of: dcMotor#2, stays: -3600, fromMs: 150, toMs: 450 }
          - { of: dcMotor#1, stays: 3600, fromMs: 850, toMs: 1500 }
          - { of: dcMotor#2, stays: 3600, fromMs: 850, toMs: 1500 }
      - type: behavior
        title: { en: It explores without a crash, es: Explora sin chocar }
        arena: { widthCm: 120, start: [40, 49, 90], pad: [20, 20] }
        expect:
          - { of: rover, measure: isTouching, stays: off, toMs: 7000 }
          - { of: rover, measure: travelledCm, becomes: [100, 200], toMs: 7000 }
    hints:
      - en: Change the two zeros in the if. The ± key makes a number negative.
        es: Cambia los dos ceros del si. La tecla ± vuelve negativo un número.
      - en: The new wait goes inside the if, below both motor blocks.
        es: La espera nueva va dentro del si, debajo de los dos bloques de motor.
    success: { en: It drives all by itself!, es: ¡Conduce él solo! }
    solution:
      blocks: |
        loop:
          if distance(12, 11) < 15:
            motorSpeed(left, 100)
            motorSpeed(right, -100)
            wait(500)
          else:
            motorSpeed(left, 100)
            motorSpeed(right, 100)
          wait(60)
    right:
      - blocks: |
          loop:
            if distance(12, 11) < 15:
              motorSpeed(left, -100)
              motorSpeed(right, 100)
              wait(500)
            else:
              motorSpeed(left, 100)
              motorSpeed(right, 100)
            wait(60)
    wrong:
      - blocks: |
          loop:
            if distance(12, 11) < 15:
              motorSpeed(left, -100)
              motorSpeed(right, -100)
              wait(500)
            else:
              motorSpeed(left, 100)
              motorSpeed(right, 100)
            wait(60)
    accept:
      It still reacts in time: [wait 60 to 120, wait 60 to 30]

  - id: feel-the-bump
    type: blocks
    title: { en: The blind spot, es: El punto ciego }
    body:
      en: 'Corners can hide from the sensor, so there is a bumper: a pull-up button on **pin 2**, LOW when pressed. Spin when a wall is near **or** it is pressed.'
      es: 'El sensor no ve las esquinas, así que hay un parachoques: un pulsador con pull-up en el **pin 2**, LOW al presionarlo. Gira si hay una pared cerca **o** si se presiona.'
    goal:
      - type: behavior
        title: { en: A bump makes it spin, es: Un golpe lo hace girar }
        inputs:
          - { atMs: 1000, part: pushButton, value: 1 }
          - { atMs: 1300, part: pushButton, value: 0 }
        expect:
          - { of: dcMotor#1, stays: 3600, fromMs: 300, toMs: 1000 }
          - { of: dcMotor#2, stays: 3600, fromMs: 300, toMs: 1000 }
          - { of: dcMotor#1, stays: 3600, fromMs: 1250, toMs: 1480 }
          - { of: dcMotor#2, stays: -3600, fromMs: 1250, toMs: 1480 }
      - *spinsAway
    hints:
      - en: Tap the `<`, then **Replace or extend this block**. Choose the one with **and**, and change that word to **or**.
        es: Toca el `<` y luego **Cambiar o ampliar este bloque**. Elige el que lleva **y**, y cambia esa palabra por **o**.
      - en: A pressed button reads LOW. So the second half is **not**, with **read with pull-up 2** inside.
        es: Un pulsador presionado lee LOW. Así que la segunda mitad es **no**, con **leer con pull-up 2** dentro.
    success: { en: 'Eyes and whiskers, like a robot vacuum.', es: 'Ojos y bigotes, como un robot aspirador.' }
    solution:
      blocks: *finished
    right:
      - blocks: |
          loop:
            if distance(12, 11) < 15 or digitalReadPullup(2) == LOW:
              motorSpeed(left, 100)
              motorSpeed(right, -100)
              wait(500)
            else:
              motorSpeed(left, 100)
              motorSpeed(right, 100)
            wait(60)
    wrong:
      - blocks: |
          loop:
            if distance(12, 11) < 15 and not digitalReadPullup(2):
              motorSpeed(left, 100)
              motorSpeed(right, -100)
              wait(500)
            else:
              motorSpeed(left, 100)
              motorSpeed(right, 100)
            wait(60)
    accept:
      It still reacts in time: [wait 60 to 120, wait 60 to 30]

  - id: build-it-for-real
    type: info
    title: { en: Build it for real, es: Constrúyelo de verdad }
    body:
      en: |
        - Use a two-wheel robot base, and four AA batteries for the motors. A USB power bank can feed the Uno.
        - Test it with the wheels in the air. If one turns backwards, swap that motor’s two wires.
        - Carpet slows a turn down. Change the 500 ms until it makes a quarter turn.
        - It cannot see stairs or table edges, so keep it on a flat floor.
      es: |
        - Usa un chasis de dos ruedas y cuatro pilas AA para los motores. Una batería USB puede alimentar la Uno.
        - Pruébalo con las ruedas en el aire. Si una gira al revés, intercambia los dos cables de ese motor.
        - La alfombra frena el giro. Cambia los 500 ms hasta que dé un cuarto de vuelta.
        - No ve las escaleras ni el borde de la mesa, así que úsalo en un suelo llano.
    figure: { partsList: {} }

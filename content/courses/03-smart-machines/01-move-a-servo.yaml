id: 2ca9f087-3114-4b5a-93d4-b04c3b59d21e
title: { en: Make it move, es: Haz que se mueva }
outcome: { en: Now you can turn a servo to any angle., es: Ya sabes girar un servo a cualquier ángulo. }
teaches: [part-unpowered/servo, open-circuit/servo]
steps:
  - id: angles
    type: info
    title: { en: A motor that points, es: Un motor que apunta }
    body:
      en: |
        A **servo** does not spin round and round. It turns its arm to the angle you ask for, from **0° to 180°**, and holds it there.

        Servos steer toy cars and move robot arms.
      es: |
        Un **servo** no da vueltas sin parar. Gira su brazo hasta el ángulo que le pidas, de **0° a 180°**, y lo mantiene ahí.

        Los servos dirigen autos de juguete y mueven brazos de robot.
    figure: { diagram: servo-angles }

  - id: wire-the-servo
    type: build
    title: { en: Three wires, es: Tres cables }
    body:
      en: 'Wire the servo’s plug: **−** to **GND**, **+** to **5V**, and **S**, the signal, to **pin 9**.'
      es: 'Une el conector del servo: **−** a **GND**, **+** a **5V** y **S**, la señal, al **pin 9**.'
    starter:
      from: servo-on-pin-9
      remove: ['servo:gnd uno:GND1', 'servo:vcc uno:5V', 'servo:signal uno:9']
      blocks: |
        setup:
          servoWrite(9, 45)
    goal:
      - type: connection
        title: { en: The signal goes to pin 9, es: La señal va al pin 9 }
        from: servo:signal
        to: uno:9
      - type: behavior
        title: { en: The arm turns to 45°, es: El brazo gira a 45° }
        expect:
          - { of: servo, becomes: 45, toMs: 2000 }
    hints:
      - en: Like a sensor, a servo needs two wires just for power.
        es: Igual que un sensor, un servo necesita dos cables solo para alimentarse.
      - en: From left to right, the legs go to GND, 5V and pin 9. 5V is on the bottom edge.
        es: De izquierda a derecha, las patas van a GND, 5V y el pin 9. 5V está en el borde de abajo.
    success: { en: The servo is ready to move!, es: ¡El servo está listo para moverse! }
    solution: { wires: ['servo:gnd uno:GND1', 'servo:vcc uno:5V', 'servo:signal uno:9'] }
    wrong:
      - { remove: ['servo:vcc uno:5V'] }

  - id: where-it-ends
    type: quiz
    title: { en: Where does it end up?, es: ¿Dónde termina? }
    body:
      en: Where is the arm when this program ends?
      es: ¿Dónde queda el brazo cuando termina este programa?
    figure:
      circuit:
        blocks: |
          setup:
            servoWrite(9, 30)
            wait(1000)
            servoWrite(9, 60)
      showsProgram: true
    isPrediction: true
    options:
      - text: 90°
        explanation:
          en: The angles do not add up. Each block names a place to point at.
          es: Los ángulos no se suman. Cada bloque indica hacia dónde apuntar.
      - text: 60°
        isCorrect: true
        expect: [{ of: servo, stays: 60, fromMs: 1500, toMs: 3000 }]
        explanation:
          en: '**Servo write** means “go to this angle”, wherever the arm was before.'
          es: '**girar servo** significa «ve a este ángulo», esté donde esté el brazo.'
      - text: 0°
        explanation:
          en: A servo does not spring back. It holds its last angle.
          es: Un servo no vuelve solo. Mantiene su último ángulo.

  - id: wave
    type: blocks
    title: { en: Wave hello, es: Saluda }
    body:
      en: Make the arm swing between **30°** and **150°** forever. After each move, wait 300 to 2000 ms so that it has time to arrive.
      es: Haz que el brazo vaya y venga entre **30°** y **150°**. Tras cada giro, espera de 300 a 2000 ms para que le dé tiempo a llegar.
    starter:
      blocks: |
        loop:
          servoWrite(9, 30)
          wait(600)
    goal:
      - type: behavior
        title: { en: The arm swings between 30° and 150°, es: El brazo va y viene entre 30° y 150° }
        expect:
          - of: servo
            sequence: [{ is: 150, forMs: [280, 2100] }, { is: 30, forMs: [280, 2100] }, { is: 150 }]
            toMs: 9000
    hints:
      - en: The loop already has one half of the wave. Add the other half.
        es: El loop ya tiene medio saludo. Añade la otra mitad.
      - en: From **Servo**, add **Servo write 9 150**. Then add **wait 600**.
        es: Desde **Servo**, añade **girar servo 9 150**. Luego añade **esperar 600**.
    success: { en: Hello to you too!, es: ¡Hola a ti también! }
    solution:
      blocks: |
        loop:
          servoWrite(9, 30)
          wait(600)
          servoWrite(9, 150)
          wait(600)
    wrong:
      - blocks: |
          loop:
            servoWrite(9, 30)
            wait(600)
            servoWrite(9, 150)
    accept:
      The task allows 300 to 2000 ms: [wait 600 to 1200, wait 600 to 300, wait 600 to 1200 (2), wait 600 to 300 (2)]

  - id: remote-control
    type: info
    title: { en: An arm that copies you, es: Un brazo que te imita }
    body:
      en: |
        The angle does not have to be a fixed number. It can come from a knob.

        Slide **Knob** and watch the arm follow. Next, you will program this.
      es: |
        El ángulo no tiene por qué ser un número fijo. Puede venir de una perilla.

        Mueve **Perilla** y mira cómo la sigue el brazo. Ahora lo vas a programar tú.
    figure:
      circuit:
        parts: { pot: { type: potentiometer, at: [300, 240] } }
        wires: ['pot:1 uno:GND3', 'pot:wiper uno:A0', 'pot:2 uno:5V']
        blocks: &remote-control |
          loop:
            servoWrite(9, map(analogRead(A0), 0, 1023, 0, 180))
            wait(20)

  - id: steer
    type: blocks
    title: { en: Steer it, es: Dirígelo }
    body:
      en: The arm hits its end too soon. Make the whole turn of the knob move it from **0° to 180°**.
      es: El brazo llega al tope demasiado pronto. Haz que todo el giro de la perilla lo mueva de **0° a 180°**.
    starter:
      parts: { pot: { type: potentiometer, at: [300, 240] } }
      wires: ['pot:1 uno:GND3', 'pot:wiper uno:A0', 'pot:2 uno:5V']
      blocks: |
        loop:
          servoWrite(9, analogRead(A0))
          wait(20)
    goal:
      - type: behavior
        title: { en: The arm follows the knob all the way, es: El brazo sigue a la perilla en todo el giro }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0 }
          - { atMs: 2000, part: potentiometer, value: 0.5 }
          - { atMs: 4000, part: potentiometer, value: 1 }
        expect:
          - { of: servo, stays: 0, fromMs: 1200, toMs: 2000 }
          - { of: servo, stays: 90, fromMs: 3200, toMs: 4000 }
          - { of: servo, stays: 180, fromMs: 5200, toMs: 6000 }
    hints:
      - en: The knob goes up to 1023, and the servo only to 180. Which block changes scales?
        es: La perilla llega a 1023, y el servo solo a 180. ¿Qué bloque cambia de escala?
      - en: Tap **analogRead** and pick **map**. Go from 0 – 1023 to 0 – 180.
        es: Toca **analogRead** y elige **convertir**. Ve de 0 – 1023 a 0 – 180.
    success: { en: That is one joint of a robot arm., es: Ya tienes una articulación de un brazo robot. }
    solution:
      blocks: *remote-control
    wrong:
      - blocks: |
          loop:
            servoWrite(9, map(analogRead(A0), 0, 1023, 0, 255))
            wait(20)

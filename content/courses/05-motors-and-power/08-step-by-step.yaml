id: 95a3b11d-6706-4592-80b4-cb63ad68e317
title: { en: Step by step, es: Paso a paso }
outcome:
  en: Now you can turn a stepper motor exactly, and steer it with a rotary encoder.
  es: Ya sabes girar con precisión un motor paso a paso y dirigirlo con un codificador.
teaches:
  [library-mismatch/coilOrder, value-out-of-range/stepRate, open-circuit/stepperMotor, open-circuit/rotaryEncoder]
steps:
  - id: quarter-turn
    type: quiz
    title: { en: A quarter turn, es: Un cuarto de vuelta }
    body:
      en: '3D printers use motors that count their steps. Find how many make a quarter turn: 90°.'
      es: 'Las impresoras 3D usan motores que cuentan sus pasos. Busca cuántos dan un cuarto de vuelta: 90°.'
    figure:
      circuit:
        from: example-stepper
        blocks: |
          setup:
            stepperSpeed(motor, 15)
            stepperMove(motor, 128)
    tuning:
      line: stepperMove
      label: { en: steps, es: pasos }
      start: 128
      min: 0
      max: 1024
      step: 128
      goal:
        - type: behavior
          title: { en: It stops at 90°, es: Se para en 90° }
          expect: [{ of: stepperMotor, stays: 90, fromMs: 2500, toMs: 3000 }]
      right: [512]
      wrong: [384, 640]
      explanation:
        en: 512 steps are a quarter, so a whole turn is **2048**. It lands on the same spot every time.
        es: 512 pasos son un cuarto, así que una vuelta son **2048**. Siempre acaba en el mismo punto.

  - id: four-coils
    type: info
    title: { en: Four magnets take turns, es: Cuatro imanes se turnan }
    body:
      en: |
        A **stepper motor** has four coils. Each pulls the magnet in the middle one small **step** further.

        The order matters: backwards, it reverses, and mixed up, it only shakes. A minus number of steps goes backwards.
      es: |
        Un **motor paso a paso** tiene cuatro bobinas. Cada una atrae el imán del centro un **paso** más.

        El orden importa: al revés retrocede, y desordenado solo tiembla. Un número negativo de pasos va hacia atrás.
    figure:
      diagram: stepper-coils
      labels: { turn: { en: 'With its gears, 2048 steps = 1 turn', es: 'Con sus engranajes, 2048 pasos = 1 vuelta' } }

  - id: pet-feeder
    type: blocks
    title: { en: Pet feeder, es: Comedero automático }
    body:
      en: 'Feed the cat: turn the lid **half a turn** forwards, then **back** to where it started.'
      es: 'Dale de comer al gato: gira la tapa **media vuelta** hacia delante y luego **vuelve** al inicio.'
    starter:
      from: example-stepper
      blocks: |
        setup:
          stepperMove(motor, 512)
    goal:
      - type: behavior
        title: { en: It opens half a turn, es: Se abre media vuelta }
        expect:
          - { of: stepperMotor, becomes: 180, toMs: 5000 }
          - { of: stepperMotor, stays: [-3, 183], toMs: 10000 }
      - type: behavior
        title: { en: It closes again, es: Se vuelve a cerrar }
        expect:
          - { of: stepperMotor, becomes: 0, fromMs: 4000, toMs: 10000 }
          - of: stepperMotor
            sequence: [{ is: [177, 183] }, { is: [3, 177] }, { is: [-3, 3], forMs: [500, 10000] }]
            toMs: 10000
    hints:
      - en: A whole turn is 2048 steps. A minus number turns back.
        es: Una vuelta son 2048 pasos. Un número negativo gira hacia atrás.
      - en: Turn by **1024** steps. Then add a second block that turns by **−1024**.
        es: Gira **1024** pasos. Luego añade otro bloque que gire **−1024**.
    success: { en: Dinner is served. Meow!, es: La cena está servida. ¡Miau! }
    solution:
      blocks: |
        setup:
          stepperMove(motor, 1024)
          stepperMove(motor, -1024)
    wrong:
      - blocks: |
          setup:
            stepperMove(motor, 1024)
            stepperMove(motor, 0)
    right:
      - blocks: |
          setup:
            stepperMove(motor, 1024)
            wait(1000)
            stepperMove(motor, -1024)

  - id: endless-knob
    type: quiz
    title: { en: The endless knob, es: La perilla sin fin }
    body:
      en: This knob is a **rotary encoder**. It reads 0 now. What will it read after one click to the left?
      es: Este **codificador rotatorio** marca 0. ¿Qué marcará si lo giras un clic a la izquierda?
    figure:
      circuit:
        from: example-click-counter
        blocks: |
          loop:
            print(encoderPosition(knob))
            wait(300)
      caption:
        { en: 'Turn it both ways, and watch the number below.', es: Gíralo a los dos lados y mira el número de abajo. }
    isPrediction: true
    inputs: [{ atMs: 200, part: rotaryEncoder, input: turn, value: -1 }]
    options:
      - text: { en: 'Still 0: it cannot go lower', es: 'Sigue en 0: no puede bajar más' }
        explanation:
          en: 'A potentiometer stops at 0. Turn this one left: it goes below zero!'
          es: 'Un potenciómetro se para en 0. Gira este a la izquierda: ¡baja de cero!'
      - text: −1
        isCorrect: true
        expect: [{ lastNumber: -1, toMs: 1000 }]
        explanation:
          en: It counts clicks. Right adds one and left takes one away. It has no end stop, just like the stepper.
          es: Cuenta clics. A la derecha suma uno y a la izquierda resta uno. No tiene tope, igual que el motor.

  - id: steps-add-up
    type: quiz
    title: { en: 'By, not to', es: Los pasos se suman }
    body:
      en: 512 steps are 90°. Where does the motor end up?
      es: 512 pasos son 90°. ¿Dónde acaba el motor?
    figure:
      circuit:
        from: example-stepper
        blocks: |
          setup:
            stepperMove(motor, 512)
            wait(500)
            stepperMove(motor, 512)
      showsProgram: true
    isPrediction: true
    options:
      - text: { en: At 90°, es: En 90° }
        explanation:
          en: A servo turns **to** an angle. A stepper turns **by** some steps, from wherever it is.
          es: Un servo va **hasta** un ángulo. Este motor **avanza** unos pasos desde donde esté.
      - text: { en: At 180°, es: En 180° }
        isCorrect: true
        expect: [{ of: stepperMotor, stays: 180, fromMs: 4000, toMs: 4500 }]
        explanation:
          en: Moves add up. The motor does not know where it is, so your program must remember.
          es: Los giros se suman. El motor no sabe dónde está, así que tu programa debe recordarlo.

  - id: crane
    type: blocks
    title: { en: The runaway crane, es: La grúa desbocada }
    body:
      en: One click, and this crane never stops! It turns by **n − total**, the new clicks. After each turn, make **total** catch up with **n**.
      es: ¡Un clic, y esta grúa ya no para! Gira **n − total**, los clics nuevos. Después de cada giro, haz que **total** valga lo mismo que **n**.
    starter:
      from: example-stepper
      parts: { knob: { type: rotaryEncoder, at: [260, -160] } }
      wires: ['knob:clk uno:5', 'knob:dt uno:4', 'knob:vcc uno:5V', 'knob:gnd uno:GND2']
      blocks: |
        setup:
          set total = 0
        loop:
          set n = encoderPosition(knob)
          stepperMove(motor, (n - total) * 64)
          wait(20)
    goal:
      - type: behavior
        title: { en: 'It follows the knob, and stops', es: Sigue a la perilla y se para }
        inputs:
          - { atMs: 200, part: rotaryEncoder, input: turn, value: 4 }
          - { atMs: 2200, part: rotaryEncoder, input: turn, value: -2 }
        expect:
          - { of: stepperMotor, stays: 45, fromMs: 1700, toMs: 2200 }
          - { of: stepperMotor, stays: 22.5, fromMs: 3400, toMs: 4000 }
    hints:
      - en: '**n − total** is the number of new clicks. But total stays 0, so the same clicks count again and again.'
        es: '**n − total** son los clics nuevos. Pero total sigue en 0, y los mismos clics cuentan una y otra vez.'
      - { en: 'After the turn, add **set total to n**.', es: 'Después del giro, añade **fijar total a n**.' }
    success: { en: You are the crane driver now., es: Ahora la grúa la manejas tú. }
    solution:
      blocks: |
        setup:
          set total = 0
        loop:
          set n = encoderPosition(knob)
          stepperMove(motor, (n - total) * 64)
          set total = n
          wait(20)
    wrong:
      - blocks: |
          setup:
            set total = 0
          loop:
            set n = encoderPosition(knob)
            stepperMove(motor, (n - total) * 64)
            change total by 1
            wait(20)
    right:
      - blocks: |
          setup:
            set total = 0
          loop:
            set n = encoderPosition(knob)
            stepperMove(motor, (n - total) * 64)
            change total by n - total
            wait(20)
    accept: { The task sets no pace: [delete wait, wait 20 to 40] }

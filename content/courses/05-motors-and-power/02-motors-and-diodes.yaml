id: 3e733e7f-a7aa-436c-9ed9-71adfac0ba95
title: { en: Motors and diodes, es: Motores y diodos }
outcome:
  en: Now you can choose which way a motor spins, and block backward current with a diode.
  es: Ya sabes elegir hacia dónde gira un motor y frenar la corriente al revés con un diodo.
teaches: [part-reversed, led-reversed/againstBattery]
steps:
  - id: backwards-motor
    type: quiz
    title: { en: Wired backwards, es: Conectado al revés }
    body:
      en: A backwards LED stays dark. This motor is wired backwards. What will it do?
      es: Un LED al revés no se enciende. Este motor está conectado al revés. ¿Qué hará?
    figure:
      circuit:
        from: motor-on-battery
        remove: ['battery:positive motor:1', 'battery:negative motor:2']
        wires: ['battery:positive motor:2', 'battery:negative motor:1']
      caption: { en: rpm means turns a minute., es: rpm significa vueltas por minuto. }
    isPrediction: true
    options:
      - text: { en: Stand still, es: Quedarse quieto }
        explanation:
          en: A motor lets current through both ways.
          es: Un motor deja pasar la corriente en los dos sentidos.
      - text: { en: Spin the other way, es: Girar al otro lado }
        isCorrect: true
        expect: [{ of: dcMotor, stays: -6000, fromMs: 200, toMs: 1000 }]
        explanation:
          en: Current turns a coil in the **DC motor** into a magnet. Swap the current, and the magnet pushes the other way.
          es: La corriente convierte en imán una bobina del **motor de CC**. Si la inviertes, el imán empuja al otro lado.

  - id: blow-forwards
    type: build
    title: { en: Blow this way, es: Que sople hacia ti }
    body:
      en: This fan blows away from you. Rewire it to spin **forwards**, with **+** on the motor’s leg **1**.
      es: Este ventilador sopla hacia atrás. Conéctalo para que gire **hacia delante**, con el **+** en la pata **1** del motor.
    starter:
      from: motor-on-battery
      remove: ['battery:positive motor:1', 'battery:negative motor:2']
      wires: ['battery:positive motor:2', 'battery:negative motor:1']
    goal:
      - type: behavior
        title: { en: The motor spins forwards, es: El motor gira hacia delante }
        expect: [{ of: dcMotor, stays: [1000, 9000], fromMs: 200, toMs: 1000 }]
    hints:
      - en: The two wires must change places. Delete both first.
        es: Los dos cables deben cambiar de sitio. Primero elimina los dos.
      - en: Wire the battery’s **+** to leg **1**, and its **−** to leg **2**.
        es: Une el **+** de la pila con la pata **1**, y el **−** con la **2**.
    success: { en: 'Ahh, a cool breeze.', es: 'Ah, qué brisa tan fresca.' }
    solution:
      remove: ['battery:positive motor:2', 'battery:negative motor:1']
      wires: ['battery:positive motor:1', 'battery:negative motor:2']
    wrong:
      - { remove: ['battery:negative motor:2'], wires: ['battery:negative motor:1'] }

  - id: diode
    type: info
    title: { en: A one-way street, es: Una calle de un solo sentido }
    body:
      en: |
        A backwards battery only reverses a motor, but it can destroy a chip.

        A **diode** guards against that. Current goes in at its plain end and out at the **stripe**, never the other way.
      es: |
        Una pila al revés solo invierte un motor, pero puede destruir un chip.

        Un **diodo** lo evita. La corriente entra por su lado liso y sale por la **franja**, nunca al revés.
    figure:
      diagram: diode-direction
      labels: { passes: { en: Current passes, es: La corriente pasa }, blocked: { en: Blocked, es: No pasa } }

  - id: diode-maze
    type: quiz
    title: { en: Diode maze, es: Laberinto de diodos }
    body:
      en: Current flows from + to −. Only one of these motors spins. Tap it!
      es: La corriente va del + al −. Solo uno de estos motores gira. ¡Tócalo!
    figure: { diagram: diode-paths }
    options:
      - point: [246, 36]
        text: { en: The top motor, es: El motor de arriba }
        explanation:
          en: The first diode lets it through, but the second has its stripe towards +.
          es: El primer diodo la deja pasar, pero el segundo tiene la franja hacia el +.
      - point: [246, 96]
        text: { en: The middle motor, es: El motor del medio }
        explanation:
          en: The first diode has its stripe towards +, so nothing gets in.
          es: El primer diodo tiene la franja hacia el +, así que no entra nada.
      - point: [246, 156]
        text: { en: The bottom motor, es: El motor de abajo }
        isCorrect: true
        explanation:
          en: Both stripes face the − side. One backwards diode is enough to block a path.
          es: Las dos franjas miran al lado −. Basta un diodo al revés para cortar un camino.

  - id: backwards-diode
    type: build
    title: { en: The stubborn fan, es: El ventilador terco }
    body:
      en: The battery is the right way round, yet the fan stands still. **Move two wires** to get it spinning, through the diode.
      es: La pila está bien puesta, pero el ventilador no se mueve. **Mueve dos cables** para que gire, pasando por el diodo.
    starter:
      from: motor-on-battery
      remove: ['battery:positive motor:1']
      parts: { diode: { type: diode, rotation: 180, at: [150, -50] } }
      wires: ['battery:positive diode:cathode', 'diode:anode motor:1']
    goal:
      - type: behavior
        title:
          en: The motor spins forwards, through the diode
          es: El motor gira hacia delante, a través del diodo
        expect: [{ of: dcMotor, stays: [5100, 5500], fromMs: 200, toMs: 1000 }]
    hints:
      - en: Current must come **out** at the stripe. Rotating the diode does not help, because its wires turn with it.
        es: La corriente debe **salir** por la franja. Girar el diodo no sirve, porque sus cables giran con él.
      - en: Delete the diode’s two wires. Wire **+** to its plain end, and its stripe to the motor’s leg **1**.
        es: Elimina los dos cables del diodo. Une el **+** con su lado liso, y su franja con la pata **1** del motor.
    success: { en: It spins! The diode keeps 0.7 V as its toll., es: '¡Gira! El diodo se queda 0,7 V de peaje.' }
    solution:
      remove: ['battery:positive diode:cathode', 'diode:anode motor:1']
      parts: { diode: { rotation: 0 } }
      wires: ['battery:positive diode:anode', 'diode:cathode motor:1']
    wrong:
      - { remove: [diode], wires: ['battery:positive motor:1'] }
    right:
      - from: motor-on-battery
        remove: ['battery:negative motor:2']
        parts: { diode: { type: diode, at: [150, -50] } }
        wires: ['motor:2 diode:anode', 'diode:cathode battery:negative']

  - id: guard-test
    type: quiz
    title: { en: Test the guard, es: Prueba al guardián }
    body:
      en: Now someone connects the battery backwards. What does the motor do this time?
      es: Ahora alguien conecta la pila al revés. ¿Qué hace el motor esta vez?
    figure:
      circuit:
        remove: ['battery:positive diode:anode', 'battery:negative motor:2']
        wires: ['battery:negative diode:anode', 'battery:positive motor:2']
    isPrediction: true
    options:
      - text: { en: It stands still, es: Se queda quieto }
        isCorrect: true
        expect: [{ of: dcMotor, stays: off, toMs: 1000 }]
        explanation:
          en: The diode blocks the current. That is why many toys survive a backwards battery.
          es: El diodo corta la corriente. Por eso muchos juguetes sobreviven a una pila al revés.
      - text: { en: It spins the other way, es: Gira al otro lado }
        explanation:
          en: It did before. But now the current would have to go in at the stripe.
          es: Antes sí. Pero ahora la corriente tendría que entrar por la franja.

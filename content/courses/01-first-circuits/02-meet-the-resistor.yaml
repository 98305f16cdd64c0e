id: 7d891721-9261-41c0-a87f-7726176916d6
title: { en: Meet the resistor, es: Conoce la resistencia }
outcome:
  en: Now you can pick a resistor that keeps an LED safe.
  es: Ya sabes elegir una resistencia que proteja un LED.
teaches: [led-undervoltage, led-no-resistor, led-overcurrent, pin-overcurrent]
steps:
  - id: limits-current
    type: info
    title: { en: A resistor limits current, es: La resistencia limita la corriente }
    body:
      en: |
        Too much current burns out an LED. A **resistor** on the same path holds the current back, so the LED glows safely.

        Every LED needs one. Unlike an LED, a resistor works either way round.
      es: |
        Demasiada corriente quema un LED. Una **resistencia** en el mismo camino frena la corriente, y el LED brilla sin peligro.

        Cada LED necesita una. A diferencia del LED, la resistencia funciona en los dos sentidos.
    figure:
      caption: { en: The resistor is the part with stripes., es: La resistencia es la pieza con rayas. }
      circuit: { from: led-on-5v }

  - id: add-a-resistor
    type: build
    title: { en: Protect the LED, es: Protege el LED }
    body:
      en: Tap **Parts** and add a **Resistor**. Wire one leg to **5V** and the other to the LED’s long leg.
      es: Toca **Piezas** y añade una **Resistencia**. Une una pata a **5V** y la otra a la pata larga del LED.
    allowedParts: [resistor, led, uno]
    starter: { from: led-on-5v, remove: [r1] }
    goal:
      - type: part
        title: { en: There is a resistor, es: Hay una resistencia }
        part: resistor
      - type: behavior
        title: { en: The LED shines brightly, es: El LED brilla con fuerza }
        expect:
          - { of: led, measure: currentMa, stays: [5, 20], fromMs: 200, toMs: 1000 }
      - type: safety
        title: { en: The LED is safe, es: El LED está protegido }
    hints:
      - en: Drag the new resistor to an empty spot under the board.
        es: Arrastra la resistencia nueva a un sitio libre bajo la placa.
      - en: 'You need two wires: 5V to one end of the resistor, and its other end to the LED’s bent leg.'
        es: 'Necesitas dos cables: de 5V a un extremo de la resistencia, y del otro extremo a la pata doblada del LED.'
      - en: A big resistor lets little current through. Tap yours and choose 220 Ω.
        es: Una resistencia grande deja pasar poca corriente. Toca la tuya y elige 220 Ω.
    success: { en: Bright and safe!, es: ¡Brilla sin peligro! }
    solution:
      parts: { r1: { type: resistor, resistanceOhms: 220, at: [210, 260] } }
      wires: ['uno:5V r1:1', 'r1:2 led:anode']
    right:
      - { parts: { r1: { resistanceOhms: 470 } } }
    wrong:
      - { remove: ['uno:5V r1:1'], wires: ['uno:5V led:anode'] }
      - { parts: { r1: { resistanceOhms: 10000 } } }

  - id: predict-more-ohms
    type: quiz
    title: { en: More ohms, es: Más ohmios }
    body:
      en: Resistance is measured in ohms (Ω). You swap 220 Ω for 1000 Ω. What does the LED do?
      es: La resistencia se mide en ohmios (Ω). Cambias 220 Ω por 1000 Ω. ¿Qué hace el LED?
    figure: { diagram: resistor-swap }
    options:
      - text: { en: It gets dimmer, es: Brilla menos }
        isCorrect: true
        explanation:
          en: More ohms hold back more current. Try it in the next step!
          es: Más ohmios frenan más la corriente. ¡Pruébalo en el siguiente paso!
      - text: { en: It gets brighter, es: Brilla más }
        explanation:
          en: A brighter LED needs more current, but a bigger resistor lets **less** through.
          es: Para brillar más necesita más corriente, pero una resistencia mayor deja pasar **menos**.
      - text: { en: It stays the same, es: Sigue igual }
        explanation:
          en: The board pushes just as hard, but the resistor decides how much current gets through.
          es: La placa empuja igual, pero la resistencia decide cuánta corriente pasa.

  - id: dim-the-led
    type: build
    title: { en: Turn it down, es: Baja el brillo }
    body:
      en: Tap the resistor and choose **1 kΩ**, which means 1000 Ω. Press **Run** and look at the LED.
      es: Toca la resistencia y elige **1 kΩ**, es decir, 1000 Ω. Pulsa **Ejecutar** y mira el LED.
    starter: { from: led-on-5v }
    goal:
      - type: behavior
        title: { en: The LED glows dimly through 1 kΩ, es: El LED brilla poco con 1 kΩ }
        expect:
          - { of: led, measure: currentMa, stays: 3, fromMs: 200, toMs: 1000 }
    hints:
      - en: If the circuit is running, press **Stop** first.
        es: Si el circuito está en marcha, pulsa antes **Detener**.
      - en: Tap the striped body, not a leg. The values are under **Resistance**.
        es: Toca el cuerpo con rayas, no una pata. Los valores están en **Resistencia**.
    success: { en: 'More ohms, less light.', es: 'Más ohmios, menos luz.' }
    solution: { parts: { r1: { resistanceOhms: 1000 } } }
    wrong:
      - { parts: { r1: { resistanceOhms: 100 } } }

  - id: how-much-current
    type: info
    title: { en: How much is too much?, es: ¿Cuánto es demasiado? }
    body:
      en: |
        Current is measured in **milliamps** (mA). An LED is safe up to **20 mA**.

        The board has limits too: more than 40 mA can damage a numbered pin. A **220 Ω** resistor keeps both safe.
      es: |
        La corriente se mide en **miliamperios** (mA). Un LED aguanta hasta **20 mA**.

        La placa también tiene límites: más de 40 mA pueden dañar un pin con número. Una resistencia de **220 Ω** protege a los dos.
    figure:
      diagram: resistor-values
      labels:
        tooMuch: { en: Too much, es: Demasiado }
        safe: { en: Just right, es: Perfecto }
        dim: { en: Dim, es: Tenue }

  - id: rescue-the-led
    type: build
    title: { en: Rescue the LED, es: Rescata el LED }
    body:
      en: This LED gets far too much current. Change the resistor so that it gets **8 to 20 mA**.
      es: Este LED recibe demasiada corriente. Cambia la resistencia para que reciba **de 8 a 20 mA**.
    starter: { from: led-on-5v, parts: { r1: { resistanceOhms: 47 }, led: { color: blue } } }
    goal:
      - type: behavior
        title: { en: The LED gets 8 to 20 mA, es: El LED recibe de 8 a 20 mA }
        expect:
          - { of: led, measure: currentMa, stays: [8, 20], fromMs: 200, toMs: 1000 }
      - type: safety
        title: { en: The LED is safe, es: El LED está protegido }
    hints:
      - en: Tap the resistor. Its panel tells you how much current the LED gets.
        es: Toca la resistencia. Su panel te dice cuánta corriente recibe el LED.
      - en: 100 Ω is too little and 1 kΩ is too much. Try 220 Ω or 330 Ω.
        es: 100 Ω es poco y 1 kΩ es demasiado. Prueba con 220 Ω o 330 Ω.
    success: { en: You saved the LED!, es: ¡Salvaste el LED! }
    solution: { parts: { r1: { resistanceOhms: 220 } } }
    wrong:
      - { parts: { r1: { resistanceOhms: 100 } } }
      - { parts: { r1: { resistanceOhms: 1000 } } }

  - id: which-side
    type: quiz
    title: { en: Before or after?, es: ¿Antes o después? }
    body:
      en: Here the resistor comes after the LED, on the way back to GND. Is the LED safe?
      es: Aquí la resistencia va después del LED, de vuelta a GND. ¿Está protegido el LED?
    figure:
      circuit:
        from: led-on-5v
        remove: [uno:5V r1:1, r1:2 led:anode, led:cathode uno:GND3]
        parts: { r1: { at: [210, 230] } }
        wires: [uno:5V led:anode, led:cathode r1:2, r1:1 uno:GND3]
    isPrediction: true
    options:
      - text: { en: 'No, the current hits the LED first', es: 'No, la corriente llega antes al LED' }
        explanation:
          en: 'Think of a bike chain: brake it anywhere and all of it slows down. Current does the same.'
          es: 'Piensa en la cadena de una bici: si la frenas en un punto, se frena entera. Con la corriente pasa igual.'
      - text: { en: 'Yes, either side works', es: 'Sí, sirve en cualquier lado' }
        isCorrect: true
        expect: [{ of: led, measure: currentMa, stays: [5, 20], fromMs: 100, toMs: 1000 }]
        explanation:
          en: The current is the same all along one path, so the resistor can sit anywhere on it.
          es: La corriente es la misma en todo el camino, así que la resistencia puede ir en cualquier punto.
      - text: { en: 'Yes, but it cannot light', es: 'Sí, pero no se enciende' }
        explanation:
          en: The path is closed and the long leg faces 5V, so it lights as before.
          es: El camino está cerrado y la pata larga mira a 5V, así que se enciende igual.

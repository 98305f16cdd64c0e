id: ba40a750-ddcf-4ed2-88da-1d7720ff248b
title: { en: A tank for electricity, es: Un depósito de electricidad }
outcome:
  en: Now you can store charge in a capacitor and use it as a timer.
  es: Ya sabes guardar carga en un condensador y usarlo como temporizador.
teaches: [part-reversed/capacitor, open-circuit/capacitor]
steps:
  - id: afterglow
    type: quiz
    title: { en: Afterglow, es: La luz que se queda }
    body:
      en: There is a new part beside this LED, and no program. You press, then let go. What happens?
      es: Hay una pieza nueva junto al LED, y ningún programa. Presionas y sueltas. ¿Qué pasa?
    figure:
      circuit: { from: afterglow, parts: { capacitor: { capacitanceMicrofarads: 2200 } } }
      caption: { en: 'Hold the button, then let go.', es: Mantén el pulsador y suéltalo. }
    isPrediction: true
    inputs:
      - { atMs: 300, part: pushButton, value: 1 }
      - { atMs: 1000, part: pushButton, value: 0 }
    options:
      - text: { en: The LED goes off at once, es: El LED se apaga de golpe }
        explanation:
          en: Without the little blue can it would. Try it and watch closely.
          es: Sin la latita azul, sí. Pruébalo y fíjate bien.
      - text: { en: The LED fades slowly, es: El LED se apaga poco a poco }
        isCorrect: true
        expect: [{ of: led, ramps: down, fromMs: 1000, toMs: 2500 }]
        explanation:
          en: The button cuts the power, yet the LED glows on. The **capacitor** saved some for later!
          es: El pulsador corta la energía, pero el LED sigue brillando. ¡El **condensador** guardó un poco!

  - id: tank
    type: info
    title: { en: 'Fill it, drain it', es: Se llena y se vacía }
    body:
      en: |
        A **capacitor** is like a water tank. It fills while the power is on, and drains when the power stops.

        Its size is in **microfarads**, or µF. Robots use big ones to keep the power steady when a motor starts.
      es: |
        Un **condensador** es como un depósito de agua. Se llena mientras hay energía y se vacía cuando se corta.

        Su tamaño se mide en **microfaradios**, o µF. Los robots los usan para que la energía no falle al arrancar un motor.
    figure:
      diagram: capacitor-tank
      labels:
        filling: { en: 'Pressed: it fills', es: 'Presionas: se llena' }
        draining: { en: 'Let go: it drains', es: 'Sueltas: se vacía' }

  - id: longer-glow
    type: build
    title: { en: A longer glow, es: Que dure más }
    body:
      en: This glow is over in a blink. Make the LED glow for **at least 1 second** after you let go.
      es: Este brillo dura un suspiro. Haz que el LED brille **al menos 1 segundo** después de soltar.
    starter: { from: afterglow, parts: { capacitor: { capacitanceMicrofarads: 100 } } }
    goal:
      - type: behavior
        title: { en: It glows for 1 s after a press, es: Brilla 1 s después de soltar }
        inputs:
          - { atMs: 300, part: pushButton, value: 1 }
          - { atMs: 1000, part: pushButton, value: 0 }
        expect:
          - { of: led, stays: on, fromMs: 1000, toMs: 2000 }
          - { of: led, stays: off, toMs: 250 }
    hints:
      - { en: A bigger tank takes longer to drain., es: Un depósito más grande tarda más en vaciarse. }
      - { en: Tap the capacitor and choose **1000 µF**., es: Toca el condensador y elige **1000 µF**. }
    success: { en: 'A bigger tank, a longer glow.', es: 'Más depósito, más rato de luz.' }
    solution: { parts: { capacitor: { capacitanceMicrofarads: 1000 } } }
    wrong:
      - { wires: ['r1:1 capacitor:positive'] }
    right:
      - { parts: { capacitor: { capacitanceMicrofarads: 10000 } } }
    accept: { The task sets no longest glow: [capacitor times 10] }

  - id: minus-leg
    type: quiz
    title: { en: Mind the stripe, es: Ojo con la franja }
    body:
      en: A real capacitor like this can burst if it is backwards! Tap the leg that must go to GND.
      es: ¡Un condensador así puede reventar si está al revés! Toca la pata que debe ir a GND.
    figure: { diagram: capacitor-legs }
    options:
      - point: [130, 176]
        text: { en: The long leg, es: La pata larga }
        explanation:
          en: As on an LED, the long leg is +. Look for the minus signs.
          es: Como en un LED, la pata larga es el +. Busca los signos menos.
      - point: [190, 152]
        text: { en: 'The short leg, under the stripe', es: 'La pata corta, bajo la franja' }
        isCorrect: true
        explanation:
          en: The stripe with minus signs marks the − leg. It goes towards GND.
          es: La franja con signos menos marca la pata −. Va hacia GND.

  - id: about-to-pop
    type: build
    title: { en: About to pop, es: A punto de reventar }
    body:
      en: Pin 2 fills this capacitor through a resistor. It seems to work, but a real one could burst. Move two wires to fix it!
      es: El pin 2 llena este condensador por una resistencia. Parece funcionar, pero uno real podría reventar. ¡Mueve dos cables para arreglarlo!
    starter:
      from: capacitor-timer
      remove: ['r1:2 capacitor:positive', 'capacitor:negative uno:GND3']
      wires: ['r1:2 capacitor:negative', 'capacitor:positive uno:GND3']
    goal:
      - type: safety
        title: { en: The capacitor is safe, es: El condensador está a salvo }
      - type: behavior
        title: { en: The reading on A5 rises slowly, es: La lectura de A5 sube despacio }
        expect: [{ lastNumber: [500, 750], toMs: 1200 }]
    hints:
      - en: Which leg is under the stripe, and where does its wire go?
        es: ¿Qué pata está bajo la franja, y adónde va su cable?
      - en: Delete the capacitor’s two wires. Wire **+** to the resistor’s right leg, and **−** to **GND**.
        es: Elimina los dos cables del condensador. Une el **+** con la pata derecha de la resistencia, y el **−** con **GND**.
    success: { en: Phew! Now the tank fills safely., es: ¡Uf! Ahora se llena sin peligro. }
    solution:
      remove: ['r1:2 capacitor:negative', 'capacitor:positive uno:GND3']
      wires: ['r1:2 capacitor:positive', 'capacitor:negative uno:GND3']
    wrong:
      - { remove: [capacitor] }

  - id: flash-ready
    type: blocks
    title: { en: Flash ready!, es: ¡Flash listo! }
    body:
      en: A camera flash must charge first. Light the LED on pin 9 only once **A5 reads more than 900**.
      es: El flash de una cámara tiene que cargarse. Enciende el LED del pin 9 solo cuando **A5 pase de 900**.
    starter:
      parts:
        led: { type: led, color: green, at: [110, -110] }
        r2: { type: resistor, resistanceOhms: 220, at: [120, -40] }
      wires: ['uno:9 r2:2', 'r2:1 led:anode', 'led:cathode uno:GND1']
      blocks: |
        setup:
          digitalWrite(2, HIGH)
        loop:
          digitalWrite(9, HIGH)
          wait(50)
    goal:
      - type: behavior
        title: { en: The LED waits until it is charged, es: El LED espera a que esté cargado }
        expect:
          - { of: led, stays: off, toMs: 2000 }
          - { of: led, stays: on, fromMs: 2700, toMs: 4000 }
      - type: code
        title: { en: The program uses analogRead, es: El programa usa analogRead }
        uses: [analogRead]
    hints:
      - { en: Put **digitalWrite 9 HIGH** inside an **if**., es: Mete **digitalWrite 9 HIGH** dentro de un **si**. }
      - { en: The condition is **analogRead A5 > 900**., es: La condición es **analogRead A5 > 900**. }
    success: { en: Two seconds to charge. Say cheese!, es: Dos segundos de carga. ¡Sonríe! }
    solution:
      blocks: |
        setup:
          digitalWrite(2, HIGH)
        loop:
          if analogRead(A5) > 900:
            digitalWrite(9, HIGH)
          wait(50)
    wrong:
      - blocks: |
          setup:
            digitalWrite(2, HIGH)
          loop:
            if analogRead(A5) < 900:
              digitalWrite(9, HIGH)
            wait(50)
    right:
      - blocks: |
          setup:
            digitalWrite(2, HIGH)
            waitUntil(analogRead(A5) > 900)
            digitalWrite(9, HIGH)

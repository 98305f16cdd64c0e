id: 55c8cab7-6a86-4b46-aa1c-11f2ae2fc4d4
title: { en: Taking turns, es: Por turnos }
outcome:
  en: Now you can control two LEDs, and hunt a bug one block at a time.
  es: Ya sabes controlar dos LED y buscar un error bloque a bloque.
teaches: [pin-not-connected]
steps:
  - id: one-pin-each
    type: info
    title: { en: One pin for each LED, es: Un pin para cada LED }
    body:
      en: Give each LED its own pin and its own resistor, and your program can switch them separately. They can share GND.
      es: Dale a cada LED su propio pin y su propia resistencia, y tu programa podrá controlarlos por separado. Pueden compartir GND.
    figure:
      caption:
        en: On screen, small circuits are easier to read with no breadboard.
        es: En la pantalla, los circuitos pequeños se ven mejor sin protoboard.
      circuit:
        from: two-leds
        blocks: &one-pin-each |
          loop:
            digitalWrite(13, HIGH)
            digitalWrite(8, LOW)
            wait(500)
            digitalWrite(13, LOW)
            digitalWrite(8, HIGH)
            wait(500)

  - id: wire-the-second-led
    type: build
    title: { en: Wire the blue LED, es: Conecta el LED azul }
    body:
      en: Wire **pin 8** to the free leg of the blue LED’s resistor. Then wire the LED’s short leg to **GND**.
      es: Une el **pin 8** a la pata libre de la resistencia del LED azul. Luego une la pata corta del LED a **GND**.
    starter:
      from: two-leds
      remove: ['uno:8 r2:1', 'blue:cathode uno:GND1']
      blocks: |
        setup:
          digitalWrite(13, HIGH)
          digitalWrite(8, HIGH)
    goal:
      - type: connection
        title:
          en: Pin 8 reaches the blue LED through its resistor
          es: El pin 8 llega al LED azul por su resistencia
        from: led.blue:anode
        to: uno:8
        through: resistor
      - type: behavior
        title: { en: Both LEDs light up, es: Los dos LED se encienden }
        expect:
          - { of: led.red, stays: on, fromMs: 200, toMs: 1000 }
          - { of: led.blue, stays: on, fromMs: 200, toMs: 1000 }
    hints:
      - en: 'Copy the red LED’s path: pin, resistor, long leg, short leg, GND.'
        es: 'Copia el camino del LED rojo: pin, resistencia, pata larga, pata corta, GND.'
      - en: A pin can take several wires, so use the GND beside pin 13 again.
        es: 'Un pin admite varios cables: usa otra vez el GND que está junto al pin 13.'
    success: { en: 'Two LEDs, two paths.', es: 'Dos LED, dos caminos.' }
    solution: { wires: ['uno:8 r2:1', 'blue:cathode uno:GND1'] }
    wrong:
      - { remove: ['uno:8 r2:1'], wires: ['uno:8 blue:anode'] }

  - id: predict-the-order
    type: quiz
    title: { en: Read it like the board, es: Léelo como la placa }
    body:
      en: Blocks run from top to bottom. Which LEDs are on at the end?
      es: Los bloques se ejecutan de arriba abajo. ¿Qué LED quedan encendidos al final?
    figure:
      circuit:
        blocks: |
          setup:
            digitalWrite(13, HIGH)
            wait(1000)
            digitalWrite(8, HIGH)
      showsProgram: true
    isPrediction: true
    options:
      - text: { en: Only the one on pin 8, es: Solo el del pin 8 }
        explanation:
          en: Switching pin 8 does nothing to pin 13, and no block sets 13 to LOW.
          es: Cambiar el pin 8 no afecta al 13, y ningún bloque pone el 13 en LOW.
      - text: { en: Neither, es: Ninguno }
        explanation:
          en: Pins do not switch off when the blocks run out.
          es: Los pines no se apagan cuando se acaban los bloques.
      - text: { en: Both, es: Los dos }
        isCorrect: true
        expect:
          - { of: led@13, stays: on, fromMs: 1100, toMs: 3000 }
          - { of: led@8, stays: on, fromMs: 1100, toMs: 3000 }
        explanation:
          en: A pin stays HIGH until a block sets it to LOW.
          es: Un pin sigue en HIGH hasta que un bloque lo pone en LOW.

  - id: take-turns
    type: blocks
    title: { en: Police lights, es: Luces de policía }
    body:
      en: Red already blinks. Add two blocks so that blue (pin 8) is **off** while red is on, and **on** while red is off.
      es: El rojo ya parpadea. Añade dos bloques para que el azul (pin 8) se **apague** cuando el rojo se enciende, y al revés.
    starter:
      from: two-leds
      blocks: |
        loop:
          digitalWrite(13, HIGH)
          wait(500)
          digitalWrite(13, LOW)
          wait(500)
    goal:
      - type: behavior
        title: { en: Both LEDs blink once a second, es: Los dos LED parpadean una vez por segundo }
        expect:
          - { of: led.red, blinksEveryMs: 1000, toMs: 4000 }
          - { of: led.blue, blinksEveryMs: 1000, toMs: 4000 }
      - type: behavior
        title: { en: They take turns, es: Se turnan }
        expect:
          - { of: led.red, stays: on, fromMs: 1100, toMs: 1400 }
          - { of: led.blue, stays: off, fromMs: 1100, toMs: 1400 }
          - { of: led.red, stays: off, fromMs: 1600, toMs: 1900 }
          - { of: led.blue, stays: on, fromMs: 1600, toMs: 1900 }
    hints:
      - en: Tap a block, then **Add below**, to put a new one right after it.
        es: Toca un bloque y luego **Añadir otro** para poner uno nuevo justo debajo.
      - en: Put **digitalWrite 8 LOW** under 13 HIGH, and **digitalWrite 8 HIGH** under 13 LOW.
        es: Pon **digitalWrite 8 LOW** bajo 13 HIGH, y **digitalWrite 8 HIGH** bajo 13 LOW.
    success: { en: 'Red, blue, red, blue!', es: '¡Rojo, azul, rojo, azul!' }
    solution:
      blocks: *one-pin-each
    wrong:
      - blocks: |
          loop:
            digitalWrite(13, HIGH)
            digitalWrite(8, HIGH)
            wait(500)
            digitalWrite(13, LOW)
            digitalWrite(8, LOW)
            wait(500)

  - id: step-through
    type: info
    title: { en: One block at a time, es: Bloque a bloque }
    body:
      en: |
        A mistake in a program is called a **bug**. The board does what you wrote, even if you meant something else.

        To find a bug, press **Step**. Each tap runs one block. Say what should happen, then see if it does.
      es: |
        A un error en un programa se le llama **bug**. La placa hace lo que escribiste, aunque quisieras otra cosa.

        Para encontrarlo, pulsa **Paso**. Cada toque ejecuta un bloque. Di qué debería pasar y mira si pasa.
    figure:
      diagram: debug-cycle
      labels:
        predict: { en: Predict, es: Predice }
        step: { en: Step, es: Paso }
        compare: { en: Compare, es: Compara }
        next: { en: Next block, es: Siguiente bloque }

  - id: find-the-bug
    type: blocks
    title: { en: Find the bug, es: Encuentra el error }
    body:
      en: Red and blue should each flash for 300 ms in turn, but blue never goes off. Use **Step**, and fix one block.
      es: El rojo y el azul deberían turnarse cada 300 ms, pero el azul nunca se apaga. Usa **Paso** y arregla un bloque.
    starter:
      blocks: |
        loop:
          digitalWrite(13, HIGH)
          wait(300)
          digitalWrite(13, LOW)
          digitalWrite(8, HIGH)
          wait(300)
          digitalWrite(9, LOW)
    goal:
      - type: behavior
        title: { en: Each LED flashes for 300 ms in turn, es: Los LED se turnan cada 300 ms }
        expect:
          - { of: led.red, blinksEveryMs: 600, onMs: 300, toMs: 3000 }
          - { of: led.blue, blinksEveryMs: 600, onMs: 300, toMs: 3000 }
          - { of: led.blue, stays: off, fromMs: 650, toMs: 850 }
    hints:
      - en: Which block should turn blue off? Compare its pin with the wire.
        es: ¿Qué bloque debería apagar el azul? Compara su pin con el cable.
      - en: The last block switches pin 9, where nothing is wired. Change it to 8.
        es: El último bloque cambia el pin 9, que no tiene nada conectado. Cámbialo a 8.
    success:
      en: Bug found! The program and the wires must agree.
      es: ¡Lo encontraste! El programa y los cables deben coincidir.
    solution:
      blocks: |
        loop:
          digitalWrite(13, HIGH)
          wait(300)
          digitalWrite(13, LOW)
          digitalWrite(8, HIGH)
          wait(300)
          digitalWrite(8, LOW)
    wrong:
      - blocks: |
          loop:
            digitalWrite(13, HIGH)
            wait(300)
            digitalWrite(13, LOW)
            digitalWrite(9, HIGH)
            wait(300)
            digitalWrite(9, LOW)

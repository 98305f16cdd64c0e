id: ff6a5656-0a16-4ac1-8db8-9c5647b50517
title: { en: Make it blink, es: Haz que parpadee }
outcome:
  en: Now you can switch an LED on and off with a program.
  es: Ya sabes encender y apagar un LED con un programa.
teaches: [loop-timeout, wait-missing]
steps:
  - id: pins-are-switches
    type: info
    title: { en: A pin is a switch, es: Un pin es un interruptor }
    body:
      en: |
        The 5V pin is always on: it pushes current with 5 **volts**. The numbered pins are switched by your **program**, a list of orders made of blocks.

        **HIGH** gives 5 volts, so the LED lights. **LOW** gives 0 volts, so it goes dark.
      es: |
        El pin 5V siempre está encendido: empuja la corriente con 5 **voltios**. Los pines con número los controla tu **programa**, una lista de órdenes hecha con bloques.

        **HIGH** da 5 voltios y el LED se enciende. **LOW** da 0 voltios y se apaga.
    figure:
      caption: { en: 'Pin 13 goes HIGH, then LOW, again and again.', es: El pin 13 pasa de HIGH a LOW una y otra vez. }
      circuit:
        from: led-on-pin-13
        blocks: &pins-are-switches |
          loop:
            digitalWrite(13, HIGH)
            wait(500)
            digitalWrite(13, LOW)
            wait(500)

  - id: wire-pin-13
    type: build
    title: { en: Wire pin 13, es: Conecta el pin 13 }
    body:
      en: One wire is missing. Tap **pin 13** on the Uno, then a free hole under the resistor’s right leg.
      es: Falta un cable. Toca el **pin 13** de la placa y luego un agujero libre bajo la pata derecha de la resistencia.
    starter: { from: led-on-pin-13, remove: ['uno:13 board:j13'] }
    goal:
      - type: connection
        title:
          en: Pin 13 reaches the long leg through the resistor
          es: El pin 13 llega a la pata larga por la resistencia
        from: led:anode
        to: uno:13
      - type: connection
        title: { en: The short leg goes to GND, es: La pata corta va a GND }
        from: led:cathode
        to: uno:GND
      - type: safety
        title: { en: The LED is safe, es: El LED está protegido }
    hints:
      - en: Pin 13 is on the top edge of the Uno, next to GND.
        es: El pin 13 está en el borde de arriba, junto a GND.
      - { en: Use hole j13 of the breadboard., es: Usa el agujero j13 de la protoboard. }
    success: { en: Pin 13 is in charge of the LED!, es: ¡El pin 13 ya controla el LED! }
    solution: { wires: ['uno:13 board:j13'] }
    wrong:
      - { remove: ['uno:13 board:j13'], wires: ['uno:13 board:j9'] }

  - id: switch-on
    type: blocks
    title: { en: Switch it on, es: Enciéndelo }
    body:
      en: Blocks inside **setup** run once. Add **setup**, and inside it a **digitalWrite** block that sets pin 13 to HIGH.
      es: Los bloques de **setup** se ejecutan una vez. Añade **setup** y, dentro, un **digitalWrite** que ponga el pin 13 en HIGH.
    goal:
      - type: behavior
        title: { en: A block in setup lights the LED, es: Un bloque de setup enciende el LED }
        expect:
          - { of: led, becomes: on, toMs: 2000 }
    hints:
      - en: Tap **setup**, then **Add block** inside it.
        es: Toca **setup** y luego **Añadir bloque** en su interior.
      - en: '**digitalWrite** is in the blue **Pins** group. Tap a value in the block to change it.'
        es: '**digitalWrite** está en el grupo azul **Pines**. Toca un valor del bloque para cambiarlo.'
    success: { en: Your program lit the LED!, es: ¡Tu programa encendió el LED! }
    solution:
      blocks: |
        setup:
          digitalWrite(13, HIGH)
    wrong:
      - blocks: |
          setup:
            digitalWrite(12, HIGH)

  - id: why-wait
    type: quiz
    title: { en: Too fast to see, es: Demasiado rápido }
    body:
      en: Blocks inside **loop** repeat forever, thousands of times a second. What do you need between HIGH and LOW to see a blink?
      es: Los bloques de **loop** se repiten sin parar, miles de veces por segundo. ¿Qué hace falta entre HIGH y LOW para ver el parpadeo?
    options:
      - text: { en: A bigger resistor, es: Una resistencia más grande }
        explanation:
          en: A bigger resistor makes the LED dimmer, but the pin still switches just as fast.
          es: Con más resistencia el LED brilla menos, pero el pin cambia igual de rápido.
      - text: { en: A wait, es: Una espera }
        isCorrect: true
        explanation:
          en: 'A **wait** holds each state long enough to see, so give every loop one. It counts in milliseconds: 1000 ms is one second.'
          es: 'El bloque **esperar** mantiene cada estado el tiempo suficiente: pon uno en cada loop. Cuenta en milisegundos: 1000 ms son un segundo.'
      - text: { en: A second LED, es: Otro LED }
        explanation:
          en: Two LEDs would both flicker too fast for your eyes.
          es: Los dos LED cambiarían demasiado rápido para tus ojos.

  - id: blink
    type: blocks
    title: { en: Make it blink, es: Haz que parpadee }
    body:
      en: Add a **loop**. In it, turn the LED on and **wait** 500 ms, then turn it off and **wait** 500 ms.
      es: Añade un **loop**. Dentro, enciende el LED y usa **esperar** 500 ms. Luego apágalo y espera otros 500 ms.
    goal:
      - type: behavior
        title: { en: The LED blinks once a second, es: El LED parpadea una vez por segundo }
        expect:
          - { of: led, blinksEveryMs: 1000, onMs: 500, toMs: 4000 }
    hints:
      - { en: You need four blocks inside the loop., es: Necesitas cuatro bloques dentro del loop. }
      - en: '**loop** and **wait** are in **Control**. Without a second wait, the LED turns on again before you see it go off.'
        es: '**loop** y **esperar** están en **Control**. Sin la segunda espera, el LED se enciende de nuevo antes de que lo veas apagado.'
      - { en: 'The order is HIGH, wait, LOW, wait.', es: 'El orden es HIGH, esperar, LOW, esperar.' }
    success: { en: It blinks!, es: ¡Parpadea! }
    solution:
      blocks: *pins-are-switches
    wrong:
      - blocks: |
          loop:
            digitalWrite(13, HIGH)
            wait(500)
            digitalWrite(13, LOW)

id: 7ee93241-a691-4312-9737-7a8d28ccdb0a
title: { en: Both or either, es: Las dos o alguna }
outcome:
  en: Now you can join two conditions with “and” and “or”.
  es: Ya sabes unir dos condiciones con «y» y con «o».
steps:
  - id: and-or
    type: info
    title: { en: Two questions at once, es: Dos preguntas a la vez }
    body:
      en: |
        One block in **Math** joins two conditions into one.

        With **and**, both must be true. With **or**, one is enough.
      es: |
        Un bloque de **Cálculo** une dos condiciones en una sola.

        Con **y**, deben cumplirse las dos. Con **o**, basta con una.
    figure:
      diagram: and-or
      labels:
        and: { en: A and B, es: A y B }
        or: { en: A or B, es: A o B }
      caption: { en: A tick means true., es: La marca de «correcto» significa verdadero. }

  - id: second-button
    type: build
    title: { en: The bus bell, es: Pide la parada }
    body:
      en: On a bus, any button lights the stop sign. Wire the new button between **pin 7** and **GND**.
      es: En un autobús, cualquier pulsador enciende el aviso de parada. Conecta el nuevo entre el **pin 7** y **GND**.
    starter:
      from: button-and-led
      parts: { button2: { type: pushButton, at: [170, 20] } }
      blocks: |
        loop:
          set a = not digitalReadPullup(2)
          set b = not digitalReadPullup(7)
          if a or b:
            digitalWrite(9, HIGH)
          else:
            digitalWrite(9, LOW)
          wait(20)
    goal:
      - type: behavior
        title: { en: Either button lights the LED, es: Cualquier pulsador enciende el LED }
        inputs:
          - { atMs: 0, part: pushButton#1, value: 1 }
          - { atMs: 0, part: pushButton#2, value: 0 }
          - { atMs: 2000, part: pushButton#1, value: 0 }
          - { atMs: 2000, part: pushButton#2, value: 1 }
        expect:
          - { of: led, stays: on, fromMs: 1200, toMs: 2000 }
          - { of: led, stays: on, fromMs: 3200, toMs: 4000 }
      - type: behavior
        title: { en: 'With no press, it is off', es: 'Sin presionar, está apagado' }
        expect:
          - { of: led, stays: off, fromMs: 100, toMs: 1000 }
    hints:
      - en: 'Wire it like the first button: one leg from each side.'
        es: 'Conéctalo como el primero: una pata de cada lado.'
      - en: Its right side goes to pin 7, and its left side to any GND.
        es: Su lado derecho va al pin 7, y el izquierdo a cualquier GND.
    success: { en: 'Next stop, please!', es: '¡Próxima parada, por favor!' }
    solution: { wires: ['uno:7 button2:2b', 'button2:1a button:1a'] }
    wrong:
      - { remove: ['button2:1a button:1a'] }

  - id: or-with-both
    type: quiz
    title: { en: Both at once, es: Los dos a la vez }
    body:
      en: The condition is “a or b”. Two people press their buttons at the same time. What happens?
      es: La condición es «a o b». Dos personas presionan a la vez. ¿Qué pasa?
    options:
      - text: { en: The LED stays off, es: El LED sigue apagado }
        explanation:
          en: “Cake or ice cream” means pick one. In a program, **or** means at least one.
          es: «Pastel o helado» significa elegir uno. En un programa, **o** significa al menos uno.
      - text: { en: The LED lights, es: El LED se enciende }
        isCorrect: true
        explanation:
          en: '**or** is false only when both sides are false.'
          es: '**o** solo es falso cuando los dos lados son falsos.'
      - text: { en: The LED is twice as bright, es: El LED brilla el doble }
        explanation:
          en: A condition is just true or false. There is no “extra true”.
          es: Una condición solo es verdadera o falsa. No existe «más verdadera».

  - id: two-hands
    type: blocks
    title: { en: Two hands to start, es: Con las dos manos }
    body:
      en: Big machines need both hands on the buttons, safely away from the blade. Light the LED only while **both** are pressed.
      es: Las máquinas grandes exigen las dos manos en los pulsadores, lejos de la cuchilla. Enciende el LED solo al presionar **los dos**.
    goal:
      - type: behavior
        title: { en: One button is not enough, es: Un pulsador no basta }
        inputs:
          - { atMs: 0, part: pushButton#1, value: 1 }
          - { atMs: 0, part: pushButton#2, value: 0 }
          - { atMs: 2000, part: pushButton#1, value: 0 }
          - { atMs: 2000, part: pushButton#2, value: 1 }
          - { atMs: 4000, part: pushButton#1, value: 0 }
          - { atMs: 4000, part: pushButton#2, value: 0 }
        expect:
          - { of: led, stays: off, fromMs: 1200, toMs: 2000 }
          - { of: led, stays: off, fromMs: 3200, toMs: 4000 }
          - { of: led, stays: off, fromMs: 5200, toMs: 6000 }
      - type: behavior
        title: { en: Both together light the LED, es: Los dos juntos encienden el LED }
        inputs:
          - { atMs: 0, part: pushButton#1, value: 1 }
          - { atMs: 0, part: pushButton#2, value: 1 }
        expect:
          - { of: led, stays: on, fromMs: 1200, toMs: 2000 }
    hints:
      - { en: You only need to change one word., es: Solo tienes que cambiar una palabra. }
      - { en: 'Tap **or** in the condition, and choose **and**.', es: Toca **o** en la condición y elige **y**. }
    success: { en: Now it takes two fingers!, es: ¡Ahora hacen falta dos dedos! }
    solution:
      blocks: |
        loop:
          set a = not digitalReadPullup(2)
          set b = not digitalReadPullup(7)
          if a and b:
            digitalWrite(9, HIGH)
          else:
            digitalWrite(9, LOW)
          wait(20)
    wrong:
      - blocks: |
          loop:
            digitalWrite(9, not digitalReadPullup(2))
            wait(20)

  - id: between
    type: info
    title: { en: In between, es: Entre dos números }
    body:
      en: |
        How do you ask “is n between 400 and 600?” Split it into two questions, and join them with **and**.

        Turn the knob to find the zone where both are true.
      es: |
        ¿Cómo preguntas «¿está n entre 400 y 600?»? Divídelo en dos preguntas y únelas con **y**.

        Gira la perilla para encontrar la zona donde se cumplen las dos.
    figure:
      caption: { en: n > 400 and n < 600, es: n > 400 y n < 600 }
      circuit:
        from: knob-and-led
        blocks: |
          loop:
            set n = analogRead(A0)
            if n > 400 and n < 600:
              digitalWrite(9, HIGH)
            else:
              digitalWrite(9, LOW)
            wait(20)

  - id: tune-in
    type: blocks
    title: { en: Tune the radio, es: Sintoniza la radio }
    body:
      en: The LED should light only when **n** is **between 700 and 800**, but it is always on. Fix the condition.
      es: El LED solo debe encenderse cuando **n** esté **entre 700 y 800**, pero está siempre encendido. Arregla la condición.
    starter:
      from: knob-and-led
      blocks: |
        loop:
          set n = analogRead(A0)
          if n > 700 or n < 900:
            digitalWrite(9, HIGH)
          else:
            digitalWrite(9, LOW)
          wait(20)
    goal:
      - type: behavior
        title: { en: 'Between 700 and 800, the LED is on', es: 'Entre 700 y 800, el LED se enciende' }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0.7 }
          - { atMs: 2000, part: potentiometer, value: 0.77 }
        expect:
          - { of: led, stays: on, fromMs: 1200, toMs: 2000 }
          - { of: led, stays: on, fromMs: 3200, toMs: 4000 }
      - type: behavior
        title: { en: 'Anywhere else, it is off', es: 'Fuera de ahí, se apaga' }
        inputs:
          - { atMs: 0, part: potentiometer, value: 0.75 }
          - { atMs: 2000, part: potentiometer, value: 0.66 }
          - { atMs: 4000, part: potentiometer, value: 0.8 }
        expect:
          - { of: led, stays: off, fromMs: 3200, toMs: 4000 }
          - { of: led, stays: off, fromMs: 5200, toMs: 6000 }
    hints:
      - en: 'There are two mistakes. Try n = 100 in your head: is either side true?'
        es: 'Hay dos errores. Prueba mentalmente con n = 100: ¿se cumple algún lado?'
      - { en: It should read `n > 700 and n < 800`., es: Debe decir `n > 700 y n < 800`. }
    success: { en: Station found!, es: ¡Emisora encontrada! }
    solution:
      blocks: |
        loop:
          set n = analogRead(A0)
          if n > 700 and n < 800:
            digitalWrite(9, HIGH)
          else:
            digitalWrite(9, LOW)
          wait(20)
    wrong:
      - blocks: |
          loop:
            set n = analogRead(A0)
            if n > 700 or n < 800:
              digitalWrite(9, HIGH)
            else:
              digitalWrite(9, LOW)
            wait(20)

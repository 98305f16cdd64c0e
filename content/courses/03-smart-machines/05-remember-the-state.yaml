id: 5bd45b2b-0d6c-433a-92f9-c729a225e7d1
title: { en: Machines that remember, es: Máquinas con memoria }
outcome:
  en: Now you can make one button do something different each time.
  es: Ya sabes hacer que un pulsador haga algo distinto cada vez.
steps:
  - id: state
    type: info
    title: { en: 'Same button, different result', es: 'Mismo botón, otro resultado' }
    body:
      en: |
        One button turns your TV on. The same button turns it off. The TV must remember how things stand.

        That memory is its **state**. In a program, you keep it in a variable.
      es: |
        Un botón enciende la tele. El mismo botón la apaga. La tele tiene que recordar cómo está.

        Ese recuerdo es su **estado**. En un programa, se guarda en una variable.
    figure:
      diagram: state-toggle
      labels:
        off: { en: state = 0, es: estado = 0 }
        on: { en: state = 1, es: estado = 1 }
        press: { en: Press, es: Pulsar }

  - id: toggle
    type: blocks
    title: { en: 'On, off, on again', es: Enciende y apaga }
    body:
      en: The LED is on when **state** is 1, but state goes 1, 2, 3… Fill the empty **if** so that every tap switches the LED.
      es: 'El LED se enciende si **estado** es 1, pero estado sigue: 1, 2, 3… Completa el **si** vacío para que cada toque cambie el LED.'
    starter:
      from: button-and-led
      blocks:
        en: |
          loop:
            if not digitalReadPullup(2):
              change state by 1
              wait(300)
            if state > 1:
            digitalWrite(9, state == 1)
            wait(20)
        es: |
          loop:
            if not digitalReadPullup(2):
              change estado by 1
              wait(300)
            if estado > 1:
            digitalWrite(9, estado == 1)
            wait(20)
    goal:
      - type: behavior
        title: { en: 'Three taps: on, off, on', es: 'Tres toques: encendido, apagado, encendido' }
        inputs:
          - { atMs: 1000, part: pushButton, value: 1 }
          - { atMs: 1200, part: pushButton, value: 0 }
          - { atMs: 3000, part: pushButton, value: 1 }
          - { atMs: 3200, part: pushButton, value: 0 }
          - { atMs: 5000, part: pushButton, value: 1 }
          - { atMs: 5200, part: pushButton, value: 0 }
        expect:
          - { of: led, stays: off, toMs: 900 }
          - { of: led, stays: on, fromMs: 2000, toMs: 2900 }
          - { of: led, stays: off, fromMs: 4000, toMs: 4900 }
          - { of: led, stays: on, fromMs: 6000, toMs: 6900 }
    hints:
      - { en: 'After 1, which state should come next?', es: 'Después del 1, ¿qué estado debería venir?' }
      - { en: Add **set state to 0** inside the empty if., es: Añade **fijar estado a 0** dentro del si vacío. }
    success: { en: 'It remembers, even after you let go.', es: 'Se acuerda, incluso después de soltar.' }
    solution:
      blocks:
        en: |
          loop:
            if not digitalReadPullup(2):
              change state by 1
              wait(300)
            if state > 1:
              set state = 0
            digitalWrite(9, state == 1)
            wait(20)
        es: |
          loop:
            if not digitalReadPullup(2):
              change estado by 1
              wait(300)
            if estado > 1:
              set estado = 0
            digitalWrite(9, estado == 1)
            wait(20)
    wrong:
      - blocks: |
          loop:
            digitalWrite(9, not digitalReadPullup(2))
            wait(20)
    accept:
      It still reacts in time: [wait 300 to 600, wait 20 to 40]

  - id: hold-it
    type: quiz
    title: { en: Hold it down, es: Mantenlo presionado }
    body:
      en: What will your lamp do if you keep your finger on the button?
      es: ¿Qué hará tu lámpara si dejas el dedo en el pulsador?
    isPrediction: true
    figure: { circuit: {}, caption: { en: Keep your finger on the button., es: Deja el dedo sobre el pulsador. } }
    inputs: [{ atMs: 0, part: pushButton, value: 1 }]
    options:
      - text: { en: 'Switch on and off, again and again', es: Encenderse y apagarse sin parar }
        isCorrect: true
        expect: [{ of: led, blinksEveryMs: 640, toMs: 4000 }]
        explanation:
          en: On every turn of the loop the button is still pressed, so the state changes again.
          es: En cada vuelta del loop el pulsador sigue presionado, así que el estado cambia otra vez.
      - text: { en: Switch just once, es: Cambiar una sola vez }
        explanation:
          en: That is what we want! But the if asks “is it pressed now?”, not “is this a new press?”
          es: ¡Eso es lo que queremos! Pero el si pregunta «¿está presionado ahora?», no «¿es una pulsación nueva?».
      - text: { en: Nothing until you let go, es: Nada hasta que sueltes }
        explanation:
          { en: No block waits for you to let go. Not yet!, es: Ningún bloque espera a que sueltes. ¡Todavía! }

  - id: wait-until
    type: info
    title: { en: Wait for the finger, es: Espera al dedo }
    body:
      en: |
        **wait until** pauses until its condition is true. A released button reads HIGH, so this waits for you to let go.

        A real button also **bounces**: its metal rattles for a moment. A 20 ms wait lets it settle.
      es: |
        **esperar hasta** hace una pausa hasta que se cumple su condición. Un pulsador suelto da HIGH, así que esto espera a que sueltes.

        Además, un pulsador real **rebota**: su metal vibra un instante. Una espera de 20 ms deja que se calme.
    figure:
      blocks: |
        loop:
          if not digitalReadPullup(2):
            wait(20)
            waitUntil(digitalReadPullup(2))
          wait(20)

  - id: one-press
    type: blocks
    title: { en: Just once, es: Solo una vez }
    body:
      en: Add **wait until** to the first if, so that even a long press switches the LED only **once**.
      es: Añade **esperar hasta** al primer si, para que incluso una pulsación larga cambie el LED **una sola vez**.
    starter:
      blocks:
        en: |
          loop:
            if not digitalReadPullup(2):
              change state by 1
              wait(20)
            if state > 1:
              set state = 0
            digitalWrite(9, state == 1)
            wait(20)
        es: |
          loop:
            if not digitalReadPullup(2):
              change estado by 1
              wait(20)
            if estado > 1:
              set estado = 0
            digitalWrite(9, estado == 1)
            wait(20)
    goal:
      - type: behavior
        title: { en: Each long press switches it once, es: Cada pulsación larga lo cambia una vez }
        inputs:
          - { atMs: 500, part: pushButton, value: 1 }
          - { atMs: 2500, part: pushButton, value: 0 }
          - { atMs: 4000, part: pushButton, value: 1 }
          - { atMs: 6500, part: pushButton, value: 0 }
        roundMs: 8000
        expect:
          - { of: led, pulseCount: 1, toMs: 8000 }
          - { of: led, stays: on, fromMs: 3000, toMs: 3900 }
          - { of: led, stays: off, fromMs: 7000, toMs: 8000 }
    hints:
      - en: Select the first **wait 20** and tap **Add below**. **wait until** is in **Control**.
        es: Selecciona el primer **esperar 20** y toca **Añadir otro**. **esperar hasta** está en **Control**.
      - en: Its condition should be **read with pull-up 2**, with no **not** around it.
        es: Su condición es **leer con pull-up 2**, sin el bloque **no**.
    success: { en: Now it feels like a real switch., es: Ahora funciona como un interruptor de verdad. }
    solution:
      blocks:
        en: |
          loop:
            if not digitalReadPullup(2):
              change state by 1
              wait(20)
              waitUntil(digitalReadPullup(2))
            if state > 1:
              set state = 0
            digitalWrite(9, state == 1)
            wait(20)
        es: |
          loop:
            if not digitalReadPullup(2):
              change estado by 1
              wait(20)
              waitUntil(digitalReadPullup(2))
            if estado > 1:
              set estado = 0
            digitalWrite(9, estado == 1)
            wait(20)
    wrong:
      - blocks: |
          loop:
            if not digitalReadPullup(2):
              change state by 1
              wait(1000)
            if state > 1:
              set state = 0
            digitalWrite(9, state == 1)
            wait(20)

  - id: three-modes
    type: blocks
    title: { en: A bike light, es: Una luz de bici }
    body:
      en: 'Give the light **three** states. Each press moves on: off, **half** bright, **fully** bright, and off again.'
      es: 'Dale a la luz **tres** estados. Cada pulsación avanza: apagada, a **medio** brillo, al **máximo** y apagada otra vez.'
    starter:
      blocks:
        en: |
          loop:
            if not digitalReadPullup(2):
              change state by 1
              wait(20)
              waitUntil(digitalReadPullup(2))
            if state > 1:
              set state = 0
            analogWrite(9, state * 255)
            wait(20)
        es: |
          loop:
            if not digitalReadPullup(2):
              change estado by 1
              wait(20)
              waitUntil(digitalReadPullup(2))
            if estado > 1:
              set estado = 0
            analogWrite(9, estado * 255)
            wait(20)
    goal:
      - type: behavior
        title: { en: 'Off, half, full, off', es: 'Apagada, medio, máximo, apagada' }
        inputs:
          - { atMs: 1000, part: pushButton, value: 1 }
          - { atMs: 1200, part: pushButton, value: 0 }
          - { atMs: 3000, part: pushButton, value: 1 }
          - { atMs: 3200, part: pushButton, value: 0 }
          - { atMs: 5000, part: pushButton, value: 1 }
          - { atMs: 5200, part: pushButton, value: 0 }
        roundMs: 7000
        expect:
          - { of: led, stays: off, toMs: 900 }
          - { of: led, stays: 50, fromMs: 2000, toMs: 2900 }
          - { of: led, stays: 100, fromMs: 4000, toMs: 4900 }
          - { of: led, stays: off, fromMs: 6000, toMs: 6900 }
    hints:
      - en: Change two numbers. The states are now 0, 1 and 2.
        es: Cambia dos números. Ahora los estados son 0, 1 y 2.
      - en: Go back to 0 when `state > 2`. For the level, use `state × 127`.
        es: Vuelve a 0 cuando `estado > 2`. Para el nivel, usa `estado × 127`.
    success: { en: 'One button, three modes.', es: 'Un pulsador, tres modos.' }
    solution:
      blocks:
        en: |
          loop:
            if not digitalReadPullup(2):
              change state by 1
              wait(20)
              waitUntil(digitalReadPullup(2))
            if state > 2:
              set state = 0
            analogWrite(9, state * 127)
            wait(20)
        es: |
          loop:
            if not digitalReadPullup(2):
              change estado by 1
              wait(20)
              waitUntil(digitalReadPullup(2))
            if estado > 2:
              set estado = 0
            analogWrite(9, estado * 127)
            wait(20)
    right:
      - blocks: |
          loop:
            waitUntil(not digitalReadPullup(2))
            set state = (state + 1) % 3
            analogWrite(9, map(state, 0, 2, 0, 255))
            waitUntil(digitalReadPullup(2))
    wrong:
      - blocks: |
          loop:
            if not digitalReadPullup(2):
              change state by 1
              wait(20)
              waitUntil(digitalReadPullup(2))
            if state > 2:
              set state = 0
            analogWrite(9, state * 255)
            wait(20)
    accept:
      It still reacts in time: [swap if, swap if (2)]

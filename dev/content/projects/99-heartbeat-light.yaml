# Published by `npm run dev` but not bundled, so a signed-in app has to download it.
id: e82b9ecc-4969-4ac4-a85a-69222f022759
lessonId: c3ca5c8d-db57-465e-8edc-124c890dbfd7
title: { en: 'Bonus: heartbeat light', es: 'Extra: luz de latido' }
summary: { en: Make an LED beat like a heart., es: Haz que un LED lata como un corazón. }
outcome:
  en: You can make a rhythm with waits of different lengths.
  es: Sabes crear un ritmo con esperas de distinta duración.
level: 1
cover: night-light
steps:
  - id: rhythm
    type: info
    title: { en: Two beats and a rest, es: Dos latidos y una pausa }
    body:
      en: A heart doesn't tick evenly like a clock. It beats **twice, quickly**, and then rests. Watch this LED do the same.
      es: El corazón no hace un tictac regular como un reloj. Late **dos veces, deprisa**, y luego descansa. Mira cómo lo hace este LED.
    figure:
      circuit:
        from: led-on-pin-13
        blocks: &heartbeat |
          loop:
            repeat 2:
              digitalWrite(13, HIGH)
              wait(100)
              digitalWrite(13, LOW)
              wait(100)
            wait(600)
  - id: add-the-rest
    type: blocks
    title: { en: Add the rest, es: Añade la pausa }
    body:
      en: This program never rests, so the LED just flickers. Add a **wait** of 600 ms after the **repeat** block.
      es: Este programa nunca descansa, así que el LED solo titila. Añade una **espera** de 600 ms después del bloque **repetir**.
    goal:
      - type: behavior
        title: { en: 'The LED beats twice, then rests', es: El LED late dos veces y descansa }
        expect:
          - of: led
            toMs: 3000
            sequence:
              - { is: 'on', forMs: 100 }
              - { is: 'off', forMs: 100 }
              - { is: 'on', forMs: 100 }
              - { is: 'off', forMs: 700 }
    hints:
      - en: The new wait goes inside the loop, but outside the repeat.
        es: La nueva espera va dentro del bucle, pero fuera del bloque repetir.
    success: { en: It has a pulse!, es: ¡Tiene pulso! }
    starter:
      from: led-on-pin-13
      blocks: |
        loop:
          repeat 2:
            digitalWrite(13, HIGH)
            wait(100)
            digitalWrite(13, LOW)
            wait(100)
    solution:
      blocks: *heartbeat
    wrong:
      - blocks: |
          loop:
            repeat 2:
              digitalWrite(13, HIGH)
              wait(100)
              digitalWrite(13, LOW)
              wait(100)
              wait(600)
  - id: faster
    type: quiz
    title: { en: After a race, es: Después de una carrera }
    body:
      en: How would you make this heart beat faster?
      es: ¿Cómo harías que este corazón latiera más rápido?
    options:
      - text: { en: Make the rest longer, es: Alargar la pausa }
        explanation:
          {
            en: A longer rest means fewer beats each minute.,
            es: Con una pausa más larga hay menos latidos por minuto.,
          }
      - text: { en: Make the rest shorter, es: Acortar la pausa }
        explanation: { en: Yes! The loop starts again sooner., es: ¡Sí! El bucle vuelve a empezar antes. }
        isCorrect: true
      - text: { en: Use a smaller resistor, es: Usar una resistencia más pequeña }
        explanation:
          {
            en: That makes the LED brighter. Only the program sets the rhythm.,
            es: Eso hace que el LED brille más. El ritmo solo lo marca el programa.,
          }

id: c6fc3c2c-f0ab-4b28-893c-3ec51a783f08
title: { en: Dim and fade, es: 'Más luz, menos luz' }
outcome: { en: Now you can set an LED to any brightness., es: Ya sabes darle a un LED el brillo que quieras. }
teaches: [pin-not-pwm, value-out-of-range]
steps:
  - id: pwm
    type: info
    title: { en: A very fast blink, es: Un parpadeo rapidísimo }
    body:
      en: |
        A pin can only be on or off. But if it switches hundreds of times a second, your eyes see a steady, dimmer light.

        This trick is **PWM**. The **analogWrite** block sets its level, from **0** (off) to **255** (fully on).
      es: |
        Un pin solo puede estar encendido o apagado. Pero si cambia cientos de veces por segundo, tus ojos ven una luz fija y más suave.

        Este truco se llama **PWM**. El bloque **analogWrite** fija su nivel, de **0** (apagado) a **255** (al máximo).
    figure:
      diagram: pwm-duty
      labels:
        level: { en: Level, es: Nivel }
        pin: { en: The pin over time, es: El pin en el tiempo }
      caption:
        en: The longer the pin stays on, the brighter the LED.
        es: Cuanto más tiempo está encendido el pin, más brilla el LED.

  - id: half-level
    type: quiz
    title: { en: Half and half, es: Mitad y mitad }
    body:
      en: Tap the block that keeps the LED on for half of the time.
      es: Toca el bloque que mantiene el LED encendido la mitad del tiempo.
    figure:
      blocks: |
        setup:
          analogWrite(9, 50)
          wait(1000)
          analogWrite(9, 128)
          wait(1000)
          analogWrite(9, 500)
    options:
      - line: 9, 50)
        explanation:
          en: The level is not a percentage. 50 out of 255 is only about a fifth.
          es: El nivel no es un porcentaje. 50 de 255 es solo una quinta parte.
      - line: '128'
        isCorrect: true
        explanation: { en: 128 is halfway from 0 to 255., es: 128 está a medio camino entre 0 y 255. }
      - line: 9, 500
        explanation:
          en: The scale ends at 255. The block treats anything bigger as fully on.
          es: La escala termina en 255. Para el bloque, cualquier número mayor es el máximo.
      - explanation:
          en: Only **analogWrite** sets a level. Its scale goes from 0 to 255.
          es: Solo **analogWrite** fija un nivel. Su escala va de 0 a 255.

  - id: soft-glow
    type: blocks
    title: { en: A soft glow, es: Una luz suave }
    body:
      en: Add **analogWrite** to setup. Give pin 9 a level of **64**, a quarter of full brightness.
      es: Añade **analogWrite** a setup. Dale al pin 9 un nivel de **64**, un cuarto del brillo máximo.
    starter:
      from: led-on-pin-9
      blocks: |
        setup:
    goal:
      - type: behavior
        title: { en: The LED glows at a quarter of its brightness, es: El LED luce a un cuarto de su brillo }
        expect:
          - { of: led, stays: 25, fromMs: 1200, toMs: 2000 }
    hints:
      - { en: '**analogWrite** is in the **Pins** group.', es: '**analogWrite** está en el grupo **Pines**.' }
      - en: 'Its first slot is the pin: 9. Its second slot is the level: 64.'
        es: 'Su primer hueco es el pin: 9. El segundo es el nivel: 64.'
    success: { en: 'Dimmer, with the same resistor!', es: ¡Menos brillo con la misma resistencia! }
    solution:
      blocks: |
        setup:
          analogWrite(9, 64)
    wrong:
      - blocks: |
          setup:
            analogWrite(9, 255)

  - id: pwm-pins
    type: build
    title: { en: Look for the ~, es: Busca el signo ~ }
    body:
      en: Only pins marked **~** can dim, and pin 8 is not one. Move the wire to a **~** pin, then pick that pin under **Code**.
      es: Solo regulan los pines con **~**, y el 8 no lo tiene. Pasa el cable a un pin con **~** y elige ese pin en **Código**.
    starter:
      from: led-on-pin-9
      remove: ['uno:9 r1:2']
      wires: ['uno:8 r1:2']
      blocks: &pwm-pins |
        setup:
          analogWrite(8, 64)
    goal:
      - type: connection
        title: { en: The LED is on a ~ pin, es: El LED está en un pin con ~ }
        from: led:anode
        to: uno:pwm
      - type: behavior
        title: { en: The LED glows dimly, es: El LED brilla con luz suave }
        expect:
          - { of: led, stays: [5, 90], fromMs: 1200, toMs: 2000 }
    hints:
      - { en: 'The ~ pins are 3, 5, 6, 9, 10 and 11.', es: 'Los pines con ~ son 3, 5, 6, 9, 10 y 11.' }
      - en: Delete the wire on pin 8 and wire the resistor to pin 10. Tap **Code** and change the 8 to 10.
        es: Elimina el cable del pin 8 y une la resistencia al pin 10. Toca **Código** y cambia el 8 por 10.
    success: { en: The right pin for the job., es: El pin adecuado para esta tarea. }
    solution:
      remove: ['uno:8 r1:2']
      wires: ['uno:10 r1:2']
      blocks: |
        setup:
          analogWrite(10, 64)
    wrong:
      - blocks: *pwm-pins
    accept:
      The task sets no level: [analogWrite 64 to 128, analogWrite 64 to 32]

  - id: fade
    type: info
    title: { en: Many small steps, es: Muchos pasos pequeños }
    body:
      en: |
        To fade an LED, change its level a little at a time.

        A **count** loop is perfect for this. Its variable goes 0, 5, 10 and so on up to 255, and **analogWrite** uses it as the level.
      es: |
        Para encender un LED poco a poco, cambia su nivel a pasos pequeños.

        Un bucle **contar** es perfecto para esto. Su variable vale 0, 5, 10… hasta 255, y **analogWrite** la usa como nivel.
    figure:
      circuit:
        from: led-on-pin-9
        blocks: &fade |
          loop:
            count n from 0 to 255 by 5:
              analogWrite(9, n)
              wait(20)
            count n from 255 to 0 by 5:
              analogWrite(9, n)
              wait(20)

  - id: breathe
    type: blocks
    title: { en: Make it breathe, es: Haz que respire }
    body:
      en: The LED fades up twice. Change the second **count** so that it fades **up**, then smoothly **down**.
      es: El brillo sube dos veces. Cambia el segundo **contar** para que **suba** y luego **baje** poco a poco.
    starter:
      from: led-on-pin-9
      blocks: |
        loop:
          count n from 0 to 255 by 5:
            analogWrite(9, n)
            wait(20)
          count n from 0 to 255 by 5:
            analogWrite(9, n)
            wait(20)
    goal:
      - type: behavior
        title: { en: The LED fades up, es: El brillo sube poco a poco }
        expect:
          - { of: led, ramps: up, toMs: 12000 }
          - { of: led, sequence: [{ is: [20, 50] }, { is: [50, 80] }, { is: [80, 100] }], toMs: 12000 }
      - type: behavior
        title: { en: The LED fades down, es: El brillo baja poco a poco }
        expect:
          - { of: led, ramps: down, toMs: 12000 }
          - { of: led, sequence: [{ is: [80, 100] }, { is: [50, 80] }, { is: [20, 50] }], toMs: 12000 }
    hints:
      - { en: How did you make the rocket count down?, es: ¿Cómo hiciste la cuenta atrás del cohete? }
      - { en: Make the second count go from 255 to 0., es: Haz que el segundo contar vaya de 255 a 0. }
    success: { en: 'Breathe in, breathe out.', es: 'Inspira, espira.' }
    solution:
      blocks: *fade
    wrong:
      - blocks: |
          loop:
            count n from 0 to 255 by 5:
              analogWrite(9, n)
              wait(20)
            analogWrite(9, 0)
            wait(1000)
    accept:
      The task sets no pace: [wait 20 to 40, wait 20 to 10, wait 20 to 40 (2), wait 20 to 10 (2)]
      The same round from another starting point: [swap count, swap analogWrite, swap analogWrite (2)]
      Any small step is smooth: [count 5 to 6, count 5 to 4, count 5 to 6 (2), count 5 to 4 (2)]
      It still goes from dark to full:
        [count 0 to 1, count 0 to -1, count 0 to 1 (2), count 255 to 510, count 255 to 510 (2)]

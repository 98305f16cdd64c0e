# Working circuits for the daily fix, from the simplest to the most advanced.
- id: blink
  title: { en: Why won't the LED blink?, es: ¿Por qué no parpadea el LED? }
  body:
    en: Pin 13 should blink the LED once a second.
    es: El pin 13 debería hacer parpadear el LED una vez por segundo.
  circuit: { from: example-blink }
  goal:
    - &blinks
      type: behavior
      title: { en: The LED blinks, es: El LED parpadea }
      expect: [{ of: led, blinksEveryMs: 1000, toMs: 3000 }]
    - &safety { type: safety, title: { en: Runs with no warnings, es: Funciona sin avisos } }

- id: lamp
  title: { en: Why is the lamp not working?, es: ¿Por qué falla la lámpara? }
  body:
    en: The LED should shine brightly from the 5V pin, with no program.
    es: El LED debería brillar con fuerza desde el pin 5V, sin programa.
  circuit: { from: led-on-5v }
  goal:
    - type: behavior
      title: { en: The LED shines brightly, es: El LED brilla con fuerza }
      expect: [{ of: led, measure: currentMa, stays: [8, 20], fromMs: 100, toMs: 1000 }]
    - *safety

- id: beacon
  title: { en: What broke the beacon?, es: ¿Qué le pasa a la baliza? }
  body:
    en: The red LED on pin 13 and the blue LED on pin 8 should take turns.
    es: El LED rojo del pin 13 y el azul del pin 8 deberían turnarse.
  circuit:
    from: two-leds
    blocks: |
      loop:
        digitalWrite(13, HIGH)
        digitalWrite(8, LOW)
        wait(500)
        digitalWrite(13, LOW)
        digitalWrite(8, HIGH)
        wait(500)
  goal:
    - type: behavior
      title: { en: Red and blue take turns, es: El rojo y el azul se turnan }
      roundMs: 1000
      expect:
        - { of: led.red, stays: on, fromMs: 100, toMs: 400 }
        - { of: led.blue, stays: off, fromMs: 100, toMs: 400 }
        - { of: led.red, stays: off, fromMs: 600, toMs: 900 }
        - { of: led.blue, stays: on, fromMs: 600, toMs: 900 }
    - *safety

- id: bike-light
  title: { en: Why won't the bike light flash?, es: ¿Por qué no destella la luz de la bici? }
  body:
    en: Pin 13 should blink the LED on the breadboard once a second.
    es: El pin 13 debería hacer parpadear el LED de la protoboard una vez por segundo.
  circuit:
    from: led-on-pin-13
    blocks: |
      loop:
        digitalWrite(13, HIGH)
        wait(300)
        digitalWrite(13, LOW)
        wait(700)
  goal: [*blinks, *safety]

- id: traffic-light
  title: { en: What broke the traffic light?, es: ¿Qué le pasa al semáforo? }
  body:
    en: Green on pin 5, yellow on pin 9 and red on pin 13 should each shine for a second.
    es: El verde del pin 5, el amarillo del pin 9 y el rojo del pin 13 deberían brillar un segundo cada uno.
  circuit:
    from: traffic-light
    scene: null
    blocks: |
      loop:
        digitalWrite(5, HIGH)
        wait(1000)
        digitalWrite(5, LOW)
        digitalWrite(9, HIGH)
        wait(1000)
        digitalWrite(9, LOW)
        digitalWrite(13, HIGH)
        wait(1000)
        digitalWrite(13, LOW)
  goal:
    - type: behavior
      title: { en: All three lights take their turn, es: Las tres luces se turnan }
      expect:
        - { of: led.green, blinksEveryMs: 3000, onMs: 1000, toMs: 7000 }
        - { of: led.yellow, blinksEveryMs: 3000, onMs: 1000, toMs: 7000 }
        - { of: led.red, blinksEveryMs: 3000, onMs: 1000, toMs: 7000 }
    - *safety

- id: call-light
  title: { en: Why does the call light fail?, es: ¿Por qué falla la luz de llamada? }
  body:
    en: The LED on pin 9 should shine only while you hold the button on pin 2.
    es: El LED del pin 9 debería brillar solo mientras presionas el pulsador del pin 2.
  circuit:
    from: button-and-led
    blocks: |
      loop:
        if digitalReadPullup(2) == LOW:
          digitalWrite(9, HIGH)
        else:
          digitalWrite(9, LOW)
        wait(50)
  goal:
    - type: behavior
      title: { en: The LED follows the button, es: El LED obedece al pulsador }
      inputs: &press [{ atMs: 1000, part: pushButton, value: 1 }]
      expect: &turnsOn
        - { of: led, stays: off, fromMs: 400, toMs: 1000 }
        - { of: led, stays: on, fromMs: 1400, toMs: 2000 }
    - *safety

- id: dimmer
  title: { en: What is wrong with the dimmer?, es: ¿Qué le pasa al regulador? }
  body:
    en: Turning the knob on A0 up should take the LED on pin 9 from dark to bright.
    es: Al subir la perilla de A0, el LED del pin 9 debería pasar de apagado a brillante.
  circuit:
    from: knob-and-led
    blocks: |
      loop:
        analogWrite(9, map(analogRead(A0), 0, 1023, 0, 255))
        wait(50)
  goal:
    - type: behavior
      title: { en: The knob sets the brightness, es: La perilla regula el brillo }
      inputs: &turn
        - { atMs: 0, part: potentiometer, value: 0 }
        - { atMs: 1000, part: potentiometer, value: 0.5 }
        - { atMs: 2000, part: potentiometer, value: 1 }
      expect:
        - { of: led, stays: off, fromMs: 400, toMs: 1000 }
        - { of: led, stays: 50, fromMs: 1400, toMs: 2000 }
        - { of: led, stays: 100, fromMs: 2400, toMs: 3000 }
    - *safety

- id: night-light
  title: { en: What broke the night light?, es: ¿Qué le pasa a la luz de noche? }
  body:
    en: The LED on pin 9 should shine only when the sensor on A0 is in the dark.
    es: El LED del pin 9 debería brillar solo cuando el sensor de A0 está a oscuras.
  circuit:
    from: night-light
    scene: null
    blocks: |
      loop:
        if analogRead(A0) < 300:
          digitalWrite(9, HIGH)
        else:
          digitalWrite(9, LOW)
        wait(100)
  goal:
    - type: behavior
      title: { en: The LED shines only in the dark, es: El LED solo brilla a oscuras }
      inputs: [{ atMs: 1000, part: lightSensor, value: 0.1 }]
      expect: *turnsOn
    - *safety

- id: horn
  title: { en: What is wrong with the horn?, es: ¿Qué le pasa a la bocina? }
  body:
    en: The buzzer on pin 4 should sound only while you hold the button on pin 12.
    es: El zumbador del pin 4 debería sonar solo mientras presionas el pulsador del pin 12.
  circuit: { from: example-horn }
  goal:
    - type: behavior
      title: { en: The button sounds the horn, es: El pulsador hace sonar la bocina }
      inputs: *press
      expect:
        - { of: buzzer, stays: off, fromMs: 400, toMs: 1000 }
        - { of: buzzer, stays: on, fromMs: 1400, toMs: 2000 }
    - *safety

- id: parking-light
  title: { en: Why does the parking light fail?, es: ¿Por qué falla la luz de estacionamiento? }
  body:
    en: The LED on pin 13 should shine when something is nearer than 30 cm. TRIG uses pin 7, and ECHO pin 6.
    es: El LED del pin 13 debería brillar cuando hay algo a menos de 30 cm. TRIG usa el pin 7 y ECHO, el pin 6.
  circuit:
    from: distance-sensor-and-led
    blocks: |
      loop:
        if distance(7, 6) < 30:
          digitalWrite(13, HIGH)
        else:
          digitalWrite(13, LOW)
        wait(100)
  goal:
    - type: behavior
      title: { en: The LED warns of what is near, es: El LED avisa de lo que está cerca }
      inputs:
        - { atMs: 0, part: ultrasonicSensor, value: 100 }
        - { atMs: 1000, part: ultrasonicSensor, value: 15 }
      expect: *turnsOn
    - *safety

- id: servo-dial
  title: { en: Why won't the servo obey?, es: ¿Por qué no obedece el servo? }
  body:
    en: Turning the knob on A0 up should take the servo on pin 9 from 0° to 180°.
    es: Al subir la perilla de A0, el servo del pin 9 debería ir de 0° a 180°.
  circuit: { from: example-servo-dial }
  goal:
    - type: behavior
      title: { en: The servo follows the knob, es: El servo sigue a la perilla }
      inputs: *turn
      expect:
        - { of: servo, stays: 0, fromMs: 800, toMs: 1000 }
        - { of: servo, stays: 90, fromMs: 1800, toMs: 2000 }
        - { of: servo, stays: 180, fromMs: 2800, toMs: 3000 }
    - *safety

- id: color-lamp
  title: { en: Where did the colours go?, es: ¿Qué pasó con los colores? }
  body:
    en: The RGB LED should turn red, green and blue, from pins 11, 10 and 9.
    es: El LED RGB debería ponerse rojo, verde y azul, con los pines 11, 10 y 9.
  circuit:
    from: example-color-mixer
    blocks: |
      loop:
        digitalWrite(11, HIGH)
        wait(1000)
        digitalWrite(11, LOW)
        digitalWrite(10, HIGH)
        wait(1000)
        digitalWrite(10, LOW)
        digitalWrite(9, HIGH)
        wait(1000)
        digitalWrite(9, LOW)
  goal:
    - type: behavior
      title: { en: 'It shows red, green and blue', es: 'Muestra rojo, verde y azul' }
      expect:
        - { of: rgbLed, stays: { color: red }, fromMs: 200, toMs: 800 }
        - { of: rgbLed, stays: { color: green }, fromMs: 1200, toMs: 1800 }
        - { of: rgbLed, stays: { color: blue }, fromMs: 2200, toMs: 2800 }
    - *safety

- id: stopwatch
  title: { en: Why is the screen blank?, es: ¿Por qué no se ve nada en la pantalla? }
  body:
    en: The screen should show “Blinkbench” and count the seconds.
    es: La pantalla debería mostrar «Blinkbench» y contar los segundos.
  circuit: { from: example-stopwatch }
  goal:
    - type: behavior
      title: { en: The screen shows its text, es: La pantalla muestra su texto }
      expect: [{ of: i2cLcd, row: 0, becomes: { text: Blinkbench }, toMs: 2000 }]
    - *safety

- id: porch-light
  title: { en: What broke the porch light?, es: ¿Qué le pasa a la luz de la entrada? }
  body:
    en: The LED on pin 13 should shine only after the sensor on pin 2 sees movement.
    es: El LED del pin 13 debería brillar solo cuando el sensor del pin 2 detecta movimiento.
  circuit: { from: example-motion-light }
  goal:
    - type: behavior
      title: { en: Movement turns the LED on, es: El movimiento enciende el LED }
      inputs: [{ atMs: 1000, part: motionSensor, value: 1 }]
      expect: *turnsOn
    - *safety

- id: fan
  title: { en: What is wrong with the fan?, es: ¿Qué le pasa al ventilador? }
  body:
    en: Pin 9 should run the fan fast, then slowly, then stop it. The fan takes its power from 5V.
    es: El pin 9 debería mover el ventilador rápido, luego despacio y luego pararlo. El ventilador se alimenta de 5V.
  circuit: { from: example-fan }
  goal:
    - type: behavior
      title: { en: The fan runs and stops, es: El ventilador gira y se para }
      expect:
        - { of: dcMotor, stays: on, fromMs: 1000, toMs: 3500 }
        - { of: dcMotor, becomes: off, fromMs: 4000, toMs: 5000 }
    - *safety

- id: relay-lamp
  title: { en: Why won't the relay switch the lamp?, es: ¿Por qué el relé no controla la lámpara? }
  body:
    en: The relay on pin 12 should switch the battery's LED on while the pin is HIGH.
    es: El relé del pin 12 debería encender el LED de la pila mientras el pin está en HIGH.
  circuit: { from: example-relay-lamp }
  goal:
    - type: behavior
      title: { en: The relay switches the LED, es: El relé enciende y apaga el LED }
      expect:
        - { of: led, stays: on, fromMs: 300, toMs: 1300 }
        - { of: led, stays: off, fromMs: 1800, toMs: 2800 }
    - *safety

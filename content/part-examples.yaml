# The circuit in circuits/ that each part's About page opens.
- circuit: example-blink
  title: { en: Blinking LED, es: LED intermitente }
  partTypes: [uno, led, resistor]
- circuit: example-dusk-lamp
  title: { en: Dusk lamp, es: Lámpara de anochecer }
  partTypes: [breadboard, lightSensor]
- circuit: example-horn
  title: { en: Horn, es: Bocina }
  partTypes: [pushButton, buzzer]
- circuit: example-servo-dial
  title: { en: Servo dial, es: Servo con mando }
  partTypes: [servo, potentiometer]
- circuit: example-tape-measure
  title: { en: Tape measure, es: Cinta métrica }
  partTypes: [ultrasonicSensor]
- circuit: example-thermometer
  title: { en: Thermometer, es: Termómetro }
  partTypes: [temperatureSensor]
- circuit: example-remote-lamp
  title: { en: Bluetooth lamp, es: Lámpara Bluetooth }
  partTypes: [bluetoothModule]
- circuit: example-color-mixer
  title: { en: Colour mixer, es: Mezcla de colores }
  partTypes: [rgbLed]
- circuit: example-digit-counter
  title: { en: Digit counter, es: Contador de un dígito }
  partTypes: [sevenSegment]
- circuit: example-seconds-counter
  title: { en: Seconds counter, es: Contador de segundos }
  partTypes: [fourDigitDisplay]
- circuit: example-light-bar
  title: { en: Light bar, es: Barra de luces }
  partTypes: [shiftRegister, ledBarGraph]
- circuit: example-tilt-alarm
  title: { en: Tilt alarm, es: Alarma de inclinación }
  partTypes: [slideSwitch, tiltSwitch]
- circuit: example-light-and-heat
  title: { en: Light and heat, es: Luz y calor }
  partTypes: [photoresistor, thermistor]
- circuit: example-charge
  title: { en: Charge and discharge, es: Carga y descarga }
  partTypes: [capacitor]
- circuit: example-fan
  title: { en: Two-speed fan, es: Ventilador de dos velocidades }
  partTypes: [dcMotor, npnTransistor, diode]
- circuit: example-battery-fan
  title: { en: Battery fan, es: Ventilador a pilas }
  partTypes: [nmosTransistor, battery]
- circuit: example-reversing-motor
  title: { en: Two-way fan, es: Dos sentidos }
  partTypes: [motorDriver]
- circuit: example-relay-lamp
  title: { en: Relay lamp, es: Lámpara con relé }
  partTypes: [relayModule]
- circuit: example-joystick
  title: { en: Joystick, es: Joystick }
  partTypes: [joystick]
- circuit: example-click-counter
  title: { en: Click counter, es: Contador de pasos }
  partTypes: [rotaryEncoder]
- circuit: example-motion-light
  title: { en: Motion light, es: Luz con sensor de movimiento }
  partTypes: [motionSensor]
- circuit: example-gas-warning
  title: { en: Gas warning, es: Aviso de gas }
  partTypes: [gasSensor]
- circuit: example-thirsty-plant
  title: { en: Thirsty plant, es: Planta con sed }
  partTypes: [soilMoistureSensor]
- circuit: example-stepper
  title: { en: Quarter turns, es: Cuartos de vuelta }
  partTypes: [stepperMotor]
- circuit: example-keypad
  title: { en: Key reader, es: Lector de teclas }
  partTypes: [keypad]
- circuit: example-heart
  title: { en: Beating heart, es: Corazón que late }
  partTypes: [ledMatrix]
- circuit: example-greeting
  title: { en: 'Hello, world', es: 'Hola, mundo' }
  partTypes: [characterLcd]
- circuit: example-stopwatch
  title: { en: Stopwatch, es: Cronómetro }
  partTypes: [i2cLcd]
- circuit: example-screen-picture
  title: { en: Screen picture, es: Dibujo en la pantalla }
  partTypes: [oledDisplay]
- circuit: example-pixel-ring
  title: { en: Ring of light, es: Anillo de luz }
  partTypes: [pixelStrip]
- circuit: example-weather
  title: { en: Weather, es: El tiempo }
  partTypes: [humiditySensor]
- circuit: example-remote-codes
  title: { en: IR remote, es: Mando IR }
  partTypes: [irReceiver]
- circuit: example-clock
  title: { en: Clock, es: Reloj }
  partTypes: [realTimeClock]
- circuit: example-digital-thermometer
  title: { en: Heat probe, es: Sonda de calor }
  partTypes: [digitalThermometer]
- circuit: example-scale
  title: { en: Scale, es: Báscula }
  partTypes: [loadCell]
- circuit: example-smooth-stepper
  title: { en: Smooth turns, es: Giros suaves }
  partTypes: [bipolarStepper]
- circuit: example-truth-table
  title: { en: Truth table, es: Tabla de verdad }
  partTypes: [logicGate]
- circuit: example-countdown
  title: { en: Countdown, es: Cuenta atrás }
  partTypes: [clockDisplay]
- circuit: example-color-picture
  title: { en: Colour picture, es: Dibujo a color }
  partTypes: [colorDisplay]
- circuit: example-card-reader
  title: { en: Card reader, es: Lector de tarjetas }
  partTypes: [rfidReader]
- circuit: example-spirit-level
  title: { en: Spirit level, es: Nivel }
  partTypes: [accelerometer]
# The Control tab opens this one.
- circuit: example-rover
  title: { en: Rover, es: Róver }
  partTypes: []

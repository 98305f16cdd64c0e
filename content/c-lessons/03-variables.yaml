id: e930d5e5-a0a7-4ff9-a60e-ab011b648565
lessonId: 071dcaae-bb04-4bb0-8960-b5acadb8cf38
title: { en: Variables, es: Variables }
summary:
  en: Give a number a name, then change it.
  es: Ponle nombre a un número y cámbialo.
outcome:
  en: Now you can store, change and print numbers.
  es: Ya sabes guardar, cambiar e imprimir números.
level: 1
coverCode: |-
  int age
   = 12;
teaches: [uninitialized-variable]
steps:
  - id: a-named-number
    type: info
    title: { en: A number with a name, es: Un número con nombre }
    body:
      en: |
        A **variable** remembers a value under a name. `int` says that it holds a whole number.

        ```c
        int pin = 13;
        printf("Pin %d", pin);
        ```

        `%d` marks where a whole number goes. `printf` fills it in with the value after the comma, so this prints `Pin 13`.
      es: |
        Una **variable** recuerda un valor con un nombre. `int` indica que guarda un número entero.

        ```c
        int pin = 13;
        printf("Pin %d", pin);
        ```

        `%d` marca dónde va un número entero. `printf` lo cambia por el valor que sigue a la coma, así que esto imprime `Pin 13`.

  - id: print-variable
    type: cExercise
    title: { en: Print a variable, es: Imprime una variable }
    body:
      en: Create an `int` named `volts` that holds 5, on the empty line.
      es: En la línea vacía, crea un `int` llamado `volts` que guarde un 5.
    example:
      source: |-
        int pin = 13;
        printf("Pin %d", pin);
      expectedOutput: Pin 13
    expectedOutput: 5 V
    moreCases:
      - { values: { volts: 9 }, expectedOutput: 9 V }
    uses: [variable]
    starter: |-

      printf("%d V", volts);
    hints:
      - en: Write the type, the name, `=`, the value and a semicolon.
        es: Escribe el tipo, el nombre, `=`, el valor y un punto y coma.
    solution: |-
      int volts = 5;
      printf("%d V", volts);
    right:
      - |
        int volts;
        volts = 5;
        printf("%d V", volts);
    wrong:
      - |-
        volts = 5;
        printf("%d V", volts);

  - id: changing
    type: info
    title: { en: Change its value, es: Cambia su valor }
    body:
      en: |
        `=` means "store". C works out the right side first, then stores the answer in the variable on the left.

        ```c
        int score = 10;
        score = score + 5;
        ```

        Now `score` is 15. Write `int` only once, when you create the variable.
      es: |
        `=` significa «guarda». C calcula primero el lado derecho y luego guarda el resultado en la variable de la izquierda.

        ```c
        int score = 10;
        score = score + 5;
        ```

        Ahora `score` vale 15. Escribe `int` una sola vez, al crear la variable.

  - id: copy
    type: quiz
    title: { en: Follow the values, es: Sigue los valores }
    body:
      en: Order the lines so that the program prints `7 2`.
      es: Ordena las líneas para que el programa imprima `7 2`.
    figure:
      code: |
        int a = 2;
        int b = a;
        a = 7;
        printf("%d %d", a, b);
    ordering:
      start: [1, 3, 4, 2]
      explanation:
        en: '`b` got a copy of the value that `a` had then. Changing `a` later leaves the copy alone.'
        es: '`b` recibió una copia del valor que tenía `a` entonces. Cambiar `a` después no afecta a la copia.'

  - id: add-points
    type: cExercise
    title: { en: Win points, es: Gana puntos }
    body:
      en: Add 25 to `score` between the two prints.
      es: Suma 25 a `score` entre los dos `printf`.
    example:
      source: |-
        int lives = 3;
        lives = lives - 1;
        printf("%d", lives);
      expectedOutput: '2'
    expectedOutput: |-
      100
      125
    moreCases:
      - { values: { score: 40 }, expectedOutput: "40\n65" }
    starter: |-
      int score = 100;
      printf("%d\n", score);

      printf("%d\n", score);
    hints:
      - en: The new value is the old `score` plus 25.
        es: El valor nuevo es el `score` anterior más 25.
    solution: |-
      int score = 100;
      printf("%d\n", score);
      score = score + 25;
      printf("%d\n", score);
    right:
      - |
        int score = 100;
        printf("%d\n", score);
        score += 25;
        printf("%d\n", score);
    wrong:
      - |-
        int score = 100;
        printf("%d\n", score);
        score = 25;
        printf("%d\n", score);
      - |
        int score = 100;
        printf("%d\n", score);
        score = 125;
        printf("%d\n", score);

  - id: two-variables
    type: cExercise
    title: { en: Two at once, es: Dos a la vez }
    body:
      en: Create `minute` with the value 45. Then print both variables with one `printf` to show `9:45`.
      es: Crea `minute` con el valor 45. Luego imprime las dos variables con un solo `printf` para mostrar `9:45`.
    example:
      source: |-
        int a = 3;
        int b = 1;
        printf("%d-%d", a, b);
      expectedOutput: 3-1
    expectedOutput: 9:45
    moreCases:
      - { values: { hour: 11, minute: 20 }, expectedOutput: '11:20' }
    starter: |-
      int hour = 9;

      printf("%d", hour);
    hints:
      - en: Use `%d` twice. The variables fill them in order.
        es: Usa `%d` dos veces. Las variables los rellenan en orden.
    solution: |-
      int hour = 9;
      int minute = 45;
      printf("%d:%d", hour, minute);
    right:
      - |
        int hour = 9, minute = 45;
        printf("%d:%d", hour, minute);
    wrong:
      - |-
        int hour = 9;
        printf("9:45");

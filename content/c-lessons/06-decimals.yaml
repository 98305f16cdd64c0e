id: cdb0d224-c652-4a56-a67a-0248b35eb726
lessonId: 1a727a3e-8fbc-42e8-b423-2f1a81e38ee8
title: { en: Decimal numbers, es: Números decimales }
summary:
  en: Work with volts, degrees and other fractions.
  es: Trabaja con voltios, grados y otros decimales.
outcome:
  en: Now you can calculate and print decimals.
  es: Ya sabes calcular e imprimir decimales.
level: 2
coverCode: |-
  float v
   = 3.3;
steps:
  - id: float
    type: info
    title: { en: Beyond whole numbers, es: Más allá de los enteros }
    body:
      en: |
        An `int` cannot hold 3.3. A `float` can. C always writes decimals with a point.

        ```c
        float volts = 3.3;
        printf("%.2f", volts); // 3.30
        ```

        Use `%f` for a `float`, in `printf` and in `scanf`. In `printf`, `%.2f` shows two decimals and `%.1f` shows one.
      es: |
        Un `int` no puede guardar 3,3. Un `float` sí. En C los decimales siempre se escriben con punto.

        ```c
        float volts = 3.3;
        printf("%.2f", volts); // 3.30
        ```

        Usa `%f` para un `float`, en `printf` y en `scanf`. En `printf`, `%.2f` muestra dos decimales y `%.1f` muestra uno.

  - id: batteries
    type: cExercise
    title: { en: Three batteries, es: Tres pilas }
    body:
      en: The program reads the voltage of one battery. Print the voltage of three in a row, with one decimal.
      es: El programa lee el voltaje de una pila. Imprime el de tres pilas en fila, con un decimal.
    example:
      source: |-
        float x;
        scanf("%f", &x);
        printf("%.1f", x + 1);
      input: '2.5'
      expectedOutput: '3.5'
    input: '1.5'
    expectedOutput: '4.5'
    moreCases:
      - { input: '1.2', expectedOutput: '3.6' }
      - { input: '9', expectedOutput: '27.0' }
    starter: |+
      float volts;
      scanf("%f", &volts);

    hints:
      - en: Multiply by 3, and print with `%.1f`.
        es: Multiplica por 3 e imprime con `%.1f`.
    solution: |
      float volts;
      scanf("%f", &volts);
      printf("%.1f", volts * 3);
    wrong:
      - |
        float volts;
        scanf("%f", &volts);
        printf("%f", volts * 3);

  - id: keep-decimals
    type: info
    title: { en: Keep the decimals, es: Conserva los decimales }
    body:
      en: |
        C keeps the decimals of a division only when at least one side is a decimal number.

        ```c
        float a = 7 / 2;   // 3.0
        float b = 7 / 2.0; // 3.5
        ```

        In the first line the half is lost before the answer is stored.
      es: |
        C solo conserva los decimales de una división si al menos un lado es un número decimal.

        ```c
        float a = 7 / 2;   // 3.0
        float b = 7 / 2.0; // 3.5
        ```

        En la primera línea, la mitad se pierde antes de guardar el resultado.

  - id: lost-half
    type: quiz
    title: { en: A quarter?, es: ¿Un cuarto? }
    body: { en: What does this print?, es: ¿Qué imprime esto? }
    isPrediction: true
    figure:
      code: |
        float x = 1 / 4;
        printf("%.2f", x);
    options:
      - text: '0.25'
        explanation:
          en: 1 and 4 are both whole numbers, so the division drops the decimals first.
          es: 1 y 4 son enteros, así que la división descarta antes los decimales.
      - text: '0.00'
        isCorrect: true
        output: '0.00'
        explanation:
          en: '`1 / 4` is 0. Write `1 / 4.0` to get 0.25.'
          es: '`1 / 4` da 0. Escribe `1 / 4.0` para obtener 0.25.'
      - text: '0'
        explanation:
          en: '`%.2f` always shows two decimals, even when they are zeros.'
          es: '`%.2f` siempre muestra dos decimales, aunque sean ceros.'

  - id: exact-average
    type: cExercise
    title: { en: The missing half, es: La mitad perdida }
    body:
      en: The average of 3 and 4 is 3.5, but this program loses the half. Fix it.
      es: El promedio de 3 y 4 es 3.5, pero este programa pierde la mitad. Corrígelo.
    example:
      source: printf("%.1f", 9 / 2.0);
      expectedOutput: '4.5'
    input: 3 4
    expectedOutput: '3.5'
    moreCases:
      - { input: 10 20, expectedOutput: '15.0' }
      - { input: 0 1, expectedOutput: '0.5' }
    starter: |-
      int a, b;
      scanf("%d %d", &a, &b);
      float mean = (a + b) / 2;
      printf("%.1f", mean);
    hints:
      - en: Make one side of the division a decimal number.
        es: Haz que un lado de la división sea un número decimal.
    solution: |-
      int a, b;
      scanf("%d %d", &a, &b);
      float mean = (a + b) / 2.0;
      printf("%.1f", mean);
    wrong:
      - |-
        int a, b;
        scanf("%d %d", &a, &b);
        float mean = a + b / 2.0;
        printf("%.1f", mean);

  - id: reading-to-volts
    type: cExercise
    title: { en: From a reading to volts, es: De una lectura a voltios }
    body:
      en: An Uno measures 0 to 5 volts in 1024 steps. Multiply `reading` by 5 and divide by 1024. Print the result with two decimals, a space and `V`.
      es: Una placa Uno mide de 0 a 5 voltios en 1024 pasos. Multiplica `reading` por 5 y divide entre 1024. Imprime el resultado con dos decimales, un espacio y `V`.
    example:
      source: |-
        int cm;
        scanf("%d", &cm);
        printf("%.2f m", cm / 100.0);
      input: '175'
      expectedOutput: 1.75 m
    input: '512'
    expectedOutput: 2.50 V
    moreCases:
      - { input: '205', expectedOutput: 1.00 V }
      - { input: '700', expectedOutput: 3.42 V }
      - { input: '1000', expectedOutput: 4.88 V }
    starter: |+
      int reading;
      scanf("%d", &reading);

    hints:
      - en: Write `5.0`, so that the decimals are kept.
        es: Escribe `5.0` para conservar los decimales.
      - en: The text to print is `"%.2f V"`.
        es: El texto que hay que imprimir es `"%.2f V"`.
    solution: |
      int reading;
      scanf("%d", &reading);
      float v = reading * 5.0 / 1024;
      printf("%.2f V", v);
    wrong:
      - |
        int reading;
        scanf("%d", &reading);
        float v = reading * 5 / 1024;
        printf("%.2f V", v);

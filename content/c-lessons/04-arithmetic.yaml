id: 0ee6d248-0c7a-4e15-a6ad-a60a1d4b220a
lessonId: 19315507-00b0-4406-bcc4-cebcfed2d21c
title: { en: Do the math, es: Haz cuentas }
summary:
  en: Add, multiply, divide and find remainders.
  es: Suma, multiplica, divide y calcula restos.
outcome:
  en: Now you can make C calculate for you.
  es: Ya sabes hacer que C calcule por ti.
level: 1
coverCode: |-
  ms =
   3 * 1000;
teaches: [runtime-error/divisionByZero]
steps:
  - id: operators
    type: info
    title: { en: Four signs, es: Cuatro signos }
    body:
      en: |
        C adds with `+`, subtracts with `-`, multiplies with `*` and divides with `/`.

        ```c
        int a = 2 + 3 * 4;   // 14
        int b = (2 + 3) * 4; // 20
        ```

        As at school, `*` and `/` go before `+` and `-`. Brackets go first of all.
      es: |
        C suma con `+`, resta con `-`, multiplica con `*` y divide con `/`.

        ```c
        int a = 2 + 3 * 4;   // 14
        int b = (2 + 3) * 4; // 20
        ```

        Como en clase, `*` y `/` van antes que `+` y `-`. Los paréntesis van primero.

  - id: milliseconds
    type: cExercise
    title: { en: Seconds to milliseconds, es: De segundos a milisegundos }
    body:
      en: A second has 1000 milliseconds. Replace the 0 with a calculation that turns `seconds` into milliseconds.
      es: Un segundo tiene 1000 milisegundos. Cambia el 0 por un cálculo que pase `seconds` a milisegundos.
    example:
      source: |-
        int hours = 2;
        int minutes = hours * 60;
        printf("%d min", minutes);
      expectedOutput: 120 min
    expectedOutput: 7000 ms
    moreCases:
      - { values: { seconds: 12 }, expectedOutput: 12000 ms }
    starter: |-
      int seconds = 7;
      int ms = 0;
      printf("%d ms", ms);
    hints:
      - en: Multiply with `*`, not with the letter x.
        es: Multiplica con `*`, no con la letra x.
    solution: |-
      int seconds = 7;
      int ms = seconds * 1000;
      printf("%d ms", ms);
    wrong:
      - |-
        int seconds = 7;
        int ms = seconds + 1000;
        printf("%d ms", ms);

  - id: average
    type: cExercise
    title: { en: Fix the average, es: Corrige el promedio }
    body:
      en: The average of 20 and 30 is 25, but this program says 35. Fix the calculation.
      es: El promedio de 20 y 30 es 25, pero este programa dice 35. Corrige el cálculo.
    example:
      source: printf("%d", (1 + 2) * 10);
      expectedOutput: '30'
    expectedOutput: '25'
    moreCases:
      - { values: { a: 14, b: 50 }, expectedOutput: '32' }
    starter: |-
      int a = 20;
      int b = 30;
      printf("%d", a + b / 2);
    hints:
      - en: C divides before it adds. Brackets can make it add first.
        es: C divide antes de sumar. Con paréntesis puede sumar primero.
    solution: |-
      int a = 20;
      int b = 30;
      printf("%d", (a + b) / 2);
    right:
      - |
        int a = 20, b = 30;
        int sum = a + b;
        printf("%d", sum / 2);
    wrong:
      - |-
        int a = 20;
        int b = 30;
        printf("%d", a + (b / 2));

  - id: remainder
    type: info
    title: { en: What is left over, es: Lo que sobra }
    body:
      en: |
        Dividing two whole numbers gives a whole number: C drops the decimals. The `%` sign gives the **remainder**.

        ```c
        int each = 14 / 4; // 3
        int left = 14 % 4; // 2
        ```

        Share 14 LEDs among 4 friends: each gets 3, and 2 are left.
      es: |
        Dividir dos enteros da un entero: C descarta los decimales. El signo `%` da el **resto**.

        ```c
        int each = 14 / 4; // 3
        int left = 14 % 4; // 2
        ```

        Reparte 14 LED entre 4 amigos: a cada uno le tocan 3 y sobran 2.

  - id: division
    type: quiz
    title: { en: Whole-number division, es: División entera }
    body: { en: What does this print?, es: ¿Qué imprime esto? }
    isPrediction: true
    figure:
      code: |
        printf("%d", 9 / 2);
    options:
      - text: '4.5'
        explanation:
          en: Both numbers are whole, so the answer is whole too.
          es: Los dos números son enteros, así que el resultado también.
      - text: '5'
        explanation:
          en: C does not round up. It drops the decimals.
          es: 'C no redondea hacia arriba: descarta los decimales.'
      - text: '4'
        isCorrect: true
        output: '4'
        explanation: { en: 2 fits into 9 four whole times., es: El 2 cabe cuatro veces enteras en el 9. }
      - text: '1'
        explanation: { en: 'That is the remainder, `9 % 2`.', es: 'Ese es el resto, `9 % 2`.' }

  - id: stopwatch
    type: cExercise
    title: { en: Minutes and seconds, es: Minutos y segundos }
    body:
      en: A timer counted 135 seconds. Replace both zeros to split `total` into minutes and leftover seconds.
      es: Un cronómetro contó 135 segundos. Cambia los dos ceros para separar `total` en minutos y segundos sobrantes.
    example:
      source: |-
        int cm = 250;
        printf("%d m ", cm / 100);
        printf("%d cm", cm % 100);
      expectedOutput: 2 m 50 cm
    expectedOutput: 2 min 15 s
    moreCases:
      - { values: { total: 250 }, expectedOutput: 4 min 10 s }
    starter: |-
      int total = 135;
      int m = 0;
      int s = 0;
      printf("%d min %d s", m, s);
    hints:
      - { en: A minute has 60 seconds., es: Un minuto tiene 60 segundos. }
      - en: '`/` gives the minutes, and `%` what is left.'
        es: '`/` da los minutos, y `%` lo que sobra.'
    solution: |-
      int total = 135;
      int m = total / 60;
      int s = total % 60;
      printf("%d min %d s", m, s);
    right:
      - |
        int total = 135;
        int m = total / 60;
        total = total - m * 60;
        printf("%d min %d s", m, total);
    wrong:
      - |-
        int total = 135;
        int m = total % 60;
        int s = total / 60;
        printf("%d min %d s", m, s);

id: 728ec186-df64-48ec-b653-a46bc90badd3
lessonId: 8686db70-0976-4661-bf7d-1caa06bc1932
title: { en: Repeat with while, es: Repite con while }
summary:
  en: Keep going for as long as a condition holds.
  es: Sigue mientras se cumpla una condición.
outcome:
  en: Now you can repeat code until something changes.
  es: Ya sabes repetir código hasta que algo cambie.
level: 3
coverCode: |-
  while (n) {
    n--;
  }
steps:
  - id: while
    type: info
    title: { en: Again and again, es: Una y otra vez }
    body:
      en: |
        `while` is like an `if` that goes back and asks again. It repeats until its condition is false.

        ```c
        int n = 1;
        while (n <= 3) {
          printf("%d\n", n);
          n++;
        }
        ```

        This prints 1, 2 and 3. `n++` is short for `n = n + 1`, and `n--` subtracts 1.
      es: |
        `while` («mientras») es como un `if` que vuelve a preguntar. Se repite hasta que su condición deja de cumplirse.

        ```c
        int n = 1;
        while (n <= 3) {
          printf("%d\n", n);
          n++;
        }
        ```

        Esto imprime 1, 2 y 3. `n++` es la forma corta de `n = n + 1`, y `n--` resta 1.

  - id: launch
    type: cExercise
    title: { en: Launch a rocket, es: Lanza un cohete }
    body:
      en: Count down from `n` to 1, one number on each line, before `GO` is printed.
      es: Cuenta hacia atrás desde `n` hasta 1, un número por línea, antes de que se imprima `GO`.
    example:
      source: |-
        int n = 1;
        while (n <= 3) {
          printf("%d\n", n);
          n++;
        }
      expectedOutput: |-
        1
        2
        3
    input: '3'
    expectedOutput: |-
      3
      2
      1
      GO
    moreCases:
      - input: '5'
        expectedOutput: |-
          5
          4
          3
          2
          1
          GO
      - { input: '0', expectedOutput: GO }
    starter: |-
      int n;
      scanf("%d", &n);

      printf("GO");
    hints:
      - { en: Repeat while `n > 0`., es: Repite mientras `n > 0`. }
      - en: In the loop, print `n` and then subtract 1.
        es: Dentro del bucle, imprime `n` y luego réstale 1.
    solution: |-
      int n;
      scanf("%d", &n);
      while (n > 0) {
        printf("%d\n", n);
        n--;
      }
      printf("GO");
    wrong:
      - |-
        int n;
        scanf("%d", &n);
        while (n >= 0) printf("%d\n", n--);
        printf("GO");

  - id: endless
    type: quiz
    title: { en: When does it end?, es: ¿Cuándo termina? }
    body:
      en: |
        How many stars does this print?

        ```c
        int n = 0;
        while (n < 3) {
          printf("*");
        }
        ```
      es: |
        ¿Cuántos asteriscos imprime esto?

        ```c
        int n = 0;
        while (n < 3) {
          printf("*");
        }
        ```
    options:
      - text: '3'
        explanation:
          en: That would need `n++` in the loop.
          es: Para eso haría falta `n++` dentro del bucle.
      - text: '0'
        explanation:
          en: 0 is less than 3, so the loop does start.
          es: 0 es menor que 3, así que el bucle sí empieza.
      - text: { en: It never stops, es: No se detiene nunca }
        isCorrect: true
        explanation:
          en: Nothing changes `n`, so the condition stays true forever.
          es: Nada cambia `n`, así que la condición se cumple siempre.

  - id: doubling
    type: cExercise
    title: { en: Keep doubling, es: Sigue duplicando }
    body:
      en: Start at 1 and double the value again and again. Print the first value that is greater than `limit`.
      es: Empieza en 1 y duplica el valor una y otra vez. Imprime el primer valor mayor que `limit`.
    example:
      source: |-
        int n = 100;
        while (n > 10) {
          n = n / 2;
        }
        printf("%d", n);
      expectedOutput: '6'
    input: '100'
    expectedOutput: '128'
    moreCases:
      - { input: '8', expectedOutput: '16' }
      - { input: '1000', expectedOutput: '1024' }
      - { input: '0', expectedOutput: '1' }
    starter: |-
      int limit;
      scanf("%d", &limit);
      int value = 1;

      printf("%d", value);
    hints:
      - en: Go on while `value` is less than or equal to `limit`.
        es: Sigue mientras `value` sea menor o igual que `limit`.
    solution: |-
      int limit;
      scanf("%d", &limit);
      int value = 1;
      while (value <= limit) {
        value = value * 2;
      }
      printf("%d", value);
    wrong:
      - |-
        int limit;
        scanf("%d", &limit);
        int value = 1;
        while (value < limit) value *= 2;
        printf("%d", value);

  - id: stop-value
    type: info
    title: { en: Read until a signal, es: Lee hasta una señal }
    body:
      en: |
        When you do not know how many numbers will come, agree on one that means "the end", such as 0.

        ```c
        scanf("%d", &n);
        while (n != 0) {
          count++;
          scanf("%d", &n);
        }
        ```

        Read once before the loop, and again at the end of each round.
      es: |
        Si no sabes cuántos números llegarán, elige uno que signifique «fin», como el 0.

        ```c
        scanf("%d", &n);
        while (n != 0) {
          count++;
          scanf("%d", &n);
        }
        ```

        Lee una vez antes del bucle, y otra al final de cada vuelta.

  - id: total
    type: cExercise
    title: { en: Add them all, es: Súmalos todos }
    body:
      en: Read numbers until a 0 arrives, and add each one to `total`.
      es: Lee números hasta que llegue un 0, y suma cada uno a `total`.
    example:
      source: |-
        int n, count = 0;
        scanf("%d", &n);
        while (n != 0) {
          count++;
          scanf("%d", &n);
        }
        printf("%d", count);
      input: 7 7 0
      expectedOutput: '2'
    input: 5 10 20 0
    expectedOutput: '35'
    moreCases:
      - { input: 8 0, expectedOutput: '8' }
      - { input: '0', expectedOutput: '0' }
      - { input: 1 1 1 1 1 1 0, expectedOutput: '6' }
    starter: |-
      int n, total = 0;
      scanf("%d", &n);

      printf("%d", total);
    hints:
      - en: In the loop, add `n` first and read the next number after that.
        es: Dentro del bucle, suma `n` primero y lee el siguiente número después.
    solution: |-
      int n, total = 0;
      scanf("%d", &n);
      while (n != 0) {
        total = total + n;
        scanf("%d", &n);
      }
      printf("%d", total);
    wrong:
      - |-
        int n, total = 0;
        scanf("%d", &n);
        while (n != 0) {
          scanf("%d", &n);
          total += n;
        }
        printf("%d", total);

id: 527f51f9-5984-4ecd-83b0-7092f4bbbf42
lessonId: 983b6d64-f2f1-4f23-abf1-0fc104d83e66
title: { en: Read input, es: Lee la entrada }
summary:
  en: Let the user give your program numbers.
  es: Deja que el usuario le dé números a tu programa.
outcome:
  en: Now your programs work with any number they are given.
  es: Ahora tus programas funcionan con cualquier número que reciban.
level: 2
coverCode: |-
  scanf(
   "%d", &n
  );
steps:
  - id: scanf
    type: info
    title: { en: Ask for a number, es: Pide un número }
    body:
      en: |
        **Input** is what a user types for a program. `scanf` reads a number from it into a variable.

        ```c
        int n;
        scanf("%d", &n);
        ```

        The `&` tells `scanf` where the variable is. Do not leave it out.

        From now on, **Check** types the input for you, and tries several. Your program must work for all of them.
      es: |
        La **entrada** es lo que alguien escribe para un programa. `scanf` lee de ella un número y lo guarda en una variable.

        ```c
        int n;
        scanf("%d", &n);
        ```

        El `&` le dice a `scanf` dónde está la variable. No lo olvides.

        Desde ahora, **Probar** escribe la entrada por ti y prueba varias. Tu programa debe funcionar con todas.

  - id: double
    type: cExercise
    title: { en: Double it, es: El doble }
    body:
      en: The program reads a number into `n`. Print twice that number.
      es: El programa lee un número en `n`. Imprime el doble de ese número.
    example:
      source: |-
        int n;
        scanf("%d", &n);
        printf("%d", n + 1);
      input: '9'
      expectedOutput: '10'
    input: '4'
    expectedOutput: '8'
    moreCases:
      - { input: '21', expectedOutput: '42' }
      - { input: '0', expectedOutput: '0' }
    starter: |+
      int n;
      scanf("%d", &n);

    hints:
      - en: Calculate with `n`, because the number changes each time.
        es: Calcula con `n`, porque el número cambia cada vez.
    solution: |
      int n;
      scanf("%d", &n);
      printf("%d", n * 2);
    wrong:
      - |
        int n;
        scanf("%d", &n);
        printf("8");

  - id: ampersand
    type: quiz
    title: { en: Spot the right line, es: Elige la línea correcta }
    body:
      en: Which line reads a whole number into `age`?
      es: ¿Qué línea lee un número entero en `age`?
    options:
      - text: scanf("%d", age);
        explanation:
          en: Without `&`, `scanf` does not know where to put the number.
          es: Sin `&`, `scanf` no sabe dónde guardar el número.
      - text: printf("%d", age);
        explanation:
          en: '`printf` writes output. It reads nothing.'
          es: '`printf` escribe la salida. No lee nada.'
      - text: scanf("%d", &age);
        isCorrect: true
        explanation:
          en: '`%d` asks for a whole number, and `&age` says where it goes.'
          es: '`%d` pide un entero, y `&age` dice dónde guardarlo.'

  - id: battery
    type: cExercise
    title: { en: Read it yourself, es: Léelo tú }
    body:
      en: Read the percentage of a battery that has been used. Print the percentage that is left.
      es: Lee qué porcentaje de una batería se ha gastado. Imprime el porcentaje que queda.
    example:
      source: |-
        int days;
        scanf("%d", &days);
        printf("%d", days * 24);
      input: '2'
      expectedOutput: '48'
    input: '30'
    expectedOutput: '70'
    moreCases:
      - { input: '95', expectedOutput: '5' }
      - { input: '0', expectedOutput: '100' }
    starter: |+
      int used;

    hints:
      - en: First `scanf` into `&used`, then `printf`.
        es: Primero `scanf` con `&used`, y luego `printf`.
      - { en: What is left is 100 minus `used`., es: Lo que queda es 100 menos `used`. }
    solution: |
      int used;
      scanf("%d", &used);
      printf("%d", 100 - used);
    wrong:
      - |
        int used;
        scanf("%d", &used);
        printf("%d", used - 100);

  - id: two-numbers
    type: info
    title: { en: Read two numbers, es: Lee dos números }
    body:
      en: |
        Use one `%d` and one `&` for each number. In the input, spaces or new lines separate them.

        ```c
        int a, b;
        scanf("%d %d", &a, &b);
        ```

        With the input `3 8`, `a` gets 3 and `b` gets 8.
      es: |
        Usa un `%d` y un `&` por cada número. En la entrada van separados por espacios o saltos de línea.

        ```c
        int a, b;
        scanf("%d %d", &a, &b);
        ```

        Con la entrada `3 8`, `a` recibe el 3 y `b` el 8.

  - id: series
    type: cExercise
    title: { en: Resistors in a row, es: Resistencias en fila }
    body:
      en: Resistors in a row are **in series**, and their ohms add up. Read two resistances and print their total.
      es: Las resistencias en fila están **en serie**, y sus ohmios se suman. Lee dos valores e imprime el total.
    example:
      source: |-
        int w, h;
        scanf("%d %d", &w, &h);
        printf("%d", w * h);
      input: 3 4
      expectedOutput: '12'
    input: 220 330
    expectedOutput: '550'
    moreCases:
      - { input: 1000 4700, expectedOutput: '5700' }
      - { input: 10 10, expectedOutput: '20' }
    starter: |+
      int r1, r2;

    hints:
      - en: Read into `&r1` and `&r2`, then print `r1 + r2`.
        es: Lee en `&r1` y `&r2`, y luego imprime `r1 + r2`.
    solution: |
      int r1, r2;
      scanf("%d %d", &r1, &r2);
      printf("%d", r1 + r2);
    wrong:
      - |
        int r1, r2;
        scanf("%d", &r1);
        printf("%d", r1 + r1);

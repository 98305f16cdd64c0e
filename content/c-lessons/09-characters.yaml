id: e72b5532-37ae-4c8d-9757-2d51a723df4f
lessonId: a985e317-8c0c-49d7-812b-f0af0c3b96c5
title: { en: Letters and switch, es: Letras y switch }
summary:
  en: Read one-letter commands and act on them.
  es: Lee órdenes de una letra y responde.
outcome:
  en: Now you can handle commands with char and switch.
  es: Ya sabes atender órdenes con char y switch.
level: 3
coverCode: |-
  switch (c)
   case 'F':
steps:
  - id: char
    type: info
    title: { en: One character, es: Un carácter }
    body:
      en: |
        A `char` holds one letter, digit or symbol, written between single quotes. Print it with `%c`.

        ```c
        char c = 'A';
        printf("%c", c);     // A
        printf("%d", c);     // 65
        printf("%c", c + 2); // C
        ```

        Inside, every character is a number, and the letters are numbered in order. To read one, use `" %c"`: the space skips any blanks before it.
      es: |
        Un `char` guarda una letra, una cifra o un símbolo, entre comillas simples. Se imprime con `%c`.

        ```c
        char c = 'A';
        printf("%c", c);     // A
        printf("%d", c);     // 65
        printf("%c", c + 2); // C
        ```

        Por dentro, cada carácter es un número, y las letras van numeradas en orden. Para leer uno usa `" %c"`: el espacio se salta los espacios y saltos de línea que haya delante.

  - id: next-letter
    type: cExercise
    title: { en: The next letter, es: La letra siguiente }
    body:
      en: The program reads a letter. Print the one that comes after it.
      es: El programa lee una letra. Imprime la que va después.
    example:
      source: |-
        char c;
        scanf(" %c", &c);
        printf("%c%c", c, c);
      input: z
      expectedOutput: zz
    input: A
    expectedOutput: B
    moreCases:
      - { input: r, expectedOutput: s }
      - { input: Y, expectedOutput: Z }
    starter: |+
      char c;
      scanf(" %c", &c);

    hints:
      - { en: 'Add 1, and print with `%c`.', es: Suma 1 e imprime con `%c`. }
    solution: |
      char c;
      scanf(" %c", &c);
      printf("%c", c + 1);
    wrong:
      - |
        char c;
        scanf(" %c", &c);
        printf("%d", c + 1);

  - id: switch
    type: info
    title: { en: Pick a case, es: Elige un caso }
    body:
      en: |
        `switch` jumps to the `case` that matches a value. `break` leaves the switch, and `default` runs when no case matches.

        ```c
        switch (c) {
          case 'H':
            printf("HIGH");
            break;
          default:
            printf("?");
        }
        ```

        Without `break`, C carries on into the next case.
      es: |
        `switch` salta al `case` que coincide con un valor. `break` sale del switch, y `default` se ejecuta si no coincide ningún caso.

        ```c
        switch (c) {
          case 'H':
            printf("HIGH");
            break;
          default:
            printf("?");
        }
        ```

        Sin `break`, C sigue con el caso siguiente.

  - id: servo-commands
    type: cExercise
    title: { en: Steer a servo, es: Dirige un servo }
    body:
      en: '`L` already prints the angle 0. Add `C` for 90 and `R` for 180.'
      es: '`L` ya imprime el ángulo 0. Añade `C` para 90 y `R` para 180.'
    example:
      source: |-
        switch ('B') {
          case 'A':
            printf("1");
            break;
          case 'B':
            printf("2");
            break;
        }
      expectedOutput: '2'
    input: C
    expectedOutput: '90'
    moreCases:
      - { input: R, expectedOutput: '180' }
      - { input: L, expectedOutput: '0' }
      - { input: X, expectedOutput: '?' }
    starter: |-
      char c;
      scanf(" %c", &c);
      switch (c) {
        case 'L':
          printf("0");
          break;

        default:
          printf("?");
      }
    hints:
      - en: Each new case takes three lines, like the one for `L`.
        es: Cada caso nuevo ocupa tres líneas, como el de `L`.
      - en: End each case with `break;`.
        es: Termina cada caso con `break;`.
    solution: |-
      char c;
      scanf(" %c", &c);
      switch (c) {
        case 'L':
          printf("0");
          break;
        case 'C':
          printf("90");
          break;
        case 'R':
          printf("180");
          break;
        default:
          printf("?");
      }
    wrong:
      - |-
        char c;
        scanf(" %c", &c);
        switch (c) {
          case 'L':
            printf("0");
            break;
          case 'C': printf("90");
          case 'R': printf("180");
          default:
            printf("?");
        }

  - id: no-break
    type: quiz
    title: { en: A missing break, es: Falta un break }
    body: { en: What does this print?, es: ¿Qué imprime esto? }
    isPrediction: true
    figure:
      code: |
        switch (1) {
          case 1: printf("A");
          case 2: printf("B"); break;
          case 3: printf("C");
        }
    options:
      - text: A
        explanation:
          en: Case 1 has no `break`, so C does not stop after the A.
          es: El caso 1 no tiene `break`, así que C no se detiene tras la A.
      - text: AB
        isCorrect: true
        output: AB
        explanation:
          en: C starts at case 1 and goes on until the first `break`.
          es: C empieza en el caso 1 y sigue hasta el primer `break`.
      - text: ABC
        explanation:
          en: The `break` after the B leaves the switch before the C.
          es: El `break` que sigue a la B sale del switch antes de la C.

  - id: calculator
    type: cExercise
    title: { en: A calculator, es: Una calculadora }
    body:
      en: The program reads a calculation such as `6 * 7`. Print its result. The sign `op` can be `+`, `-` or `*`.
      es: El programa lee una operación como `6 * 7`. Imprime el resultado. El signo `op` puede ser `+`, `-` o `*`.
    example:
      source: |-
        char op = '/';
        switch (op) {
          case '/':
            printf("%d", 8 / 2);
            break;
        }
      expectedOutput: '4'
    input: 6 * 7
    expectedOutput: '42'
    moreCases:
      - { input: 2 + 3, expectedOutput: '5' }
      - { input: 4 - 9, expectedOutput: '-5' }
    starter: |+
      int a, b;
      char op;
      scanf("%d %c %d", &a, &op, &b);

    hints:
      - en: Switch on `op`, with one case for each sign, such as `case '+':`.
        es: Haz un switch sobre `op`, con un caso por signo, como `case '+':`.
    solution: |
      int a, b;
      char op;
      scanf("%d %c %d", &a, &op, &b);
      switch (op) {
        case '+':
          printf("%d", a + b);
          break;
        case '-':
          printf("%d", a - b);
          break;
        case '*':
          printf("%d", a * b);
          break;
      }
    wrong:
      - |
        int a, b;
        char op;
        scanf("%d %c %d", &a, &op, &b);
        printf("%d", a * b);

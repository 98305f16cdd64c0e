id: d5d38dc6-8ad3-41b8-a29c-3d9748f94a9a
lessonId: 41df29db-1d05-42ff-8f6d-0985114415d1
title: { en: 'And, or, else if', es: 'Y, o, si no' }
summary:
  en: Choose among many cases and combine conditions.
  es: Elige entre varios casos y combina condiciones.
outcome:
  en: Now you can write rules with several conditions.
  es: Ya sabes escribir reglas con varias condiciones.
level: 2
coverCode: |-
  a > 0 &&
   a < 9
steps:
  - id: else-if
    type: info
    title: { en: More than two ways, es: Más de dos caminos }
    body:
      en: |
        `else if` adds another question. C asks them from the top and runs only the first part whose condition is true.

        ```c
        if (n > 0) {
          printf("+");
        } else if (n < 0) {
          printf("-");
        } else {
          printf("0");
        }
        ```

        The last `else` catches everything that is left.
      es: |
        `else if` añade otra pregunta. C las hace desde arriba y solo ejecuta la primera parte cuya condición se cumple.

        ```c
        if (n > 0) {
          printf("+");
        } else if (n < 0) {
          printf("-");
        } else {
          printf("0");
        }
        ```

        El último `else` recoge todo lo demás.

  - id: parking-bars
    type: cExercise
    title: { en: Parking bars, es: Barras de estacionamiento }
    body:
      en: Print `###` when `cm` is below 10, `##` when it is below 30, and `#` otherwise.
      es: Imprime `###` si `cm` es menor que 10, `##` si es menor que 30 y `#` en los demás casos.
    example:
      source: |-
        int score = 70;
        if (score >= 90) {
          printf("A");
        } else if (score >= 60) {
          printf("B");
        } else {
          printf("C");
        }
      expectedOutput: B
    input: '5'
    expectedOutput: '###'
    moreCases:
      - { input: '9', expectedOutput: '###' }
      - { input: '10', expectedOutput: '##' }
      - { input: '29', expectedOutput: '##' }
      - { input: '30', expectedOutput: '#' }
    starter: |+
      int cm;
      scanf("%d", &cm);

    hints:
      - en: 'Ask about 10 first: 5 is below 30 too.'
        es: 'Pregunta primero por el 10: el 5 también es menor que 30.'
    solution: |
      int cm;
      scanf("%d", &cm);
      if (cm < 10) {
        printf("###");
      } else if (cm < 30) {
        printf("##");
      } else {
        printf("#");
      }
    wrong:
      - |
        int cm;
        scanf("%d", &cm);
        if (cm < 30) {
          printf("##");
        } else if (cm < 10) {
          printf("###");
        } else {
          printf("#");
        }

  - id: and-or
    type: info
    title: { en: Join conditions, es: Une condiciones }
    body:
      en: |
        `&&` means **and**: both sides must be true. `||` means **or**: one side is enough.

        ```c
        if (door == 1 && night == 1)
        if (left == 1 || right == 1)
        ```

        Each side is a whole comparison of its own.
      es: |
        `&&` significa **y**: deben cumplirse los dos lados. `||` significa **o**: basta con uno.

        ```c
        if (door == 1 && night == 1)
        if (left == 1 || right == 1)
        ```

        Cada lado es una comparación completa.

  - id: between
    type: quiz
    title: { en: Between two numbers, es: Entre dos números }
    body:
      en: Tap the line whose condition is true only when `n` is from 1 to 6.
      es: Toca la línea cuya condición solo se cumple si `n` va de 1 a 6.
    figure:
      code: |
        int n = 100;
        if (1 <= n <= 6) n = 0;
        if (n >= 1 || n <= 6) n = 0;
        if (n >= 1 && n <= 6) n = 0;
    options:
      - line: 1 <= n
        explanation:
          en: C works out `1 <= n` first and gets 0 or 1. Both are below 6, so this is always true.
          es: C calcula primero `1 <= n` y obtiene 0 o 1. Los dos son menores que 6, así que siempre se cumple.
      - line: '||'
        explanation:
          en: With **or**, 100 passes too, because it is at least 1.
          es: Con **o** también vale el 100, porque es al menos 1.
      - line: '&&'
        isCorrect: true
        explanation:
          en: Both limits must hold, so they are joined with **and**.
          es: Deben cumplirse los dos límites, así que se unen con **y**.
      - explanation:
          en: That line has no condition. Look at the three with `if`.
          es: Esa línea no tiene condición. Mira las tres que llevan `if`.

  - id: comfortable
    type: cExercise
    title: { en: Just right, es: Temperatura ideal }
    body:
      en: Print `OK` when the temperature `t` is from 18 to 25, both included. Otherwise print `NO`.
      es: Imprime `OK` si la temperatura `t` va de 18 a 25, ambos incluidos. Si no, imprime `NO`.
    example:
      source: |-
        int pin = 7;
        if (pin >= 0 && pin <= 13) {
          printf("OK");
        }
      expectedOutput: OK
    input: '21'
    expectedOutput: OK
    moreCases:
      - { input: '17', expectedOutput: NO }
      - { input: '18', expectedOutput: OK }
      - { input: '25', expectedOutput: OK }
      - { input: '26', expectedOutput: NO }
    starter: |+
      int t;
      scanf("%d", &t);

    hints:
      - en: Join `t >= 18` and `t <= 25` with `&&`.
        es: Une `t >= 18` y `t <= 25` con `&&`.
    solution: |
      int t;
      scanf("%d", &t);
      if (t >= 18 && t <= 25) {
        printf("OK");
      } else {
        printf("NO");
      }
    wrong:
      - |
        int t;
        scanf("%d", &t);
        if (t >= 18 || t <= 25) {
          printf("OK");
        } else {
          printf("NO");
        }

  - id: robot-stop
    type: cExercise
    title: { en: Stop the robot, es: Detén el robot }
    body:
      en: Print `STOP` when `cm` is below 15 or `button` is 1. Otherwise print `GO`.
      es: Imprime `STOP` si `cm` es menor que 15 o si `button` vale 1. Si no, imprime `GO`.
    example:
      source: |-
        int day = 7;
        if (day == 6 || day == 7) {
          printf(":)");
        }
      expectedOutput: :)
    input: 10 0
    expectedOutput: STOP
    moreCases:
      - { input: 50 1, expectedOutput: STOP }
      - { input: 14 0, expectedOutput: STOP }
      - { input: 15 0, expectedOutput: GO }
      - { input: 5 1, expectedOutput: STOP }
    starter: |+
      int cm, button;
      scanf("%d %d", &cm, &button);

    hints:
      - en: One reason is enough to stop, so use `||`.
        es: Basta un motivo para detenerse, así que usa `||`.
    solution: |
      int cm, button;
      scanf("%d %d", &cm, &button);
      if (cm < 15 || button == 1) {
        printf("STOP");
      } else {
        printf("GO");
      }
    wrong:
      - |
        int cm, button;
        scanf("%d %d", &cm, &button);
        if (cm < 15 && button == 1) {
          printf("STOP");
        } else {
          printf("GO");
        }

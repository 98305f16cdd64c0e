id: a94ea600-0c25-4f59-b106-094a0abe9f36
lessonId: fbf48283-0871-4fea-b117-d4bfe2d1fc5e
title: { en: Fix mistakes, es: Corrige errores }
summary:
  en: Read an error message and repair the code.
  es: Lee un mensaje de error y repara el código.
outcome:
  en: Now you can find and fix the commonest mistakes.
  es: Ya sabes encontrar y corregir los errores más comunes.
level: 1
coverCode: |-
  // oops
  printf(
   "OK");
teaches: [compile-error]
steps:
  - id: errors-are-clues
    type: info
    title: { en: Errors are clues, es: Los errores son pistas }
    body:
      en: |
        Before a program runs, a **compiler** reads it. If one symbol is missing, the compiler stops and tells you the line.

        ```c
        printf("OK")
        ```

        This line lacks its `;`. Every programmer makes slips like this daily. Read the message, go to that line, and fix one thing at a time.
      es: |
        Antes de ejecutar un programa, lo lee un **compilador**. Si falta un solo símbolo, se detiene y te dice en qué línea.

        ```c
        printf("OK")
        ```

        A esta línea le falta el `;`. Quien programa comete fallos así a diario. Lee el mensaje, ve a esa línea y corrige una cosa cada vez.

  - id: semicolon
    type: cExercise
    title: { en: Something is missing, es: Falta algo }
    body:
      en: Press **Check** and read the message. Then fix the program.
      es: Pulsa **Probar** y lee el mensaje. Luego corrige el programa.
    example:
      source: |-
        printf("A\n");
        printf("B\n");
      expectedOutput: |-
        A
        B
    expectedOutput: |-
      LED
      ON
    starter: |-
      printf("LED\n")
      printf("ON\n");
    hints:
      - en: Compare the ends of the two `printf` lines.
        es: Compara el final de las dos líneas con `printf`.
    solution: |-
      printf("LED\n");
      printf("ON\n");
    wrong:
      - |-
        printf("LED\n"):
        printf("ON\n");

  - id: capitals
    type: quiz
    title: { en: Capital letters, es: Mayúsculas }
    body:
      en: Only one of these three lines can print OK. Tap it.
      es: Solo una de estas tres líneas puede imprimir OK. Tócala.
    figure:
      code: |
        Printf("OK");
        printf("OK");
        printf(OK);
    options:
      - line: Printf
        explanation:
          en: In C, `Printf` and `printf` are different names. Only the lower-case one exists.
          es: En C, `Printf` y `printf` son nombres distintos. Solo existe el que va en minúsculas.
      - line: printf("
        isCorrect: true
        explanation:
          en: The name is in lower case, and the quotes and brackets come in pairs.
          es: El nombre va en minúsculas, y las comillas y los paréntesis van en pareja.
      - line: printf(OK
        explanation:
          en: Without quotes, C looks for something named `OK` and finds nothing.
          es: Sin comillas, C busca algo que se llame `OK` y no lo encuentra.
      - explanation:
          en: That line prints nothing. Look at the three with OK.
          es: Esa línea no imprime nada. Mira las tres que llevan OK.

  - id: two-mistakes
    type: cExercise
    title: { en: Two mistakes, es: Dos errores }
    body:
      en: Each `printf` line has one mistake. Fix the first, check again, then fix the second.
      es: Cada línea con `printf` tiene un error. Corrige el primero, comprueba otra vez y corrige el segundo.
    example:
      source: printf("GND\n");
      expectedOutput: GND
    expectedOutput: |-
      Uno
      5V
    starter: |-
      Printf("Uno\n");
      printf("5V\n);
    hints:
      - en: Look at the first letter of each line.
        es: Fíjate en la primera letra de cada línea.
      - en: Text needs a quote at both ends.
        es: Un texto necesita comillas al principio y al final.
    solution: |-
      printf("Uno\n");
      printf("5V\n");
    wrong:
      - |-
        printf("Uno\n");
        printf("5V\n);

  - id: comments
    type: info
    title: { en: Notes to yourself, es: Notas para ti }
    body:
      en: |
        C skips everything from `//` to the end of the line. That is a **comment**. Use one to leave a note, or to switch a line off without deleting it.

        ```c
        // printf("A");
        printf("B");
        ```

        This prints only `B`.
      es: |
        C se salta todo desde `//` hasta el final de la línea. Eso es un **comentario**. Sirve para dejar una nota o para desactivar una línea sin borrarla.

        ```c
        // printf("A");
        printf("B");
        ```

        Esto solo imprime `B`.

  - id: comment-out
    type: cExercise
    title: { en: Switch a line off, es: Desactiva una línea }
    body:
      en: The wrong line is switched off. Move the `//` so that the program prints `1`, `2` and `3`.
      es: Está desactivada la línea equivocada. Mueve las `//` para que el programa imprima `1`, `2` y `3`.
    example:
      source: |-
        // printf("A\n");
        printf("B\n");
      expectedOutput: B
    expectedOutput: |-
      1
      2
      3
    starter: |-
      printf("1\n");
      // printf("2\n");
      printf("99\n");
      printf("3\n");
    hints:
      - en: Remove `//` from the line with 2, and put it before the line with 99.
        es: Quita `//` de la línea del 2 y ponlo delante de la línea del 99.
    solution: |-
      printf("1\n");
      printf("2\n");
      // printf("99\n");
      printf("3\n");
    wrong:
      - |-
        printf("1\n");
        printf("2\n");
        printf("99\n");
        printf("3\n");

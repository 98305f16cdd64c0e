id: 1046ebd1-39c6-46ad-9267-a3c2c02911f2
lessonId: dbd76630-97af-4c6a-9b57-cef37679d7da
title: { en: Say hello, es: Di hola }
summary:
  en: Write a C program that prints text.
  es: Escribe un programa en C que imprima texto.
outcome: { en: Now you can print text from C., es: Ya sabes imprimir texto desde C. }
level: 1
coverCode: |-
  printf(
   "Hello"
  );
steps:
  - id: first-program
    type: info
    title: { en: Your first C program, es: Tu primer programa en C }
    body:
      en: |
        Arduino programs are written in C, with some extras from its relative, C++. A C program starts at `main` and follows the instructions between `{` and `}`, from top to bottom.

        ```c
        #include <stdio.h>

        int main(void) {
          printf("Hi");
          return 0;
        }
        ```

        `printf` prints the text between the quotes. Every instruction ends with a semicolon.

        The first line loads the printing tools, and `return 0` means "all went well". Leave those lines as they are.
      es: |
        Los programas de Arduino se escriben en C, con algunos añadidos de su pariente C++. Un programa en C empieza en `main` y sigue las instrucciones entre `{` y `}`, de arriba abajo.

        ```c
        #include <stdio.h>

        int main(void) {
          printf("Hi");
          return 0;
        }
        ```

        `printf` imprime el texto que va entre comillas. Cada instrucción termina con punto y coma.

        La primera línea carga las herramientas para imprimir, y `return 0` significa «todo salió bien». Deja esas líneas como están.

  - id: print-hello
    type: cExercise
    title: { en: Print the word Hello, es: Imprime la palabra Hello }
    body:
      en: Make the program print `Hello`, with a capital H.
      es: Haz que el programa imprima `Hello` («hola» en inglés), con H mayúscula.
    example:
      source: printf("Hi");
      expectedOutput: Hi
    expectedOutput: Hello
    starter: printf("");
    hints:
      - en: Type the word between the two quotes.
        es: Escribe la palabra entre las dos comillas.
    solution: printf("Hello");
    wrong:
      - printf("hello");

  - id: new-line
    type: info
    title: { en: Start a new line, es: Empieza otra línea }
    body:
      en: |
        `printf` never moves to the next line by itself. Put `\n` where a line should end: a backslash, then the letter n.

        ```c
        printf("ON\n");
        printf("OFF\n");
        ```

        This prints `ON`, and `OFF` under it.
      es: |
        `printf` nunca salta de línea por su cuenta. Pon `\n` donde deba terminar la línea: una barra invertida y la letra n.

        ```c
        printf("ON\n");
        printf("OFF\n");
        ```

        Esto imprime `ON` y, debajo, `OFF`.

  - id: countdown
    type: cExercise
    title: { en: Count down, es: Cuenta atrás }
    body:
      en: Print `3`, `2` and `1`, each on its own line.
      es: Imprime `3`, `2` y `1`, cada uno en su línea.
    example:
      source: |-
        printf("A\n");
        printf("B\n");
      expectedOutput: |-
        A
        B
    expectedOutput: |-
      3
      2
      1
    starter: |-
      printf("3");
      printf("2");
    hints:
      - en: End each text with `\n`, inside the quotes.
        es: Termina cada texto con `\n`, dentro de las comillas.
      - { en: Add a third `printf` for the 1., es: Añade un tercer `printf` para el 1. }
    solution: |-
      printf("3\n");
      printf("2\n");
      printf("1\n");
    wrong:
      - printf("3/n2/n1");

  - id: no-new-line
    type: quiz
    title: { en: Two prints, es: Dos printf }
    body: { en: What does this print?, es: ¿Qué imprime esto? }
    isPrediction: true
    figure:
      code: |
        printf("Ro");
        printf("bot");
    options:
      - text: Ro bot
        explanation:
          en: There is no space between the quotes, and `printf` adds none.
          es: No hay ningún espacio entre las comillas, y `printf` no lo añade.
      - text: { en: 'Ro, and bot under it', es: 'Ro y, debajo, bot' }
        explanation:
          en: A new line in your code is not a new line in the output. That takes `\n`.
          es: Una línea nueva en el código no es una línea nueva en la salida. Para eso hace falta `\n`.
      - text: Robot
        isCorrect: true
        output: Robot
        explanation:
          en: The second `printf` carries on exactly where the first one stopped.
          es: El segundo `printf` sigue justo donde terminó el primero.

  - id: robot-face
    type: cExercise
    title: { en: Draw a robot, es: Dibuja un robot }
    body:
      en: Print this robot face, three lines tall. Spaces count too.
      es: Imprime esta cara de robot, de tres líneas. Los espacios también cuentan.
    example:
      source: |-
        printf("* *\n");
        printf("---\n");
      expectedOutput: |-
        * *
        ---
    expectedOutput: |-
      #####
      #o o#
      #####
    starter: |+
      printf("#####\n");

    hints:
      - { en: Use one `printf` for each line., es: Usa un `printf` para cada línea. }
      - en: The eyes are two small letters o with a space between them.
        es: Los ojos son dos letras o minúsculas con un espacio en medio.
    solution: |
      printf("#####\n");
      printf("#o o#\n");
      printf("#####\n");
    wrong:
      - |
        printf("#####\n");
        printf("#oo#\n#####\n");

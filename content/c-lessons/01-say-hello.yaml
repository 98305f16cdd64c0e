id: 1046ebd1-39c6-46ad-9267-a3c2c02911f2
lessonId: dbd76630-97af-4c6a-9b57-cef37679d7da
title: { en: Say hello, es: Di hola }
summary: { en: Write a C program that prints text., es: Escribe un programa en C que imprima texto. }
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
        A C program starts at `main`, and follows the instructions between `{` and `}` from top to bottom.

        ```c
        printf("Hi");
        ```

        `printf` prints the text between the quotes. Every instruction ends with a semicolon.
      es: |
        Un programa en C empieza en `main` y sigue las instrucciones entre `{` y `}`, de arriba abajo.

        ```c
        printf("Hi");
        ```

        `printf` imprime el texto que va entre comillas. Cada instrucción termina con punto y coma.

  - id: print-hello
    type: cExercise
    title: { en: Print the word Hello, es: Imprime la palabra Hello }
    body:
      en: Make the program print `Hello`, with a capital H.
      es: Haz que el programa imprima `Hello` («hola» en inglés), con H mayúscula.
    example:
      source: |
        #include <stdio.h>

        int main(void) {
          printf("Hi");
          return 0;
        }
      expectedOutput: Hi
    expectedOutput: Hello
    starter: |
      #include <stdio.h>

      int main(void) {
        printf("");
        return 0;
      }
    hints:
      - { en: Type the word between the two quotes., es: Escribe la palabra entre las dos comillas. }
    solution: |
      #include <stdio.h>

      int main(void) {
        printf("Hello");
        return 0;
      }
    wrong:
      - |
        #include <stdio.h>
        int main(void) { printf("hello"); }

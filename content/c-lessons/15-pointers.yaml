id: 6d5b25f3-841d-4a94-ab41-13b44ee52d4a
lessonId: ce647515-8d9c-44a5-ac25-f4908a491f78
title: { en: Pointers, es: Punteros }
summary:
  en: Reach a variable through its address.
  es: Llega a una variable por su dirección.
outcome:
  en: Now you can let a function change your variables.
  es: Ya sabes dejar que una función cambie tus variables.
level: 5
coverCode: |-
  int *p
   = &n;
teaches: [runtime-error/nullPointer, runtime-error/badPointer, runtime-error/nullArgument, runtime-error/badArgument]
steps:
  - id: address
    type: info
    title: { en: Where a variable lives, es: Dónde vive una variable }
    body:
      en: |
        Every variable has an **address** in memory, and `&n` gives it. A **pointer** is a variable that holds an address.

        ```c
        int n = 5;
        int *p = &n;
        *p = 8;
        printf("%d", n); // 8
        ```

        `int *p` creates a pointer to an `int`. After that, `*p` means "the variable that `p` points to".
      es: |
        Cada variable tiene una **dirección** en la memoria, y `&n` la da. Un **puntero** es una variable que guarda una dirección.

        ```c
        int n = 5;
        int *p = &n;
        *p = 8;
        printf("%d", n); // 8
        ```

        `int *p` crea un puntero a un `int`. Desde entonces, `*p` significa «la variable a la que apunta `p`».

  - id: through-pointer
    type: cExercise
    title: { en: Follow the pointer, es: Sigue el puntero }
    body:
      en: '`p` points to whichever score is lower. Give that player 10 more points, using `p`.'
      es: '`p` apunta a la puntuación más baja. Dale 10 puntos más a ese jugador, usando `p`.'
    example:
      source: |-
        int n = 5;
        int *p = &n;
        *p = *p * 2;
        printf("%d", n);
      expectedOutput: '10'
    input: 3 20
    expectedOutput: 13 20
    moreCases:
      - { input: 15 4, expectedOutput: 15 14 }
      - { input: 20 20, expectedOutput: 30 20 }
    starter: |-
      int a, b;
      scanf("%d %d", &a, &b);
      int *p = &a;
      if (b < a) {
        p = &b;
      }

      printf("%d %d", a, b);
    hints:
      - en: Treat `*p` like any other variable.
        es: Trata `*p` como cualquier otra variable.
    solution: |-
      int a, b;
      scanf("%d %d", &a, &b);
      int *p = &a;
      if (b < a) {
        p = &b;
      }
      *p = *p + 10;
      printf("%d %d", a, b);
    wrong:
      - |-
        int a, b;
        scanf("%d %d", &a, &b);
        int *p = &a;
        if (b < a) {
          p = &b;
        }
        a = a + 10;
        printf("%d %d", a, b);

  - id: same-variable
    type: quiz
    title: { en: Not a copy, es: No es una copia }
    body: { en: What does this print?, es: ¿Qué imprime esto? }
    isPrediction: true
    figure:
      code: |
        int n = 1;
        int *p = &n;
        n = 9;
        printf("%d", *p);
    options:
      - text: '1'
        explanation:
          en: A pointer does not copy the value. It leads to `n`, which is 9 by now.
          es: Un puntero no copia el valor. Lleva hasta `n`, que ahora vale 9.
      - text: { en: An address, es: Una dirección }
        explanation:
          en: '`p` is the address. `*p` is the value stored there.'
          es: '`p` es la dirección. `*p` es el valor guardado allí.'
      - text: '9'
        isCorrect: true
        output: '9'
        explanation:
          en: '`*p` and `n` are two names for the same variable.'
          es: '`*p` y `n` son dos nombres de la misma variable.'

  - id: parameters
    type: info
    title: { en: Why scanf needs &, es: Por qué scanf necesita & }
    body:
      en: |
        A function gets copies, so it cannot change your variables. Give it an address, and it can.

        ```c
        void reset(int *p) {
          *p = 0;
        }
        ```

        `reset(&score);` sets `score` to 0. That is just what you have been doing with `scanf`.
      es: |
        Una función recibe copias, así que no puede cambiar tus variables. Si le das una dirección, sí puede.

        ```c
        void reset(int *p) {
          *p = 0;
        }
        ```

        `reset(&score);` pone `score` a 0. Es justo lo que has estado haciendo con `scanf`.

  - id: limit
    type: cExercise
    title: { en: Change the original, es: Cambia el original }
    body:
      en: Finish `limit`. If the variable that `p` points to is above 255, set it to 255.
      es: Termina `limit`. Si la variable a la que apunta `p` es mayor que 255, ponla en 255.
    example:
      source: |
        #include <stdio.h>

        void reset(int *p) {
          *p = 0;
        }

        int main(void) {
          int score = 7;
          reset(&score);
          printf("%d", score);
          return 0;
        }
      expectedOutput: '0'
    input: '300'
    expectedOutput: '255'
    moreCases:
      - { input: '80', expectedOutput: '80' }
      - { input: '256', expectedOutput: '255' }
      - { input: '254', expectedOutput: '254' }
      - main: |-
          int n = 999;
          limit(&n);
          printf("%d", n);
        expectedOutput: '255'
    starter: |
      #include <stdio.h>

      void limit(int *p) {
        
      }

      int main(void) {
        int level;
        scanf("%d", &level);
        limit(&level);
        printf("%d", level);
        return 0;
      }
    hints:
      - en: Use `*p` both to compare and to store.
        es: Usa `*p` tanto para comparar como para guardar.
    solution: |
      #include <stdio.h>

      void limit(int *p) {
        if (*p > 255) {
          *p = 255;
        }
      }

      int main(void) {
        int level;
        scanf("%d", &level);
        limit(&level);
        printf("%d", level);
        return 0;
      }
    wrong:
      - |
        #include <stdio.h>

        void limit(int *p) {
          *p = 255;
        }

        int main(void) {
          int level;
          scanf("%d", &level);
          limit(&level);
          printf("%d", level);
          return 0;
        }

  - id: swap
    type: cExercise
    title: { en: Swap two values, es: Intercambia dos valores }
    body:
      en: Finish `swap`, so that the two variables exchange their values.
      es: Termina `swap` para que las dos variables intercambien sus valores.
    example:
      source: |
        #include <stdio.h>

        void copy(int *to, int *from) {
          *to = *from;
        }

        int main(void) {
          int x = 1, y = 2;
          copy(&x, &y);
          printf("%d %d", x, y);
          return 0;
        }
      expectedOutput: 2 2
    input: 1 2
    expectedOutput: 2 1
    moreCases:
      - { input: 40 -3, expectedOutput: -3 40 }
      - main: |-
          int x = 7, y = 9;
          swap(&x, &y);
          printf("%d %d", x, y);
        expectedOutput: 9 7
    starter: |
      #include <stdio.h>

      void swap(int *a, int *b) {
        
      }

      int main(void) {
        int x, y;
        scanf("%d %d", &x, &y);
        swap(&x, &y);
        printf("%d %d", x, y);
        return 0;
      }
    hints:
      - en: Storing into `*a` erases its old value.
        es: Al guardar en `*a` se borra su valor anterior.
      - { en: Save `*a` in a new `int` first., es: Guarda antes `*a` en un `int` nuevo. }
    solution: |
      #include <stdio.h>

      void swap(int *a, int *b) {
        int saved = *a;
        *a = *b;
        *b = saved;
      }

      int main(void) {
        int x, y;
        scanf("%d %d", &x, &y);
        swap(&x, &y);
        printf("%d %d", x, y);
        return 0;
      }
    right:
      - |
        #include <stdio.h>
        void swap(int *a, int *b);
        int main() {
          int x, y;
          scanf("%d %d", &x, &y);
          swap(&x, &y);
          printf("%d %d", x, y);
        }
        void swap(int *a, int *b) {
          *a += *b;
          *b = *a - *b;
          *a -= *b;
        }
    wrong:
      - |
        #include <stdio.h>

        void swap(int *a, int *b) {
          *a = *b;
          *b = *a;
        }

        int main(void) {
          int x, y;
          scanf("%d %d", &x, &y);
          swap(&x, &y);
          printf("%d %d", x, y);
          return 0;
        }
      - |
        #include <stdio.h>
        void swap(int *a, int *b) {}
        int main(void) {
          int x, y;
          scanf("%d %d", &x, &y);
          swap(&x, &y);
          printf("%d %d", y, x);
        }

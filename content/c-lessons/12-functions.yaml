id: 5101f918-c637-4543-890c-7b8a22f71e20
lessonId: d19c3086-33d0-4575-949a-d3d82b16c6fb
title: { en: Your own functions, es: Tus propias funciones }
summary:
  en: Name a piece of code and use it anywhere.
  es: Ponle nombre a un trozo de código y úsalo donde quieras.
outcome:
  en: Now you can write functions that take and return values.
  es: Ya sabes escribir funciones que reciben y devuelven valores.
level: 4
coverCode: |-
  int f(int x)
   return x;
teaches: [runtime-error/stackOverflow]
steps:
  - id: define
    type: info
    title: { en: Teach C a new word, es: Enséñale a C una palabra }
    body:
      en: |
        A **function** is code with a name. Write it above `main`. A **parameter** is a variable that gets its value from each call.

        ```c
        void showPin(int pin) {
          printf("Pin %d\n", pin);
        }
        ```

        **Call** it with `showPin(13);` as often as you like. `void` means that it gives no value back.
      es: |
        Una **función** es código con nombre. Escríbela encima de `main`. Un **parámetro** es una variable que recibe su valor en cada llamada.

        ```c
        void showPin(int pin) {
          printf("Pin %d\n", pin);
        }
        ```

        **Llámala** con `showPin(13);` tantas veces como quieras. `void` significa que no devuelve ningún valor.

  - id: call
    type: cExercise
    title: { en: Call it twice, es: Llámala dos veces }
    body:
      en: '`drawBar` is ready. In `main`, call it once with `a` and once with `b`.'
      es: '`drawBar` ya está lista. En `main`, llámala una vez con `a` y otra con `b`.'
    example:
      source: |
        #include <stdio.h>

        void showPin(int pin) {
          printf("Pin %d\n", pin);
        }

        int main(void) {
          showPin(2);
          showPin(13);
          return 0;
        }
      expectedOutput: |-
        Pin 2
        Pin 13
    input: 2 5
    expectedOutput: |-
      ##
      #####
    moreCases:
      - input: 4 1
        expectedOutput: |-
          ####
          #
    starter: |
      #include <stdio.h>

      void drawBar(int n) {
        for (int i = 0; i < n; i++) {
          printf("#");
        }
        printf("\n");
      }

      int main(void) {
        int a, b;
        scanf("%d %d", &a, &b);
        
        return 0;
      }
    hints:
      - en: A call is the name, the value in brackets and a semicolon.
        es: Una llamada lleva el nombre, el valor entre paréntesis y un punto y coma.
    solution: |
      #include <stdio.h>

      void drawBar(int n) {
        for (int i = 0; i < n; i++) {
          printf("#");
        }
        printf("\n");
      }

      int main(void) {
        int a, b;
        scanf("%d %d", &a, &b);
        drawBar(a);
        drawBar(b);
        return 0;
      }
    wrong:
      - |
        #include <stdio.h>

        void drawBar(int n) {
          for (int i = 0; i < n; i++) {
            printf("#");
          }
          printf("\n");
        }

        int main(void) {
          int a, b;
          scanf("%d %d", &a, &b);
          drawBar(a + b);
          return 0;
        }

  - id: return
    type: info
    title: { en: Give an answer back, es: Devuelve una respuesta }
    body:
      en: |
        To give a value back, write its type in place of `void`, and end with `return`.

        ```c
        int square(int x) {
          return x * x;
        }
        ```

        Now `square(4)` stands for 16, wherever you write it. `return` also ends the function at once.
      es: |
        Para devolver un valor, escribe su tipo en lugar de `void` y termina con `return`.

        ```c
        int square(int x) {
          return x * x;
        }
        ```

        Ahora `square(4)` vale 16, lo escribas donde lo escribas. Además, `return` termina la función al instante.

  - id: echo-to-cm
    type: cExercise
    title: { en: Echo to centimetres, es: Del eco a centímetros }
    body:
      en: A distance sensor hears its echo after 58 microseconds for each centimetre. Make `toCm` return `us` divided by 58.
      es: Un sensor de distancia oye su eco tras 58 microsegundos por cada centímetro. Haz que `toCm` devuelva `us` dividido entre 58.
    example:
      source: |
        #include <stdio.h>

        int square(int x) {
          return x * x;
        }

        int main(void) {
          printf("%d", square(4));
          return 0;
        }
      expectedOutput: '16'
    input: '580'
    expectedOutput: 10 cm
    moreCases:
      - { input: '2320', expectedOutput: 40 cm }
      - { input: '120', expectedOutput: 2 cm }
      - { input: '579', expectedOutput: 9 cm }
      - { main: 'printf("%d", toCm(1160));', expectedOutput: '20' }
    starter: |
      #include <stdio.h>

      int toCm(int us) {
        return 0;
      }

      int main(void) {
        int echo;
        scanf("%d", &echo);
        printf("%d cm", toCm(echo));
        return 0;
      }
    hints:
      - en: Inside the function, the value is called `us`.
        es: Dentro de la función, el valor se llama `us`.
    solution: |
      #include <stdio.h>

      int toCm(int us) {
        return us / 58;
      }

      int main(void) {
        int echo;
        scanf("%d", &echo);
        printf("%d cm", toCm(echo));
        return 0;
      }
    wrong:
      - |
        #include <stdio.h>

        int toCm(int us) {
          return us * 58;
        }

        int main(void) {
          int echo;
          scanf("%d", &echo);
          printf("%d cm", toCm(echo));
          return 0;
        }

  - id: copy
    type: quiz
    title: { en: Inside and outside, es: Dentro y fuera }
    body:
      en: |
        `n` is 5. What is `n` after `addOne(n);`?

        ```c
        void addOne(int x) {
          x = x + 1;
        }
        ```
      es: |
        `n` vale 5. ¿Cuánto vale `n` después de `addOne(n);`?

        ```c
        void addOne(int x) {
          x = x + 1;
        }
        ```
    options:
      - text: '6'
        explanation:
          en: The function changed its own `x`, which is only a copy of `n`.
          es: La función cambió su propia `x`, que solo es una copia de `n`.
      - text: '5'
        isCorrect: true
        explanation:
          en: A parameter is a copy. To get the result out, return it.
          es: Un parámetro es una copia. Para sacar el resultado, devuélvelo.
      - text: '1'
        explanation:
          en: Nothing stores 1 in `n`. The function never touches `n` at all.
          es: Nada guarda un 1 en `n`. La función ni siquiera toca `n`.

  - id: smaller
    type: cExercise
    title: { en: Write a whole function, es: Escribe una función entera }
    body:
      en: Above `main`, write `smaller`. It takes two `int` values and returns the smaller one.
      es: Encima de `main`, escribe `smaller`. Recibe dos valores `int` y devuelve el menor.
    example:
      source: |
        #include <stdio.h>

        int add(int a, int b) {
          return a + b;
        }

        int main(void) {
          printf("%d", add(2, 3));
          return 0;
        }
      expectedOutput: '5'
    input: 8 3
    expectedOutput: '3'
    moreCases:
      - { input: 2 9, expectedOutput: '2' }
      - { input: 4 4, expectedOutput: '4' }
      - { main: 'printf("%d %d", smaller(7, 5), smaller(-2, 6));', expectedOutput: 5 -2 }
    uses: [smaller]
    starter: |
      #include <stdio.h>



      int main(void) {
        int x, y;
        scanf("%d %d", &x, &y);
        printf("%d", smaller(x, y));
        return 0;
      }
    hints:
      - en: Begin with `int smaller(int a, int b) {`.
        es: Empieza con `int smaller(int a, int b) {`.
      - en: If `a < b`, return `a`. Otherwise return `b`.
        es: Si `a < b`, devuelve `a`. Si no, devuelve `b`.
    solution: |
      #include <stdio.h>

      int smaller(int a, int b) {
        if (a < b) {
          return a;
        }
        return b;
      }

      int main(void) {
        int x, y;
        scanf("%d %d", &x, &y);
        printf("%d", smaller(x, y));
        return 0;
      }
    wrong:
      - |
        #include <stdio.h>

        int smaller(int a, int b) { return b; }

        int main(void) {
          int x, y;
          scanf("%d %d", &x, &y);
          printf("%d", smaller(x, y));
          return 0;
        }

id: 3d3cf381-8a02-4187-b9f0-d705ad90536d
title: { en: Number cracker, es: Rompenúmeros }
icon: number-cracker
task: code
difficulty: hard
allowedParts: [uno]
body:
  en: |
    Each time a whole number from 1 to 1000 is typed in the serial monitor, print its prime factors within 2 s:
    smallest first, one on each line, and nothing else. For `12`, print 2, 2 and 3. For `1`, print nothing.
  es: |
    Cada vez que se escriba un número entero del 1 al 1000 en el monitor serie, imprime sus factores primos en menos
    de 2 s: de menor a mayor, uno por línea y nada más. Con `12`, imprime 2, 2 y 3. Con `1`, no imprimas nada.
tests:
  - type: behavior
    title: { en: Splits a number into two primes, es: Separa un número en dos primos }
    inputs:
      - { atMs: 500, serial: '35' }
    expect:
      - { printsNumbers: [5, 7], fromMs: 500, toMs: 2500 }
      - { lineCount: 2, fromMs: 500, toMs: 2900 }
  - type: behavior
    title: { en: Repeats a factor when needed, es: Repite un factor si hace falta }
    inputs:
      - { atMs: 500, serial: '360' }
    expect:
      - { printsNumbers: [2, 2, 2, 3, 3, 5], fromMs: 500, toMs: 2500 }
      - { lineCount: 6, fromMs: 500, toMs: 2900 }
  - type: behavior
    title: { en: A prime is its own factor, es: Un primo es su propio factor }
    inputs:
      - { atMs: 500, serial: '997' }
    expect:
      - { printsNumbers: [997], fromMs: 500, toMs: 2500 }
      - { lineCount: 1, fromMs: 500, toMs: 2900 }
  - type: behavior
    title: { en: Finds large factors, es: Encuentra factores grandes }
    inputs:
      - { atMs: 500, serial: '961' }
    expect:
      - { printsNumbers: [31, 31], fromMs: 500, toMs: 2500 }
      - { lineCount: 2, fromMs: 500, toMs: 2900 }
  - type: behavior
    title: { en: Cracks one number after another, es: Resuelve un número tras otro }
    inputs:
      - { atMs: 500, serial: '77' }
      - { atMs: 3000, serial: '1' }
      - { atMs: 5500, serial: '8' }
    expect:
      - { printsNumbers: [7, 11], fromMs: 500, toMs: 2500 }
      - { lineCount: 2, fromMs: 500, toMs: 2900 }
      - { lineCount: 0, fromMs: 3000, toMs: 5400 }
      - { printsNumbers: [2, 2, 2], fromMs: 5500, toMs: 7500 }
      - { lineCount: 3, fromMs: 5500, toMs: 7900 }
starter:
  parts:
    uno: { type: uno, at: [0, 200] }
solution:
  blocks: |
    loop:
      set number = readLine() * 1
      set divisor = 2
      while number > 1:
        if number % divisor == 0:
          print(divisor)
          set number = round(number / divisor)
        else:
          change divisor by 1
wrong:
  - blocks: |
      loop:
        print(readLine())
  - blocks: |
      setup:
        set divisor = 2
      loop:
        set number = readLine() * 1
        while number > 1:
          if number % divisor == 0:
            print(divisor)
            set number = round(number / divisor)
          else:
            change divisor by 1

id: 874b28bf-afdb-46a5-8abb-a5d4ef000f37
title: { en: Arduino in C, es: Arduino en C }
summary:
  en: Type real sketches that keep time, use libraries, react at once and never forget.
  es: Escribe sketches de verdad que miden el tiempo, usan bibliotecas, reaccionan al instante y no olvidan.
level: 5
cover: arduino-in-c

id: c88bfcc7-fbfc-4be8-a422-7c81fb966e98
title: { en: Motors and power, es: Motores y energía }
summary:
  en: Use batteries, transistors and relays to spin fans, drive wheels and turn by exact steps.
  es: Usa pilas, transistores y relés para mover ventiladores y ruedas, y girar con pasos exactos.
level: 4
cover: motors-and-power

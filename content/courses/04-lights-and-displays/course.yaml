id: 42c84ced-7922-4a00-892c-24fc247dc182
title: { en: Lights and displays, es: Luces y pantallas }
summary:
  en: Mix any colour, show numbers and words, and draw pictures that move.
  es: Mezcla colores, muestra números y palabras, y haz dibujos que se mueven.
level: 3
cover: lights-and-displays

id: db63e5d1-c97e-483d-9874-6fa7bcf4e879
title: { en: First circuits, es: Primeros circuitos }
summary:
  en: Light an LED, keep it safe, and make it blink with your first programs.
  es: Enciende un LED, protégelo y hazlo parpadear con tus primeros programas.
level: 1
cover: first-circuits

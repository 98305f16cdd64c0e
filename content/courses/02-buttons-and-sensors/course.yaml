id: 35282ce1-f89b-4ce9-8768-0253d406c645
title: { en: Buttons and sensors, es: Pulsadores y sensores }
summary:
  en: Make circuits that feel a press, see light, sense heat and measure distance.
  es: Crea circuitos que notan una pulsación, ven la luz, sienten el calor y miden distancias.
level: 2
cover: sensors

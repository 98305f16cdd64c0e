id: 10b3d74f-3b43-41b9-a367-a72a72f86f80
title: { en: Runway lights, es: Luces de pista }
icon: runway-lights
task: fault
difficulty: medium
allowedParts: [uno, pixelStrip]
body:
  en: |
    One red light should run along all 8 pixels, from the first to the last, and start again. It stays 250 ms on each
    pixel. Find the **three** faults before the plane lands.
  es: |
    Una sola luz roja debería recorrer los 8 píxeles, del primero al último, y volver a empezar. Se queda 250 ms en cada
    píxel. Encuentra los **tres** fallos antes de que aterrice el avión.
tests:
  - type: behavior
    title: { en: Starts on the first pixel, es: Empieza en el primer píxel }
    roundMs: 2000
    expect: [{ of: pixelStrip, pixel: 0, stays: { color: red }, fromMs: 70, toMs: 220 }]
  - type: behavior
    title: { en: Ends on the last pixel, es: Termina en el último píxel }
    roundMs: 2000
    expect:
      - { of: pixelStrip, pixel: 3, stays: { color: red }, fromMs: 820, toMs: 970 }
      - { of: pixelStrip, pixel: 7, stays: { color: red }, fromMs: 1820, toMs: 1970 }
  - type: behavior
    title: { en: Only one pixel is lit at a time, es: Solo hay un píxel encendido cada vez }
    expect: [{ of: pixelStrip, stays: 1, fromMs: 100, toMs: 4000 }]
starter:
  parts:
    uno: { type: uno, at: [0, 0] }
    pixels: { type: pixelStrip, at: [40, -110] }
  wires: ['pixels:gnd uno:GND1', 'pixels:vcc uno:5V', 'pixels:dout uno:6']
  blocks: |
    loop:
      count n from 1 to 8:
        pixelSet(pixels, n, "#ff0000")
        wait(250)
        pixelSet(pixels, 0, "#000000")
solution:
  remove: ['pixels:dout uno:6']
  wires: ['pixels:din uno:6']
  blocks: |
    loop:
      count n from 0 to 7:
        pixelSet(pixels, n, "#ff0000")
        wait(250)
        pixelSet(pixels, n, "#000000")
right:
  - blocks: |
      loop:
        count n from 0 to 7:
          pixelSet(pixels, n, "#ff0000")
          wait(250)
          pixelFill(pixels, "#000000")
wrong:
  - blocks: |
      loop:
        count n from 1 to 8:
          pixelSet(pixels, n, "#ff0000")
          wait(250)
          pixelSet(pixels, n, "#000000")
  - blocks: |
      loop:
        count n from 0 to 7:
          pixelSet(pixels, n, "#ff0000")
          wait(250)
          pixelSet(pixels, 0, "#000000")

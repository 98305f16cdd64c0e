id: 3f0b10b7-8dad-46ea-a921-3ec2dd981f1b
title: { en: Smart machines, es: Máquinas inteligentes }
summary:
  en: Make things move, keep time and remember. Then take your work to a real board.
  es: Haz que las cosas se muevan, midan el tiempo y recuerden. Luego llévalas a una placa de verdad.
level: 3
cover: smart-machines

@property --pressed-scale {
  syntax: '*';
  inherits: false;
}

@keyframes fade-in {
  from {
    opacity: 0;
    transform: translateY(var(--fade-offset));
  }
}

@keyframes pulse {
  50% {
    opacity: 0.5;
  }
}

@keyframes confetti {
  from {
    animation-timing-function: ease-out;
  }

  10% {
    translate: var(--peak-x) var(--peak-y);
    animation-timing-function: ease-in;
  }

  to {
    translate: var(--peak-x) 0;
    rotate: var(--rotation);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .motion-press {
    transition: scale 160ms cubic-bezier(0.3, 1.3, 0.5, 1);
  }

  /* `:active` also matches a control around the pressed one. */
  .motion-press:active:not(:has(.motion-press:active)) {
    scale: var(--pressed-scale, 0.96);
  }

  .motion-slide {
    transition: transform 280ms cubic-bezier(0.3, 1.15, 0.5, 1);
  }

  .motion-fade-in {
    animation: fade-in 180ms ease-out;
  }

  .motion-pulse {
    animation: pulse 1400ms ease-in-out infinite;
  }

  .motion-confetti {
    position: absolute;
    bottom: -20px;
    left: 50%;
    width: 12px;
    height: 8px;
    border-radius: 2px;
    animation: confetti 3200ms;
  }
}

@media (prefers-reduced-motion: reduce) {
  .motion-press:active:not(:has(.motion-press:active)) {
    opacity: 0.6;
  }
}

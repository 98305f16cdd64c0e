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
}

@media (prefers-reduced-motion: reduce) {
  .motion-press:active:not(:has(.motion-press:active)) {
    opacity: 0.6;
  }
}

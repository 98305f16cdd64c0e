@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid rgb(var(--color-info));
  outline-offset: 2px;
}

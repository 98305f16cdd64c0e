@tailwind base;
@tailwind components;
@tailwind utilities;

* {
  box-sizing: border-box;
  border: 0 solid;
}

:focus-visible {
  outline: 2px solid rgb(var(--color-info));
  outline-offset: 2px;
}

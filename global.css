@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's reset overrides placeholderTextColor in a browser, with too little contrast. */
input::placeholder,
textarea::placeholder {
  color: var(--color-muted);
}

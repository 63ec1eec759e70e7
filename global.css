@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's reset overrides placeholderTextColor in a browser, with too little contrast. */
input::placeholder,
textarea::placeholder {
  color: var(--color-muted);
}

/* react-native-web draws a switch 40 by 20 px and ignores hitSlop, so its hidden input is enlarged. */
input[role="switch"] {
  inset: -12px -2px;
  width: 44px;
  height: 44px;
}

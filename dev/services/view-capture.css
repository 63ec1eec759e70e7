/*
 * In a browser, view capture finds the text baseline with an inline image in a temporary element.
 * Tailwind's reset makes images blocks, which would draw every line of a slip too low.
 */
body > div > img {
  display: inline;
}

/** Keeps the browser and its extensions from changing, storing or uploading what is typed. */
export const SECRET_INPUT_ATTRIBUTES = {
  autocomplete: 'off',
  autocapitalize: 'off',
  // Preact would assign lower-case `autocorrect` to the boolean DOM property, where 'off' is true.
  autoCorrect: 'off',
  // On iOS this also turns off smart punctuation.
  spellcheck: false,
  writingsuggestions: 'false',
  translate: false,
  'data-gramm': 'false',
  'data-1p-ignore': '',
  'data-lpignore': 'true',
} as const;

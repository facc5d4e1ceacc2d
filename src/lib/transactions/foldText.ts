const NON_ASCII_PATTERN = /[^ -~]/;

/** Removes case, accents and the typographic apostrophe, which a comparison of names ignores. */
export function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .normalize('NFC');
}

export function includesFoldedText(text: string, searchText: string): boolean {
  return foldText(text).includes(foldText(searchText.trim()));
}

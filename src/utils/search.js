const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Characters that Unicode decomposition does not reduce to ASCII.
const ASCII_EQUIVALENTS = { đ: 'd', ł: 'l', ø: 'o', ß: 'ss', '’': "'" };
const NON_DECOMPOSABLE = /[đłøß’]/g;

/** Lower-cases `text` and removes its accents, so that 'siobhan' matches 'Siobhán'. */
export function normalizeSearchText(text) {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(NON_DECOMPOSABLE, character => ASCII_EQUIVALENTS[character]);
}

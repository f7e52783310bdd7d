function splitName(fullName) {
  return fullName.normalize('NFC').trim().split(/\s+/);
}

export function getFirstName(fullName) {
  return splitName(fullName)[0];
}

/** The first letters of the first and last words: 'MO' for 'Maya Ada Okafor'. */
export function getInitials(fullName) {
  const words = splitName(fullName);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

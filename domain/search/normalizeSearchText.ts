/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
/** White space, and the punctuation of ASCII and the General Punctuation block. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u2000-\u206f]+/g;

/** Returns the words of `text` in lower case, without accents, one space apart. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[ßæœøđłı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

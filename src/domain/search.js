const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower case, without accents, with single spaces. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function splitSearchWords(text) {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

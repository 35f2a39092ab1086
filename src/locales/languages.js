export const LANGUAGES = ['en', 'pt-BR'];

/** Maps a BCP 47 language tag to the closest supported language. */
export function resolveLanguage(languageTag) {
  return languageTag.toLowerCase().startsWith('pt') ? 'pt-BR' : 'en';
}

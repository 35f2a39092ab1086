/**
 * Writes `characters` into the `#` positions of `mask`. Output ends at the last
 * character, so backspace is never blocked by a separator, and characters
 * beyond the mask are kept for validation to report.
 */
export function applyMask(characters, mask) {
  let output = '';
  let characterIndex = 0;
  for (const symbol of mask) {
    if (characterIndex === characters.length) {
      break;
    }
    output += symbol === '#' ? characters[characterIndex++] : symbol;
  }
  return output + characters.slice(characterIndex);
}

export function extractDigits(text) {
  return text.replace(/\D/g, '');
}

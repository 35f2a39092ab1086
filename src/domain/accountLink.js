// A mail scanner may wrap the link in its own URL, which percent-encodes it.
const LINK_PATTERN = /(invite|reset-password)(?:\?|%3F)token(?:=|%3D)([\w-]+)/i;

const PURPOSES = {invite: 'invitation', 'reset-password': 'passwordReset'};

/** Finds an invitation or password reset link in pasted `text`. Null if it has none. */
export function parseAccountLink(text) {
  const match = LINK_PATTERN.exec(text);
  return match && {purpose: PURPOSES[match[1].toLowerCase()], token: match[2]};
}

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** "L-" and the UUID's first 30 bits as six Crockford base32 characters. */
export function formatLocalNumber(orderId) {
  const first30Bits = Math.floor(parseInt(orderId.slice(0, 8), 16) / 4);
  const characters = [...first30Bits.toString(32).padStart(6, '0')].map(
    digit => CROCKFORD_ALPHABET[parseInt(digit, 32)],
  );
  return `L-${characters.join('')}`;
}

export function formatOrderNumber({id, erpNumber}) {
  return erpNumber ? `#${erpNumber}` : formatLocalNumber(id);
}

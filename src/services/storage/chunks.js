// At three UTF-8 bytes a character, a chunk stays under 500 KB.
const MAX_CHUNK_LENGTH = 160000;
const TARGET_CHUNK_LENGTH = 120000;

function serializeWithinLimit(rows) {
  const json = JSON.stringify(rows);
  if (json.length <= MAX_CHUNK_LENGTH || rows.length === 1) {
    return [json];
  }
  const middle = Math.ceil(rows.length / 2);
  return [
    ...serializeWithinLimit(rows.slice(0, middle)),
    ...serializeWithinLimit(rows.slice(middle)),
  ];
}

/** Splits `rows` into JSON arrays of bounded length. */
export function serializeChunks(rows) {
  if (rows.length === 0) {
    return [];
  }
  const rowsPerChunk = Math.ceil(
    TARGET_CHUNK_LENGTH / JSON.stringify(rows[0]).length,
  );
  const chunks = [];
  for (let start = 0; start < rows.length; start += rowsPerChunk) {
    chunks.push(
      ...serializeWithinLimit(rows.slice(start, start + rowsPerChunk)),
    );
  }
  return chunks;
}

/** Applies `rows` to a map: a row is a record, or the id of a deleted one. */
export function applyRows(recordsById, rows) {
  for (const row of rows) {
    if (typeof row === 'string') {
      recordsById.delete(row);
    } else {
      recordsById.set(row.id, row);
    }
  }
}

/** The values that the seller entered, which must reach the ERP unchanged. */
export function pickSellerValues({customerId, notes, total, lines}) {
  return {
    customerId,
    notes,
    total,
    lines: lines.map(({itemId, quantity, unitPrice}) => ({
      itemId,
      quantity,
      unitPrice,
    })),
  };
}

/** What the seller did and was told, to compare with the final state. */
export class History {
  writes = [];
  markerCount = 0;

  /** A text that identifies one write. */
  createMarker() {
    this.markerCount += 1;
    return `marker-${this.markerCount}`;
  }

  /**
   * Runs `write` and records its outcome: 'saved', 'refused', or 'unknown' when
   * the process crashed before the seller saw either.
   */
  async recordWrite(phone, description, write) {
    const record = {...description, phone, outcome: 'saved'};
    this.writes.push(record);
    try {
      await write();
    } catch (error) {
      record.outcome = phone.process.isCrashed ? 'unknown' : 'refused';
      throw error;
    }
  }

  listWrites(kind) {
    return this.writes.filter(write => write.kind === kind);
  }
}

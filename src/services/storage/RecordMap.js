import {createAtom} from 'mobx';

/**
 * Plain records by id, observable per record. An observable map allocates for
 * every entry; this allocates only for the records that a screen is showing.
 * Mutators must run inside an action.
 */
export class RecordMap {
  records = new Map();
  atomsById = new Map();
  listAtom = createAtom('records');
  cachedValues = null;

  get(id) {
    const atom = this.atomsById.get(id) ?? this.createRecordAtom(id);
    if (atom.reportObserved()) {
      this.atomsById.set(id, atom);
    }
    return this.records.get(id);
  }

  createRecordAtom(id) {
    return createAtom('record', undefined, () => this.atomsById.delete(id));
  }

  get values() {
    this.listAtom.reportObserved();
    this.cachedValues ??= [...this.records.values()];
    return this.cachedValues;
  }

  get recordsById() {
    this.listAtom.reportObserved();
    return this.records;
  }

  set(id, record) {
    this.records.set(id, record);
    this.reportChanged(this.atomsById.get(id));
  }

  delete(id) {
    if (this.records.delete(id)) {
      this.reportChanged(this.atomsById.get(id));
    }
  }

  replace(records) {
    this.records = records;
    this.reportChanged();
    this.atomsById.forEach(atom => atom.reportChanged());
  }

  reportChanged(recordAtom) {
    recordAtom?.reportChanged();
    this.cachedValues = null;
    this.listAtom.reportChanged();
  }
}

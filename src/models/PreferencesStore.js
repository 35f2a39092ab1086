import {computed, makeObservable} from 'mobx';
import {StoredValue} from '../services/storage/StoredValue';

/** Choices that belong to the phone rather than to a user. */
export class PreferencesStore {
  constructor({database, locale}) {
    this.locale = locale;
    this.stored = new StoredValue(database, 'preferences', {
      language: null,
      catalogLayout: 'grid',
    });
    makeObservable(this, {language: computed, catalogLayout: computed});
  }

  load() {
    return this.stored.load();
  }

  /** Null follows the phone's language. */
  get language() {
    return this.stored.value.language;
  }

  get resolvedLanguage() {
    const languageTag = this.language ?? this.locale.getLanguageTag();
    return languageTag.startsWith('pt') ? 'pt-BR' : 'en';
  }

  get catalogLayout() {
    return this.stored.value.catalogLayout;
  }

  setLanguage(language) {
    return this.stored.save(() => ({language}));
  }

  setCatalogLayout(catalogLayout) {
    return this.stored.save(() => ({catalogLayout}));
  }
}

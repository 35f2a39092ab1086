import * as en from './en';
import * as ptBR from './pt-BR';

function listMessages(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key to the sorted names of its message's variables. */
function getVariablesByKey(locale) {
  const entries = listMessages(locale).map(([key, message]) => [
    key,
    [...message.matchAll(/{{(\w+)/g)].map(match => match[1]).sort(),
  ]);
  return Object.fromEntries(entries);
}

it('has the same keys and variables in English and Portuguese', () => {
  expect(getVariablesByKey(ptBR)).toEqual(getVariablesByKey(en));
});

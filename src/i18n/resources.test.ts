import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, type Language } from './languages';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns each text of a resource tree with its dotted key. */
function flattenTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

function getTexts(language: Language) {
  return Object.fromEntries(flattenTexts(resources[language].translation));
}

const englishTexts = getTexts('en');

/** Returns the key that the source passes to `t`. `too_many` is not a plural form, as `too_other` does not exist. */
function removePluralSuffix(key: string): string {
  const baseKey = key.replace(PLURAL_SUFFIX, '');
  return isPluralKey(baseKey) ? baseKey : key;
}

function isPluralKey(baseKey: string): boolean {
  return `${baseKey}_other` in englishTexts;
}

function listPlaceholders(text = ''): string[] {
  return [...(text.match(/{{.+?}}/g) ?? [])].sort();
}

/** Returns a pattern for each dotted string literal in the app's source. A template's `${…}` matches one key segment. */
function listSourceKeyPatterns(): RegExp[] {
  const sourceDirectory = join(__dirname, '..');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => readFileSync(join(sourceDirectory, path), 'utf8'))
    .map(source => source.replace(/\$\{[^{}'`]+\}/g, '*'))
    .flatMap(source => source.match(/(?<=['"`])\w+\.[\w.*]+(?=['"`])/g) ?? [])
    .map(literal => new RegExp(`^${literal.replaceAll('*', '\\w+')}$`));
}

const baseKeys = [
  ...new Set(Object.keys(englishTexts).map(removePluralSuffix)),
];

test.each(LANGUAGES)(
  '%s has exactly the English keys, in its own plural forms',
  language => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expected = baseKeys.flatMap(key =>
      isPluralKey(key)
        ? pluralCategories.map(category => `${key}_${category}`)
        : key,
    );

    expect(Object.keys(getTexts(language)).sort()).toEqual(expected.sort());
  },
);

test.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s has the placeholders of the English texts',
  language => {
    const mismatches = Object.entries(getTexts(language)).filter(
      ([key, text]) => {
        const englishText =
          englishTexts[key] ?? englishTexts[`${removePluralSuffix(key)}_other`];
        return (
          listPlaceholders(text).join() !== listPlaceholders(englishText).join()
        );
      },
    );

    expect(mismatches).toEqual([]);
  },
);

test('the source uses every English key', () => {
  const patterns = listSourceKeyPatterns();

  const unusedKeys = baseKeys.filter(
    key => !patterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

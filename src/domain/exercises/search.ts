const DIACRITICS = /[\u0300-\u036f\u064b-\u0655]/g;
/** White space, hyphens, dashes, quotation marks and the punctuation that a keyboard adds. */
const WORD_SEPARATORS = /[\s\-\u2010-\u201f'".,/()!?\u30fb]+/;
/** A query word can be this much longer than an indexed word, so that "lunges" finds "Lunge". */
const MAX_SUFFIX_LENGTH = 2;

const HIRAGANA = /[\u3041-\u3096]/g;
const KATAKANA_OFFSET = 0x60;

/** A Japanese keyboard types hiragana, and exercise names are written in katakana. */
function convertToKatakana(text: string): string {
  return text.replace(HIRAGANA, (character) =>
    String.fromCharCode(character.charCodeAt(0) + KATAKANA_OFFSET),
  );
}

function splitIntoWords(text: string): string[] {
  const foldedText = text.normalize('NFKD').replace(DIACRITICS, '').toLowerCase();
  return convertToKatakana(foldedText).split(WORD_SEPARATORS).filter(Boolean);
}

function isInflectionOf(queryWord: string, stem: string): boolean {
  const suffixLength = queryWord.length - stem.length;
  return queryWord.startsWith(stem) && suffixLength <= MAX_SUFFIX_LENGTH && suffixLength < stem.length;
}

function containsQueryWord(text: string, queryWord: string): boolean {
  const words = splitIntoWords(text);
  return words.some((word, index) => {
    const joinedWords = words.slice(index).join('');
    return (
      word.includes(queryWord) ||
      joinedWords.startsWith(queryWord) ||
      isInflectionOf(queryWord, word) ||
      isInflectionOf(queryWord, joinedWords)
    );
  });
}

/**
 * Returns the `items` that match every word of `query`, ignoring case, accents and hyphens.
 * `getTextTiers` lists an item's texts from most to least relevant. Items that match within an
 * earlier tier come first.
 */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getTextTiers: (item: Item) => string[][],
): Item[] {
  const queryWords = splitIntoWords(query);
  return items
    .map((item) => {
      const tiers = getTextTiers(item);
      const tierIndices = queryWords.map((queryWord) =>
        tiers.findIndex((texts) => texts.some((text) => containsQueryWord(text, queryWord))),
      );
      return { item, isMatch: !tierIndices.includes(-1), rank: Math.max(0, ...tierIndices) };
    })
    .filter((result) => result.isMatch)
    .sort((first, second) => first.rank - second.rank)
    .map((result) => result.item);
}

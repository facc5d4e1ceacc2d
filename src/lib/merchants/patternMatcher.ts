import { group } from 'd3-array';

/**
 * Returns a function that lists the rules whose pattern occurs in `words` as consecutive whole
 * words, longest pattern first. Its cost does not grow with the number of rules.
 */
export function createPatternMatcher<Rule extends { pattern: string }>(
  rules: readonly Rule[],
): (words: readonly string[]) => Rule[] {
  const candidatesByFirstWord = group(
    rules.map((rule) => ({ rule, patternWords: rule.pattern.split(' ') })),
    ({ patternWords }) => patternWords[0],
  );

  return (words) => {
    const matches: Rule[] = [];
    words.forEach((word, index) => {
      candidatesByFirstWord.get(word)?.forEach(({ rule, patternWords }) => {
        if (patternWords.every((patternWord, offset) => patternWord === words[index + offset])) {
          matches.push(rule);
        }
      });
    });
    return matches.sort((left, right) => right.pattern.length - left.pattern.length);
  };
}

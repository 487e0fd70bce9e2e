const LOOKALIKES: Record<string, string> = {
  B: '[B8]',
  G: '[G6]',
  I: '[I1L|!]',
  L: '[L1I|]',
  M: '(?:M|RN)',
  O: '[O0Q]',
  S: '[S5]',
  V: '[VY]'
}

/**
 * Returns a regular expression source that matches any of the upper-case `words`, also where text
 * recognition has confused a letter with a similar character.
 */
export function createOcrPattern(words: string[], letterSeparator = ''): string {
  const alternatives = words.map((word) =>
    [...word].map((letter) => LOOKALIKES[letter] ?? letter).join(letterSeparator)
  )
  return `(?:${alternatives.join('|')})`
}

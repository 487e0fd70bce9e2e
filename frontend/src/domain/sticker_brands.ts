import { createOcrPattern } from './ocr_pattern'

const RABIES = 'rabies'
const POLYVALENT = 'dog_polyvalent'
const LEPTOSPIROSIS = 'dog_leptospirosis'
const BORDETELLA = 'dog_bordetella'
const TRIVALENT = 'cat_trivalent'
const LEUKEMIA = 'cat_leukemia'

/** What one upper-case word after a brand name says. A word can match several rules. */
export interface SuffixRule {
  pattern: RegExp
  /** Null for a word that is part of the product's name but names no antigen. */
  groups: string[] | null
  /** The rule applies only when an earlier word has named this group. */
  earlierGroup?: string
}

export interface StickerBrand {
  name: string
  rules: SuffixRule[]
  /** The groups of the product when no suffix names an antigen. */
  defaultGroups?: string[]
}

function createRule(source: string, groups: string[] | null): SuffixRule {
  return { pattern: new RegExp(`^(?:${source})$`), groups }
}

function createWordRule(words: string[], groups: string[] | null): SuffixRule {
  return createRule(createOcrPattern(words), groups)
}

/** Distemper (D, M or C) with hepatitis (H, A or A2), parvovirus (P) or parainfluenza (Pi). */
const DOG_CORE = '(?:[DM](?=[HAP])|C(?=H))(?:H|A[2Z]?|P(?:I2?|V)?)+'
const LEPTOSPIRA = 'L(?:\\d|MULTI)?'

const COMMON_RULES = [
  createWordRule(['RABIA', 'RABIES', 'ANTIRRABICA'], [RABIES]),
  createWordRule(['PLUS', 'CANINE', 'CANINA', 'FELINE', 'FELINA', 'MONO', 'TRIO', 'HTLP'], null),
  createRule('[134]', null)
]

const DOG_RULES = [
  ...COMMON_RULES,
  createRule(`${DOG_CORE}(?:${LEPTOSPIRA})?R?|DHLPPI?|CPV`, [POLYVALENT]),
  createRule(`(?:${DOG_CORE}|PI)?${LEPTOSPIRA}R?|RL|DHLPPI?`, [LEPTOSPIROSIS]),
  createRule(`(?:${DOG_CORE})?(?:${LEPTOSPIRA})?R|RL`, [RABIES]),
  createWordRule(['PUPPY', 'PARVO'], [POLYVALENT]),
  createWordRule(['LEPTO'], [LEPTOSPIROSIS]),
  createRule('KC', [BORDETELLA]),
  createRule('CV|PI2?', [])
]

const CAT_SUFFIX_RULES = [
  createRule('(?:RCP|CRP|HCP)(?:CH)?|CVR', [TRIVALENT]),
  createWordRule(['TRICAT'], [TRIVALENT]),
  createWordRule(['FELV'], [LEUKEMIA])
]

const CAT_RULES = [
  ...COMMON_RULES,
  ...CAT_SUFFIX_RULES,
  // Anywhere else, the R of a feline product is rhinotracheitis.
  { ...createRule('R', [RABIES]), earlierGroup: TRIVALENT },
  createRule('RC|FIP', [])
]

export const STICKER_BRANDS: StickerBrand[] = [
  { name: 'Nobivac', rules: [...DOG_RULES, ...CAT_SUFFIX_RULES] },
  {
    name: 'Vanguard',
    rules: [
      ...DOG_RULES,
      createRule('(?:PLUS)?[5S]', [POLYVALENT]),
      createRule('[5S]L4', [POLYVALENT, LEPTOSPIROSIS])
    ]
  },
  {
    name: 'Recombitek',
    rules: [
      ...DOG_RULES,
      createRule('C[34]', [POLYVALENT]),
      createRule('C[6G]', [POLYVALENT, LEPTOSPIROSIS])
    ]
  },
  { name: 'Canigen', rules: DOG_RULES },
  { name: 'Eurican', rules: DOG_RULES },
  { name: 'Purevax', rules: CAT_RULES },
  { name: 'Felocell', rules: CAT_RULES, defaultGroups: [TRIVALENT] },
  { name: 'Feligen', rules: CAT_RULES, defaultGroups: [TRIVALENT] },
  { name: 'Leucogen', rules: [], defaultGroups: [LEUKEMIA] },
  { name: 'Leucofeligen', rules: [], defaultGroups: [LEUKEMIA, TRIVALENT] },
  { name: 'Bronchicine', rules: [], defaultGroups: [BORDETELLA] },
  ...['Rabisin', 'Defensor', 'Rabigen', 'Rabicán'].map((name) => ({
    name,
    rules: COMMON_RULES,
    defaultGroups: [RABIES]
  }))
]

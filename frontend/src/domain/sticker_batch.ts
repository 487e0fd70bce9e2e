import { createOcrPattern } from './ocr_pattern'

const BATCH_WORDS = createOcrPattern([
  ...['LOTE', 'LOT', 'BATCH'],
  ...['SERIAL', 'SERIE', 'SER', 'PARTIDA', 'PART']
])
const DATE_WORDS = createOcrPattern([
  ...['VENCIMIENTO', 'VENCE', 'VENC', 'VTO', 'CADUCIDAD', 'CAD', 'EXPIRY', 'EXPIRA', 'EXP'],
  ...['FABRICACION', 'FABR', 'FAB', 'ELAB', 'MFG']
])
const REGISTRATION_WORDS = createOcrPattern(['REGISTRO', 'REG', 'ICA', 'LICENCIA', 'LIC'])
/** A lone L before a colon or a long code abbreviates "lote"; otherwise it means leptospirosis. */
const SHORT_BATCH_LABEL = '(?<![/+-])L(?= ?:|[. ]+[A-Z]*\\d{3})'
const NUMBER_SIGN = '(?:[. ]*(?:NUMERO|NUM|NRO|NO|N(?=[°º.]))(?![A-Z]))?'

/** Matches the label of a batch, a date or a registration, with the punctuation after it. */
export const LABEL_PATTERN = new RegExp(
  `(?:(?<![A-Z\\d])(?:(${BATCH_WORDS}|${SHORT_BATCH_LABEL})|(${REGISTRATION_WORDS}))` +
    `|(?<![A-Z\\d])${DATE_WORDS}|(?<=\\d)${DATE_WORDS}(?=[.: ]))` +
    `(?![A-Z])${NUMBER_SIGN}[ .:;,#°º/-]*`,
  'gi'
)

const MONTH_NAME = '(?:ENE|JAN|FEB|MAR|ABR|APR|MAY|JUN|JUL|AGO|AUG|SEP|SET|[O0]CT|N[O0]V|DIC|DEC)'
const YEAR = '(?:2[0O])?[\\dO]{2}'
const MONTH = '(?:[0O]?[1-9]|1[0O12])'
const DATE_FORMATS = [
  `(?:[\\dO]{1,2}[ ./-]?)?${MONTH_NAME}[A-Z]*[ ./-]?${YEAR}`,
  `(?:[\\dO]{1,2}[./-])?${MONTH}[./-]${YEAR}`,
  `${MONTH}[./-]\\d\\d[./-]${YEAR}`,
  `20\\d\\d[ ./-](?:${MONTH}|${MONTH_NAME})`,
  `(?:0[1-9]|1[012])20[2-4]\\d`
].join('|')
const LEADING_DATE = new RegExp(`^(?:${DATE_FORMATS})(?![A-Z\\d])`)
const APPENDED_DATE = new RegExp(`/(?:${DATE_FORMATS})$`)
/** ICA registers veterinary products as a number followed by DB or MV. */
const LEADING_REGISTRATION = /^[\dOIL]{3,5}[ -]*(?:D[B8]|MV)(?![A-Z\d])/
const LEADING_QUANTITY = /^[\d.,-]+ ?(?:[°º%]|(?:ML|DOSIS|DOSES?)\b)/
const LEADING_CODE = /^[A-Z\d]+(?:[./-][A-Z\d]+)*/
const BATCH_FORMAT = /^(?=.*\d).{3,20}$/

const DILUENT_WORDS = createOcrPattern([
  'DILUYENTE',
  'DILUENTE',
  'DILUENT',
  'DISOLVENTE',
  'SOLVENTE',
  'SOLVENT'
])
/** A line that names the diluent, after at most one word such as a brand, and then a label. */
const DILUENT_HEADING = new RegExp(
  `(?:^|\\n)(?!CON |WITH )(?:[A-Z]+ )?${DILUENT_WORDS}[^\\n\\d]*\\n?$`
)

interface LabelledField {
  kind: 'batch' | 'date' | 'registration'
  /** The text up to the next label. */
  value: string
  isOfDiluent: boolean
}

interface Batch {
  code: string
  isOfDiluent: boolean
}

/** Returns the vaccine's batch code, or null when `stickerText` has none or different ones. */
export function findBatch(stickerText: string): string | null {
  const batches = listBatches(stickerText.toUpperCase())
  const vaccineBatches = batches.filter(({ isOfDiluent }) => !isOfDiluent)
  const candidates = vaccineBatches.length > 0 ? vaccineBatches : batches
  const [code = null, ...otherCodes] = new Set(candidates.map((batch) => batch.code))
  return otherCodes.length === 0 ? code : null
}

/** Returns each code that follows a batch label, on the same line or the next. */
function listBatches(text: string): Batch[] {
  const batches: Batch[] = []
  let emptyFields: LabelledField[] = []
  for (const field of listFields(text)) {
    if (!field.value.trim()) {
      emptyFields.push(field)
      continue
    }
    // Labels can share a line ("Lot/Exp: …"), or be stacked above a column of their values.
    const hasOwnLine = !field.value.startsWith('\n') && emptyFields.at(-1)?.value !== ''
    const fields = [...(hasOwnLine ? [] : emptyFields), field]
    const kinds = fields.map(({ kind }) => kind)
    const isOfDiluent = fields.some((entry) => entry.isOfDiluent)
    batches.push(
      ...readBatchCodes(kinds, field.value.trim()).map((code) => ({ code, isOfDiluent }))
    )
    emptyFields = []
  }
  return batches
}

function listFields(text: string): LabelledField[] {
  const labels = [...text.matchAll(LABEL_PATTERN)]
  return labels.map(({ 0: label, 1: batchLabel, 2: registrationLabel, index }, labelIndex) => ({
    kind: batchLabel ? 'batch' : registrationLabel ? 'registration' : 'date',
    value: text.slice(index + label.length, labels[labelIndex + 1]?.index),
    isOfDiluent: DILUENT_HEADING.test(text.slice(0, index))
  }))
}

/** Returns the batches among the values in `text`, which belong to labels of the given `kinds`. */
function readBatchCodes(kinds: LabelledField['kind'][], text: string): string[] {
  if (!kinds.includes('batch') || kinds.includes('registration')) return []
  const dateCount = kinds.filter((kind) => kind === 'date').length
  const values = [...text.matchAll(/\S+/g)].slice(0, kinds.length)
  const [candidate, ...otherCandidates] = values
    .slice(0, dateCount + 1)
    .filter(({ 0: value }) => !LEADING_DATE.test(value))
  const isUnambiguous = values.length > dateCount && otherCandidates.length === 0
  if (!candidate || !isUnambiguous || !readCode(text.slice(candidate.index))) return []
  // The labels of adjacent stickers can be stacked too, with one code for each batch label.
  return values.flatMap(({ index }) => readCode(text.slice(index)) ?? [])
}

function readCode(text: string): string | null {
  const otherValues = [LEADING_DATE, LEADING_REGISTRATION, LEADING_QUANTITY]
  if (otherValues.some((pattern) => pattern.test(text))) return null
  const code = LEADING_CODE.exec(text)?.[0].replace(APPENDED_DATE, '') ?? ''
  return BATCH_FORMAT.test(code) ? code : null
}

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

interface LabelledField {
  kind: 'batch' | 'date' | 'registration'
  /** The text up to the next label. */
  value: string
}

/** Returns the first batch code that follows a batch label, on the same line or the next. */
export function findBatch(stickerText: string): string | null {
  const fields = listFields(stickerText.toUpperCase())
  let emptyFields: LabelledField[] = []
  for (const field of fields) {
    if (!field.value.trim()) {
      emptyFields.push(field)
      continue
    }
    // Labels can share a line ("Lot/Exp: …"), or be stacked above a column of their values.
    const hasOwnLine = !field.value.startsWith('\n') && emptyFields.at(-1)?.value !== ''
    const kinds = [...(hasOwnLine ? [] : emptyFields), field].map(({ kind }) => kind)
    const batch = readBatch(kinds, field.value.trim())
    if (batch) return batch
    emptyFields = []
  }
  return null
}

function listFields(text: string): LabelledField[] {
  const labels = [...text.matchAll(LABEL_PATTERN)]
  return labels.map(({ 0: label, 1: batchLabel, 2: registrationLabel, index }, labelIndex) => ({
    kind: batchLabel ? 'batch' : registrationLabel ? 'registration' : 'date',
    value: text.slice(index + label.length, labels[labelIndex + 1]?.index)
  }))
}

/** Returns the batch among the values in `text`, which belong to labels of the given `kinds`. */
function readBatch(kinds: LabelledField['kind'][], text: string): string | null {
  if (!kinds.includes('batch') || kinds.includes('registration')) return null
  const dateCount = kinds.filter((kind) => kind === 'date').length
  if (dateCount === 0) return readCode(text)

  const values = text.split(/\s+/).slice(0, dateCount + 1)
  const [candidate, ...otherCandidates] = values.filter((value) => !LEADING_DATE.test(value))
  const isUnambiguous = values.length > dateCount && otherCandidates.length === 0
  return candidate && isUnambiguous ? readCode(text.slice(text.indexOf(candidate))) : null
}

function readCode(text: string): string | null {
  const otherValues = [LEADING_DATE, LEADING_REGISTRATION, LEADING_QUANTITY]
  if (otherValues.some((pattern) => pattern.test(text))) return null
  const code = LEADING_CODE.exec(text)?.[0].replace(APPENDED_DATE, '') ?? ''
  return BATCH_FORMAT.test(code) ? code : null
}

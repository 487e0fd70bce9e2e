import type { CalendarDate } from '@/domain/calendar_date'

import type { VaccineChoice } from './vaccine_form_model'

/** The vaccines whose due date and its source are the same. */
export interface NextDose {
  date: CalendarDate
  source: 'vet' | 'suggested'
  choices: VaccineChoice[]
}

/** Returns the due dates of `choices`, earliest first. */
export function listNextDoses(choices: VaccineChoice[]): NextDose[] {
  const nextDoses: NextDose[] = []
  for (const choice of choices) {
    const date = choice.vetNext ?? choice.suggestedNext
    if (!date) continue
    const source = choice.vetNext ? 'vet' : 'suggested'
    const nextDose = nextDoses.find((entry) => entry.date === date && entry.source === source)
    if (nextDose) nextDose.choices.push(choice)
    else nextDoses.push({ date, source, choices: [choice] })
  }
  return nextDoses.sort((first, second) => first.date.localeCompare(second.date))
}

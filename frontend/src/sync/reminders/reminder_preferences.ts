import type { ReminderOptions } from '@/domain/reminder_plan'

import type { Preference } from '../storage/preference_store'

export const REMINDER_OPTIONS: Preference<ReminderOptions> = {
  name: 'reminder_options',
  defaultValue: {
    remindsInAdvance: false,
    remindsWhileOverdue: false,
    remindsAfterUngivenDose: false
  }
}

import { defineTranslations } from '../define_translations'

export const reminders = defineTranslations({
  es: {},
  en: {}
})

import { defineTranslations } from '../define_translations'

export const agenda = defineTranslations({
  es: {},
  en: {}
})

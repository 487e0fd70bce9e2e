import { defineTranslations } from '../define_translations'

export const reports = defineTranslations({
  es: {},
  en: {}
})

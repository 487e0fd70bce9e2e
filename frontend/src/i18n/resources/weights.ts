import { defineTranslations } from '../define_translations'

export const weights = defineTranslations({
  es: {},
  en: {}
})

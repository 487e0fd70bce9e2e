import { defineTranslations } from '../define_translations'

export const expenses = defineTranslations({
  es: {},
  en: {}
})

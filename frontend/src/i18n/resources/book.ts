import { defineTranslations } from '../define_translations'

export const book = defineTranslations({
  es: {},
  en: {}
})

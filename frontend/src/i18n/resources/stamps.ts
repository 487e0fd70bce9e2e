import { defineTranslations } from '../define_translations'

export const stamps = defineTranslations({
  es: {},
  en: {}
})

import { defineTranslations } from '../define_translations'

export const feeding = defineTranslations({
  es: {},
  en: {}
})

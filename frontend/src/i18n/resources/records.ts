import { defineTranslations } from '../define_translations'

export const records = defineTranslations({
  es: {},
  en: {}
})

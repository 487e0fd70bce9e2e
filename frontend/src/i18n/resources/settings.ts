import { defineTranslations } from '../define_translations'

export const settings = defineTranslations({
  es: {},
  en: {}
})

import { defineTranslations } from '../define_translations'

export const home = defineTranslations({
  es: {},
  en: {}
})

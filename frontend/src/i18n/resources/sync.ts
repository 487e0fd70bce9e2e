import { defineTranslations } from '../define_translations'

export const sync = defineTranslations({
  es: {},
  en: {}
})

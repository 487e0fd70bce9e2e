import { defineTranslations } from '../define_translations'

export const auth = defineTranslations({
  es: {},
  en: {}
})

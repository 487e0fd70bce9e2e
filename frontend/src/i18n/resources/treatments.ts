import { defineTranslations } from '../define_translations'

export const treatments = defineTranslations({
  es: {},
  en: {}
})

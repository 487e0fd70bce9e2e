import { defineTranslations } from '../define_translations'

export const household = defineTranslations({
  es: {},
  en: {}
})

import { defineTranslations } from '../define_translations'

export const vetLinks = defineTranslations({
  es: {},
  en: {}
})

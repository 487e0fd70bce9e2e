import { defineTranslations } from '../define_translations'

export const documents = defineTranslations({
  es: {},
  en: {}
})

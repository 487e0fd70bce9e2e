import { defineTranslations } from '../define_translations'

export const vaccines = defineTranslations({
  es: {},
  en: {}
})

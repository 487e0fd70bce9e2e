import { defineTranslations } from '../define_translations'

export const pets = defineTranslations({
  es: {},
  en: {}
})

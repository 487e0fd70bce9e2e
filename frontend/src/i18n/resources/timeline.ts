import { defineTranslations } from '../define_translations'

export const timeline = defineTranslations({
  es: {},
  en: {}
})

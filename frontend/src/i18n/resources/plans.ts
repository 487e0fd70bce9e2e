import { defineTranslations } from '../define_translations'

export const plans = defineTranslations({
  es: {},
  en: {}
})

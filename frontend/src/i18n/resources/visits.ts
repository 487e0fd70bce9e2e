import { defineTranslations } from '../define_translations'

export const visits = defineTranslations({
  es: {},
  en: {}
})

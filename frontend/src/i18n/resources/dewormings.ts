import { defineTranslations } from '../define_translations'

export const dewormings = defineTranslations({
  es: {},
  en: {}
})

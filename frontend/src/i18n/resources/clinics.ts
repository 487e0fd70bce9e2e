import { defineTranslations } from '../define_translations'

export const clinics = defineTranslations({
  es: {},
  en: {}
})

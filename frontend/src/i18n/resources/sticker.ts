import { defineTranslations } from '../define_translations'

export const sticker = defineTranslations({
  es: {},
  en: {}
})

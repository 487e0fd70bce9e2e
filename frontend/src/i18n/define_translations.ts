interface TranslationTree {
  [key: string]: string | TranslationTree
}

/** Declares one namespace. The compiler rejects an `en` tree whose keys differ from `es`. */
export function defineTranslations<Tree extends TranslationTree>(translations: {
  es: Tree
  en: NoInfer<Tree>
}): { es: Tree; en: Tree } {
  return translations
}

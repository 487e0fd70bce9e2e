import { namespaces } from '@/i18n/namespaces'

function listPlaceholders(tree: object, prefix = ''): string[] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+}}/g) ?? [])
          // A singular form can spell out its count.
          .filter((placeholder) => placeholder !== '{{count}}')
          .map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`)
  )
}

describe('translations', () => {
  it.each(Object.entries(namespaces))(
    'uses the same placeholders in both languages of %s',
    (_name, { es, en }) => {
      expect(new Set(listPlaceholders(en))).toEqual(new Set(listPlaceholders(es)))
    }
  )
})

import { defineTranslations } from '../define_translations'

export const timeline = defineTranslations({
  es: {
    title: 'Historial de {{name}}',
    search: 'Buscar en el historial',
    filter: 'Tipo de registro',
    allTypes: 'Todo',
    empty: {
      title: 'Aún no hay registros',
      message: 'Todo lo que registren de {{name}} aparecerá aquí, mes a mes.'
    },
    noResults: {
      title: 'No encontramos nada',
      message: 'Prueba con un producto, una clínica, un mes o una palabra de las notas.',
      action: 'Ver todo'
    },
    doses: {
      title: 'Dosis de {{month}}',
      summary_one: '{{given}} de {{count}} dada',
      summary_other: '{{given}} de {{count}} dadas',
      empty: 'No hubo dosis en este mes'
    }
  },
  en: {
    title: '{{name}}’s history',
    search: 'Search the history',
    filter: 'Record type',
    allTypes: 'All',
    empty: {
      title: 'No records yet',
      message: 'Everything logged for {{name}} will show here, month by month.'
    },
    noResults: {
      title: 'We found nothing',
      message: 'Try a product, a clinic, a month or a word from the notes.',
      action: 'Show everything'
    },
    doses: {
      title: 'Doses in {{month}}',
      summary_one: '{{given}} of {{count}} given',
      summary_other: '{{given}} of {{count}} given',
      empty: 'There were no doses this month'
    }
  }
})

import { defineTranslations } from '../define_translations'

export const expenses = defineTranslations({
  es: {
    history: 'Historial',
    count_one: '{{count}} gasto',
    count_other: '{{count}} gastos',
    categories: {
      food: 'Comida',
      vet: 'Veterinario',
      medicine: 'Medicamentos',
      grooming: 'Peluquería',
      accessories: 'Accesorios',
      other: 'Otro'
    },
    fields: {
      amount: 'Valor',
      amountHint: 'En pesos colombianos, sin centavos.',
      amountPreview: 'Se guardará como {{amount}}.',
      category: 'Categoría',
      date: 'Fecha',
      note: 'Nota',
      notePlaceholder: 'Qué compraste o dónde'
    },
    errors: {
      required: 'Escribe cuánto pagaste.',
      format: 'Escribe un valor positivo y sin centavos, como 45.000.',
      range: 'El valor debe ser mayor que cero y de máximo {{maximum}}.'
    },
    empty: {
      title: 'Aún no hay gastos',
      message: 'Aquí queda lo que se paga por la comida, las visitas y los cuidados de {{name}}.'
    },
    totals: {
      title: 'Gastos del hogar',
      heading: 'Gastos',
      link: 'Totales y gráficas',
      linkSubtitle: 'Por mes, categoría y mascota',
      open: 'Ver por categoría',
      empty: 'Los gastos se registran en la pestaña Gastos de cada mascota, y aquí se suman.',
      pet: 'Mascota',
      allPets: 'Todas',
      unit: 'Periodo',
      units: {
        month: 'Por mes',
        year: 'Por año'
      },
      previous: {
        month: 'Mes anterior',
        year: 'Año anterior'
      },
      next: {
        month: 'Mes siguiente',
        year: 'Año siguiente'
      },
      byCategory: 'Por categoría',
      byPet: 'Por mascota',
      percentage: '{{value}} %',
      pendingChanges_one: 'Los totales aún no incluyen {{count}} cambio pendiente de sincronizar.',
      pendingChanges_other:
        'Los totales aún no incluyen {{count}} cambios pendientes de sincronizar.',
      unconfirmed: 'Estos son los últimos totales descargados.',
      notDownloaded: 'Conéctate a internet una vez para descargar los totales.'
    },
    locked: {
      title: 'Mira en qué se va la plata',
      message:
        'Los planes de pago suman los gastos por mes, categoría y mascota, incluidos los que ya registraste.',
      action: 'Desbloquear totales',
      linkSubtitle: 'Con un plan de pago'
    }
  },
  en: {
    history: 'History',
    count_one: '{{count}} expense',
    count_other: '{{count}} expenses',
    categories: {
      food: 'Food',
      vet: 'Vet',
      medicine: 'Medicine',
      grooming: 'Grooming',
      accessories: 'Accessories',
      other: 'Other'
    },
    fields: {
      amount: 'Amount',
      amountHint: 'In Colombian pesos, without cents.',
      amountPreview: 'It will be saved as {{amount}}.',
      category: 'Category',
      date: 'Date',
      note: 'Note',
      notePlaceholder: 'What you bought, or where'
    },
    errors: {
      required: 'Enter how much you paid.',
      format: 'Enter a positive amount without cents, such as 45,000.',
      range: 'The amount must be above zero and at most {{maximum}}.'
    },
    empty: {
      title: 'No expenses yet',
      message: 'What you pay for {{name}}’s food, visits and care goes here.'
    },
    totals: {
      title: 'Household expenses',
      heading: 'Expenses',
      link: 'Totals and charts',
      linkSubtitle: 'By month, category and pet',
      open: 'See by category',
      empty: 'Expenses are logged in each pet’s Expenses tab and added up here.',
      pet: 'Pet',
      allPets: 'All pets',
      unit: 'Period',
      units: {
        month: 'By month',
        year: 'By year'
      },
      previous: {
        month: 'Previous month',
        year: 'Previous year'
      },
      next: {
        month: 'Next month',
        year: 'Next year'
      },
      byCategory: 'By category',
      byPet: 'By pet',
      percentage: '{{value}}%',
      pendingChanges_one: 'The totals do not yet include {{count}} change pending sync.',
      pendingChanges_other: 'The totals do not yet include {{count}} changes pending sync.',
      unconfirmed: 'These are the last downloaded totals.',
      notDownloaded: 'Go online once to download the totals.'
    },
    locked: {
      title: 'See where the money goes',
      message:
        'Paid plans add up expenses by month, category and pet, including those you have already logged.',
      action: 'Unlock totals',
      linkSubtitle: 'With a paid plan'
    }
  }
})

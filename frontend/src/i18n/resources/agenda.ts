import { defineTranslations } from '../define_translations'

export const agenda = defineTranslations({
  es: {
    today: 'Hoy',
    week: { previous: 'Semana anterior', next: 'Semana siguiente', show: 'Ver la semana' },
    month: { previous: 'Mes anterior', next: 'Mes siguiente', show: 'Ver el mes' },
    categories: {
      treatments: 'Dosis',
      vaccines: 'Vacunas',
      dewormings: 'Desparasitación',
      visits: 'Visitas'
    },
    filters: {
      pet: 'Mascota',
      petValue: 'Mascota: {{name}}',
      allPets: 'Todas las mascotas',
      category: 'Tipo',
      allCategories: 'Todo'
    },
    sections: { overdue: 'Vencido', upcoming: 'Más adelante' },
    overdueNotice_one: 'Hay {{count}} fecha vencida.',
    overdueNotice_other: 'Hay {{count}} fechas vencidas.',
    showOverdue: 'Ver lo vencido',
    logged: '{{type}} registrada',
    emptyDay: 'No hay nada para este día.',
    emptyFilteredDay: 'No hay nada para este día con estos filtros.',
    doseHorizon: 'Las dosis aparecen en la agenda unos {{count}} días antes.',
    empty: {
      title: 'La agenda está libre',
      message: 'Aquí verás las dosis, vacunas, desparasitaciones y controles de tus mascotas.',
      addPet: 'Agregar una mascota'
    }
  },
  en: {
    today: 'Today',
    week: { previous: 'Previous week', next: 'Next week', show: 'Show the week' },
    month: { previous: 'Previous month', next: 'Next month', show: 'Show the month' },
    categories: {
      treatments: 'Doses',
      vaccines: 'Vaccines',
      dewormings: 'Deworming',
      visits: 'Visits'
    },
    filters: {
      pet: 'Pet',
      petValue: 'Pet: {{name}}',
      allPets: 'All pets',
      category: 'Type',
      allCategories: 'All'
    },
    sections: { overdue: 'Overdue', upcoming: 'Later' },
    overdueNotice_one: '{{count}} item is overdue.',
    overdueNotice_other: '{{count}} items are overdue.',
    showOverdue: 'See what is overdue',
    logged: '{{type}} logged',
    emptyDay: 'Nothing on this day.',
    emptyFilteredDay: 'Nothing on this day with these filters.',
    doseHorizon: 'Doses show in the agenda about {{count}} days ahead.',
    empty: {
      title: 'The agenda is clear',
      message: 'You will see your pets’ doses, vaccines, deworming and check-ups here.',
      addPet: 'Add a pet'
    }
  }
})

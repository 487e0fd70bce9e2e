import { defineTranslations } from '../define_translations'

export const home = defineTranslations({
  es: {
    empty: {
      title: 'Aquí empieza su historia',
      ownerMessage:
        'Lleva sus vacunas, medicamentos y controles en un solo lugar, con toda la familia.',
      memberMessage: 'Cuando un propietario del hogar agregue una mascota, la verás aquí.',
      action: 'Agrega tu primera mascota'
    },
    status: {
      vaccines: 'Vacunas',
      ask_vet: 'Pregunta a tu vet',
      needs_date: 'Falta la fecha',
      no_vaccines: 'Ninguna registrada',
      nothing_due: 'Sin fechas pendientes'
    },
    upcoming: {
      title: 'Próximamente',
      seeAgenda: 'Ver agenda',
      empty: 'No hay fechas pendientes. Aquí verás la próxima vacuna, desparasitación o control.'
    },
    add: {
      title: 'Agregar un registro',
      forPet: 'Registrar para {{name}}',
      newPet: 'Nueva mascota'
    }
  },
  en: {
    empty: {
      title: 'Their story starts here',
      ownerMessage: 'Keep vaccines, medicines and check-ups together, with the whole family.',
      memberMessage: 'When an owner of the household adds a pet, you will see it here.',
      action: 'Add your first pet'
    },
    status: {
      vaccines: 'Vaccines',
      ask_vet: 'Ask your vet',
      needs_date: 'Needs a date',
      no_vaccines: 'None recorded',
      nothing_due: 'No dates pending'
    },
    upcoming: {
      title: 'Coming up',
      seeAgenda: 'See agenda',
      empty: 'No dates are pending. The next vaccine, deworming or check-up will show here.'
    },
    add: {
      title: 'Add a record',
      forPet: 'Log for {{name}}',
      newPet: 'New pet'
    }
  }
})

import { defineTranslations } from '../define_translations'

export const records = defineTranslations({
  es: {
    types: {
      vaccines: {
        name: 'Vacuna',
        tab: 'Vacunas',
        new: 'Nueva vacuna',
        edit: 'Editar vacuna',
        add: 'Registrar vacuna',
        save: 'Guardar vacuna'
      },
      dewormings: {
        name: 'Desparasitación',
        tab: 'Desparasitación',
        new: 'Nueva desparasitación',
        edit: 'Editar desparasitación',
        add: 'Registrar desparasitación',
        save: 'Guardar desparasitación'
      },
      treatments: {
        name: 'Tratamiento',
        tab: 'Tratamientos',
        new: 'Nuevo tratamiento',
        edit: 'Editar tratamiento',
        add: 'Agregar tratamiento',
        save: 'Guardar tratamiento'
      },
      weights: {
        name: 'Peso',
        tab: 'Peso',
        new: 'Nuevo peso',
        edit: 'Editar peso',
        add: 'Registrar peso',
        save: 'Guardar peso'
      },
      visits: {
        name: 'Visita',
        tab: 'Visitas',
        new: 'Nueva visita',
        edit: 'Editar visita',
        add: 'Registrar visita',
        save: 'Guardar visita'
      },
      feeding_slots: {
        name: 'Comida',
        tab: 'Comida',
        new: 'Nueva comida',
        edit: 'Editar comida',
        add: 'Agregar comida',
        save: 'Guardar comida'
      },
      documents: {
        name: 'Documento',
        tab: 'Documentos',
        new: 'Nuevo documento',
        edit: 'Editar documento',
        add: 'Agregar documento',
        save: 'Guardar documento'
      },
      expenses: {
        name: 'Gasto',
        tab: 'Gastos',
        new: 'Nuevo gasto',
        edit: 'Editar gasto',
        add: 'Registrar gasto',
        save: 'Guardar gasto'
      },
      stamps: {
        name: 'Sello',
        tab: 'Sellos'
      },
      doses: {
        name: 'Dosis'
      },
      pets: {
        name: 'Mascota'
      },
      clinics: {
        name: 'Clínica'
      },
      households: {
        name: 'Hogar'
      },
      memberships: {
        name: 'Persona'
      }
    },
    due: {
      deworming: {
        internal: 'Desparasitar',
        external: 'Antipulgas',
        both: 'Desparasitar'
      },
      checkup: 'Control',
      today: 'Vence hoy',
      reminderNotice: 'Te avisamos ese día a las 9:00\u00a0a.\u00a0m.',
      overdueOn: 'Venció el {{date}}',
      overdueSince: 'Venció {{when}}',
      nextOn: 'Vence el {{date}}',
      renew: 'Registrar',
      renewItem: 'Registrar {{name}}',
      renewNext: {
        vaccines: 'Registrar la siguiente dosis',
        dewormings: 'Registrar la siguiente',
        visits: 'Registrar el control'
      },
      dismiss: 'El veterinario dijo que no hace falta',
      dismissed: 'Sin recordatorio: no hace falta',
      dismissedMessage: 'Marcaron que la próxima no hace falta, así que no la recordaremos.',
      resume: 'Volver a recordar'
    },
    pet: {
      allergies_one: 'Alergia:',
      allergies_other: 'Alergias:',
      conditions_one: 'Condición:',
      conditions_other: 'Condiciones:',
      noAlerts: 'Alergias y condiciones: ninguna registrada',
      sex: {
        male: 'macho',
        female: 'hembra'
      },
      femaleSpecies: {
        dog: 'Perra',
        cat: 'Gata',
        rabbit: 'Coneja',
        horse: 'Yegua'
      },
      estimatedAge: '{{age}} aprox.',
      timeline: 'Ver todo el historial',
      share: 'Compartir con el veterinario',
      edit: 'Editar mascota',
      archived: 'La historia de {{name}} sigue guardada aquí. Ya no envía recordatorios.',
      deactivated:
        'La historia de {{name}} es de solo lectura y no envía recordatorios, porque el plan actual permite menos mascotas activas.'
    },
    loggedBy: 'Registrado por {{name}} el {{date}}',
    formerMember: 'un antiguo miembro',
    deleted: 'Registro eliminado',
    missing: {
      title: 'Esto ya no está disponible',
      message: 'Alguien lo eliminó o ya no tienes acceso.',
      action: 'Volver'
    }
  },
  en: {
    types: {
      vaccines: {
        name: 'Vaccine',
        tab: 'Vaccines',
        new: 'New vaccine',
        edit: 'Edit vaccine',
        add: 'Log vaccine',
        save: 'Save vaccine'
      },
      dewormings: {
        name: 'Deworming',
        tab: 'Deworming',
        new: 'New deworming',
        edit: 'Edit deworming',
        add: 'Log deworming',
        save: 'Save deworming'
      },
      treatments: {
        name: 'Treatment',
        tab: 'Treatments',
        new: 'New treatment',
        edit: 'Edit treatment',
        add: 'Add treatment',
        save: 'Save treatment'
      },
      weights: {
        name: 'Weight',
        tab: 'Weight',
        new: 'New weight',
        edit: 'Edit weight',
        add: 'Log weight',
        save: 'Save weight'
      },
      visits: {
        name: 'Visit',
        tab: 'Visits',
        new: 'New visit',
        edit: 'Edit visit',
        add: 'Log visit',
        save: 'Save visit'
      },
      feeding_slots: {
        name: 'Meal',
        tab: 'Feeding',
        new: 'New meal',
        edit: 'Edit meal',
        add: 'Add meal',
        save: 'Save meal'
      },
      documents: {
        name: 'Document',
        tab: 'Documents',
        new: 'New document',
        edit: 'Edit document',
        add: 'Add document',
        save: 'Save document'
      },
      expenses: {
        name: 'Expense',
        tab: 'Expenses',
        new: 'New expense',
        edit: 'Edit expense',
        add: 'Log expense',
        save: 'Save expense'
      },
      stamps: {
        name: 'Stamp',
        tab: 'Stamps'
      },
      doses: {
        name: 'Dose'
      },
      pets: {
        name: 'Pet'
      },
      clinics: {
        name: 'Clinic'
      },
      households: {
        name: 'Household'
      },
      memberships: {
        name: 'Member'
      }
    },
    due: {
      deworming: {
        internal: 'Deworming',
        external: 'Flea and tick',
        both: 'Deworming'
      },
      checkup: 'Check-up',
      today: 'Due today',
      reminderNotice: 'We will remind you that day at 9:00\u00a0AM.',
      overdueOn: 'Overdue since {{date}}',
      overdueSince: 'Was due {{when}}',
      nextOn: 'Due {{date}}',
      renew: 'Log',
      renewItem: 'Log {{name}}',
      renewNext: {
        vaccines: 'Log the next dose',
        dewormings: 'Log the next one',
        visits: 'Log the check-up'
      },
      dismiss: 'The vet said it is not needed',
      dismissed: 'No reminder: not needed',
      dismissedMessage: 'The next one is marked as not needed, so there is no reminder.',
      resume: 'Remind us again'
    },
    pet: {
      allergies_one: 'Allergy:',
      allergies_other: 'Allergies:',
      conditions_one: 'Condition:',
      conditions_other: 'Conditions:',
      noAlerts: 'Allergies and conditions: none recorded',
      sex: {
        male: 'male',
        female: 'female'
      },
      femaleSpecies: {
        dog: 'Dog',
        cat: 'Cat',
        rabbit: 'Rabbit',
        horse: 'Horse'
      },
      estimatedAge: 'about {{age}}',
      timeline: 'See the full history',
      share: 'Share with the vet',
      edit: 'Edit pet',
      archived: '{{name}}’s record stays here with you. It no longer sends reminders.',
      deactivated:
        '{{name}}’s record is read-only and sends no reminders, because the current plan allows fewer active pets.'
    },
    loggedBy: 'Logged by {{name}} on {{date}}',
    formerMember: 'former member',
    deleted: 'Record deleted',
    missing: {
      title: 'This is no longer available',
      message: 'Someone deleted it, or you no longer have access.',
      action: 'Go back'
    }
  }
})

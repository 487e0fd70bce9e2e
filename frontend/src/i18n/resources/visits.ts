import { defineTranslations } from '../define_translations'

export const visits = defineTranslations({
  es: {
    history: 'Visitas anteriores',
    empty: {
      title: 'Aún no hay visitas',
      message: 'Aquí queda lo que el veterinario dijo de {{name}} y cuándo es el próximo control.'
    },
    fields: {
      reason: 'Motivo',
      date: 'Fecha',
      clinic: 'Clínica',
      addClinic: 'Agregar una clínica',
      noClinics: 'El hogar aún no tiene clínicas. Puedes escribir el nombre en las notas.',
      notes: 'Notas',
      notesPlaceholder: 'Qué encontró el veterinario y qué recomendó',
      nextDate: 'Próximo control',
      nextDateHint: 'Si el veterinario pidió volver, elige la fecha y te avisamos.'
    },
    reasons: {
      general: 'Consulta general',
      vaccination: 'Vacunación',
      emergency: 'Urgencia',
      tests: 'Exámenes'
    },
    checkup: {
      question: '¿Esta visita fue un control pendiente?',
      questionHint: 'Dejaremos de recordar los que marques.',
      choice: 'Control del {{date}} ({{reason}})',
      detail: 'Es la fecha del próximo control.',
      completed: 'Control realizado',
      wasDue: 'Estaba previsto para el {{date}}.',
      reopen: 'Marcar como pendiente'
    }
  },
  en: {
    history: 'Earlier visits',
    empty: {
      title: 'No visits yet',
      message: 'What the vet said about {{name}} stays here, with the date of the next check-up.'
    },
    fields: {
      reason: 'Reason',
      date: 'Date',
      clinic: 'Clinic',
      addClinic: 'Add a clinic',
      noClinics: 'The household has no clinics yet. You can write the name in the notes.',
      notes: 'Notes',
      notesPlaceholder: 'What the vet found and recommended',
      nextDate: 'Next check-up',
      nextDateHint: 'If the vet asked you to come back, choose the date and we will remind you.'
    },
    reasons: {
      general: 'General exam',
      vaccination: 'Vaccination',
      emergency: 'Emergency',
      tests: 'Lab tests'
    },
    checkup: {
      question: 'Was this visit a pending check-up?',
      questionHint: 'We will stop reminding you of the ones you select.',
      choice: 'Check-up of {{date}} ({{reason}})',
      detail: 'This is the date of the next check-up.',
      completed: 'Check-up done',
      wasDue: 'It was planned for {{date}}.',
      reopen: 'Mark as pending'
    }
  }
})

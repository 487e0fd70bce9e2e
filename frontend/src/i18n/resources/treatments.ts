import { defineTranslations } from '../define_translations'
import { treatmentDoses } from './treatment_doses'

export const treatments = defineTranslations({
  es: {
    routes: {
      oral: 'Oral',
      topical: 'Tópica',
      injection: 'Inyección',
      other: 'Otra'
    },
    ...treatmentDoses.es,
    sections: {
      current: 'En curso',
      past: 'Anteriores'
    },
    empty: {
      title: 'Aún no hay tratamientos',
      message: 'Cuando {{name}} tome un medicamento, aquí todos verán qué dosis ya se dieron.'
    },
    course: {
      running: 'Día {{dayNumber}} de {{dayCount}}',
      openEnded: 'Día {{dayNumber}} · sin fecha final',
      upcoming: 'Empieza el {{date}}',
      finished: 'Terminó el {{date}}',
      stopped: 'Suspendido el {{date}}'
    },
    counts: {
      given_one: 'dada',
      given_other: 'dadas',
      skipped_one: 'omitida',
      skipped_other: 'omitidas',
      missed_one: 'sin dar',
      missed_other: 'sin dar',
      since: 'Dosis desde el {{date}}'
    },
    schedule: {
      everyDays: 'cada {{count}} días',
      timeZone: 'hora de {{city}}',
      dateRange: 'Del {{start}} al {{end}}',
      openEnded: 'Desde el {{start}}'
    },
    list: {
      title: 'Dosis',
      seeAll: 'Ver todas',
      upcoming: 'Próximas',
      history: 'Historial',
      loadEarlier: 'Ver dosis anteriores',
      empty: {
        upcoming: 'No quedan dosis por dar',
        history: 'Aún no hay dosis anteriores'
      }
    },
    stop: {
      action: 'Suspender tratamiento',
      title: '¿Suspender {{medicine}}?',
      message:
        'Se cancelan las dosis que faltan y sus recordatorios para todo el hogar. Las dosis dadas quedan en la historia.',
      confirm: 'Suspender'
    },
    repeat: 'Repetir tratamiento',
    pendingEdit: {
      created: 'Los demás aún no ven este tratamiento. Avísales si van a darlo.',
      updated:
        'Los demás siguen viendo el tratamiento anterior hasta que este cambio se sincronice. Avísales.'
    },
    fields: {
      medicine: 'Medicamento',
      dose: 'Dosis',
      route: 'Vía',
      schedule: 'Horario',
      times: 'Horas',
      days: 'Días',
      intervalDays: 'Cada cuántos días',
      start: 'Primer día',
      end: 'Último día',
      instructions: 'Indicaciones'
    },
    form: {
      dosePlaceholder: 'Como dice la fórmula',
      duplicate:
        '{{name}} ya tiene un tratamiento en curso con este medicamento. Revisa que no sea el mismo.',
      shortcuts: 'Frecuencia',
      everyHours: 'Cada {{count}} h',
      shortcutHint: 'Cambia la primera hora y las demás se ajustan.',
      timeNumber: 'Hora {{number}}',
      addTime: 'Agregar hora',
      daily: 'Todos los días',
      everyFewDays: 'Cada varios días',
      daySuffix: 'días',
      upcomingDays:
        'Próximos días con dosis: {{dates}}. Se cuentan desde el primer día del tratamiento.',
      noEnd: 'Sin definir',
      dayCount_one: 'Dura {{count}} día',
      dayCount_other: 'Dura {{count}} días',
      instructionsHint: 'Se muestran en cada dosis, por ejemplo «con comida».',
      editNote:
        'Un horario nuevo cambia solo las dosis futuras. Las que ya se dieron no se repiten.'
    },
    earlier: {
      title_one: 'Hoy ya pasó una dosis',
      title_other: 'Hoy ya pasaron {{count}} dosis',
      question_one: '¿Se dio la dosis de la {{time}}?',
      question_other: '¿Se dio la dosis de las {{time}}?',
      given: 'Sí',
      open: 'Aún no',
      skipped: 'No hacía falta'
    },
    errors: {
      timeRequired: 'Agrega al menos una hora.',
      repeatedTime: 'Hay una hora repetida.',
      intervalDays: 'Escribe un número entero de días, de 1 a {{maximum}}.',
      earlierDoseRequired: 'Responde para que nadie la dé dos veces.',
      futureTime: 'La hora no puede ser futura.',
      reasonRequired: 'Cuéntales a los demás por qué se omite.'
    },
    disclaimer: 'Copia la fórmula del veterinario. AlPelo no formula ni calcula dosis.'
  },
  en: {
    routes: {
      oral: 'Oral',
      topical: 'Topical',
      injection: 'Injection',
      other: 'Other'
    },
    ...treatmentDoses.en,
    sections: {
      current: 'Current',
      past: 'Earlier'
    },
    empty: {
      title: 'No treatments yet',
      message: 'When {{name}} takes a medicine, everyone can see which doses were given.'
    },
    course: {
      running: 'Day {{dayNumber}} of {{dayCount}}',
      openEnded: 'Day {{dayNumber}} · no end date',
      upcoming: 'Starts on {{date}}',
      finished: 'Ended on {{date}}',
      stopped: 'Stopped on {{date}}'
    },
    counts: {
      given_one: 'given',
      given_other: 'given',
      skipped_one: 'skipped',
      skipped_other: 'skipped',
      missed_one: 'missed',
      missed_other: 'missed',
      since: 'Doses since {{date}}'
    },
    schedule: {
      everyDays: 'every {{count}} days',
      timeZone: '{{city}} time',
      dateRange: 'From {{start}} to {{end}}',
      openEnded: 'From {{start}}'
    },
    list: {
      title: 'Doses',
      seeAll: 'See all',
      upcoming: 'Upcoming',
      history: 'History',
      loadEarlier: 'Show earlier doses',
      empty: {
        upcoming: 'No doses are left',
        history: 'No earlier doses yet'
      }
    },
    stop: {
      action: 'Stop treatment',
      title: 'Stop {{medicine}}?',
      message:
        'The remaining doses and their reminders are cancelled for the whole household. Given doses stay in the record.',
      confirm: 'Stop'
    },
    repeat: 'Repeat treatment',
    pendingEdit: {
      created: 'The others do not see this treatment yet. Tell them if they will be giving it.',
      updated: 'The others still see the old treatment until this change syncs. Let them know.'
    },
    fields: {
      medicine: 'Medicine',
      dose: 'Dose',
      route: 'Route',
      schedule: 'Schedule',
      times: 'Dose times',
      days: 'Days',
      intervalDays: 'Days between doses',
      start: 'First day',
      end: 'Last day',
      instructions: 'Instructions'
    },
    form: {
      dosePlaceholder: 'As the prescription says',
      duplicate:
        '{{name}} already has a current treatment with this medicine. Check that it is not the same one.',
      shortcuts: 'Frequency',
      everyHours: 'Every {{count}} h',
      shortcutHint: 'Change the first time and the others follow.',
      timeNumber: 'Time {{number}}',
      addTime: 'Add time',
      daily: 'Every day',
      everyFewDays: 'Every few days',
      daySuffix: 'days',
      upcomingDays: 'Next dose days: {{dates}}. They count from the treatment’s first day.',
      noEnd: 'No end',
      dayCount_one: 'Lasts {{count}} day',
      dayCount_other: 'Lasts {{count}} days',
      instructionsHint: 'They show on each dose, for example “with food”.',
      editNote: 'New times change only future doses. Given ones are not repeated.'
    },
    earlier: {
      title_one: 'One of today’s doses has passed',
      title_other: '{{count}} of today’s doses have passed',
      question_one: 'Was the {{time}} dose given?',
      question_other: 'Was the {{time}} dose given?',
      given: 'Yes',
      open: 'Not yet',
      skipped: 'Not needed'
    },
    errors: {
      timeRequired: 'Add at least one time.',
      repeatedTime: 'A time is repeated.',
      intervalDays: 'Enter a whole number of days, from 1 to {{maximum}}.',
      earlierDoseRequired: 'Answer so that nobody gives it twice.',
      futureTime: 'The time cannot be in the future.',
      reasonRequired: 'Tell the others why it is skipped.'
    },
    disclaimer: 'Copy the vet’s prescription. AlPelo does not prescribe or calculate doses.'
  }
})

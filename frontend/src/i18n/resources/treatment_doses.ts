import { defineTranslations } from '../define_translations'

/** The part of the `treatments` namespace that is about single doses. */
export const treatmentDoses = defineTranslations({
  es: {
    status: {
      pending: 'Pendiente',
      given: 'Dada',
      skipped: 'Omitida',
      missed: 'Se pasó la hora',
      unverified: 'Sin confirmar'
    },
    moment: {
      time_one: 'a la {{time}}',
      time_other: 'a las {{time}}',
      dateAndTime: 'el {{date}} {{time}}'
    },
    today: {
      title: 'Hoy',
      progress_one: '{{givenCount}} de {{count}} dosis dada',
      progress_other: '{{givenCount}} de {{count}} dosis dadas',
      showMore_one: 'Ver {{count}} dosis más',
      showMore_other: 'Ver más dosis (quedan {{count}})'
    },
    dose: {
      title: '{{medicine}} · {{pet}}',
      givenBy: 'Dada por {{name}} {{moment}}',
      skippedBy: 'Omitida por {{name}}',
      dueAt: 'Programada para',
      openTreatment: 'Ver el tratamiento'
    },
    freshness: {
      checking: 'Comprobando si alguien ya la dio…',
      fresh: 'Nadie la ha marcado como dada.',
      stale: 'No pudimos comprobar si alguien ya la dio. Pregunta antes de darla.'
    },
    give: {
      action: 'Dar',
      label: 'Dar {{medicine}} a {{pet}}, programada {{moment}}',
      now: 'Dar ahora',
      nowDescription: 'Queda registrada con la hora actual',
      anyway: 'Registrarla igual',
      done: 'Dosis registrada\n{{medicine}}, {{dose}}'
    },
    guide: {
      title: 'Primero toca, luego dale la dosis',
      message:
        'Toca «Dar» antes de darle el medicamento. Así comprobamos que nadie más lo haya hecho. Dáselo cuando veas «Dosis registrada».',
      confirm: 'Registrar la dosis'
    },
    alreadyGiven: {
      title: 'Ya la dio {{name}}',
      message: 'No la repitas: quedó registrada {{moment}}'
    },
    early: {
      title: 'Aún no es la hora',
      message: 'Faltan más de 2 horas: esta dosis va {{moment}}'
    },
    tooClose: {
      title: 'Hay otra dosis muy cerca',
      message:
        'Este medicamento ya se dio {{moment}} y lo registró {{name}}. Consulta al veterinario antes de dar otra dosis.'
    },
    skipped: {
      title: 'Esta dosis se omitió a propósito',
      message: 'La omitió {{name}}: «{{reason}}»'
    },
    offline: {
      title: 'Necesitas conexión',
      message:
        'No pudimos confirmar esta dosis ni comprobar si alguien ya la dio. Pregunta en casa antes de darla; cuando vuelva la conexión podrás anotar la hora.'
    },
    refused: {
      title: 'No se registró'
    },
    unsentEdit: {
      title: 'El tratamiento tiene cambios sin enviar',
      message: 'Revísalos en el tratamiento antes de registrar esta dosis.'
    },
    cancelled: {
      title: 'Esta dosis ya no está programada',
      message:
        'El tratamiento cambió o se suspendió. Revisa los tratamientos de {{name}} antes de darle algo.',
      action: 'Ver tratamientos'
    },
    late: {
      action: 'Ya se dio',
      description: 'Anota la hora real',
      title: 'Anotar dosis dada',
      question: '¿Cuándo se dio?',
      date: 'Fecha',
      time: 'Hora',
      save: 'Guardar como dada'
    },
    skip: {
      action: 'Omitir esta dosis',
      description: 'Todos verán el motivo',
      title: 'Omitir dosis',
      reason: 'Motivo',
      hint: 'Todo el hogar lo verá y se cancelará el recordatorio.',
      save: 'Omitir dosis',
      reasons: {
        vetAdvice: 'Lo indicó el veterinario',
        vomited: 'Tiene vómito',
        refused: 'No la recibió',
        ranOut: 'Se acabó el medicamento'
      }
    },
    undo: {
      action: 'Deshacer el registro',
      title: '¿Deshacer el registro?',
      message: 'Todos volverán a ver esta dosis como no dada, y alguien podría dársela.',
      confirm: 'Sí, deshacer',
      done: 'La dosis volvió a quedar sin registrar'
    }
  },
  en: {
    status: {
      pending: 'Pending',
      given: 'Given',
      skipped: 'Skipped',
      missed: 'Missed',
      unverified: 'Not confirmed'
    },
    moment: {
      time_one: 'at {{time}}',
      time_other: 'at {{time}}',
      dateAndTime: '{{time}} on {{date}}'
    },
    today: {
      title: 'Today',
      progress_one: '{{givenCount}} of {{count}} dose given',
      progress_other: '{{givenCount}} of {{count}} doses given',
      showMore_one: 'Show {{count}} more dose',
      showMore_other: 'Show more doses ({{count}} left)'
    },
    dose: {
      title: '{{medicine}} · {{pet}}',
      givenBy: 'Given by {{name}} {{moment}}',
      skippedBy: 'Skipped by {{name}}',
      dueAt: 'Scheduled for',
      openTreatment: 'See the treatment'
    },
    freshness: {
      checking: 'Checking whether someone has given it…',
      fresh: 'Nobody has marked it as given.',
      stale: 'We could not check whether someone has given it. Ask before you give it.'
    },
    give: {
      action: 'Give',
      label: 'Give {{medicine}} to {{pet}}, due {{moment}}',
      now: 'Give now',
      nowDescription: 'It is recorded with the current time',
      anyway: 'Record it anyway',
      done: 'Dose recorded\n{{medicine}}, {{dose}}'
    },
    guide: {
      title: 'Tap first, then give the medicine',
      message:
        'Tap Give before giving the medicine, so that we can check that nobody else has. Give it once you see “Dose recorded”.',
      confirm: 'Got it, record the dose'
    },
    alreadyGiven: {
      title: 'Already given by {{name}}',
      message: 'Do not repeat it: it was recorded {{moment}}.'
    },
    early: {
      title: 'It is not time yet',
      message: 'This dose is due {{moment}}, more than 2 hours away.'
    },
    tooClose: {
      title: 'Another dose is very close',
      message:
        'A dose of this medicine was given by {{name}} {{moment}}. Ask the vet before giving another.'
    },
    skipped: {
      title: 'This dose was skipped on purpose',
      message: 'Skipped by {{name}}: “{{reason}}”'
    },
    offline: {
      title: 'You need a connection',
      message:
        'We could not confirm this dose or check whether someone has given it. Ask at home before giving it; you can enter the time once you are back online.'
    },
    refused: {
      title: 'It was not recorded'
    },
    unsentEdit: {
      title: 'The treatment has unsent changes',
      message: 'Review them in the treatment before recording this dose.'
    },
    cancelled: {
      title: 'This dose is no longer scheduled',
      message:
        'The treatment was changed or stopped. Check {{name}}’s treatments before giving anything.',
      action: 'See treatments'
    },
    late: {
      action: 'It was already given',
      description: 'Enter the actual time',
      title: 'Enter a given dose',
      question: 'When was it given?',
      date: 'Date',
      time: 'Time',
      save: 'Save as given'
    },
    skip: {
      action: 'Skip this dose',
      description: 'Everyone will see the reason',
      title: 'Skip dose',
      reason: 'Reason',
      hint: 'The whole household will see it, and the reminder is cancelled.',
      save: 'Skip dose',
      reasons: {
        vetAdvice: 'The vet said so',
        vomited: 'Vomiting',
        refused: 'Would not take it',
        ranOut: 'Ran out of medicine'
      }
    },
    undo: {
      action: 'Undo this record',
      title: 'Undo this record?',
      message: 'Everyone will see this dose as not given again, and someone may give it.',
      confirm: 'Yes, undo it',
      done: 'The dose is unrecorded again'
    }
  }
})

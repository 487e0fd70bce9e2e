import { defineTranslations } from '../define_translations'

export const reminders = defineTranslations({
  es: {
    channels: {
      doses: 'Dosis de tratamientos',
      due_dates: 'Vacunas y controles'
    },
    vaccine: 'Vacuna {{name}}',
    lines: {
      due: '{{pet}}: {{item}}, hoy',
      advance: '{{pet}}: {{item}}, en 7 días',
      overdue: '{{pet}}: {{item}} sigue pendiente',
      dose: '{{pet}}: {{medicine}}, {{dose}}',
      dose_follow_up: '{{pet}}: ¿ya le dieron {{medicine}}?'
    },
    advice: {
      dose: 'Antes de darla, abre AlPelo y revisa si alguien ya la dio.',
      due: 'Abre AlPelo para ver los detalles.'
    },
    mergedTitle: 'Tienes {{count}} recordatorios',
    limit: {
      title: 'Tienes un recordatorio',
      body: 'Abre AlPelo para verlo y seguir recibiendo los siguientes.'
    },
    denied: {
      title: 'Notificaciones desactivadas',
      message: 'Actívalas para que te avisemos de vacunas y dosis.'
    },
    inexact: {
      title: 'Los recordatorios pueden llegar tarde',
      message: 'Permite «Alarmas y recordatorios» para recibirlos a la hora exacta.',
      action: 'Permitir'
    },
    failed: 'No pudimos programar algunos recordatorios.'
  },
  en: {
    channels: {
      doses: 'Treatment doses',
      due_dates: 'Vaccines and check-ups'
    },
    vaccine: '{{name}} vaccine',
    lines: {
      due: '{{pet}}: {{item}} is due today',
      advance: '{{pet}}: {{item}} is due in 7 days',
      overdue: '{{pet}}: {{item}} is overdue',
      dose: '{{pet}}: {{medicine}}, {{dose}}',
      dose_follow_up: '{{pet}}: was {{medicine}} given?'
    },
    advice: {
      dose: 'Before giving it, open AlPelo and check whether someone already did.',
      due: 'Open AlPelo to see the details.'
    },
    mergedTitle: 'You have {{count}} reminders',
    limit: {
      title: 'You have a reminder',
      body: 'Open AlPelo to see it and keep getting the next ones.'
    },
    denied: {
      title: 'Notifications are off',
      message: 'Turn them on so that we can remind you of vaccines and doses.'
    },
    inexact: {
      title: 'Reminders may arrive late',
      message: 'Allow “Alarms & reminders” to get them at the exact time.',
      action: 'Allow'
    },
    failed: 'Some reminders could not be scheduled.'
  }
})

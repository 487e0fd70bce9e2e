import { defineTranslations } from '../define_translations'

export const feeding = defineTranslations({
  es: {
    next: 'Próxima comida',
    everyDay: 'Todos los días',
    noReminders: 'El horario se repite cada día y no envía recordatorios.',
    empty: {
      title: 'Aún no hay horario de comidas',
      message: 'Aquí todos en casa verán qué come {{name}}, cuánto y a qué hora.'
    },
    fields: {
      time: 'Hora',
      food: 'Alimento',
      foodPlaceholder: 'Concentrado, heno, semillas…',
      amount: 'Cantidad',
      amountPlaceholder: '1 taza, 80 g…'
    },
    errors: {
      timeRequired: 'Elige una hora.',
      repeated: 'Ese alimento ya está a esa hora.'
    }
  },
  en: {
    next: 'Next meal',
    everyDay: 'Every day',
    noReminders: 'The schedule repeats every day and sends no reminders.',
    empty: {
      title: 'No feeding schedule yet',
      message: 'Here everyone at home can see what {{name}} eats, how much and when.'
    },
    fields: {
      time: 'Time',
      food: 'Food',
      foodPlaceholder: 'Kibble, hay, seeds…',
      amount: 'Amount',
      amountPlaceholder: '1 cup, 80 g…'
    },
    errors: {
      timeRequired: 'Pick a time.',
      repeated: 'That food is already at that time.'
    }
  }
})

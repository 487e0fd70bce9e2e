import { defineTranslations } from '../define_translations'

export const vaccines = defineTranslations({
  es: {
    givenOn: 'Aplicada el {{date}}',
    history: 'Dosis anteriores',
    unnamed: 'otra vacuna',
    unrecorded: 'Sin registrar',
    unrecordedOptional: 'Sin registrar · opcional',
    disclaimer: 'Las fechas sugeridas son un punto de partida. Confírmalas con tu veterinario.',
    superseded: 'Hay una dosis más reciente de esta vacuna, y esa fija la próxima fecha.',
    source: {
      vet: 'Del veterinario',
      suggested: 'Sugerida'
    },
    empty: {
      title: 'Aún no hay vacunas',
      message: 'Registra las de {{name}} con la fecha que indique el veterinario y te avisamos.'
    },
    noDate: {
      row: 'Sin recordatorio: falta la fecha',
      title: '¿Cuándo es la próxima dosis de {{name}}?',
      message:
        'Para esta vacuna no sugerimos fecha. Anota la que indique el veterinario y te avisamos.',
      action: 'Agregar fecha'
    },
    next: {
      suggested: 'Próxima dosis sugerida',
      suggestedFor: 'Próxima dosis sugerida de {{names}}',
      vet: 'Próxima dosis',
      vetFor: 'Próxima dosis de {{names}}',
      suggestedMessage: 'Es un punto de partida: confírmala con tu veterinario.',
      vetMessage: 'Es la fecha del veterinario.'
    },
    fields: {
      vaccine: 'Vacuna',
      other: 'Otra',
      name: 'Nombre de la vacuna',
      date: 'Fecha',
      givenOn: 'Fecha de aplicación',
      batch: 'Lote',
      product: 'Producto',
      productPlaceholder: 'Como aparece en el sticker',
      doseKind: '¿Qué sigue?',
      doseKindHint: 'Una primera dosis suele necesitar otra, a cualquier edad.',
      vetOverride: '¿El veterinario dio otra fecha?',
      vetDate: 'Próxima fecha según el veterinario',
      vetDateFor: 'Fecha para {{name}}'
    },
    doseKinds: {
      series: 'Otra dosis en 3 semanas',
      booster: 'Refuerzo anual'
    },
    errors: {
      groupRequired: 'Elige al menos una vacuna.',
      doseKindRequired: 'Elige si sigue otra dosis o el refuerzo anual.'
    }
  },
  en: {
    givenOn: 'Given on {{date}}',
    history: 'Earlier doses',
    unnamed: 'the other vaccine',
    unrecorded: 'Not recorded',
    unrecordedOptional: 'Not recorded · optional',
    disclaimer: 'Suggested dates are only a starting point. Confirm them with your vet.',
    superseded: 'There is a later dose of this vaccine, and that one sets the next date.',
    source: {
      vet: 'Vet’s date',
      suggested: 'Suggested'
    },
    empty: {
      title: 'No vaccines yet',
      message: 'Log {{name}}’s vaccines with the date from the vet and we will remind you.'
    },
    noDate: {
      row: 'No reminder: it needs a date',
      title: 'When is the next dose of {{name}}?',
      message:
        'We do not suggest a date for this vaccine. Enter the vet’s date and we will remind you.',
      action: 'Add date'
    },
    next: {
      suggested: 'Suggested next dose',
      suggestedFor: 'Suggested next dose of {{names}}',
      vet: 'Next dose',
      vetFor: 'Next dose of {{names}}',
      suggestedMessage: 'It is only a starting point: confirm it with your vet.',
      vetMessage: 'This is the vet’s date.'
    },
    fields: {
      vaccine: 'Vaccine',
      other: 'Other',
      name: 'Vaccine name',
      date: 'Date',
      givenOn: 'Date given',
      batch: 'Batch',
      product: 'Product',
      productPlaceholder: 'As on the sticker',
      doseKind: 'What comes next?',
      doseKindHint: 'A first dose usually needs a second one, at any age.',
      vetOverride: 'Did the vet give another date?',
      vetDate: 'Next date from the vet',
      vetDateFor: 'Date for {{name}}'
    },
    doseKinds: {
      series: 'Another dose in 3 weeks',
      booster: 'Yearly booster'
    },
    errors: {
      groupRequired: 'Choose at least one vaccine.',
      doseKindRequired: 'Choose whether another dose or the yearly booster comes next.'
    }
  }
})

import { defineTranslations } from '../define_translations'

export const dewormings = defineTranslations({
  es: {
    history: 'Anteriores',
    noDate: 'Sin próxima fecha',
    addDate: 'Agregar fecha',
    superseded: 'Hay una desparasitación más reciente de este tipo, y esa fija la próxima fecha.',
    empty: {
      title: 'Aún no hay desparasitaciones',
      message: 'Aquí van los purgantes y antipulgas de {{name}}, con aviso para el siguiente.'
    },
    types: {
      internal: {
        name: 'Interna',
        choice: 'Interna',
        description: 'Purgante contra lombrices y otros parásitos internos.'
      },
      external: {
        name: 'Externa',
        choice: 'Externa',
        description: 'Contra pulgas, garrapatas y ácaros.'
      },
      both: {
        name: 'Interna y externa',
        choice: 'Ambas',
        description: 'Un solo producto contra parásitos internos y externos.'
      }
    },
    fields: {
      type: 'Tipo',
      product: 'Producto',
      productPlaceholder: 'El nombre de la caja',
      date: 'Fecha',
      batch: 'Lote',
      nextDate: '¿Cuándo toca la próxima?'
    },
    next: {
      suggested: 'La fecha sugerida es un punto de partida: confírmala con tu veterinario.',
      suggestedForAdult:
        'La fecha sugerida es un punto de partida para un adulto; en cachorros suele ser antes. Confírmala con tu veterinario.',
      chosen: 'Es la fecha de la próxima desparasitación.',
      missing:
        'Depende del producto: mira la caja o pregúntale a tu veterinario. Sin fecha no hay recordatorio.'
    }
  },
  en: {
    history: 'Earlier',
    noDate: 'No next date',
    addDate: 'Add date',
    superseded: 'There is a later deworming of this type, and that one sets the next date.',
    empty: {
      title: 'No deworming yet',
      message: '{{name}}’s worm and flea products go here, with a reminder for the next one.'
    },
    types: {
      internal: {
        name: 'Internal',
        choice: 'Internal',
        description: 'Against worms and other internal parasites.'
      },
      external: {
        name: 'External',
        choice: 'External',
        description: 'Against fleas, ticks and mites.'
      },
      both: {
        name: 'Internal and external',
        choice: 'Both',
        description: 'One product against internal and external parasites.'
      }
    },
    fields: {
      type: 'Type',
      product: 'Product',
      productPlaceholder: 'The name on the box',
      date: 'Date',
      batch: 'Batch',
      nextDate: 'When is the next one due?'
    },
    next: {
      suggested: 'The suggested date is only a starting point: confirm it with your vet.',
      suggestedForAdult:
        'The suggested date is only a starting point for an adult; young pets are usually due sooner. Confirm it with your vet.',
      chosen: 'This is the date of the next deworming.',
      missing:
        'It depends on the product: check the box or ask your vet. Without a date there is no reminder.'
    }
  }
})

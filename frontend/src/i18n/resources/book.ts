import { defineTranslations } from '../define_translations'

export const book = defineTranslations({
  es: {
    title: 'El libro de {{name}}',
    cover: { bookOf: 'El libro de' },
    pager: {
      hint: 'Desliza para abrirlo',
      position: 'Página {{number}} de {{total}}',
      previous: 'Página anterior',
      next: 'Página siguiente'
    },
    story: {
      title: 'Su historia',
      born: 'El {{date}} nació {{name}}, y el mundo quedó un poquito mejor.',
      bornAround: 'Por allá en {{date}} nació {{name}}, y el mundo quedó un poquito mejor.',
      bornUnknown: 'Nadie sabe cuándo nació {{name}}, pero llegó justo a tiempo.',
      home: 'Se adueñó de {{household}} sin pedir permiso.',
      rescued: 'Un rescate le cambió la vida, y encontró su lugar en {{household}}.',
      family_one: 'Su persona favorita: {{names}}.',
      family_other: 'Su combo: {{names}}.',
      species: 'Especie',
      age: 'Edad',
      breed: 'Raza',
      color: 'Color'
    },
    moments: { title: 'Sus grandes días' },
    vaccines: {
      title: 'Carné de vacunas',
      batch: 'Lote {{batch}}',
      empty: 'Cada vacuna que registres quedará en esta página.',
      disclaimer: 'No reemplaza un certificado firmado por un veterinario.'
    },
    weights: {
      title: 'Su curva de peso',
      summary_one: '{{name}} ha pasado {{count}} vez por la báscula.',
      summary_other: '{{name}} ha pasado {{count}} veces por la báscula.',
      empty: 'Registra su peso y aquí aparecerá su curva.'
    },
    closing: {
      active: {
        title: 'Continuará…',
        message: 'A {{name}} le quedan muchas páginas por estrenar.'
      },
      archived: { title: 'Con todo el cariño', message: 'Gracias por cada página, {{name}}.' }
    },
    pendingChanges_one: 'Falta {{count}} cambio por sincronizar.',
    pendingChanges_other: 'Faltan {{count}} cambios por sincronizar.',
    unsent: {
      title: 'Su libro está en camino',
      message: 'Estará listo cuando los datos de {{name}} se sincronicen.'
    },
    locked: {
      title: 'Su historia, hecha libro',
      message:
        'El libro reúne su historia, su carné de vacunas, su curva de peso y sus sellos. Viene desde el plan {{plan}}; los sellos son gratis siempre.'
    },
    appearance: {
      title: 'Decoración y tema',
      decoration: 'Decoración',
      theme: 'Tema',
      none: 'Al natural',
      lockedOption: '{{label}}, requiere otro plan',
      unlock: 'Desbloquear',
      savedChoice: 'Guardamos tu elección ({{names}}). Vuelve sola con un plan que la incluya.',
      scope: 'Se aplica a todas las mascotas del hogar.'
    },
    gift: {
      title: 'Regalo de lanzamiento',
      message:
        'El libro, todos los temas y todas las decoraciones van por nuestra cuenta hasta el {{date}}.'
    },
    guide: {
      title: 'Estrena su álbum',
      dismiss: 'Ocultar la guía',
      completedStep: '{{title}}, hecho',
      openBook: { title: 'Abre el libro', detail: 'Su historia, página por página' },
      dressUp: { title: 'Ponle la pinta', detail: 'Elige una decoración y un tema' },
      fillStamps: { title: 'Llena sus sellos', detail: 'Reclama su primer hito' }
    }
  },
  en: {
    title: '{{name}}’s book',
    cover: { bookOf: 'The book of' },
    pager: {
      hint: 'Swipe to open it',
      position: 'Page {{number}} of {{total}}',
      previous: 'Previous page',
      next: 'Next page'
    },
    story: {
      title: 'The story',
      born: '{{name}} was born on {{date}}, and the world got a little better.',
      bornAround: '{{name}} was born around {{date}}, and the world got a little better.',
      bornUnknown: 'Nobody knows when {{name}} was born, but the timing was perfect.',
      home: 'Then came the cheerful takeover of {{household}}.',
      rescued: 'A rescue changed everything, and {{household}} became home.',
      family_one: 'Favorite person: {{names}}.',
      family_other: 'The crew: {{names}}.',
      species: 'Species',
      age: 'Age',
      breed: 'Breed',
      color: 'Color'
    },
    moments: { title: 'The big days' },
    vaccines: {
      title: 'Vaccination card',
      batch: 'Batch {{batch}}',
      empty: 'Every vaccine that you log goes on this page.',
      disclaimer: 'It does not replace a vet-signed certificate.'
    },
    weights: {
      title: 'Weight curve',
      summary_one: '{{name}} has been on the scale {{count}} time.',
      summary_other: '{{name}} has been on the scale {{count}} times.',
      empty: 'Log the weight and the curve appears here.'
    },
    closing: {
      active: { title: 'To be continued…', message: '{{name}} has many pages still to fill.' },
      archived: { title: 'With all our love', message: 'Thank you for every page, {{name}}.' }
    },
    pendingChanges_one: '{{count}} change will appear after syncing.',
    pendingChanges_other: '{{count}} changes will appear after syncing.',
    unsent: {
      title: 'The book is on its way',
      message: 'It will be ready once {{name}}’s details have synced.'
    },
    locked: {
      title: 'Their story, as a book',
      message:
        'The book gathers the story, the vaccination card, the weight curve and the stamps. It comes with the {{plan}} plan and above; stamps are always free.'
    },
    appearance: {
      title: 'Decoration and theme',
      decoration: 'Decoration',
      theme: 'Theme',
      none: 'None',
      lockedOption: '{{label}}, needs another plan',
      unlock: 'Unlock',
      savedChoice: 'Your choice is saved ({{names}}). It returns with a plan that includes it.',
      scope: 'It applies to every pet in the household.'
    },
    gift: {
      title: 'Launch gift',
      message: 'The book, all themes and all decorations are on us until {{date}}.'
    },
    guide: {
      title: 'Start the album',
      dismiss: 'Hide the guide',
      completedStep: '{{title}}, done',
      openBook: { title: 'Open the book', detail: 'The story, page by page' },
      dressUp: { title: 'Dress up the pet', detail: 'Pick a decoration and a theme' },
      fillStamps: { title: 'Fill in its stamps', detail: 'Claim a first milestone' }
    }
  }
})

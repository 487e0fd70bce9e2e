import { defineTranslations } from '../define_translations'

export const common = defineTranslations({
  es: {
    actions: {
      add: 'Agregar',
      back: 'Volver',
      cancel: 'Cancelar',
      clear: 'Borrar',
      clearField: 'Borrar {{label}}',
      close: 'Cerrar',
      continue: 'Continuar',
      copy: 'Copiar',
      delete: 'Eliminar',
      discard: 'Descartar',
      done: 'Listo',
      edit: 'Editar',
      moreOptions: 'Más opciones',
      notNow: 'Ahora no',
      ok: 'Entendido',
      openSettings: 'Abrir ajustes',
      remove: 'Quitar',
      removeItem: 'Quitar {{item}}',
      retry: 'Reintentar',
      save: 'Guardar',
      search: 'Buscar',
      seePlans: 'Ver planes',
      share: 'Compartir',
      undo: 'Deshacer'
    },
    states: {
      loading: 'Cargando',
      errorTitle: 'No pudimos cargar esto',
      offlineTitle: 'Estás sin conexión',
      unexpectedError: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
      noResults: 'No encontramos nada con «{{query}}».'
    },
    form: {
      discardTitle: '¿Descartar los cambios?',
      discardMessage: 'Lo que escribiste no se ha guardado.',
      keepEditing: 'Seguir editando',
      saveFailed: 'No se pudo guardar',
      chooseDate: 'Elegir fecha',
      chooseTime: 'Elegir hora',
      chooseOption: 'Elegir',
      addTo: 'Agregar a {{label}}'
    },
    validation: {
      required: 'Completa este campo.',
      choiceRequired: 'Elige una opción.',
      dateRequired: 'Elige una fecha.',
      tooLong: 'Usa máximo {{maximum}} caracteres.',
      futureDate: 'La fecha no puede ser futura.',
      dateNotAfter: 'Debe ser posterior al {{date}}.',
      dateBefore: 'No puede ser anterior al {{date}}.'
    },
    relative: {
      today: 'hoy',
      tomorrow: 'mañana',
      yesterday: 'ayer',
      future: 'en {{duration}}',
      past: 'hace {{duration}}'
    },
    duration: {
      days_one: '{{count}} día',
      days_other: '{{count}} días',
      weeks_one: '{{count}} semana',
      weeks_other: '{{count}} semanas',
      months_one: '{{count}} mes',
      months_other: '{{count}} meses',
      years_one: '{{count}} año',
      years_other: '{{count}} años'
    },
    list: {
      default: '{{items}} y {{last}}',
      beforeI: '{{items}} e {{last}}'
    },
    species: {
      dog: 'Perro',
      cat: 'Gato',
      rabbit: 'Conejo',
      guinea_pig: 'Cobayo',
      hamster: 'Hámster',
      bird: 'Ave',
      turtle: 'Tortuga',
      fish: 'Pez',
      horse: 'Caballo',
      ferret: 'Hurón',
      squirrel: 'Ardilla',
      reptile: 'Reptil',
      other: 'Otro'
    },
    tabs: {
      home: 'Inicio',
      agenda: 'Agenda',
      pets: 'Mascotas',
      household: 'Hogar',
      settings: 'Ajustes'
    }
  },
  en: {
    actions: {
      add: 'Add',
      back: 'Back',
      cancel: 'Cancel',
      clear: 'Clear',
      clearField: 'Clear {{label}}',
      close: 'Close',
      continue: 'Continue',
      copy: 'Copy',
      delete: 'Delete',
      discard: 'Discard',
      done: 'Done',
      edit: 'Edit',
      moreOptions: 'More options',
      notNow: 'Not now',
      ok: 'Got it',
      openSettings: 'Open settings',
      remove: 'Remove',
      removeItem: 'Remove {{item}}',
      retry: 'Try again',
      save: 'Save',
      search: 'Search',
      seePlans: 'See plans',
      share: 'Share',
      undo: 'Undo'
    },
    states: {
      loading: 'Loading',
      errorTitle: 'We could not load this',
      offlineTitle: 'You are offline',
      unexpectedError: 'Something went wrong on our side. Try again.',
      noResults: 'Nothing matches “{{query}}”.'
    },
    form: {
      discardTitle: 'Discard your changes?',
      discardMessage: 'What you entered has not been saved.',
      keepEditing: 'Keep editing',
      saveFailed: 'Could not save',
      chooseDate: 'Pick a date',
      chooseTime: 'Pick a time',
      chooseOption: 'Choose',
      addTo: 'Add to {{label}}'
    },
    validation: {
      required: 'Fill in this field.',
      choiceRequired: 'Choose an option.',
      dateRequired: 'Pick a date.',
      tooLong: 'Use at most {{maximum}} characters.',
      futureDate: 'The date cannot be in the future.',
      dateNotAfter: 'It must be after {{date}}.',
      dateBefore: 'It cannot be before {{date}}.'
    },
    relative: {
      today: 'today',
      tomorrow: 'tomorrow',
      yesterday: 'yesterday',
      future: 'in {{duration}}',
      past: '{{duration}} ago'
    },
    duration: {
      days_one: '{{count}} day',
      days_other: '{{count}} days',
      weeks_one: '{{count}} week',
      weeks_other: '{{count}} weeks',
      months_one: '{{count}} month',
      months_other: '{{count}} months',
      years_one: '{{count}} year',
      years_other: '{{count}} years'
    },
    list: {
      default: '{{items}} and {{last}}',
      beforeI: '{{items}} and {{last}}'
    },
    species: {
      dog: 'Dog',
      cat: 'Cat',
      rabbit: 'Rabbit',
      guinea_pig: 'Guinea pig',
      hamster: 'Hamster',
      bird: 'Bird',
      turtle: 'Turtle',
      fish: 'Fish',
      horse: 'Horse',
      ferret: 'Ferret',
      squirrel: 'Squirrel',
      reptile: 'Reptile',
      other: 'Other'
    },
    tabs: {
      home: 'Home',
      agenda: 'Agenda',
      pets: 'Pets',
      household: 'Household',
      settings: 'Settings'
    }
  }
})

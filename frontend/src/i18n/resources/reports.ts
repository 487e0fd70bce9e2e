import { defineTranslations } from '../define_translations'

export const reports = defineTranslations({
  es: {
    scopes: {
      card: {
        name: 'Carné de vacunas',
        description: 'Datos, alergias, condiciones, vacunas y desparasitación.'
      },
      summary: {
        name: 'Resumen médico',
        description: 'El carné, más tratamientos actuales, peso y las últimas 3 visitas.'
      },
      full: {
        name: 'Historia completa',
        description: 'El resumen, más todo el historial, alimentación y documentos.'
      }
    },
    record: {
      section: 'Para imprimir o guardar',
      title: 'Historia en PDF',
      subtitle: 'Para viajes, guarderías o un cambio de clínica',
      locked: 'Con un plan de pago',
      chooseScope: '¿Qué incluye el PDF?'
    },
    yearly: {
      title: 'Informe anual',
      heading: 'Su año en una página',
      message: 'Vacunas, visitas, tratamientos, peso, gastos y sellos de cada mascota, en un PDF.',
      locked: 'Viene con el plan {{plan}}.',
      year: 'Año',
      choosePet: 'Elige una mascota',
      create: 'Crear el informe de {{year}}',
      emptyTitle: 'Aún no hay mascotas',
      emptyMessage: 'Cuando el hogar tenga una, aquí podrás crear su informe de cada año.'
    },
    progress: {
      title: 'Creando el PDF de {{name}}',
      message: 'Suele tardar unos segundos. Deja esta pantalla abierta.',
      steps: {
        queued: 'Reuniendo los registros',
        delayed: 'Está tardando más de lo normal. Seguimos intentando.',
        rendering: 'Armando las páginas',
        downloading: 'Descargando'
      },
      failedTitle: 'No pudimos crear el PDF',
      failed: 'Tus registros siguen guardados. Inténtalo de nuevo.'
    },
    preview: {
      share: 'Guardar o compartir',
      ready: 'Tu PDF está listo',
      failed: 'No pudimos mostrarlo aquí, pero puedes guardarlo o abrirlo en otra app.'
    }
  },
  en: {
    scopes: {
      card: {
        name: 'Vaccination card',
        description: 'Identity, allergies, conditions, vaccines and deworming.'
      },
      summary: {
        name: 'Medical summary',
        description: 'The card, plus current treatments, weight and the last 3 visits.'
      },
      full: {
        name: 'Full history',
        description: 'The summary, plus all history, feeding and documents.'
      }
    },
    record: {
      section: 'To print or keep',
      title: 'Record as a PDF',
      subtitle: 'For travel, boarding or a change of clinic',
      locked: 'With a paid plan',
      chooseScope: 'What goes in the PDF?'
    },
    yearly: {
      title: 'Yearly report',
      heading: 'Their year on one page',
      message: 'Each pet’s vaccines, visits, treatments, weight, expenses and stamps, as a PDF.',
      locked: 'It comes with the {{plan}} plan.',
      year: 'Year',
      choosePet: 'Choose a pet',
      create: 'Create the {{year}} report',
      emptyTitle: 'No pets yet',
      emptyMessage: 'Once the household has one, you can create its report for each year here.'
    },
    progress: {
      title: 'Creating {{name}}’s PDF',
      message: 'It usually takes a few seconds. Keep this screen open.',
      steps: {
        queued: 'Gathering the records',
        delayed: 'It is taking longer than usual. We are still trying.',
        rendering: 'Laying out the pages',
        downloading: 'Downloading'
      },
      failedTitle: 'We could not create the PDF',
      failed: 'Your records are safe. Try again.'
    },
    preview: {
      share: 'Save or share',
      ready: 'Your PDF is ready',
      failed: 'We could not show it here, but you can save it or open it in another app.'
    }
  }
})

import { defineTranslations } from '../define_translations'

export const plans = defineTranslations({
  es: {
    upgrade: {
      title: 'Mejora tu plan',
      topPlanTitle: 'Llegaste al máximo',
      planAllows: 'El plan {{plan}} permite {{allowance}}.',
      planIncludes: 'El plan {{plan}} incluye {{feature}}.',
      askOwner: 'Pídele a {{name}} que mejore el plan.'
    },
    limits: {
      active_pets_one: '{{count}} mascota activa',
      active_pets_other: '{{count}} mascotas activas',
      members_one: '{{count}} persona',
      members_other: '{{count}} personas',
      documents_per_pet_one: '{{count}} documento por mascota',
      documents_per_pet_other: '{{count}} documentos por mascota',
      file_megabytes_one: '{{count}} MB por archivo',
      file_megabytes_other: '{{count}} MB por archivo',
      clinics_one: '{{count}} clínica',
      clinics_other: '{{count}} clínicas',
      vet_links_one: '{{count}} enlace activo',
      vet_links_other: '{{count}} enlaces activos',
      vet_link_days_one: '{{count}} día por enlace',
      vet_link_days_other: '{{count}} días por enlace',
      owned_households_one: '{{count}} hogar propio',
      owned_households_other: '{{count}} hogares propios',
      themes_one: '{{count}} tema',
      themes_other: '{{count}} temas',
      decorations_one: '{{count}} decoración',
      decorations_other: '{{count}} decoraciones'
    },
    features: {
      expense_totals: 'los totales y gráficas de gastos',
      record_pdf: 'la historia en PDF',
      book: 'el libro de cada mascota',
      vet_link_summary: 'enlaces con el resumen médico',
      vet_link_full: 'enlaces con la historia completa',
      weekly_summary: 'el resumen de los lunes',
      yearly_report: 'el informe anual'
    }
  },
  en: {
    upgrade: {
      title: 'Upgrade your plan',
      topPlanTitle: 'You reached the maximum',
      planAllows: 'The {{plan}} plan allows {{allowance}}.',
      planIncludes: 'The {{plan}} plan includes {{feature}}.',
      askOwner: 'Ask {{name}} to upgrade the plan.'
    },
    limits: {
      active_pets_one: '{{count}} active pet',
      active_pets_other: '{{count}} active pets',
      members_one: '{{count}} person',
      members_other: '{{count}} people',
      documents_per_pet_one: '{{count}} document per pet',
      documents_per_pet_other: '{{count}} documents per pet',
      file_megabytes_one: '{{count}} MB per file',
      file_megabytes_other: '{{count}} MB per file',
      clinics_one: '{{count}} clinic',
      clinics_other: '{{count}} clinics',
      vet_links_one: '{{count}} active link',
      vet_links_other: '{{count}} active links',
      vet_link_days_one: '{{count}} day per link',
      vet_link_days_other: '{{count}} days per link',
      owned_households_one: '{{count}} owned household',
      owned_households_other: '{{count}} owned households',
      themes_one: '{{count}} theme',
      themes_other: '{{count}} themes',
      decorations_one: '{{count}} decoration',
      decorations_other: '{{count}} decorations'
    },
    features: {
      expense_totals: 'expense totals and charts',
      record_pdf: 'the record as a PDF',
      book: 'each pet’s book',
      vet_link_summary: 'links with the medical summary',
      vet_link_full: 'links with the full history',
      weekly_summary: 'the Monday summary',
      yearly_report: 'the yearly report'
    }
  }
})

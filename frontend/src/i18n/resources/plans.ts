import { defineTranslations } from '../define_translations'

export const plans = defineTranslations({
  es: {
    title: 'Plan',
    ownersOnly: 'Solo un propietario del hogar puede cambiar el plan. Pídeselo a {{name}}.',
    stores: {
      apple: 'App Store',
      google: 'Google Play'
    },
    periods: {
      monthly: 'Mensual',
      yearly: 'Anual'
    },
    periodAdjectives: {
      monthly: 'mensual',
      yearly: 'anual'
    },
    taglines: {
      free: 'Historia completa y recordatorios, sin costo ni anuncios.',
      standard: 'Totales de gastos, la historia en PDF y el libro de cada mascota.',
      premium: 'Todo lo de Estándar, con informe anual y todos los temas.'
    },
    current: {
      name: 'Plan {{plan}}',
      activeUntil: 'Activo hasta el {{date}}',
      renews: 'Pago {{period}}. Se renueva el {{date}}.',
      ends: 'Cancelado. Sigue activo hasta el {{date}}.',
      changes: 'Cambia a {{plan}} {{period}} el {{date}}.'
    },
    payment: {
      action: 'Revisar el pago',
      grace: {
        title: 'No se pudo cobrar la renovación',
        message:
          'El plan sigue activo por unos días. Para conservarlo, hay que actualizar el medio de pago en {{store}}.'
      },
      suspended: {
        title: 'La suscripción está suspendida',
        message: 'El plan vuelve cuando se haga el pago o se reanude la suscripción en {{store}}.'
      },
      pending: {
        title: 'Hay un pago pendiente',
        message: 'El plan se activa cuando {{store}} confirme el pago.'
      }
    },
    offers: {
      period: 'Frecuencia de pago',
      price: {
        monthly: '{{price}} al mes',
        yearly: '{{price}} al año'
      },
      saving: 'Ahorras {{percentage}} % frente al mensual',
      current: 'Tu plan actual',
      subscribe: 'Suscribirme a {{plan}}',
      change: 'Cambiar a {{plan}}',
      confirm: 'Confirmar mi compra',
      terms:
        'Se cobran {{price}} a tu cuenta de la tienda. La suscripción se renueva automáticamente, salvo que la canceles allí al menos 24 horas antes del fin del periodo. Cubre a todas las personas de {{household}}.',
      offline: 'Conéctate a internet para ver los precios y cambiar el plan.',
      unavailable:
        'No pudimos cargar los precios de la tienda. Revisa que tengas la sesión iniciada en ella.'
    },
    change: {
      heading: 'Cambia de plan',
      title: '¿Cambiar la suscripción?',
      message:
        'Este hogar ya tiene una suscripción en {{store}}. Si se compró con la cuenta de la tienda de este celular, se reemplaza. Si no, hay que cancelarla allí para no pagar dos veces.'
    },
    outcomes: {
      active: '¡Listo! El plan ya está activo para todo el hogar.',
      scheduled: 'Listo. El cambio se aplica en la próxima renovación.',
      pending:
        'El pago está pendiente. El plan se activa automáticamente cuando la tienda lo apruebe.',
      unconfirmed:
        'La tienda recibió tu compra, pero falta activarla. No vuelvas a pagar: seguiremos intentando.',
      cancelled: 'Cancelaste la compra. No se cobró nada.',
      store_unavailable: 'No pudimos comunicarnos con la tienda. Inténtalo de nuevo en un momento.',
      product_unavailable: 'La tienda no ofrece este plan en este momento.',
      already_owned:
        'Tu cuenta de la tienda ya tiene este plan. Usa «Restaurar compras», más abajo.',
      other_household:
        'Tu cuenta de la tienda ya tiene una suscripción comprada para otro hogar. Cámbiala en «Administrar suscripción», o paga este hogar con otra cuenta.',
      unknown: 'La tienda no completó la compra. Revisa tu medio de pago e inténtalo de nuevo.'
    },
    restore: {
      title: 'Restaurar compras',
      subtitle: 'Si ya pagaste y no ves tu plan',
      done: 'Restauramos tu suscripción.',
      none: 'Tu cuenta de la tienda no tiene una suscripción activa.'
    },
    manage: {
      title: 'Administrar suscripción',
      subtitle: 'Cancela o cambia el pago en la tienda',
      inStore: 'Se paga y se cancela en {{store}}'
    },
    usage: {
      title: 'Lo que usa tu hogar',
      value: '{{used}} de {{limit}}',
      over: 'Lo que pasa del límite se conserva, pero no se puede agregar más.'
    },
    comparison: {
      title: 'Compara los planes',
      note: 'Cada plan cubre un hogar. Bajar de plan nunca borra registros, documentos ni fotos.',
      yes: 'incluido',
      no: 'no incluido',
      perPet: '{{count}} por mascota',
      basics: {
        history: 'Historia, recordatorios y sellos',
        offline: 'Lectura sin conexión'
      },
      limits: {
        active_pets: 'Mascotas activas',
        members: 'Personas',
        documents_per_pet: 'Documentos por mascota',
        file_megabytes: 'MB por archivo',
        clinics: 'Clínicas',
        vet_links: 'Enlaces para el veterinario',
        vet_link_days: 'Días por enlace',
        owned_households: 'Hogares propios',
        themes: 'Temas',
        decorations: 'Decoraciones'
      },
      features: {
        expense_totals: 'Totales de gastos',
        record_pdf: 'Historia en PDF',
        book: 'Libro de cada mascota',
        vet_link_summary: 'Enlace con resumen médico',
        vet_link_full: 'Enlace con historia completa',
        weekly_summary: 'Resumen de los lunes',
        yearly_report: 'Informe anual'
      }
    },
    selection: {
      title: 'Mascotas activas',
      open: 'Elegir mascotas activas',
      heading: 'Elige cuáles siguen activas',
      explanation:
        'El plan {{plan}} permite {{limit}}. Las demás conservan toda su historia, pero quedan en solo lectura y sin recordatorios.',
      active: 'Activa',
      readOnly: 'Solo lectura',
      treated: 'en tratamiento',
      count: '{{used}} de {{limit}} elegidas',
      excess_one: 'Desmarca {{count}} mascota para continuar.',
      excess_other: 'Desmarca {{count}} mascotas para continuar.',
      offline: 'Necesitas conexión para guardar.',
      save: 'Guardar elección',
      saved: 'Guardamos tu elección.',
      warningTitle: '¿Detener sus recordatorios?',
      warningMessage_one:
        '{{names}} está en tratamiento. Nadie recibirá recordatorios de sus dosis ni podrá registrarlas. Le avisaremos a todo el hogar.',
      warningMessage_other:
        '{{names}} están en tratamiento. Nadie recibirá recordatorios de sus dosis ni podrá registrarlas. Le avisaremos a todo el hogar.',
      warningConfirm: 'Guardar de todos modos',
      bannerTitle: 'El plan del hogar cambió',
      bannerMessage_one: '{{count}} mascota quedó en solo lectura. No se borró nada.',
      bannerMessage_other: '{{count}} mascotas quedaron en solo lectura. No se borró nada.',
      askOwner: '{{name}} puede elegir cuáles siguen activas.'
    },
    treatmentWarning: {
      title: 'Tratamiento sin recordatorios',
      message_one:
        '{{names}} sigue en tratamiento, pero no tiene cupo en el plan: AlPelo ya no recuerda ni registra sus dosis.',
      message_other:
        '{{names}} siguen en tratamiento, pero no tienen cupo en el plan: AlPelo ya no recuerda ni registra sus dosis.'
    },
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
    title: 'Plan',
    ownersOnly: 'Only an owner of the household can change the plan. Ask {{name}}.',
    stores: {
      apple: 'the App Store',
      google: 'Google Play'
    },
    periods: {
      monthly: 'Monthly',
      yearly: 'Yearly'
    },
    periodAdjectives: {
      monthly: 'monthly',
      yearly: 'yearly'
    },
    taglines: {
      free: 'Full history and reminders, at no cost and with no ads.',
      standard: 'Expense totals, the record as a PDF and each pet’s book.',
      premium: 'Everything in Standard, with the yearly report and every theme.'
    },
    current: {
      name: '{{plan}} plan',
      activeUntil: 'Active until {{date}}',
      renews: 'Billed {{period}}. Renews on {{date}}.',
      ends: 'Cancelled. Active until {{date}}.',
      changes: 'Changes to {{plan}}, billed {{period}}, on {{date}}.'
    },
    payment: {
      action: 'Check the payment',
      grace: {
        title: 'The renewal could not be charged',
        message:
          'The plan stays active for a few days. To keep it, update the payment method in {{store}}.'
      },
      suspended: {
        title: 'The subscription is on hold',
        message:
          'The plan returns once the payment is made or the subscription is resumed in {{store}}.'
      },
      pending: {
        title: 'A payment is pending',
        message: 'The plan starts when {{store}} confirms the payment.'
      }
    },
    offers: {
      period: 'Billing period',
      price: {
        monthly: '{{price}} a month',
        yearly: '{{price}} a year'
      },
      saving: '{{percentage}}% less than monthly',
      current: 'Your current plan',
      subscribe: 'Subscribe to {{plan}}',
      change: 'Change to {{plan}}',
      confirm: 'Confirm my purchase',
      terms:
        'Your store account is charged {{price}}. The subscription renews automatically unless you cancel it there at least 24 hours before the period ends. It covers everyone in {{household}}.',
      offline: 'Connect to the internet to see prices and change the plan.',
      unavailable: 'We could not load the store’s prices. Check that you are signed in to it.'
    },
    change: {
      heading: 'Change your plan',
      title: 'Change the subscription?',
      message:
        'This household already has a subscription in {{store}}. If it was bought with this phone’s store account, it is replaced. If not, cancel it there so that you do not pay twice.'
    },
    outcomes: {
      active: 'Done! The plan is now active for the whole household.',
      scheduled: 'Done. The change applies at the next renewal.',
      pending: 'The payment is pending. The plan starts by itself once the store approves it.',
      unconfirmed:
        'The store received your purchase, but it is not active yet. Do not pay again: we will keep trying.',
      cancelled: 'You cancelled the purchase. Nothing was charged.',
      store_unavailable: 'We could not reach the store. Try again in a moment.',
      product_unavailable: 'The store does not offer this plan right now.',
      already_owned: 'Your store account already has this plan. Use “Restore purchases”, below.',
      other_household:
        'Your store account already has a subscription bought for another household. Change it in “Manage subscription”, or pay for this household with another account.',
      unknown: 'The store did not complete the purchase. Check your payment method and try again.'
    },
    restore: {
      title: 'Restore purchases',
      subtitle: 'If you paid and do not see your plan',
      done: 'Your subscription was restored.',
      none: 'Your store account has no active subscription.'
    },
    manage: {
      title: 'Manage subscription',
      subtitle: 'Cancel or change the payment in the store',
      inStore: 'It is paid and cancelled in {{store}}'
    },
    usage: {
      title: 'What your household uses',
      value: '{{used}} of {{limit}}',
      over: 'Whatever is over a limit is kept, but no more can be added.'
    },
    comparison: {
      title: 'Compare the plans',
      note: 'A plan covers one household. Downgrading never deletes records, documents or photos.',
      yes: 'included',
      no: 'not included',
      perPet: '{{count}}\nper pet',
      basics: {
        history: 'History, reminders and stamps',
        offline: 'Offline reading'
      },
      limits: {
        active_pets: 'Active pets',
        members: 'People',
        documents_per_pet: 'Documents per pet',
        file_megabytes: 'MB per file',
        clinics: 'Clinics',
        vet_links: 'Vet links',
        vet_link_days: 'Days per link',
        owned_households: 'Owned households',
        themes: 'Themes',
        decorations: 'Decorations'
      },
      features: {
        expense_totals: 'Expense totals',
        record_pdf: 'Record as a PDF',
        book: 'Each pet’s book',
        vet_link_summary: 'Link with medical summary',
        vet_link_full: 'Link with full history',
        weekly_summary: 'Monday summary',
        yearly_report: 'Yearly report'
      }
    },
    selection: {
      title: 'Active pets',
      open: 'Choose active pets',
      heading: 'Choose which pets stay active',
      explanation:
        'The {{plan}} plan allows {{limit}}. The others keep their whole history, but are read-only and send no reminders.',
      active: 'Active',
      readOnly: 'Read-only',
      treated: 'under treatment',
      count: '{{used}} of {{limit}} chosen',
      excess_one: 'Deselect {{count}} pet to continue.',
      excess_other: 'Deselect {{count}} pets to continue.',
      offline: 'You need a connection to save.',
      save: 'Save choice',
      saved: 'Your choice was saved.',
      warningTitle: 'Stop their reminders?',
      warningMessage_one:
        '{{names}} is under treatment. Nobody will be reminded of the doses or be able to record them. We will tell the whole household.',
      warningMessage_other:
        '{{names}} are under treatment. Nobody will be reminded of the doses or be able to record them. We will tell the whole household.',
      warningConfirm: 'Save anyway',
      bannerTitle: 'The household’s plan changed',
      bannerMessage_one: '{{count}} pet is now read-only. Nothing was deleted.',
      bannerMessage_other: '{{count}} pets are now read-only. Nothing was deleted.',
      askOwner: '{{name}} can choose which pets stay active.'
    },
    treatmentWarning: {
      title: 'Treatment without reminders',
      message_one:
        '{{names}} is still under treatment but the plan has no room for them: AlPelo no longer reminds you of the doses or records them.',
      message_other:
        '{{names}} are still under treatment but the plan has no room for them: AlPelo no longer reminds you of the doses or records them.'
    },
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

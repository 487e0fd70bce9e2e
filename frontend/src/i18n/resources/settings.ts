import { defineTranslations } from '../define_translations'

export const settings = defineTranslations({
  es: {
    groups: {
      preferences: 'Preferencias',
      help: 'Ayuda e información',
      account: 'Tu cuenta'
    },
    version: 'AlPelo · Versión {{version}}',
    plan: 'Plan',
    pendingEdits_one: '{{count}} cambio por sincronizar',
    pendingEdits_other: '{{count}} cambios por sincronizar',
    displayName: {
      title: 'Cambiar nombre',
      edit: '{{name}}, {{email}}. Cambiar nombre'
    },
    language: {
      title: 'Idioma',
      names: {
        es: 'Español',
        en: 'English'
      }
    },
    weeklySummary: {
      title: 'Resumen de los lunes',
      subtitle: 'Un correo con lo de la semana',
      locked: 'Con un plan de pago'
    },
    yearlyReport: {
      title: 'Informe anual',
      subtitle: 'Una página por mascota',
      locked: 'Con el plan Premium'
    },
    disclaimer: {
      title: 'Aviso médico',
      heading: 'AlPelo no reemplaza al veterinario',
      message:
        'La app no diagnostica, no formula ni calcula dosis. Las fechas sugeridas son un punto de partida: confírmalas con tu veterinario. La historia no reemplaza un certificado firmado por un veterinario.'
    },
    signOut: {
      title: 'Cerrar sesión',
      confirmTitle: '¿Cerrar sesión?',
      confirmMessage:
        'Este celular dejará de darte recordatorios. Tus registros siguen guardados en tu cuenta.',
      confirm: 'Sí, cerrar sesión',
      pendingTitle_one: 'Tienes {{count}} cambio por sincronizar',
      pendingTitle_other: 'Tienes {{count}} cambios por sincronizar',
      pendingMessage:
        'Lo que no se ha sincronizado solo está en este celular y se perderá si cierras sesión.',
      discardAndSignOut: 'Descartar y salir'
    },
    notifications: {
      title: 'Notificaciones',
      status: {
        granted: 'Activadas',
        denied: 'Bloqueadas',
        undetermined: 'Sin activar'
      },
      enabled: 'Tus recordatorios están activos',
      disabled: 'Cuándo te avisamos',
      schedule:
        'Vacunas, desparasitación y controles, a las 9:00\u00a0a.\u00a0m. del día que tocan. Las dosis, a su hora.',
      enable: 'Activar notificaciones',
      test: {
        send: 'Enviar una de prueba',
        scheduled: 'Llegará en {{seconds}} segundos. Puedes bloquear el celular.',
        title: '¡Al pelo!',
        body: 'Así te llegarán los recordatorios de tus mascotas.'
      },
      extra: 'Recordatorios adicionales',
      remindsInAdvance: {
        title: '7 días antes',
        subtitle: 'Para pedir la cita con tiempo'
      },
      remindsWhileOverdue: {
        title: 'Cada semana, si está vencido',
        subtitle: 'Hasta que lo registres'
      },
      remindsAfterUngivenDose: {
        title: '30 minutos después',
        subtitle: 'Si nadie ha marcado la dosis'
      },
      note: 'Estos recordatorios son solo para este celular. Cada persona del hogar elige los suyos.'
    },
    feedback: {
      title: 'Enviar comentarios',
      topic: '¿Qué nos quieres contar?',
      topics: {
        idea: 'Idea',
        problem: 'Problema',
        other: 'Otro'
      },
      message: 'Mensaje',
      placeholders: {
        idea: '¿Qué te gustaría poder hacer?',
        problem: '¿Qué estabas haciendo y qué pasó?',
        other: 'Te leemos'
      },
      note: 'Enviamos tu mensaje con la versión de la app y del sistema. Si hace falta, te respondemos por correo.',
      submit: 'Enviar',
      sent: '¡Gracias! Recibimos tu mensaje.'
    },
    export: {
      title: 'Exportar mis datos',
      heading: 'Tus datos son tuyos',
      message: 'Guarda en un archivo ZIP todo lo de tus hogares, con cualquier plan.',
      contents: {
        records: {
          title: 'Todos los registros',
          subtitle: 'Mascotas, salud, gastos y sellos, en JSON'
        },
        files: {
          title: 'Fotos y documentos',
          subtitle: 'Tal como los guardaste'
        },
        account: {
          title: 'Tu cuenta',
          subtitle: 'Nombre, correo y preferencias'
        }
      },
      note: 'Necesita conexión. Si tienes muchos documentos, usa wifi.',
      start: 'Crear archivo ZIP',
      share: 'Guardar o compartir',
      steps: {
        records: 'Reuniendo tus registros…',
        files: 'Copiando archivo {{position}} de {{total}}…',
        archive: 'Comprimiendo…'
      },
      keepOpen: 'Deja esta pantalla abierta hasta que termine.',
      failed: 'No pudimos crear el archivo',
      finished: 'Tu archivo está listo',
      summary: 'Tiene {{records}} y {{files}}.',
      recordCount_one: '{{count}} registro',
      recordCount_other: '{{count}} registros',
      fileCount_one: '{{count}} archivo',
      fileCount_other: '{{count}} archivos',
      missingFiles_one:
        'Falta {{count}} archivo que ya no está en el servidor. Todo lo demás está incluido.',
      missingFiles_other:
        'Faltan {{count}} archivos que ya no están en el servidor. Todo lo demás está incluido.'
    },
    deletion: {
      title: 'Eliminar cuenta',
      heading: 'Antes de irte',
      message: 'Eliminar tu cuenta es definitivo.',
      blockedTitle_one: 'Primero, tu hogar',
      blockedTitle_other: 'Primero, tus hogares',
      blockedMessage:
        'Para eliminar tu cuenta, transfiere o elimina cada hogar del que eres titular.',
      transferOrDelete: 'Transferir o eliminar',
      erased: {
        title: 'Borramos tus datos personales',
        subtitle: 'Tu nombre, tu correo y tu acceso a todos los hogares'
      },
      kept: {
        title: 'Los demás no pierden nada',
        subtitle: 'Lo que registraste en sus hogares se queda, sin tu nombre'
      },
      export: {
        title: 'Guarda una copia',
        subtitle: 'Exporta tus datos antes de eliminar'
      },
      pendingEdits: 'Lo que no se ha sincronizado se perderá.',
      subscription: {
        title: '¿Pagas un plan?',
        message: 'La suscripción sigue hasta que la canceles en la tienda.',
        action: 'Ver mis suscripciones'
      },
      submit: 'Eliminar mi cuenta',
      confirmTitle: '¿Eliminar tu cuenta?',
      confirmMessage: 'Vas a eliminar la cuenta de {{email}}. No se puede deshacer.',
      confirm: 'Eliminar para siempre',
      failed: 'No pudimos eliminar tu cuenta'
    }
  },
  en: {
    groups: {
      preferences: 'Preferences',
      help: 'Help and information',
      account: 'Your account'
    },
    version: 'AlPelo · Version {{version}}',
    plan: 'Plan',
    pendingEdits_one: '{{count}} change pending sync',
    pendingEdits_other: '{{count}} changes pending sync',
    displayName: {
      title: 'Change name',
      edit: '{{name}}, {{email}}. Change name'
    },
    language: {
      title: 'Language',
      names: {
        es: 'Español',
        en: 'English'
      }
    },
    weeklySummary: {
      title: 'Monday summary',
      subtitle: 'An email with the week ahead',
      locked: 'With a paid plan'
    },
    yearlyReport: {
      title: 'Yearly report',
      subtitle: 'One page per pet',
      locked: 'With the Premium plan'
    },
    disclaimer: {
      title: 'Medical disclaimer',
      heading: 'AlPelo does not replace your vet',
      message:
        'The app does not diagnose, prescribe or calculate doses. Suggested dates are a starting point: confirm them with your vet. The record does not replace a vet-signed certificate.'
    },
    signOut: {
      title: 'Sign out',
      confirmTitle: 'Sign out?',
      confirmMessage:
        'This phone will stop reminding you. Your records stay saved in your account.',
      confirm: 'Yes, sign out',
      pendingTitle_one: 'You have {{count}} change pending sync',
      pendingTitle_other: 'You have {{count}} changes pending sync',
      pendingMessage:
        'What has not synced exists only on this phone and will be lost if you sign out.',
      discardAndSignOut: 'Discard and sign out'
    },
    notifications: {
      title: 'Notifications',
      status: {
        granted: 'On',
        denied: 'Blocked',
        undetermined: 'Not set up'
      },
      enabled: 'Your reminders are on',
      disabled: 'When we remind you',
      schedule:
        'Vaccines, deworming and check-ups at 9:00\u00a0AM on the due day. Doses at their own time.',
      enable: 'Turn on notifications',
      test: {
        send: 'Send a test',
        scheduled: 'It arrives in {{seconds}} seconds. You can lock your phone.',
        title: 'Spot on!',
        body: 'This is how your pets’ reminders will arrive.'
      },
      extra: 'Extra reminders',
      remindsInAdvance: {
        title: '7 days before',
        subtitle: 'To book the visit in time'
      },
      remindsWhileOverdue: {
        title: 'Weekly while overdue',
        subtitle: 'Until you log it'
      },
      remindsAfterUngivenDose: {
        title: '30 minutes later',
        subtitle: 'If nobody has marked the dose'
      },
      note: 'These reminders are for this phone only. Everyone in the household chooses their own.'
    },
    feedback: {
      title: 'Send feedback',
      topic: 'What is it about?',
      topics: {
        idea: 'Idea',
        problem: 'Problem',
        other: 'Other'
      },
      message: 'Message',
      placeholders: {
        idea: 'What would you like to be able to do?',
        problem: 'What were you doing, and what happened?',
        other: 'We are listening'
      },
      note: 'We send your message with the app and system version. If needed, we reply by email.',
      submit: 'Send',
      sent: 'Thank you! We got your message.'
    },
    export: {
      title: 'Export my data',
      heading: 'Your data is yours',
      message: 'Save everything from your households in one ZIP file, on any plan.',
      contents: {
        records: {
          title: 'Every record',
          subtitle: 'Pets, health, expenses and stamps, as JSON'
        },
        files: {
          title: 'Photos and documents',
          subtitle: 'Just as you saved them'
        },
        account: {
          title: 'Your account',
          subtitle: 'Name, email and preferences'
        }
      },
      note: 'It needs a connection. If you have many documents, use Wi-Fi.',
      start: 'Create ZIP file',
      share: 'Save or share',
      steps: {
        records: 'Gathering your records…',
        files: 'Copying file {{position}} of {{total}}…',
        archive: 'Compressing…'
      },
      keepOpen: 'Keep this screen open until it finishes.',
      failed: 'We could not create the file',
      finished: 'Your file is ready',
      summary: 'It has {{records}} and {{files}}.',
      recordCount_one: '{{count}} record',
      recordCount_other: '{{count}} records',
      fileCount_one: '{{count}} file',
      fileCount_other: '{{count}} files',
      missingFiles_one: '{{count}} file is no longer on the server. Everything else is included.',
      missingFiles_other:
        '{{count}} files are no longer on the server. Everything else is included.'
    },
    deletion: {
      title: 'Delete account',
      heading: 'Before you go',
      message: 'Deleting your account is permanent.',
      blockedTitle_one: 'First, your household',
      blockedTitle_other: 'First, your households',
      blockedMessage:
        'To delete your account, transfer or delete each household of which you are the primary owner.',
      transferOrDelete: 'Transfer or delete',
      erased: {
        title: 'We erase your personal data',
        subtitle: 'Your name, your email and your access to every household'
      },
      kept: {
        title: 'Others lose nothing',
        subtitle: 'What you logged in their households stays, without your name'
      },
      export: {
        title: 'Keep a copy',
        subtitle: 'Export your data before deleting'
      },
      pendingEdits: 'What has not synced will be lost.',
      subscription: {
        title: 'Do you pay for a plan?',
        message: 'The subscription continues until you cancel it in the store.',
        action: 'See my subscriptions'
      },
      submit: 'Delete my account',
      confirmTitle: 'Delete your account?',
      confirmMessage: 'You are about to delete the account of {{email}}. This cannot be undone.',
      confirm: 'Delete for good',
      failed: 'We could not delete your account'
    }
  }
})

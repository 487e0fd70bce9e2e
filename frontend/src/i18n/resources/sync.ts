import { defineTranslations } from '../define_translations'

export const sync = defineTranslations({
  es: {
    offline: 'Sin conexión · puede no estar al día',
    review: 'Revisar',
    failed: 'No pudimos sincronizar',
    badge: {
      pending: 'Por sincronizar',
      rejected: 'No se guardó'
    },
    pendingCount_one: '{{count}} cambio se enviará apenas se pueda.',
    pendingCount_other: '{{count}} cambios se enviarán apenas se pueda.',
    rejected: {
      title_one: 'Un cambio no se guardó',
      title_other: '{{count}} cambios no se guardaron',
      message: 'El resto del hogar aún no lo ve. Corrígelo o descártalo.'
    },
    restored:
      'Restauramos el servidor desde una copia de seguridad. Revisa los registros y las dosis recientes: puede faltar alguno.',
    firstSync: {
      title: 'Trayendo tus registros',
      progress_one: '{{count}} registro descargado',
      progress_other: '{{count}} registros descargados'
    },
    outbox: {
      title: 'Cambios sin enviar',
      emptyTitle: 'Todo está sincronizado',
      emptyMessage: 'Tu hogar ya ve todos tus cambios.',
      operations: {
        create: 'Registro nuevo',
        update: 'Edición',
        delete: 'Eliminación',
        restore: 'Recuperación'
      },
      fix: 'Corregir',
      restore: 'Recuperar y guardar',
      discardTitle_one: '¿Descartar este cambio?',
      discardTitle_other: '¿Descartar estos {{count}} cambios?',
      discardMessage: 'Solo está en este celular y no podrás recuperarlo.'
    },
    update: {
      title: 'Actualiza AlPelo',
      message: 'Esta versión ya no puede sincronizar. Tus registros y cambios siguen guardados.',
      action: 'Ir a la tienda'
    },
    errors: {
      needsConnection: 'Necesitas conexión para esto. Revisa tu internet e inténtalo de nuevo.',
      serverUnavailable: 'El servidor no está disponible. Inténtalo en un momento.',
      storageFull: 'Tu celular no tiene espacio. Libera un poco e inténtalo de nuevo.',
      crashTitle: 'Algo falló',
      crash: 'Tus registros siguen guardados. Inténtalo de nuevo.'
    }
  },
  en: {
    offline: 'Offline · may not be up to date',
    review: 'Review',
    failed: 'We could not sync',
    badge: {
      pending: 'Pending sync',
      rejected: 'Not saved'
    },
    pendingCount_one: '{{count}} change will be sent as soon as possible.',
    pendingCount_other: '{{count}} changes will be sent as soon as possible.',
    rejected: {
      title_one: 'A change was not saved',
      title_other: '{{count}} changes were not saved',
      message: 'The rest of the household cannot see it yet. Fix it or discard it.'
    },
    restored:
      'The server was restored from a backup. Check recent records and doses: some may be missing.',
    firstSync: {
      title: 'Getting your records',
      progress_one: '{{count}} record downloaded',
      progress_other: '{{count}} records downloaded'
    },
    outbox: {
      title: 'Unsent changes',
      emptyTitle: 'Everything is synced',
      emptyMessage: 'Your household can see all your changes.',
      operations: {
        create: 'New record',
        update: 'Edit',
        delete: 'Deletion',
        restore: 'Restore'
      },
      fix: 'Fix',
      restore: 'Restore and save',
      discardTitle_one: 'Discard this change?',
      discardTitle_other: 'Discard these {{count}} changes?',
      discardMessage: 'It is only on this phone and cannot be recovered.'
    },
    update: {
      title: 'Update AlPelo',
      message: 'This version can no longer sync. Your records and changes are safe.',
      action: 'Go to the store'
    },
    errors: {
      needsConnection: 'This needs a connection. Check your internet and try again.',
      serverUnavailable: 'The server is unavailable. Try again in a moment.',
      storageFull: 'Your phone is out of storage. Free some space and try again.',
      crashTitle: 'Something went wrong',
      crash: 'Your records are safe. Try again.'
    }
  }
})

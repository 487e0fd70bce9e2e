import { defineTranslations } from '../define_translations'

export const vetLinks = defineTranslations({
  es: {
    title: 'Compartir historia',
    create: 'Crear enlace',
    note: 'Los gastos y los correos nunca se comparten. La historia no reemplaza un certificado firmado por un veterinario.',
    list: {
      title: 'Enlaces activos',
      usage: '{{used}} de {{limit}}',
      emptyTitle: 'Envíasela a tu veterinario',
      emptyMessage:
        'Con un enlace ve la historia de {{name}} sin instalar nada ni crear una cuenta.',
      loadFailed: 'No pudimos cargar los enlaces',
      offline: 'Necesitas conexión para verlos, crearlos o revocarlos.',
      ownersOnly: 'Solo los propietarios crean enlaces para el veterinario. Pídele uno a {{name}}.'
    },
    form: {
      title: 'Nuevo enlace',
      submit: 'Crear enlace',
      scope: '¿Qué podrá ver?',
      days: '¿Cuánto dura?',
      daysHint: 'Vence el {{date}}. Puedes revocarlo antes.',
      recipient: '¿Para quién es?',
      recipientPlaceholder: 'Veterinario o clínica',
      recipientHint: 'Opcional. Solo sirve para que reconozcas el enlace.'
    },
    replace: {
      title_one: '¿Reemplazar el enlace activo?',
      title_other: '¿Reemplazar los enlaces activos?',
      message_one:
        'Tu plan no admite otro enlace activo. Si creas este, el enlace actual de {{names}} deja de funcionar.',
      message_other:
        'Tu plan no admite otro enlace activo. Si creas este, los {{count}} enlaces actuales de {{names}} dejan de funcionar.',
      confirm: 'Revocar y crear'
    },
    link: {
      title: 'Enlace de {{name}}',
      expiry: 'Vence {{relative}} ({{date}})',
      opened: 'Abierto {{relative}}, {{time}}',
      neverOpened: 'Aún sin abrir',
      qrLabel: 'Código QR del enlace',
      qrCaption: 'En la consulta, muestra este código para que lo escaneen con la cámara.',
      share: 'Compartir enlace',
      message:
        'Te comparto la historia de salud de {{name}}. Se abre sin app, hasta el {{date}}: {{url}}',
      copy: 'Copiar enlace',
      copied: 'Enlace copiado',
      preview: 'Ver como el veterinario',
      note: 'Cualquiera que tenga el enlace puede leer la historia, con lo que registres después, hasta que venza o lo revoques.',
      otherPhoneTitle: 'No puedes compartirlo desde este celular',
      otherPhoneMessage:
        'Por privacidad, el enlace solo queda en el celular que lo creó, hasta cerrar sesión. Sigue funcionando; para compartirlo desde aquí, crea otro.',
      endedTitle: 'Este enlace ya no está disponible',
      endedMessage: 'Venció o alguien lo revocó. Puedes crear otro cuando quieras.'
    },
    revoke: {
      action: 'Revocar enlace',
      title: '¿Revocar este enlace?',
      message: 'Deja de funcionar de inmediato, también para los documentos. No se puede deshacer.',
      confirm: 'Revocar',
      done: 'Enlace revocado'
    }
  },
  en: {
    title: 'Share record',
    create: 'Create link',
    note: 'Expenses and email addresses are never shared. The record does not replace a certificate signed by a vet.',
    list: {
      title: 'Active links',
      usage: '{{used}} of {{limit}}',
      emptyTitle: 'Send it to your vet',
      emptyMessage: 'A link shows them {{name}}’s record, with nothing to install and no account.',
      loadFailed: 'We could not load the links',
      offline: 'You need a connection to see, create or revoke them.',
      ownersOnly: 'Only owners create vet links. Ask {{name}} for one.'
    },
    form: {
      title: 'New link',
      submit: 'Create link',
      scope: 'What can they see?',
      days: 'How long does it last?',
      daysHint: 'Expires on {{date}}. You can revoke it sooner.',
      recipient: 'Who is it for?',
      recipientPlaceholder: 'Vet or clinic',
      recipientHint: 'Optional. It only helps you recognize the link.'
    },
    replace: {
      title_one: 'Replace the active link?',
      title_other: 'Replace the active links?',
      message_one:
        'Your plan has no room for another active link. If you create this one, the current link for {{names}} stops working.',
      message_other:
        'Your plan has no room for another active link. If you create this one, the {{count}} current links for {{names}} stop working.',
      confirm: 'Revoke and create'
    },
    link: {
      title: '{{name}}’s link',
      expiry: 'Expires {{relative}} ({{date}})',
      opened: 'Opened {{relative}}, {{time}}',
      neverOpened: 'Not opened yet',
      qrLabel: 'QR code of the link',
      qrCaption: 'At the clinic, show this code so they can scan it with their camera.',
      share: 'Share link',
      message: 'Here is {{name}}’s health record. It opens without an app, until {{date}}: {{url}}',
      copy: 'Copy link',
      copied: 'Link copied',
      preview: 'See what the vet sees',
      note: 'Anyone with the link can read the record, including what you log later, until it expires or you revoke it.',
      otherPhoneTitle: 'You cannot share it from this phone',
      otherPhoneMessage:
        'For privacy, only the phone that created the link keeps it, until sign-out. The link still works; to share one from here, create another.',
      endedTitle: 'This link is no longer available',
      endedMessage: 'It expired or someone revoked it. You can create another at any time.'
    },
    revoke: {
      action: 'Revoke link',
      title: 'Revoke this link?',
      message: 'It stops working at once, for its documents too. This cannot be undone.',
      confirm: 'Revoke',
      done: 'Link revoked'
    }
  }
})

import { defineTranslations } from '../define_translations'

/** Part of the `household` namespace. */
export const householdInvites = defineTranslations({
  es: {
    invites: {
      title: 'Invitaciones pendientes',
      summary: '{{role}} · Vence el {{date}}',
      offline: 'Conéctate para ver y crear invitaciones.',
      loadFailed: 'No pudimos cargar las invitaciones'
    },
    inviteForm: {
      name: '¿Para quién es?',
      namePlaceholder: 'Ej.: Abuela',
      nameHint: 'Opcional. Te ayuda a reconocer la invitación.',
      create: 'Crear invitación'
    },
    invite: {
      title: 'Invitación',
      titleFor: 'Invitación para {{name}}',
      qrLabel: 'Código QR de la invitación',
      expiry: 'Sirve una sola vez y vence el {{date}}.',
      share: 'Compartir enlace',
      copy: 'Copiar enlace',
      copied: 'Enlace copiado',
      message:
        'Únete a {{name}} en AlPelo para cuidar juntos a nuestras mascotas. La invitación vence el {{date}}: {{url}}',
      linkUnavailable:
        'El enlace solo queda en el celular que lo creó. Si se perdió, cancela esta invitación y crea otra.',
      joinsAs: 'Entra como',
      cancel: 'Cancelar invitación',
      keep: 'Conservarla',
      cancelTitle: '¿Cancelar esta invitación?',
      cancelMessage: 'El enlace y el código QR dejarán de servir.',
      accepted: '¡{{name}} se unió al hogar!',
      closedMessage: 'Para invitar a alguien más, crea otra invitación.'
    },
    join: {
      title: 'Unirme a un hogar',
      scan: 'Escanear el QR',
      scanDescription: 'Si estás con quien te invita.',
      link: 'Enlace de la invitación',
      linkPlaceholder: 'Pega el enlace o el mensaje completo',
      paste: 'Pegar',
      empty: 'Pega el enlace que te enviaron.',
      emptyClipboard: 'No hay nada para pegar. Copia el mensaje de la invitación y vuelve.',
      noLink: 'Ese texto no tiene un enlace de invitación completo. Cópialo de nuevo.',
      note: '¿No tienes invitación? Pídele a un propietario que cree una en la pestaña Hogar.'
    },
    scanner: {
      title: 'Escanear invitación',
      hint: 'Apunta al código QR en el celular de quien te invita.',
      notAnInvite: 'Ese código no es una invitación de AlPelo. Prueba con otro.',
      deniedTitle: 'Necesitamos la cámara',
      deniedMessage: 'Permítela para leer el código QR, o vuelve y pega el enlace.'
    },
    accept: {
      signInFirst: 'Entra o crea tu cuenta para aceptar tu invitación.',
      invitedBy: '{{name}} te invitó a cuidar a sus mascotas.',
      visibleName: 'El hogar te verá como {{name}}. Tu correo no se comparte.',
      join: 'Unirme',
      joined: 'Ya haces parte de {{name}}',
      openHousehold: 'Ir al hogar'
    },
    refusals: {
      invite_not_found: 'Enlace no válido',
      invite_expired: 'Invitación vencida',
      invite_used: 'Invitación ya usada',
      invite_cancelled: 'Invitación cancelada',
      already_member: 'No necesitas esta invitación',
      plan_limit_reached: 'No quedan cupos'
    }
  },
  en: {
    invites: {
      title: 'Pending invitations',
      summary: '{{role}} · Expires on {{date}}',
      offline: 'Go online to see and create invitations.',
      loadFailed: 'We could not load the invitations'
    },
    inviteForm: {
      name: 'Who is it for?',
      namePlaceholder: 'E.g. Grandma',
      nameHint: 'Optional. It helps you tell invitations apart.',
      create: 'Create invitation'
    },
    invite: {
      title: 'Invitation',
      titleFor: 'Invitation for {{name}}',
      qrLabel: 'QR code of the invitation',
      expiry: 'Works once and expires on {{date}}.',
      share: 'Share link',
      copy: 'Copy link',
      copied: 'Link copied',
      message:
        'Join {{name}} on AlPelo so we can care for our pets together. The invitation expires on {{date}}: {{url}}',
      linkUnavailable:
        'Only the phone that created the link keeps it. If it was lost, cancel this invitation and create another.',
      joinsAs: 'Joins as',
      cancel: 'Cancel invitation',
      keep: 'Keep it',
      cancelTitle: 'Cancel this invitation?',
      cancelMessage: 'The link and the QR code will stop working.',
      accepted: '{{name}} joined the household!',
      closedMessage: 'To invite someone else, create another invitation.'
    },
    join: {
      title: 'Join a household',
      scan: 'Scan the QR code',
      scanDescription: 'If you are with the person inviting you.',
      link: 'Invitation link',
      linkPlaceholder: 'Paste the link or the whole message',
      paste: 'Paste',
      empty: 'Paste the link that you were sent.',
      emptyClipboard: 'There is nothing to paste. Copy the invitation message and come back.',
      noLink: 'That text has no complete invitation link. Copy it again.',
      note: 'No invitation? Ask an owner to create one in the Household tab.'
    },
    scanner: {
      title: 'Scan invitation',
      hint: 'Point at the QR code on the phone of the person inviting you.',
      notAnInvite: 'That code is not an AlPelo invitation. Try another one.',
      deniedTitle: 'We need the camera',
      deniedMessage: 'Allow it to read the QR code, or go back and paste the link.'
    },
    accept: {
      signInFirst: 'Sign in to accept your invitation.',
      invitedBy: '{{name}} invited you to help care for their pets.',
      visibleName: 'The household will see you as {{name}}. Your email is not shared.',
      join: 'Join',
      joined: 'You joined {{name}}',
      openHousehold: 'Go to the household'
    },
    refusals: {
      invite_not_found: 'Invalid link',
      invite_expired: 'Invitation expired',
      invite_used: 'Invitation already used',
      invite_cancelled: 'Invitation cancelled',
      already_member: 'You do not need this invitation',
      plan_limit_reached: 'No room left'
    }
  }
})

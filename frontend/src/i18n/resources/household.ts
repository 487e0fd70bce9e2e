import { defineTranslations } from '../define_translations'
import { householdInvites } from './household_invites'
import { householdMembers } from './household_members'

export const household = defineTranslations({
  es: {
    ...householdInvites.es,
    ...householdMembers.es,
    onlineOnly: 'Necesitas conexión para hacer este cambio.',
    setup: {
      greeting: 'Hola, {{name}}',
      account: 'Tu cuenta',
      title: 'Empieza por tu hogar',
      message: 'Quienes cuidan a tus mascotas ven los mismos registros y recordatorios.',
      create: 'Crear un hogar',
      createDescription: 'Agrega tus mascotas e invita a tu familia.',
      join: 'Unirme a un hogar',
      joinDescription: 'Me invitaron con un enlace o un código QR.',
      unsentEdits_one: 'Tienes un cambio que no alcanzó a enviarse.',
      unsentEdits_other: 'Tienes {{count}} cambios que no alcanzaron a enviarse.'
    },
    form: {
      createTitle: 'Nuevo hogar',
      editTitle: 'Editar hogar',
      create: 'Crear hogar',
      name: 'Nombre del hogar',
      namePlaceholder: 'Ej.: Casa Rincón',
      country: 'País',
      countryHint: 'Lo usamos para los teléfonos de las clínicas.',
      nextSteps: 'Después podrás agregar tus mascotas e invitar a quienes las cuidan.'
    },
    switcher: {
      label: '{{name}}, cambiar de hogar',
      switch: 'Cambiar de hogar',
      title: 'Tus hogares',
      join: 'Unirme a otro hogar',
      create: 'Crear otro hogar',
      ownedCount_one: 'Ya eres titular de un hogar.',
      ownedCount_other: 'Ya eres titular de {{count}} hogares.'
    },
    usage: {
      people: 'Personas: {{used}} de {{limit}}',
      pets: 'Mascotas: {{used}} de {{limit}}'
    },
    menu: {
      title: 'Este hogar',
      plan: 'Plan'
    },
    settings: {
      title: 'Ajustes del hogar',
      edit: 'Editar nombre y país',
      transferDescription: 'Otra persona queda como titular',
      deleteDescription: 'Borra todos sus registros y archivos',
      leave: 'Salir del hogar',
      transferBeforeLeaving: 'Eres titular de este hogar. Para salir de él, primero transfiérelo.'
    },
    transfer: {
      title: 'Transferir el hogar',
      question: '¿Quién queda como titular de {{name}}?',
      note: 'Solo el titular puede transferir o eliminar el hogar. Tú sigues en él con el rol de propietario.',
      confirmTitle: '¿Transferir el hogar a {{name}}?',
      confirmMessage: 'Solo {{name}} podrá devolvértelo, y su acceso no tendrá fecha de fin.',
      confirm: 'Transferir',
      done: '{{name}} ahora es titular del hogar',
      emptyTitle: 'No hay nadie más en el hogar',
      emptyMessage: 'Invita a alguien desde la pestaña Hogar. Cuando acepte, podrás transferírselo.'
    },
    deletion: {
      title: 'Eliminar el hogar',
      warningTitle: 'Vas a eliminar {{name}}',
      warningMessage:
        'No se puede deshacer. Si quieres conservar una copia, antes exporta tus datos desde Ajustes.',
      lossTitle: 'Se pierde para siempre',
      pets_one: 'La historia de una mascota',
      pets_other: 'La historia de {{count}} mascotas',
      files: 'Las fotos, los documentos y los enlaces',
      members_one: 'El acceso de otra persona',
      members_other: 'El acceso de otras {{count}} personas',
      word: 'ELIMINAR',
      typeWord: 'Escribe {{word}} para confirmar',
      wrongWord: 'Falta escribir la palabra {{word}}.',
      confirm: 'Eliminar para siempre',
      done: 'Eliminaste {{name}}'
    },
    exit: {
      leaveTitle: '¿Salir de {{name}}?',
      leaveMessage:
        'Dejarás de ver sus mascotas y de recibir sus recordatorios. Para volver necesitarás otra invitación.',
      leave: 'Salir',
      left: 'Saliste de {{name}}',
      unsentEdits_one: 'Tienes un cambio sin enviar en este hogar, y se perderá.',
      unsentEdits_other: 'Tienes {{count}} cambios sin enviar en este hogar, y se perderán.',
      subscription:
        'La suscripción se le sigue cobrando a quien la compró hasta que la cancele en App Store o Google Play.'
    },
    noAccess: {
      ownersOnly: 'Solo un propietario puede hacer esto',
      memberGone: 'Esta persona ya no está en el hogar',
      householdGone: 'Ya no haces parte de este hogar'
    }
  },
  en: {
    ...householdInvites.en,
    ...householdMembers.en,
    onlineOnly: 'You need a connection to make this change.',
    setup: {
      greeting: 'Hi, {{name}}',
      account: 'Your account',
      title: 'Start with your household',
      message: 'Everyone who cares for your pets sees the same records and reminders.',
      create: 'Create a household',
      createDescription: 'Add your pets and invite your family.',
      join: 'Join a household',
      joinDescription: 'I was invited with a link or a QR code.',
      unsentEdits_one: 'You have a change that was not sent.',
      unsentEdits_other: 'You have {{count}} changes that were not sent.'
    },
    form: {
      createTitle: 'New household',
      editTitle: 'Edit household',
      create: 'Create household',
      name: 'Household name',
      namePlaceholder: 'E.g. Rincón family',
      country: 'Country',
      countryHint: 'We use it for your clinics’ phone numbers.',
      nextSteps: 'Next you can add your pets and invite the people who care for them.'
    },
    switcher: {
      label: '{{name}}, switch household',
      switch: 'Switch household',
      title: 'Your households',
      join: 'Join another household',
      create: 'Create another household',
      ownedCount_one: 'You already own one household.',
      ownedCount_other: 'You already own {{count}} households.'
    },
    usage: {
      people: 'People: {{used}} of {{limit}}',
      pets: 'Pets: {{used}} of {{limit}}'
    },
    menu: {
      title: 'This household',
      plan: 'Plan'
    },
    settings: {
      title: 'Household settings',
      edit: 'Edit name and country',
      transferDescription: 'Someone else becomes the primary owner',
      deleteDescription: 'Erases all its records and files',
      leave: 'Leave household',
      transferBeforeLeaving:
        'You are the primary owner. To leave this household, transfer it first.'
    },
    transfer: {
      title: 'Transfer household',
      question: 'Who becomes the primary owner of {{name}}?',
      note: 'Only the primary owner can transfer or delete the household. You stay in it as an owner.',
      confirmTitle: 'Transfer the household to {{name}}?',
      confirmMessage: 'Only {{name}} can give it back, and their access will have no end date.',
      confirm: 'Transfer',
      done: '{{name}} is now the primary owner',
      emptyTitle: 'Nobody else is in the household',
      emptyMessage:
        'Invite someone from the Household tab. Once they accept, you can transfer it to them.'
    },
    deletion: {
      title: 'Delete household',
      warningTitle: 'You are about to delete {{name}}',
      warningMessage:
        'This cannot be undone. To keep a copy, export your data from Settings first.',
      lossTitle: 'Lost for good',
      pets_one: 'The history of one pet',
      pets_other: 'The history of {{count}} pets',
      files: 'Photos, documents and links',
      members_one: 'Access for one other person',
      members_other: 'Access for {{count}} other people',
      word: 'DELETE',
      typeWord: 'Type {{word}} to confirm',
      wrongWord: 'Type the word {{word}} first.',
      confirm: 'Delete for good',
      done: 'You deleted {{name}}'
    },
    exit: {
      leaveTitle: 'Leave {{name}}?',
      leaveMessage:
        'You will stop seeing its pets and getting their reminders. To come back you will need a new invitation.',
      leave: 'Leave',
      left: 'You left {{name}}',
      unsentEdits_one: 'You have one unsent change in this household, and it will be lost.',
      unsentEdits_other:
        'You have {{count}} unsent changes in this household, and they will be lost.',
      subscription:
        'Whoever bought the subscription is still charged until they cancel it in the App Store or Google Play.'
    },
    noAccess: {
      ownersOnly: 'Only an owner can do this',
      memberGone: 'This person is no longer in the household',
      householdGone: 'You are no longer in this household'
    }
  }
})

import { defineTranslations } from '../define_translations'

/** Part of the `household` namespace. */
export const householdMembers = defineTranslations({
  es: {
    roles: {
      owner: {
        name: 'Propietario',
        description: 'Registra todo y administra las mascotas, las personas y el plan.'
      },
      recorder: {
        name: 'Cuidador',
        description: 'Da las dosis y registra vacunas, peso, visitas y más.'
      },
      viewer: {
        name: 'Observador',
        description: 'Ve los registros y recibe los recordatorios, sin cambiar nada.'
      }
    },
    members: {
      title: 'Personas',
      self: '{{name}} (tú)',
      primaryOwner: 'Titular del hogar',
      aboutRoles: 'Ver roles',
      rolesTitle: 'Qué puede hacer cada rol',
      primaryOwnerNote:
        'Puede haber varios propietarios. Solo el titular puede transferir o eliminar el hogar.',
      invite: 'Invitar a alguien',
      room_one: 'Tu plan tiene cupo para una persona más',
      room_other: 'Tu plan tiene cupo para {{count}} personas más',
      noRoom: 'Tu plan no tiene cupo para más personas'
    },
    membership: {
      role: 'Rol',
      yourRole: 'Tu rol',
      endDate: 'Acceso hasta',
      noEndDate: 'Sin fecha de fin',
      endDateHint: 'Útil si solo los cuida unos días: el acceso termina al final de esa fecha.',
      pastEndDate: 'Elige hoy o una fecha futura.',
      until: 'Hasta el {{date}}',
      endsByItself: 'Al final de ese día se cierra el acceso.'
    },
    member: {
      title: 'Rol y acceso',
      joined: 'En el hogar desde el {{date}}',
      remove: 'Quitar del hogar',
      removeTitle: '¿Quitar a {{name}} del hogar?',
      removeMessage: 'Pierde el acceso de inmediato. Lo que registró se conserva.',
      removed: 'Quitaste a {{name}} del hogar'
    },
    notices: {
      lostTitle: 'Ya no tienes acceso a {{name}}',
      removed: 'Te quitaron del hogar o fue eliminado.',
      ended: 'Tu acceso llegó a su fecha de fin.',
      erased: 'Borramos sus registros y recordatorios de este celular.',
      newRole: 'Tu rol en {{name}} ahora es {{role}}'
    }
  },
  en: {
    roles: {
      owner: {
        name: 'Owner',
        description: 'Logs everything and manages pets, people and the plan.'
      },
      recorder: {
        name: 'Recorder',
        description: 'Gives doses and logs vaccines, weight, visits and more.'
      },
      viewer: {
        name: 'Viewer',
        description: 'Reads the records and gets reminders, without changing anything.'
      }
    },
    members: {
      title: 'People',
      self: '{{name}} (you)',
      primaryOwner: 'Primary owner',
      aboutRoles: 'About roles',
      rolesTitle: 'What each role can do',
      primaryOwnerNote:
        'There can be several owners. Only the primary owner can transfer or delete the household.',
      invite: 'Invite someone',
      room_one: 'Your plan has room for one more person',
      room_other: 'Your plan has room for {{count}} more people',
      noRoom: 'Your plan has no room for more people'
    },
    membership: {
      role: 'Role',
      yourRole: 'Your role',
      endDate: 'Access until',
      noEndDate: 'No end date',
      endDateHint: 'Handy for a pet sitter: access ends when that day is over.',
      pastEndDate: 'Choose today or a later date.',
      until: 'Until {{date}}',
      endsByItself: 'Access ends when that day is over.'
    },
    member: {
      title: 'Role and access',
      joined: 'In the household since {{date}}',
      remove: 'Remove from household',
      removeTitle: 'Remove {{name}} from the household?',
      removeMessage: 'They lose access at once. What they logged is kept.',
      removed: 'You removed {{name}} from the household'
    },
    notices: {
      lostTitle: 'You no longer have access to {{name}}',
      removed: 'You were removed, or the household was deleted.',
      ended: 'Your access reached its end date.',
      erased: 'Its records and reminders were erased from this phone.',
      newRole: 'Your role in {{name}} is now {{role}}'
    }
  }
})

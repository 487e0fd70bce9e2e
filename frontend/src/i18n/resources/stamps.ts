import { defineTranslations } from '../define_translations'

export const stamps = defineTranslations({
  es: {
    views: { label: 'Vista de los sellos', album: 'Álbum', milestones: 'Hitos' },
    album: {
      total: '{{earnedCount}} de {{slotCount}} sellos',
      next: 'Para el próximo: {{hint}}',
      claimNext: 'Reclama un hito.',
      complete: '¡Álbum lleno! Quedó al pelo.',
      openBook: 'Ver libro',
      decorate: 'Decorar'
    },
    slot: {
      progress: '{{progress}} de {{threshold}}',
      achieved: 'Reto cumplido: {{hint}}',
      unclaimed: 'Sin reclamar',
      unearned: 'Sin sello',
      inactivePet: 'Su álbum se conserva tal como quedó, con todos los sellos que ganó.',
      awaitingServer: '¡Ya casi! El sello llega al sincronizar.',
      editProfile: 'Editar su perfil'
    },
    claim: {
      action: 'Reclamar',
      actionFor: 'Reclamar {{title}}',
      explanation: 'Este sello lo pone la familia, cuando llegue el gran día.',
      date: '¿Cuándo fue?',
      confirm: 'Poner el sello',
      changeDate: 'Cambiar la fecha',
      claimedBy: 'Lo puso {{name}}'
    },
    celebration: {
      single: '¡Sello para {{name}}!',
      several_one: '¡{{count}} sello nuevo!',
      several_other: '¡{{count}} sellos nuevos!'
    }
  },
  en: {
    views: { label: 'Stamp view', album: 'Album', milestones: 'Milestones' },
    album: {
      total: '{{earnedCount}} of {{slotCount}} stamps',
      next: 'For the next one: {{hint}}',
      claimNext: 'Claim a milestone.',
      complete: 'The album is full. Spot on!',
      openBook: 'Open book',
      decorate: 'Decorate'
    },
    slot: {
      progress: '{{progress}} of {{threshold}}',
      achieved: 'Challenge completed: {{hint}}',
      unclaimed: 'Not claimed',
      unearned: 'No stamp',
      inactivePet: 'The album is kept just as it was, with every stamp earned.',
      awaitingServer: 'Almost! The stamp arrives with the next sync.',
      editProfile: 'Edit the profile'
    },
    claim: {
      action: 'Claim',
      actionFor: 'Claim {{title}}',
      explanation: 'The family adds this stamp when the big day comes.',
      date: 'When was it?',
      confirm: 'Add the stamp',
      changeDate: 'Change the date',
      claimedBy: 'Added by {{name}}'
    },
    celebration: {
      single: 'A stamp for {{name}}!',
      several_one: '{{count}} new stamp!',
      several_other: '{{count}} new stamps!'
    }
  }
})

import { defineTranslations } from '../define_translations'

export const pets = defineTranslations({
  es: {
    add: 'Agregar mascota',
    empty: {
      title: 'Aquí estarán tus mascotas',
      owner: 'Vacunas, dosis y peso de cada una, en un solo lugar.',
      member: 'Las verás cuando {{owner}} las agregue.'
    },
    sections: {
      active: 'En casa',
      deactivated: 'Solo lectura por el plan',
      archived: 'Archivadas',
      usage: '{{used}} de {{limit}} activas'
    },
    card: {
      allergies_one: '{{count}} alergia',
      allergies_other: '{{count}} alergias',
      conditions_one: '{{count}} condición',
      conditions_other: '{{count}} condiciones',
      options: 'Opciones de {{name}}'
    },
    form: {
      newTitle: 'Nueva mascota',
      editTitle: 'Editar mascota',
      save: 'Guardar mascota',
      name: 'Nombre',
      species: 'Especie',
      sex: 'Sexo',
      birthDate: 'Fecha de nacimiento',
      birthDateHint: 'Con ella sabemos qué vacunas le corresponden.',
      estimated: 'Es una fecha aproximada',
      rescued: 'Llegó por rescate o adopción',
      rescuedHint: 'Su historia empieza con el sello «Rescatado».',
      health: 'Alertas de salud',
      allergies: 'Alergias',
      allergiesPlaceholder: 'Ej.: ivermectina',
      conditions: 'Condiciones graves',
      conditionsPlaceholder: 'Ej.: epilepsia',
      healthNote: 'Aparecen en rojo al inicio de su historia.',
      neutered: 'Mascota esterilizada',
      identification: 'Identificación',
      breed: 'Raza',
      color: 'Color',
      microchip: 'Número de microchip',
      identificationNote: 'Te los piden en los trámites para viajar.'
    },
    sex: {
      male: 'Macho',
      female: 'Hembra',
      unknown: 'No sé'
    },
    photo: {
      title: 'Foto',
      add: 'Agregar foto',
      change: 'Cambiar foto',
      camera: 'Tomar una foto',
      gallery: 'Elegir de la galería',
      remove: 'Quitar la foto',
      unreadable: 'No pudimos leer esa imagen. Prueba con otra.',
      deniedTitle: 'Falta un permiso',
      denied: {
        camera: 'Para tomar la foto, permite que AlPelo use la cámara en los ajustes del celular.',
        gallery: 'Para elegir la foto, permite que AlPelo vea tus fotos en los ajustes del celular.'
      }
    },
    archive: {
      action: 'Archivar',
      description: 'Si ya no está contigo. Su historia se conserva.',
      title: '¿Archivar a {{name}}?',
      message:
        'Su historia, sus fotos y sus sellos se quedan contigo. Nadie del hogar recibirá más recordatorios suyos, ni de dosis. Puedes cambiarlo cuando quieras.',
      done: 'La historia de {{name}} queda guardada',
      saveFirst: 'Guarda antes de archivar'
    },
    reactivate: {
      action: 'Volver a activar',
      description: 'Vuelven sus recordatorios y podrás registrar.',
      done: '{{name}} vuelve a estar en casa',
      title: 'La historia de {{name}} es de solo lectura',
      message: 'Para cambiar sus datos, primero hay que activarla.'
    },
    delete: {
      action: 'Eliminar mascota',
      description: 'Borra toda su historia.',
      title: '¿Eliminar a {{name}}?',
      message:
        'Se borra toda su historia para todo el hogar. Si quieres conservarla, elige «Archivar».',
      done: 'Eliminaste a {{name}}',
      inactiveMessage: 'Se borra toda su historia para todo el hogar, con sus fotos y sus sellos.'
    }
  },
  en: {
    add: 'Add pet',
    empty: {
      title: 'Your pets will be here',
      owner: 'Vaccines, doses and weight for each one, in one place.',
      member: 'You will see them when {{owner}} adds them.'
    },
    sections: {
      active: 'At home',
      deactivated: 'Read-only on this plan',
      archived: 'Archived',
      usage: '{{used}} of {{limit}} active'
    },
    card: {
      allergies_one: '{{count}} allergy',
      allergies_other: '{{count}} allergies',
      conditions_one: '{{count}} condition',
      conditions_other: '{{count}} conditions',
      options: 'Options for {{name}}'
    },
    form: {
      newTitle: 'New pet',
      editTitle: 'Edit pet',
      save: 'Save pet',
      name: 'Name',
      species: 'Species',
      sex: 'Sex',
      birthDate: 'Birth date',
      birthDateHint: 'It tells us which vaccines apply.',
      estimated: 'This date is an estimate',
      rescued: 'Rescued or adopted',
      rescuedHint: 'The record starts with the “Rescued” stamp.',
      health: 'Health alerts',
      allergies: 'Allergies',
      allergiesPlaceholder: 'E.g. ivermectin',
      conditions: 'Serious conditions',
      conditionsPlaceholder: 'E.g. epilepsy',
      healthNote: 'They appear in red at the top of the record.',
      neutered: 'Neutered or spayed',
      identification: 'Identification',
      breed: 'Breed',
      color: 'Color',
      microchip: 'Microchip number',
      identificationNote: 'Travel paperwork asks for these.'
    },
    sex: {
      male: 'Male',
      female: 'Female',
      unknown: 'Not sure'
    },
    photo: {
      title: 'Photo',
      add: 'Add photo',
      change: 'Change photo',
      camera: 'Take a photo',
      gallery: 'Choose from the gallery',
      remove: 'Remove the photo',
      unreadable: 'We could not read that image. Try another one.',
      deniedTitle: 'A permission is missing',
      denied: {
        camera: 'To take the photo, let AlPelo use the camera in your phone’s settings.',
        gallery: 'To choose the photo, let AlPelo see your photos in your phone’s settings.'
      }
    },
    archive: {
      action: 'Archive',
      description: 'If they are no longer with you. The record is kept.',
      title: 'Archive {{name}}?',
      message:
        'Their record, photos and stamps stay with you. Nobody in the household will get their reminders any more, doses included. You can change this at any time.',
      done: '{{name}}’s record is kept safe',
      saveFirst: 'Save before archiving'
    },
    reactivate: {
      action: 'Make active again',
      description: 'Reminders resume and you can log records.',
      done: '{{name}} is active again',
      title: '{{name}}’s record is read-only',
      message: 'To change their details, make them active again.'
    },
    delete: {
      action: 'Delete pet',
      description: 'Erases the whole record.',
      title: 'Delete {{name}}?',
      message:
        'The whole record is erased for everyone in the household. To keep it, choose “Archive”.',
      done: 'You deleted {{name}}',
      inactiveMessage:
        'The whole record is erased for everyone in the household, with its photos and stamps.'
    }
  }
})

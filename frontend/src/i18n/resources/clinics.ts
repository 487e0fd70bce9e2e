import { defineTranslations } from '../define_translations'

export const clinics = defineTranslations({
  es: {
    title: 'Clínicas',
    add: 'Agregar clínica',
    summary: {
      title: 'Clínicas veterinarias',
      emergency: 'Para urgencias: {{name}}',
      missing: 'Falta la clínica de urgencias',
      heading: 'Quién las atiende'
    },
    empty: {
      title: 'Ten a la mano a tu veterinario',
      owner: 'Guarda su teléfono y todo el hogar podrá llamar con un toque.'
    },
    note: 'El botón de urgencias llama a {{name}}, incluso sin conexión.',
    form: {
      newTitle: 'Nueva clínica',
      editTitle: 'Editar clínica',
      save: 'Guardar clínica',
      name: 'Nombre',
      phone: 'Teléfono',
      phoneHint: 'Celular, o fijo con su indicativo.',
      invalidPhone: 'Escribe un solo número, completo. Si es fijo, incluye el indicativo.',
      emergency: 'Clínica de urgencias',
      emergencyHint: 'El botón de urgencias llamará a este número.',
      replaces: 'Solo puede haber una: reemplazará a {{name}}.',
      delete: 'Eliminar clínica',
      deleted: 'Eliminaste {{name}}'
    },
    call: {
      clinic: 'Llamar a {{name}}',
      emergency: 'Llamar a la clínica de urgencias',
      emergencyCompact: 'Llamar a urgencias',
      emergencyShort: 'Urgencias',
      failedTitle: 'No pudimos iniciar la llamada',
      failedMessage: 'Marca este número para llamar a {{name}}: {{phone}}',
      copy: 'Copiar el número',
      action: 'Llamar'
    },
    missing: {
      title: 'Falta la clínica de urgencias',
      add: 'Guarda su teléfono y la próxima vez llamarás con un toque.',
      choose: 'Abre una de tus clínicas y márcala como la de urgencias.',
      member: 'Pídele a {{owner}} que agregue la clínica de urgencias.',
      seeClinics: 'Ver clínicas'
    }
  },
  en: {
    title: 'Clinics',
    add: 'Add clinic',
    summary: {
      title: 'Vet clinics',
      emergency: 'For emergencies: {{name}}',
      missing: 'No emergency clinic yet',
      heading: 'Who treats them'
    },
    empty: {
      title: 'Keep your vet at hand',
      owner: 'Save the number and everyone at home can call with one tap.'
    },
    note: 'The emergency button calls {{name}}, even offline.',
    form: {
      newTitle: 'New clinic',
      editTitle: 'Edit clinic',
      save: 'Save clinic',
      name: 'Name',
      phone: 'Phone',
      phoneHint: 'Mobile, or landline with its area code.',
      invalidPhone: 'Enter one full number. For a landline, include the area code.',
      emergency: 'Emergency clinic',
      emergencyHint: 'The emergency button will call this number.',
      replaces: 'There can be only one: it will replace {{name}}.',
      delete: 'Delete clinic',
      deleted: 'You deleted {{name}}'
    },
    call: {
      clinic: 'Call {{name}}',
      emergency: 'Call emergency clinic',
      emergencyCompact: 'Call emergency clinic',
      emergencyShort: 'Emergency',
      failedTitle: 'We could not start the call',
      failedMessage: 'Dial this number to call {{name}}: {{phone}}',
      copy: 'Copy the number',
      action: 'Call'
    },
    missing: {
      title: 'No emergency clinic yet',
      add: 'Save its number and next time you can call with one tap.',
      choose: 'Open one of your clinics and mark it as the emergency clinic.',
      member: 'Ask {{owner}} to add the emergency clinic.',
      seeClinics: 'See clinics'
    }
  }
})

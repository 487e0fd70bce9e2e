import { defineTranslations } from '../define_translations'

export const documents = defineTranslations({
  es: {
    types: {
      record: 'Historia clínica',
      lab: 'Laboratorio',
      prescription: 'Fórmula médica',
      other: 'Otro'
    },
    pageCount_one: '{{count}} página',
    pageCount_other: '{{count}} páginas',
    pageNumber: 'Página {{pageNumber}}',
    pagePosition: 'Página {{pageNumber}} de {{pageCount}}',
    cameraHint: 'Encuadra la hoja completa',
    stored: 'En este celular',
    notStored: 'Sin descargar',
    uploading: 'Subiendo… {{percent}} %',
    downloading: 'Descargando… {{percent}} %',
    list: {
      filter: 'Filtrar por tipo',
      allTypes: 'Todos',
      note: 'Llevas {{count}} y el plan permite {{limit}} por mascota. Los que abres quedan en el celular para verlos sin conexión.',
      emptyTitle: 'Aún no hay documentos',
      emptyMessage: 'Aquí quedan los exámenes, las fórmulas y la historia clínica de {{name}}.'
    },
    limit: {
      title: '{{name}} llegó al límite de documentos',
      message:
        'El plan permite {{limit}} por mascota. Para agregar otro, elimina uno o amplía el límite.',
      action: 'Ampliar el límite'
    },
    sources: {
      camera: { title: 'Escanear con la cámara', hint: 'Varias páginas en un solo PDF' },
      pdf: { title: 'Importar un PDF', hint: 'El que te llegó por chat o correo' },
      photos: { title: 'Elegir fotos', hint: 'Cada foto será una página' }
    },
    form: {
      title: 'Título',
      titlePlaceholder: 'Ej.: cuadro hemático',
      type: 'Tipo',
      replaceFile: 'Reemplazar el archivo',
      pagesHint: 'Toca una página para girarla, moverla o repetirla.',
      scanMore: 'Escanear más',
      addPhotos: 'Agregar fotos',
      finishScan: 'Listo ({{count}})',
      importing: 'Preparando las páginas…',
      pageLimit: 'Llegaste al máximo de {{count}} páginas por documento.'
    },
    draft: {
      title: 'Tienes un escaneo sin guardar',
      continue: 'Continuar',
      discardTitle: '¿Descartar el escaneo?',
      discardMessage_one: 'Se borrará la página que escaneaste.',
      discardMessage_other: 'Se borrarán las {{count}} páginas que escaneaste.',
      notStored:
        'Tu celular no tiene espacio. Si la app se cierra antes de guardar, puedes perder páginas.'
    },
    editor: {
      retake: 'Repetir',
      retakeTitle: 'Repetir la página {{pageNumber}}',
      rotate: 'Girar',
      moveEarlier: 'Mover antes',
      moveLater: 'Mover después',
      deleteTitle: '¿Eliminar la página {{pageNumber}}?',
      deleteConfirm: 'Eliminar página'
    },
    viewer: {
      rename: 'Cambiar el título o el tipo',
      delete: 'Eliminar documento',
      deleted: 'Documento eliminado',
      notDownloaded:
        'Este documento aún no está en el celular. Ábrelo una vez con internet y quedará guardado.',
      unreadableTitle: 'No pudimos mostrar este PDF',
      unreadableMessage: 'Puede estar dañado. Compártelo para abrirlo con otra app.'
    },
    password: {
      title: 'Este PDF tiene contraseña',
      label: 'Contraseña',
      hint: 'Los laboratorios suelen usar la cédula del dueño, sin puntos. No la guardamos.',
      wrong: 'Esa no es la contraseña. Revísala e inténtalo de nuevo.',
      show: 'Mostrar la contraseña',
      hide: 'Ocultar la contraseña',
      open: 'Abrir'
    },
    errors: {
      contentRequired: 'Escanea al menos una página o importa un archivo.',
      stillImporting: 'Espera a que las páginas estén listas.',
      removePage: 'Las páginas pesan más de lo que permite el plan. Elimina alguna.',
      tooManyPages:
        'Un documento tiene máximo {{count}} páginas. Guarda este y pon las demás en otro.',
      documentFull:
        'No caben más páginas en los {{megabytes}} MB que permite el plan. Guarda este documento y pon las demás en otro.',
      unreadablePhotos_one: 'No pudimos abrir una foto, así que no la agregamos.',
      unreadablePhotos_other: 'No pudimos abrir {{count}} fotos, así que no las agregamos.',
      tooLarge: 'Ese PDF pesa {{size}} y el plan permite hasta {{megabytes}} MB por archivo.',
      empty: 'Ese archivo está vacío. Descárgalo de nuevo o pide que te lo reenvíen.',
      notPdf: 'Ese archivo no es un PDF. Si es una imagen, usa «Elegir fotos».',
      truncated: 'Ese PDF está incompleto. Descárgalo de nuevo o pide que te lo reenvíen.'
    }
  },
  en: {
    types: {
      record: 'Medical record',
      lab: 'Lab result',
      prescription: 'Prescription',
      other: 'Other'
    },
    pageCount_one: '{{count}} page',
    pageCount_other: '{{count}} pages',
    pageNumber: 'Page {{pageNumber}}',
    pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
    cameraHint: 'Fit the whole sheet inside the frame',
    stored: 'On this phone',
    notStored: 'Not downloaded',
    uploading: 'Uploading… {{percent}}%',
    downloading: 'Downloading… {{percent}}%',
    list: {
      filter: 'Filter by type',
      allTypes: 'All',
      note: 'You have {{count}}, and the plan allows {{limit}} per pet. The ones you open stay on the phone for reading offline.',
      emptyTitle: 'No documents yet',
      emptyMessage: 'This is where {{name}}’s lab results, prescriptions and records go.'
    },
    limit: {
      title: '{{name}} has reached the document limit',
      message: 'The plan allows {{limit}} per pet. To add another, delete one or raise the limit.',
      action: 'Raise the limit'
    },
    sources: {
      camera: { title: 'Scan document', hint: 'Several pages in one PDF' },
      pdf: { title: 'Import a PDF', hint: 'One you received by chat or email' },
      photos: { title: 'Choose photos', hint: 'Each photo becomes a page' }
    },
    form: {
      title: 'Title',
      titlePlaceholder: 'E.g. blood count',
      type: 'Type',
      replaceFile: 'Replace the file',
      pagesHint: 'Tap a page to rotate, move or retake it.',
      scanMore: 'Scan more',
      addPhotos: 'Add photos',
      finishScan: 'Done ({{count}})',
      importing: 'Preparing the pages…',
      pageLimit: 'You have reached the limit of {{count}} pages per document.'
    },
    draft: {
      title: 'You have an unsaved scan',
      continue: 'Continue',
      discardTitle: 'Discard the scan?',
      discardMessage_one: 'The page you scanned will be deleted.',
      discardMessage_other: 'The {{count}} pages you scanned will be deleted.',
      notStored:
        'Your phone is out of storage. If the app closes before you save, you may lose pages.'
    },
    editor: {
      retake: 'Retake',
      retakeTitle: 'Retake page {{pageNumber}}',
      rotate: 'Rotate',
      moveEarlier: 'Move earlier',
      moveLater: 'Move later',
      deleteTitle: 'Delete page {{pageNumber}}?',
      deleteConfirm: 'Delete page'
    },
    viewer: {
      rename: 'Rename or change the type',
      delete: 'Delete document',
      deleted: 'Document deleted',
      notDownloaded:
        'This document is not on the phone yet. Open it once while online and it will stay.',
      unreadableTitle: 'We could not show this PDF',
      unreadableMessage: 'It may be damaged. Share it to open it in another app.'
    },
    password: {
      title: 'This PDF has a password',
      label: 'Password',
      hint: 'Labs often use the owner’s ID number, without dots. We do not store it.',
      wrong: 'That is not the password. Check it and try again.',
      show: 'Show the password',
      hide: 'Hide the password',
      open: 'Open'
    },
    errors: {
      contentRequired: 'Scan at least one page or import a file.',
      stillImporting: 'Wait until the pages are ready.',
      removePage: 'The pages are larger than the plan allows. Delete one.',
      tooManyPages:
        'A document has at most {{count}} pages. Save this one and put the rest in another.',
      documentFull:
        'No more pages fit in the {{megabytes}} MB that the plan allows. Save this document and put the rest in another.',
      unreadablePhotos_one: 'We could not open one photo, so it was not added.',
      unreadablePhotos_other: 'We could not open {{count}} photos, so they were not added.',
      tooLarge: 'That PDF is {{size}}, and the plan allows up to {{megabytes}} MB per file.',
      empty: 'That file is empty. Download it again or ask for a new copy.',
      notPdf: 'That file is not a PDF. If it is an image, use “Choose photos”.',
      truncated: 'That PDF is incomplete. Download it again or ask for a new copy.'
    }
  }
})

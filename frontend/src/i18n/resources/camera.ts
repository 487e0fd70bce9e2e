import { defineTranslations } from '../define_translations'

export const camera = defineTranslations({
  es: {
    takePhoto: 'Tomar foto',
    torchOn: 'Encender la linterna',
    torchOff: 'Apagar la linterna',
    gallery: 'Galería',
    useGallery: 'Elegir de la galería',
    allow: 'Permitir la cámara',
    denied: {
      title: 'AlPelo no puede usar la cámara',
      message: 'Dale permiso a la cámara para escanear stickers y documentos.'
    },
    failed: {
      title: 'La cámara no arrancó',
      message: 'Cierra las otras apps que la estén usando e inténtalo de nuevo.'
    }
  },
  en: {
    takePhoto: 'Take photo',
    torchOn: 'Turn the flashlight on',
    torchOff: 'Turn the flashlight off',
    gallery: 'Gallery',
    useGallery: 'Choose from the gallery',
    allow: 'Allow the camera',
    denied: {
      title: 'AlPelo cannot use the camera',
      message: 'Allow the camera to scan stickers and documents.'
    },
    failed: {
      title: 'The camera did not start',
      message: 'Close any other app that is using it and try again.'
    }
  }
})

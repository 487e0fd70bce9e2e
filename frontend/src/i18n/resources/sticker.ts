import { defineTranslations } from '../define_translations'

export const sticker = defineTranslations({
  es: {
    scan: 'Escanear el sticker',
    scanHint: 'Llenamos el producto y el lote por ti',
    cameraHint: 'Encuadra un solo sticker, de cerca y sin reflejos',
    reading: 'Leyendo el sticker…',
    photo: 'Foto del sticker',
    photoHint: 'Se guarda con la vacuna',
    openPhoto: 'Ver la foto del sticker',
    scanAgain: 'Escanear de nuevo',
    removePhoto: 'Quitar la foto',
    photoOffline: 'La foto del sticker aún no está en este celular. Conéctate para verla.',
    outcomes: {
      complete: {
        title: 'Leímos el sticker',
        message: 'Compara la vacuna, el producto y el lote con el sticker antes de guardar.'
      },
      partial: {
        title: 'Leímos una parte del sticker',
        message: 'Revisa lo que llenamos y completa {{fields}}.'
      },
      otherSpecies: {
        title: 'Parece el sticker de otra especie',
        message: 'No marcamos ninguna vacuna. Revisa que sea el de {{name}}.'
      },
      nothing: {
        title: 'No pudimos leer el sticker',
        message: 'Escanea un solo sticker, con más luz, o escribe los datos abajo.'
      },
      unreadableImage: {
        title: 'No pudimos abrir esa foto',
        message: 'Elige otra o escribe los datos abajo.'
      }
    },
    fields: { groups: 'la vacuna', product: 'el producto', batch: 'el lote' }
  },
  en: {
    scan: 'Scan sticker',
    scanHint: 'We fill in the product and batch for you',
    cameraHint: 'Frame one sticker, up close and without glare',
    reading: 'Reading the sticker…',
    photo: 'Sticker photo',
    photoHint: 'Kept with the vaccine',
    openPhoto: 'View the sticker photo',
    scanAgain: 'Scan again',
    removePhoto: 'Remove the photo',
    photoOffline: 'The sticker photo is not on this phone yet. Connect to see it.',
    outcomes: {
      complete: {
        title: 'We read the sticker',
        message: 'Compare the vaccine, product and batch with the sticker before you save.'
      },
      partial: {
        title: 'We read part of the sticker',
        message: 'Check what we filled in and complete {{fields}}.'
      },
      otherSpecies: {
        title: 'This looks like a sticker for another species',
        message: 'We did not select a vaccine. Check that it belongs to {{name}}.'
      },
      nothing: {
        title: 'We could not read the sticker',
        message: 'Scan a single sticker in better light, or type the details below.'
      },
      unreadableImage: {
        title: 'We could not open that photo',
        message: 'Choose another one, or type the details below.'
      }
    },
    fields: { groups: 'the vaccine', product: 'the product', batch: 'the batch' }
  }
})

import { paint } from '@/theme/illustration_palette'

import * as appObjects from './app_objects'
import * as careObjects from './care_objects'
import { drawCat, drawDog } from './characters'
import { drawCircle, drawHeart, drawSparkle, fillPath, groupShapes, strokePath } from './shapes'

export const SCENE_WIDTH = 240
export const SCENE_HEIGHT = 168

interface Scene {
  backdrop: string
  character: string
  object: string
}

const SCENES = {
  pets: {
    backdrop: paint.paleSky,
    character: drawDog('happy'),
    object:
      groupShapes('translate(-6 0) scale(-0.86 0.86)', drawCat('content')) +
      drawHeart(-34, -110, 1.1, paint.red)
  },
  vaccines: {
    backdrop: paint.palePink,
    character: drawDog('content'),
    object: careObjects.SYRINGE_AND_VIAL
  },
  deworming: { backdrop: paint.sand, character: drawCat('content'), object: careObjects.SHIELD },
  treatments: {
    backdrop: paint.paleGreen,
    character: drawDog('happy'),
    object: careObjects.MEDICINE_BOTTLE
  },
  weight: {
    backdrop: paint.paleSky,
    character: groupShapes('translate(0 -8)', drawCat('happy')),
    object: careObjects.SCALE_DIAL
  },
  visits: { backdrop: paint.paleSky, character: drawDog('content'), object: careObjects.VET_BAG },
  feeding: { backdrop: paint.sand, character: drawDog('happy'), object: careObjects.FOOD_BOWL },
  documents: {
    backdrop: paint.paleViolet,
    character: drawCat('happy'),
    object: appObjects.DOCUMENT_FOLDER
  },
  expenses: {
    backdrop: paint.paleGreen,
    character: drawCat('content'),
    object: appObjects.WALLET_AND_COINS
  },
  agenda: { backdrop: paint.paleSky, character: drawCat('content'), object: appObjects.CALENDAR },
  search: { backdrop: paint.paleSky, character: drawDog('puzzled'), object: appObjects.MAGNIFIER },
  clinics: {
    backdrop: paint.paleSky,
    character: drawDog('happy'),
    object: careObjects.CLINIC_BUILDING
  },
  links: {
    backdrop: paint.paleGreen,
    character: drawCat('happy'),
    object: appObjects.SHARED_RECORD
  },
  members: { backdrop: paint.sand, character: drawDog('happy'), object: careObjects.FAMILY_HOUSE },
  reminders: {
    backdrop: paint.paleSky,
    character: drawDog('happy'),
    object: appObjects.REMINDER_BELL
  },
  offline: {
    backdrop: paint.paleSky,
    character: drawDog('puzzled'),
    object: appObjects.DISCONNECTED_CLOUD
  },
  error: {
    backdrop: paint.palePink,
    character: drawCat('puzzled'),
    object: appObjects.TANGLED_YARN
  },
  locked: { backdrop: paint.paleViolet, character: drawDog('happy'), object: appObjects.PADLOCK },
  update: {
    backdrop: paint.paleSky,
    character: drawCat('happy'),
    object: appObjects.UPDATING_PHONE
  }
} satisfies Record<string, Scene>

export type SceneName = keyof typeof SCENES

const BACKDROP_PATH =
  'M30 158C8 140 6 100 24 68 42 34 78 10 124 10s86 20 100 60c12 34 6 70-14 88-8 7-172 7-180 0Z'

/** Returns the SVG document of a scene: a character beside an object, on a tinted backdrop. */
export function drawScene(name: SceneName): string {
  const { backdrop, character, object } = SCENES[name]
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">`,
    fillPath(BACKDROP_PATH, backdrop),
    `<g opacity="0.1">${strokePath('M44 151h160', paint.ink, 9)}</g>`,
    drawSparkle(28, 36, 1.2),
    drawSparkle(216, 28, 0.9, paint.pink),
    drawCircle(14, 58, 2.6, paint.sky),
    drawCircle(230, 48, 2.2, paint.yellow),
    groupShapes('translate(168 150)', object),
    groupShapes('translate(80 150)', character),
    '</svg>'
  ].join('')
}

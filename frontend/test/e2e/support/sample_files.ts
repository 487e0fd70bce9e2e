import { SAMPLE_IMAGE } from '../../fakes/sample_image'

export const SAMPLE_IMAGE_BYTES = Buffer.from(SAMPLE_IMAGE.uri.replace(/^.*,/, ''), 'base64')

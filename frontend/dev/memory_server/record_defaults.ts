import type { RecordFields, RecordType } from '@/domain/records'

export const SAMPLE_USER_ID = '00000000-0000-4000-8000-000000000001'
export const SAMPLE_HOUSEHOLD_ID = '00000000-0000-4000-8000-000000000002'
export const SAMPLE_PET_ID = '00000000-0000-4000-8000-000000000003'
const SAMPLE_TREATMENT_ID = '00000000-0000-4000-8000-000000000004'
const SAMPLE_FILE_KEY = '00000000-0000-4000-8000-000000000005'
const SAMPLE_DATE = '2025-01-10'
const SAMPLE_INSTANT = '2025-01-10T13:00:00Z'

/** Optional fields have the server's defaults; required fields have sample values. */
export const RECORD_DEFAULTS: { [Type in RecordType]: RecordFields<Type> } = {
  households: {
    name: 'Familia Rojas',
    country: 'CO',
    time_zone: 'America/Bogota',
    owner_id: SAMPLE_USER_ID,
    plan: 'free',
    plan_expires_at: null,
    needs_pet_selection: false,
    theme: 'classic',
    decoration: ''
  },
  memberships: {
    user_id: SAMPLE_USER_ID,
    display_name: 'Camila',
    role: 'owner',
    joined_at: SAMPLE_INSTANT,
    ends_at: null
  },
  pets: {
    name: 'Toby',
    species: 'dog',
    sex: 'unknown',
    birth_date: null,
    is_birth_date_estimated: false,
    breed: '',
    color: '',
    is_neutered: false,
    microchip_number: '',
    photo_key: null,
    rescued: false,
    allergies: [],
    conditions: [],
    active: true,
    is_deactivated_by_plan: false
  },
  clinics: { name: 'Clínica San Roque', phone: '+576012345678', emergency: false },
  vaccines: {
    pet_id: SAMPLE_PET_ID,
    name: 'Rabia',
    schedule_code: null,
    product: '',
    batch: '',
    given_on: SAMPLE_DATE,
    suggested_next: null,
    vet_next: null,
    sticker_key: null,
    is_dismissed: false
  },
  dewormings: {
    pet_id: SAMPLE_PET_ID,
    product: 'Drontal',
    deworming_type: 'internal',
    batch: '',
    given_on: SAMPLE_DATE,
    next_on: null,
    is_dismissed: false
  },
  treatments: {
    pet_id: SAMPLE_PET_ID,
    medicine: 'Amoxicilina',
    dose: '1 tableta',
    route: 'oral',
    instructions: '',
    times: ['08:00'],
    time_zone: 'America/Bogota',
    interval_days: 1,
    start: SAMPLE_DATE,
    end: null,
    stopped_at: null
  },
  doses: {
    pet_id: SAMPLE_PET_ID,
    treatment_id: SAMPLE_TREATMENT_ID,
    due_at: SAMPLE_INSTANT,
    given_at: null,
    given_by: null,
    given_medicine: '',
    given_dose: '',
    skipped_at: null,
    skipped_by: null,
    skip_reason: ''
  },
  weights: { pet_id: SAMPLE_PET_ID, on: SAMPLE_DATE, kg: '12.5000', bcs: null },
  visits: {
    pet_id: SAMPLE_PET_ID,
    on: SAMPLE_DATE,
    clinic_id: null,
    deleted_clinic_name: '',
    reason: 'Control anual',
    notes: '',
    next_on: null,
    is_dismissed: false,
    is_checkup_completed: false
  },
  feeding_slots: { pet_id: SAMPLE_PET_ID, time: '07:00', food: 'Concentrado', amount: '' },
  documents: {
    pet_id: SAMPLE_PET_ID,
    title: 'Hemograma',
    type: 'lab',
    file_key: SAMPLE_FILE_KEY,
    pages: 1,
    bytes: 1024
  },
  expenses: {
    pet_id: SAMPLE_PET_ID,
    on: SAMPLE_DATE,
    amount_cop: 45_000,
    category: 'food',
    note: ''
  },
  stamps: { pet_id: SAMPLE_PET_ID, code: 'rescued', awarded_at: SAMPLE_INSTANT, source: 'claimed' }
}

export const RECORD_TYPES = Object.keys(RECORD_DEFAULTS) as RecordType[]

export function getCollectionPath(recordType: RecordType): string {
  return `/${recordType.replace('_', '-')}`
}

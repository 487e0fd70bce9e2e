import type { StampDefinition } from '@/domain/stamp_album'

export interface StampPalette {
  frame: string
  panel: string
  pattern: string
  motif: string
  /** The date's label, which carries `stampColors.edge` text, and the frame's ribbons. */
  label: string
}

export const stampPalettes: Record<StampDefinition['palette'], StampPalette> = {
  guava: {
    frame: '#F78DA0',
    panel: '#FFF0F1',
    pattern: '#FDD3D9',
    motif: '#B32B55',
    label: '#9B2449'
  },
  mango: {
    frame: '#FB9F44',
    panel: '#FFF4E2',
    pattern: '#FFDDB0',
    motif: '#B5480C',
    label: '#993C08'
  },
  corn: {
    frame: '#F8CB3F',
    panel: '#FFFADF',
    pattern: '#FDEA9E',
    motif: '#96620A',
    label: '#7C5000'
  },
  lime: {
    frame: '#A5CF55',
    panel: '#F6FBE4',
    pattern: '#DDEFB2',
    motif: '#4A7713',
    label: '#3D650D'
  },
  emerald: {
    frame: '#5CCB9F',
    panel: '#0B6B53',
    pattern: '#178166',
    motif: '#F1FFF4',
    label: '#07503E'
  },
  caribbean: {
    frame: '#45C4CF',
    panel: '#E7FBFB',
    pattern: '#B9EEF0',
    motif: '#0A7383',
    label: '#085E6C'
  },
  sky: {
    frame: '#74B7EC',
    panel: '#EEF7FF',
    pattern: '#CDE6FB',
    motif: '#1F629E',
    label: '#1B5386'
  },
  indigo: {
    frame: '#97A4F5',
    panel: '#3F47B0',
    pattern: '#535CC4',
    motif: '#FFFFFF',
    label: '#2B3187'
  },
  orchid: {
    frame: '#C797EA',
    panel: '#FAF1FF',
    pattern: '#EBD5FA',
    motif: '#7B35B0',
    label: '#652993'
  },
  coffee: {
    frame: '#C6996F',
    panel: '#FBF1E4',
    pattern: '#EFDBC2',
    motif: '#6E4222',
    label: '#59341A'
  },
  night: {
    frame: '#F2C14E',
    panel: '#1E3557',
    pattern: '#324D76',
    motif: '#FFE08A',
    label: '#14253F'
  },
  berry: {
    frame: '#F9AFA2',
    panel: '#C4345A',
    pattern: '#D44E70',
    motif: '#FFF6EE',
    label: '#8C1D3C'
  }
}

export const stampColors = {
  edge: '#FFFFFF',
  shadow: 'rgba(50, 35, 15, 0.16)',
  confetti: ['#F8CB3F', '#F78DA0', '#5CCB9F', '#74B7EC', '#FB9F44', '#C797EA']
} as const

/** The colours that Google's sign-in branding rules require for its logo. */
export const googleColors = {
  blue: '#4285F4',
  green: '#34A853',
  yellow: '#FBBC05',
  red: '#EA4335'
} as const

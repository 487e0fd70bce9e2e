import { defineTranslations } from '../define_translations'

export const auth = defineTranslations({
  es: {
    appName: 'AlPelo',
    onboarding: {
      next: 'Siguiente',
      start: 'Empezar',
      skip: 'Ya tengo cuenta',
      position: 'Paso {{position}} de {{total}}',
      record: {
        title: 'Su salud, a la mano',
        message:
          'Las vacunas, el peso y las visitas de cada mascota van contigo, aunque no haya señal.',
        exampleTitle: 'Peso · Toby',
        exampleStatus: '12,4 kg, igual que el mes pasado'
      },
      reminders: {
        title: 'Sus vacunas, al día',
        message: 'Te sugerimos la próxima fecha con el esquema de Colombia y te avisamos ese día.',
        exampleTitle: 'Rabia · Toby',
        exampleStatus: 'Te avisamos mañana a las 9:00 a. m.'
      },
      family: {
        title: 'Toda la casa, al tanto',
        message: 'Cuando alguien da una dosis, los demás lo ven. Así nadie la da dos veces.',
        exampleTitle: 'Amoxicilina · Toby',
        exampleStatus: 'Dada por Andrés a las 8:04 a. m.'
      }
    },
    signIn: {
      title: 'Entra o crea tu cuenta',
      message: 'Es gratis y no necesitas contraseña.',
      sessionExpired:
        'Tu sesión terminó. Entra de nuevo con la misma cuenta: lo que registraste sigue guardado.',
      email: 'Correo electrónico',
      emailPlaceholder: 'nombre@correo.com',
      emailHint: 'Te enviaremos un código de seis dígitos.',
      invalidEmail: 'Escribe un correo completo, como nombre@correo.com.',
      sendCode: 'Enviar código',
      or: 'o',
      continueWith: { apple: 'Continuar con Apple', google: 'Continuar con Google' },
      providerFailed: {
        apple: 'No pudimos entrar con Apple. Inténtalo de nuevo o usa tu correo.',
        google: 'No pudimos entrar con Google. Inténtalo de nuevo o usa tu correo.'
      }
    },
    code: {
      pageTitle: 'Tu código',
      title: 'Revisa tu correo',
      confirmTitle: 'Confirma que el correo es tuyo',
      message: 'Enviamos un código de seis dígitos a {{email}}',
      label: 'Código de seis dígitos',
      paste: 'Pegar código',
      nothingToPaste: 'No hay ningún código copiado. Cópialo del correo o escríbelo.',
      incomplete: 'Escribe los seis dígitos.',
      submit: 'Entrar',
      help: 'Vence en 10 minutos. ¿No llega? Mira en spam.',
      resend: 'Enviar otro código',
      resendIn: 'Podrás pedir otro en {{seconds}} s',
      resent: 'Te enviamos un código nuevo.'
    },
    consent: {
      pageTitle: 'Tu cuenta',
      title: '¿Cómo te llamas?',
      message: 'Entraste con {{email}}',
      name: 'Tu nombre',
      nameHint: 'Tu hogar lo verá junto a lo que registres.',
      checkbox:
        'Autorizo el tratamiento de mis datos según la política de privacidad (Ley 1581 de 2012) y acepto los términos de uso.',
      required: 'Necesitamos tu autorización para crear la cuenta.'
    },
    legal: { privacy: 'Política de privacidad', terms: 'Términos de uso' }
  },
  en: {
    appName: 'AlPelo',
    onboarding: {
      next: 'Next',
      start: 'Get started',
      skip: 'I already have an account',
      position: 'Step {{position}} of {{total}}',
      record: {
        title: 'Their health, at hand',
        message: 'Each pet’s vaccines, weight and visits go with you, even without a signal.',
        exampleTitle: 'Weight · Toby',
        exampleStatus: '12.4 kg, the same as last month'
      },
      reminders: {
        title: 'Never miss a vaccine',
        message: 'We suggest the next date from Colombia’s schedule and remind you on the day.',
        exampleTitle: 'Rabies · Toby',
        exampleStatus: 'Reminder tomorrow at 9:00 AM'
      },
      family: {
        title: 'Everyone in the know',
        message: 'When someone gives a dose, everyone else sees it, so nobody gives it twice.',
        exampleTitle: 'Amoxicillin · Toby',
        exampleStatus: 'Given by Andrés at 8:04 AM'
      }
    },
    signIn: {
      title: 'Sign in or create an account',
      message: 'It is free and needs no password.',
      sessionExpired:
        'Your session ended. Sign in again with the same account: what you logged is still saved.',
      email: 'Email',
      emailPlaceholder: 'name@email.com',
      emailHint: 'We will send you a six-digit code.',
      invalidEmail: 'Enter a complete address, such as name@email.com.',
      sendCode: 'Send code',
      or: 'or',
      continueWith: { apple: 'Continue with Apple', google: 'Continue with Google' },
      providerFailed: {
        apple: 'We could not sign you in with Apple. Try again or use your email.',
        google: 'We could not sign you in with Google. Try again or use your email.'
      }
    },
    code: {
      pageTitle: 'Your code',
      title: 'Check your email',
      confirmTitle: 'Confirm that the email is yours',
      message: 'We sent a six-digit code to {{email}}',
      label: 'Six-digit code',
      paste: 'Paste code',
      nothingToPaste: 'No code has been copied. Copy it from the email or type it.',
      incomplete: 'Enter all six digits.',
      submit: 'Sign in',
      help: 'It expires in 10 minutes. Not there? Check spam.',
      resend: 'Send another code',
      resendIn: 'You can ask for another in {{seconds}} s',
      resent: 'We sent you a new code.'
    },
    consent: {
      pageTitle: 'Your account',
      title: 'What is your name?',
      message: 'You signed in as {{email}}',
      name: 'Your name',
      nameHint: 'Your household sees it beside what you log.',
      checkbox:
        'I authorize the processing of my data under the privacy policy (Law 1581 of 2012) and accept the terms of use.',
      required: 'We need your consent to create the account.'
    },
    legal: { privacy: 'Privacy policy', terms: 'Terms of use' }
  }
})

import { defineTranslations } from '../define_translations'

export const weights = defineTranslations({
  es: {
    history: 'Pesajes',
    count_one: '{{count}} registro',
    count_other: '{{count}} registros',
    changeSince: '{{change}} desde el {{date}}',
    unchangedSince: 'Sin cambios desde el {{date}}',
    firstWeight: 'Primer pesaje',
    empty: {
      title: 'Aún no hay pesajes',
      message: 'Aquí verás cómo cambia el peso de {{name}} con el tiempo.'
    },
    chart: {
      range: 'Periodo de la gráfica',
      ranges: { quarter: '3 m', year: '1 año', all: 'Todo' },
      emptyRange: 'No hay pesajes en este periodo. Elige uno más largo.',
      summary_one: 'Gráfica de peso con un pesaje, del {{date}}: {{minimum}}.',
      summary_other:
        'Gráfica de peso con {{count}} pesajes desde el {{date}}, entre {{minimum}} y {{maximum}}.',
      point: '{{weight}} el {{date}}'
    },
    units: { kg: 'Kilogramos', g: 'Gramos' },
    fields: {
      weight: 'Peso',
      unit: 'Unidad',
      date: 'Fecha',
      change: 'Cambio',
      latest: 'Último: {{weight}}, el {{date}}'
    },
    errors: {
      required: 'Escribe el peso.',
      format: 'Escribe un solo número en kilos o gramos, por ejemplo 4,5.',
      range: 'El peso debe ser mayor que 0 y menor que 1.500 kg.'
    },
    warning: {
      title: '{{weight}}: ¿está bien?',
      below_range: 'Es menos de lo habitual para su especie. Revisa el número y la unidad.',
      above_range: 'Es más de lo habitual para su especie. Revisa el número y la unidad.',
      large_change: 'Es muy distinto del pesaje anterior: {{weight}}, el {{date}}.',
      confirm: 'Sí, guardar',
      cancel: 'Corregir'
    },
    condition: {
      title: 'Condición corporal',
      placeholder: 'Elegir de 1 a 9',
      hint: 'Opcional. Dice si le falta o le sobra grasa, sin importar su tamaño.',
      instructions: 'Pasa las manos por sus costillas y mira su cintura desde arriba.',
      otherSpecies:
        'Las descripciones son de perros y gatos. Pregúntale a tu veterinario cómo medirla en su especie.',
      summary: '{{score}} de 9 · {{name}}',
      short: 'Condición corporal {{score}} de 9',
      scoredOn: 'Evaluada el {{date}}.',
      names: {
        score1: 'delgadez extrema',
        score2: 'mucha delgadez',
        score3: 'delgadez',
        score4: 'algo de delgadez',
        score5: 'ideal',
        score6: 'algo de sobrepeso',
        score7: 'sobrepeso',
        score8: 'obesidad',
        score9: 'obesidad severa'
      },
      descriptions: {
        score1:
          'Las costillas, la columna y la cadera se ven de lejos. No tiene grasa y ha perdido músculo.',
        score2: 'Las costillas y la columna se ven con facilidad. No se siente grasa.',
        score3:
          'Las costillas se sienten al primer toque y pueden verse. La cintura es muy marcada.',
        score4: 'Las costillas se sienten fácil, con muy poca grasa. La cintura se nota bien.',
        score5:
          'Las costillas se sienten sin apretar y no se ven. Tiene cintura y la barriga recogida.',
        score6: 'Las costillas se sienten bajo algo de grasa. La cintura se nota poco.',
        score7: 'Hay que apretar para sentir las costillas. Casi no tiene cintura.',
        score8: 'Las costillas casi no se sienten. No tiene cintura y la barriga es redonda.',
        score9: 'Las costillas no se sienten. Tiene mucha grasa en el lomo, el cuello y la barriga.'
      }
    }
  },
  en: {
    history: 'Weigh-ins',
    count_one: '{{count}} record',
    count_other: '{{count}} records',
    changeSince: '{{change}} since {{date}}',
    unchangedSince: 'No change since {{date}}',
    firstWeight: 'First weigh-in',
    empty: {
      title: 'No weigh-ins yet',
      message: 'Here you will see how {{name}}’s weight changes over time.'
    },
    chart: {
      range: 'Chart period',
      ranges: { quarter: '3 mo', year: '1 yr', all: 'All' },
      emptyRange: 'No weigh-ins in this period. Choose a longer one.',
      summary_one: 'Weight chart with one weigh-in, on {{date}}: {{minimum}}.',
      summary_other:
        'Weight chart with {{count}} weigh-ins since {{date}}, between {{minimum}} and {{maximum}}.',
      point: '{{weight}} on {{date}}'
    },
    units: { kg: 'Kilograms', g: 'Grams' },
    fields: {
      weight: 'Weight',
      unit: 'Unit',
      date: 'Date',
      change: 'Change',
      latest: 'Latest: {{weight}}, on {{date}}'
    },
    errors: {
      required: 'Enter the weight.',
      format: 'Enter one number in kilograms or grams, such as 4.5.',
      range: 'The weight must be more than 0 and under 1,500 kg.'
    },
    warning: {
      title: '{{weight}}: is this right?',
      below_range: 'That is less than usual for the species. Check the number and the unit.',
      above_range: 'That is more than usual for the species. Check the number and the unit.',
      large_change: 'That is far from the previous weigh-in: {{weight}}, on {{date}}.',
      confirm: 'Yes, save',
      cancel: 'Correct it'
    },
    condition: {
      title: 'Body condition',
      placeholder: 'Choose from 1 to 9',
      hint: 'Optional. It tells whether a pet has too little or too much fat, whatever its size.',
      instructions: 'Run your hands over the ribs, and look at the waist from above.',
      otherSpecies:
        'The descriptions are for dogs and cats. Ask your vet how to score this species.',
      summary: '{{score}} of 9 · {{name}}',
      short: 'Body condition {{score}} of 9',
      scoredOn: 'Scored on {{date}}.',
      names: {
        score1: 'extremely thin',
        score2: 'very thin',
        score3: 'thin',
        score4: 'slightly thin',
        score5: 'ideal',
        score6: 'slightly overweight',
        score7: 'overweight',
        score8: 'obese',
        score9: 'severely obese'
      },
      descriptions: {
        score1:
          'Ribs, spine and hips show from a distance. There is no fat, and muscle has been lost.',
        score2: 'Ribs and spine are easy to see. You feel no fat.',
        score3: 'You feel the ribs at first touch, and they may show. The waist is very marked.',
        score4: 'The ribs are easy to feel, under very little fat. The waist is clear.',
        score5:
          'You feel the ribs without pressing, but do not see them. There is a waist and a tucked belly.',
        score6: 'You feel the ribs under some fat. The waist is faint.',
        score7: 'You have to press to feel the ribs. There is almost no waist.',
        score8: 'You can hardly feel the ribs. There is no waist, and the belly is round.',
        score9: 'You cannot feel the ribs. There is a lot of fat on the back, neck and belly.'
      }
    }
  }
})

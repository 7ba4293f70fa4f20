export const SYMPTOM_CODES = [
  'fatigue',
  'brain_fog',
  'cold',
  'hair_loss',
  'low_mood',
  'palpitations',
  'weight_gain',
  'constipation',
  'dry_skin',
  'anxiety',
  'insomnia',
  'joint_pain',
];

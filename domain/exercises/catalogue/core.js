export default [
  {
    id: 'pelvic-floor',
    name: 'Pelvic floor contractions',
    otherNames: 'Kegels, continence, squeeze and lift',
    position: 'standing',
    fields: ['postpartum'],
    measure: 'hold',
    instructions:
      'Stand, sit or lie comfortably. Squeeze and lift inside, as if to stop wind and urine. Keep breathing, and keep your buttocks relaxed. Hold, then let go fully.',
  },
  {
    id: 'diaphragmatic-breathing',
    name: 'Diaphragmatic breathing',
    otherNames: 'belly breathing, deep breathing, relaxation',
    position: 'lying',
    fields: ['postpartum', 'post-surgical'],
    measure: 'minutes',
    instructions:
      'Lie with your knees bent and a hand on your tummy. Breathe in through your nose so that the hand rises. Breathe out slowly and let it fall.',
  },
  {
    id: 'pelvic-tilts',
    name: 'Pelvic tilts',
    otherNames: 'posterior tilt, flatten the back',
    position: 'lying',
    fields: ['postpartum', 'other'],
    instructions:
      'Lie on your back with your knees bent. Tighten your tummy and flatten your lower back into the floor. Then let it arch gently again.',
  },
  {
    id: 'curl-up',
    name: 'Curl-up',
    otherNames: 'crunch, head and shoulder lift, abdominals',
    position: 'lying',
    fields: ['postpartum', 'sports'],
    instructions:
      'Lie on your back with your knees bent. Breathe out, and lift your head and shoulders as you reach toward your knees. Stop if your tummy bulges. Lower slowly.',
  },
  {
    id: 'toe-taps',
    name: 'Lying toe taps',
    otherNames: 'table top, transversus, diastasis',
    position: 'lying',
    fields: ['postpartum', 'sports'],
    instructions:
      'Lie on your back with both knees over your hips. Keep your back still and lower one foot to touch the floor. Lift it, and change legs.',
  },
  {
    id: 'dead-bug',
    name: 'Dead bug',
    otherNames: 'opposite arm and leg in lying, core stability',
    position: 'lying',
    fields: ['postpartum', 'sports'],
    instructions:
      'Lie on your back with your arms up and your knees over your hips. Keep your back still and lower one leg and the opposite arm. Come back, and change sides.',
  },
  {
    id: 'bird-dog',
    name: 'Bird dog',
    otherNames: 'opposite arm and leg on all fours, superman, quadruped',
    position: 'kneeling',
    fields: ['postpartum', 'sports'],
    instructions:
      'Kneel on all fours. Stretch one leg back and the opposite arm forward, keeping your back level. Come back, and change sides.',
  },
  {
    id: 'plank',
    name: 'Plank',
    otherNames: 'front plank, prone bridge',
    position: 'lying',
    fields: ['sports'],
    measure: 'hold',
    instructions:
      'Rest on your forearms and toes. Keep a straight line from head to heels, and keep breathing. Hold.',
  },
  {
    id: 'side-plank',
    name: 'Side plank',
    otherNames: 'side bridge, obliques',
    position: 'lying',
    fields: ['sports'],
    isSided: true,
    measure: 'hold',
    instructions:
      'Lie on your affected side, propped on your forearm with the elbow under your shoulder. Lift your hips until your body is straight. Hold.',
  },
];

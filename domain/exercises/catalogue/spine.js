export default [
  {
    id: 'chin-tucks',
    name: 'Chin tucks',
    otherNames: 'neck retraction, deep neck flexors, posture',
    position: 'standing',
    fields: ['other', 'sports'],
    measure: 'hold',
    instructions:
      'Sit or stand tall and look straight ahead. Glide your head straight back, making a double chin. Hold, then relax.',
  },
  {
    id: 'neck-rotation',
    name: 'Neck turns',
    otherNames: 'cervical rotation, whiplash',
    position: 'standing',
    fields: ['other'],
    isSided: true,
    instructions:
      'Sit or stand tall. Turn your head slowly to look over the shoulder on the side shown, as far as is comfortable. Come back to the middle.',
  },
  {
    id: 'neck-side-bend',
    name: 'Neck side bend',
    otherNames: 'cervical lateral flexion',
    position: 'standing',
    fields: ['other', 'postpartum'],
    isSided: true,
    measure: 'hold',
    instructions:
      'Sit or stand tall and look ahead. Tip your ear toward the shoulder on the side shown, keeping both shoulders down. Hold, then come back.',
  },
  {
    id: 'neck-flexion',
    name: 'Neck forward bend',
    otherNames: 'cervical flexion, chin to chest',
    position: 'standing',
    fields: ['other'],
    instructions:
      'Sit or stand tall. Lower your chin slowly toward your chest, as far as is comfortable. Lift your head again.',
  },
  {
    id: 'seated-trunk-rotation',
    name: 'Seated trunk rotation',
    otherNames: 'thoracic rotation, twist',
    position: 'sitting',
    equipment: ['chair'],
    fields: ['neuro', 'other'],
    instructions:
      'Sit tall with your arms crossed. Keep your hips still and turn your shoulders and head to one side. Then turn to the other.',
  },
  {
    id: 'thoracic-extension',
    name: 'Upper back bend over a chair',
    otherNames: 'thoracic extension',
    position: 'sitting',
    equipment: ['chair'],
    fields: ['other', 'postpartum'],
    instructions:
      'Sit well back on a firm chair, with your hands behind your head. Lift your chest and lean your upper back over the chair. Come up slowly.',
  },
  {
    id: 'standing-side-bend',
    name: 'Standing side bend',
    otherNames: 'lumbar lateral flexion',
    position: 'standing',
    fields: ['other'],
    isSided: true,
    instructions:
      'Stand tall with your arms at your sides. On the side shown, slide your hand down the outside of your leg, without leaning forward. Come up slowly.',
  },
  {
    id: 'standing-back-bend',
    name: 'Standing back bend',
    otherNames: 'lumbar extension in standing',
    position: 'standing',
    fields: ['other'],
    instructions:
      'Stand with your hands in the small of your back. Keep your knees straight and lean back as far as is comfortable. Come up slowly.',
  },
  {
    id: 'knee-rolls',
    name: 'Knee rolls',
    otherNames: 'lower trunk rotation, lumbar rotation',
    position: 'lying',
    fields: ['neuro', 'other', 'postpartum'],
    instructions:
      'Lie on your back with your knees bent and together. Keep your shoulders down and let both knees roll to one side. Then roll them to the other.',
  },
  {
    id: 'knee-to-chest',
    name: 'Knee to chest',
    otherNames: 'lumbar flexion, knee hug',
    position: 'lying',
    fields: ['other'],
    isSided: true,
    measure: 'hold',
    instructions:
      'Lie on your back. Hold one knee in both hands and draw it gently toward your chest. Hold, then lower it.',
  },
  {
    id: 'cat-cow',
    name: 'Cat and cow',
    otherNames: 'cat camel, spinal mobility',
    position: 'kneeling',
    fields: ['postpartum', 'other'],
    instructions:
      'Kneel on all fours. Let your back sink and look a little ahead. Then round your back up and let your head drop.',
  },
  {
    id: 'childs-pose',
    name: 'Kneeling back stretch',
    otherNames: "child's pose, rock back, prayer stretch",
    position: 'kneeling',
    fields: ['postpartum', 'other'],
    measure: 'hold',
    instructions:
      'Kneel on all fours. Keep your hands where they are and sit back toward your heels, lowering your chest. Hold.',
  },
  {
    id: 'prone-on-elbows',
    name: 'Lying propped on elbows',
    otherNames: 'sphinx, prone extension',
    position: 'lying',
    fields: ['other'],
    measure: 'hold',
    instructions:
      'Lie on your front and prop yourself on your forearms. Keep your hips down and let your lower back relax. Hold.',
  },
  {
    id: 'prone-press-up',
    name: 'Back extension press-up',
    otherNames: 'cobra, lumbar extension in lying',
    position: 'lying',
    fields: ['other'],
    instructions:
      'Lie on your front with your hands beside your shoulders. Push your chest up, keeping your hips down and your back relaxed. Lower slowly.',
  },
];

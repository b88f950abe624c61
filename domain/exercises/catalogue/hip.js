export default [
  {
    id: 'bridge',
    name: 'Bridge',
    otherNames: 'bridging, glute bridge, hip lift',
    position: 'lying',
    fields: ['postpartum', 'post-surgical', 'neuro', 'sports'],
    instructions:
      'Lie on your back with your knees bent and feet flat. Squeeze your buttocks and lift your hips until they are in line with your knees and shoulders. Lower slowly.',
  },
  {
    id: 'single-leg-bridge',
    name: 'Single-leg bridge',
    otherNames: 'one leg bridge',
    position: 'lying',
    fields: ['sports'],
    isSided: true,
    instructions:
      'Lie on your back with your affected knee bent and the other leg held straight. Push through the foot and lift your hips, keeping them level. Lower slowly.',
  },
  {
    id: 'clamshell',
    name: 'Clamshell',
    otherNames: 'clam, gluteus medius, hip external rotation',
    position: 'lying',
    fields: ['postpartum', 'sports'],
    isSided: true,
    instructions:
      'Lie on your side with your knees bent and your affected leg on top. Keep your feet together and lift the top knee. Do not let your hips roll back.',
  },
  {
    id: 'side-leg-raise',
    name: 'Side-lying leg raise',
    otherNames: 'hip abduction in side lying',
    position: 'lying',
    fields: ['sports', 'post-surgical'],
    isSided: true,
    instructions:
      'Lie on your side with the lower knee bent and your affected leg straight on top. Lift it, with the toes pointing forward. Lower it slowly.',
  },
  {
    id: 'hip-slide-out',
    name: 'Leg slides to the side',
    otherNames: 'hip abduction in lying, THR, hip replacement',
    position: 'lying',
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    instructions:
      'Lie on your back with your legs straight. Slide your leg out to the side, with the toes pointing up. Slide it back, without crossing the middle.',
  },
  {
    id: 'bent-knee-fall-out',
    name: 'Bent knee fall-out',
    otherNames: 'knee drop out, BKFO',
    position: 'lying',
    fields: ['postpartum', 'neuro'],
    isSided: true,
    instructions:
      'Lie on your back with your knees bent. Let one knee lower slowly out to the side, keeping your pelvis and the other knee still. Bring it back.',
  },
  {
    id: 'ball-squeeze',
    name: 'Ball squeeze between the knees',
    otherNames: 'adductor squeeze, groin, hip adduction',
    position: 'sitting',
    equipment: ['ball', 'chair'],
    fields: ['sports', 'postpartum'],
    measure: 'hold',
    instructions:
      'Sit with a soft ball between your knees. Squeeze it with both knees and keep breathing. Hold, then relax.',
  },
  {
    id: 'prone-hip-extension',
    name: 'Leg lift on your front',
    otherNames: 'prone hip extension',
    position: 'lying',
    fields: ['post-surgical', 'sports'],
    isSided: true,
    instructions:
      'Lie on your front. Squeeze your buttock and lift the straight leg a little. Keep your hips down and do not arch your back.',
  },
  {
    id: 'donkey-kick',
    name: 'Donkey kick',
    otherNames: 'hip extension on all fours, quadruped',
    position: 'kneeling',
    fields: ['sports', 'postpartum'],
    isSided: true,
    instructions:
      'Kneel on all fours. Keep your knee bent and lift the foot toward the ceiling, until the thigh is level with your body. Do not arch your back.',
  },
  {
    id: 'standing-hip-abduction',
    name: 'Standing hip abduction',
    otherNames: 'leg out to the side, THR, hip replacement',
    position: 'standing',
    equipment: ['firm support'],
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    instructions:
      'Stand tall and hold a firm support. Lift your straight leg out to the side, with the toes pointing forward. Do not lean. Lower it slowly.',
  },
  {
    id: 'standing-hip-extension',
    name: 'Standing hip extension',
    otherNames: 'leg back, THR, hip replacement',
    position: 'standing',
    equipment: ['firm support'],
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    instructions:
      'Stand tall and hold a firm support. Take your straight leg backward without leaning forward. Bring it back slowly.',
  },
  {
    id: 'standing-hip-flexion',
    name: 'Standing knee lift',
    otherNames: 'hip flexion, THR, hip replacement',
    position: 'standing',
    equipment: ['firm support'],
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    instructions:
      'Stand tall with a firm support beside you. Lift your knee in front of you, no higher than your hip. Lower it slowly.',
  },
  {
    id: 'hip-flexor-stretch',
    name: 'Hip flexor stretch',
    otherNames: 'kneeling lunge stretch, psoas',
    position: 'kneeling',
    fields: ['sports'],
    isSided: true,
    measure: 'hold',
    instructions:
      'Kneel on your affected knee with the other foot in front. Tuck your bottom under and ease your hips forward until you feel a stretch at the front of the hip. Hold.',
  },
  {
    id: 'figure-four-stretch',
    name: 'Figure-four stretch',
    otherNames: 'piriformis stretch, buttock stretch',
    position: 'sitting',
    equipment: ['chair'],
    fields: ['sports', 'postpartum'],
    isSided: true,
    measure: 'hold',
    instructions:
      'Sit and rest your ankle on the other knee. Keep your back straight and lean forward until you feel a stretch in the buttock. Hold.',
  },
  {
    id: 'lateral-band-walk',
    name: 'Lateral band walk',
    otherNames: 'side steps with band, monster walk',
    position: 'standing',
    equipment: ['resistance band'],
    fields: ['sports'],
    instructions:
      'Put a band around your lower legs and bend your knees a little. Step sideways against the band, then follow with the other foot. Go back the other way.',
  },
  {
    id: 'single-leg-deadlift',
    name: 'Single-leg hip hinge',
    otherNames: 'Romanian deadlift, RDL, arabesque',
    position: 'standing',
    fields: ['sports'],
    isSided: true,
    instructions:
      'Stand on your affected leg with the knee soft. Tip forward from the hip as the other leg rises behind you. Keep your back straight, and come up slowly.',
  },
];

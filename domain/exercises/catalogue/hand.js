export default [
  {
    id: 'elbow-bends',
    name: 'Elbow bends',
    otherNames: 'elbow flexion and extension',
    position: 'standing',
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    instructions:
      'Keep your upper arm at your side. Bend your elbow and bring your hand toward your shoulder. Then straighten it as far as it goes.',
  },
  {
    id: 'biceps-curl',
    name: 'Biceps curl',
    otherNames: 'resisted elbow flexion',
    position: 'standing',
    equipment: ['weight'],
    fields: ['sports', 'post-surgical'],
    isSided: true,
    instructions:
      'Hold a weight with your palm facing forward. Keep your elbow at your side and lift the weight toward your shoulder. Lower it slowly.',
  },
  {
    id: 'triceps-press',
    name: 'Triceps press with band',
    otherNames: 'resisted elbow extension, push-down',
    position: 'standing',
    equipment: ['resistance band'],
    fields: ['sports'],
    isSided: true,
    instructions:
      'Fix a band above you and hold it with your elbow bent. Keep the elbow at your side and push down until the arm is straight. Come up slowly.',
  },
  {
    id: 'forearm-turns',
    name: 'Forearm turns',
    otherNames: 'pronation, supination, wrist fracture',
    position: 'sitting',
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    instructions:
      'Keep your elbow bent and at your side. Turn your palm up as far as it goes, then turn it down.',
  },
  {
    id: 'wrist-bends',
    name: 'Wrist bends',
    otherNames: 'wrist flexion and extension, wrist fracture',
    position: 'sitting',
    equipment: ['table'],
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    instructions:
      'Rest your forearm on a table with the hand over the edge, palm down. Bend the wrist down, then lift it up, as far as is comfortable.',
  },
  {
    id: 'wrist-side-bends',
    name: 'Wrist side bends',
    otherNames: 'radial and ulnar deviation',
    position: 'sitting',
    equipment: ['table'],
    fields: ['post-surgical'],
    isSided: true,
    instructions:
      'Rest your forearm and hand flat on a table. Keep the forearm still, and move the hand toward the little finger, then toward the thumb.',
  },
  {
    id: 'wrist-extension-weight',
    name: 'Wrist lift with weight, palm down',
    otherNames: 'wrist extensors, tennis elbow',
    position: 'sitting',
    equipment: ['weight', 'table'],
    fields: ['sports'],
    isSided: true,
    instructions:
      'Rest your forearm on a table, palm down, and hold a light weight over the edge. Lift the back of your hand. Lower it slowly.',
  },
  {
    id: 'wrist-flexion-weight',
    name: 'Wrist curl with weight, palm up',
    otherNames: "wrist flexors, golfer's elbow",
    position: 'sitting',
    equipment: ['weight', 'table'],
    fields: ['sports'],
    isSided: true,
    instructions:
      'Rest your forearm on a table, palm up, and hold a light weight over the edge. Curl your hand up. Lower it slowly.',
  },
  {
    id: 'wrist-extension-stretch',
    name: 'Wrist extension stretch',
    otherNames: 'forearm flexor stretch, spasticity',
    position: 'standing',
    fields: ['neuro', 'sports'],
    isSided: true,
    measure: 'hold',
    instructions:
      'Hold your arm out straight with the fingers pointing up. With the other hand, ease the hand back until you feel a stretch along the forearm. Hold.',
  },
  {
    id: 'wrist-flexion-stretch',
    name: 'Wrist flexion stretch',
    otherNames: 'forearm extensor stretch, tennis elbow',
    position: 'standing',
    fields: ['sports'],
    isSided: true,
    measure: 'hold',
    instructions:
      'Hold your arm out straight with the fingers pointing down. With the other hand, ease the hand toward you until you feel a stretch along the forearm. Hold.',
  },
  {
    id: 'hand-squeeze',
    name: 'Ball squeeze in the hand',
    otherNames: 'grip strength, putty',
    position: 'sitting',
    equipment: ['ball'],
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    instructions:
      'Hold a soft ball in your palm. Squeeze it with your fingers and thumb, then let go fully.',
  },
  {
    id: 'fist-and-open',
    name: 'Fist and open',
    otherNames: 'finger flexion and extension, tendon glide, hand pumps',
    position: 'sitting',
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    instructions:
      'Hold your hand up with the fingers straight. Curl them into a full fist, with the thumb outside. Open the hand wide again.',
  },
  {
    id: 'hook-fist',
    name: 'Hook fist',
    otherNames: 'tendon glide, claw, carpal tunnel',
    position: 'sitting',
    fields: ['post-surgical'],
    isSided: true,
    instructions:
      'Hold your hand up with the fingers straight. Keep the big knuckles straight and curl your fingertips down into a hook. Straighten them again.',
  },
  {
    id: 'knuckle-bends',
    name: 'Knuckle bends',
    otherNames: 'table top, tendon glide, lumbricals',
    position: 'sitting',
    fields: ['post-surgical'],
    isSided: true,
    instructions:
      'Hold your hand up with the fingers straight. Bend only at the big knuckles, so that the fingers make a flat roof. Straighten them again.',
  },
  {
    id: 'finger-spread',
    name: 'Finger spread',
    otherNames: 'finger abduction, interossei',
    position: 'sitting',
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    instructions:
      'Hold your fingers straight and together. Spread them and your thumb as wide as you can, then close them.',
  },
  {
    id: 'thumb-opposition',
    name: 'Thumb to fingertips',
    otherNames: 'opposition, pinch, fine motor',
    position: 'sitting',
    fields: ['neuro', 'post-surgical', 'paediatric'],
    isSided: true,
    instructions:
      'Touch the tip of your thumb to the tip of your first finger, making an O. Open the hand, and do the same with each finger in turn.',
  },
  {
    id: 'reach-and-grasp',
    name: 'Reach and grasp',
    otherNames: 'task practice, cup, stroke, upper limb',
    position: 'sitting',
    equipment: ['table', 'chair'],
    fields: ['neuro'],
    isSided: true,
    instructions:
      'Sit at a table with an empty cup in front of you. Reach out, open your hand and take hold of the cup. Let go, and bring the hand back.',
  },
];

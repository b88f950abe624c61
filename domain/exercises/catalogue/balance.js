export default [
  {
    id: 'weight-shift',
    name: 'Standing weight shift',
    otherNames: 'weight transfer, side to side, stroke',
    position: 'standing',
    fields: ['neuro', 'post-surgical'],
    instructions:
      'Stand with your feet apart, near a firm support. Move your weight slowly onto one leg, then onto the other. Keep both feet down and your body upright.',
  },
  {
    id: 'tandem-stance',
    name: 'Tandem stance',
    otherNames: 'heel to toe stand, falls',
    position: 'standing',
    equipment: ['firm support'],
    fields: ['neuro', 'other'],
    measure: 'hold',
    instructions:
      'Stand beside a firm support. Put one foot straight in front of the other, heel to toe. Look ahead and balance, holding on as little as you safely can.',
  },
  {
    id: 'single-leg-balance',
    name: 'Single-leg balance',
    otherNames: 'one leg stand, proprioception, falls',
    position: 'standing',
    equipment: ['firm support'],
    fields: ['sports', 'neuro', 'post-surgical'],
    isSided: true,
    measure: 'hold',
    instructions:
      'Stand beside a firm support. Stand on your affected leg and lift the other foot. Keep your hips level, and hold on as little as you safely can.',
  },
  {
    id: 'cushion-balance',
    name: 'Standing on a cushion',
    otherNames: 'foam balance, unstable surface, proprioception',
    position: 'standing',
    equipment: ['cushion'],
    fields: ['neuro', 'sports'],
    measure: 'hold',
    instructions:
      'Put a firm cushion near a support. Stand on it with both feet, look ahead and keep your balance.',
  },
  {
    id: 'star-reach',
    name: 'Foot reach on one leg',
    otherNames: 'star excursion, clock reach, dynamic balance',
    position: 'standing',
    fields: ['sports'],
    isSided: true,
    instructions:
      'Stand on your affected leg and bend the knee a little. Reach the other foot forward and tap the floor lightly. Come back, then reach to the side and behind.',
  },
  {
    id: 'marching',
    name: 'Marching on the spot',
    otherNames: 'high knees, stepping',
    position: 'standing',
    fields: ['neuro', 'other'],
    instructions:
      'Stand near a firm support. Lift one knee, then the other, and swing the opposite arm. Stay tall.',
  },
  {
    id: 'seated-marching',
    name: 'Seated marching',
    otherNames: 'hip flexion in sitting',
    position: 'sitting',
    equipment: ['chair'],
    fields: ['neuro', 'post-surgical'],
    instructions:
      'Sit tall on a chair. Lift one knee without leaning back. Lower it, and lift the other.',
  },
  {
    id: 'seated-side-reach',
    name: 'Seated side reach',
    otherNames: 'sitting balance, trunk control, stroke',
    position: 'sitting',
    equipment: ['chair'],
    fields: ['neuro'],
    isSided: true,
    instructions:
      'Sit with your feet flat. Reach out to the side as far as you safely can, letting your weight move onto that hip. Come back to the middle.',
  },
  {
    id: 'step-taps',
    name: 'Step taps',
    otherNames: 'toe taps on a step, foot placement',
    position: 'standing',
    equipment: ['step'],
    fields: ['neuro'],
    isSided: true,
    instructions:
      'Stand facing a low step, near a firm support. Lift your foot and tap the step lightly. Put the foot back on the floor.',
  },
  {
    id: 'side-stepping',
    name: 'Side stepping',
    otherNames: 'sideways walking, falls',
    position: 'walking',
    fields: ['neuro', 'post-surgical'],
    instructions:
      'Stand along a worktop that you can hold. Step to the side, then bring the other foot to join it. Keep your toes pointing forward. Go back the other way.',
  },
  {
    id: 'heel-to-toe-walk',
    name: 'Heel-to-toe walk',
    otherNames: 'tandem walk, line walking, falls',
    position: 'walking',
    fields: ['neuro', 'paediatric'],
    instructions:
      "Walk along a line, near a firm support. Put each heel just in front of the other foot's toes, and look ahead.",
  },
  {
    id: 'backward-walking',
    name: 'Backward walking',
    otherNames: 'retro walking, falls',
    position: 'walking',
    equipment: ['firm support'],
    fields: ['neuro'],
    instructions:
      'Check that the way is clear, and keep a hand on a worktop. Walk slowly backward, putting your toes down first.',
  },
  {
    id: 'toe-walking',
    name: 'Walking on tiptoe',
    otherNames: 'toe walking',
    position: 'walking',
    fields: ['paediatric', 'sports'],
    instructions:
      'Rise onto the balls of your feet, near a firm support. Walk forward in small steps without letting your heels touch.',
  },
  {
    id: 'step-over',
    name: 'Stepping over obstacles',
    otherNames: 'hurdles, foot clearance',
    position: 'walking',
    fields: ['paediatric', 'neuro'],
    instructions:
      'Put a low, light object on the floor, near a firm support. Lift your knee high and step over it, then follow with the other foot.',
  },
  {
    id: 'walking',
    name: 'Walking',
    otherNames: 'walk, gait, aerobic',
    position: 'walking',
    fields: ['post-surgical', 'sports', 'neuro', 'postpartum'],
    measure: 'minutes',
    instructions:
      'Walk on level ground at a comfortable pace. Put your heel down first, take even steps and let your arms swing.',
  },
  {
    id: 'walking-with-frame',
    name: 'Walking with a frame',
    otherNames: 'walker, Zimmer, gait',
    position: 'walking',
    equipment: ['walking frame'],
    fields: ['post-surgical', 'neuro'],
    measure: 'minutes',
    instructions:
      'Move the frame a short way ahead. Step toward it with your weaker leg, then with the stronger one. Stand tall and look ahead.',
  },
  {
    id: 'walking-with-stick',
    name: 'Walking with a stick',
    otherNames: 'cane, gait',
    position: 'walking',
    equipment: ['walking stick'],
    fields: ['post-surgical', 'neuro'],
    isSided: true,
    measure: 'minutes',
    instructions:
      'Hold the stick in the hand opposite your affected leg. Move the stick and that leg forward together, then step through with the other leg.',
  },
  {
    id: 'single-leg-hop',
    name: 'Single-leg hop',
    otherNames: 'hop and stick, landing, plyometric, ACL',
    position: 'standing',
    fields: ['sports'],
    isSided: true,
    instructions:
      'Stand on your affected leg and hop forward. Land softly on the same leg, with the knee bent and over your toes. Hold your balance before the next hop.',
  },
];

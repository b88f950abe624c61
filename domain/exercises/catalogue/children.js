export default [
  {
    id: 'tummy-time',
    name: 'Tummy time',
    otherNames: 'prone play, baby, infant, head control',
    position: 'lying',
    equipment: ['toy'],
    fields: ['paediatric'],
    measure: 'minutes',
    instructions:
      'Lay your baby on their tummy while they are awake. Put a toy in front, so that they lift their head and lean on their arms. Stay with them all the time.',
  },
  {
    id: 'crawling',
    name: 'Crawling',
    otherNames: 'four-point, hands and knees',
    position: 'kneeling',
    fields: ['paediatric'],
    measure: 'minutes',
    instructions:
      'Have your child crawl on hands and knees toward a toy or through a tunnel. One hand and the opposite knee move together.',
  },
  {
    id: 'bear-walk',
    name: 'Bear walk',
    otherNames: 'animal walks, bear crawl',
    position: 'walking',
    fields: ['paediatric'],
    instructions:
      'Have your child put hands and feet on the floor, with their bottom high. They walk forward like a bear, without their knees touching.',
  },
  {
    id: 'crab-walk',
    name: 'Crab walk',
    otherNames: 'animal walks',
    position: 'walking',
    fields: ['paediatric'],
    instructions:
      'Have your child sit with hands behind and feet flat. They lift their bottom and walk on hands and feet, tummy up.',
  },
  {
    id: 'superman-lift',
    name: 'Flying on the tummy',
    otherNames: 'superman, aeroplane, prone extension',
    position: 'lying',
    fields: ['paediatric'],
    measure: 'hold',
    instructions:
      'Have your child lie on their tummy with arms stretched ahead. They lift arms, head and legs as if flying, and keep breathing. Hold.',
  },
  {
    id: 'half-kneel-to-stand',
    name: 'Half-kneel to stand',
    otherNames: 'getting up from the floor',
    position: 'kneeling',
    fields: ['paediatric', 'neuro'],
    isSided: true,
    instructions:
      'Kneel, and put the affected foot flat in front. Lean forward and push through that foot to stand up. Hold a support if needed.',
  },
  {
    id: 'squat-to-play',
    name: 'Squat to pick up a toy',
    otherNames: 'squat and stand',
    position: 'standing',
    equipment: ['toy'],
    fields: ['paediatric'],
    instructions:
      'Put a toy on the floor. Have your child squat with their heels down to pick it up, then stand up again.',
  },
  {
    id: 'heel-walking',
    name: 'Heel walking',
    otherNames: 'penguin walk, toe walker',
    position: 'walking',
    fields: ['paediatric'],
    instructions:
      'Have your child lift the front of both feet and walk on their heels. They stay tall, without sticking their bottom out.',
  },
  {
    id: 'throw-and-catch',
    name: 'Throw and catch',
    otherNames: 'ball skills, coordination',
    position: 'standing',
    equipment: ['ball'],
    fields: ['paediatric', 'neuro'],
    instructions:
      'Have your child hold a large, light ball at their chest and throw it to you with both hands. Throw it back gently for them to catch.',
  },
  {
    id: 'kick-a-ball',
    name: 'Kick a ball',
    otherNames: 'ball skills, football, coordination',
    position: 'standing',
    equipment: ['ball'],
    fields: ['paediatric'],
    isSided: true,
    instructions:
      'Put a ball in front of your child. They balance on one leg, swing the other back and kick the ball to you.',
  },
  {
    id: 'two-foot-jump',
    name: 'Jump over a line',
    otherNames: 'two-foot jump, bunny hop',
    position: 'standing',
    fields: ['paediatric'],
    instructions:
      'Have your child bend their knees and swing their arms back. They jump over a line with both feet together, and land softly.',
  },
  {
    id: 'star-jumps',
    name: 'Star jumps',
    otherNames: 'jumping jacks, coordination',
    position: 'standing',
    fields: ['paediatric'],
    instructions:
      'Have your child start with feet together and arms down. They jump their feet apart as their arms go up, then jump back in.',
  },
];

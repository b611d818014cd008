import { type Exercise, MET } from '@/lib/program/exercise';

export const KNEELING_POSES: Exercise[] = [
  {
    id: 'downward_dog',
    kind: 'pose',
    name: 'Downward Dog',
    sanskritName: 'Adho Mukha Svanasana',
    bodyAreas: ['Hamstrings', 'Shoulders', 'Back'],
    position: 'kneeling',
    exitCue: 'Knees down.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Plant both hands, tuck your toes and lift your hips up and back, into an upside-down V. Let your heels sink.',
    gentleInstruction:
      'Plant both hands, tuck your toes and lift your hips high, knees deeply bent. Come down whenever you need to.',
    howTo: [
      'Start on hands and knees, fingers spread wide.',
      'Tuck your toes and lift your hips up and back.',
      'Lengthen your spine and let your heels sink.',
    ],
    easierOption: 'Bend your knees deeply, or rest your hands on the seat of a sturdy chair.',
    caution: 'Skip this pose if you have glaucoma, high blood pressure or sore wrists.',
  },
  {
    id: 'plank',
    kind: 'pose',
    name: 'Plank',
    sanskritName: 'Phalakasana',
    bodyAreas: ['Core', 'Arms', 'Shoulders'],
    position: 'kneeling',
    exitCue: 'Knees down.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Plant your hands under your shoulders. Step back on to your toes, body in one long line. Keep breathing.',
    gentleInstruction:
      'Hands under shoulders. Walk your knees back and keep them down, in one line from head to knees. Breathe.',
    howTo: [
      'Start on hands and knees, with your wrists under your shoulders.',
      'Step both feet back until your body is one line from head to heels.',
      'Press the floor away, firm your belly and keep breathing.',
    ],
    easierOption: 'Keep your knees on the mat, or stand and lean your hands on a kitchen worktop.',
    caution: 'Lower your knees if your back sags. Skip this pose if your wrists or shoulders hurt.',
  },
  {
    id: 'kneeling_side_plank',
    kind: 'pose',
    name: 'Kneeling Side Plank',
    sanskritName: 'Ardha Vasisthasana',
    bodyAreas: ['Core', 'Arms', 'Shoulders'],
    position: 'kneeling',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Lean on your left hand and knee. Stretch your right leg back, foot down. Turn sideways, right arm up.',
    gentleInstruction:
      'Lean on your left hand and knee. Stretch your right leg back, foot down. Turn sideways, right hand on hip.',
    howTo: [
      'From hands and knees, shift your weight to the hand and knee of one side.',
      'Stretch the other leg long and plant that foot on the mat.',
      'Turn your chest to the side and reach your top arm up.',
    ],
    easierOption: 'Keep your top hand on your hip, and pad your knee with a folded towel.',
    caution: 'If your wrist hurts, lean on your forearm. Skip this pose after a shoulder injury.',
  },
  {
    id: 'bird_dog',
    kind: 'pose',
    name: 'Bird Dog',
    sanskritName: 'Dandayamana Bharmanasana',
    bodyAreas: ['Core', 'Back'],
    position: 'kneeling',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'On hands and knees, lift your left leg back and your right arm forward. Keep your hips level and breathe.',
    gentleInstruction:
      'On hands and knees, slide your left leg back, toes on the mat. Keep both hands down and your belly firm.',
    howTo: [
      'Start on hands and knees with a flat back.',
      'Reach one leg back and the opposite arm forward, level with your body.',
      'Look down and keep both hips facing the mat.',
    ],
    easierOption:
      'Keep both hands and your back toes on the floor. A folded towel can pad your knees.',
    caution: 'Lift the leg no higher than your hip, and lower it if your back arches or aches.',
  },
  {
    id: 'low_lunge',
    kind: 'pose',
    name: 'Low Lunge',
    sanskritName: 'Anjaneyasana',
    bodyAreas: ['Hips', 'Legs'],
    position: 'kneeling',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Kneel up and step your left foot forward, knee over ankle. Keep your right knee down and reach both arms up.',
    gentleInstruction:
      'Kneel on a cushion. Step your left foot forward, knee over ankle, and rest both hands on that thigh.',
    howTo: [
      'Kneel upright and step one foot forward until the knee is over the ankle.',
      'Keep your back knee down and lift your chest.',
      'Reach your arms overhead and let your hips ease forward.',
    ],
    easierOption: 'Put a cushion under your back knee and rest your hands on your front thigh.',
    caution:
      'Skip this pose if kneeling hurts even with padding. Ease back if your lower back pinches.',
  },
  {
    id: 'half_split',
    kind: 'pose',
    name: 'Half Split',
    sanskritName: 'Ardha Hanumanasana',
    bodyAreas: ['Hamstrings', 'Legs'],
    position: 'kneeling',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Kneel on your right knee, left leg straight in front on its heel. Tip forward, back long, fingertips down.',
    gentleInstruction:
      'Right knee on a cushion, left heel in front, that knee bent. Hands on your left thigh, tip forward a little.',
    howTo: [
      'Kneel on one knee and straighten the other leg in front, resting on its heel.',
      'Keep your hips over the back knee and your front toes pointing up.',
      'Tip forward with a long back, fingertips on the floor or hands on the leg.',
    ],
    easierOption:
      'Kneel on a cushion, bend your front knee and rest your hands on your thigh or on stacks of books.',
    caution:
      'The stretch belongs in the middle of the thigh. Ease off if it pulls behind the knee or at the hip.',
  },
  {
    id: 'gate',
    kind: 'pose',
    name: 'Gate',
    sanskritName: 'Parighasana',
    bodyAreas: ['Back', 'Hips', 'Shoulders'],
    position: 'kneeling',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Kneel tall, left leg out to the side, left hand resting on it. Reach your right arm overhead and lean left.',
    gentleInstruction:
      'Kneel tall on a cushion and stretch your left leg out to the side. Hands on hips, lean a little to the left.',
    howTo: [
      'Kneel upright and stretch one leg out to the side.',
      'Rest the hand of that side on the long leg.',
      'Reach the other arm overhead and lean towards the long leg.',
    ],
    easierOption: 'Kneel on a cushion, keep your hands on your hips and lean only a little.',
    caution: 'Do not press on the straight knee. If kneeling hurts, do this sitting on a chair.',
  },
];

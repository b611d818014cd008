import { type Exercise, MET } from '@/lib/program/exercise';

export const COOL_DOWNS: Exercise[] = [
  {
    id: 'childs_pose',
    kind: 'cooldown',
    name: "Child's Pose",
    sanskritName: 'Balasana',
    bodyAreas: ['Back', 'Hips', 'Shoulders'],
    position: 'kneeling',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Kneel and sink your hips back to your heels. Reach your arms forward and rest your forehead on the mat.',
    gentleInstruction:
      'Kneel with your knees wide and ease your hips back. Rest your arms and forehead on a cushion.',
    howTo: [
      'From hands and knees, walk your hands a little way forward.',
      'Sink your hips back to your heels and rest your forehead on the mat.',
      'Breathe into your back and let your shoulders soften.',
    ],
    easierOption: 'Widen your knees and rest your arms and forehead on a cushion.',
    caution:
      'With glaucoma or high blood pressure, raise your head on cushions. If your knees hurt, lie on your back.',
  },
  {
    id: 'puppy',
    kind: 'cooldown',
    name: 'Puppy',
    sanskritName: 'Uttana Shishosana',
    bodyAreas: ['Shoulders', 'Chest', 'Back'],
    position: 'kneeling',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'From hands and knees, walk your hands forward and lower your forehead. Keep your hips high, over your knees.',
    gentleInstruction:
      'From hands and knees, come down to your forearms. Rest your forehead on a cushion, hips over your knees.',
    howTo: [
      'Start on hands and knees, and keep your hips over your knees.',
      'Walk your hands forward until your arms are long.',
      'Rest your forehead on the mat and let your chest soften down.',
    ],
    easierOption: 'Stay on your forearms and rest your forehead on a cushion.',
    caution: 'Skip this pose if you have glaucoma, high blood pressure or a shoulder injury.',
  },
  {
    id: 'butterfly',
    kind: 'cooldown',
    name: 'Butterfly',
    sanskritName: 'Baddha Konasana',
    bodyAreas: ['Hips'],
    position: 'seated',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Bring the soles of your feet together and let your knees fall open. Hold your ankles and sit tall.',
    gentleInstruction:
      'Bring the soles of your feet together, well away from you. Let your knees fall open, hands on your shins.',
    howTo: [
      'Sit with the soles of your feet together.',
      'Hold your ankles and lengthen your spine.',
      'Let your knees sink under their own weight.',
    ],
    easierOption:
      'Sit on a cushion and move your feet further away. Rolled towels can support your thighs.',
    caution: 'Never push or bounce your knees. Go gently after a groin or knee injury.',
  },
  {
    id: 'seated_forward_fold',
    kind: 'cooldown',
    name: 'Seated Forward Fold',
    sanskritName: 'Paschimottanasana',
    bodyAreas: ['Hamstrings', 'Back'],
    position: 'seated',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Stretch both legs out in front. Sit tall, then tip forward from your hips and rest your hands on your shins.',
    gentleInstruction:
      'Take both legs in front, knees well bent. Hands on your thighs, tip forward a little and breathe.',
    howTo: [
      'Sit with both legs long and your toes pointing up.',
      'Lengthen your spine, then tip forward from your hips.',
      'Rest your hands on your shins. Reaching your toes is not the aim.',
    ],
    easierOption: 'Sit on a cushion and bend your knees, or hold a belt looped round your feet.',
    caution:
      'Do not pull yourself deeper. Stay upright if you have a disc injury, sciatica or osteoporosis.',
  },
  {
    id: 'head_to_knee',
    kind: 'cooldown',
    name: 'Head-to-Knee',
    sanskritName: 'Janu Sirsasana',
    bodyAreas: ['Hamstrings', 'Hips', 'Back'],
    position: 'seated',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Stretch your left leg out, right sole against your left thigh. Tip forward, hands on your left shin.',
    gentleInstruction:
      'Left leg out with the knee bent, right sole against it. Hands on your left thigh, tip forward a little.',
    howTo: [
      'Sit with one leg straight and the other sole against its inner thigh.',
      'Turn your chest to face the straight leg.',
      'Tip forward and rest your hands on the shin. Your head need not reach your knee.',
    ],
    easierOption: 'Bend the long leg over a rolled towel and keep your hands on your thigh.',
    caution:
      'Support the bent knee if it aches. Stay upright if you have a disc injury or osteoporosis.',
  },
];

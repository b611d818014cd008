import { type Exercise, MET } from '@/lib/program/exercise';

export const SUPINE_COOL_DOWNS: Exercise[] = [
  {
    id: 'figure_four',
    kind: 'cooldown',
    name: 'Figure Four',
    sanskritName: 'Supta Kapotasana',
    bodyAreas: ['Hips'],
    position: 'supine',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Knees bent, cross your left ankle over your right thigh. Hold behind that thigh and draw it towards you.',
    gentleInstruction:
      'Knees bent, cross your left ankle over your right thigh. Leave your right foot on the mat and relax your arms.',
    howTo: [
      'Lie on your back with bent knees and cross one ankle over the other thigh.',
      'Hold behind the lower thigh and draw it towards you.',
      'Flex the top foot and keep your head on the mat.',
    ],
    easierOption: 'Leave your lower foot on the mat, or rest it against a wall.',
    caution:
      'Ease off if you feel this in your knee. After a hip replacement, ask your doctor first.',
  },
  {
    id: 'knees_to_chest',
    kind: 'cooldown',
    name: 'Knees to Chest',
    sanskritName: 'Apanasana',
    bodyAreas: ['Back', 'Hips'],
    position: 'supine',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Draw both knees towards your chest, hands on your shins. Keep your head down and let your back soften.',
    gentleInstruction:
      'Draw your knees in loosely and hold behind your thighs. Keep your head down and let your back soften.',
    howTo: [
      'Lie on your back and draw both knees towards your chest.',
      'Rest your hands on your shins.',
      'Keep your head and shoulders down, and breathe into your lower back.',
    ],
    easierOption: 'Hold loosely behind your thighs, with your hands or a towel.',
    caution:
      'Hold behind your thighs if your knees hurt. Skip this pose in pregnancy or after abdominal surgery.',
  },
  {
    id: 'supine_twist',
    kind: 'cooldown',
    name: 'Supine Twist',
    sanskritName: 'Supta Matsyendrasana',
    bodyAreas: ['Back', 'Chest', 'Hips'],
    position: 'supine',
    exitCue: 'Unwind slowly.',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Spread your arms wide and bend your knees. Lower both knees to the left, and keep your shoulders heavy.',
    gentleInstruction:
      'Arms wide, knees bent, feet on the mat. Let both knees sink part of the way to the left, and breathe.',
    howTo: [
      'Lie on your back with your knees bent and your arms spread wide.',
      'Lower both knees to one side.',
      'Keep both shoulders on the mat and breathe into your ribs.',
    ],
    easierOption:
      'Keep your feet on the mat and lower your knees part of the way, or rest them on a cushion.',
    caution: 'Keep the twist small if you are pregnant or have a disc injury or a hip replacement.',
  },
  {
    id: 'happy_baby',
    kind: 'cooldown',
    name: 'Happy Baby',
    sanskritName: 'Ananda Balasana',
    bodyAreas: ['Hips', 'Back', 'Hamstrings'],
    position: 'supine',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Draw your knees in wide and turn your soles to the ceiling. Hold your ankles or shins and keep your head down.',
    gentleInstruction:
      'Draw your knees in wide and hold behind your thighs. Let your feet hang and your back rest on the mat.',
    howTo: [
      'Lie on your back and draw your knees in, wider than your ribs.',
      'Turn your soles to the ceiling and hold your ankles or shins.',
      'Keep your head and the back of your hips on the mat.',
    ],
    easierOption:
      'Hold behind your thighs and let your feet hang. A cushion can support your head.',
    caution: 'Skip this pose if you are pregnant or have a hip, knee or neck injury.',
  },
  {
    id: 'final_relaxation',
    kind: 'cooldown',
    name: 'Final Relaxation',
    sanskritName: 'Savasana',
    bodyAreas: ['Back', 'Shoulders', 'Neck'],
    position: 'supine',
    motion: { type: 'relaxation' },
    met: MET.resting,
    instruction:
      'Stretch your legs long, arms away from your sides, palms up. Close your eyes. There is nothing more to do.',
    gentleInstruction:
      'Slide a cushion under your knees and let your arms fall open. Close your eyes. There is nothing more to do.',
    howTo: [
      'Lie on your back with your legs long and let your feet fall open.',
      'Rest your arms away from your sides, palms up, and close your eyes.',
      'When it ends, roll to one side and sit up slowly.',
    ],
    easierOption: 'Put a cushion under your knees, and a blanket over you if the room is cool.',
    caution: 'If you are pregnant or lying flat is uncomfortable, lie on your side instead.',
  },
];

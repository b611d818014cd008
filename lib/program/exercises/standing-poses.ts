import { type Exercise, MET } from '@/lib/program/exercise';

export const STANDING_POSES: Exercise[] = [
  {
    id: 'mountain',
    kind: 'pose',
    name: 'Mountain',
    sanskritName: 'Tadasana',
    bodyAreas: ['Legs', 'Back'],
    position: 'standing',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Stand with feet hip-width apart, arms by your sides, palms forward. Press into your feet and grow tall.',
    gentleInstruction:
      'Stand with feet wider than your hips, knees soft, arms loose. Feel the floor under you and breathe slowly.',
    howTo: [
      'Stand with your feet hip-width apart and your weight even between them.',
      'Let your arms hang by your sides, palms facing forward.',
      'Lift through the top of your head without locking your knees.',
    ],
    easierOption:
      'Stand with your feet wider and your knees soft, or with your back against a wall.',
    caution: 'Open your eyes if you sway, and sit down if you feel light-headed.',
  },
  {
    id: 'halfway_lift',
    kind: 'pose',
    name: 'Halfway Lift',
    sanskritName: 'Ardha Uttanasana',
    bodyAreas: ['Hamstrings', 'Back'],
    position: 'standing',
    exitCue: 'Rise slowly.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Feet hip-width apart, knees soft. Tip forward, hands on your shins. Make your back flat and look down.',
    gentleInstruction:
      'Feet hip-width apart, knees bent. Tip forward a little, hands on your thighs, and make your back long.',
    howTo: [
      'Stand with your feet hip-width apart and tip forward from your hips.',
      'Press your hands into your shins and lengthen your back until it is flat.',
      'Look down, so that your neck stays in line with your spine.',
    ],
    easierOption:
      'Bend your knees and rest your hands on your thighs or on the seat of a sturdy chair.',
    caution: 'With glaucoma, high blood pressure or a sore back, keep your head above your heart.',
  },
  {
    id: 'standing_forward_fold',
    kind: 'pose',
    name: 'Standing Forward Fold',
    sanskritName: 'Uttanasana',
    bodyAreas: ['Hamstrings', 'Back'],
    position: 'standing',
    exitCue: 'Rise slowly.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Feet hip-width apart, knees soft. Fold forward from your hips and let your head and hands hang heavy.',
    gentleInstruction:
      'Feet hip-width apart, knees well bent. Lean your forearms on your thighs and keep your head above your heart.',
    howTo: [
      'Stand with your feet hip-width apart and your knees soft.',
      'Fold from your hips and let your head and hands hang towards the floor.',
      'To come up, bend your knees more and rise slowly.',
    ],
    easierOption:
      'Bend your knees well and rest your forearms on your thighs or on the seat of a sturdy chair.',
    caution:
      'With glaucoma, high blood pressure, a disc injury or osteoporosis, take the easier option.',
  },
  {
    id: 'chair',
    kind: 'pose',
    name: 'Chair',
    sanskritName: 'Utkatasana',
    bodyAreas: ['Legs', 'Core', 'Shoulders'],
    position: 'standing',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Feet hip-width apart. Bend your knees and sit back, as if on to a chair. Reach both arms up.',
    gentleInstruction:
      'Feet hip-width apart, hands on your thighs. Bend your knees a little and sit back, as if on a high stool.',
    howTo: [
      'Stand with your feet hip-width apart, then bend your knees and sit back.',
      'Reach your arms up in line with your back.',
      'Keep your weight in your heels and your knees pointing over your toes.',
    ],
    easierOption:
      'Bend only a little with your hands on your thighs, or lean your back against a wall.',
    caution: 'Come higher if your knees hurt, and lower your arms if your shoulders do.',
  },
  {
    id: 'goddess',
    kind: 'pose',
    name: 'Goddess',
    sanskritName: 'Utkata Konasana',
    bodyAreas: ['Legs', 'Hips'],
    position: 'standing',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Feet wide, toes turned out. Bend your knees over your ankles. Lift your elbows to shoulder height, hands up.',
    gentleInstruction:
      'Feet wide, toes turned out. Bend your knees a little, rest your hands on your thighs and keep your back tall.',
    howTo: [
      'Step your feet wide and turn your toes out.',
      'Bend your knees over your ankles, keeping your back upright.',
      'Lift your arms to shoulder height and bend your elbows, hands pointing up.',
    ],
    easierOption:
      'Bend your knees only a little and rest your hands on your thighs or on a chair back.',
    caution:
      'Keep your knees pointing the same way as your toes. Come higher if your knees or hips hurt.',
  },
  {
    id: 'wide_legged_fold',
    kind: 'pose',
    name: 'Wide-Legged Fold',
    sanskritName: 'Prasarita Padottanasana',
    bodyAreas: ['Hamstrings', 'Back', 'Hips'],
    position: 'standing',
    exitCue: 'Rise slowly.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Feet wide, toes pointing forward. Fold from your hips and bring your hands to the floor under your shoulders.',
    gentleInstruction:
      'Feet wide, toes forward, knees bent. Tip halfway, hands on your thighs, and keep your head above your heart.',
    howTo: [
      'Step your feet wide apart and make them parallel.',
      'Fold from your hips and place your hands on the floor under your shoulders.',
      'To come up, bend your knees, take your hands to your hips and rise slowly.',
    ],
    easierOption:
      'Bend your knees and fold halfway, with your hands on your thighs or on a chair seat.',
    caution: 'With glaucoma, high blood pressure or a back injury, take the easier option.',
  },
  {
    id: 'pyramid',
    kind: 'pose',
    name: 'Pyramid',
    sanskritName: 'Parsvottanasana',
    bodyAreas: ['Hamstrings', 'Hips'],
    position: 'standing',
    exitCue: 'Rise slowly.',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Left foot a short step in front, both legs straight. Tip forward with a long back, hands on your left shin.',
    gentleInstruction:
      'Left foot a short step in front, knee soft. Tip forward a little with a long back, hands on your left thigh.',
    howTo: [
      'Stand with one foot a short step ahead, both heels down and hips facing forward.',
      'With straight but unlocked legs, tip forward from your hips.',
      'Rest your hands on your front shin and keep your back long.',
    ],
    easierOption: 'Soften your front knee and rest your hands on your thigh or on a chair seat.',
    caution:
      'With glaucoma or high blood pressure, keep your head above your heart. Ease off a sore hamstring.',
  },
  {
    id: 'garland',
    kind: 'pose',
    name: 'Garland',
    sanskritName: 'Malasana',
    bodyAreas: ['Hips', 'Legs'],
    position: 'standing',
    exitCue: 'Rise slowly.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Feet just wider than your hips, toes out. Squat low with your palms together, elbows inside your knees.',
    gentleInstruction:
      'Feet just wider than your hips, toes out. Squat only halfway and rest your forearms on your thighs.',
    howTo: [
      'Stand with your feet a little wider than your hips, toes turned out.',
      'Bend your knees and lower your hips into a deep squat.',
      'Press your palms together, elbows inside your knees, and lift your chest.',
    ],
    easierOption: 'Squat halfway with your forearms on your thighs, or sit on a low stool.',
    caution: 'Skip the deep squat if you have a knee, hip or ankle injury. Stand up slowly.',
  },
  {
    id: 'tree',
    kind: 'pose',
    name: 'Tree',
    sanskritName: 'Vrksasana',
    bodyAreas: ['Legs', 'Hips', 'Core'],
    position: 'standing',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Eyes open. Place your left foot on your right calf, below the knee. Palms together, gaze at one still spot.',
    gentleInstruction:
      'Eyes open. Rest your left heel on your right ankle, toes on the floor. Palms together, gaze at one spot.',
    howTo: [
      'Stand tall and fix your eyes on something still.',
      'Turn one knee out and place that foot on your other calf, clear of the knee.',
      'Bring your palms together at your chest. Wobbling is part of the pose.',
    ],
    easierOption:
      'Keep your toes on the floor with your heel against your ankle, and touch a wall if you like.',
    caution:
      'Never press your foot against the knee. Practise beside a wall if your balance is unsteady.',
  },
];

import { type Exercise, MET } from '@/lib/program/exercise';

export const FLOOR_POSES: Exercise[] = [
  {
    id: 'sphinx',
    kind: 'pose',
    name: 'Sphinx',
    sanskritName: 'Salamba Bhujangasana',
    bodyAreas: ['Back', 'Chest'],
    position: 'prone',
    exitCue: 'Lower down.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Prop yourself on your forearms, elbows under your shoulders. Keep your hips down and lift your chest.',
    gentleInstruction:
      'Prop yourself on your forearms, elbows well ahead of your shoulders. Lift your chest only a little.',
    howTo: [
      'Lie on your belly with your legs long, hip-width apart.',
      'Prop yourself on your forearms, elbows under your shoulders.',
      'Draw your chest forward and keep the back of your neck long.',
    ],
    easierOption: 'Slide your elbows further forward, or rest your lower ribs on a cushion.',
    caution: 'Come down if your lower back pinches. Skip this pose if you are pregnant.',
  },
  {
    id: 'cobra',
    kind: 'pose',
    name: 'Cobra',
    sanskritName: 'Bhujangasana',
    bodyAreas: ['Back', 'Chest'],
    position: 'prone',
    exitCue: 'Lower down.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Hands under your shoulders, elbows bent and close. Lift your chest a little, hips down, neck long.',
    gentleInstruction:
      'Hands beside your head, forearms down. Lift your head and chest just off the mat. Lower whenever you like.',
    howTo: [
      'Lie on your belly with your hands under your shoulders.',
      'Press your feet down and use your back to lift your chest a little.',
      'Keep your elbows bent and close, and look just ahead of the mat.',
    ],
    easierOption:
      'Keep your forearms down and lift only a little. A folded blanket can pad your hips.',
    caution: 'Stay low. Skip this pose if you are pregnant or have a back injury.',
  },
  {
    id: 'locust',
    kind: 'pose',
    name: 'Locust',
    sanskritName: 'Salabhasana',
    bodyAreas: ['Back', 'Legs', 'Core'],
    position: 'prone',
    exitCue: 'Lower down.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Reach your arms back along your sides. Lift your chest, arms and legs a little. Look down and keep breathing.',
    gentleInstruction:
      'Arms back along your sides, legs staying on the mat. Lift your chest a little, and lower whenever you like.',
    howTo: [
      'Lie on your belly with your arms along your sides.',
      'Lift your chest, arms and legs, reaching long rather than high.',
      'Look down and keep your breath moving.',
    ],
    easierOption:
      'Leave your legs on the mat and lift only your chest. A folded blanket can pad your hips.',
    caution:
      'Skip this pose if you are pregnant, have a back injury or have had recent abdominal surgery.',
  },
  {
    id: 'bridge',
    kind: 'pose',
    name: 'Bridge',
    sanskritName: 'Setu Bandha Sarvangasana',
    bodyAreas: ['Back', 'Legs', 'Chest'],
    position: 'supine',
    exitCue: 'Lower slowly.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Knees bent, feet flat and hip-width apart, arms on the mat. Press into your feet and lift your hips.',
    gentleInstruction:
      'Knees bent, feet flat, arms on the mat. Lift your hips just a little, and lower whenever you like.',
    howTo: [
      'Lie on your back with your knees bent, feet hip-width apart and arms on the mat.',
      'Press into your feet and lift your hips, knees over your ankles.',
      'Keep your head still, and roll down slowly to finish.',
    ],
    easierOption: 'Lift your hips only a little, or rest them on a firm cushion.',
    caution:
      'Never turn your head here. Skip this pose with a neck injury, glaucoma or high blood pressure.',
  },
  {
    id: 'staff',
    kind: 'pose',
    name: 'Staff',
    sanskritName: 'Dandasana',
    bodyAreas: ['Hamstrings', 'Back', 'Core'],
    position: 'seated',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Stretch both legs straight in front, toes pointing up. Press your hands down beside your hips and sit tall.',
    gentleInstruction:
      'Sit on a cushion, legs in front, knees a little bent. Rest your hands just behind your hips and sit tall.',
    howTo: [
      'Sit with both legs straight in front of you.',
      'Flex your feet, so that your toes point up.',
      'Press your hands down beside your hips and lengthen your spine.',
    ],
    easierOption:
      'Sit on a cushion with your knees a little bent, or with your back against a wall.',
    caution: 'Bend your knees if your lower back rounds or you feel tingling down a leg.',
  },
  {
    id: 'boat',
    kind: 'pose',
    name: 'Boat',
    sanskritName: 'Navasana',
    bodyAreas: ['Core', 'Hips'],
    position: 'seated',
    exitCue: 'Feet down.',
    motion: { type: 'hold', isSided: false },
    met: MET.hatha,
    instruction:
      'Bend your knees and lean back, chest lifted. Raise your shins level with the floor and reach forward.',
    gentleInstruction:
      'Bend your knees and keep your feet on the mat. Hold behind your thighs and lean back a little, chest lifted.',
    howTo: [
      'Sit with your knees bent and lean back with a long spine.',
      'Lift your feet until your shins are level with the floor.',
      'Reach your arms forward and keep your chest lifted.',
    ],
    easierOption:
      'Hold the backs of your thighs and keep your feet on the floor or on a low stool.',
    caution:
      'Put your feet down if your back rounds or aches. Skip this pose if you are pregnant or have a hernia.',
  },
];

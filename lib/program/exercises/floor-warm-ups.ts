import { type Exercise, MET } from '@/lib/program/exercise';

export const FLOOR_WARM_UPS: Exercise[] = [
  {
    id: 'easy_seat',
    kind: 'warmup',
    name: 'Easy Seat',
    sanskritName: 'Sukhasana',
    bodyAreas: ['Hips', 'Back'],
    position: 'seated',
    motion: { type: 'relaxation' },
    met: MET.resting,
    instruction:
      'Sit cross-legged on your mat, hands on your knees. Grow tall, close your eyes and let your breath settle.',
    gentleInstruction:
      'Sit on a cushion, legs loosely crossed, hands on your knees. Close your eyes and let your breath settle.',
    howTo: [
      'Sit with your shins crossed and your hands resting on your knees.',
      'Stack your head over your hips and let your shoulders drop.',
      'Close your eyes and notice your breath without changing it.',
    ],
    easierOption:
      'Sit on a cushion with your legs loosely crossed, or sit on a chair with your feet flat.',
    caution: 'If your knees ache or your feet tingle, stretch your legs out in front of you.',
  },
  {
    id: 'constructive_rest',
    kind: 'warmup',
    name: 'Constructive Rest',
    sanskritName: null,
    bodyAreas: ['Back', 'Hips'],
    position: 'supine',
    motion: { type: 'relaxation' },
    met: MET.resting,
    instruction:
      'Lie on your back, knees bent, feet flat, hands on your belly. Close your eyes and let your spine settle.',
    gentleInstruction:
      'Lie on your back, a cushion under your head. Bend your knees, feet wide, and let the knees lean together.',
    howTo: [
      'Lie on your back with your knees bent and your feet flat, hip-width apart.',
      'Rest your hands on your belly and your elbows on the floor.',
      'Let your lower back keep its natural curve, and breathe easily.',
    ],
    easierOption:
      'Put a cushion under your head, step your feet wider and let your knees lean together.',
    caution: 'If you are pregnant, or lying flat makes you dizzy or breathless, rest on your side.',
  },
  {
    id: 'neck_release',
    kind: 'warmup',
    name: 'Neck Release',
    sanskritName: null,
    bodyAreas: ['Neck', 'Shoulders'],
    position: 'seated',
    motion: {
      type: 'flow',
      cycleSec: 12,
      phases: [
        { durationSec: 6, cue: 'To the left', label: 'Tilt left' },
        { durationSec: 6, cue: 'To the right', label: 'Tilt right' },
      ],
    },
    met: MET.hatha,
    instruction:
      'Sit tall. Ease your left ear towards your left shoulder, return to centre, then change sides.',
    gentleInstruction:
      'Shoulders heavy, tilt your head just a little to the left, return to centre, then change sides.',
    howTo: [
      'Sit tall with your legs crossed and your shoulders heavy.',
      'Tilt one ear towards its shoulder, keeping your face forward.',
      'Come back through the centre and tilt the other way.',
    ],
    easierOption: 'Sit on a cushion or a chair and tilt your head only a little.',
    caution: 'Never pull on your head or roll it back. Stop if you feel dizzy or your arm tingles.',
  },
  {
    id: 'shoulder_rolls',
    kind: 'warmup',
    name: 'Shoulder Rolls',
    sanskritName: null,
    bodyAreas: ['Shoulders', 'Neck'],
    position: 'seated',
    motion: { type: 'flow', cycleSec: 4, phases: [] },
    met: MET.hatha,
    instruction:
      'Rest your hands on your knees. Roll your shoulders up, back and down, and keep circling slowly.',
    gentleInstruction:
      'Rest your hands in your lap. Roll your shoulders up, back and down in small, easy circles.',
    howTo: [
      'Sit cross-legged with your hands resting on your knees.',
      'Lift your shoulders towards your ears, then draw them back.',
      'Let them slide down, and keep the circle slow and smooth.',
    ],
    easierOption:
      'Sit on a cushion or a chair, rest your hands in your lap and make the circles small.',
    caution: 'If a shoulder pinches or has been injured, stay within the range that feels easy.',
  },
  {
    id: 'seated_side_bend',
    kind: 'warmup',
    name: 'Seated Side Bend',
    sanskritName: 'Parsva Sukhasana',
    bodyAreas: ['Back', 'Shoulders'],
    position: 'seated',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Sit cross-legged, left hand on the floor beside you. Reach your right arm overhead and lean to the left.',
    gentleInstruction:
      'Sit cross-legged, left hand on the floor, right hand on your hip. Lean a little to the left and breathe.',
    howTo: [
      'Sit cross-legged and place one hand on the floor beside your hip.',
      'Reach the other arm overhead and lean towards the lower hand.',
      'Keep both hips on the mat and your chest facing forward.',
    ],
    easierOption:
      'Keep your top hand on your hip and lean only a little. A thick book can raise the floor.',
    caution: 'Keep the top arm low if your shoulder hurts, and come up if your lower back pinches.',
  },
  {
    id: 'seated_twist',
    kind: 'warmup',
    name: 'Seated Twist',
    sanskritName: 'Parivrtta Sukhasana',
    bodyAreas: ['Back', 'Neck'],
    position: 'seated',
    exitCue: 'Unwind slowly.',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Sit cross-legged and turn to the left. Right hand on your left knee, left hand on the floor behind you.',
    gentleInstruction:
      'Cross your legs loosely, hands on your thighs. Grow tall and turn your chest a little to the left.',
    howTo: [
      'Sit cross-legged and lengthen your spine as you breathe in.',
      'Breathe out and turn, taking one hand to the opposite knee and the other behind you.',
      'Turn from your ribs and let your head follow last.',
    ],
    easierOption: 'Sit on a cushion, keep your hands on your thighs and turn only a little.',
    caution:
      'Do not pull yourself round. Skip twists if you are pregnant or have a disc injury or osteoporosis.',
  },
  {
    id: 'wrist_release',
    kind: 'warmup',
    name: 'Wrist Release',
    sanskritName: null,
    bodyAreas: ['Arms'],
    position: 'seated',
    motion: { type: 'flow', cycleSec: 6, phases: [] },
    met: MET.hatha,
    instruction:
      'Sit tall and reach both arms forward. Point your fingers up, then down, and keep moving slowly.',
    gentleInstruction:
      'Sit tall, elbows bent by your sides. Tip your fingers a little way up, then down, and keep moving slowly.',
    howTo: [
      'Sit cross-legged and reach both arms forward at shoulder height.',
      'Point your fingers up, as if pressing on a wall.',
      'Point them down, and keep alternating with relaxed shoulders.',
    ],
    easierOption:
      'Bend your elbows, or rest your forearms on a table, and make the movement small.',
    caution: 'Stop if your fingers tingle or go numb, and go gently after a wrist injury.',
  },
  {
    id: 'cat_cow',
    kind: 'warmup',
    name: 'Cat-Cow',
    sanskritName: 'Marjaryasana-Bitilasana',
    bodyAreas: ['Back', 'Neck'],
    position: 'kneeling',
    motion: {
      type: 'flow',
      cycleSec: 8,
      phases: [
        { durationSec: 4, cue: 'Inhale, dip', label: 'Dip your belly' },
        { durationSec: 4, cue: 'Exhale, round', label: 'Round your back' },
      ],
    },
    met: MET.hatha,
    instruction:
      'Wrists under shoulders, knees under hips. Inhale to dip your belly and look ahead. Exhale to round your back.',
    gentleInstruction:
      'Hands on the mat, knees on a cushion. Inhale to dip your belly a little. Exhale to round your back.',
    howTo: [
      'Start on hands and knees, wrists under shoulders and knees under hips.',
      'Breathe in, let your belly dip and lift your chest.',
      'Breathe out, press the floor away and round your back.',
    ],
    easierOption:
      'Pad your knees with a cushion and keep the movement small, or do it sitting on a chair.',
    caution:
      'If your wrists hurt, lean on your fists or forearms. Keep your head level if your neck is sore.',
  },
  {
    id: 'pelvic_tilts',
    kind: 'warmup',
    name: 'Pelvic Tilts',
    sanskritName: null,
    bodyAreas: ['Back', 'Core'],
    position: 'supine',
    motion: { type: 'flow', cycleSec: 6, phases: [] },
    met: MET.hatha,
    instruction:
      'Knees bent, feet flat. Inhale to arch your lower back, exhale to press it into the mat. Keep rocking slowly.',
    gentleInstruction:
      'Knees bent, feet flat. Each time you exhale, press your lower back lightly into the mat, then let go.',
    howTo: [
      'Lie on your back with your knees bent and your feet flat.',
      'Breathe in and let your lower back arch away from the mat.',
      'Breathe out and flatten it again. Your hips stay down throughout.',
    ],
    easierOption:
      'Leave out the arch: press your lower back lightly into the mat or a folded towel, then let go.',
    caution: 'Keep the movement small if your back is sore, and stop if pain spreads into a leg.',
  },
];

import { type Exercise, MET } from '@/lib/program/exercise';

export const WARRIOR_POSES: Exercise[] = [
  {
    id: 'high_lunge',
    kind: 'pose',
    name: 'High Lunge',
    sanskritName: 'Ashta Chandrasana',
    bodyAreas: ['Legs', 'Hips'],
    position: 'standing',
    exitCue: 'Step forward.',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Eyes open. Step your right foot far back, heel lifted. Bend your left knee over the ankle and raise both arms.',
    gentleInstruction:
      'Eyes open, hands on hips. Take a short step back with your right foot, heel lifted. Soften your left knee.',
    howTo: [
      'Take a long step back and stay on the ball of that foot.',
      'Bend your front knee until it is over the ankle.',
      'Reach both arms overhead and keep your hips facing forward.',
    ],
    easierOption: 'Take a shorter step and keep your hands on your hips or on a chair back.',
    caution:
      'Do not let your front knee fall inwards. Shorten the step if your knee or lower back hurts.',
  },
  {
    id: 'warrior_1',
    kind: 'pose',
    name: 'Warrior I',
    sanskritName: 'Virabhadrasana I',
    bodyAreas: ['Legs', 'Hips', 'Shoulders'],
    position: 'standing',
    exitCue: 'Step forward.',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Step your right foot well back, heel down. Bend your left knee, hips facing forward, and raise both arms.',
    gentleInstruction:
      'Take a short step back with your right foot, heel down. Hands on hips, bend your left knee a little.',
    howTo: [
      'Step one foot well back and set the heel down, toes turned out a little.',
      'Bend your front knee over the ankle and turn your hips forward.',
      'Reach both arms overhead and press into your back heel.',
    ],
    easierOption: 'Shorten your stance and keep your hands on your hips or on a chair back.',
    caution:
      'If your back knee or lower back pinches, shorten your stance and keep your feet hip-width apart.',
  },
  {
    id: 'warrior_2',
    kind: 'pose',
    name: 'Warrior II',
    sanskritName: 'Virabhadrasana II',
    bodyAreas: ['Legs', 'Hips', 'Shoulders'],
    position: 'standing',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Feet wide, turn your left toes out. Bend that knee over the ankle. Arms out wide, look past your left hand.',
    gentleInstruction:
      'Step your feet fairly wide and turn your left toes out. Hands on hips, bend your left knee a little.',
    howTo: [
      'Step your feet wide and turn one foot out.',
      'Bend that knee over the ankle and keep the other leg straight.',
      'Reach your arms out at shoulder height and look past your front hand.',
    ],
    easierOption:
      'Shorten your stance, bend the knee less and rest your hands on your hips or on a chair back.',
    caution:
      'Keep your bent knee in line with your toes. Look straight ahead if your neck is sore.',
  },
  {
    id: 'warrior_3',
    kind: 'pose',
    name: 'Warrior III',
    sanskritName: 'Virabhadrasana III',
    bodyAreas: ['Legs', 'Core', 'Hamstrings'],
    position: 'standing',
    exitCue: 'Stand tall.',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Eyes open. Stand on your left leg. Tip forward and lift your right leg behind you, arms along your sides.',
    gentleInstruction:
      'Eyes open, hands on hips. Stand on your left leg, slide your right toes back on the mat and lean forward.',
    howTo: [
      'Stand on one leg with the knee soft, and look at a spot on the floor.',
      'Tip forward as the other leg lifts behind you, until your body is level.',
      'Reach your arms back along your sides and keep your hips even.',
    ],
    easierOption:
      'Keep your back toes on the floor, or hold the back of a sturdy chair as you lift the leg.',
    caution:
      'Practise near a wall if your balance is unsteady. Keep your toes down if your ankle or back hurts.',
  },
  {
    id: 'reverse_warrior',
    kind: 'pose',
    name: 'Reverse Warrior',
    sanskritName: 'Viparita Virabhadrasana',
    bodyAreas: ['Legs', 'Back', 'Shoulders'],
    position: 'standing',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Feet wide, left toes out, left knee bent. Right hand on your right thigh, sweep your left arm up and back.',
    gentleInstruction:
      'Feet fairly wide, left toes out, left knee soft. Right hand on your hip, lift your left arm and stay upright.',
    howTo: [
      'Start in Warrior II, with your front knee over the ankle.',
      'Rest your back hand lightly on your back thigh.',
      'Sweep your front arm up and back, keeping the front knee bent.',
    ],
    easierOption:
      'Bend the knee less and stay upright, with your lower hand on your hip or on a chair back.',
    caution: 'Do not lean on your back knee. Stay upright if your lower back or neck pinches.',
  },
  {
    id: 'side_angle',
    kind: 'pose',
    name: 'Side Angle',
    sanskritName: 'Utthita Parsvakonasana',
    bodyAreas: ['Legs', 'Hips', 'Shoulders'],
    position: 'standing',
    exitCue: 'Rise slowly.',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Feet wide, left toes out, left knee bent. Left forearm on that thigh, reach your right arm over your ear.',
    gentleInstruction:
      'Feet fairly wide, left toes out, left knee soft. Lean your left hand on that thigh, right hand on your hip.',
    howTo: [
      'Start in Warrior II, with your front knee over the ankle.',
      'Rest your front forearm lightly on that thigh.',
      'Reach your top arm over your ear, making one line from heel to fingers.',
    ],
    easierOption:
      'Stay higher, with your lower hand on your thigh or on a chair seat and the other on your hip.',
    caution: 'Keep your bent knee in line with your toes. Look down if your neck is sore.',
  },
  {
    id: 'triangle',
    kind: 'pose',
    name: 'Triangle',
    sanskritName: 'Utthita Trikonasana',
    bodyAreas: ['Hamstrings', 'Hips', 'Back'],
    position: 'standing',
    exitCue: 'Rise slowly.',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Feet wide, legs straight, left toes out. Slide your left hand down to your shin and reach your right arm up.',
    gentleInstruction:
      'Feet wide, left toes out, knee soft. Right hand on your hip, slide your left hand down your thigh.',
    howTo: [
      'Step your feet wide, turn one foot out and keep both legs straight.',
      'Tip sideways over that leg and rest your hand on the shin.',
      'Reach the other arm straight up and turn your chest open.',
    ],
    easierOption:
      'Soften the knee, rest your lower hand on your thigh or a chair seat, and keep the other on your hip.',
    caution:
      'Do not lock or lean on your front knee. Look down if your neck is sore or you feel dizzy.',
  },
];

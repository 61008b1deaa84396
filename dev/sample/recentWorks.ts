import type { SampleWork } from './sampleWork';

/** The works at the top of the list, which have steps, materials and notes. */
export const recentWorks: SampleWork[] = [
  {
    title: 'Walnut tray',
    category: 'Kitchen',
    status: 'in_progress',
    sizeMm: [450, 300, 45],
    difficulty: 3,
    hours: '6.5',
    createdDaysAgo: 5,
    notes: 'All four sides come from one board.',
    photoNames: [
      'walnut-tray',
      'walnut-tray-corner',
      'walnut-tray-above',
      'walnut-tray-end',
      'walnut-tray-parts',
    ],
    steps: [
      {
        title: 'Mill the sides',
        daysAgo: 5,
        photoNames: ['walnut-boards', 'walnut-tray-sides'],
        description: 'Resaw, then plane to 12 × 45 mm.',
      },
      {
        title: 'Cut the dovetails',
        daysAgo: 4,
        photoNames: ['walnut-tray-tails', 'walnut-tray-joint'],
        description: 'Two tails a corner at 1:8, on the long sides.',
      },
      {
        title: 'Groove for the base',
        daysAgo: 3,
        photoNames: ['walnut-tray-base'],
        description: 'Stop the grooves short of the ends so that they stay hidden.',
      },
      {
        title: 'Dry fit and glue up',
        daysAgo: 1,
        photoNames: ['walnut-tray-frame'],
        description: 'Glue the corners only and let the base float. Check both diagonals.',
      },
    ],
    materialUses: [
      { timber: 'thinWalnut', amount: 1 },
      { hardware: 'glue', amount: 15 },
      { freeText: 'Cork pads', amount: 4, unit: 'pcs' },
    ],
    workNotes: [
      {
        kind: 'reflection',
        daysAgo: 4,
        text: 'Masking tape on the end grain made the knife lines easy to see. Three corners fitted straight from the saw.',
      },
      {
        kind: 'improvement',
        daysAgo: 1,
        text: 'Oil the inside faces before gluing. Paring glue out of the corners took half an hour.',
      },
    ],
  },
  {
    title: 'Oak shop stool',
    category: 'Furniture',
    status: 'finished',
    sizeMm: [340, 340, 480],
    difficulty: 3,
    hours: '14',
    createdDaysAgo: 27,
    finishedDaysAgo: 2,
    disposition: 'kept',
    notes: 'Low enough to saw on and high enough to sit at the bench.',
    photoNames: ['oak-stool'],
    steps: [
      {
        title: 'Prepare the legs and rails',
        daysAgo: 27,
        photoNames: ['oak-stool-parts'],
        description: 'Legs 38 mm square. Mark all the mortises together.',
      },
      {
        title: 'Assemble the frame',
        daysAgo: 12,
        photoNames: ['oak-stool-frame'],
        description: 'Glue two sides first, then join them the next day.',
      },
      {
        title: 'Fit the seat and oil',
        daysAgo: 2,
        description: 'Screw through slotted holes so that the seat can move.',
      },
    ],
    materialUses: [
      { timber: 'oak', amount: 5.5 },
      { hardware: 'screws', amount: 8 },
      { hardware: 'oil', amount: 60 },
    ],
    workNotes: [{ kind: 'reflection', daysAgo: 2, text: 'It stood flat without any trimming.' }],
  },
  {
    title: 'Cherry keepsake box',
    category: 'Boxes',
    status: 'collected',
    sizeMm: [240, 150, 110],
    difficulty: 4,
    hours: '11.25',
    createdDaysAgo: 44,
    finishedDaysAgo: 18,
    disposition: 'kept',
    photoNames: ['cherry-box', 'cherry-box-open'],
    steps: [
      {
        title: 'Cut the mitres',
        daysAgo: 44,
        description: 'Shoot each end until opposite sides are the same length.',
      },
      {
        title: 'Add the walnut keys',
        daysAgo: 31,
        photoNames: ['cherry-box-keys'],
        description: 'Three a corner, trimmed flush once the glue is hard.',
      },
    ],
    materialUses: [
      { timber: 'cherry', amount: 3 },
      { hardware: 'shellac', amount: 25 },
    ],
  },
  {
    title: 'Ash picture frame',
    category: 'Frames',
    status: 'finished',
    sizeMm: [360, 290, 22],
    difficulty: 2,
    hours: '3',
    createdDaysAgo: 25,
    finishedDaysAgo: 22,
    disposition: 'gifted',
    recipient: 'Mum',
    photoNames: ['ash-frame'],
    materialUses: [
      { timber: 'ash', amount: 0.002 },
      { freeText: 'Picture glass', amount: 1, unit: 'pane' },
    ],
  },
];

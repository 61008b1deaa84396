export const TIMBER_KINDS = ['full', 'offcut'] as const;
export const TIMBER_UNITS = ['piece', 'board_foot', 'm3'] as const;

export const HARDWARE_CATEGORIES = ['screws', 'glue', 'finish', 'abrasive', 'other'] as const;

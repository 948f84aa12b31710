import type { IconTint } from '@fruit/domain/catalog/icons';

/** Produce has the same colours by day and by night; an outline keeps pale and dark ones apart from the ground. */
export const produceTints: Record<IconTint, string> = {
  red: '#E5483C',
  wine: '#B0294B',
  pink: '#F0798F',
  orange: '#F7942B',
  yellow: '#F7CE3B',
  lime: '#AACF53',
  green: '#5CAF4B',
  forest: '#358A4C',
  blue: '#5571C4',
  purple: '#8552A8',
  brown: '#96633C',
  tan: '#D6A866',
  cream: '#F1E6C8',
};

export const produceDetails = {
  foliage: '#3F9A47',
  flesh: '#FFF6DC',
  stone: '#7A4A28',
  outline: 'rgba(40, 28, 16, 0.45)',
};

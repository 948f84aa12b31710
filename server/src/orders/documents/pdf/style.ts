import type { OrderStatus } from '@fruit/domain/orders/status';

export const COLORS = {
  text: '#11181C',
  secondary: '#5B6369',
  rule: '#E1E3E5',
  accent: '#065D7A',
  panel: '#EDF6F9',
  danger: '#A81F1A',
};

const FAILED = { tint: '#FDE3E1', text: COLORS.danger };

export const STATUS_COLORS: Record<OrderStatus, { tint: string; text: string }> = {
  placed: { tint: '#FFF1CC', text: '#6E4A00' },
  confirmed: { tint: '#DBECFD', text: '#0D4F96' },
  delivered: { tint: '#D9EDF4', text: COLORS.accent },
  finished: { tint: '#DFF2E0', text: '#1B5E20' },
  rejected: FAILED,
  cancelled: { tint: '#ECEEF0', text: '#424A50' },
};

export interface TextStyle {
  font: 'regular' | 'bold';
  size: number;
  color: string;
}

export const STYLES = {
  title: { font: 'bold', size: 22, color: COLORS.text },
  total: { font: 'bold', size: 18, color: COLORS.accent },
  lead: { font: 'bold', size: 13, color: COLORS.text },
  heading: { font: 'bold', size: 10.5, color: COLORS.accent },
  strong: { font: 'bold', size: 9, color: COLORS.text },
  body: { font: 'regular', size: 9, color: COLORS.text },
  label: { font: 'regular', size: 9, color: COLORS.secondary },
  link: { font: 'regular', size: 9, color: COLORS.accent },
  warning: { font: 'regular', size: 9, color: COLORS.danger },
  small: { font: 'regular', size: 8, color: COLORS.secondary },
} satisfies Record<string, TextStyle>;

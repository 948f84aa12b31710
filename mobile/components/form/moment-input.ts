import type { FieldFrameProps } from './FieldFrame';

/** The value is `YYYY-MM-DD` for a date, `HH:mm` for a time, an ISO timestamp for both, and `''` for none. */
export type MomentMode = 'date' | 'time' | 'datetime';

export interface MomentInputProps extends FieldFrameProps {
  mode?: MomentMode;
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** The first and last day on offer, as `YYYY-MM-DD`. */
  min?: string;
  max?: string;
  disabled?: boolean;
}

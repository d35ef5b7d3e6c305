import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type Glyph, Icon } from './Icon';
import { RuledRow } from './RuledRow';
import { Titles } from './Titles';
import type { Tone } from './tokens';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  /** Says that the row leads to another screen. */
  chevron?: boolean;
  disabled?: boolean;
  /** Disables the row and says why in place of its subtitle. */
  disabledReason?: string;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  accessibilityLabel?: string;
}

export function Row(props: RowProps): ReactElement {
  const { title, icon, leading, trailing, onPress, chevron, disabledReason, role = 'button', checked } = props;
  const disabled = props.disabled === true || disabledReason !== undefined;
  const tone = disabled ? 'pencil' : props.tone;
  const subtitle = disabledReason ?? props.subtitle;
  return (
    <RuledRow
      role={role}
      aria-checked={checked}
      aria-label={props.accessibilityLabel}
      disabled={disabled}
      selected={checked && role !== 'switch'}
      onPress={onPress}
    >
      {leading}
      {icon && <Icon icon={icon} size={24} tone={tone ?? 'pencil'} />}
      <Titles title={title} subtitle={subtitle} tone={tone} bold={!disabled && subtitle !== undefined} />
      {trailing}
      {chevron && <Icon icon={ChevronRight} tone="pencil" />}
    </RuledRow>
  );
}

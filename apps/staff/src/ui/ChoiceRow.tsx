import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends Omit<RowProps, 'role' | 'leading' | 'icon'> {
  checked: boolean;
  onPress: () => void;
  /** A checkbox instead of a radio button. */
  multiple?: boolean;
}

export function ChoiceRow({ multiple, ...row }: Props): ReactElement {
  const [off, on] = multiple ? [Square, SquareCheck] : [Circle, CircleDot];
  return (
    <Row
      {...row}
      role={multiple ? 'checkbox' : 'radio'}
      leading={<Icon icon={row.checked ? on : off} size={24} tone={row.checked ? 'carbon' : 'pencil'} />}
    />
  );
}

import type { Menu } from '@garson/contract';
import { detailOf, formatAmount, LIMITS, lineKey, totalOf } from '@garson/domain';
import { useIsFocused } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { useSession } from '../session/useSession';
import { orderText } from '../text/order';
import { Chip, Section, useToast } from '../ui';
import { lineProblem } from './againstMenu';
import { CountedRow } from './CountedRow';
import { addLines, type CartLine, coursesOf, heldCourses, holdCourse, replaceLine } from './cart';
import { type CartHandle, useCart } from './useCart';

interface Props {
  handle: CartHandle;
  menu: Menu | undefined;
  onEdit: (line: CartLine) => void;
}

export function CartLines({ handle, menu, onEdit }: Props): ReactElement | null {
  const latest = useCart(handle);
  // Under a phone's menu nobody sees these lines, so they wait until the tap has been drawn.
  const deferred = useDeferredValue(latest);
  const cart = useIsFocused() ? latest : deferred;
  const { change } = handle;
  const { holdLaterCourses } = useSession().branch;
  if (!cart) return null;

  const rowsOf = (course: number): ReactElement[] =>
    cart.lines
      .filter((line) => line.course === course)
      .map((line) => <CartRow key={lineKey(line)} line={line} handle={handle} menu={menu} onEdit={onEdit} />);

  const held = heldCourses(cart, holdLaterCourses);
  const courses = coursesOf(cart.lines);
  if (held.length === 0 && courses.every((course) => course === 1)) return <>{rowsOf(1)}</>;
  return (
    <>
      {courses.map((course) => (
        <Section
          key={course}
          title={orderText.course(course)}
          trailing={
            <Chip
              multiple
              icon={CirclePause}
              label={orderText.cart.hold}
              selected={held.includes(course)}
              onPress={() => change((current) => holdCourse(current, course, !held.includes(course)))}
            />
          }
        >
          {rowsOf(course)}
        </Section>
      ))}
    </>
  );
}

const CartRow = memo(function CartRow({ line, handle, menu, onEdit }: Props & { line: CartLine }): ReactElement {
  const { change } = handle;
  const toast = useToast();
  const problem = menu && lineProblem(line, menu);

  const setQty = (qty: number): void => {
    change((cart) => replaceLine(cart, line, { ...line, qty }));
    if (qty > 0) return;
    toast({ message: orderText.cart.removed(line.name), onUndo: () => change((cart) => addLines(cart, [line])) });
  };

  return (
    <CountedRow
      title={line.name}
      detail={[formatAmount(totalOf([line])), detailOf(line)].filter(Boolean).join(' · ')}
      problem={problem}
      action={{ label: orderText.cart.edit(line.name), onPress: () => onEdit(line) }}
      stepper={{ label: line.name, value: line.qty, min: 0, max: LIMITS.qty, onChange: setQty }}
    />
  );
});

import type { Menu } from '@garson/contract';
import { detailOf, formatAmount, LIMITS, lineKey, totalOf } from '@garson/domain';
import Pause from 'lucide-react-native/icons/pause';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSession } from '../session/useSession';
import { orderText } from '../text/order';
import { Chip, makeStyles, Section, Stepper, size, space, Tap, Text, useToast } from '../ui';
import { lineProblem } from './againstMenu';
import { addLines, type CartLine, coursesOf, heldCourses, holdCourse, replaceLine } from './cart';
import { type CartHandle, useCart } from './useCart';

interface Props {
  handle: CartHandle;
  menu: Menu | undefined;
  onEdit: (line: CartLine) => void;
}

export function CartLines({ handle, menu, onEdit }: Props): ReactElement | null {
  const cart = useCart(handle);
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
              icon={Pause}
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
  const styles = useStyles();
  const { change } = handle;
  const toast = useToast();
  const problem = menu && lineProblem(line, menu);

  const setQty = (qty: number): void => {
    change((cart) => replaceLine(cart, line, { ...line, qty }));
    if (qty > 0) return;
    toast({ message: orderText.cart.removed(line.name), onUndo: () => change((cart) => addLines(cart, [line])) });
  };

  return (
    <View style={[styles.row, problem ? styles.flagged : null]}>
      <Tap aria-label={orderText.cart.edit(line.name)} onPress={() => onEdit(line)} style={styles.name}>
        <Text bold>{line.name}</Text>
        <Text variant="caption" tone="pencil">
          {[formatAmount(totalOf([line])), detailOf(line)].filter(Boolean).join(' · ')}
        </Text>
        {problem ? (
          <Text variant="caption" bold tone="danger">
            {problem}
          </Text>
        ) : null}
      </Tap>
      <Stepper label={line.name} value={line.qty} min={0} max={LIMITS.qty} onChange={setQty} />
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.gutter,
    backgroundColor: colors.carbonWash,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  flagged: { backgroundColor: colors.dangerWash },
  name: {
    flex: 1,
    minHeight: size.row + space.xs,
    justifyContent: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
}));

import { addDays } from '@garson/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { reportsText as text } from '../../text/reports';
import { Icon, IconButton, makeStyles, size, space, Tap, Text } from '../../ui';
import { dayName } from './calendar';
import { DaySheet } from './DaySheet';

interface Props {
  date: string;
  today: string;
  disabled: boolean;
  onChange: (date: string) => void;
}

export function DayBar({ date, today, disabled, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [isPicking, setPicking] = useState(false);
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={text.previousDay}
        disabled={disabled}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Tap
        aria-label={text.pickDay(dayName(date))}
        disabled={disabled}
        onPress={() => setPicking(true)}
        style={styles.day}
      >
        <Icon icon={CalendarDays} tone={disabled ? 'pencil' : 'carbon'} />
        <Text bold tone={disabled ? 'pencil' : 'carbon'} style={styles.name}>
          {dayName(date)}
        </Text>
      </Tap>
      <IconButton
        icon={ChevronRight}
        label={text.nextDay}
        disabled={disabled || date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPicking && (
        <DaySheet
          date={date}
          today={today}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            onChange(picked);
          }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  day: {
    flex: 1,
    maxWidth: 320,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  name: { flexShrink: 1 },
}));

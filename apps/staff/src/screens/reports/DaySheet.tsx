import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { reportsText } from '../../text/reports';
import { Button, IconButton, inRows, makeStyles, radius, Sheet, Stack, size, space, Tap, Text } from '../../ui';
import { dayName, dayOfMonth, daysAround, firstOfMonth, monthName, nextMonth, previousMonth } from './calendar';

interface Props {
  date: string;
  today: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

const text = reportsText.calendar;

export function DaySheet({ date, today, onPick, onClose }: Props): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(firstOfMonth(date));

  function cell(day: string): ReactElement {
    if (firstOfMonth(day) !== month) return <View key={day} style={styles.day} />;
    const isFuture = day > today;
    return (
      <Tap
        key={day}
        role="radio"
        aria-label={dayName(day)}
        aria-checked={day === date}
        disabled={isFuture}
        onPress={() => onPick(day)}
        style={[styles.day, day === today && styles.today, day === date && styles.picked, isFuture && styles.future]}
      >
        <Text bold={day === date} tone={day === date ? 'onCarbon' : 'ink'}>
          {dayOfMonth(day)}
        </Text>
      </Tap>
    );
  }

  return (
    <Sheet
      title={text.title}
      onClose={onClose}
      footer={<Button kind="secondary" label={reportsText.today} onPress={() => onPick(today)} />}
    >
      <View style={styles.calendar}>
        <Stack row>
          <IconButton icon={ChevronLeft} label={text.previousMonth} onPress={() => setMonth(previousMonth(month))} />
          <Text aria-live="polite" variant="title" center style={styles.column}>
            {monthName(month)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={text.nextMonth}
            disabled={nextMonth(month) > today}
            onPress={() => setMonth(nextMonth(month))}
          />
        </Stack>
        <View aria-hidden style={styles.week}>
          {text.shortWeekdays.map((weekday) => (
            <Text key={weekday} variant="caption" tone="pencil" center style={styles.column}>
              {weekday}
            </Text>
          ))}
        </View>
        <View role="radiogroup" aria-label={monthName(month)}>
          {inRows(daysAround(month), 7).map((week) => (
            <View key={week[0]} style={styles.week}>
              {week.map(cell)}
            </View>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  calendar: { padding: space.md, gap: space.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  day: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.corner,
  },
  today: { borderColor: colors.carbon },
  picked: { backgroundColor: colors.carbon },
  future: { opacity: 0.35 },
}));

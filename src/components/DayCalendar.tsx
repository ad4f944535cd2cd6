import {useState, type ReactElement} from 'react';
import {Calendar, type DateData} from 'react-native-calendars';
import {
  addDays,
  addMonths,
  dayIn,
  formatDay,
  formatMonth,
  monthOf,
  weekdayOf,
  type Day,
} from '@/domain/calendar';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {Column, Row} from './layout';
import {Stepper} from './MonthStepper';
import {Text} from './Text';
import {Touchable} from './Touchable';

const A_SUNDAY = '2023-01-01';
const WEEK = Array.from({length: 7}, (_, index) => addDays(A_SUNDAY, index));
const NoHeader = () => null;

interface Props {
  day: Day;
  onPick(day: Day): void;
}

/** The library's grid under the app's own stepper, in the app's language. */
export function DayCalendar({day, onPick}: Props): ReactElement {
  const {language} = useWords();
  const styles = useStyles();
  const [month, setMonth] = useState(monthOf(day));
  const renderDay = ({date}: {date?: DateData}) =>
    date && (
      <Touchable
        aria-label={formatDay(date.dateString, language)}
        onPress={() => onPick(date.dateString)}
        style={[styles.day, date.dateString === day && styles.chosen]}>
        <Text tone={date.dateString === day ? 'onPrimary' : 'text'}>
          {date.day}
        </Text>
      </Touchable>
    );
  return (
    <Column gap={0}>
      <Stepper
        label={formatMonth(month, language)}
        unit="Month"
        onStep={by => setMonth(addMonths(month, by))}
      />
      <Row gap={0} style={styles.week}>
        {WEEK.map(each => (
          <Text key={each} grow size="small" tone="muted" align="center">
            {weekdayOf(each, language)}
          </Text>
        ))}
      </Row>
      <Calendar
        key={month}
        current={dayIn(month, 1)}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={renderDay}
        theme={{calendarBackground: 'transparent', weekVerticalMargin: 0}}
      />
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  week: {paddingHorizontal: 5},
  day: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: {backgroundColor: colors.primary},
}));

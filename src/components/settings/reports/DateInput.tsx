import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { controlSizes } from '../../../design/dimensions';
import { ColorSchemeContext, usePalette } from '../../../hooks/usePalette';
import { useTextStyle } from '../../../hooks/useTextStyle';
import { formatIsoDate } from '../../../lib/reports/dateRange';
import { AppText } from '../../AppText';
import { Touchable } from '../../Touchable';

interface DateInputProps {
  label: string;
  /** yyyy-MM-dd. A browser gives an empty string while the date is incomplete. */
  value: string;
  onChange: (value: string) => void;
}

function BrowserDateInput({ label, value, onChange }: DateInputProps): ReactNode {
  const { fontFamily, fontSize } = useTextStyle();
  const style = {
    minHeight: controlSizes.minTarget,
    minWidth: 0,
    padding: 0,
    border: 'none',
    background: 'none',
    color: usePalette().text,
    colorScheme: useContext(ColorSchemeContext),
    fontFamily,
    fontSize,
  };
  return (
    <input
      type="date"
      // Without a maximum, the year field takes six digits.
      max="9999-12-31"
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    />
  );
}

function IosDateInput({ label, value, onChange }: DateInputProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      value={parseISO(value)}
      onValueChange={(_event, date) => onChange(formatIsoDate(date))}
    />
  );
}

/** Android's picker is a dialog, so the row shows the date as a button that opens it. */
function AndroidDateInput({ label, value, onChange }: DateInputProps): ReactNode {
  const dateText = format(parseISO(value), 'd MMM yyyy');

  function openPicker(): void {
    DateTimePickerAndroid.open({
      value: parseISO(value),
      onValueChange: (_event, date) => onChange(formatIsoDate(date)),
    });
  }

  return (
    <Touchable label={`${label}, ${dateText}`} onPress={openPicker} style={styles.button}>
      <AppText>{dateText}</AppText>
    </Touchable>
  );
}

export const DateInput = Platform.select({
  ios: IosDateInput,
  android: AndroidDateInput,
  default: BrowserDateInput,
});

const styles = StyleSheet.create({
  button: { minHeight: controlSizes.minTarget, justifyContent: 'center' },
});

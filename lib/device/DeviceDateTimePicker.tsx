import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Platform, StyleSheet } from 'react-native';

import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

import { palettes } from '@/constants/theme';
import type { DateTimePickerProps } from '@/lib/services/dateTimePicker';
import { logError } from '@/lib/utils/logError';

function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  // Opening again on a later render would reset the dialog's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, selectedValue) => onConfirm(selectedValue),
      onDismiss,
      onError(error) {
        logError(error);
        onDismiss();
      },
    })
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(logError);
    };
  }, [mode]);

  return null;
}

function IosPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onConfirm,
  renderSheet,
}: DateTimePickerProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value);

  return renderSheet(
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={selectedValue}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={palettes[colorScheme].link}
      onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
      style={styles.picker}
    />,
    () => onConfirm(selectedValue)
  );
}

export const DeviceDateTimePicker =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

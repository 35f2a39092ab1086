import {Picker} from '@react-native-picker/picker';
import {StyleSheet, View} from 'react-native';

/** The native control lies over `children` and opens the system's dialog. */
export function DialogPicker({
  label,
  placeholder,
  options,
  selectedOption,
  onChange,
  children,
}) {
  function handleValueChange(value) {
    if (value !== '' && value !== selectedOption?.value) {
      onChange(value);
    }
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <View style={styles.overlay}>
        <Picker
          accessibilityLabel={label}
          mode="dialog"
          prompt={label}
          enabled={options.length > 0}
          selectedValue={selectedOption?.value ?? ''}
          onValueChange={handleValueChange}
          style={styles.picker}
        >
          {!selectedOption && (
            <Picker.Item value="" label={placeholder} enabled={false} />
          )}
          {options.map(option => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.label}
            />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips views whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    opacity: 0.005,
  },
  picker: {width: '100%', height: '100%'},
});

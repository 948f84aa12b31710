import { Picker } from '@react-native-picker/picker';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Dialog } from '@/components/dialogs/Dialog';
import { Button } from '@/components/ui/Button';
import { useControlStyles } from '@/styles/controls';
import { makeStyles, useTheme } from '@/styles/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface SelectProps<Value> extends FieldFrameProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Shown until something is chosen. To let a choice be undone, give an option for it, such as `''` for "All". */
  placeholder?: string;
  disabled?: boolean;
}

/** The platform's own picker. In a form use `SelectField`. */
export function Select<Value>({ options, value, onChange, placeholder, disabled, ...frame }: SelectProps<Value>) {
  const { t } = useTranslation('kit');
  const control = useControlStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const chosen =
    options.find((option) => option.value === value) ?? options.find((option) => !value && option.value === '');
  const invalid = frame.error !== undefined;

  const items = useMemo(
    () =>
      options.map((option) => (
        <Picker.Item key={String(option.value)} value={String(option.value)} label={option.label} />
      )),
    [options],
  );
  // The web's picker hands values back as text, so the choice is found by its position.
  const prompts = chosen ? [] : [<Picker.Item key="prompt" value="" label={placeholder ?? t('choose')} />];
  const picker = (
    <Picker
      accessibilityLabel={frame.label}
      prompt={frame.label}
      enabled={!disabled}
      selectedValue={chosen ? String(chosen.value) : ''}
      onValueChange={(_text, position) => {
        const option = options[position - prompts.length];
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.textSecondary}
      itemStyle={styles.wheel}
      style={Platform.OS !== 'ios' && [styles.picker, !chosen && styles.prompting]}
    >
      {[...prompts, ...items]}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <FieldFrame {...frame}>
        <View style={[control.box, styles.box, invalid && control.invalid, disabled && control.disabled]}>
          {picker}
        </View>
      </FieldFrame>
    );
  }
  // On iOS the picker is a wheel 216 points tall, so it waits in a dialog.
  const close = () => setOpen(false);
  return (
    <FieldFrame {...frame}>
      <PickerBox
        label={frame.label}
        text={chosen?.label}
        placeholder={placeholder}
        invalid={invalid}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Dialog
        dismissable
        visible={open}
        title={frame.label}
        onClose={close}
        footer={<Button label={t('done')} onPress={close} />}
      >
        {picker}
      </Dialog>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, fonts, space, radius }) => ({
  box: { paddingLeft: 0, paddingRight: Platform.OS === 'web' ? space.sm : 0 },
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: space.sm,
    borderWidth: 0,
    borderRadius: radius.md,
    backgroundColor: colors.input,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  prompting: { color: colors.textSecondary },
  wheel: { color: colors.text, fontSize: 18 },
}));

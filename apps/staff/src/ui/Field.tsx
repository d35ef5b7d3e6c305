import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { fonts } from './fonts';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { radius, size, space } from './tokens';

interface Props extends TextInputProps {
  label: string;
  /** For a search box, whose icon and placeholder say what it is. Screen readers still get the label. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: Glyph;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, error, hint, icon, trailing, style, ...input }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const note = error || hint;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="caption" bold tone="pencil">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} tone="pencil" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.pencil}
          maxFontSizeMultiplier={1.6}
          {...input}
          style={[styles.input, style]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {note ? (
        <Text role={error ? 'alert' : undefined} variant="caption" tone={error ? 'danger' : 'pencil'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.corner,
  },
  focused: { borderColor: colors.carbon, outlineColor: colors.carbon, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { paddingLeft: space.md },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

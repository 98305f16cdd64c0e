import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { useId, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from '../graphics/Icon';
import { IconButton } from './IconButton';
import { Text } from '../Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  isMono?: boolean;
  ref?: Ref<TextInput>;
}

/** A labelled input with its error below it. With `secureTextEntry` it gains a show-password button. */
export function TextField({
  label,
  icon,
  error,
  hint,
  isMono = false,
  secureTextEntry,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const description = error || hint;

  return (
    <View className={mergeClasses('gap-2', className)}>
      <Text variant="overline" aria-hidden className="px-4">
        {label}
      </Text>
      <View
        className={mergeClasses(
          'min-h-[60px] flex-row items-center gap-3 rounded-input border-[1.5px] border-line bg-inset pl-4 pr-2',
          isFocused && 'border-accent-deep bg-card',
          error && 'border-danger bg-danger-tint',
        )}
      >
        {icon && <Icon name={icon} color={error ? 'dangerInk' : 'muted'} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={description ? descriptionId : undefined}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !isRevealed}
          className={mergeClasses(
            'min-h-14 min-w-0 flex-1 py-2 text-[16px] text-ink web:outline-none',
            isMono ? 'font-mono' : 'font-medium',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="ghost"
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {Boolean(description) && (
        <View role={error ? 'alert' : undefined} aria-live="polite" className="flex-row gap-2 px-4">
          {Boolean(error) && <Icon name="alert-circle" size={17} color="dangerInk" />}
          <Text
            id={descriptionId}
            variant="caption"
            className={mergeClasses('flex-1', error && 'font-semibold text-danger-ink')}
          >
            {description}
          </Text>
        </View>
      )}
    </View>
  );
}

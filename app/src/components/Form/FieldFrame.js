import {View} from 'react-native';
import {layout, sizes} from '../../assets/styles';
import {useTranslation} from '../../hook/useTranslation';
import Icon from '../Icon';
import Text from '../Text';
import {useErrorRef} from './ErrorScroll';

export function FieldError({message}) {
  const ref = useErrorRef(Boolean(message));
  if (!message) return null;
  return (
    <View
      ref={ref}
      role="alert"
      aria-live="polite"
      style={[layout.columns, layout.tight]}
    >
      <Icon name="alert-circle-outline" tone="danger" size={sizes.iconSmall} />
      <Text variant="caption" tone="danger" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

/** A label over a control, and under it the error or else the hint. */
export default function FieldFrame({
  label,
  optional,
  hint,
  error,
  style,
  children,
}) {
  const {t} = useTranslation();
  return (
    <View style={[layout.tight, style]}>
      {label ? (
        <Text variant="label">{optional ? t('optional', {label}) : label}</Text>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

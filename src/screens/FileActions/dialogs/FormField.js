import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@/components/atoms';
import { TextField } from '@/components/molecules';
import { useStyles } from './styles';

/** A labelled TextField for the form value `name`. */
export function FormField({ control, name, label, style, ...fieldProps }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <TextField
        label={label}
        value={field.value}
        errorText={fieldState.error?.message}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={field.onChange}
        {...fieldProps}
      />
    </View>
  );
}

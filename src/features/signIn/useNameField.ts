import {
  useFormField,
  type FormField,
} from '../../components/forms/useFormField';
import { useActions } from '../../store/hooks';

export function useNameField(
  initialName: string,
  onSaved: () => void,
): FormField {
  const actions = useActions();
  return useFormField(initialName, async name => {
    const result = await actions.updateDisplayName(name);
    if (result.ok) {
      onSaved();
    }
    return result;
  });
}

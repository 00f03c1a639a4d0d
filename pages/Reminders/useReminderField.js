import {useController, useForm} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {updateReminderSettings} from '../../data/store/reminderSettingsSlice';

/** Edits the reminder setting `name`, and saves each text that passes `rules`. */
export function useReminderField(name, rules) {
  const dispatch = useDispatch();
  const savedText = useSelector(state => state.reminderSettings[name]);
  const {control, handleSubmit} = useForm({defaultValues: {[name]: savedText}});
  const {field, fieldState} = useController({control, name, rules});

  function changeText(text) {
    field.onChange(text);
    handleSubmit(values => dispatch(updateReminderSettings(values)))();
  }

  return {
    text: field.value,
    savedText,
    isInvalid: fieldState.invalid,
    changeText,
  };
}

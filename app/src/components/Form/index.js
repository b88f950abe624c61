import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import asField from './asField';
import PasswordBox from './PasswordBox';
import {DateBox, SelectBox, TimeBox} from './PickerBox';
import {ChipsBox, PainScale, Weekdays} from './Scales';
import TextBox, {NumberBox} from './TextBox';
import {Checkbox, Switch} from './Toggles';

export {default as FieldFrame, FieldError} from './FieldFrame';
export {Cell} from './Scales';
export {default as SubmitButton, FormError} from './SubmitButton';
export {showServerError, submitForm} from './submitForm';
export {default as useLeaveGuard} from './useLeaveGuard';
export {asField, Checkbox, SelectBox, Switch, TextBox, TimeBox};

export const useSchemaForm = (schema, defaultValues, options) =>
  useForm({resolver: zodResolver(schema), defaultValues, ...options});

export const TextField = asField(TextBox);
export const PasswordField = asField(PasswordBox);
export const NumberField = asField(NumberBox);
export const DateField = asField(DateBox);
export const TimeField = asField(TimeBox);
export const SelectField = asField(SelectBox);
export const ChipsField = asField(ChipsBox);
export const CheckboxField = asField(Checkbox);
export const SwitchField = asField(Switch);
export const WeekdaysField = asField(Weekdays);
export const PainField = asField(PainScale);

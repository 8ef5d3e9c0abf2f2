import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n/translate';
import { Card } from '../Card';
import { ColourPicker } from './ColourPicker';
import { FormTextField } from './FormTextField';

interface NameAndColourCardProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof FormTextField<Values, Output>>,
  'label'
> {
  colour: string;
  onChangeColour: (storedColour: string) => void;
}

/** The other props are those of the name field. */
export function NameAndColourCard<Values extends FieldValues, Output>({
  colour,
  onChangeColour,
  ...nameField
}: NameAndColourCardProps<Values, Output>) {
  return (
    <Card>
      <FormTextField label={t('common.name')} {...nameField} />
      <ColourPicker value={colour} onChange={onChangeColour} />
    </Card>
  );
}

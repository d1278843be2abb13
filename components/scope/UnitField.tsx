import type { ReactElement } from 'react';

import { UNITS } from '@/constants/trades';

import { OpenSelectField, type OpenSelectValueProps } from './OpenSelectField';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));
const OPTIONAL_UNIT_OPTIONS = [{ value: '', label: 'None' }, ...UNIT_OPTIONS];

/** An empty `value` means no unit, which is offered unless `isRequired` is set. */
export function UnitField(props: OpenSelectValueProps): ReactElement {
  return (
    <OpenSelectField
      label="Unit"
      options={props.isRequired ? UNIT_OPTIONS : OPTIONAL_UNIT_OPTIONS}
      autoCapitalize="none"
      {...props}
    />
  );
}

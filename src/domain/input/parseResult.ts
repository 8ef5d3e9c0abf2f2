export type InputErrorCode =
  | 'nameRequired'
  | 'nameTooLong'
  | 'noteTooLong'
  | 'timeInvalid'
  | 'numberRequired'
  | 'numberInvalid'
  | 'numberNegative'
  | 'numberAmbiguous'
  | 'numberTooPrecise'
  | 'numberTooSmall'
  | 'numberTooLarge'
  | 'durationInvalid'
  | 'durationAmbiguous'
  | 'durationTooLong';

export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; code: InputErrorCode };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(code: InputErrorCode): ParseResult<never> {
  return { isValid: false, code };
}

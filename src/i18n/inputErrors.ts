import type { InputErrorCode } from '../domain/input/parseResult';
import { LIMITS } from '../domain/records/limits';
import { common } from './messages/common';
import { t } from './translate';

function isInputErrorCode(text: string): text is InputErrorCode {
  return Object.hasOwn(common.inputErrors, text);
}

/** Translates an `InputErrorCode`. Any other text is a message that is already translated. */
export function getInputErrorMessage(codeOrMessage: string): string {
  return isInputErrorCode(codeOrMessage)
    ? t(`common.inputErrors.${codeOrMessage}`, LIMITS)
    : codeOrMessage;
}

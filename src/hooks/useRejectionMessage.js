import {useRuleMessage} from './useRuleMessage';

/** Returns a function that translates the rejection stored on an order or a customer. */
export function useRejectionMessage() {
  const getRuleMessage = useRuleMessage();

  return ({rejectCode, rejectParams, rejectReason}) =>
    getRuleMessage({
      code: rejectCode,
      params: rejectParams,
      reason: rejectReason,
    });
}

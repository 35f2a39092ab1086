import {showToast} from '../components';
import {useRuleMessage} from './useRuleMessage';

/** Returns a rejection handler that shows a refusal or a failed write. */
export function useErrorToast() {
  const getRuleMessage = useRuleMessage();

  return error => showToast({tone: 'error', message: getRuleMessage(error)});
}

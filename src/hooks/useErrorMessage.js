import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/**
 * Returns a function that translates an error's `code`. The `errors` section of
 * `namespace`, when given, takes precedence over the shared messages.
 */
export function useErrorMessage(namespace) {
  const {t} = useTranslation('errors');

  return useCallback(
    ({code, params}) => {
      const featureKeys = namespace ? [`${namespace}:errors.${code}`] : [];
      return t([...featureKeys, `errors:${code}`, 'errors:unknown'], {
        replace: params,
      });
    },
    [t, namespace],
  );
}

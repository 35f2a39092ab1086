import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Text} from '../Text/Text';

/** An error beside its control, which screen readers announce when it appears. */
export function ErrorText({message, ...textProps}) {
  useAnnouncement(message);

  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="caption"
      color="error"
      {...textProps}
    >
      {message}
    </Text>
  );
}

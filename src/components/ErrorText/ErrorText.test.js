import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {ErrorText} from './ErrorText';

it('announces its message to VoiceOver', async () => {
  await render(<ErrorText message="Enter the legal name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter the legal name.',
  );
});

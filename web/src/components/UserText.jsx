import { Text } from '@mantine/core';

/** Shows free text with its line breaks kept and long words wrapped. */
export function UserText(props) {
  return <Text style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }} {...props} />;
}
